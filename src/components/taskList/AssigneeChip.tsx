import { compact } from "es-toolkit/array/compact";
import { type ReactElement, useState } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { useCurrentTime } from "../../hooks/useClock";
import { useAssignees } from "../../hooks/usePeople";
import { useViewer } from "../../store/session/signIn";
import { awayWords, postWords } from "../team/personWords";
import { Avatar } from "../ui/Avatar";
import { Chip } from "../ui/chips";
import type { Glyph } from "../ui/Icon";
import { Column } from "../ui/layout";
import { PickerSheet } from "../ui/PickerSheet";
import { OptionRow } from "../ui/rows";

interface AssigneeChipProps {
  value: PersonRef | undefined;
  onChange: (assignee: PersonRef | undefined) => void;
}

function AssigneeFilterSheet({
  value,
  onChange,
  onClose,
}: AssigneeChipProps & { onClose: () => void }): ReactElement {
  const viewer = useViewer();
  const [q, setQ] = useState("");
  const now = useCurrentTime();
  const people = useAssignees({ q });
  const choose = (assignee: PersonRef | undefined): void => {
    onClose();
    onChange(assignee);
  };
  const shortcut = (icon: Glyph, displayName: string, id?: string): ReactElement => (
    <OptionRow
      icon={icon}
      label={displayName}
      selected={value?.id === id}
      onPress={() => choose(id === undefined ? undefined : { id, displayName })}
    />
  );
  return (
    <PickerSheet
      title="Assignee"
      searchLabel="Search people"
      onSearch={setQ}
      onClose={onClose}
      query={people}
      header={
        !q && (
          <Column gap="hair">
            {shortcut("users", "Anyone")}
            {shortcut("user", "Me", viewer.id)}
            {shortcut("inbox", "Unassigned", "none")}
            {shortcut("user-x", "Deactivated people", "inactive")}
          </Column>
        )
      }
      renderItem={person => (
        <OptionRow
          leading={<Avatar name={person.displayName} />}
          label={person.displayName}
          detail={compact([awayWords(person, now), postWords(person, people.data ?? [])]).join(
            " · "
          )}
          selected={value?.id === person.id}
          onPress={() => choose(person)}
        />
      )}
    />
  );
}

export function AssigneeChip(props: AssigneeChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  const name = props.value?.displayName;
  return (
    <>
      <Chip
        opens
        label={name ?? "Assignee"}
        aria-label={`Assignee: ${name ?? "Anyone"}`}
        selected={name !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && <AssigneeFilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
