import { createHash } from "node:crypto";
import multipart from "@fastify/multipart";
import type { FastifyError, FastifyRequest } from "fastify";
import { z } from "zod";
import { PHOTO_LIMITS } from "../../domain/issues";
import { byIdSchema, idSchema } from "../../domain/schemas/common";
import { mediaQuerySchema, newPhotoSchema, storedPhotoSchema } from "../../domain/schemas/issues";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { invalid } from "../common/refusal";
import { photoTooLarge, toJpegPair } from "./jpeg";
import { addPhoto, readForPhotos, readPhoto } from "./photos";

async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  let photo: Buffer | undefined;
  try {
    for await (const part of request.files()) {
      const bytes = await part.toBuffer();
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
      if (part.fieldname === "photo") photo = bytes;
    }
  } catch (error) {
    if ((error as FastifyError).code === "FST_REQ_FILE_TOO_LARGE") throw photoTooLarge();
    // Anything else is a form that is not multipart, is cut short or holds several files.
    photo = undefined;
  }
  if (!photo) throw invalid("photo", "Send one photo, as the multipart file field “photo”");
  return photo;
}

export const photoRoutes: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1000 },
  });

  app.post(
    "/issues/:id/photos",
    {
      schema: {
        summary: "Add a photo to an issue, as the multipart file field `photo`",
        params: byIdSchema,
        querystring: newPhotoSchema,
        response: { 201: storedPhotoSchema },
      },
    },
    async (request, reply) => {
      const { viewer, params, query } = request;
      const upload = await receivePhoto(request);
      await readForPhotos(context.db, viewer, params.id);
      const jpegs = await toJpegPair(upload);
      // Stands for the photo, so that a key that comes back with another one is told apart.
      request.body = createHash("sha256").update(upload).digest("hex");
      const { id } = await writeOnce(
        context,
        request,
        async change => ({ id: await addPhoto(change, params.id, jpegs, query.id) }),
        async (_tx, key) => ({ id: key })
      );
      return reply.code(201).send({ photoKey: id });
    }
  );

  app.get(
    "/media/:key",
    {
      schema: {
        summary: "A photo as a JPEG or, with `size=thumb`, its square thumbnail",
        params: z.object({ key: idSchema }),
        querystring: mediaQuerySchema,
      },
    },
    async ({ viewer, params, query }, reply) => {
      const jpeg = await readPhoto(context.db, viewer, params.key, query.size ?? "image");
      return reply.type("image/jpeg").send(jpeg);
    }
  );
};
