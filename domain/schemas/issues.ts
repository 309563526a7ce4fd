import { z } from "zod";
import {
  ISSUE_CATEGORIES,
  ISSUE_STATUSES,
  LONGEST_LOCATION,
  PHOTO_LIMITS,
  SEVERITIES,
} from "../issues";
import { TASK_STATUSES } from "../tasks";
import {
  commaSeparated,
  idSchema,
  instantSchema,
  line,
  pagingSchema,
  personRefSchema,
  searchSchema,
} from "./common";
import { teamSchema } from "./people";
import { descriptionSchema, newTaskSchema, titleSchema } from "./tasks";

const categorySchema = z.enum(
  ISSUE_CATEGORIES,
  "Choose a category: stock, damage, equipment, safety or other"
);
const severitySchema = z.enum(SEVERITIES, "Choose a severity: low, medium or high");
const statusSchema = z.enum(ISSUE_STATUSES, "Status must be open, acknowledged or resolved");

export const issueSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  category: categorySchema,
  severity: severitySchema,
  status: statusSchema,
  locationText: z.string().nullable(),
  reporterId: idSchema,
  reporter: personRefSchema,
  photoKeys: z.array(idSchema),
  /** How many of the photos that the report announced have not arrived. */
  photosToCome: z.number(),
  /** The teams that were brought in. */
  teams: z.array(teamSchema.pick({ id: true, name: true })),
  /** It has a task that is not cancelled, whether or not the caller can see that task. */
  converted: z.boolean(),
  /** That task, if the caller can see it. */
  taskId: idSchema.nullable(),
  /** The status of the latest task made from it, for everyone who sees the issue. */
  taskStatus: z.enum(TASK_STATUSES).nullable(),
  resolvedAt: instantSchema.nullable(),
  /** It is also null if the issue was resolved in Notion. */
  resolvedBy: personRefSchema.nullable(),
  /** It was first made in Notion, so its reporter is the Superadmin who set up the sync. */
  fromNotion: z.boolean(),
  notionPageId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Issue = z.infer<typeof issueSchema>;

export const issueListQuerySchema = pagingSchema.extend({
  status: commaSeparated.pipe(z.array(statusSchema)).optional(),
  q: searchSchema.optional(),
  sort: z.enum(["newest", "openFirst"], "Must be newest or openFirst").optional(),
});
export type IssueListQuery = z.infer<typeof issueListQuerySchema>;
export type IssueFilter = Pick<IssueListQuery, "status" | "q">;

export const newIssueSchema = z.strictObject({
  id: idSchema.optional(),
  title: titleSchema,
  description: descriptionSchema.nullish(),
  category: categorySchema,
  severity: severitySchema,
  locationText: line("Location", LONGEST_LOCATION).nullish(),
  /** The ids of the photos that will follow, in the order in which to show them. */
  photoIds: z
    .array(idSchema)
    .max(PHOTO_LIMITS.perIssue, `An issue can have at most ${PHOTO_LIMITS.perIssue} photos`)
    .optional(),
});
export type NewIssue = z.infer<typeof newIssueSchema>;

export const issueStatusPatchSchema = z.strictObject({ status: statusSchema });

/** The app changes only the status. The other fields change through Notion. */
export type IssuePatch = Partial<Omit<NewIssue, "id" | "photoIds"> & Pick<Issue, "status">>;

export const teamInvitationSchema = z.strictObject({ teamId: idSchema });

/** The title and the description default to the issue's. */
export const conversionSchema = newTaskSchema.partial();
export type Conversion = z.infer<typeof conversionSchema>;

/** A client may choose the photo's key, as it may a record's id. */
export const newPhotoSchema = z.strictObject({ id: idSchema.optional() });

export const storedPhotoSchema = z.object({ photoKey: idSchema });

export const mediaQuerySchema = z.strictObject({ size: z.literal("thumb").optional() });
