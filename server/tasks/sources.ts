import { type Expression, type SelectQueryBuilder, sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import { foldText } from "../../domain/text";
import { currentBoard } from "../counts/board";
import { prepared } from "../db/prepared";
import { through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage, type Tables } from "../db/tables";
import type { Viewer } from "../http/routes";
import type { Site } from "../site";
import { inScopeOf } from "./conditions";

// Ways to reach the tasks that a person sees. They differ only in the index that they walk.

export type TaskSource = SelectQueryBuilder<Tables, "tasks", object>;

/** Up to this many people, fetching each one's tasks beats walking the whole company's. */
const SMALL_SUBTREE = 100;
/** With more matches than this, a walk in order soon fills a page. */
const FEW_MATCHES = 1000;

const findReach = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").select("reach").where("id", "=", id)
);

const findTitles = prepared((db, { phrase }: { phrase: string }) => ({
  compile: () =>
    sql<{ number: number }>`select rowid as number from finished_titles
      where finished_titles match ${phrase} limit ${sql.lit(FEW_MATCHES + 1)}`.compile(db),
}));

async function numbersTitled(site: Site, stage: Stage, text: string): Promise<number[]> {
  if (stage === Stage.Unfinished)
    return (await currentBoard(site)).piles.titled(text, FEW_MATCHES + 1);
  const found = await findTitles(site.db, { phrase: `"${text.replaceAll('"', '""')}"` });
  return found.map(row => row.number);
}

/** The tasks with this text, if they are few. PostgreSQL consults its own index unasked. */
async function rareMatches(site: Site, stage: Stage, q: string): Promise<TaskSource | undefined> {
  const text = foldText(q);
  if (site.store.dialect !== "sqlite" || [...text].length < 3) return undefined;
  const numbers = await numbersTitled(site, stage, text);
  if (numbers.length > FEW_MATCHES) return undefined;
  return tasksNumbered(
    site.db,
    sql`(select value as number from json_each(${JSON.stringify(numbers)}))`
  );
}

/** SQLite never reorders a cross join, so these are read one by one and no index is walked. */
export function tasksNumbered(db: Db, numbers: Expression<{ number: number }>): TaskSource {
  return db
    .selectFrom(sql`${numbers}`.as("chosen"))
    .crossJoin("tasks")
    .where(sql<boolean>`tasks.number = chosen.number`) as unknown as TaskSource;
}

/** Together these hold every visible task at this stage that could match. They may overlap. */
export async function sourcesFor(
  site: Site,
  viewer: Viewer,
  all: TaskConditions[],
  stage: Stage,
  byRevision: boolean
): Promise<TaskSource[]> {
  const { db } = site;
  const { under, q } = all[0] ?? {};
  const holders = all.flatMap(({ assigneeId }) => assigneeId ?? []);
  const inScope = inScopeOf(viewer);

  const index = (column: "assignee" | "creator"): "tasks" =>
    through(
      "tasks",
      `${byRevision && stage === Stage.Finished ? "finished" : "tasks"}_by_${column}`
    );
  const heldBy = (people: Expression<{ id: string }>): TaskSource =>
    db
      .selectFrom(sql`${people}`.as("holders"))
      .crossJoin(index("assignee"))
      .where(sql<boolean>`tasks."assigneeId" = holders.id`) as unknown as TaskSource;
  const heldUnder = (managerId: string): TaskSource =>
    heldBy(db.selectFrom("lines").select("personId as id").where("managerId", "=", managerId));

  if (holders.some(holder => holder !== "inactive")) {
    return [db.selectFrom(index("assignee")).where(inScope)];
  }
  if (holders.length > 0) {
    return [
      heldBy(db.selectFrom("users").select("id").where("active", "=", sql.lit(0))).where(inScope),
    ];
  }
  if (under && ((await findReach(db, { id: under }))[0]?.reach ?? 0) <= SMALL_SUBTREE) {
    return [heldUnder(under).where(inScope)];
  }
  if (!isSuperadmin(viewer) && viewer.reach <= SMALL_SUBTREE) {
    return [
      heldUnder(viewer.id),
      db.selectFrom(index("creator")).where("creatorId", "=", viewer.id),
    ];
  }
  const rare = q && (await rareMatches(site, stage, q));
  const everything = db.selectFrom(
    through("tasks", byRevision ? "tasks_by_revision" : "tasks_by_due")
  );
  return [(rare || everything).where(inScope)];
}
