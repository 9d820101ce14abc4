export async function up(database) {
  await database.raw(`
    create table chat_rooms (
      campsite_id uuid primary key references campsites on delete cascade,
      revision integer not null
    );

    create table chat_messages (
      id uuid primary key default gen_random_uuid(),
      campsite_id uuid not null references chat_rooms on delete cascade,
      user_id uuid references users on delete set null,
      client_message_id uuid not null,
      sequence integer not null,
      revision integer not null,
      text text,
      reply_to_id uuid references chat_messages,
      hidden boolean not null default false,
      deleted boolean not null default false,
      sent_at timestamptz not null,
      check (deleted = (text is null)),
      unique (campsite_id, sequence),
      unique (campsite_id, revision),
      constraint chat_messages_client_id_unique unique (user_id, campsite_id, client_message_id)
    );

    create unlogged table chat_presence (
      process_id uuid primary key,
      counts_by_campsite_id jsonb not null,
      updated_at timestamptz not null default now()
    );
  `);
}

export async function down(database) {
  await database.raw('drop table chat_presence, chat_messages, chat_rooms');
}
