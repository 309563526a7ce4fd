import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import type {
  NotionConfig,
  NotionDatabases,
  NotionSetup,
  Proposals,
} from "../../domain/schemas/notion";
import type { ServerCall } from "../api/http";
import { useUserSession } from "../store/session/signIn";
import { type Read, type ReadRequest, keyOf, useServerData } from "./useServerData";

const CONFIG: ReadRequest = { topic: "people", path: "/notion/config", saved: false };
const PROGRESS_EVERY_MS = 2000;
/** The server is waiting for Notion in its turn. */
const timeoutMs = 40_000;

export function useNotionConfig(): Read<NotionConfig> {
  const config = useServerData<NotionConfig>(CONFIG);
  const { refetch, fetchStatus } = config;
  const watching = config.data?.running && fetchStatus === "idle";
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(refetch, PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [watching, refetch]);
  return config;
}

/** Makes a call that answers with the settings, and shows them. */
function useConfigCall(): (call: ServerCall) => Promise<NotionConfig> {
  const { server, cache } = useUserSession();
  return async call => {
    const answer = await server.call<NotionConfig>({ ...call, timeoutMs });
    const queryKey = keyOf(CONFIG);
    await cache.queries.cancelQueries({ queryKey });
    cache.queries.setQueryData(queryKey, { answer, editsSent: 0 });
    return answer;
  };
}

export type Syncing = UseMutationResult<NotionConfig, Error, "sync" | "confirm-deleted">;

export function useSyncNow(): Syncing {
  const call = useConfigCall();
  return useMutation({ mutationFn: action => call({ method: "POST", path: `/notion/${action}` }) });
}

export function useSaveNotion(): UseMutationResult<NotionConfig, Error, NotionSetup> {
  const call = useConfigCall();
  return useMutation({ mutationFn: body => call({ method: "PUT", path: CONFIG.path, body }) });
}

export function useProposeMapping(): (databases: NotionDatabases) => Promise<Proposals> {
  const { server } = useUserSession();
  return body => server.call({ method: "POST", path: "/notion/proposal", body, timeoutMs });
}
