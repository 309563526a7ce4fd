import type { Comment } from "../../../domain/schemas/comments";
import type { PersonRef } from "../../../domain/schemas/common";
import { commentCalls } from "../../api/comments";
import { isoNow } from "../../lib/clock";
import type { Edit } from "./edits";

export interface CommentParent {
  type: Comment["parentType"];
  id: string;
  title: string;
}

export function newComment(
  parent: CommentParent,
  { id, body }: Pick<Comment, "id" | "body">,
  author: PersonRef
): Edit<Comment> {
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
    call: commentCalls.add(parent, { id, body }),
    topics: [`${parent.type}s`],
    about: [parent.id],
    creates: id,
    summary: `Comment on “${parent.title}”`,
    typed: body,
  };
}
