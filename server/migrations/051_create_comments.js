export async function up(database) {
  await database.raw(`
    create table comments (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity,
      post_id uuid not null references posts on delete cascade,
      user_id uuid references users on delete set null,
      idempotency_key uuid,
      -- The comment that a reply answers, and the sequence_number of its thread's first comment.
      parent_id uuid references comments on delete cascade,
      root_sequence_number integer,
      thread_number integer generated always as
        (coalesce(root_sequence_number, sequence_number)) stored,
      text text,
      hidden boolean not null default false,
      created_at timestamptz not null,
      deleted_at timestamptz,
      unique (user_id, idempotency_key),
      check ((text is null) = (deleted_at is not null))
    );
    create index on comments (post_id, thread_number, sequence_number);
    create index on comments (parent_id);
  `);
}

export async function down(database) {
  await database.raw('drop table comments');
}
