import { sql } from "kysely";
import { normalEmail } from "../../../../domain/emails";
import { foldText, sortKeyOf } from "../../../../domain/text";
import type { Ddl } from "../ddl";
import { rewriteColumn } from "../rewriteColumn";

const TASKS_PER_READ = 5000;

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

/** Most keys stay as they are. The trigram index follows those that change, on both stores. */
async function rekeyTasks(ddl: Ddl, after: number = -1): Promise<void> {
  const { rows } = await sql<{ number: number; id: string; title: string; titleKey: string }>`
    select number, id, title, "titleKey" from tasks
    where number > ${after} order by number limit ${TASKS_PER_READ}`.execute(ddl.db);
  const changed = rows.flatMap(({ id, title, titleKey }): [string, string][] => {
    const key = foldText(title);
    return key === titleKey ? [] : [[id, key]];
  });
  await rewriteColumn(ddl, "tasks", "titleKey", changed);
  const last = rows[TASKS_PER_READ - 1];
  if (last) return rekeyTasks(ddl, last.number);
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
  await rekeyTasks(ddl);
}
