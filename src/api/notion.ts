import type {
  NotionConfig,
  NotionDatabases,
  NotionSetup,
  Proposals,
} from "../../domain/schemas/notion";
import { type Call, defineRead } from "./call";

/** These calls take longer than most, because the server is waiting for Notion. */
const timeoutMs = 40_000;

export type SyncAction = "sync" | "confirm-deleted";

export const notionCalls = {
  config: defineRead<NotionConfig>("people", "notion", "/notion/config"),
  save: (body: NotionSetup): Call<NotionConfig> => ({
    method: "PUT",
    path: "/notion/config",
    body,
    timeoutMs,
  }),
  proposeMapping: (body: NotionDatabases): Call<Proposals> => ({
    method: "POST",
    path: "/notion/proposal",
    body,
    timeoutMs,
  }),
  sync: (action: SyncAction): Call<NotionConfig> => ({
    method: "POST",
    path: `/notion/${action}`,
    timeoutMs,
  }),
};
