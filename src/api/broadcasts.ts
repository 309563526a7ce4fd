import type { Broadcast, NewBroadcast, UnreadSummary } from "../../domain/schemas/broadcasts";
import type { Paged } from "../../domain/schemas/common";
import type { Team } from "../../domain/schemas/people";
import { type ById, type Call, defineRead } from "./call";

export const broadcastCalls = {
  list: defineRead<Paged<Broadcast>>("broadcasts", "list", "/broadcasts"),
  one: defineRead<Broadcast, ById>("broadcasts", "one", "/broadcasts/:id"),
  unread: defineRead<UnreadSummary>("broadcasts", "unread", "/broadcasts/unread"),
  /** The teams that the caller may broadcast to. */
  teams: defineRead<Paged<Team>, { q?: string }>("people", "audiences", "/broadcasts/teams"),

  send: (body: NewBroadcast): Call<Broadcast> => ({ method: "POST", path: "/broadcasts", body }),
  markRead: (id: string): Call<Broadcast> => ({ method: "POST", path: `/broadcasts/${id}/read` }),
};
