export async function up(database) {
  await database.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_provider_id text unique,
      nickname text,
      role text not null default 'member' check (role in ('member', 'moderator')),
      vacancy_alerts_on boolean not null default true,
      opening_alerts_on boolean not null default true,
      night_alerts_on boolean not null default false,
      rules_accepted_at timestamptz,
      suspended_at timestamptz,
      created_at timestamptz not null,
      deleted_at timestamptz
    );
    create unique index users_nickname_unique on users (lower(nickname)) where deleted_at is null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
  `);
}

export async function down(database) {
  await database.raw('drop table sessions, users');
}
