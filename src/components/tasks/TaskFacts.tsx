import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { leadsPeople } from "../../../domain/roles";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Task } from "../../../domain/schemas/tasks";
import { isUnfinished } from "../../../domain/tasks";
import { teamCalls } from "../../api/teams";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { useRoutine } from "../../hooks/useRoutines";
import { useServerData } from "../../hooks/useServerData";
import { useTaskActions } from "../../hooks/useTaskActions";
import type { ShownRoutine } from "../../store/outbox/routineEdits";
import { useViewer } from "../../store/session/signIn";
import { RoutineLink } from "../routines/RoutineLink";
import { useLeavePage } from "../shell/PageHeading";
import { dueTimeWords, dueWords } from "../taskList/dueWords";
import { blockedWords } from "../taskList/taskNews";
import { PriorityPill, StatusPill, WaitingPill } from "../taskList/taskPills";
import { AppText } from "../ui/AppText";
import { Avatar } from "../ui/Avatar";
import { ActionButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";
import { StaticRow, LinkRow } from "../ui/rows";
import { AssigneeSheet } from "./AssigneeSheet";
import { askToGiveUp, givesUp } from "./givingUp";

interface TaskProps {
  task: Task;
}

export function TaskTitle({ task }: TaskProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText kind="headline" role="heading" aria-level={2} selectable>
        {task.title}
      </AppText>
      <Row wrap gap="xs">
        <StatusPill status={task.status} />
        <PriorityPill priority={task.priority} />
        {task.routineId !== null && <Pill label="Routine" icon="repeat" />}
        {useHasWaitingEdits(task.id) && <WaitingPill />}
      </Row>
    </Column>
  );
}

function DueRow({ task }: TaskProps): ReactElement {
  const now = useCurrentTime();
  const { label, tone } = dueWords(task, now);
  const due = task.dueAt === null ? "No due date" : `Due ${dueTimeWords(task.dueAt, now)}`;
  if (task.finishedAt) {
    return (
      <StaticRow
        icon={task.status === "done" ? "check" : "x"}
        label={label}
        detail={due}
        tone={tone === "quiet" ? undefined : tone}
      />
    );
  }
  if (tone === "danger") return <StaticRow icon="clock" tone={tone} label={label} detail={due} />;
  return <StaticRow icon="clock" label={due} />;
}

function AssigneeRow({ task }: TaskProps): ReactElement {
  const { edit } = useTaskActions();
  // Held as it was when the sheet opened, since the sheet hides whatever happens to it afterwards.
  const [seen, setSeen] = useState<Task>();
  const { assignee } = task;
  const name = assignee?.displayName ?? "Nobody";
  const viewer = useViewer();
  const leave = useLeavePage();
  const { data: team } = useServerData(teamCalls.one({ id: task.teamId ?? "" }), {
    enabled: task.teamId !== null,
  });
  const reassigns = leadsPeople(viewer) && isUnfinished(task);

  async function reassign(from: Task, chosen: PersonRef | null): Promise<void> {
    if (givesUp(viewer, task, chosen)) {
      if (!(await askToGiveUp(task))) return;
      leave();
    }
    await edit(from, { assignee: chosen });
  }

  return (
    <>
      <StaticRow
        leading={
          <Avatar
            name={assignee?.displayName ?? "?"}
            tone={assignee?.active ? undefined : "quiet"}
          />
        }
        label={assignee?.active === false ? `${name} (deactivated)` : name}
        detail={team ? `Assignee · ${team.name}` : "Assignee"}
        trailing={
          reassigns && (
            <ActionButton kind="secondary" label="Reassign" onPress={() => setSeen(task)} />
          )
        }
      />
      {seen && (
        <AssigneeSheet
          current={seen.assignee}
          onChoose={chosen => void reassign(seen, chosen)}
          onClose={() => setSeen(undefined)}
        />
      )}
    </>
  );
}

/** What stops it, by when it is wanted, and whose it is. */
export function TaskFacts({ task, routine }: TaskProps & { routine?: ShownRoutine }): ReactElement {
  const now = useCurrentTime();
  const { blockedReason, sourceIssueId } = task;
  return (
    <RowGroup>
      {task.status === "blocked" && (
        <StaticRow
          icon="pause"
          tone="warning"
          label={blockedReason ? `“${blockedReason}”` : blockedWords(task, now)}
          detail={blockedReason ? blockedWords(task, now) : "No reason given"}
        />
      )}
      <DueRow task={task} />
      <AssigneeRow task={task} />
      {routine && <RoutineLink routine={routine} />}
      {sourceIssueId !== null && (
        <LinkRow
          icon="alert-triangle"
          label="Made from an issue"
          detail="See the report and its photos"
          onPress={() => router.push(`/issue/${sourceIssueId}`)}
        />
      )}
    </RowGroup>
  );
}

/** The routine is left out if it was stopped, or belongs to someone above the viewer. */
export function RoutineTaskFacts({
  task,
  routineId,
}: TaskProps & { routineId: string }): ReactElement {
  return <TaskFacts task={task} routine={useRoutine(routineId).data} />;
}

export function TaskFootnote({
  task: { creator, createdAt, fromNotion, notionSyncedAt },
}: TaskProps): ReactElement {
  const now = useCurrentTime();
  const created = `Created ${fromNotion ? "in Notion" : `by ${creator.displayName}`}, ${dueTimeWords(createdAt, now)}`;
  const synced = notionSyncedAt && `Synced with Notion ${dueTimeWords(notionSyncedAt, now)}`;
  return (
    <AppText kind="small" tone="quiet">
      {compact([created, synced]).join("\n")}
    </AppText>
  );
}
