import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { resetSchema } from "../../../domain/schemas/auth";
import { authCalls } from "../../api/auth";
import { callSignedOut } from "../../api/server";
import { useResetLink } from "../../hooks/useResetLink";
import { useServerForm } from "../../hooks/useServerForm";
import { SignOutButton } from "../profile/SignOutButton";
import { SignInFrame } from "../signIn/SignInFrame";
import { SignedInOnly } from "../sync/SignedInOnly";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { Notice } from "../ui/states";
import { BackToSignIn } from "./BackToSignIn";
import { NewPasswordField } from "./NewPasswordField";

export function ResetPage({ token }: { token: string }): ReactElement {
  const [changed, setChanged] = useState(false);
  const link = useResetLink(token);
  const { form, submit, busy, problem } = useServerForm({
    schema: resetSchema,
    defaultValues: { token, password: "" },
    async send(body) {
      await callSignedOut(authCalls.resetPassword(body));
      setChanged(true);
    },
  });

  if (changed) {
    return (
      <SignInFrame title="Password changed" subtitle="Sign in with it on each of your devices.">
        <BackToSignIn kind="primary" />
        <SignedInOnly>
          <SignOutButton />
        </SignedInOnly>
      </SignInFrame>
    );
  }
  const fault = token
    ? (link.fault ?? form.formState.errors.token?.message)
    : "Part of the link is missing";
  if (fault) {
    return (
      <SignInFrame
        title="You need a new link"
        subtitle="Each one works once, within an hour. If you have just set a password, try it first."
      >
        <Notice tone="danger" message={fault} />
        <Column gap="xs">
          <ActionButton label="Ask for a new link" onPress={() => router.replace("/forgot")} />
          <BackToSignIn kind="plain" />
        </Column>
      </SignInFrame>
    );
  }
  const whose = link.account ? `For ${link.account.displayName}, ${link.account.email}. ` : "";
  return (
    <SignInFrame
      title="Choose a new password"
      subtitle={`${whose}This signs you out on every device.`}
    >
      {!!problem && <Notice tone="danger" message={problem} />}
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Column gap="xs">
        <ActionButton label="Save password" busy={busy} onPress={submit} />
        <BackToSignIn kind="plain" />
      </Column>
    </SignInFrame>
  );
}
