export async function up(database) {
  await database.raw(`
    create table checklists (
      owner_id uuid not null references users on delete cascade,
      id uuid not null,
      title text not null,
      "order" double precision not null,
      -- Items are only read and written whole, for which json is faster than jsonb.
      items json not null,
      version integer not null,
      change_id uuid not null,
      updated_at timestamptz not null,
      primary key (owner_id, id)
    );
  `);
}

export async function down(database) {
  await database.raw('drop table checklists');
}
