import { z } from "zod";
import { DUE_PERIODS } from "../calendar";
import { TASK_SORTS, TASK_VIEWS } from "../taskFilter";
import { commaSeparated, idSchema, instantSchema, pagingSchema, searchSchema } from "./common";
import { prioritySchema, statusSchema, taskSchema } from "./tasks";

export const taskFilterSchema = z.strictObject({
  view: z.enum(TASK_VIEWS).optional(),
  status: commaSeparated.pipe(z.array(statusSchema)).optional(),
  priority: commaSeparated.pipe(z.array(prioritySchema)).optional(),
  assigneeId: z
    .union(
      [z.enum(["none", "inactive", "away"]), idSchema],
      "Must be an id, none, inactive or away"
    )
    .optional(),
  creatorId: idSchema.optional(),
  due: z.enum(DUE_PERIODS).optional(),
  under: idSchema.optional(),
  q: searchSchema.optional(),
  finishedFrom: instantSchema.optional(),
  finishedTo: instantSchema.optional(),
  late: z.stringbool("Must be true or false").optional(),
});

export const taskExportSchema = taskFilterSchema.extend({ sort: z.enum(TASK_SORTS).optional() });

export const taskQuerySchema = pagingSchema.extend({
  ...taskExportSchema.shape,
  since: z.string().max(1000).optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const taskCountSchema = z.object({ unfinished: z.number(), finished: z.number() });
export type TaskCount = z.infer<typeof taskCountSchema>;

export const taskFeedSchema = z.object({
  items: z.array(taskSchema),
  removed: z.array(idSchema),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
});
export type TaskFeed = z.infer<typeof taskFeedSchema>;

/** Counts hold from `asOf` until `nextChangeAt`: the next due time, or midnight. */
export const freshnessSchema = z.object({ asOf: instantSchema, nextChangeAt: instantSchema });

export const dashboardSchema = freshnessSchema.extend({
  overdue: z.number(),
  dueToday: z.number(),
  highPriority: z.number(),
  /** In progress or blocked. The next field says how many of these are blocked. */
  highPriorityUnderWay: z.number(),
  highPriorityBlocked: z.number(),
  myTasks: z.number(),
  myTasksUnderWay: z.number(),
  myTasksBlocked: z.number(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
