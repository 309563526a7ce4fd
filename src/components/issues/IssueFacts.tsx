import { upperFirst } from "es-toolkit/string/upperFirst";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import type { Issue } from "../../../domain/schemas/issues";
import { useCurrentTime } from "../../hooks/useClock";
import { teamInvitation } from "../../store/outbox/issueEdits";
import { useUserSession } from "../../store/session/signIn";
import { dueTimeWords } from "../taskList/dueWords";
import { Avatar } from "../ui/Avatar";
import { askToConfirm } from "../ui/dialogs";
import { RowGroup } from "../ui/RowGroup";
import { StaticRow, LinkRow } from "../ui/rows";
import { reporterName, taskWords } from "./issueLooks";
import { TeamSheet } from "./TeamSheet";

function BringInTeam({ issue }: { issue: Issue }): ReactElement {
  const { outbox } = useUserSession();
  const [choosing, setChoosing] = useState(false);

  async function bringIn(team: Issue["teams"][number]): Promise<void> {
    if (issue.teams.some(({ id }) => id === team.id)) return;
    const agreed = await askToConfirm({
      title: `Bring in ${team.name}?`,
      message: "Its members and managers will see this issue and its comments from now on.",
      confirmLabel: "Bring them in",
    });
    if (agreed) await outbox.add(teamInvitation(issue, team));
  }

  return (
    <>
      <LinkRow
        icon="user-plus"
        label="Bring in a team"
        detail="They see it and join the comments"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TeamSheet
          title="Bring in a team"
          chosen={issue.teams}
          onChoose={team => void bringIn(team)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function IssueFacts({ issue }: { issue: Issue }): ReactElement {
  const now = useCurrentTime();
  const { locationText, createdAt, teams, taskId, resolvedAt, resolvedBy } = issue;
  const task = taskWords(issue);
  return (
    <RowGroup>
      {locationText !== null && <StaticRow icon="map-pin" label={locationText} />}
      <StaticRow
        leading={<Avatar name={reporterName(issue)} />}
        label={reporterName(issue)}
        detail={`Reported ${dueTimeWords(createdAt, now)}`}
      />
      {taskId !== null && (
        <LinkRow
          icon="check-square"
          label="Open the task"
          detail={task}
          onPress={() => router.push(`/task/${taskId}`)}
        />
      )}
      {taskId === null && !!task && (
        <StaticRow icon="check-square" label={task} detail="Made from this issue" />
      )}
      {!!resolvedAt && (
        <StaticRow
          icon="check"
          tone="good"
          label={resolvedBy ? `Resolved by ${resolvedBy.displayName}` : "Resolved in Notion"}
          detail={upperFirst(dueTimeWords(resolvedAt, now))}
        />
      )}
      {teams.length > 0 && (
        <StaticRow
          icon="users"
          label={teams.map(team => team.name).join(" · ")}
          detail="Teams brought in"
        />
      )}
      <BringInTeam issue={issue} />
    </RowGroup>
  );
}
