export async function up(database) {
  await database.raw(`
    create table corrections (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity,
      campsite_id uuid not null references campsites on delete cascade,
      user_id uuid references users on delete set null,
      client_correction_id uuid,
      field text not null,
      text text not null,
      status text not null default 'pending' check (status in ('pending', 'accepted', 'rejected')),
      review_note text,
      reviewed_at timestamptz,
      created_at timestamptz not null,
      unique (user_id, client_correction_id)
    );
    create index on corrections (user_id, sequence_number);
    create index on corrections (sequence_number) where status = 'pending';
  `);
}

export async function down(database) {
  await database.raw('drop table corrections');
}
