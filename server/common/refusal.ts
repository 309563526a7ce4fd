import { ACCOUNT_DISABLED_MESSAGE, ErrorCode } from "../../domain/errors";

/** A request that the server understood and will not carry out. The message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
    /** More members of the answer, which the route declares in its schema. */
    readonly details?: object
  ) {
    super(message);
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, "invalid", message, { [field]: message });
}

export function notSignedIn(): Refusal {
  return new Refusal(401, "not_signed_in", "Sign in to continue");
}

export function accountDisabled(): Refusal {
  return new Refusal(403, ErrorCode.AccountDisabled, ACCOUNT_DISABLED_MESSAGE);
}

export function notAllowed(message: string): Refusal {
  return new Refusal(403, "not_allowed", message);
}

/** Also the answer for what is out of scope, so that the two cannot be told apart. */
export function notFound(what: string, fields?: Record<string, string>): Refusal {
  return new Refusal(404, "not_found", `This ${what} does not exist, or you cannot see it`, fields);
}

export function conflict(message: string, fields?: Record<string, string>): Refusal {
  return new Refusal(409, "conflict", message, fields);
}
