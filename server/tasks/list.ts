import type { Paged, Paging } from "../../domain/schemas/common";
import type { Task } from "../../domain/schemas/tasks";
import { type TaskFilter, type TaskSort, conditionsOf } from "../../domain/taskFilter";
import { currentBoard } from "../counts/board";
import type { Roster } from "../counts/roster";
import type { SortKey } from "../counts/slips";
import { decodeCursor, encodeCursor } from "../db/paging";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import { Stage, type TaskRow, flag } from "../db/tables";
import type { Viewer } from "../http/routes";
import type { ServerContext } from "../db/context";
import { stagesFor } from "./conditions";
import { firstFinished } from "./finished";
import { type TaskPeople, taskWith } from "./records";
import { Shortlist, type Stretch } from "./shortlist";
import { offerUnfinished } from "./unfinished";

const DIRECTIONS: Record<TaskSort, Pick<Stretch, "by" | "descending">> = {
  due: { by: "due" },
  recent: { by: "revision", descending: true },
};

const MOST_TRIES = 5;

const findNumbered = prepared((db, { numbers }: { numbers: number[] }) =>
  db.selectFrom("tasks").selectAll().where(isAmong("number", numbers))
);

/** As `withPeople`, whose joins would double the time that a page takes to read. */
function peopleOn(row: TaskRow, { members }: Roster): TaskPeople {
  const assignee = members.get(row.assigneeId ?? "")?.user;
  return {
    assigneeName: assignee?.displayName ?? null,
    assigneeActive: assignee ? flag(assignee.active) : null,
    teamId: assignee?.teamId ?? null,
    creatorName: members.get(row.creatorId)?.user.displayName ?? null,
  };
}

async function chooseTasks(
  context: ServerContext,
  viewer: Viewer,
  filter: TaskFilter,
  stretch: Stretch
): Promise<{ chosen: SortKey[]; roster: Roster }> {
  const all = conditionsOf(filter, viewer.id);
  const stages = stagesFor(all);
  const shortlist = new Shortlist(stretch);
  if (stages.includes(Stage.Finished)) {
    for (const key of await firstFinished(context, viewer, all, stretch)) shortlist.offer(key);
  }
  const board = await currentBoard(context);
  if (stages.includes(Stage.Unfinished)) offerUnfinished(board, viewer, all, shortlist);
  return { chosen: shortlist.keys, roster: board.roster };
}

/** `last` is where the next page starts, if there is one. */
export async function pageOfTasks(
  context: ServerContext,
  viewer: Viewer,
  filter: TaskFilter,
  stretch: Stretch
): Promise<{ tasks: Task[]; last?: SortKey }> {
  for (let tries = 1; ; tries++) {
    const { chosen, roster } = await chooseTasks(context, viewer, filter, stretch);
    const keys = chosen.slice(0, stretch.limit);
    const found = await findNumbered(context.db, { numbers: keys.map(key => key.number) });
    // A task that has changed since it was chosen may be out of the viewer's sight by now.
    const byRevision = new Map(found.map(row => [row.revision, row]));
    const rows = keys.map(key => byRevision.get(key.revision)).filter(row => row !== undefined);
    if (rows.length === keys.length || tries === MOST_TRIES) {
      const tasks = rows.map(row => taskWith(peopleOn(row, roster), row));
      return { tasks, last: chosen.length > keys.length ? keys.at(-1) : undefined };
    }
  }
}

function keyIn(cursor: string): SortKey {
  const values = decodeCursor("after", cursor, ["number", "number", "number"]);
  const [dueTime = 0, number = 0, revision = 0] = values as number[];
  return { dueTime, number, revision };
}

export async function listTasks(
  context: ServerContext,
  viewer: Viewer,
  query: TaskFilter & Paging & { sort?: TaskSort }
): Promise<Paged<Task>> {
  const { limit, after, sort = "due" } = query;
  const stretch = { ...DIRECTIONS[sort], limit, after: after ? keyIn(after) : undefined };
  const { tasks, last } = await pageOfTasks(context, viewer, query, stretch);
  const next = last ? encodeCursor([last.dueTime, last.number, last.revision]) : null;
  return { items: tasks, next };
}
