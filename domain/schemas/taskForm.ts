import { z } from "zod";
import { LIMITS } from "../limits";
import { personRefSchema } from "./common";
import { newRoutineSchema } from "./routines";
import { blockedReasonSchema, descriptionSchema, taskSchema, titleSchema } from "./tasks";

/** The form holds the assignee with a name, to show before the server has answered. */
export const taskFormSchema = taskSchema.pick({ priority: true, dueAt: true }).extend({
  title: titleSchema,
  description: descriptionSchema,
  assignee: personRefSchema.nullable(),
});

/** The form for new work, which makes a task for each assignee, once or by a routine. */
export const taskPlanSchema = taskFormSchema
  .extend({
    moreAssignees: z
      .array(personRefSchema)
      .max(LIMITS.assigneesPerRoutine - 1, `Choose at most ${LIMITS.assigneesPerRoutine} people`),
    repeat: newRoutineSchema.pick({ weekdays: true, startTime: true, dueTime: true }).nullable(),
  })
  .refine(({ repeat, assignee }) => !repeat || assignee, {
    path: ["moreAssignees"],
    error: "A routine needs at least one assignee",
  });

export const blockedFormSchema = z.object({
  reason: blockedReasonSchema.refine(Boolean, "Tap a reason above, or type one"),
});
