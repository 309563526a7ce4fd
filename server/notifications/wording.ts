import { uniqBy } from "es-toolkit/array";
import { UNDATED } from "../../domain/calendar";
import { type NotificationEvent, ruleOf } from "../../domain/notifications";
import type { Notification } from "../../domain/schemas/notifications";
import { isolated, pluralize } from "../../domain/text";
import { wallClock } from "../common/zones";
import { isoTime } from "../db/isoTime";
import type { NotificationRow } from "../db/tables";

type Wording = Pick<Notification, "title" | "body">;

/** One event of a notification, with its record as it is today. */
export interface ToldEvent extends Pick<NotificationRow, "event" | "subject" | "detail"> {
  title: string;
  dueAt: number | null;
  senderName: string | null;
}

export function reminderWording(task: Pick<ToldEvent, "title" | "dueAt">, zone: string): Wording {
  const { title: body, dueAt } = task;
  if (dueAt === null || dueAt === UNDATED) return { title: "Reminder", body };
  return { title: `Due at ${isoTime(wallClock(dueAt, zone)).slice(11, 16)}`, body };
}

/** `what` is "a task", "3 tasks", "an issue" and so on. */
type Heading = (who: string, what: string, count: number) => string;

const HEADINGS: Record<Exclude<NotificationEvent, "reminder">, Heading> = {
  assignment: (who, _, count) =>
    `${count === 1 ? "New task" : pluralize(count, "new task")} from ${who}`,
  routine_task: (_who, _, count) =>
    count === 1 ? "New routine task" : pluralize(count, "new routine task"),
  task_comment: (who, what) => `${who} commented on ${what}`,
  blocked: (who, what) => `${who} blocked ${what}`,
  cancelled: (who, what) => `${who} cancelled ${what}`,
  due_moved: (who, what) => `${who} moved the due time of ${what}`,
  reopened: (who, what) => `${who} reopened ${what}`,
  priority_raised: (who, what) => `${who} raised the priority of ${what}`,
  description_changed: (who, what) => `${who} changed the description of ${what}`,
  taken_away: (who, what) => `${who} took ${what} off your list`,
  deleted: (who, what) => `${who} deleted ${what} that you had started`,
  done_after_move: (who, what) => `${who} had already done ${what}`,
  routine_passed: (_who, what) => `You now own ${what}`,
  issue_comment: (who, what) => `${who} commented on ${what}`,
  issue_reported: (who, what) => `${who} reported ${what}`,
  issue_resolved: (who, what) => `${who} resolved ${what}`,
  team_added: (who, what) => `${who} brought your team in on ${what}`,
};

const NOUNS = {
  task: ["a task", "task"],
  nothing: ["a task", "task"],
  issue: ["an issue", "issue"],
  routine: ["a routine", "routine"],
} as const;

/** Where events differ, the heading names the most important one that covers every record. */
function headingOf(events: ToldEvent[], count: number): Heading {
  const covering = (Object.keys(HEADINGS) as (keyof typeof HEADINGS)[]).find(name => {
    const named = events.filter(({ event }) => event === name);
    return uniqBy(named, one => one.subject).length === count;
  });
  return covering ? HEADINGS[covering] : (who, what) => `${who} changed ${what}`;
}

export function wordingOf(events: [ToldEvent, ...ToldEvent[]], zone: string): Wording {
  const [first] = events;
  if (first.event === "reminder") return reminderWording(first, zone);
  const { about } = ruleOf(first.event);
  const count = uniqBy(events, one => one.subject).length;
  const [one, noun] = NOUNS[about];
  const what = count === 1 ? one : pluralize(count, noun);
  const title = headingOf(events, count)(isolated(first.senderName ?? "Notion"), what, count);
  if (count > 1) return { title, body: `${isolated(first.title)} and ${count - 1} more` };
  // Without a link, the detail is the title itself.
  const detail = about === "nothing" ? null : events.findLast(told => told.detail)?.detail;
  return { title, body: detail ? `${first.title}: ${detail}` : first.title };
}
