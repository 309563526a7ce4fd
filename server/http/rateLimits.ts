import rateLimit from "@fastify/rate-limit";
import type { FastifyError, FastifyRequest } from "fastify";
import { Refusal } from "../common/refusal";
import { answerError } from "./errors";
import type { Api } from "./routes";

export const REQUESTS_PER_MINUTE = 20_000;

/**
 * A whole warehouse shares one address, so those who are signed in are counted one by one, and a
 * device that keeps being turned away does not use up everyone's sign-ins.
 */
function allowanceOf({ viewer, ip, routeOptions }: FastifyRequest): string {
  return viewer?.id ?? `${routeOptions.config.access === "public" ? "public" : "refused"} ${ip}`;
}

/** Counts every request, and so also sets the error handler, where refused ones are first seen. */
export async function limitRates(app: Api): Promise<void> {
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: allowanceOf,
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
