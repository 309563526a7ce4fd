import { type ReactElement, useState } from "react";
import { ActionButton } from "./buttons";
import { Notice } from "./states";

interface DraftNoticeProps {
  /** It is read once, as the form opens. */
  restored: boolean;
  onDiscard: () => void;
}

export function DraftNotice({ restored, onDiscard }: DraftNoticeProps): ReactElement | null {
  const [shown, setShown] = useState(restored);
  if (!shown) return null;

  function discard(): void {
    setShown(false);
    onDiscard();
  }

  return (
    <Notice icon="edit-3" message="Your unsaved draft is back.">
      <ActionButton kind="plain" label="Discard" onPress={discard} />
    </Notice>
  );
}
