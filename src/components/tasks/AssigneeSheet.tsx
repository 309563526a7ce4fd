import type { ReactElement } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { mayUnassign } from "../../../domain/tasks";
import { useViewer } from "../../store/session/signIn";
import { OptionRow } from "../ui/rows";
import { AssignableSheet } from "./AssignableSheet";

interface AssigneeSheetProps {
  current: PersonRef | null;
  onChoose: (assignee: PersonRef | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({ current, onChoose, onClose }: AssigneeSheetProps): ReactElement {
  function choose(person: PersonRef | null): void {
    onClose();
    onChoose(person);
  }

  return (
    <AssignableSheet
      title="Assign to"
      onClose={onClose}
      firstRow={
        mayUnassign(useViewer()) && (
          <OptionRow
            icon="inbox"
            label="Nobody"
            detail="Seen only by its creator and Superadmins"
            selected={current === null}
            onPress={() => choose(null)}
          />
        )
      }
      renderPerson={(person, row) => (
        <OptionRow {...row} selected={current?.id === person.id} onPress={() => choose(person)} />
      )}
    />
  );
}
