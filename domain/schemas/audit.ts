import { z } from "zod";
import {
  idSchema,
  instantSchema,
  line,
  pagingSchema,
  personRefSchema,
  searchSchema,
} from "./common";

const fieldsSchema = z.record(z.string(), z.unknown());
export type AuditFields = z.infer<typeof fieldsSchema>;

/**
 * An update holds only the fields that changed. A field that names a person or a team comes with
 * the name it had then: `assigneeId` with `assignee`, `managerId` with `manager`, and so on.
 */
export const auditEntrySchema = z.object({
  id: idSchema,
  actorId: idSchema,
  actor: personRefSchema,
  action: z.string(),
  entityType: z.string(),
  entityId: z.string(),
  /** The record's title or name at the time. */
  entityName: z.string(),
  before: fieldsSchema.nullable(),
  after: fieldsSchema.nullable(),
  source: z.enum(["app", "notion", "server"]),
  /** When the change reached the server. */
  at: instantSchema,
  /** When it was made, which is earlier if it waited offline or came from Notion. */
  madeAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pagingSchema.extend({
  actorId: idSchema.optional(),
  source: z.literal("notion", "Can only be notion").optional(),
  /** Words of a task's title. */
  q: searchSchema.optional(),
  entityType: line("Entity type", 40).toLowerCase().optional(),
  entityId: line("Entity id", 100).toLowerCase().optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
