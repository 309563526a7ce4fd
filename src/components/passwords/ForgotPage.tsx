import { type ReactElement, useState } from "react";
import { forgotSchema } from "../../../domain/schemas/auth";
import { authCalls } from "../../api/auth";
import { callSignedOut } from "../../api/server";
import { useServerForm } from "../../hooks/useServerForm";
import { useSignInOptions } from "../../hooks/useSignInOptions";
import { SignInFrame } from "../signIn/SignInFrame";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { NotLoaded } from "../ui/Loaded";
import { Notice } from "../ui/states";
import { BackToSignIn } from "./BackToSignIn";
import { EmailField } from "./EmailField";

const TITLE = "Forgot password";

function LinkRequest(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const { form, submit, busy, problem } = useServerForm({
    schema: forgotSchema,
    defaultValues: { email: "" },
    async send(body) {
      await callSignedOut(authCalls.mailResetLink(body));
      setSentTo(body.email);
    },
  });

  if (sentTo) {
    return (
      <SignInFrame
        title="Check your email"
        subtitle={`If ${sentTo} has an account, a link is on its way. It works once, within an hour.`}
      >
        <Notice
          icon="mail"
          message="Nothing after a few minutes? Look in spam, or ask your administrator."
        />
        <BackToSignIn kind="primary" />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame title={TITLE} subtitle="We will email you a link to choose a new one.">
      {!!problem && <Notice tone="danger" message={problem} />}
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Column gap="xs">
        <ActionButton label="Send reset link" busy={busy} onPress={submit} />
        <BackToSignIn kind="plain" />
      </Column>
    </SignInFrame>
  );
}

export function ForgotPage(): ReactElement {
  const options = useSignInOptions();
  if (options.data?.resetByEmail) return <LinkRequest />;
  return (
    <SignInFrame title={TITLE} subtitle="Here is how to get back in.">
      {options.data ? (
        <Notice message="This server sends no email. Ask your administrator to set a new password." />
      ) : (
        <NotLoaded query={options} skeleton={<Notice icon="loader" message="One moment…" />} />
      )}
      <BackToSignIn kind="primary" />
    </SignInFrame>
  );
}
