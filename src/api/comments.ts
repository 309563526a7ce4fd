import type { Comment, NewComment } from "../../domain/schemas/comments";
import type { Paged } from "../../domain/schemas/common";
import { type ById, type Call, type ReadCall, defineRead } from "./call";

interface Parent extends ById {
  type: Comment["parentType"];
}

const THREADS = {
  task: defineRead<Paged<Comment>, ById>("tasks", "comments", "/tasks/:id/comments"),
  issue: defineRead<Paged<Comment>, ById>("issues", "comments", "/issues/:id/comments"),
};

export const commentCalls = {
  list: ({ type, id }: Parent): ReadCall<Paged<Comment>> => THREADS[type]({ id }),
  add: ({ type, id }: Parent, body: NewComment): Call<Comment> => ({
    method: "POST",
    path: THREADS[type]({ id }).path,
    body,
  }),
};
