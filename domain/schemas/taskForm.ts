import { z } from "zod";
import { personRefSchema } from "./common";
import { blockedReasonSchema, descriptionSchema, taskSchema, titleSchema } from "./tasks";

/** The form holds the assignee with a name, to show before the server has answered. */
export const taskFormSchema = taskSchema.pick({ priority: true, dueAt: true }).extend({
  title: titleSchema,
  description: descriptionSchema,
  assignee: personRefSchema.nullable(),
});

export const blockedFormSchema = z.object({
  reason: blockedReasonSchema.refine(Boolean, "Tap a reason above, or type one"),
});
