import type { Clash, EditRefusal } from "../../domain/schemas/clashes";

const TRY_LATER = [401, 408, 429];

/** Every failed call ends in one of these. Its message is fit to show. */
export class ServerError extends Error {
  /** 0 when nothing came back, or what came back was not from our server. */
  readonly status: number;
  readonly code: string;
  /** For a 400, the message for each field at fault. */
  readonly fields: Record<string, string>;
  /** For an edit that crossed another: the task as it is now, and who changed what. */
  readonly clash?: Clash;

  constructor(status: number, answer: EditRefusal) {
    super(answer.message);
    this.name = "ServerError";
    this.status = status;
    this.code = answer.code;
    this.fields = answer.fields ?? {};
    this.clash = answer.clash;
  }
}

export function noAnswer(
  message: string = "Can't reach the server. Check your connection and try again."
): ServerError {
  return new ServerError(0, { code: "unreachable", message });
}

/** Counts as a rejection, since no retry can bring the file back. */
export function photoGone(): ServerError {
  return new ServerError(410, { code: "gone", message: "The photo is no longer on this device." });
}

export function isUnanswered(error: unknown): error is ServerError {
  return error instanceof ServerError && error.status === 0;
}

/** The server has said no, and asking again would not change its mind. */
export function isRejection(error: unknown): error is ServerError {
  return (
    error instanceof ServerError &&
    error.status >= 400 &&
    error.status < 500 &&
    !TRY_LATER.includes(error.status)
  );
}
