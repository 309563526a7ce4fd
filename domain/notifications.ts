export const NOTIFICATION_KINDS = ["assignment", "reminder", "issue", "comment", "change"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a notification links to. A task that was taken away has no link, as it may be out of sight. */
export type NotificationSubject = "task" | "issue" | "routine" | "nothing";

interface EventRule {
  kind: NotificationKind;
  about: NotificationSubject;
  /** Events of one group, from one person within a minute, share a notification. */
  group?: string;
}

const TASK_CHANGE: EventRule = { kind: "change", about: "task", group: "task changes" };
const TASK_LOSS: EventRule = { kind: "change", about: "nothing", group: "task losses" };
const ISSUE_NEWS: EventRule = { kind: "issue", about: "issue", group: "issue news" };

/** Everything that people are told of. */
export const NOTIFICATION_EVENTS = {
  assignment: { kind: "assignment", about: "task" },
  routine_task: { kind: "assignment", about: "task", group: "routine tasks" },
  reminder: { kind: "reminder", about: "task" },
  task_comment: { kind: "comment", about: "task", group: "task comments" },
  blocked: TASK_CHANGE,
  cancelled: TASK_CHANGE,
  due_moved: TASK_CHANGE,
  reopened: TASK_CHANGE,
  priority_raised: TASK_CHANGE,
  description_changed: TASK_CHANGE,
  taken_away: TASK_LOSS,
  deleted: TASK_LOSS,
  done_after_move: { kind: "change", about: "task", group: "late dones" },
  routine_passed: { kind: "change", about: "routine", group: "routines passed" },
  issue_comment: { kind: "comment", about: "issue", group: "issue comments" },
  issue_reported: ISSUE_NEWS,
  issue_resolved: ISSUE_NEWS,
  team_added: { kind: "issue", about: "issue", group: "teams added" },
} satisfies Record<string, EventRule>;
export type NotificationEvent = keyof typeof NOTIFICATION_EVENTS;

export function ruleOf(event: NotificationEvent): EventRule {
  return NOTIFICATION_EVENTS[event];
}

/** The events that hand a person work. They are what `GET /notifications` lists without `all`. */
export const WORK_EVENTS: NotificationEvent[] = [
  "assignment",
  "routine_task",
  "reminder",
  "team_added",
];

export const TOGGLE_OF_KIND = {
  assignment: "pushAssignments",
  reminder: "pushReminders",
  issue: "pushUpdates",
  comment: "pushUpdates",
  change: "pushUpdates",
} as const satisfies Record<NotificationKind, string>;

export const INBOX_DAYS = 30;

/** The unread count stops here, and a badge then reads "99+". */
export const MOST_UNREAD_COUNTED = 100;
