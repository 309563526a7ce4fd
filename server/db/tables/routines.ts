import type { Priority } from "../../../domain/tasks";

export interface RoutineRow {
  /** The `seq` of the audit entry that created it. */
  number: number;
  id: string;
  ownerId: string;
  title: string;
  description: string;
  priority: Priority;
  /** This and `weekdays` are JSON lists. */
  assigneeIds: string;
  weekdays: string;
  startTime: string;
  dueTime: string;
  timeZone: string;
  /** From this time until `nextCheckAt`, the routine has no task left to make. */
  checkedAt: number;
  nextCheckAt: number;
  createdAt: number;
  updatedAt: number;
}

export interface RoutineTables {
  routines: RoutineRow;
  /** Who has been given a task for which local day, counted from 1970, so that none is made twice. */
  routineTasks: { routineNumber: number; day: number; assigneeId: string };
}
