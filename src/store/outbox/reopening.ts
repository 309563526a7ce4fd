import { pick } from "es-toolkit/object/pick";
import type { Broadcast } from "../../../domain/schemas/broadcasts";
import type { Comment } from "../../../domain/schemas/comments";
import type { Issue } from "../../../domain/schemas/issues";
import type { Task, TaskPatch } from "../../../domain/schemas/tasks";
import { type Drafts, type TaskEditDraft, draftNames } from "../session/drafts";
import { dependsOn } from "./answers";
import type { Edit, OutboxEntry } from "./edits";
import type { Outbox } from "./outbox";
import { FORM_FIELDS } from "./taskEdits";
import { planOf } from "./taskPlan";

/** The form in which a refused edit opens again. `again` is the id that the new record keeps. */
export type ReopenedForm =
  | { form: "newTask" | "newIssue" | "newBroadcast"; again: string }
  | { form: "conversion"; again: string; issueId: string }
  | { form: "editTask"; taskId: string }
  | { form: "comment"; parent: Pick<Comment, "parentType" | "parentId"> };

interface Stores {
  outbox: Outbox;
  drafts: Drafts;
}

const ISSUE_FIELDS = ["title", "category", "severity", "locationText", "description"] as const;
const BROADCAST_FIELDS = ["title", "body", "audience", "team"] as const;

function formFieldsIn({ kind, shown }: OutboxEntry): Partial<Task> | undefined {
  const fields = kind === "task" ? pick(shown as Task, FORM_FIELDS) : {};
  return Object.keys(fields).length > 0 ? fields : undefined;
}

/** True if the edit changes fields of the task form, on one task that exists. */
export function isFormEdit(entry: OutboxEntry): boolean {
  return entry.call.method === "PATCH" && formFieldsIn(entry) !== undefined;
}

function dependantsOf(create: OutboxEntry, outbox: Outbox): OutboxEntry[] {
  const { entries } = outbox.store.getState();
  return entries.filter(entry => entry.state === "rejected" && dependsOn(entry, create));
}

/** Undefined if the edit came from no form, or its record is no longer there. */
export function reopenedFormFor(entry: OutboxEntry): ReopenedForm | undefined {
  const { kind, creates: again, about, shown } = entry;
  if (entry.recordGone || entry.clash) return undefined;
  if (kind === "comment") return { form: "comment", parent: shown as Comment };
  if (again && kind === "issue") return { form: "newIssue", again };
  if (again && kind === "broadcast") return { form: "newBroadcast", again };
  if (again && kind === "routine") return { form: "newTask", again };
  if (again && kind === "task") {
    const issueId = (shown as Task).sourceIssueId;
    return issueId ? { form: "conversion", again, issueId } : { form: "newTask", again };
  }
  const [taskId] = about;
  return taskId && isFormEdit(entry) ? { form: "editTask", taskId } : undefined;
}

function valuesOf(create: OutboxEntry, dependants: OutboxEntry[]): object {
  if (create.kind === "broadcast") return pick(create.shown as Broadcast, BROADCAST_FIELDS);
  if (create.kind === "routine") {
    return planOf(Object.assign({}, ...[create, ...dependants].map(({ shown }) => shown)));
  }
  if (create.kind === "task")
    return Object.assign({}, ...[create, ...dependants].map(formFieldsIn));
  const issue = create.shown as Issue;
  return { ...pick(issue, ISSUE_FIELDS), locationText: issue.locationText ?? "" };
}

/**
 * Puts a refused edit into its form's draft. A new record stays refused until the form is sent,
 * because nothing else leads back to that form. It never replaces another draft.
 */
export function reopen(entry: OutboxEntry, { outbox, drafts }: Stores): void {
  const target = reopenedFormFor(entry);
  const saved = drafts.store.getState();
  if (!target) return;
  if ("again" in target) {
    const name = draftNames.refused(target.again);
    const dependants = dependantsOf(entry, outbox);
    const uploads = dependants.filter(other => other.photoId);
    drafts.set(name, saved[name] ?? valuesOf(entry, dependants));
    if (uploads.length === 0) return;
    drafts.set(
      draftNames.photosOf(name),
      uploads.map(upload => upload.photoId)
    );
    return void outbox.replace(uploads, []);
  }
  if (target.form === "comment") {
    const name = draftNames.comment(target.parent.parentId);
    drafts.set(name, [entry.typed, saved[name]].filter(Boolean).join("\n\n"));
  } else {
    const name = draftNames.taskEdit(target.taskId);
    const draft = saved[name] as TaskEditDraft | undefined;
    const changes = { ...formFieldsIn(entry), ...draft?.changes };
    const revision = (entry.call.body as TaskPatch).seenRevision ?? 0;
    const before = { ...(entry.replaces as object), ...draft?.before };
    drafts.set(name, { changes, before, revision } satisfies TaskEditDraft);
  }
  void outbox.replace([entry], []);
}

/** Queues a new record. If it was refused before, the comments and status that waited on it follow. */
export function submitNewRecord(outbox: Outbox, create: Edit, ...more: Edit[]): Promise<void> {
  const refused = outbox.store
    .getState()
    .entries.find(entry => entry.state === "rejected" && entry.creates === create.creates);
  const dependants = refused ? dependantsOf(refused, outbox) : [];
  const following = dependants.filter(entry => !formFieldsIn(entry) && entry.kind !== "routine");
  return outbox.replace(refused ? [refused, ...dependants] : [], [create, ...more, ...following]);
}

/** Gives a refused edit up, with its draft and photos. Gives the photos that only the draft held. */
export function abandon(entry: OutboxEntry, { outbox, drafts }: Stores): string[] {
  const uploads = dependantsOf(entry, outbox).filter(other => other.photoId);
  for (const { key } of [entry, ...uploads]) void outbox.dismiss(key);
  if (!entry.creates) return [];
  const name = draftNames.refused(entry.creates);
  const photoIds = drafts.store.getState()[draftNames.photosOf(name)] as string[] | undefined;
  for (const draft of [name, draftNames.photosOf(name)]) drafts.set(draft, undefined);
  return photoIds ?? [];
}
