import { z } from "zod";
import { roleSchema } from "./people";

export const IMPORT_LIMITS = { people: 2000, bytes: 1024 * 1024 } as const;

export const IMPORT_TOO_LARGE = `The file is over ${IMPORT_LIMITS.bytes / 1024 / 1024} MB. Save only the list of people, as CSV`;

export const importOptionsSchema = z.strictObject({
  /** Says what would be made, and makes nothing. */
  dryRun: z.stringbool().optional(),
  /** Also gives new passwords to the people in the file who have never signed in. */
  newPasswords: z.stringbool().optional(),
});

/** `row` counts as a spreadsheet does, from 1 at the top of the file. */
const problemSchema = z.object({ row: z.number(), message: z.string() });
export type ImportProblem = z.infer<typeof problemSchema>;

const importedPersonSchema = z.object({
  email: z.string(),
  displayName: z.string(),
  /** Null in a dry run. It is stored only as a hash, so it cannot be shown again. */
  password: z.string().nullable(),
  /** False for someone who had an account, and only gets a new password. */
  isNew: z.boolean(),
  role: roleSchema,
  managerName: z.string().nullable(),
  teamName: z.string().nullable(),
});
export type ImportedPerson = z.infer<typeof importedPersonSchema>;

export const importResultSchema = z.object({
  created: z.array(importedPersonSchema),
  /** How many people in the file have an account that is left as it is. */
  unchanged: z.number(),
  newTeams: z.array(z.string()),
  problems: z.array(problemSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;
