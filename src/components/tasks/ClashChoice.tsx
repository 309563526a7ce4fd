import type { ReactElement } from "react";
import { Quote } from "../sync/Quote";
import { ActionButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";

interface ClashChoiceProps {
  /** Each of the other changes: who made it, and the value that it left. */
  theirs: { author: string; value: string }[];
  mine: string;
  onKeepTheirs: () => void;
  /** Absent when the rules no longer allow this person's change. */
  onUseMine?: () => void;
}

/** Both sides of edits that crossed, and one tap for either. */
export function ClashChoice(props: ClashChoiceProps): ReactElement {
  const { theirs, mine, onKeepTheirs, onUseMine } = props;
  return (
    <Column gap="sm">
      {theirs.map(({ author, value }) => (
        <Quote key={value} label={author} text={value} />
      ))}
      <Quote label={onUseMine ? "Yours" : "Yours, which is no longer possible"} text={mine} />
      <Row wrap>
        <ActionButton kind="secondary" label="Keep theirs" onPress={onKeepTheirs} />
        {onUseMine && <ActionButton kind="secondary" label="Use mine" onPress={onUseMine} />}
      </Row>
    </Column>
  );
}
