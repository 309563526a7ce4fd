import { compact } from "es-toolkit/array/compact";
import { difference } from "es-toolkit/array/difference";
import { orderBy } from "es-toolkit/array/orderBy";
import { union } from "es-toolkit/array/union";
import { useMemo } from "react";
import { useStore } from "zustand";
import { matchesIssueFilter, urgencyOf } from "../../domain/issues";
import type { Issue, IssueFilter } from "../../domain/schemas/issues";
import { issueCalls } from "../api/issues";
import { isMissingFrom, isWaiting } from "../store/outbox/edits";
import { effectOnIssues } from "../store/outbox/issueEdits";
import { useUserSession } from "../store/session/signIn";
import { useOutboxEntries } from "./useOutbox";
import { type RecordKind, useRecord, useRecordList } from "./useRecords";
import type { PagedRead, Read } from "./useServerData";

const ISSUES: RecordKind<Issue> = { calls: issueCalls, effectOf: effectOnIssues };

/** Open issues first. Until the server answers a filter, the issues on the device are searched. */
export function useIssueList(filter: IssueFilter): PagedRead<Issue> {
  const whole = useRecordList(ISSUES);
  const narrowed = useRecordList(ISSUES, issueCalls.list(filter));
  const partial = narrowed.dataUpdatedAt === 0;
  const read = partial ? whole : narrowed;
  // A waiting edit may have moved an issue, or taken it out of the filter.
  const data = useMemo(() => {
    const matches = (read.data ?? []).filter(issue => matchesIssueFilter(issue, filter));
    return partial && matches.length === 0 ? undefined : orderBy(matches, [urgencyOf], ["desc"]);
  }, [read.data, filter, partial]);
  return {
    ...narrowed,
    data,
    partial,
    editsSent: read.editsSent,
    dataUpdatedAt: read.dataUpdatedAt,
  };
}

export function useIssue(id: string): Read<Issue> {
  return useRecord(ISSUES, id);
}

export interface IssuePhoto {
  id: string;
  /** On the server, or still only on this device. */
  place: "sent" | "waiting" | "failed";
}

/** An issue's photos, those still on this device too, in the report's order. `editsSent` is its read's. */
export function useIssuePhotos({ id: issueId, photoKeys }: Issue, editsSent: number): IssuePhoto[] {
  const uploads = useOutboxEntries(
    entry =>
      !!entry.photoId &&
      entry.about.includes(issueId) &&
      (isMissingFrom(entry, editsSent) || photoKeys.includes(entry.photoId))
  );
  const fromHere = compact(uploads.map(upload => upload.photoId));
  return union(difference(photoKeys, fromHere), fromHere).map(id => {
    const upload = uploads.find(one => one.photoId === id && isWaiting(one));
    if (!upload || photoKeys.includes(id)) return { id, place: "sent" };
    return { id, place: upload.problem ? "failed" : "waiting" };
  });
}

/** The id of the photo that is being sent at this moment. */
export function useUploadingPhoto(): string | undefined {
  return useStore(useUserSession().outbox.store, state => state.uploading);
}
