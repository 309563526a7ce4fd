import { uniq } from "es-toolkit/array/uniq";
import { z } from "zod";
import { LIMITS } from "../limits";
import { PRIORITIES } from "../tasks";
import { idSchema, instantSchema, personRefSchema } from "./common";
import { newTaskSchema } from "./tasks";

const NOT_A_TIME = "Must be a time of day on the 24-hour clock, such as 06:00";
const NOT_A_WEEKDAY = "Must be from 1 (Monday) to 7 (Sunday)";

const timeOfDaySchema = z
  .string(NOT_A_TIME)
  .trim()
  .overwrite(time => time.replace(/^\d:/, "0$&"))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, NOT_A_TIME);

export const routineSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  assigneeIds: z.array(idSchema),
  assignees: z.array(personRefSchema.extend({ active: z.boolean() })),
  /** 1 is Monday. They are the days on which it starts. */
  weekdays: z.array(z.number()),
  startTime: z.string(),
  /** It falls on the next day if it is at or before the start time. */
  dueTime: z.string(),
  timeZone: z.string(),
  ownerId: idSchema,
  owner: personRefSchema,
  nextStartAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Routine = z.infer<typeof routineSchema>;

export const newRoutineSchema = newTaskSchema.omit({ dueAt: true, assigneeId: true }).extend({
  assigneeIds: z
    .array(idSchema)
    .min(1, "Choose at least one assignee")
    .max(
      LIMITS.assigneesPerRoutine,
      `A routine can have at most ${LIMITS.assigneesPerRoutine} assignees`
    )
    .overwrite(uniq),
  weekdays: z
    .array(z.int(NOT_A_WEEKDAY).min(1, NOT_A_WEEKDAY).max(7, NOT_A_WEEKDAY))
    .min(1, "Choose at least one day")
    .overwrite(days => uniq(days).sort()),
  startTime: timeOfDaySchema,
  dueTime: timeOfDaySchema,
});
export type NewRoutine = z.infer<typeof newRoutineSchema>;

export const routinePatchSchema = newRoutineSchema.omit({ id: true }).partial();
export type RoutinePatch = z.infer<typeof routinePatchSchema>;
