import type { Comment, NewComment } from "../../domain/schemas/comments";
import type { Paged } from "../../domain/schemas/common";
import { type ById, type Call, type ReadCall, defineRead } from "./call";

interface Parent extends ById {
  type: Comment["parentType"];
}

type ListArgs = ById & { sort?: "recent" };

const THREADS = {
  task: defineRead<Paged<Comment>, ListArgs>("tasks", "comments", "/tasks/:id/comments"),
  issue: defineRead<Paged<Comment>, ListArgs>("issues", "comments", "/issues/:id/comments"),
};

export const commentCalls = {
  /** The latest first. */
  list: ({ type, id }: Parent): ReadCall<Paged<Comment>> => THREADS[type]({ id, sort: "recent" }),
  add: ({ type, id }: Parent, body: NewComment): Call<Comment> => ({
    method: "POST",
    path: THREADS[type]({ id }).path,
    body,
  }),
};
