import { sql } from "kysely";
import { normalEmail } from "../../../../domain/emails";
import { foldText, sortKeyOf } from "../../../../domain/text";
import type { Ddl } from "../ddl";
import { rewriteColumn } from "../rewriteColumn";

const TASKS_PER_READ = 5000;

interface StoredTitle {
  number: number;
  id: string;
  title: string;
  titleKey: string;
}

/** An account keeps its spelling if another account has the normal one, so both still sign in. */
async function respellEmails(ddl: Ddl): Promise<void> {
  const { rows } = await sql<{ id: string; email: string }>`
    select id, email from users order by active desc, "createdAt"`.execute(ddl.db);
  const taken = new Set(rows.map(row => row.email));
  const respelled: [string, string][] = [];
  for (const { id, email } of rows) {
    const normal = normalEmail(email);
    if (!taken.has(normal)) respelled.push([id, normal]);
    taken.add(normal);
  }
  await rewriteColumn(ddl, "users", "email", respelled);
}

async function fill(
  ddl: Ddl,
  table: string,
  column: string,
  source: string,
  toKey: (text: string) => string
): Promise<void> {
  const { rows } = await sql<{ id: string; text: string }>`
    select id, ${sql.ref(source)} as text from ${sql.table(table)} order by id`.execute(ddl.db);
  await rewriteColumn(
    ddl,
    table,
    column,
    rows.map(({ id, text }) => [id, toKey(text)])
  );
}

/** Keys are unique, so a name that now equals another gets trailing spaces, which no search sees. */
async function rekeyTeams(ddl: Ddl): Promise<void> {
  const taken = new Set<string>();
  await ddl.run(`update teams set "nameKey" = ' ' || id`);
  await fill(ddl, "teams", "nameKey", "name", name => {
    let key = foldText(name);
    while (taken.has(key)) key += " ";
    taken.add(key);
    return key;
  });
}

/** Most keys stay as they are. `onChanged` gets the numbers of each batch of tasks that did not. */
async function rekeyTasks(
  ddl: Ddl,
  onChanged?: (numbers: number[]) => Promise<void>
): Promise<void> {
  for (let after: number | undefined = -1; after !== undefined;) {
    const { rows }: { rows: StoredTitle[] } = await sql<StoredTitle>`
      select number, id, title, "titleKey" from tasks
      where number > ${after} order by number limit ${TASKS_PER_READ}`.execute(ddl.db);
    const changed = rows
      .map(row => ({ ...row, key: foldText(row.title) }))
      .filter(row => row.key !== row.titleKey);
    await rewriteColumn(
      ddl,
      "tasks",
      "titleKey",
      changed.map(({ id, key }) => [id, key])
    );
    if (changed.length > 0) await onChanged?.(changed.map(row => row.number));
    after = rows[TASKS_PER_READ - 1]?.number;
  }
}

/** SQLite's trigger would update the trigram index row by row, which is several times slower. */
async function rekeyTasksInSqlite(ddl: Ddl): Promise<void> {
  const { rows: triggers } = await sql<{ sql: string }>`
    select sql from sqlite_schema where name = 'title_changed'`.execute(ddl.db);
  await ddl.run(`drop trigger title_changed`);
  await rekeyTasks(ddl, async numbers => {
    const finished = sql`from tasks where +stage = 1 and number = any(${numbers})`;
    await sql`delete from finished_titles where rowid in (select number ${finished})`.execute(
      ddl.db
    );
    await sql`insert into finished_titles (rowid, title)
      select number, "titleKey" ${finished} order by number`.execute(ddl.db);
  });
  await ddl.run(...triggers.map(trigger => trigger.sql));
}

export async function rewriteTextKeys(ddl: Ddl): Promise<void> {
  // PostgreSQL would otherwise sort by its own locale, and not as SQLite and the app do.
  const sortable = `text ${ddl.dialect === "postgres" ? `collate "C"` : ""} not null default ''`;
  await ddl.run(
    `alter table users add column "sortKey" ${sortable}`,
    `alter table users add column "emailKey" text not null default ''`,
    `alter table teams add column "sortKey" ${sortable}`,
    `drop index users_by_name`,
    `create index users_by_name on users ("sortKey", id)`,
    `create index teams_by_name on teams ("sortKey", id)`
  );
  await respellEmails(ddl);
  await fill(ddl, "users", "emailKey", "email", foldText);
  await fill(ddl, "users", "nameKey", "displayName", foldText);
  await fill(ddl, "users", "sortKey", "displayName", sortKeyOf);
  await fill(ddl, "teams", "sortKey", "name", sortKeyOf);
  await rekeyTeams(ddl);
  await (ddl.dialect === "sqlite" ? rekeyTasksInSqlite(ddl) : rekeyTasks(ddl));
}
