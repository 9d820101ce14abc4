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
      search_text text not null,
      sort_name text not null,
      updated_at timestamptz not null
    );

    -- One row, whose version changes with every write to campsites.
    create table campsite_catalogue (
      id boolean primary key default true check (id),
      version uuid not null default gen_random_uuid()
    );

    create function change_catalogue_version() returns trigger language plpgsql as $$
    begin
      insert into campsite_catalogue default values
      on conflict (id) do update set version = excluded.version;
      return null;
    end $$;

    create trigger change_catalogue_version after insert or update or delete on campsites
    for each statement execute function change_catalogue_version();
  `);
}

export async function down(database) {
  await database.raw(`
    drop table campsites, campsite_catalogue;
    drop function change_catalogue_version;
  `);
}
