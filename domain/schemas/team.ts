import { z } from "zod";
import { RESULT_DAYS, RESULT_SORTS, REPORT_SORTS } from "../teamChoices";
import { idSchema, instantSchema, pagingSchema, personRefSchema } from "./common";
import { colleagueSchema, nameSearchSchema, userSchema } from "./people";
import { freshnessSchema } from "./taskLists";

const loadSchema = z.object({
  /** Counts the unfinished tasks: not started, in progress or blocked. */
  open: z.number(),
  overdue: z.number(),
  dueToday: z.number(),
  blocked: z.number(),
  /** Counts the tasks that are due today and done. */
  doneToday: z.number(),
});
export type Load = z.infer<typeof loadSchema>;

const ownLoadSchema = loadSchema.extend({
  notStarted: z.number(),
  inProgress: z.number(),
  oldestOverdueAt: instantSchema.nullable(),
  nextDueAt: instantSchema.nullable(),
});
export type OwnLoad = z.infer<typeof ownLoadSchema>;

const presenceShape = {
  /** Null once the time has passed. */
  awayUntil: instantSchema.nullable(),
  /** Null if they have never been seen, or are not under the caller. */
  lastSeenAt: instantSchema.nullable(),
};

/** How many people are listed under someone, at any depth. */
const peopleShape = { people: z.number() };

const rowSchema = z.object({ user: colleagueSchema, manager: personRefSchema.nullable() });

export const reportSchema = rowSchema.extend({
  ...presenceShape,
  own: ownLoadSchema,
  below: loadSchema.extend(peopleShape).nullable(),
  flag: z.literal("unassigned-inactive").nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const teamSearchSchema = nameSearchSchema.extend({ managerId: idSchema.optional() });
export type TeamSearch = z.infer<typeof teamSearchSchema>;

const rowChoiceSchema = teamSearchSchema.extend({
  /** The whole subtree in place of the direct reports, sorted by each one's own numbers. */
  everyone: z.stringbool().optional(),
  /** Without it, every row is sent. */
  limit: pagingSchema.shape.limit.unwrap().optional(),
});
export type RowChoice = z.infer<typeof rowChoiceSchema>;

const teamPageSchema = freshnessSchema.extend({
  /** From the caller down to the manager whose team this is. */
  trail: z.array(colleagueSchema),
  /** Counts the direct reports and the whole subtree, whatever is being searched for. */
  headcount: z.object({ direct: z.number(), everyone: z.number() }),
  next: z.string().nullable(),
});

export const overviewQuerySchema = rowChoiceSchema.extend({
  sort: z.enum(REPORT_SORTS).default("worst"),
});
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

export const overviewSchema = teamPageSchema.extend({
  /** The manager's own row. */
  person: reportSchema,
  totals: loadSchema,
  reports: z.array(reportSchema),
  /** The direct report to suggest for more work, whichever page they are on. */
  mostRoom: reportSchema.nullable(),
  needsOwner: z.object({ unassigned: z.number(), inactive: z.number(), away: z.number() }),
});
export type Overview = z.infer<typeof overviewSchema>;

const resultsSchema = z.object({
  done: z.number(),
  onTime: z.number(),
  late: z.number(),
  cancelled: z.number(),
});
export type Results = z.infer<typeof resultsSchema>;

/** `from` is inclusive and `to` exclusive, as `finishedFrom` and `finishedTo` are. */
const periodShape = { from: instantSchema, to: instantSchema };

const dayResultsSchema = resultsSchema.extend({ date: z.iso.date(), ...periodShape });
export type DayResults = z.infer<typeof dayResultsSchema>;

const resultsRowSchema = rowSchema.extend({
  own: resultsSchema,
  below: resultsSchema.extend(peopleShape).nullable(),
});
export type ResultsRow = z.infer<typeof resultsRowSchema>;

export const resultsQuerySchema = rowChoiceSchema.extend({
  days: z.coerce.number("Must be 1, 7 or 30").pipe(z.literal(RESULT_DAYS, "Must be 1, 7 or 30")),
  sort: z.enum(RESULT_SORTS).default("late"),
});
export type ResultsQuery = z.infer<typeof resultsQuerySchema>;

export const resultsExportSchema = resultsQuerySchema.omit({ limit: true, after: true });

export const teamResultsSchema = teamPageSchema.extend({
  ...periodShape,
  /** The manager's own results, which are no part of the totals. */
  person: resultsRowSchema.extend({ byDay: z.array(dayResultsSchema) }),
  totals: resultsSchema,
  /** Oldest first. */
  byDay: z.array(dayResultsSchema),
  reports: z.array(resultsRowSchema),
});
export type TeamResults = z.infer<typeof teamResultsSchema>;

export const awayChangeSchema = z.strictObject({ until: instantSchema.nullable() });
export type AwayChange = z.infer<typeof awayChangeSchema>;

export const awaySchema = personRefSchema.extend({ awayUntil: presenceShape.awayUntil });
export type Away = z.infer<typeof awaySchema>;

export const assigneeSearchSchema = nameSearchSchema.extend({
  /** In either order, people who are away come last. */
  sort: z.enum(["name", "load"]).default("name"),
  /** Only this manager's direct reports, such as a late picker's colleagues. */
  managerId: idSchema.optional(),
});
export type AssigneeSearch = z.infer<typeof assigneeSearchSchema>;

export const candidateSchema = userSchema.extend({ ...presenceShape, load: loadSchema });
export type Candidate = z.infer<typeof candidateSchema>;
