import { z } from "zod";
import { LIMITS } from "../limits";
import { PRIORITIES, TASK_STATUSES } from "../tasks";
import { idSchema, instantSchema, line, paragraphs, personRefSchema, required } from "./common";

export const titleSchema = required("Title", line("Title", LIMITS.title));
export const descriptionSchema = paragraphs("Description", LIMITS.description);
export const prioritySchema = z.enum(PRIORITIES);
export const statusSchema = z.enum(TASK_STATUSES);

export const taskSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  priority: prioritySchema,
  status: statusSchema,
  dueAt: instantSchema.nullable(),
  assigneeId: idSchema.nullable(),
  assignee: personRefSchema.extend({ active: z.boolean() }).nullable(),
  creatorId: idSchema,
  creator: personRefSchema,
  teamId: idSchema.nullable(),
  sourceIssueId: idSchema.nullable(),
  /** It was first made in Notion, so its creator is the Superadmin who set up the sync. */
  fromNotion: z.boolean(),
  notionPageId: z.string().nullable(),
  notionSyncedAt: instantSchema.nullable(),
  routineId: idSchema.nullable(),
  /** This and `blockedAt` are null unless the task is blocked. */
  blockedReason: z.string().nullable(),
  blockedAt: instantSchema.nullable(),
  /** When it was last marked done or cancelled. Reopening clears it. */
  finishedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Rises with each change, so that a client can tell the newer of two copies. */
  revision: z.number(),
  deleted: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;

export const newTaskSchema = z.strictObject({
  id: idSchema.optional(),
  title: titleSchema,
  description: descriptionSchema.nullish(),
  priority: prioritySchema.optional(),
  dueAt: instantSchema.nullish(),
  assigneeId: idSchema.nullish(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

/** The revision that an edit's author was looking at. A task made offline is at 0. */
const revisionSchema = z.int("Must be a whole number").min(0, "Must be at least 0");

export const blockedReasonSchema = line("Reason", LIMITS.blockedReason);

// A request's idempotency fingerprint follows the order of these fields, so add new ones last.
export const taskPatchSchema = newTaskSchema
  .omit({ id: true })
  .extend({
    status: statusSchema,
    blockedReason: blockedReasonSchema.nullable(),
    seenRevision: revisionSchema,
  })
  .partial();
export type TaskPatch = z.infer<typeof taskPatchSchema>;

export const reassignmentSchema = z.strictObject({
  taskIds: z
    .array(idSchema)
    .min(1, "Choose at least one task")
    .max(LIMITS.tasksPerMove, `At most ${LIMITS.tasksPerMove} tasks can be moved at once`),
  assigneeId: idSchema.nullable(),
  /** Refuses the move if one of them has been finished since it was chosen. */
  onlyUnfinished: z.boolean().optional(),
  /** By task id. With these, tasks that have moved on since are left out and the rest are moved. */
  seenRevisions: z.record(idSchema, revisionSchema).optional(),
});
export type Reassignment = z.infer<typeof reassignmentSchema>;

/** `gone` is a task that was deleted, or that the caller can no longer see. */
const skippedSchema = z.object({
  taskId: idSchema,
  reason: z.enum(["reassigned", "finished", "gone"]),
});
export type SkippedTask = z.infer<typeof skippedSchema>;

export const movedTasksSchema = z.object({
  items: z.array(taskSchema),
  /** Present when the move gave `seenRevisions`. */
  skipped: z.array(skippedSchema).optional(),
});
export type MovedTasks = z.infer<typeof movedTasksSchema>;
