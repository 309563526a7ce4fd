import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { leadsPeople } from "../../../domain/roles";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import { isUnfinished } from "../../../domain/tasks";
import { teamCalls } from "../../api/teams";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { useServerData } from "../../hooks/useServerData";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useViewer } from "../../store/session/signIn";
import { goBack } from "../shell/PageHeading";
import { dueTimeWords, dueWords } from "../taskList/dueWords";
import { PriorityPill, StatusPill, WaitingPill } from "../taskList/taskPills";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column, RaisedCard, Row, Rule } from "../ui/layout";
import { DetailRow, LinkRow } from "../ui/rows";
import { useTextScale } from "../ui/typeface";
import { AssigneeSheet } from "./AssigneeSheet";
import { askToGiveUp, givesUp } from "./givingUp";

interface TaskProps {
  task: Task;
}

export function TaskSummary({ task }: TaskProps): ReactElement {
  return (
    <RaisedCard>
      <Row wrap gap="xs">
        <StatusPill status={task.status} />
        <PriorityPill priority={task.priority} />
        {useHasWaitingEdits(task.id) && <WaitingPill />}
      </Row>
      <AppText kind="headline" role="heading" aria-level={2} selectable>
        {task.title}
      </AppText>
      {!!task.description && <AppText selectable>{task.description}</AppText>}
    </RaisedCard>
  );
}

function DueRow({ task }: TaskProps): ReactElement {
  const now = useCurrentTime();
  const { label, tone } = dueWords(task, now);
  const when = task.dueAt === null ? "No due date" : upperFirst(dueTimeWords(task.dueAt, now));
  return (
    <DetailRow icon="clock" label="Due">
      {tone === "quiet" || task.finishedAt ? (
        when
      ) : (
        <AppText kind="strong" tone={tone}>
          {tone === "danger" ? `${when} · ${label}` : when}
        </AppText>
      )}
    </DetailRow>
  );
}

function AssigneeRow({ task }: TaskProps): ReactElement {
  const { edit } = useTaskActions();
  // Held as it was when the sheet opened, since the sheet hides whatever happens to it afterwards.
  const [seen, setSeen] = useState<Task>();
  const { assignee } = task;
  const name = assignee?.displayName ?? "Nobody";
  const viewer = useViewer();
  const reassigns = leadsPeople(viewer) && isUnfinished(task);

  async function reassign(from: Task, chosen: PersonRef | null): Promise<void> {
    if (givesUp(viewer, task, chosen)) {
      if (!(await askToGiveUp(task))) return;
      goBack();
    }
    await edit(from, { assignee: chosen });
  }

  return (
    <Row wrap>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 * useTextScale() }}>
        <DetailRow icon="user" label="Assignee">
          {assignee?.active === false ? `${name} (deactivated)` : name}
        </DetailRow>
      </Column>
      {reassigns && (
        <ActionButton kind="secondary" label="Reassign" onPress={() => setSeen(task)} />
      )}
      {seen && (
        <AssigneeSheet
          current={seen.assignee}
          onChoose={chosen => void reassign(seen, chosen)}
          onClose={() => setSeen(undefined)}
        />
      )}
    </Row>
  );
}

function TeamRow({ id }: { id: string }): ReactElement | null {
  const { data, fetchStatus } = useServerData(teamCalls.one({ id }));
  if (!data && fetchStatus !== "fetching") return null;
  return (
    <DetailRow icon="users" label="Team">
      {data?.name ?? "…"}
    </DetailRow>
  );
}

export function TaskFacts({ task }: TaskProps): ReactElement {
  const now = useCurrentTime();
  const { creator, createdAt, notionSyncedAt, sourceIssueId, teamId } = task;
  return (
    <RaisedCard>
      {task.finishedAt && (
        <DetailRow icon="check" label="Finished">
          {dueWords(task, now).label}
        </DetailRow>
      )}
      <DueRow task={task} />
      <AssigneeRow task={task} />
      {teamId !== null && <TeamRow id={teamId} />}
      <DetailRow icon="edit-3" label="Created by">
        {`${creator.displayName}, ${dueTimeWords(createdAt, now)}`}
      </DetailRow>
      {notionSyncedAt !== null && (
        <DetailRow icon="refresh-cw" label="Synced with Notion">
          {upperFirst(dueTimeWords(notionSyncedAt, now))}
        </DetailRow>
      )}
      {sourceIssueId !== null && (
        <>
          <Rule />
          <LinkRow
            icon="alert-triangle"
            label="Made from an issue"
            detail="See the report and its photos"
            onPress={() => router.push(`/issue/${sourceIssueId}`)}
          />
        </>
      )}
    </RaisedCard>
  );
}
