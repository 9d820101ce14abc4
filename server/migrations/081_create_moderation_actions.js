export async function up(database) {
  await database.raw(`
    create table moderation_actions (
      id integer generated always as identity primary key,
      kind text not null,
      moderator_id uuid references users on delete set null,
      user_id uuid references users on delete set null,
      campsite_id uuid references campsites on delete set null,
      target_type text,
      target_id uuid,
      changed_fields text[] not null default '{}',
      created_at timestamptz not null
    );
    create index on moderation_actions (moderator_id);
    create index on moderation_actions (user_id);

    create index users_suspended on users (suspended_at, id) where suspended_at is not null;
  `);
}

export async function down(database) {
  await database.raw('drop table moderation_actions; drop index users_suspended');
}
