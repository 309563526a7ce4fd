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
import { uploadQueue } from "./uploadQueue";

/** A handheld that has gone out of range must not keep its place among the uploads being read. */
const SILENT_UPLOAD_MS = 15_000;

async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  let photo: Buffer | undefined;
  request.socket.setTimeout(SILENT_UPLOAD_MS);
  try {
    // If the sender left while it waited, the form's reader would never hear its end.
    if (request.raw.destroyed) throw new Error("The sender has gone");
    for await (const part of request.files()) {
      const bytes = await part.toBuffer();
      if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
      if (part.fieldname === "photo") photo = bytes;
    }
  } catch (error) {
    if ((error as FastifyError).code === "FST_REQ_FILE_TOO_LARGE") throw photoTooLarge();
    // Anything else is a form that is not multipart, is cut short or holds several files.
    photo = undefined;
  } finally {
    request.socket.setTimeout(0);
  }
  if (!photo) throw invalid("photo", "Send one photo, as the multipart file field “photo”");
  return photo;
}

export const photoRoutes: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1000 },
  });

  const queue = uploadQueue();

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
    (request, reply) =>
      queue(reply, async () => {
        const { viewer, params, query } = request;
        const upload = await receivePhoto(request);
        await readForPhotos(context.db, viewer, params.id);
        const jpegs = await toJpegPair(upload);
        // The hash stands for the photo, so that a key that is reused for another photo is refused.
        request.body = createHash("sha256").update(upload).digest("hex");
        const { id } = await writeOnce(
          context,
          request,
          async change => ({ id: await addPhoto(change, params.id, jpegs, query.id) }),
          async (_tx, key) => ({ id: key })
        );
        reply.code(201);
        return { photoKey: id };
      })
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
