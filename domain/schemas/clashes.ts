import { z } from "zod";
import { EDITABLE_FIELDS } from "../taskFields";
import { auditEntrySchema } from "./audit";
import { errorSchema, instantSchema, personRefSchema } from "./common";
import { taskSchema } from "./tasks";

export const clashSchema = z.object({
  /** The task as it is now. To keep their own values, the author sends them with its revision. */
  task: taskSchema,
  /** The latest change to each field that stands in the edit's way. */
  changes: z.array(
    z.object({
      field: z.enum(EDITABLE_FIELDS),
      by: personRefSchema,
      source: auditEntrySchema.shape.source,
      madeAt: instantSchema,
    })
  ),
});
export type Clash = z.infer<typeof clashSchema>;

/** `clash` is absent when a Done comes from someone who can no longer see the task. */
export const editRefusalSchema = errorSchema.extend({ clash: clashSchema.optional() });
export type EditRefusal = z.infer<typeof editRefusalSchema>;
