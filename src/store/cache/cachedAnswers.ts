import type { QueryClient } from "@tanstack/react-query";
import type { ReadKey } from "../../api/call";
import type { CachedRecord, Stamped } from "./readOptions";

export interface CachedAnswer<Answer> extends Stamped<Answer> {
  args: ReadKey[2];
  fetchedAt: number;
}

/** Every answer that the device has to one kind of read, whatever its arguments, the newest first. */
export function cachedAnswers<Answer>(
  queries: QueryClient,
  [topic, name]: readonly [string, string, ...unknown[]]
): CachedAnswer<Answer>[] {
  return queries
    .getQueryCache()
    .findAll({ queryKey: [topic, name] })
    .flatMap(({ queryKey, state }) => {
      const { answer, editsSent = 0 } = (state.data as CachedRecord<Answer> | undefined) ?? {};
      const [, , args] = queryKey as ReadKey;
      return answer ? [{ answer, editsSent, args, fetchedAt: state.dataUpdatedAt }] : [];
    })
    .sort((a, b) => b.fetchedAt - a.fetchedAt);
}
