import { commentQuerySchema, commentSchema, newCommentSchema } from "../../domain/schemas/comments";
import { byIdSchema, pageOf } from "../../domain/schemas/common";
import type { Api } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import type { ServerContext } from "../db/context";
import {
  type CommentParent,
  type Commentable,
  addComment,
  listComments,
  readComment,
} from "./comments";

export function commentRoutes<Parent extends CommentParent>(
  app: Api,
  context: ServerContext,
  kind: Commentable<Parent>
): void {
  const path = `/${kind.type}s/:id/comments`;

  app.get(
    path,
    {
      schema: {
        summary: `The ${kind.type}'s comments, oldest first unless sorted by recent`,
        params: byIdSchema,
        querystring: commentQuerySchema,
        response: { 200: pageOf(commentSchema) },
      },
    },
    async ({ viewer, params, query }) => {
      await kind.read(context.db, viewer, params.id);
      return listComments(context.db, kind.type, params.id, query);
    }
  );

  app.post(
    path,
    {
      schema: {
        summary: `Comment on the ${kind.type}`,
        params: byIdSchema,
        body: newCommentSchema,
        response: { 201: commentSchema },
      },
    },
    (request, reply) => {
      const { viewer, params, body } = request;
      reply.code(201);
      return writeOnce(
        context,
        request,
        change => addComment(change, kind, params.id, body),
        (tx, id) => kind.read(tx, viewer, params.id).then(() => readComment(tx, id))
      );
    }
  );
}
