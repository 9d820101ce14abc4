export async function up(database) {
  await database.raw(`
    -- Every poll cycle rewrites each vacancy alert; the fillfactor leaves room for HOT updates.
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      campsite_id uuid not null references campsites on delete cascade,
      kind text not null check (kind in ('vacancy', 'opening')),
      status text not null default 'active'
        check (status in ('active', 'triggered', 'expired', 'cancelled')),
      check_in date,
      nights integer check (nights between 1 and 7),
      zone text,
      -- Whether the stay has been full since the alert was created or last triggered.
      has_seen_full boolean not null default true,
      free_count integer,
      free_zone text,
      last_checked_at timestamptz,
      -- The reservation_opens_at of the latest opening event.
      notified_opens_at timestamptz,
      triggered_at timestamptz,
      last_notified_at timestamptz,
      created_at timestamptz not null,
      check ((kind = 'vacancy') = (check_in is not null and nights is not null))
    ) with (fillfactor = 50);
    create index on alerts (user_id, created_at, id);
    create index on alerts (kind, campsite_id) where status in ('active', 'triggered');

    -- The latest completed check of each campsite, whether or not the source responded.
    create table vacancy_checks (
      campsite_id uuid primary key references campsites on delete cascade,
      started_at timestamptz not null
    );

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      alert_id uuid not null references alerts on delete cascade,
      status text not null default 'pending'
        check (status in ('pending', 'deferred', 'sent', 'failed', 'discarded')),
      opens_at timestamptz,
      send_at timestamptz not null,
      sent_at timestamptz,
      failure_count integer not null default 0,
      delivered_session_ids uuid[] not null default '{}'
    );
    create index on notifications (alert_id, sent_at);
    create index on notifications (send_at) where status in ('pending', 'deferred');
    create unique index on notifications (alert_id) where status in ('pending', 'deferred');
  `);
}

export async function down(database) {
  await database.raw('drop table notifications, vacancy_checks, alerts');
}
