import type { Session } from "../../domain/schemas/auth";
import { authCalls } from "./auth";
import type { Call, Send } from "./call";
import { ServerError, isUnanswered } from "./serverError";

/** Calls the server as one person. It holds that person's tokens and never anyone else's. */
export interface SignedInServer {
  call: Send;
  session: () => Session;
  /** Trades the refresh token for new tokens. Everyone who asks meanwhile shares the one call. */
  renew: () => Promise<void>;
  /** From now on nothing is sent, and a refresh that is still on its way is ignored. */
  close: () => void;
}

export interface SignInEvents {
  onRenewed: (session: Session) => void;
  onRefused: (refusal: ServerError) => void;
}

function hasStatus(error: unknown, ...statuses: number[]): error is ServerError {
  return error instanceof ServerError && statuses.includes(error.status);
}

export function signedInAs(first: Session, caller: Send, events: SignInEvents): SignedInServer {
  let session = first;
  let renewal: Promise<void> | undefined;
  let closed = false;

  async function send<Answer>(call: Call<Answer>): Promise<Answer> {
    if (closed) throw new ServerError(401, { code: "signed_out", message: "You are signed out." });
    const headers = { ...call.headers, Authorization: `Bearer ${session.accessToken}` };
    return caller<Answer>({ ...call, headers });
  }

  async function tradeRefreshToken(): Promise<void> {
    try {
      session = await caller(authCalls.refresh(session.refreshToken));
      if (!closed) events.onRenewed(session);
    } catch (error) {
      if (!closed && hasStatus(error, 401, 403)) {
        closed = true;
        events.onRefused(error);
      }
      throw error;
    } finally {
      renewal = undefined;
    }
  }

  const renew = (): Promise<void> => (renewal ??= tradeRefreshToken());

  async function call<Answer>(request: Call<Answer>): Promise<Answer> {
    const sentWith = session;
    try {
      return await send<Answer>(request);
    } catch (error) {
      if (closed || !hasStatus(error, 401)) throw error;
      if (session === sentWith) {
        // If the refresh is refused with 403, this call still fails with 401, so its edit stays queued.
        await renew().catch((failure: unknown) => {
          throw isUnanswered(failure) ? failure : error;
        });
      }
      return send<Answer>(request);
    }
  }

  return {
    call,
    renew,
    session: () => session,
    close: () => {
      closed = true;
    },
  };
}
