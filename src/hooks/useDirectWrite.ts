import { useRef } from "react";
import type { Call, Send } from "../api/call";
import { newId } from "../lib/newId";
import { useUserSession } from "../store/session/signIn";

/** Writes at once, never through the outbox. Trying again after a lost answer applies it once. */
export function useDirectWrite(): Send {
  const { server, cache } = useUserSession();
  const unanswered = useRef<{ text: string; key: string }>(undefined);

  return async <Answer>(call: Call<Answer>) => {
    const text = JSON.stringify(call);
    if (unanswered.current?.text !== text) unanswered.current = { text, key: newId() };
    const headers = { "Idempotency-Key": unanswered.current.key };
    const answer = await server.call<Answer>({ ...call, headers });
    unanswered.current = undefined;
    cache.refresh("people");
    return answer;
  };
}
