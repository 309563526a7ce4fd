import type { NotificationEvent, NotificationSubject } from "../../domain/notifications";
import type { Role } from "../../domain/roles";
import type { AuditEntry } from "../../domain/schemas/audit";
import type { Comment } from "../../domain/schemas/comments";
import type { Priority, TaskStatus } from "../../domain/tasks";
import type { BroadcastTables } from "./tables/broadcasts";
import type { IssueTables } from "./tables/issues";
import type { NotionTables } from "./tables/notion";
import type { PasswordTables } from "./tables/passwords";
import type { RoutineTables } from "./tables/routines";

// Times are epoch milliseconds. A column ending in `Key` holds folded text, to search and sort by.

/** SQLite cannot bind booleans, so they are stored as numbers. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  nameKey: string;
  sortKey: string;
  emailKey: string;
  role: Role;
  managerId: string | null;
  teamId: string | null;
  active: Flag;
  passwordHash: string;
  pushEnabled: Flag;
  pushAssignments: Flag;
  pushReminders: Flag;
  pushUpdates: Flag;
  /** The zone that their device last reported. */
  timeZone: string | null;
  /** They are away while this is in the future. */
  awayUntil: number | null;
  /** When one of their devices last reached the server, rounded down to five minutes. */
  lastSeenAt: number | null;
  /** How many people are under them. */
  reach: number;
  /** Changing it makes the person's change feed start again. */
  scopeVersion: string;
  createdAt: number;
}

/** Tasks are indexed by stage, so that years of finished work slow nothing down. */
export const Stage = { Unfinished: 0, Finished: 1, Deleted: 2 } as const;
export type Stage = (typeof Stage)[keyof typeof Stage];

export interface TaskRow {
  /** The `seq` of the audit entry that created it: a compact key, in order of creation. */
  number: number;
  /** The `seq` of the audit entry of its latest change. */
  revision: number;
  id: string;
  title: string;
  titleKey: string;
  description: string;
  priority: Priority;
  status: TaskStatus;
  stage: Stage;
  /** `UNDATED` if there is none. */
  dueAt: number;
  assigneeId: string | null;
  creatorId: string;
  sourceIssueId: string | null;
  /** It was first made in Notion. Saving a new task fills this in. */
  fromNotion?: Flag;
  notionPageId: string | null;
  notionSyncedAt: number | null;
  routineId: string | null;
  blockedReason: string | null;
  blockedAt: number | null;
  finishedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface AuditRow {
  /** Counts up in commit order, with no gaps. */
  seq: number;
  id: string;
  actorId: string;
  action: string;
  entityType: string;
  entityId: string;
  entityName: string;
  before: string | null;
  after: string | null;
  source: AuditEntry["source"];
  /** When the change reached the server. */
  at: number;
  /** When it was made. An entry of format 001 has none. */
  madeAt?: number | null;
  deviceId?: string | null;
}

/** A notification has one row for each of its events. */
export interface NotificationRow {
  userId: string;
  createdAt: number;
  id: string;
  /** Keeps the events in order. */
  place: number;
  event: NotificationEvent;
  about: NotificationSubject;
  /** The `number` of the task, issue or routine. */
  subject: number;
  /** The start of a comment, the reason for a block, or the title of a task that has no link. */
  detail: string | null;
  /** Who caused it. Nobody sends a reminder, or what comes from Notion or a routine. */
  senderId: string | null;
  /** Later than `createdAt` for an event that joined the notification. */
  addedAt: number;
  /** It has rung, or should not ring. */
  delivered: Flag;
  read: Flag;
  /** It hands the person work that they still have, and their toggles let it through. */
  matters: Flag;
}

/** Kept once it is sent, so that a change of zone does not send it again. */
export interface ReminderRow {
  userId: string;
  taskNumber: number;
  kind: "morning" | "soon";
  fireAt: number;
  sent: Flag;
}

export interface Tables
  extends IssueTables, RoutineTables, BroadcastTables, PasswordTables, NotionTables {
  secrets: { name: string; value: string };
  users: UserRow;
  teams: { id: string; name: string; nameKey: string; sortKey: string; leadUserId: string | null };
  /**
   * One row for each person and each manager above them, and one at depth 0 for the person alone.
   * Every Superadmin is above everyone who is not one.
   */
  lines: { managerId: string; personId: string; depth: number };
  sessions: { id: string; userId: string; generation: number; expiresAt: number };
  attempts: { subject: string; count: number; expiresAt: number };
  tasks: TaskRow;
  /** How many finished tasks have these people and this status. */
  finishedCounts: Pick<TaskRow, "assigneeId" | "creatorId" | "status"> & { count: number };
  /** Who held a task until this revision, so that the change feed can tell them it has gone. */
  handovers: { taskNumber: number; revision: number; fromId: string };
  comments: {
    seq: number;
    id: string;
    parentType: Comment["parentType"];
    parentId: string;
    authorId: string;
    body: string;
    createdAt: number;
  };
  audit: AuditRow;
  receipts: { userId: string; key: string; fingerprint: string; resultId: string | null };
  reminders: ReminderRow;
  notifications: NotificationRow;
  /** How far through a person's tasks, soonest due first, their reminders follow their new zone. */
  zoneChanges: { userId: string; dueAt: number; number: number };
}
