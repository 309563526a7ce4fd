import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { Credentials } from "../../../domain/schemas/auth";
import { ServerError } from "../../api/serverError";
import { signIn, useSignIn } from "../../store/session/signIn";
import { BelowSignIn } from "../shell/extras";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { Notice } from "../ui/states";
import { TextField } from "../ui/TextField";
import { ChangeServerButton } from "./ServerChoice";
import { SignInFrame } from "./SignInFrame";

/** Signing in needs the server anyway, so it checks the fields, and zod stays off the first screen. */
export function SignInPage(): ReactElement {
  const notice = useSignIn(state => state.notice);
  const [typed, setTyped] = useState<Credentials>({ email: "", password: "" });
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error>();
  const passwordInput = useRef<TextInput>(null);

  async function submit(credentials: Credentials): Promise<void> {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    await signIn(credentials).catch(setFailure);
    setBusy(false);
  }

  function type(change: Partial<Credentials>): void {
    setTyped(before => ({ ...before, ...change }));
    setFailure(undefined);
  }

  const faults = failure instanceof ServerError ? failure.fields : {};
  const problem = faults.email || faults.password ? undefined : (failure?.message ?? notice);

  return (
    <SignInFrame
      title="Welcome back"
      subtitle="Sign in with your work account."
      below={
        <BelowSignIn
          onChoose={credentials => {
            setTyped(credentials);
            void submit(credentials);
          }}
        />
      }
    >
      {!!problem && <Notice tone="danger" message={problem} />}
      <TextField
        label="Email"
        icon="mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        value={typed.email}
        error={faults.email}
        onChangeText={email => type({ email })}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        password
        label="Password"
        icon="lock"
        autoComplete="current-password"
        enterKeyHint="go"
        value={typed.password}
        error={faults.password}
        onChangeText={password => type({ password })}
        onSubmitEditing={() => void submit(typed)}
      />
      <Column gap="xs">
        <ActionButton label="Sign in" busy={busy} onPress={() => void submit(typed)} />
        <ActionButton kind="plain" label="Forgot password" onPress={() => router.push("/forgot")} />
        <ChangeServerButton />
      </Column>
    </SignInFrame>
  );
}
