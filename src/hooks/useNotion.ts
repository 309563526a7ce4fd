import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import type {
  NotionConfig,
  NotionDatabases,
  NotionSetup,
  Proposals,
} from "../../domain/schemas/notion";
import type { Call } from "../api/call";
import { type SyncAction, notionCalls } from "../api/notion";
import { useUserSession } from "../store/session/signIn";
import { type Read, useServerData } from "./useServerData";

const PROGRESS_EVERY_MS = 2000;

export function useNotionConfig(): Read<NotionConfig> {
  const config = useServerData(notionCalls.config(), { saved: false });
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
function useConfigCall(): (call: Call<NotionConfig>) => Promise<NotionConfig> {
  const { server, cache } = useUserSession();
  return async call => {
    const answer = await server.call(call);
    const queryKey = notionCalls.config().key;
    await cache.queries.cancelQueries({ queryKey });
    cache.queries.setQueryData(queryKey, { answer, editsSent: 0 });
    return answer;
  };
}

export type Syncing = UseMutationResult<NotionConfig, Error, SyncAction>;

export function useSyncNow(): Syncing {
  const call = useConfigCall();
  return useMutation({ mutationFn: action => call(notionCalls.sync(action)) });
}

export function useSaveNotion(): UseMutationResult<NotionConfig, Error, NotionSetup> {
  const call = useConfigCall();
  return useMutation({ mutationFn: body => call(notionCalls.save(body)) });
}

export function useProposeMapping(): (databases: NotionDatabases) => Promise<Proposals> {
  const { server } = useUserSession();
  return body => server.call(notionCalls.proposeMapping(body));
}
