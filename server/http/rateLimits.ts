import rateLimit, { type FastifyRateLimitStore } from "@fastify/rate-limit";
import type { FastifyError, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { Refusal } from "../common/refusal";
import { answerError } from "./errors";
import type { Api } from "./routes";

export const REQUESTS_PER_MINUTE = 20_000;

const WINDOW_MS = 60_000;

type Counted = (error: null, result: { current: number; ttl: number }) => void;

/** The library's own counter would keep a window open for as long as the clock had stepped back. */
class RequestCounts implements FastifyRateLimitStore {
  private readonly windows = new LRUCache<string, { start: number; count: number }>({ max: 5000 });

  incr(key: string, done: Counted): void {
    const now = Date.now();
    let window = this.windows.get(key);
    if (!window || now < window.start || now >= window.start + WINDOW_MS) {
      this.windows.set(key, (window = { start: now, count: 0 }));
    }
    done(null, { current: ++window.count, ttl: window.start + WINDOW_MS - now });
  }

  child(): RequestCounts {
    return new RequestCounts();
  }
}

/**
 * A whole warehouse shares one address, so those who are signed in are counted one by one, and a
 * device that keeps being turned away does not use up everyone's sign-ins.
 */
function counterKey(request: FastifyRequest): string {
  if (request.viewer) return request.viewer.id;
  return `${request.routeOptions.config.access === "public" ? "public" : "refused"} ${request.ip}`;
}

/** Also sets the error handler, because a request refused by an earlier hook is counted there. */
export async function limitRates(app: Api): Promise<void> {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: WINDOW_MS,
    store: RequestCounts,
    keyGenerator: counterKey,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, "too_often", `Too many requests. Try again in ${after}.`),
  });
  const countOnce = app.rateLimit().bind(app);
  app.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const answer = await countOnce(request, reply).then(
      () => error,
      (tooOften: FastifyError) => tooOften
    );
    answerError(answer, request, reply);
    return reply;
  });
}
