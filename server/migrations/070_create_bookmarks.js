export async function up(database) {
  await database.raw(`
    create table bookmarks (
      user_id uuid not null references users on delete cascade,
      campsite_id uuid not null references campsites on delete cascade,
      created_at timestamptz not null,
      primary key (user_id, campsite_id)
    );
  `);
}

export async function down(database) {
  await database.raw('drop table bookmarks');
}
