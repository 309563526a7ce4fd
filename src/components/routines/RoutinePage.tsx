import { type ReactElement, useState } from "react";
import { useRoutine } from "../../hooks/useRoutines";
import { type ShownRoutine, routinePatch, routineStop } from "../../store/outbox/routineEdits";
import { type TaskPlan, planOf } from "../../store/outbox/taskPlan";
import { useUserSession } from "../../store/session/signIn";
import { showToast } from "../../store/toasts";
import { MissingPage } from "../shell/MissingPage";
import { goBack } from "../shell/PageHeading";
import { AssigneesField } from "../tasks/AssigneesField";
import { TaskForm } from "../tasks/TaskForm";
import { ActionButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { Notice } from "../ui/states";
import { ScheduleFields } from "./ScheduleFields";

function RoutineForm({ routine }: { routine: ShownRoutine }): ReactElement {
  const { outbox, drafts } = useUserSession();
  const [seen] = useState(routine);
  const draftName = `routine/${routine.id}`;
  const { timeZone } = routine;
  const isElsewhere =
    !!timeZone && timeZone !== new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async function save(plan: TaskPlan): Promise<void> {
    const edit = routinePatch(seen, plan);
    if (edit) await outbox.add(edit);
    goBack();
  }

  async function stop(): Promise<void> {
    const sure = await askToConfirm({
      title: `Stop “${routine.title}”?`,
      message: "It makes no more tasks. Those that it has made stay.",
      confirmLabel: "Stop routine",
      cancelLabel: "Keep it",
      danger: true,
    });
    if (!sure) return;
    goBack();
    drafts.set(draftName, undefined);
    await outbox.add(routineStop(routine));
    showToast({ tone: "good", message: `Stopped: ${routine.title}` });
  }

  return (
    <TaskForm
      title="Routine"
      actions={<ActionButton kind="danger" label="Stop" onPress={() => void stop()} />}
      draftName={draftName}
      initial={planOf(seen)}
      who={<AssigneesField />}
      when={
        <>
          <ScheduleFields withDays />
          {isElsewhere && <Notice icon="globe" message={`These times are in ${timeZone}.`} />}
          <Notice message="Tasks already made do not change." />
        </>
      }
      submitLabel="Save changes"
      onSubmit={save}
    />
  );
}

export function RoutinePage({ id }: { id: string }): ReactElement {
  const read = useRoutine(id);
  if (read.data) return <RoutineForm routine={read.data} />;
  const reason = "It was stopped, or belongs to someone who is not under you.";
  return <MissingPage what="Routine" reason={reason} read={read} />;
}
