import { ISSUE_STATUS_NAMES, type IssueStatus } from "../../../domain/issues";
import type { PersonRef } from "../../../domain/schemas/common";
import type { Issue, NewIssue } from "../../../domain/schemas/issues";
import { issueCalls } from "../../api/issues";
import { isoNow } from "../../lib/clock";
import type { Edit, OutboxEntry } from "./edits";
import type { RecordEdit } from "./recordOverlay";
import { type TaskEdit, type TaskFields, creation, newTaskBody } from "./taskEdits";

type IssueEdit = Edit<Partial<Issue>>;
type Named = Pick<Issue, "id" | "title">;

function issueEdit({ id }: Named, edit: Omit<IssueEdit, "kind" | "topics" | "about">): IssueEdit {
  return { kind: "issue", topics: ["issues"], about: [id], ...edit };
}

export function issueCreation(fields: NewIssue & Named, reporter: PersonRef): IssueEdit {
  const { id, title, description, category, severity, locationText } = fields;
  const now = isoNow();
  const shown: Issue = {
    id,
    title,
    category,
    severity,
    description: description ?? "",
    locationText: locationText || null,
    status: "open",
    reporterId: reporter.id,
    reporter: { id: reporter.id, displayName: reporter.displayName },
    photoKeys: [],
    photosToCome: 0,
    teams: [],
    converted: false,
    taskId: null,
    taskStatus: null,
    resolvedAt: null,
    resolvedBy: null,
    fromNotion: false,
    notionPageId: null,
    createdAt: now,
    updatedAt: now,
  };
  return issueEdit(fields, {
    shown,
    call: issueCalls.report(fields),
    creates: id,
    summary: `Report of “${title}”`,
    typed: [title, locationText, description].filter(Boolean).join("\n\n"),
  });
}

/** The photo's id becomes its key, so it is the same photo on screen before and after it is sent. */
export function photoUpload({ id, title }: Named, photoId: string): Edit<null> {
  return {
    kind: "photo",
    shown: null,
    call: issueCalls.addPhoto(id, photoId),
    photoId,
    topics: ["issues"],
    about: [id],
    creates: photoId,
    summary: `Photo for “${title}”`,
  };
}

export function endOfPhotos(issue: Named): IssueEdit {
  return issueEdit(issue, {
    shown: { photosToCome: 0 },
    call: issueCalls.stopAwaitingPhotos(issue.id),
    summary: `Removing the unsent photos of “${issue.title}”`,
  });
}

export function issueMove(issue: Named, status: IssueStatus, by: PersonRef): IssueEdit {
  const resolvedBy = { id: by.id, displayName: by.displayName };
  return issueEdit(issue, {
    shown: { status, ...(status === "resolved" && { resolvedAt: isoNow(), resolvedBy }) },
    call: issueCalls.edit(issue.id, { status }),
    summary: `“${issue.title}” to ${ISSUE_STATUS_NAMES[status]}`,
  });
}

export function teamInvitation(issue: Issue, team: Issue["teams"][number]): IssueEdit {
  return issueEdit(issue, {
    shown: { teams: [...issue.teams, team] },
    call: issueCalls.bringInTeam(issue.id, team.id),
    summary: `Bringing ${team.name} in on “${issue.title}”`,
  });
}

/** To the task screens it is a new task like any other. */
export function conversion(
  issue: Named,
  taskId: string,
  fields: TaskFields,
  creator: PersonRef
): TaskEdit {
  const edit = creation(taskId, fields, creator);
  return {
    ...edit,
    shown: { ...edit.shown, sourceIssueId: issue.id },
    call: issueCalls.convert(issue.id, newTaskBody(taskId, fields)),
    topics: ["tasks", "issues"],
  };
}

export function effectOnIssues(entry: OutboxEntry): RecordEdit<Issue> | undefined {
  if (entry.kind === "issue") return entry as IssueEdit;
  const sourceIssueId = entry.kind === "task" && (entry as TaskEdit).shown.sourceIssueId;
  if (!sourceIssueId) return undefined;
  const task = { converted: true, taskId: entry.creates, taskStatus: "open" } as const;
  return { shown: { ...task, status: "acknowledged" }, about: [sourceIssueId] };
}
