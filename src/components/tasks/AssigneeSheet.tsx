import { type ReactElement, useState } from "react";
import { ROLE_NAMES } from "../../../domain/roles";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Candidate } from "../../../domain/schemas/team";
import { mayUnassign } from "../../../domain/tasks";
import { useAssignees } from "../../hooks/usePeople";
import { useViewer } from "../../store/session/signIn";
import { Avatar } from "../ui/Avatar";
import { PickerSheet } from "../ui/PickerSheet";
import { OptionRow } from "../ui/rows";
import { Notice } from "../ui/states";

/** The viewer can be chosen before their load is known, and with no connection. */
type Assignable = Pick<Candidate, "id" | "displayName" | "role"> & Partial<Pick<Candidate, "load">>;

interface AssigneeSheetProps {
  current: PersonRef | null;
  onChoose: (assignee: PersonRef | null) => void;
  onClose: () => void;
}

/** "Senior Picker · 7 open · 2 overdue" */
function standingWords({ role, load }: Assignable): string {
  return [ROLE_NAMES[role], load && `${load.open} open`, load?.overdue && `${load.overdue} overdue`]
    .filter(Boolean)
    .join(" · ");
}

/** The viewer first, then the active people under them. */
export function AssigneeSheet({ current, onChoose, onClose }: AssigneeSheetProps): ReactElement {
  const viewer = useViewer();
  const [q, setQ] = useState("");
  const found = useAssignees({ q });
  const viewerFirst = (people: Assignable[] = []): Assignable[] => [
    people.find(({ id }) => id === viewer.id) ?? viewer,
    ...people.filter(({ id }) => id !== viewer.id),
  ];
  const offline = found.fetchStatus === "paused";
  const listsViewer = !q && (found.data !== undefined || offline);

  function choose(person: PersonRef | null): void {
    onClose();
    onChoose(person && { id: person.id, displayName: person.displayName });
  }

  return (
    <PickerSheet<Assignable>
      title="Assign to"
      searchLabel="Search people"
      onSearch={setQ}
      onClose={onClose}
      query={{ ...found, data: listsViewer ? viewerFirst(found.data) : found.data }}
      header={
        mayUnassign(viewer) && (
          <>
            {offline && (!found.data || found.partial) && (
              <Notice icon="smartphone" message="Showing only the people that this device knows." />
            )}
            {!q && (
              <OptionRow
                icon="inbox"
                label="Nobody"
                detail="Seen only by its creator and Superadmins"
                selected={current === null}
                onPress={() => choose(null)}
              />
            )}
          </>
        )
      }
      renderItem={person => (
        <OptionRow
          leading={<Avatar name={person.displayName} />}
          label={person.id === viewer.id ? `${person.displayName} (you)` : person.displayName}
          detail={standingWords(person)}
          selected={current?.id === person.id}
          onPress={() => choose(person)}
        />
      )}
    />
  );
}
