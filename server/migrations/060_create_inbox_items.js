export async function up(database) {
  await database.raw(`
    create table inbox_items (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      kind text not null check (
        kind in ('vacancy', 'opening_reminder', 'opening', 'comment', 'reply', 'correction')
      ),
      actor_id uuid references users on delete set null,
      campsite_id uuid references campsites on delete cascade,
      post_id uuid,
      comment_id uuid,
      details jsonb not null,
      is_read boolean not null default false,
      created_at timestamptz not null
    );
    create index on inbox_items (user_id, sequence_number);
    create index on inbox_items (actor_id) where actor_id is not null;
    create index on inbox_items (post_id) where post_id is not null;
    create index on inbox_items (comment_id) where comment_id is not null;
  `);
}

export async function down(database) {
  await database.raw('drop table inbox_items');
}
