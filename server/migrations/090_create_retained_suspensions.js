export async function up(database) {
  await database.raw(`
    create table retained_suspensions (
      auth_provider_id_hash text primary key,
      account_deleted_at timestamptz not null
    );
  `);
}

export async function down(database) {
  await database.raw('drop table retained_suspensions');
}
