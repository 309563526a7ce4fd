import { z } from "zod";
import { LIMITS } from "../limits";
import { idSchema, instantSchema, paragraphs, personRefSchema, required } from "./common";

export const commentSchema = z.object({
  id: idSchema,
  parentType: z.enum(["task", "issue"]),
  parentId: idSchema,
  authorId: idSchema,
  author: personRefSchema,
  body: z.string(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const newCommentSchema = z.strictObject({
  id: idSchema.optional(),
  body: required("Comment", paragraphs("Comment", LIMITS.comment)),
});
export type NewComment = z.infer<typeof newCommentSchema>;
