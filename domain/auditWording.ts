import { isPlainObject } from "es-toolkit/predicate/isPlainObject";
import { lowerCase } from "es-toolkit/string/lowerCase";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { ROLE_NAMES, type Role } from "./roles";
import type { AuditEntry, AuditFields } from "./schemas/audit";
import { isolated } from "./text";

/** One field of an entry. It has no `before` when the entry only sets it, as a creation does. */
export interface FieldChange {
  label: string;
  before?: string;
  after: string;
}

export interface AuditWording {
  /** "Priya Shah created the task “Count aisle 4”" */
  sentence: string;
  changes: FieldChange[];
  /** "Received 17:20", if the change reached the server over five minutes after it was made. */
  arrival?: string;
}

const NOTABLE_DELAY_MS = 5 * 60_000;

interface Voice {
  /** Words a moment in the reader's zone. */
  time: (instant: string) => string;
  /** On a record's own page it is "this task", and needs no name. */
  onItsPage?: boolean;
}

/** By whole action, else by its verb. `%` stands for the record. */
const DEEDS: Record<string, string> = {
  create: "created %",
  update: "changed %",
  delete: "deleted %",
  comment: "commented on %",
  unlink: "removed the Notion page of %, which is no longer synced",
  "auth.sign_in": "signed in",
  "user.role_change": "changed the role on %",
  "user.away": "marked % as away",
  "user.back": "marked % as no longer away",
  "user.deactivate": "deactivated %",
  "user.reactivate": "reactivated %",
  "user.lock": "locked % for 15 minutes, after too many wrong passwords",
  "user.unlock": "lifted the lock on %",
  "user.password_change": "set a new password for %",
  "task.done_after_move": "marked % done, but it had been given to someone else",
  "routine.create": "set up %",
  "routine.delete": "stopped %",
  "issue.create": "reported %",
  "issue.photo_add": "added a photo to %",
  "issue.team_add": "brought a team in on %",
  "broadcast.create": "sent %",
  "notion.config": "changed the Notion settings",
  "sync.conflict": "settled a conflict between the app and Notion over %",
};

const LABELS: Record<string, string> = {
  dueAt: "Due",
  blockedReason: "Reason",
  displayName: "Name",
  locationText: "Location",
  body: "Text",
  pushEnabled: "Notifications",
  pushAssignments: "Assignment notifications",
  pushReminders: "Reminder notifications",
  pushUpdates: "Update notifications",
  taskDatabaseId: "Task database",
  issueDatabaseId: "Issue database",
};

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const CHOICES = ["status", "priority", "severity", "category", "audience"];
const PEOPLE = ["assignee", "manager", "lead"];

/** Ids mean nothing to a reader, and the sentence already says that a task was deleted. */
function isShown(field: string): boolean {
  return field in LABELS || !/^(id|deleted)$|(Id|Key)s?$/.test(field);
}

function isEmpty(value: unknown): boolean {
  return value === null || value === undefined || value === "";
}

function labelOf(field: string): string {
  return LABELS[field] ?? upperFirst(lowerCase(field));
}

function valueWords(field: string, value: unknown, voice: Voice): string {
  if (isEmpty(value)) return PEOPLE.includes(field) ? "Nobody" : "None";
  if (field === "role") return ROLE_NAMES[value as Role];
  if (typeof value === "boolean") {
    return field.startsWith("push") ? (value ? "On" : "Off") : value ? "Yes" : "No";
  }
  if (/(At|Until)$/.test(field)) return voice.time(String(value));
  if (CHOICES.includes(field)) return upperFirst(lowerCase(String(value)));
  if (Array.isArray(value)) return value.map(one => valueWords(field, one, voice)).join(", ");
  if (field === "weekdays") return WEEKDAYS[Number(value) - 1] ?? String(value);
  if (!isPlainObject(value)) return isolated(String(value));
  // Inside a group, such as a Notion mapping, a key does not say what kind of value it holds.
  const parts = Object.entries(value).map(
    ([key, part]) => `${labelOf(key)}: ${valueWords("", part, voice)}`
  );
  const recordName = value.id ? (value.displayName ?? value.name ?? value.title) : undefined;
  return recordName ? isolated(String(recordName)) : parts.join(", ");
}

function changesIn({ before, after }: AuditEntry, voice: Voice): FieldChange[] {
  const words = (fields: AuditFields | null, field: string): string =>
    valueWords(field, fields?.[field], voice);
  // On a task's page, a first value needs no "from None", and leaving Blocked implies that its reason goes.
  const isFirstValue = (field: string): boolean =>
    !!voice.onItsPage && !PEOPLE.includes(field) && isEmpty(before?.[field]);
  const isImplied = (field: string): boolean =>
    !!voice.onItsPage && field === "blockedReason" && !!after?.status && isEmpty(after[field]);
  return Object.keys({ ...after, ...before })
    .filter(field => isShown(field) && !isImplied(field))
    .filter(field => before || !(isEmpty(after?.[field]) || typeof after?.[field] === "boolean"))
    .map(field => ({
      label: labelOf(field),
      ...(before && !isFirstValue(field) && { before: words(before, field) }),
      after: words(after, field),
    }));
}

function recordWords(entry: AuditEntry, { onItsPage }: Voice): string {
  const { entityType, entityId, entityName, actorId, source } = entry;
  if (entityType === "user") {
    const own = entityId === actorId && source === "app";
    return own ? "their own account" : `the account of ${isolated(entityName)}`;
  }
  const kind = lowerCase(entityType);
  return onItsPage ? `this ${kind}` : `the ${kind} “${isolated(entityName)}”`;
}

function doerOf({ action, actor, source }: AuditEntry): string {
  if (action === "sync.conflict") return "The sync";
  // Notion acts as whoever set up the sync, who did not make the edit.
  if (source === "notion") return "Someone in Notion";
  if (source === "server" && action === "task.create") return `A routine of ${actor.displayName}`;
  return source === "server" ? "The server" : actor.displayName;
}

/** An audit entry in plain words. Of a conflict, `before` is the version that lost. */
export function auditWording(entry: AuditEntry, voice: Voice): AuditWording {
  const verb = entry.action.replace(/.*\./, "");
  const deed = DEEDS[entry.action] ?? DEEDS[verb] ?? `recorded “${lowerCase(verb)}” for %`;
  const delayed = Date.parse(entry.at) - Date.parse(entry.madeAt) > NOTABLE_DELAY_MS;
  return {
    sentence: `${isolated(doerOf(entry))} ${deed.split("%").join(recordWords(entry, voice))}`,
    changes: changesIn(entry, voice),
    ...(delayed && { arrival: `Received ${voice.time(entry.at)}` }),
  };
}
