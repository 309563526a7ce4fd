import { router } from "expo-router";
import type { Task } from "../../../domain/schemas/tasks";
import { type TaskStatus, mayCreateTasks, mayDelete, nextStatuses } from "../../../domain/tasks";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useViewer } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { useLeavePage } from "../shell/PageHeading";
import { askToConfirm } from "../ui/dialogs";
import type { Glyph } from "../ui/Icon";

export interface TaskChoice {
  label: string;
  icon: Glyph;
  danger?: boolean;
  take: () => unknown;
}

const MOVE_LOOKS: Record<TaskStatus, Omit<TaskChoice, "take">> = {
  open: { label: "Reopen", icon: "rotate-ccw" },
  in_progress: { label: "Start", icon: "play" },
  blocked: { label: "Mark blocked", icon: "pause" },
  done: { label: "Mark done", icon: "check" },
  cancelled: { label: "Cancel task", icon: "x-circle", danger: true },
};

/** What this person may do with the task: the usual next steps, and the rarer rest. */
export function useTaskChoices(
  task: Task,
  askWhyBlocked: () => void
): Record<"usual" | "other", TaskChoice[]> {
  const viewer = useViewer();
  const { setStatus, finish, remove } = useTaskActions();
  const leave = useLeavePage();

  const isSure = (verb: string, message: string): Promise<boolean> =>
    askToConfirm({
      title: `${verb} “${task.title}”?`,
      message,
      confirmLabel: `${verb} task`,
      cancelLabel: "Keep it",
      danger: true,
    });

  async function moveTo(status: TaskStatus): Promise<void> {
    if (status === "done") return finish(task);
    if (status === "blocked") return askWhyBlocked();
    if (
      status !== "cancelled" ||
      (await isSure("Cancel", "A cancelled task cannot be reopened."))
    ) {
      await setStatus(task, status);
    }
  }

  async function deleteTask(): Promise<void> {
    if (!(await isSure("Delete", "It will leave everyone’s lists, with its comments."))) return;
    leave();
    await remove(task);
    showToast({ tone: "info", message: `Deleted: ${task.title}` });
  }

  const choiceOf = (status: TaskStatus): TaskChoice => ({
    ...MOVE_LOOKS[status],
    ...(task.status === "blocked" && status === "in_progress" && { label: "Resume" }),
    take: () => moveTo(status),
  });
  const isRare = (status: TaskStatus): boolean =>
    status === "cancelled" || (status === "blocked" && task.status === "open");
  const moves = nextStatuses(viewer, task);
  const other = moves.filter(isRare).map(choiceOf);
  if (mayCreateTasks(viewer)) {
    const take = (): void => router.push(`/task/duplicate/${task.id}`);
    other.unshift({ label: "Duplicate", icon: "copy", take });
  }
  if (task.status === "blocked") {
    other.unshift({ label: "Change the reason", icon: "pause", take: askWhyBlocked });
  }
  if (mayDelete(viewer, task)) {
    other.push({ label: "Delete task", icon: "trash-2", danger: true, take: deleteTask });
  }
  return { usual: moves.filter(status => !isRare(status)).map(choiceOf), other };
}
