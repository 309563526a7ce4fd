import { ErrorCode } from "../../domain/errors";
import { Refusal } from "../common/refusal";
import type { Change } from "../db/change";
import { Stage } from "../db/tables";
import { tell } from "../notifications/send";
import { dateOfEdit, unseenChanges } from "./crossedEdits";
import { announceTaskChange } from "./save";
import { readSeen } from "./seen";

const ACTION = "task.done_after_move";

/** The two ways in which an edit is refused once its task has changed hands. */
export function couldFollowMove(error: unknown): error is Refusal {
  return error instanceof Refusal && ["not_found", ErrorCode.ChangedMeanwhile].includes(error.code);
}

/** Says nothing of the task, which its former assignee can no longer see. */
export function givenAway(): Refusal {
  const message = "This task was given to someone else. Its history now says that you did it";
  return new Refusal(409, ErrorCode.ChangedMeanwhile, message, {
    status: message,
    assigneeId: message,
  });
}

/**
 * Puts a refused Done into the task's history, once, if the task was taken from its author after
 * the revision that they saw. Returns whether it was.
 */
export async function recordDoneAfterMove(
  change: Change,
  id: string,
  seenRevision: number
): Promise<boolean> {
  const { tx, actor } = change;
  // Read without scope, since the author has lost sight of the task. None of it is sent to them.
  const task = await tx.selectFrom("tasks").selectAll().where("id", "=", id).executeTakeFirst();
  if (!task || task.stage === Stage.Deleted || task.assigneeId === actor.id) return false;

  const seenOf = await readSeen(change, [task], { [id]: seenRevision });
  const seen = seenOf(task);
  const move = unseenChanges(seen).findLast(entry => entry.before.assigneeId === actor.id);
  if (!move) return false;
  const recorded = seen.entries.some(
    entry => entry.action === ACTION && entry.by.id === actor.id && entry.revision > move.revision
  );
  if (recorded) return true;

  const madeAt = dateOfEdit(change, task, seen);
  change.audit({ action: ACTION, entityId: id, entityName: task.title, madeAt });
  const moverId = move.source === "app" ? move.by.id : null;
  await tell(change, [task.assigneeId, moverId], {
    event: "done_after_move",
    subject: task.number,
  });
  announceTaskChange(change, [task]);
  return true;
}
