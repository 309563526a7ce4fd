import type { Paged } from "../../domain/schemas/common";
import type { Conversion, Issue, IssuePatch, NewIssue } from "../../domain/schemas/issues";
import type { Task } from "../../domain/schemas/tasks";
import { type ById, type Call, defineRead } from "./call";
import { serverUrl } from "./serverUrl";

export const issueCalls = {
  list: defineRead<Paged<Issue>>("issues", "list", "/issues"),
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
};

export function photoUrl(photoKey: string, size: "thumb" | "full"): string {
  return `${serverUrl()}/media/${photoKey}${size === "thumb" ? "?size=thumb" : ""}`;
}
