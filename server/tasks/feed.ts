import { sql } from "kysely";
import { isSuperadmin } from "../../domain/roles";
import type { TaskFeed, TaskQuery } from "../../domain/schemas/taskLists";
import { type TaskFilter, conditionsOf } from "../../domain/taskFilter";
import { isStillLogged } from "../db/auditMarks";
import { latestEntry } from "../db/change";
import { type Sorting, decodeCursor, encodeCursor } from "../db/paging";
import { type Condition, allOf, pacedBy, through } from "../db/sqlParts";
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
  base: number;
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
  const after = { revision: position, number: 0, dueAt: 0 };
  const page = { by: "revision", after, limit: request.limit } as const;
  const { rows, last } = await pageOfTasks(context, viewer, request, page);
  const reached = Math.min(last?.revision ?? base, base);
  return {
    items: rows.filter(task => task.revision <= base).map(toTask),
    removed: [],
    more: reached < base || (await latestEntry(context.db)).seq > base,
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
  const { seq: head } = await latestEntry(db);
  if (head <= position) return { items: [], removed: [], more: false, position, base: head };
  const heldEarlier = (assignee: Condition): Condition => sql`tasks.number in (select "taskNumber"
    from handovers where handovers.revision > cast(${base} as bigint) and ${assignee})`;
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

  const isLater: Condition = sql`tasks.revision > cast(${position} as bigint)`;
  const changed = Object.values(Stage).map(stage =>
    db
      .selectFrom(through("tasks", "tasks_by_revision"))
      .where(allOf([pacedBy("tasks.number"), atStage(stage), isLater, followed, seen]))
  );
  const chosen = tasksNumbered(db, mergedKeys(db, changed, OLDEST_CHANGE_FIRST, limit));
  const rows = await context.store.readLong(
    withPeople(chosen)
      .select(sql<unknown>`${matches}`.as("kept"))
      .orderBy("tasks.revision")
      .compile()
  );
  const sent = rows.slice(0, limit);
  const more = rows.length > limit;
  const reached = sent.at(-1)?.revision ?? position;
  return {
    items: sent.filter(row => row.kept).map(toTask),
    removed: sent.filter(row => !row.kept).map(row => row.id),
    more,
    ...(more ? { position: reached, base } : { position: Math.max(reached, head), base: head }),
  };
}

/** Undefined if the copy that this cursor belongs to can no longer be brought up to date. */
async function placeAt(db: Db, viewer: Viewer, cursor: string): Promise<Place | undefined> {
  if (cursor === "0" || cursor === "now") {
    const { seq } = await latestEntry(db);
    return { position: cursor === "now" ? seq : 0, base: seq };
  }
  const kinds = ["number", "number", "text", "text"] as const;
  const [position, base, newest, scopeVersion] = decodeCursor("since", cursor, [...kinds]);
  const [, seq = "0", id = ""] = /^(\d{1,15}) (.+)$/.exec(String(newest)) ?? [];
  const isIntact =
    scopeVersion === viewer.scopeVersion && (await isStillLogged(db, { seq: Number(seq), id }));
  return isIntact ? { position: Number(position), base: Number(base) } : undefined;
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
  if (assigneeId === "inactive" || assigneeId === "away")
    throw invalid("assigneeId", `With since, assigneeId cannot be ${assigneeId}`);

  const place = await placeAt(context.db, viewer, since);
  if (!place) return { items: [], removed: [], cursor: "0", more: true, reset: true };
  const read = place.position < place.base ? copy : changes;
  const request = { view, assigneeId, limit };
  const { position, base, ...batch } = await read(context, viewer, request, place);
  // Any write up to now may have shaped this page, so the loss of any of them must reset the copy.
  const { seq, id } = await latestEntry(context.db);
  const cursor = encodeCursor([position, base, `${seq} ${id}`, viewer.scopeVersion]);
  return { ...batch, cursor, reset: false };
}
