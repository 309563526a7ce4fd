import { commentSchema, newCommentSchema } from "../../domain/schemas/comments";
import { byIdSchema, pageOf, pagingSchema } from "../../domain/schemas/common";
import type { Api } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import type { Site } from "../site";
import { type Commentable, addComment, listComments, readComment } from "./comments";

export function commentRoutes<Parent extends { id: string; title: string }>(
  app: Api,
  site: Site,
  kind: Commentable<Parent>
): void {
  const path = `/${kind.type}s/:id/comments`;

  app.get(
    path,
    {
      schema: {
        summary: `The ${kind.type}'s comments, oldest first`,
        params: byIdSchema,
        querystring: pagingSchema,
        response: { 200: pageOf(commentSchema) },
      },
    },
    async ({ viewer, params, query }) => {
      await kind.read(site.db, viewer, params.id);
      return listComments(site.db, kind.type, params.id, query);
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
        site,
        request,
        change => addComment(change, kind, params.id, body),
        (tx, id) => kind.read(tx, viewer, params.id).then(() => readComment(tx, id))
      );
    }
  );
}
