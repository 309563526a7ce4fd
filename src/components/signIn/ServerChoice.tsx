import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, createContext, useContext, useState } from "react";
import { builtInAddress, useServerAddress } from "../../lib/serverAddress";
import { chooseServer } from "../../store/session/chooseServer";
import { useSignIn } from "../../store/session/signIn";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { TextField } from "../ui/TextField";
import { useBackStep } from "../ui/useBackStep";
import { SignInFrame } from "./SignInFrame";

const AskAgain = createContext(() => {});

function ServerPage({
  current,
  onDone,
}: {
  current: string | null;
  onDone: () => void;
}): ReactElement {
  const queries = useQueryClient();
  const [typed, setTyped] = useState(current ?? "");
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error>();
  useBackStep(current !== null, onDone);

  async function submit(): Promise<void> {
    if (busy) return;
    setBusy(true);
    try {
      await chooseServer(typed);
      // What the last server offered to visitors does not hold for this one.
      queries.clear();
      onDone();
    } catch (error) {
      setFailure(error as Error);
    }
    setBusy(false);
  }

  return (
    <SignInFrame title="Find your site" subtitle="This device asks only once.">
      <TextField
        label="Server address"
        hint="Ask your administrator, or paste any link from Team Tasks in a browser."
        placeholder="tasks.example.com"
        icon="server"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        error={failure?.message}
        onChangeText={text => {
          setTyped(text);
          setFailure(undefined);
        }}
        onSubmitEditing={() => void submit()}
      />
      <Column gap="xs">
        <ActionButton label="Continue" busy={busy} onPress={() => void submit()} />
        {current !== null && <ActionButton kind="plain" label="Cancel" onPress={onDone} />}
      </Column>
    </SignInFrame>
  );
}

/** In a build with no address, asks for one in place of a visitor's screen. */
export function WithServer({ children }: { children: ReactNode }): ReactNode {
  const ready = useSignIn(state => state.ready);
  const saved = useServerAddress(state => state.saved);
  const [changing, setChanging] = useState(false);
  if (builtInAddress()) return children;
  if (!ready) return null;
  if (!saved || changing) return <ServerPage current={saved} onDone={() => setChanging(false)} />;
  return <AskAgain value={() => setChanging(true)}>{children}</AskAgain>;
}

/** Says where a password is about to go, unless the build allows only one place. */
export function ChangeServerButton(): ReactNode {
  const host = useServerAddress(state => state.saved)?.replace("https://", "");
  const askAgain = useContext(AskAgain);
  return (
    !!host && (
      <ActionButton
        kind="plain"
        icon="server"
        label={host}
        aria-label={`Change server, now ${host}`}
        onPress={askAgain}
      />
    )
  );
}
