export async function up(database) {
  await database.raw(`
    create table posts (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity,
      user_id uuid references users on delete set null,
      idempotency_key uuid,
      like_count integer not null default 0 check (like_count >= 0),
      comment_count integer not null default 0,
      hidden boolean not null default false,
      created_at timestamptz not null,
      edited_at timestamptz,
      kind text not null check (kind in ('board', 'recipe')),
      topic text,
      campsite_id uuid references campsites on delete set null,
      servings integer,
      cook_minutes integer,
      title text not null,
      body text not null,
      ingredients text[],
      search_vector tsvector not null,
      unique (idempotency_key, user_id)
    );
    create index on posts (kind, sequence_number);
    create index on posts (topic, sequence_number);
    create index on posts (campsite_id, sequence_number);
    create index on posts (user_id, sequence_number);
    create index on posts (created_at);
    -- Without fastupdate, a search does not scan a list of pending index entries.
    create index on posts using gin (search_vector) with (fastupdate = off);

    -- A removed like keeps its row, so that the like count at an earlier time can be computed.
    create table post_likes (
      post_id uuid not null references posts on delete cascade,
      user_id uuid references users on delete set null,
      created_at timestamptz not null,
      removed_at timestamptz
    );
    create unique index on post_likes (post_id, user_id) where removed_at is null;
    create index on post_likes (post_id);
    create index on post_likes (user_id);
    create index on post_likes (created_at);
    create index on post_likes (removed_at) where removed_at is not null;
  `);
}

export async function down(database) {
  await database.raw('drop table post_likes, posts');
}
