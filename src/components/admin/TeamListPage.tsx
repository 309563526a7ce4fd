import { type ReactElement, useState } from "react";
import type { Team } from "../../../domain/schemas/people";
import { useTeamList } from "../../hooks/useAdmin";
import { PushedPage } from "../shell/pages";
import { IconButton } from "../ui/buttons";
import { PagedList } from "../ui/PagedList";
import { SearchBox } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { CardLink } from "./CardLink";
import { TeamFormSheet } from "./TeamFormSheet";

export function TeamListPage(): ReactElement {
  const [q, setQ] = useState("");
  const [editing, setEditing] = useState<{ team?: Team }>();
  return (
    <PushedPage
      title="Teams"
      actions={
        <IconButton kind="primary" icon="plus" label="New team" onPress={() => setEditing({})} />
      }
    >
      <PagedList
        gap="sm"
        query={useTeamList(q)}
        header={<SearchBox label="Search teams" onSearch={setQ} />}
        empty={
          <BlankState
            icon="users"
            title={q ? "No team matches" : "No teams yet"}
            message="Add one with the plus button, then put people in it under Users."
          />
        }
        renderItem={team => (
          <CardLink
            icon="users"
            label={team.name}
            detail={team.lead ? `Led by ${team.lead.displayName}` : "No lead"}
            onPress={() => setEditing({ team })}
          />
        )}
      />
      {editing && <TeamFormSheet team={editing.team} onClose={() => setEditing(undefined)} />}
    </PushedPage>
  );
}
