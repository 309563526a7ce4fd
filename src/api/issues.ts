import type { Paged } from "../../domain/schemas/common";
import type {
  Conversion,
  Issue,
  IssueFilter,
  IssuePatch,
  NewIssue,
} from "../../domain/schemas/issues";
import type { Task } from "../../domain/schemas/tasks";
import { type ById, type Call, type ReadCall, defineRead } from "./call";
import { serverUrl } from "./serverUrl";

const readList = defineRead<Paged<Issue>, IssueFilter & { limit?: number; sort: "openFirst" }>(
  "issues",
  "list",
  "/issues"
);

export const issueCalls = {
  /** Open ones first, the more severe before the less. */
  list: (filter: IssueFilter & { limit?: number } = {}): ReadCall<Paged<Issue>> =>
    readList({ ...filter, sort: "openFirst" }),
  one: defineRead<Issue, ById>("issues", "one", "/issues/:id"),

  report: (body: NewIssue): Call<Issue> => ({ method: "POST", path: "/issues", body }),
  edit: (id: string, body: IssuePatch): Call<Issue> => ({
    method: "PATCH",
    path: `/issues/${id}`,
    body,
  }),
  bringInTeam: (id: string, teamId: string): Call<Issue> => ({
    method: "POST",
    path: `/issues/${id}/teams`,
    body: { teamId },
  }),
  convert: (id: string, body: Conversion): Call<Task> => ({
    method: "POST",
    path: `/issues/${id}/convert`,
    body,
  }),
  /** It has no body, because the outbox reads the photo from the device when it sends the call. */
  addPhoto: (id: string, photoId: string): Call<{ photoKey: string }> => ({
    method: "POST",
    path: `/issues/${id}/photos?id=${photoId}`,
  }),
  stopAwaitingPhotos: (id: string): Call<Issue> => ({
    method: "DELETE",
    path: `/issues/${id}/photos-to-come`,
  }),
};

export function photoUrl(photoKey: string, size: "thumb" | "full"): string {
  return `${serverUrl()}/media/${photoKey}${size === "thumb" ? "?size=thumb" : ""}`;
}
