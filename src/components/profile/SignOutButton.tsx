import { type ReactElement, useEffect } from "react";
import { pluralize } from "../../../domain/text";
import { useWaitingCount } from "../../hooks/useOutbox";
import { signOut, useUserSession } from "../../store/session/signIn";
import { ActionButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";

export function SignOutButton(): ReactElement {
  const unsent = useWaitingCount();
  const { outbox } = useUserSession();
  // A shift's last Done goes now, so that it is not left behind when the handheld is passed on.
  useEffect(() => outbox.endUndo(), [outbox]);

  async function leave(): Promise<void> {
    const agreed =
      unsent === 0 ||
      (await askToConfirm({
        title: `${pluralize(unsent, "change has", "changes have")} not been sent`,
        message: "Unsent work waits on this device until you next sign in on it.",
        confirmLabel: "Sign out anyway",
        cancelLabel: "Stay signed in",
        danger: true,
      }));
    if (agreed) await signOut();
  }

  return <ActionButton kind="danger" icon="log-out" label="Sign out" onPress={leave} />;
}
