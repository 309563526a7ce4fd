import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { ZodType, core } from "zod";
import { Refusal } from "../common/refusal";
import { STORE_MOVED } from "../db/storeGuard";

export const LARGEST_BODY = 128 * 1024;
const MOST_FIELDS_NAMED = 10;

function fieldsOf(issue: core.$ZodIssue): [field: string, message: string][] {
  if (issue.code === "unrecognized_keys") {
    return issue.keys.map(key => [key.slice(0, 60), "Unknown field"]);
  }
  return [[String(issue.path[0] ?? "body"), issue.message]];
}

/** Names the field, unless the message already does. */
function sentence([field, message]: [string, string]): string {
  const named = message.toLowerCase().includes(field.toLowerCase());
  return named ? message : `${field}: ${message}`;
}

export function validatorFor(
  schema: ZodType
): (data: unknown) => { value?: unknown; error?: Error } {
  return data => {
    // A request with no body says as much as an empty object.
    const { data: value, error } = schema.safeParse(data ?? {});
    if (!error) return { value };
    const problems = error.issues.flatMap(fieldsOf).slice(0, MOST_FIELDS_NAMED);
    const fields = Object.fromEntries(problems.reverse());
    const message = Object.entries(fields).reverse().map(sentence).join(". ");
    return { error: new Refusal(400, "invalid", message, fields) };
  };
}

const STORE_TROUBLE = [
  /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/,
  // SQLite rolls back by itself on a full disk, and the failure of our rollback hides the first.
  /^cannot rollback/,
  // PostgreSQL's codes for a lost connection, a lack of resources and a shutdown.
  /^(08|53|57P)/,
  /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/,
  // The driver gives these no code.
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when)/,
];

function asRefusal(error: FastifyError): Refusal | undefined {
  const { statusCode = 500, code } = error;
  if (error instanceof Refusal) return error;
  if (code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new Refusal(413, "too_large", `The request is over ${LARGEST_BODY / 1024} KB`);
  }
  if (statusCode === 413) return new Refusal(413, "too_large", error.message);
  if (statusCode >= 500) return undefined;
  return new Refusal(statusCode, "invalid", error.message, { request: error.message });
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = asRefusal(error);
  if (refusal) {
    const { status, code, message, fields, details } = refusal;
    reply.code(status).send({ code, message, fields, ...details });
    return;
  }
  request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
  if (error.code === STORE_MOVED) {
    const message = "The server's store was moved or replaced. Ask for the server to be restarted.";
    reply.code(503).send({ code: "store_unavailable", message });
  } else if (STORE_TROUBLE.some(sign => sign.test(error.code ?? "") || sign.test(error.message))) {
    const message = "The server's database is unavailable or full. Try again in a moment.";
    reply.code(503).send({ code: "store_unavailable", message });
  } else {
    const message = "The server had a problem. Try again in a moment.";
    reply.code(500).send({ code: "server_error", message });
  }
}

const UNREADABLE: Record<string, [status: number, code: string, message: string]> = {
  HPE_HEADER_OVERFLOW: [431, "too_large", "The request's address and headers are too long"],
  ERR_HTTP_REQUEST_TIMEOUT: [408, "too_slow", "The request took too long to arrive"],
};

/** Node refuses these before there is a request to reply to. */
export function answerUnreadable(error: ConnectionError, socket: Socket): void {
  const [status, code, message] = UNREADABLE[error.code] ?? [
    400,
    "invalid",
    "The request is not valid HTTP",
  ];
  const body = JSON.stringify({ code, message });
  const head = `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nConnection: close`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${head}\r\n\r\n${body}`);
  socket.destroy();
}
