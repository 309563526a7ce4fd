import { upperFirst } from "es-toolkit/string/upperFirst";
import type { Clash } from "../../../domain/schemas/clashes";
import { EDITABLE_FIELDS, type EditableField, FIELD_NAMES } from "../../../domain/taskFields";
import { PRIORITY_NAMES, TASK_STATUS_NAMES } from "../../../domain/tasks";
import { type TaskChanges, patchOf } from "../../store/outbox/taskEdits";
import { dueTimeWords } from "../taskList/dueWords";
import { momentWords } from "../ui/timeWords";
import { isolated } from "../../../domain/text";

type Wording = (values: TaskChanges, now: number) => string | null | undefined;

const VALUE_WORDS: Record<EditableField, Wording> = {
  title: ({ title }) => title,
  description: ({ description }) => description,
  priority: ({ priority }) => priority && PRIORITY_NAMES[priority],
  dueAt: ({ dueAt }, now) => dueAt && dueTimeWords(dueAt, now),
  assigneeId: ({ assignee }) => assignee?.displayName ?? "Nobody",
  status: ({ status }) => status && TASK_STATUS_NAMES[status],
  blockedReason: ({ blockedReason }) => blockedReason,
};

/** "Priority: Urgent", one line for each field. By default, for each one that the values hold. */
export function fieldLines(
  values: TaskChanges,
  now: number,
  fields: EditableField[] = EDITABLE_FIELDS.filter(field => field in patchOf(values))
): string {
  const line = (field: EditableField): string =>
    `${upperFirst(FIELD_NAMES[field])}: ${VALUE_WORDS[field](values, now) || "None"}`;
  return fields.map(line).join("\n");
}

/** Says who made a change and when, as in "Sam Supervisor, 10:41". */
export function authorWords(
  { by, source, madeAt }: Omit<Clash["changes"][number], "field">,
  now: number
): string {
  return `${source === "notion" ? "Someone in Notion" : isolated(by.displayName)}, ${momentWords(madeAt, now)}`;
}
