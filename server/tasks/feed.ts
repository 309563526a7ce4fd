import { sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskFeed, TaskQuery } from "../../domain/schemas/taskLists";
import { type TaskFilter, conditionsOf } from "../../domain/taskFilter";
import { latestEntry } from "../db/change";
import { type Sorting, decodeCursor, encodeCursor } from "../db/paging";
import { type Condition, allOf, through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { invalid } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { atStage, inScopeOf, meets, visibleTo } from "./conditions";
import { pageOfTasks } from "./list";
import { mergedKeys, tasksNumbered } from "./merging";
import { toTask, withPeople } from "./records";

const OLDEST_CHANGE_FIRST: Sorting = { by: { "tasks.revision": "number" } };

interface Place {
  /** The last revision sent. */
  position: number;
  /** The audit entry at which the copy is, or is about to be, whole. */
  base: { seq: number; id: string };
}

type Batch = Pick<TaskFeed, "items" | "removed" | "more"> & Place;
type Request = Pick<TaskFilter, "view" | "assigneeId"> & { limit: number };

/** The first copy: what matched at the base. Nothing is removed, as nothing was held before. */
async function copy(
  context: ServerContext,
  viewer: Viewer,
  request: Request,
  { position, base }: Place
): Promise<Batch> {
  const after = { revision: position, number: 0, dueTime: 0 };
  const stretch = { by: "revision", after, limit: request.limit } as const;
  const { tasks, last } = await pageOfTasks(context, viewer, request, stretch);
  const reached = Math.min(last?.revision ?? base.seq, base.seq);
  return {
    items: tasks.filter(task => task.revision <= base.seq),
    removed: [],
    more: reached < base.seq || (await latestEntry(context.db)).seq > base.seq,
    position: reached,
    base,
  };
}

/** What changed since: each task that the viewer sees, or saw at some time after the base. */
async function changes(
  context: ServerContext,
  viewer: Viewer,
  request: Request,
  { position, base }: Place
): Promise<Batch> {
  const { db } = context;
  const head = await latestEntry(db);
  if (head.seq <= position) return { items: [], removed: [], more: false, position, base: head };
  const heldEarlier = (holder: Condition): Condition => sql`tasks.number in (select "taskNumber"
    from handovers where handovers.revision > ${base.seq} and ${holder})`;
  const inSubtree: Condition = sql`"fromId" in
    (select "personId" from lines where "managerId" = ${viewer.id})`;
  const seen: Condition = isSuperadmin(viewer)
    ? sql`true`
    : sql`(${inScopeOf(viewer)} or ${heldEarlier(inSubtree)})`;
  const { assigneeId, limit } = request;
  const followed: Condition | undefined =
    assigneeId === undefined || assigneeId === "none"
      ? undefined
      : sql`(tasks."assigneeId" = ${assigneeId} or ${heldEarlier(sql`"fromId" = ${assigneeId}`)})`;
  const matches = allOf([
    visibleTo(viewer),
    ...conditionsOf(request, viewer.id).map(one => meets(one, viewer.calendar)),
  ]);

  const changed = Object.values(Stage).map(stage =>
    db
      .selectFrom(through("tasks", "tasks_by_revision"))
      .where(
        allOf([atStage(stage), sql`tasks.revision > cast(${position} as bigint)`, followed, seen])
      )
  );
  const rows = await withPeople(
    tasksNumbered(db, mergedKeys(db, changed, OLDEST_CHANGE_FIRST, limit))
  )
    .select(sql<unknown>`${matches}`.as("kept"))
    .orderBy("tasks.revision")
    .execute();
  const sent = rows.slice(0, limit);
  const more = rows.length > limit;
  const reached = sent.at(-1)?.revision ?? position;
  return {
    items: sent.filter(row => row.kept).map(toTask),
    removed: sent.filter(row => !row.kept).map(row => row.id),
    more,
    ...(more ? { position: reached, base } : { position: Math.max(reached, head.seq), base: head }),
  };
}

/** Undefined if the copy that this cursor belongs to can no longer be brought up to date. */
async function placeAt(db: Db, viewer: Viewer, cursor: string): Promise<Place | undefined> {
  if (cursor === "0") return { position: 0, base: await latestEntry(db) };
  if (cursor === "now") {
    const head = await latestEntry(db);
    return { position: head.seq, base: head };
  }
  const kinds = ["number", "number", "text", "text"] as const;
  const [position, seq, id, scopeVersion] = decodeCursor("since", cursor, [...kinds]);
  // A store restored to an earlier day has another entry at the base, or none.
  const base = await db
    .selectFrom("audit")
    .select(["seq", "id"])
    .where("seq", "=", sql<number>`cast(${seq} as bigint)`)
    .executeTakeFirst();
  const intact = base && base.id === id && scopeVersion === viewer.scopeVersion;
  return intact ? { position: Number(position), base } : undefined;
}

export async function readFeed(
  context: ServerContext,
  viewer: Viewer,
  since: string,
  query: TaskQuery
): Promise<TaskFeed> {
  const { view, assigneeId, limit, since: _since, ...others } = query;
  const [unfit] = Object.keys(others);
  if (unfit) throw invalid(unfit, `${unfit} cannot be combined with since`);
  if (view && view !== "unfinished")
    throw invalid("view", "With since, view can only be unfinished");
  if (assigneeId === "inactive")
    throw invalid("assigneeId", "With since, assigneeId cannot be inactive");

  const place = await placeAt(context.db, viewer, since);
  if (!place) return { items: [], removed: [], cursor: "0", more: true, reset: true };
  const read = place.position < place.base.seq ? copy : changes;
  const request = { view, assigneeId, limit };
  const { position, base, ...batch } = await read(context, viewer, request, place);
  const cursor = encodeCursor([position, base.seq, base.id, viewer.scopeVersion]);
  return { ...batch, cursor, reset: false };
}
