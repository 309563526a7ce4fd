import { sortBy } from "es-toolkit/array/sortBy";
import { routineCalls } from "../api/routines";
import { ServerError } from "../api/serverError";
import { type ShownRoutine, effectOnRoutines } from "../store/outbox/routineEdits";
import { type RecordKind, useRecord, useRecordList } from "./useRecords";
import type { PagedRead, Read } from "./useServerData";

const ROUTINES: RecordKind<ShownRoutine> = { calls: routineCalls, effectOf: effectOnRoutines };
const STOPPED = new ServerError(404, { code: "not_found", message: "This routine was stopped." });

/** The viewer's routines and those of the people under them, by start time. */
export function useRoutineList(): PagedRead<ShownRoutine> {
  const read = useRecordList(ROUTINES);
  const running = read.data?.filter(routine => !routine.stopped);
  return { ...read, data: running && sortBy(running, ["startTime"]) };
}

export function useRoutine(id: string): Read<ShownRoutine> {
  const read = useRecord(ROUTINES, id);
  return read.data?.stopped ? { ...read, data: undefined, error: STOPPED } : read;
}
