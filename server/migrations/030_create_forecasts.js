export async function up(database) {
  await database.raw(`
    create table forecasts (
      lat double precision not null,
      lng double precision not null,
      steps json,
      fetched_at timestamptz,
      refresh_started_at timestamptz not null,
      is_refreshing boolean not null,
      primary key (lat, lng)
    );

    create table windy_request_counts (
      utc_date date not null,
      scope text not null,
      request_count integer not null,
      primary key (utc_date, scope)
    );
  `);
}

export async function down(database) {
  await database.raw('drop table forecasts, windy_request_counts');
}
