import type { Notification } from "./schemas/notifications";

export const LIVE_PATH = "/live";

/**
 * The server beats this often, so that a client can tell a dead link from a quiet one. It can miss
 * two, reconnect, and still have an assignment within 30 s.
 */
export const BEAT_EVERY_MS = 8000;

/** The close code for a missing, expired or revoked sign-in. */
export const CLOSED_SIGNED_OUT = 4401;

/**
 * What kind of record to fetch again. `tasks` covers routines, and `people` the reporting line and
 * the caller's account. `inbox` goes only to a client that asks for it in its hello.
 */
export type Topic = "tasks" | "people" | "issues" | "broadcasts" | "inbox";

export type ServerMessage =
  | { type: "ready" }
  | { type: "beat" }
  | { type: "changed"; topics: Topic[] }
  | { type: "notification"; notification: Notification };
