import { z } from "zod";
import { SYNCED_FIELDS, SYNCED_KINDS, type SyncedKind, notionIdIn } from "../notion";
import { instantSchema, line } from "./common";

const NOT_A_LINK = "Paste the database's link from Notion, or its id";

const databaseLinkSchema = z
  .string(NOT_A_LINK)
  .max(2000, NOT_A_LINK)
  .transform(notionIdIn)
  .pipe(z.string(NOT_A_LINK));

export const notionDatabasesSchema = z.strictObject({
  taskDatabaseId: databaseLinkSchema,
  issueDatabaseId: databaseLinkSchema,
});
export type NotionDatabases = z.infer<typeof notionDatabasesSchema>;

/** For each field, a property's name or id. Null leaves the field out of the sync. */
export type FieldChoices = Partial<Record<string, string | null>>;

function choicesFor(kind: SyncedKind): z.ZodType<FieldChoices, FieldChoices> {
  return z.partialRecord(
    z.enum(Object.keys(SYNCED_FIELDS[kind])),
    line("A property's name", 2000).nullable()
  );
}

const fieldMapSchema = z
  .strictObject({ task: choicesFor("task"), issue: choicesFor("issue") })
  .partial();

export const notionSetupSchema = notionDatabasesSchema.extend({
  /** A field that is left out keeps its property. With no map, the proposed ones are used. */
  fieldMap: fieldMapSchema.nullish(),
});
export type NotionSetup = z.infer<typeof notionSetupSchema>;

const proposalSchema = z.object({
  name: z.string(),
  properties: z.array(z.object({ id: z.string(), name: z.string(), type: z.string() })),
  /** The id of the property proposed for each field. */
  fields: z.record(z.string(), z.string().nullable()),
  /** The most pages that the sync would add to this database for the records that exist now. */
  pagesToMake: z.number(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const proposalsSchema = z.object({ task: proposalSchema, issue: proposalSchema });
export type Proposals = z.infer<typeof proposalsSchema>;

export const notionConfigSchema = z.object({
  /** Whether the server has a token. */
  enabled: z.boolean(),
  taskDatabaseId: z.string().nullable(),
  issueDatabaseId: z.string().nullable(),
  taskDatabaseName: z.string().nullable(),
  issueDatabaseName: z.string().nullable(),
  fieldMap: fieldMapSchema,
  running: z.boolean(),
  /** Set while the sync waits because Notion asked it to. */
  pausedUntil: instantSchema.nullable(),
  lastSyncAt: instantSchema.nullable(),
  /** Why the last run stopped, or else what needs attention. */
  lastError: z.string().nullable(),
  /** The last run stopped early. */
  failing: z.boolean(),
  /** Records that have a page, and rows still to be dealt with. */
  linked: z.number(),
  waiting: z.number(),
  /** Pages that Notion no longer shows, held until a Superadmin says that they were deleted. */
  held: z.number(),
  problems: z.array(
    z.object({ id: z.string(), kind: z.enum(SYNCED_KINDS), name: z.string(), message: z.string() })
  ),
});
export type NotionConfig = z.infer<typeof notionConfigSchema>;
