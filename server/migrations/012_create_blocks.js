export async function up(database) {
  await database.raw(`
    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index on blocks (blocked_id);
  `);
}

export async function down(database) {
  await database.raw('drop table blocks');
}
