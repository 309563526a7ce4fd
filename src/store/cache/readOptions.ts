import {
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
  focusManager,
} from "@tanstack/react-query";
import { delay } from "es-toolkit/promise/delay";
import { LIMITS } from "../../../domain/limits";
import type { ErrorAnswer, Paged } from "../../../domain/schemas/common";
import { type ReadCall, type ReadKey, type Send, withParams } from "../../api/call";
import { type ServerError, isRejection } from "../../api/serverError";

/** An answer as it is cached, with how many edits had been sent when it was asked for. */
export interface Stamped<Answer> {
  answer: Answer;
  editsSent: number;
}

export type CachedPages<Item> = InfiniteData<Stamped<Paged<Item>>>;

/** A refusal is cached like an answer, so that an older copy cannot resurface during the next poll. */
export interface CachedRecord<Answer> extends Partial<Stamped<Answer>> {
  editsSent: number;
  refusal?: ErrorAnswer & { status: number };
}

/** The parts of a user session that a read needs. */
export interface Reader {
  server: { call: Send };
  outbox: { editsSent: () => number };
}

export async function stamp<Answer>(
  { outbox }: Reader,
  ask: () => Promise<Answer>
): Promise<Stamped<Answer>> {
  // A page asks as it opens, and must be drawn first. A phone runs no timers in the background.
  if (focusManager.isFocused()) await delay(0);
  const editsSent = outbox.editsSent();
  return { editsSent, answer: await ask() };
}

export function recordOptions<Answer>(
  reader: Reader,
  call: ReadCall<Answer>
): UseQueryOptions<CachedRecord<Answer>, ServerError> {
  return {
    queryKey: call.key,
    queryFn: () =>
      stamp(reader, () => reader.server.call(call)).catch((error: unknown) => {
        if (!isRejection(error)) throw error;
        const { status, code, message } = error;
        return { editsSent: reader.outbox.editsSent(), refusal: { status, code, message } };
      }),
  };
}

export function pagedOptions<Item>(
  reader: Reader,
  call: ReadCall<Paged<Item>>
): UseInfiniteQueryOptions<Stamped<Paged<Item>>, ServerError, CachedPages<Item>, ReadKey, string> {
  return {
    queryKey: call.key,
    initialPageParam: "",
    // Later pages are large, because every page that has been loaded is fetched again on a change.
    queryFn: ({ pageParam: after }) =>
      stamp(reader, () =>
        reader.server.call(after ? withParams(call, { after, limit: LIMITS.page }) : call)
      ),
    getNextPageParam: page => page.answer.next,
  };
}
