export async function up(database) {
  await database.raw(`
    create table booking_feeds (
      id bigint generated always as identity primary key,
      campsite_id uuid not null references campsites on delete cascade,
      kind text not null check (kind in ('json', 'icalendar')),
      url text not null,
      zone text,
      -- The first of an unbroken series of responses that held a calendar without events.
      empty_since timestamptz,
      check ((kind = 'icalendar') = (zone is not null))
    );
    create index on booking_feeds (campsite_id);

    create table availability_calendars (
      campsite_id uuid primary key references campsites on delete cascade,
      availability jsonb not null default '[]',
      checked_at timestamptz,
      attempted_at timestamptz not null,
      is_stale boolean not null
    );
  `);
}

export async function down(database) {
  await database.raw('drop table availability_calendars, booking_feeds');
}
