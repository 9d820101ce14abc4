export async function up(database) {
  await database.raw(`
    -- The primary key allows one row.
    create table weather_grid (
      id boolean primary key default true check (id),
      refresh_started_at timestamptz not null,
      point_fetch_times_ms jsonb not null default '[]',
      version bigint,
      fetched_at timestamptz
    );

    -- fields maps each weather field to an array with one value per grid point.
    create table weather_grid_hours (
      epoch_hour integer primary key,
      fields json not null
    );
  `);
}

export async function down(database) {
  await database.raw('drop table weather_grid_hours, weather_grid');
}
