import type { Ddl } from "../ddl";

function createPeople({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table secrets (name text primary key, value text not null) ${keyed}`,
    `create table teams (
      id text primary key, name text not null, "nameKey" text not null unique, "leadUserId" text
    ) ${keyed}`,
    `create table users (
      id text primary key, email text not null unique,
      "displayName" text not null, "nameKey" text not null, role smallint not null,
      "managerId" text references users (id), "teamId" text references teams (id),
      active smallint not null, "passwordHash" text not null,
      "pushEnabled" smallint not null, "pushAssignments" smallint not null,
      "pushReminders" smallint not null, "timeZone" text,
      reach integer not null, "scopeVersion" text not null, "createdAt" bigint not null
    ) ${keyed}`,
    `create index users_by_name on users ("nameKey", id)`,
    `create index users_by_team on users ("teamId")`,
    `create index users_by_role on users (role)`,
    `create index users_inactive on users (id) where active = 0`,
    `create table lines (
      "managerId" text not null, "personId" text not null, depth smallint not null,
      primary key ("managerId", "personId")
    ) ${keyed}`,
    `create index lines_upward on lines ("personId", "managerId", depth)`,
    `create table sessions (
      id text primary key, "userId" text not null references users (id),
      generation integer not null, "expiresAt" bigint not null
    ) ${keyed}`,
    `create index sessions_by_user on sessions ("userId")`,
    `create table attempts (
      subject text primary key, count integer not null, "expiresAt" bigint not null
    ) ${keyed}`
  );
}

function createTasks({ run, keyed }: Ddl): Promise<void> {
  return run(
    `create table tasks (
      number integer primary key, revision integer not null, id text not null unique,
      title text not null, "titleKey" text not null, description text not null,
      priority text not null, status text not null, stage smallint not null,
      "dueAt" bigint not null,
      "assigneeId" text references users (id), "creatorId" text not null references users (id),
      "sourceIssueId" text, "notionPageId" text, "notionSyncedAt" bigint,
      "createdAt" bigint not null, "updatedAt" bigint not null
    )`,
    `create index tasks_by_revision on tasks (stage, revision, "assigneeId", "creatorId")`,
    // Lists find unfinished tasks on the board, so that making or moving one writes none of these.
    ...Object.entries({
      by_due: `"dueAt", number, "titleKey", status, priority, "assigneeId", "creatorId"`,
      by_assignee_due: `"assigneeId", "dueAt", number, status, priority, "creatorId", "titleKey"`,
      by_creator_due: `"creatorId", "dueAt", number, status, priority, "assigneeId", "titleKey"`,
      by_assignee_revision: `"assigneeId", revision`,
      by_creator_revision: `"creatorId", revision`,
    }).map(([name, key]) => `create index finished_${name} on tasks (${key}) where stage = 1`),
    `create unique index tasks_by_issue on tasks ("sourceIssueId")
      where "sourceIssueId" is not null and stage < 2`,
    `create table handovers (
      "taskNumber" integer not null, revision integer not null, "fromId" text not null,
      primary key ("fromId", revision)
    ) ${keyed}`,
    `create table comments (
      seq integer primary key, id text not null unique,
      "parentType" text not null, "parentId" text not null,
      "authorId" text not null references users (id), body text not null,
      "createdAt" bigint not null
    )`,
    `create index comments_by_parent on comments ("parentId", seq)`,
    `create table receipts (
      "userId" text not null, key text not null, fingerprint text not null, "resultId" text,
      primary key ("userId", key)
    ) ${keyed}`,
    `create table reminders (
      "userId" text not null, "taskNumber" integer not null, kind text not null,
      "fireAt" bigint not null, sent smallint not null, primary key ("userId", "taskNumber", kind)
    ) ${keyed}`,
    `create index reminders_waiting on reminders ("fireAt") where sent = 0`,
    `create table notifications (
      "userId" text not null, "createdAt" bigint not null, id text not null,
      place smallint not null, subject integer not null, kind text not null, "senderId" text,
      delivered smallint not null, primary key ("userId", "createdAt", id, place)
    ) ${keyed}`
  );
}

/** Finished tasks pile up for years, too many to read for each search. */
function createTitleIndex({ run, dialect }: Ddl): Promise<void> {
  if (dialect === "postgres") {
    return run(
      `create extension if not exists pg_trgm`,
      `create index finished_titles on tasks using gin ("titleKey" gin_trgm_ops) where stage = 1`
    );
  }
  const add = `insert into finished_titles (rowid, title)
    select new.number, new."titleKey" where new.stage = 1`;
  return run(
    `create virtual table finished_titles using fts5
      (title, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1')`,
    `create trigger title_added after insert on tasks when new.stage = 1 begin ${add}; end`,
    `create trigger title_changed after update on tasks
      when 1 in (old.stage, new.stage) and (old.stage, old."titleKey") <> (new.stage, new."titleKey")
      begin delete from finished_titles where rowid = old.number; ${add}; end`
  );
}

const APPEND_ONLY = "Audit entries cannot be changed or removed";

function createAudit({ run, dialect }: Ddl): Promise<void> {
  const guards =
    dialect === "sqlite"
      ? [
          ...["update", "delete"].map(
            verb => `create trigger audit_no_${verb} before ${verb} on audit
              begin select raise(abort, '${APPEND_ONLY}'); end`
          ),
          // REPLACE fires no delete trigger in a connection with default settings.
          `create trigger audit_no_replace before insert on audit
            when exists (select 1 from audit where seq = new.seq)
            begin select raise(abort, '${APPEND_ONLY}'); end`,
        ]
      : [
          `create function refuse_audit_change() returns trigger language plpgsql
            as $$ begin raise exception '${APPEND_ONLY}'; end $$`,
          `create trigger audit_append_only before update or delete or truncate on audit
            execute function refuse_audit_change()`,
        ];
  return run(
    `create table audit (
      seq integer primary key, id text not null, "actorId" text not null, action text not null,
      "entityType" text not null, "entityId" text not null, "entityName" text not null,
      before text, after text, source text not null, at bigint not null
    )`,
    `create index audit_by_time on audit (at, seq)`,
    `create index audit_by_entity on audit ("entityId", at, seq)`,
    `create index audit_by_actor on audit ("actorId", at, seq, "entityType")`,
    // Most entries are about tasks, and a walk by time finds those as quickly.
    `create index audit_by_type on audit ("entityType", at, seq) where "entityType" <> 'task'`,
    ...guards
  );
}

export async function createCoreTables(ddl: Ddl): Promise<void> {
  await createPeople(ddl);
  await createTasks(ddl);
  await createTitleIndex(ddl);
  await createAudit(ddl);
}
