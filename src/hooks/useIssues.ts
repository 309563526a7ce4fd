import { compact, union } from "es-toolkit/array";
import type { Issue } from "../../domain/schemas/issues";
import { issueCalls } from "../api/issues";
import { isMissingFrom, isWaiting } from "../store/outbox/edits";
import { effectOnIssues } from "../store/outbox/issueEdits";
import { useOutboxEntries } from "./useOutbox";
import { type RecordKind, useRecord, useRecordList } from "./useRecords";
import type { PagedRead, Read } from "./useServerData";

const ISSUES: RecordKind<Issue> = { calls: issueCalls, effectOf: effectOnIssues };

export function useIssueList(): PagedRead<Issue> {
  return useRecordList(ISSUES);
}

export function useIssue(id: string): Read<Issue> {
  return useRecord(ISSUES, id);
}

export interface IssuePhoto {
  id: string;
  /** On the server, or still only on this device. */
  place: "sent" | "waiting" | "failed";
}

/** An issue's photos: those that it has, then those on their way. `editsSent` is its read's. */
export function useIssuePhotos(issue: Issue, editsSent: number): IssuePhoto[] {
  const uploads = useOutboxEntries(
    entry => !!entry.photoId && entry.about.includes(issue.id) && isMissingFrom(entry, editsSent)
  );
  return union(issue.photoKeys, compact(uploads.map(upload => upload.photoId))).map(id => {
    const upload = uploads.find(one => one.photoId === id && isWaiting(one));
    if (!upload || issue.photoKeys.includes(id)) return { id, place: "sent" };
    return { id, place: upload.problem ? "failed" : "waiting" };
  });
}
