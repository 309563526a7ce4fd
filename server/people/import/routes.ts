import { PassThrough } from "node:stream";
import type { FastifyError, FastifyReply } from "fastify";
import { z } from "zod";
import { isSuperadmin } from "../../../domain/roles";
import {
  IMPORT_LIMITS,
  IMPORT_TOO_LARGE,
  type ImportResult,
  importOptionsSchema,
  importResultSchema,
} from "../../../domain/schemas/peopleImport";
import { Refusal } from "../../common/refusal";
import type { Routes } from "../../http/routes";
import { makeFirstPasswords } from "./firstPasswords";
import { importPeople, resultOf } from "./importPeople";
import { planImport } from "./plan";
import { readPeopleFile } from "./rows";

/** This many are hashed in about a second. */
const MOST_PASSWORDS_WITHOUT_PROGRESS = 40;

/**
 * JSON may begin with spaces, so one is sent for each password that has been hashed. That shows
 * progress from whichever process does the work, and keeps a proxy from giving up on a silent call.
 */
function sendWithProgress(
  reply: FastifyReply,
  work: (afterEachHash: () => void) => Promise<ImportResult>
): FastifyReply {
  const stream = new PassThrough();
  const report = (): void => {
    if (stream.destroyed) throw new Error("The caller left before the import was made");
    stream.write(" ");
  };
  work(report).then(
    result => stream.end(reply.serialize(result)),
    (error: Error) => stream.destroy(error)
  );
  // The header stops nginx from holding the spaces back.
  return reply.type("application/json").header("x-accel-buffering", "no").send(stream);
}

export const importRoutes: Routes = (app, context) => {
  // Read as bytes, since Fastify takes text that is not UTF-8 for a request that was cut short.
  app.addContentTypeParser<Buffer>("text/csv", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(null, new TextDecoder().decode(bytes))
  );
  app.setErrorHandler((error: FastifyError) => {
    const isTooLarge = error.code === "FST_ERR_CTP_BODY_TOO_LARGE";
    throw isTooLarge ? new Refusal(413, "too_large", IMPORT_TOO_LARGE) : error;
  });

  app.post(
    "/admin/users/import",
    {
      config: { access: isSuperadmin },
      bodyLimit: IMPORT_LIMITS.bytes,
      schema: {
        summary: "Make accounts and teams from a CSV file, all or none",
        querystring: importOptionsSchema,
        body: z.string("Send the file itself as the body, with Content-Type: text/csv"),
        response: { 200: importResultSchema },
      },
    },
    async (request, reply) => {
      const { dryRun, newPasswords } = request.query;
      const file = await readPeopleFile(request.body);
      const preview = await planImport(context.db, file, newPasswords);
      if (dryRun || preview.problems.length > 0) return resultOf(preview);

      const emails = [...preview.added, ...preview.renewed].map(person => person.email);
      const carryOut = async (afterEachHash?: () => void): Promise<ImportResult> => {
        const passwords = await makeFirstPasswords(emails, afterEachHash);
        return importPeople(context, request, { file, passwords, newPasswords });
      };
      if (emails.length <= MOST_PASSWORDS_WITHOUT_PROGRESS) return carryOut();
      return sendWithProgress(reply, carryOut);
    }
  );
};
