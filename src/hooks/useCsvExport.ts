import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { lastDays } from "../../domain/calendar";
import type { Call } from "../api/call";
import { isUnanswered } from "../api/serverError";
import { discardSaved, saveCsv } from "../lib/documents";
import { useUserSession } from "../store/session/signIn";
import { showToast } from "../store/toasts";
import { useCurrentTime } from "./useClock";

/** Decoding the answer drops this mark, and without it Excel misreads accents. */
const BYTE_ORDER_MARK = "\uFEFF";
const EXPORT_TIMEOUT_MS = 300_000;

/** Fetches a CSV file, and downloads it in a browser or shares it from a phone. */
export function useCsvExport(name: string): { save: (call: Call<string>) => void; busy: boolean } {
  const { server } = useUserSession();
  const fileName = `${name}-${lastDays(1, useCurrentTime())[0]?.date}.csv`;
  const { mutate, isPending, isIdle } = useMutation({
    async mutationFn(call: Call<string>) {
      const text = await server.call({ ...call, timeoutMs: EXPORT_TIMEOUT_MS });
      await saveCsv(fileName, text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text);
    },
    onError(error) {
      const reason = isUnanswered(error) ? "It needs a connection." : error.message;
      showToast({ tone: "danger", message: `Could not export. ${reason}` });
    },
  });
  // The next person on a shared handheld must not find the file.
  useEffect(() => (isIdle ? undefined : () => discardSaved(fileName)), [isIdle, fileName]);
  return { save: mutate, busy: isPending };
}
