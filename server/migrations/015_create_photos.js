export async function up(database) {
  await database.raw(`
    create table photos (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete set null,
      status text not null default 'uploaded' check (status in ('uploaded', 'attached', 'detached')),
      owner_type text check (owner_type in ('post', 'correction', 'campsite')),
      owner_id uuid,
      position integer,
      width integer not null,
      height integer not null,
      created_at timestamptz not null,
      check ((status = 'attached') = (owner_id is not null))
    );
    create index on photos (owner_id);
    create index on photos (user_id);
    create index on photos (status, created_at) where status <> 'attached';
  `);
}

export async function down(database) {
  await database.raw('drop table photos');
}
