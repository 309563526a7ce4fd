import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import type { Notification } from "../../domain/schemas/notifications";
import { countOf } from "../../domain/text";
import type { TaskRow } from "../db/tables";

type Wording = Pick<Notification, "title" | "body">;
type Subject = Pick<TaskRow, "title" | "dueAt">;

export function reminderWording(task: Subject, zone: string): Wording {
  return { title: `Due at ${format(task.dueAt, "HH:mm", { in: tz(zone) })}`, body: task.title };
}

export function assignmentWording(first: Subject, count: number, senderName: string): Wording {
  if (count === 1) return { title: `New task from ${senderName}`, body: first.title };
  return {
    title: `${countOf(count, "new task")} from ${senderName}`,
    body: `${first.title} and ${count - 1} more`,
  };
}

export function issueWording(issueTitle: string, senderName: string): Wording {
  return { title: `${senderName} brought your team in on an issue`, body: issueTitle };
}
