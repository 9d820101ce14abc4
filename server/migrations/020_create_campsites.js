export async function up(database) {
  await database.raw(`
    create table campsites (
      id uuid primary key default gen_random_uuid(),
      source_id text unique,
      name text not null,
      region text not null,
      district text not null default '',
      address text not null,
      lat double precision not null,
      lng double precision not null,
      location_types text[] not null default '{}',
      floor_types text[] not null default '{}',
      amenities text[] not null default '{}',
      is_outdoor boolean not null default false,
      tagline text,
      description text,
      phone text,
      is_closed boolean not null default false,
      closed_until date,
      reservation_url text,
      reservation_opens_at timestamptz,
      photos text[] not null default '{}',
      social_links jsonb not null default '[]',
      edited_fields text[] not null default '{}',
      updated_at timestamptz not null
    )
  `);
}

export async function down(database) {
  await database.raw('drop table campsites');
}
