export async function up(database) {
  // rate-limiter-flexible defines the columns and their order. Unlogged: a crash only resets counts.
  await database.raw(`
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    )
  `);
}

export async function down(database) {
  await database.raw('drop table rate_limits');
}
