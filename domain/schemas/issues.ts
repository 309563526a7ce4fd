import { z } from "zod";
import { ISSUE_CATEGORIES, ISSUE_STATUSES, LONGEST_LOCATION, SEVERITIES } from "../issues";
import { idSchema, instantSchema, line, personRefSchema } from "./common";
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
  /** The teams that were brought in. */
  teams: z.array(teamSchema.pick({ id: true, name: true })),
  /** A task was made from it, whether or not the caller can see that task. */
  converted: z.boolean(),
  /** That task, if the caller can see it. */
  taskId: idSchema.nullable(),
  notionPageId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Issue = z.infer<typeof issueSchema>;

export const newIssueSchema = z.strictObject({
  id: idSchema.optional(),
  title: titleSchema,
  description: descriptionSchema.nullish(),
  category: categorySchema,
  severity: severitySchema,
  locationText: line("Location", LONGEST_LOCATION).nullish(),
});
export type NewIssue = z.infer<typeof newIssueSchema>;

export const issueStatusPatchSchema = z.strictObject({ status: statusSchema });

/** The app changes only the status. The other fields change through Notion. */
export type IssuePatch = Partial<Omit<NewIssue, "id"> & Pick<Issue, "status">>;

export const teamInvitationSchema = z.strictObject({ teamId: idSchema });

/** The title and the description default to the issue's. */
export const conversionSchema = newTaskSchema.partial();
export type Conversion = z.infer<typeof conversionSchema>;

/** A client may choose the photo's key, as it may a record's id. */
export const newPhotoSchema = z.strictObject({ id: idSchema.optional() });

export const storedPhotoSchema = z.object({ photoKey: idSchema });

export const mediaQuerySchema = z.strictObject({ size: z.literal("thumb").optional() });
