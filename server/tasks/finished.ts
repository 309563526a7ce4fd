import { type Expression, sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskConditions } from "../../domain/taskFilter";
import type { SortKey, SortedBy } from "../counts/slips";
import { type Sorting, beyond } from "../db/paging";
import { prepared } from "../db/prepared";
import { allOf, through } from "../db/sqlParts";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import type { ServerContext } from "../db/context";
import { atStage, inScopeOf, meets } from "./conditions";
import { type TaskSource, mergedKeys, tasksNumbered } from "./merging";
import type { Stretch } from "./shortlist";
import { titledLike } from "./titleIndex";

// Ways to reach the finished tasks that a person sees. They differ only in the index that they walk.

/** Up to this many people, fetching each one's tasks beats walking the whole company's. */
const SMALL_SUBTREE = 100;
/** With more matches than this in the company, a walk in order soon fills a page. */
const FEW_MATCHES = 1000;
/** Reading this many matches costs about as much as going through one person's finished tasks. */
const MATCHES_PER_PERSON = 20;

const SORTED_COLUMNS: Record<SortedBy, Sorting["by"]> = {
  due: { "tasks.dueAt": "number", "tasks.number": "number" },
  revision: { "tasks.revision": "number" },
};

const findReach = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").select("reach").where("id", "=", id)
);

/** Together these hold every visible finished task that could match. They may overlap. */
async function sourcesFor(
  context: ServerContext,
  viewer: Viewer,
  all: TaskConditions[],
  by: SortedBy
): Promise<TaskSource[]> {
  const { db } = context;
  const { under, q } = all[0] ?? {};
  const holders = all.flatMap(({ assigneeId }) => assigneeId ?? []);
  const inScope = inScopeOf(viewer);

  const index = (column: "assignee" | "creator"): "tasks" =>
    through("tasks", `finished_by_${column}_${by}`);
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
  const seesFew = !isSuperadmin(viewer) && viewer.reach <= SMALL_SUBTREE;
  // Several common words are slow to look up together, and one's own tasks soon gone through.
  const most = !seesFew ? FEW_MATCHES : q?.includes(" ") ? 0 : viewer.reach * MATCHES_PER_PERSON;
  const titled = q && most > 0 && (await titledLike(context, q, most));
  if (titled) return [titled.where(inScope)];
  if (seesFew) {
    return [
      heldUnder(viewer.id),
      db.selectFrom(index("creator")).where("creatorId", "=", viewer.id),
    ];
  }
  const everyones = through("tasks", by === "due" ? "finished_by_due" : "tasks_by_revision");
  return [db.selectFrom(everyones).where(inScope)];
}

export async function firstFinished(
  context: ServerContext,
  viewer: Viewer,
  all: TaskConditions[],
  { by, descending, after, limit }: Stretch
): Promise<SortKey[]> {
  const sorting = { by: SORTED_COLUMNS[by], descending };
  const wanted = allOf([
    atStage(Stage.Finished),
    after && beyond(sorting, by === "due" ? [after.dueTime, after.number] : [after.revision]),
    ...all.map(one => meets(one, viewer.calendar)),
  ]);
  const sources = (await sourcesFor(context, viewer, all, by)).map(source => source.where(wanted));
  return tasksNumbered(context.db, mergedKeys(context.db, sources, sorting, limit))
    .select(["tasks.number", "tasks.revision", "tasks.dueAt as dueTime"])
    .execute();
}
