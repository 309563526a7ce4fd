import { type Actor, isSuperadmin } from "../../../domain/roles";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import { askToConfirm } from "../ui/dialogs";

/** Left with nobody, a task that someone else made goes out of the viewer's sight. */
export function givesUp(viewer: Actor, task: Task, assignee: PersonRef | null): boolean {
  return (
    !assignee && task.assigneeId !== null && task.creatorId !== viewer.id && !isSuperadmin(viewer)
  );
}

export function askToGiveUp({ creator }: Task): Promise<boolean> {
  return askToConfirm({
    title: "Leave it with nobody?",
    message: `It goes back to ${creator.displayName}, and you will no longer see it.`,
    confirmLabel: "Hand it back",
    cancelLabel: "Keep it",
  });
}
