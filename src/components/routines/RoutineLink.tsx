import { router } from "expo-router";
import type { ReactElement } from "react";
import type { ShownRoutine } from "../../store/outbox/routineEdits";
import { LinkRow } from "../ui/rows";
import { daysWords, routineDueWords } from "./scheduleWords";

/** Leads from a task to the routine that made it. */
export function RoutineLink({ routine }: { routine: ShownRoutine }): ReactElement {
  return (
    <LinkRow
      icon="repeat"
      label="Made by a routine"
      detail={`${daysWords(routine)}, ${routineDueWords(routine)}`}
      onPress={() => router.push(`/routines/${routine.id}`)}
    />
  );
}
