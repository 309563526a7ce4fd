import { router } from "expo-router";
import { isConvertible, mayTriage } from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { issueMove } from "../../store/outbox/issueEdits";
import { useUserSession, useViewer } from "../../store/session/signIn";
import type { TaskChoice } from "../tasks/useTaskChoices";
import { askToConfirm } from "../ui/dialogs";

/** What this person may do next with the issue, the main step last. */
export function useIssueChoices(issue: Issue): TaskChoice[] {
  const { outbox } = useUserSession();
  const viewer = useViewer();
  if (!mayTriage(viewer) || issue.status === "resolved") return [];

  const acknowledge = (): Promise<void> => outbox.add(issueMove(issue, "acknowledged", viewer));
  const convert = async (): Promise<void> => router.push(`/issue/convert/${issue.id}`);

  async function resolve(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Resolve “${issue.title}”?`,
      message: "A resolved issue cannot be reopened.",
      confirmLabel: "Resolve issue",
    });
    if (agreed) await outbox.add(issueMove(issue, "resolved", viewer));
  }

  const step: TaskChoice =
    issue.status === "open"
      ? { label: "Acknowledge", icon: "eye", take: acknowledge }
      : { label: "Resolve", icon: "check", take: resolve };
  if (!isConvertible(issue)) return [step];
  return [{ label: "Convert to task", icon: "check-square", take: convert }, step];
}
