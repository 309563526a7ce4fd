import { type ReactElement, useState } from "react";
import type { Team } from "../../../domain/schemas/people";
import { teamCalls } from "../../api/teams";
import { usePagedList } from "../../hooks/useServerData";
import { PickerSheet } from "../ui/PickerSheet";
import { OptionRow } from "../ui/rows";

interface TeamSheetProps {
  title: string;
  /** Which teams to offer. Left out, it is all of them. */
  among?: typeof teamCalls.list;
  chosen: Pick<Team, "id">[];
  onChoose: (team: Pick<Team, "id" | "name">) => void;
  onClose: () => void;
}

export function TeamSheet({
  among = teamCalls.list,
  chosen,
  onChoose,
  ...sheet
}: TeamSheetProps): ReactElement {
  const [q, setQ] = useState("");
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search teams"
      onSearch={setQ}
      query={usePagedList(among({ q }))}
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
