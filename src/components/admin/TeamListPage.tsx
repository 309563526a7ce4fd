import { type ReactElement, useState } from "react";
import type { Team } from "../../../domain/schemas/people";
import { useTeamList } from "../../hooks/useAdmin";
import { teamLeadWords } from "../issues/teamLeadWords";
import { AddingPage } from "../shell/AddingPage";
import { PagedList } from "../ui/PagedList";
import { LinkRow } from "../ui/rows";
import { SearchBox } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { TeamFormSheet } from "./TeamFormSheet";

export function TeamListPage(): ReactElement {
  const [q, setQ] = useState("");
  const [editing, setEditing] = useState<{ team?: Team }>();
  return (
    <AddingPage
      title="Teams"
      add={{ icon: "plus", label: "New team", onPress: () => setEditing({}) }}
    >
      <PagedList
        inCard
        query={useTeamList(q)}
        header={<SearchBox label="Search teams" onSearch={setQ} />}
        empty={
          <BlankState
            icon="users"
            title={q ? "No team matches" : "No teams yet"}
            message="Make one, then put people in it under Users."
          />
        }
        renderItem={team => (
          <LinkRow
            icon="users"
            label={team.name}
            tone={team.leadDeactivated ? "warning" : undefined}
            detail={teamLeadWords(team)}
            onPress={() => setEditing({ team })}
          />
        )}
      />
      {editing && <TeamFormSheet team={editing.team} onClose={() => setEditing(undefined)} />}
    </AddingPage>
  );
}
