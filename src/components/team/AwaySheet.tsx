import { type ReactElement, useState } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { useSetAway } from "../../hooks/useAway";
import { useCalendar } from "../../hooks/useClock";
import { DueInput } from "../tasks/DueInput";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { LinkRow } from "../ui/rows";
import { Sheet } from "../ui/Sheet";
import { returnChoices } from "./returnChoices";

export function AwaySheet({
  person,
  onClose,
}: {
  person: PersonRef;
  onClose: () => void;
}): ReactElement {
  const calendar = useCalendar();
  const setAway = useSetAway();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function save(until: string): void {
    onClose();
    void setAway(person, until);
  }

  function saveTyped(): void {
    if (!typed) setError("Give both a date and a time");
    else if (Date.parse(typed) <= calendar.now) setError("Choose a return time in the future");
    else save(typed);
  }

  return (
    <Sheet title={`${person.displayName} is away`} onClose={onClose}>
      <AppText kind="small" tone="quiet">
        Until the return, there are no reminders, and work that falls due needs an owner.
      </AppText>
      <Column gap="hair">
        {returnChoices(calendar).map(({ until, ...words }) => (
          <LinkRow key={words.label} icon="calendar" {...words} onPress={() => save(until)} />
        ))}
      </Column>
      <DueInput
        label="Or back at"
        value={typed}
        error={error}
        onChange={until => {
          setTyped(until);
          setError(undefined);
        }}
      />
      {typed !== null && <ActionButton label="Mark away" onPress={saveTyped} />}
    </Sheet>
  );
}
