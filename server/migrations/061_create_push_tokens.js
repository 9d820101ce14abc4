export async function up(database) {
  await database.raw(`
    create table push_tokens (
      token text primary key,
      session_id uuid not null references sessions on delete cascade,
      user_id uuid not null references users on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      locale text not null check (locale in ('en', 'ko'))
    );
    create index on push_tokens (session_id);
    create index on push_tokens (user_id);
  `);
}

export async function down(database) {
  await database.raw('drop table push_tokens');
}
