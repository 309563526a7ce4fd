import { sortBy, uniq } from "es-toolkit/array";
import { findClashes } from "../../domain/clashes";
import type { Actor } from "../../domain/roles";
import type { MovedTasks, Reassignment, SkippedTask } from "../../domain/schemas/tasks";
import { TASK_STATUS_NAMES, isUnfinished } from "../../domain/tasks";
import { Refusal, conflict } from "../common/refusal";
import type { Change } from "../db/change";
import type { Db } from "../db/store";
import { checkedAssignee } from "./assignees";
import { dateOfEdit, unseenChanges } from "./crossedEdits";
import { type NamedTaskRow, findTaskRows, toTask } from "./records";
import { saveTasks } from "./save";
import { type Seen, readSeen } from "./seen";

function whySkip(
  task: NamedTaskRow,
  { assigneeId, onlyUnfinished }: Reassignment,
  seen: Seen
): SkippedTask["reason"] | undefined {
  const changedSince = task.revision > (seen.revision ?? Infinity);
  if (!isUnfinished(task) && (onlyUnfinished || changedSince)) return "finished";
  if (!changedSince) return undefined;
  const [clash] = findClashes(toTask(task), { assigneeId }, unseenChanges(seen));
  return clash && (clash.changed === "status" ? "finished" : "reassigned");
}

/** A task that is gone is named by its id alone, as its title is out of sight. */
function nothingMoved(id: string, task?: NamedTaskRow): Refusal {
  if (task) {
    const reason = `is already ${TASK_STATUS_NAMES[task.status].toLowerCase()}`;
    return conflict(`Nothing was moved: “${task.title}” ${reason}`, { [id]: reason });
  }
  const reason = "does not exist, or you can no longer see it";
  return new Refusal(404, "not_found", `Nothing was moved: task ${id} ${reason}`, { [id]: reason });
}

/** With `seenRevisions`, leaves out the tasks that have moved on. Without, all move or none does. */
export async function reassignTasks(change: Change, move: Reassignment): Promise<MovedTasks> {
  const { seenRevisions, assigneeId } = move;
  const ids = uniq(move.taskIds);
  const rows = await findTaskRows(change.tx, change.actor, ids);
  const found = new Map(rows.map(row => [row.id, row]));
  const seenOf = await readSeen(change, rows, seenRevisions);

  const skipped: SkippedTask[] = [];
  const moving: NamedTaskRow[] = [];
  for (const taskId of ids) {
    const task = found.get(taskId);
    const reason = task ? whySkip(task, move, seenOf(task)) : "gone";
    if (reason && !seenRevisions) throw nothingMoved(taskId, task);
    if (reason) skipped.push({ taskId, reason });
    else if (task) moving.push(task);
  }

  const staying = moving.every(task => task.assigneeId === assigneeId);
  const assignee = staying ? {} : await checkedAssignee(change, assigneeId);
  const saved = await saveTasks(
    change,
    moving.map(before => ({
      before,
      after: { ...before, ...assignee },
      madeAt: dateOfEdit(change, before, seenOf(before)),
    }))
  );
  return { items: saved.map(toTask), ...(seenRevisions && { skipped }) };
}

/** The answer to a repeated move, from the JSON of the tasks that the first one left out. */
export async function recallMove(
  db: Db,
  viewer: Actor,
  { taskIds }: Reassignment,
  skippedJson: string
): Promise<MovedTasks> {
  const skipped = skippedJson ? (JSON.parse(skippedJson) as SkippedTask[]) : undefined;
  const moved = taskIds.filter(id => !skipped?.some(one => one.taskId === id));
  const rows = sortBy(await findTaskRows(db, viewer, moved), [row => moved.indexOf(row.id)]);
  return { items: rows.map(toTask), ...(skipped && { skipped }) };
}
