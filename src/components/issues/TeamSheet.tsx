import { type ReactElement, useState } from "react";
import type { Team } from "../../../domain/schemas/people";
import { usePagedList } from "../../hooks/useServerData";
import { PickerSheet } from "../ui/PickerSheet";
import { OptionRow } from "../ui/rows";

interface TeamSheetProps {
  title: string;
  /** Every team, or those that the viewer may broadcast to. */
  path: "/teams" | "/broadcasts/teams";
  chosen: Pick<Team, "id">[];
  onChoose: (team: Pick<Team, "id" | "name">) => void;
  onClose: () => void;
}

export function TeamSheet({ path, chosen, onChoose, ...sheet }: TeamSheetProps): ReactElement {
  const [q, setQ] = useState("");
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search teams"
      onSearch={setQ}
      query={usePagedList<Team>({ topic: "people", path, params: { q } })}
      renderItem={({ id, name, lead }) => (
        <OptionRow
          icon="users"
          label={name}
          detail={lead ? `Led by ${lead.displayName}` : "No lead"}
          selected={chosen.some(team => team.id === id)}
          onPress={() => {
            sheet.onClose();
            onChoose({ id, name });
          }}
        />
      )}
    />
  );
}
