import type { ReactElement } from "react";
import { startOverAt } from "../../hooks/useSignInRouting";
import { useSignIn } from "../../store/session/signIn";
import { ActionButton } from "../ui/buttons";

/** A link may be opened on a device where somebody is signed in, who has no use for that screen. */
export function BackToSignIn({ kind }: { kind: "primary" | "plain" }): ReactElement {
  const name = useSignIn(state => state.current?.session.user.displayName);
  return (
    <ActionButton
      kind={kind}
      label={name ? `Continue as ${name}` : "Back to sign-in"}
      onPress={() => startOverAt(name ? "/" : "/sign-in")}
    />
  );
}
