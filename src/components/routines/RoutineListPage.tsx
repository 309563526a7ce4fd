import { compact } from "es-toolkit/array/compact";
import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { mayCreateTasks } from "../../../domain/tasks";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { useRoutineList } from "../../hooks/useRoutines";
import { inClockStyle } from "../../lib/clockStyle";
import type { ShownRoutine } from "../../store/outbox/routineEdits";
import { useViewer } from "../../store/session/signIn";
import { AddingPage } from "../shell/AddingPage";
import { peopleWords } from "../tasks/peopleWords";
import { PagedList } from "../ui/PagedList";
import { LinkRow } from "../ui/rows";
import { BlankState } from "../ui/states";
import { daysWords, routineDueWords } from "./scheduleWords";

function RoutineRow({ routine }: { routine: ShownRoutine }): ReactElement {
  const { id, title, owner, assignees } = routine;
  const isOwn = owner.id === useViewer().id;
  const waiting = useHasWaitingEdits(id);
  const detail = compact([
    `${daysWords(routine)}, ${routineDueWords(routine)}`,
    peopleWords(assignees.filter(person => person.active)) || "No active assignee",
    !isOwn && `By ${owner.displayName}`,
    waiting && "Waiting to sync",
  ]).join(" · ");
  return (
    <LinkRow
      icon="repeat"
      label={title}
      detail={detail}
      onPress={() => router.push(`/routines/${id}`)}
    />
  );
}

function RoutineList(): ReactElement {
  return (
    <AddingPage
      title="Routines"
      add={{ icon: "plus", label: "New routine", onPress: () => router.push("/routines/new") }}
    >
      <PagedList
        inCard
        query={useRoutineList()}
        sectionOf={routine => `From ${inClockStyle(routine.startTime)}`}
        renderItem={routine => <RoutineRow routine={routine} />}
        empty={
          <BlankState
            icon="repeat"
            title="No routines yet"
            message="Set up a job once, and its tasks appear by themselves on the days that you choose."
          />
        }
      />
    </AddingPage>
  );
}

export function RoutineListPage(): ReactElement {
  return mayCreateTasks(useViewer()) ? <RoutineList /> : <Redirect href="/" />;
}
