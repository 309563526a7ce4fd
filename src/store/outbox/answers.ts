import { ErrorCode } from "../../../domain/errors";
import type { MovedTasks, SkippedTask, Task } from "../../../domain/schemas/tasks";
import { ServerError } from "../../api/serverError";
import { type OutboxEntry, isWaiting } from "./edits";
import { moveSummary } from "./taskEdits";

const TASKS_NAMED_IN_A_TOAST = 3;

const SKIP_REASONS: Record<SkippedTask["reason"], string> = {
  reassigned: "was given to someone else",
  finished: "was finished",
  gone: "was deleted, or is out of your sight",
};

const MADE_ALREADY = new ServerError(410, {
  code: "gone",
  message: "Someone else made it first, so yours was not used.",
});

/** Whoever converts an issue second is answered with the first person's task, which is a refusal. */
export function refusalIn({ creates }: OutboxEntry, answer: unknown): ServerError | undefined {
  const { id = creates } = (answer ?? {}) as { id?: string };
  return creates !== undefined && id !== creates ? MADE_ALREADY : undefined;
}

/** True for a refusal that leaves things as the edit wanted them. */
export function isAsGoodAsSent({ call }: OutboxEntry, refusal: ServerError): boolean {
  // Only a success uses up a key, so this edit was applied before its assignment was replaced.
  const sentBefore = refusal.status === 409 && "Idempotency-Key" in refusal.fields;
  const deletedAlready = call.method === "DELETE" && "deleted" in refusal.fields;
  return refusal.code === ErrorCode.AlreadyApplied || sentBefore || deletedAlready;
}

/** The entry as refused, and then the waiting edits of a record that it would have made. */
export function refusedEntries(
  entry: OutboxEntry,
  { message, status, clash }: Pick<ServerError, "message" | "status" | "clash">,
  queue: OutboxEntry[]
): [OutboxEntry, ...OutboxEntry[]] {
  // The summary has named the task already.
  const reason = clash ? message.replace(`“${clash.task.title}”`, "It") : message;
  const problem = reason.replace(/[\da-f-]{36}/g, id =>
    entry.titles?.[id] ? `“${entry.titles[id]}”` : id
  );
  const dependants = queue
    .filter(other => isWaiting(other) && dependsOn(other, entry))
    .map((other): OutboxEntry => {
      const problem = `It depended on this, which was not saved: ${entry.summary}`;
      return { ...other, state: "rejected", problem, recordGone: true };
    });
  const recordGone = status === 404 || status === 410;
  return [{ ...entry, state: "rejected", problem, clash, recordGone }, ...dependants];
}

export function refusalMessage({ summary, problem }: OutboxEntry): string {
  return `Not saved: ${summary}. ${problem}`;
}

/** A move of several tasks depends on none of them, since the server leaves out one that is absent. */
export function dependsOn({ key, about }: OutboxEntry, create: OutboxEntry): boolean {
  return key !== create.key && about.length === 1 && about[0] === create.creates;
}

/** Splits a move that the server made in part: what was moved, and a refusal that names the rest. */
export function splitMove(entry: OutboxEntry, answer: unknown): [OutboxEntry, OutboxEntry?] {
  const { skipped = [] } = (answer ?? {}) as Partial<MovedTasks>;
  if (skipped.length === 0) return [entry];
  const left = skipped.map(({ taskId }) => taskId);
  const details = skipped.map(
    ({ taskId, reason }) => `“${entry.titles?.[taskId]}” ${SKIP_REASONS[reason]}.`
  );
  const unnamed = details.length - TASKS_NAMED_IN_A_TOAST;
  const moved = entry.about.filter(id => !left.includes(id));
  const problem = [
    ...details.slice(0, TASKS_NAMED_IN_A_TOAST),
    unnamed > 0 && `Review names ${unnamed} more.`,
    moved.length > 0 && `The other ${moved.length === 1 ? "was" : `${moved.length} were`} moved.`,
  ];
  return [
    { ...entry, about: moved },
    {
      ...entry,
      // The id is the same in every browser tab that gets this answer.
      key: `${entry.key}-left`,
      about: left,
      state: "rejected",
      summary: moveSummary(left.length, (entry.shown as Partial<Task>).assignee),
      problem: problem.filter(Boolean).join(" "),
      details: details.slice(TASKS_NAMED_IN_A_TOAST),
    },
  ];
}
