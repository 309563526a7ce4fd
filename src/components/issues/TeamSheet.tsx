import { type ReactElement, useState } from "react";
import type { Team } from "../../../domain/schemas/people";
import { type TeamChoice, useTeams } from "../../hooks/useTeams";
import { PickerSheet } from "../ui/PickerSheet";
import { OptionRow } from "../ui/rows";
import { teamLeadWords } from "./teamLeadWords";

interface TeamSheetProps {
  title: string;
  /** Which teams to offer. Left out, it is all of them. */
  among?: TeamChoice;
  chosen: Pick<Team, "id">[];
  onChoose: (team: Pick<Team, "id" | "name">) => void;
  onClose: () => void;
}

export function TeamSheet({ among, chosen, onChoose, ...sheet }: TeamSheetProps): ReactElement {
  const [q, setQ] = useState("");
  return (
    <PickerSheet
      {...sheet}
      searchLabel="Search teams"
      onSearch={setQ}
      query={useTeams(q, among)}
      renderItem={team => (
        <OptionRow
          icon="users"
          label={team.name}
          detail={teamLeadWords(team)}
          selected={chosen.some(({ id }) => id === team.id)}
          onPress={() => {
            sheet.onClose();
            onChoose({ id: team.id, name: team.name });
          }}
        />
      )}
    />
  );
}
