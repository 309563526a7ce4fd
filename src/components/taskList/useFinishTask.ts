import type { Task } from "../../../domain/schemas/tasks";
import { mayReopen } from "../../../domain/tasks";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useViewer } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { askToConfirm } from "../ui/dialogs";

/** Marks a task done. A slip can be taken back; whoever could not take it back is asked first. */
export function useFinishTask(): (task: Task) => Promise<void> {
  const viewer = useViewer();
  const { setStatus } = useTaskActions();
  return async task => {
    const reversible = mayReopen(viewer, task);
    const sure =
      reversible ||
      (await askToConfirm({
        title: `Finish “${task.title}”?`,
        message: "You will not be able to reopen it yourself.",
        confirmLabel: "Mark done",
        cancelLabel: "Not yet",
      }));
    if (!sure) return;
    await setStatus(task, "done");
    showToast({
      tone: "good",
      message: `Done: ${task.title}`,
      action: reversible
        ? { label: "Reopen", onPress: () => void setStatus(task, "open") }
        : undefined,
    });
  };
}
