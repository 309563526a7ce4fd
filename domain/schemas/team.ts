import { z } from "zod";
import { idSchema, instantSchema, personRefSchema } from "./common";
import { colleagueSchema, nameSearchSchema, userSchema } from "./people";
import { freshnessSchema } from "./taskLists";

/** Here `open` means unfinished: not started, in progress or blocked. */
const loadSchema = z.object({ open: z.number(), overdue: z.number(), dueToday: z.number() });
export type Load = z.infer<typeof loadSchema>;

const ownLoadSchema = loadSchema.extend({
  notStarted: z.number(),
  inProgress: z.number(),
  blocked: z.number(),
  /** Due today and done. The ring is doneToday ÷ (doneToday + dueToday). */
  doneToday: z.number(),
  oldestOverdueAt: instantSchema.nullable(),
  nextDueAt: instantSchema.nullable(),
});
export type OwnLoad = z.infer<typeof ownLoadSchema>;

export const reportSchema = z.object({
  user: colleagueSchema,
  manager: personRefSchema.nullable(),
  own: ownLoadSchema,
  below: loadSchema.extend({ people: z.number() }).nullable(),
  flag: z.literal("unassigned-inactive").nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const overviewQuerySchema = z.strictObject({ managerId: idSchema.optional() });

export const overviewSchema = freshnessSchema.extend({
  /** From the caller down to the manager whose overview this is. */
  trail: z.array(colleagueSchema),
  totals: loadSchema,
  /** Worst first. */
  reports: z.array(reportSchema),
  needsOwner: z.object({ unassigned: z.number(), inactive: z.number() }),
});
export type Overview = z.infer<typeof overviewSchema>;

export const teamSearchSchema = nameSearchSchema.extend(overviewQuerySchema.shape);
export type TeamSearch = z.infer<typeof teamSearchSchema>;

export const assigneeSearchSchema = nameSearchSchema.extend({
  sort: z.enum(["name", "load"]).default("name"),
  /** Only this manager's direct reports, such as a late picker's colleagues. */
  managerId: idSchema.optional(),
});
export type AssigneeSearch = z.infer<typeof assigneeSearchSchema>;

export const candidateSchema = userSchema.extend({ load: loadSchema });
export type Candidate = z.infer<typeof candidateSchema>;
