export async function up(database) {
  // target_id has no foreign key: it names a post, a comment or a chat message, and a case
  // outlives content that its author deletes.
  await database.raw(`
    create table report_cases (
      id uuid primary key default gen_random_uuid(),
      target_type text not null check (target_type in ('post', 'comment', 'chat')),
      target_id uuid not null,
      author_id uuid references users on delete set null,
      status text not null check (status in ('open', 'hidden', 'closed')),
      status_changed_at timestamptz not null,
      moderator_id uuid references users on delete set null,
      unique (target_type, target_id)
    );
    create index on report_cases (status, status_changed_at, id);
    create index on report_cases (author_id, status);
    create index on report_cases (moderator_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      case_id uuid not null references report_cases on delete cascade,
      reporter_id uuid references users on delete set null,
      reason text not null,
      status text not null check (status in ('open', 'resolved')),
      created_at timestamptz not null
    );
    create index on reports (case_id);
    create index on reports (reporter_id);
  `);
}

export async function down(database) {
  await database.raw('drop table reports, report_cases');
}
