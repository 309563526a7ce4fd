import { type ReactElement, useState } from "react";
import { newCommentSchema } from "../../../domain/schemas/comments";
import { useDraft } from "../../hooks/useDraft";
import { IconButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import { TextField } from "../ui/TextField";

interface ComposerProps {
  draftName: string;
  onSend: (body: string) => Promise<void>;
}

export function Composer({ draftName, onSend }: ComposerProps): ReactElement {
  const [typed = "", setTyped] = useDraft<string>(draftName);
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setTyped(text || undefined);
    setError(undefined);
  }

  function send(): void {
    const checked = newCommentSchema.safeParse({ body: typed });
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    void onSend(checked.data.body);
    type("");
  }

  // Send stands beside the box, because the keyboard would cover anything under it.
  return (
    <Row style={{ alignItems: "flex-end" }}>
      <Column grow>
        <TextField
          multiline
          label="Add a comment"
          value={typed}
          error={error}
          onChangeText={type}
        />
      </Column>
      <IconButton kind="primary" icon="send" label="Send" disabled={!typed.trim()} onPress={send} />
    </Row>
  );
}
