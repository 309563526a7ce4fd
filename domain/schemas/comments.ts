import { z } from "zod";
import { LIMITS } from "../limits";
import {
  idSchema,
  instantSchema,
  pagingSchema,
  paragraphs,
  personRefSchema,
  required,
} from "./common";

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

/** Oldest first, unless `sort` is `recent`. */
export const commentQuerySchema = pagingSchema.extend({ sort: z.literal("recent").optional() });
export type CommentQuery = z.infer<typeof commentQuerySchema>;

export const newCommentSchema = z.strictObject({
  id: idSchema.optional(),
  body: required("Comment", paragraphs("Comment", LIMITS.comment)),
});
export type NewComment = z.infer<typeof newCommentSchema>;
