import type { Comment } from "../../../domain/schemas/comments";
import type { PersonRef } from "../../../domain/schemas/common";
import { isoNow } from "../../lib/clock";
import type { Edit } from "./edits";

export interface CommentParent {
  type: Comment["parentType"];
  id: string;
  title: string;
}

export function threadOf(parent: CommentParent): { topic: "tasks" | "issues"; path: string } {
  const topic = `${parent.type}s` as const;
  return { topic, path: `/${topic}/${encodeURIComponent(parent.id)}/comments` };
}

export function newComment(
  parent: CommentParent,
  { id, body }: Pick<Comment, "id" | "body">,
  author: PersonRef
): Edit<Comment> {
  const { topic, path } = threadOf(parent);
  return {
    kind: "comment",
    shown: {
      id,
      body,
      parentType: parent.type,
      parentId: parent.id,
      authorId: author.id,
      author: { id: author.id, displayName: author.displayName },
      createdAt: isoNow(),
    },
    call: { method: "POST", path, body: { id, body } },
    topics: [topic],
    about: [parent.id],
    creates: id,
    summary: `Comment on “${parent.title}”`,
    typed: body,
  };
}
