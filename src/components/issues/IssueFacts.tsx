import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { CATEGORY_NAMES } from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { useCurrentTime } from "../../hooks/useClock";
import { teamInvitation } from "../../store/outbox/issueEdits";
import { useUserSession } from "../../store/session/signIn";
import { dueTimeWords } from "../taskList/dueWords";
import { askToConfirm } from "../ui/dialogs";
import { RaisedCard, Rule } from "../ui/layout";
import { DetailRow, LinkRow } from "../ui/rows";
import { CATEGORY_ICONS } from "./issueLooks";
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
  const { category, locationText, reporter, createdAt, teams, converted, taskId } = issue;
  return (
    <RaisedCard>
      <DetailRow icon={CATEGORY_ICONS[category]} label="Category">
        {CATEGORY_NAMES[category]}
      </DetailRow>
      {locationText !== null && (
        <DetailRow icon="map-pin" label="Location">
          {locationText}
        </DetailRow>
      )}
      <DetailRow icon="user" label="Reported by">
        {`${reporter.displayName}, ${dueTimeWords(createdAt, useCurrentTime())}`}
      </DetailRow>
      {teams.length > 0 && (
        <DetailRow icon="users" label="Teams brought in">
          {teams.map(team => team.name).join(", ")}
        </DetailRow>
      )}
      {converted && taskId === null && (
        <DetailRow icon="check-square" label="Task">
          A task was made from this issue
        </DetailRow>
      )}
      <Rule />
      {taskId !== null && (
        <LinkRow
          icon="check-square"
          label="Open the task"
          detail="Made from this issue"
          onPress={() => router.push(`/task/${taskId}`)}
        />
      )}
      <BringInTeam issue={issue} />
    </RaisedCard>
  );
}
