import { type ReactElement, useState } from "react";
import type { User } from "../../../domain/schemas/people";
import type { UserFilter } from "../../api/people";
import { useUserList } from "../../hooks/useAdmin";
import { PickerSheet } from "../ui/PickerSheet";
import { OptionRow } from "../ui/rows";
import { personRow } from "./personRow";

interface PersonSheetProps {
  title: string;
  /** What choosing no one is called. */
  noOne: string;
  among?: UserFilter;
  chosenId: string | null | undefined;
  onChoose: (person: User | null) => void;
  onClose: () => void;
}

/** Searches every account on the server, a page at a time. */
export function PersonSheet({
  noOne,
  among,
  chosenId,
  onChoose,
  ...sheet
}: PersonSheetProps): ReactElement {
  const [q, setQ] = useState("");
  const choosing = (person: User | null) => (): void => {
    sheet.onClose();
    onChoose(person);
  };
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search people"
      onSearch={setQ}
      query={useUserList({ ...among, q })}
      header={
        !q && <OptionRow icon="minus" label={noOne} selected={!chosenId} onPress={choosing(null)} />
      }
      renderItem={person => (
        <OptionRow
          {...personRow(person)}
          selected={person.id === chosenId}
          onPress={choosing(person)}
        />
      )}
    />
  );
}
