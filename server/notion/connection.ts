import { setTimeout as sleep } from "node:timers/promises";
import type { Client } from "@notionhq/client";
import type { ServerContext } from "../db/context";

const API_VERSION = "2026-03-11";
const ANSWER_WITHIN_MS = 25_000;
const LONGEST_SLEEP_MS = 10_000;
const BACK_OFF_MS = [1000, 3000, 9000];

/** A pause longer than the sync's own back-off is one that Notion asked for. */
export function isLongPause(until: number, now: number): boolean {
  return until - now > Math.max(...BACK_OFF_MS) + USUAL_PACING.gapMs;
}

export interface Pacing {
  /** The least time between one request and the next. */
  gapMs: number;
  wait(milliseconds: number, signal: AbortSignal): Promise<void>;
  /** The cron pattern on which to see whether a run is due. */
  lookEvery: string;
}

export const USUAL_PACING: Pacing = {
  // Notion allows three requests a second.
  gapMs: 340,
  wait: (time, signal) => sleep(time, undefined, { signal }),
  lookEvery: "*/5 * * * * *",
};

/** A request that failed, in plain words. The status is 0 if no answer came. */
export class NotionError extends Error {
  constructor(
    readonly status: number,
    message: string
  ) {
    super(message);
  }

  get throttled(): boolean {
    return this.status === 429 || this.status === 529;
  }

  /** Notion may have carried out the request all the same. */
  get uncertain(): boolean {
    return this.status === 0 || (this.status >= 500 && !this.throttled);
  }
}

/** Notion still takes edits, but makes no more pages in this workspace. */
export class WorkspaceFull extends NotionError {
  constructor() {
    super(
      403,
      "Notion makes no more pages, because the workspace has used the 1,000 blocks of the free plan. Existing pages still sync, and the rest follow once the plan is upgraded."
    );
  }
}

/** A `.catch` handler that turns errors with these statuses into undefined. */
export function ignoreStatuses(...statuses: number[]): (error: unknown) => undefined {
  return error => {
    if (error instanceof NotionError && statuses.includes(error.status)) return undefined;
    throw error;
  };
}

function errorMessage(status: number, detail: string): string {
  if (status === 401) return "Notion refused the server's token. Check NOTION_TOKEN.";
  if (status === 403) return `Notion does not allow the connection to do this: ${detail}`;
  if (status === 429) return "Notion asked the sync to slow down.";
  if (status >= 500) return `Notion is having trouble (error ${status}).`;
  return `Notion refused the request: ${detail}`;
}

export interface Notion {
  /** Sends one request, as soon as the rate limit allows. */
  send<Answer>(request: (client: Client) => Promise<Answer>): Promise<Answer>;
  /** After a temporary error the whole of `work` is repeated, so that a write follows a fresh read. */
  retrying<Result>(work: () => Promise<Result>): Promise<Result>;
}

export interface Connection {
  /** No request leaves this process earlier. */
  nextRequestAt: number;
  /** `check` runs before each request and during long waits, and throws to call them off. */
  open(check: () => Promise<void>): Notion;
}

export function connectionTo(
  context: ServerContext,
  pacing: Pacing,
  closing: AbortSignal
): Connection {
  const { NOTION_TOKEN: token = "", NOTION_BASE_URL: baseUrl } = context.settings;

  async function sendNow<Answer>(request: (client: Client) => Promise<Answer>): Promise<Answer> {
    // Imported on demand, so that a server without Notion does not pay for it in memory.
    const sdk = await import("@notionhq/client");
    const abort = new AbortController();
    const stop = (): void => abort.abort();
    const client = new sdk.Client({
      auth: token,
      baseUrl,
      notionVersion: API_VERSION,
      // The client's own retries cut a long Retry-After short, and skip queries.
      retry: false,
      logger: () => {},
      fetch: (url, init) => fetch(url, { ...(init as RequestInit), signal: abort.signal }),
    });
    closing.throwIfAborted();
    closing.addEventListener("abort", stop);
    const deadline = setTimeout(stop, ANSWER_WITHIN_MS);
    try {
      return await request(client);
    } catch (error) {
      closing.throwIfAborted();
      if (!sdk.isHTTPResponseError(error)) throw new NotionError(0, "Notion did not answer.");
      if (error.additional_data?.block_limit) throw new WorkspaceFull();
      const retryAfter = Number((error.headers as Headers).get("retry-after")) || 0;
      connection.nextRequestAt = Math.max(
        connection.nextRequestAt,
        context.clock() + Math.ceil(retryAfter * 1000)
      );
      const detail = error.message.replaceAll(token, "…").slice(0, 300);
      throw new NotionError(error.status, errorMessage(error.status, detail));
    } finally {
      clearTimeout(deadline);
      closing.removeEventListener("abort", stop);
    }
  }

  const connection: Connection = {
    nextRequestAt: 0,
    open: check => ({
      async send(request) {
        await check();
        const at = Math.max(context.clock(), connection.nextRequestAt);
        connection.nextRequestAt = at + pacing.gapMs;
        for (let left = at - context.clock(); left > 0; left -= LONGEST_SLEEP_MS) {
          await pacing.wait(Math.min(left, LONGEST_SLEEP_MS), closing);
          await check();
        }
        return sendNow(request);
      },
      async retrying(work) {
        for (const pause of BACK_OFF_MS) {
          try {
            return await work();
          } catch (error) {
            if (!(error instanceof NotionError)) throw error;
            if (!error.uncertain && !error.throttled && error.status !== 409) throw error;
            connection.nextRequestAt = Math.max(connection.nextRequestAt, context.clock() + pause);
          }
        }
        return work();
      },
    }),
  };
  return connection;
}
