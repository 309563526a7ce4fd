import { pick } from "es-toolkit/object/pick";
import { Redirect, router } from "expo-router";
import { type ReactElement, useState } from "react";
import type { PersonRef } from "../../../domain/schemas/common";
import { mayCreateTasks } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { useNewRecord } from "../../hooks/useNewRecord";
import { useTask } from "../../hooks/useTask";
import { useTaskActions } from "../../hooks/useTaskActions";
import { clock } from "../../lib/clock";
import { type TaskPlan, plannedFor } from "../../store/outbox/taskPlan";
import { useViewer } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { RepeatField } from "../routines/RepeatField";
import { goBack } from "../shell/PageHeading";
import { AssigneesField } from "./AssigneesField";
import { NoTaskPage } from "./NoTaskPage";
import { nextOccurrence, timeOfDay } from "./quickDues";
import { TaskForm } from "./TaskForm";

interface NewWorkProps {
  title: string;
  draftName: string;
  initial: Partial<TaskPlan>;
}

function announce({ title, repeat, moreAssignees }: TaskPlan): void {
  const what = repeat ? "a routine" : pluralize(moreAssignees.length + 1, "task");
  showToast({ tone: "good", slot: "created", message: `Created ${what}: ${title}` });
}

function NewWorkForm({
  onAnother,
  ...form
}: NewWorkProps & { onAnother: (kept: Partial<TaskPlan>) => void }): ReactElement {
  const { id, draftName } = useNewRecord(form.draftName);
  const { create } = useTaskActions();
  return (
    <TaskForm
      {...form}
      draftName={draftName}
      who={<AssigneesField />}
      when={<RepeatField />}
      onSubmit={async plan => {
        await create(id, plan);
        if (!plan.repeat && plan.moreAssignees.length === 0) return router.replace(`/task/${id}`);
        if (plan.repeat) router.dismissTo("/routines");
        else goBack();
        announce(plan);
      }}
      onSubmitAndStay={async plan => {
        await create(id, plan);
        onAnother(pick(plan, ["assignee", "moreAssignees", "dueAt", "repeat"]));
        announce(plan);
      }}
    />
  );
}

export function NewWorkPage({ initial, ...page }: NewWorkProps): ReactElement {
  const [next, setNext] = useState({ round: 0, initial });
  if (!mayCreateTasks(useViewer())) return <Redirect href="/" />;
  return (
    <NewWorkForm
      key={next.round}
      {...page}
      initial={next.initial}
      onAnother={kept => setNext({ round: next.round + 1, initial: kept })}
    />
  );
}

export function NewTaskPage({ assignee }: { assignee: PersonRef | null }): ReactElement {
  // A draft begun for one person must not take over a task that is meant for another.
  const draftName = assignee ? `task/new/${assignee.id}` : "task/new";
  return <NewWorkPage title="New task" draftName={draftName} initial={{ assignee }} />;
}

/** A deadline that has passed moves to the next time that the clock reads the same. */
function dueAgain(dueAt: string | null): string | null {
  const now = clock.now();
  return dueAt && Date.parse(dueAt) <= now ? nextOccurrence(timeOfDay(dueAt), now) : dueAt;
}

export function DuplicateTaskPage({ id }: { id: string }): ReactElement {
  const read = useTask(id);
  const task = read.data;
  if (!task) return <NoTaskPage id={id} read={read} />;
  const initial = {
    ...pick(task, ["title", "description", "priority"]),
    ...plannedFor(task.assignee?.active ? [task.assignee] : []),
    dueAt: dueAgain(task.dueAt),
  };
  return (
    <NewWorkPage title="Duplicate task" draftName={`task/duplicate/${id}`} initial={initial} />
  );
}
