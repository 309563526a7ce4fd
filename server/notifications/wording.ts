import type { Notification } from "../../domain/schemas/notifications";
import { pluralize } from "../../domain/text";
import { isoTime } from "../db/isoTime";
import type { TaskRow } from "../db/tables";
import { wallClock } from "../common/zones";

type Wording = Pick<Notification, "title" | "body">;
type Subject = Pick<TaskRow, "title" | "dueAt">;

export function reminderWording(task: Subject, zone: string): Wording {
  const time = isoTime(wallClock(task.dueAt, zone)).slice(11, 16);
  return { title: `Due at ${time}`, body: task.title };
}

export function assignmentWording(first: Subject, count: number, senderName: string): Wording {
  if (count === 1) return { title: `New task from ${senderName}`, body: first.title };
  return {
    title: `${pluralize(count, "new task")} from ${senderName}`,
    body: `${first.title} and ${count - 1} more`,
  };
}

export function issueWording(issueTitle: string, senderName: string): Wording {
  return { title: `${senderName} brought your team in on an issue`, body: issueTitle };
}
