import { sql } from "kysely";
import type { NotionConfig } from "../../domain/schemas/notion";
import { pluralize } from "../../domain/text";
import type { Condition } from "../db/sqlParts";
import { isoTime } from "../db/isoTime";
import type { ServerContext } from "../db/context";
import { countRows } from "./adapters";
import { isLongPause } from "./connection";
import { countHeld } from "./deletions";
import { HAS_PAGE } from "./links";
import { PEOPLE_HIDDEN } from "./people";
import { isRunning, readSync } from "./runner";
import { currentSources, fieldNames } from "./sources";

const MOST_LISTED = 20;
const MOST_NAMED = 5;
const NOT_IMPORTED: Condition = sql`"sourceId" in (select id from "notionSources")
  and "recordId" is null and state = 'live'`;

function attentionMessage(count: number, listed: NotionConfig["problems"]): string | null {
  if (count === 0) return null;
  const names = listed.slice(0, MOST_NAMED).map(({ name }) => `“${name}”`);
  const rest = count > names.length ? ` and ${count - names.length} more` : "";
  return `${pluralize(count, "row needs", "rows need")} attention: ${names.join(", ")}${rest}.`;
}

export async function readStatus(context: ServerContext): Promise<NotionConfig> {
  const { db } = context;
  const enabled = context.settings.NOTION_TOKEN !== undefined;
  const sync = await readSync(context);
  const { task, issue } = await currentSources(db);
  const count = (where: Condition): Promise<number> => countRows(db, "notionLinks", where);
  const problems = await db
    .selectFrom("notionLinks as link")
    .innerJoin("notionSources as source", "source.id", "sourceId")
    .select(["link.id", "kind", "link.name", "problem as message"])
    .where("problem", "is not", null)
    .orderBy("link.name")
    .limit(MOST_LISTED)
    .$narrowType<{ name: string; message: string }>()
    .execute();

  return {
    enabled,
    taskDatabaseId: task?.givenId ?? null,
    issueDatabaseId: issue?.givenId ?? null,
    taskDatabaseName: task?.name ?? null,
    issueDatabaseName: issue?.name ?? null,
    fieldMap: task && issue ? { task: fieldNames(task), issue: fieldNames(issue) } : {},
    running: enabled && isRunning(sync, context.clock()),
    pausedUntil:
      sync && isLongPause(sync.pausedUntil, context.clock()) ? isoTime(sync.pausedUntil) : null,
    lastSyncAt: isoTime(sync?.lastSyncAt ?? null),
    lastError: sync?.lastError ?? attentionMessage(await count(sql`problem is not null`), problems),
    failing: Boolean(sync?.lastError) && sync?.lastError !== PEOPLE_HIDDEN,
    linked: (await count(HAS_PAGE)) - (await count(NOT_IMPORTED)),
    waiting: await count(sql`"queueRank" is not null`),
    held: await countHeld(db),
    problems,
  };
}
