import { type Actor, Role, ranksAtLeast } from "./roles";

export const AUDIENCES = ["all", "team"] as const;
export type Audience = (typeof AUDIENCES)[number];

export const AUDIENCE_NAMES: Record<Audience, string> = { all: "All staff", team: "One team" };

export const LONGEST_BROADCAST = 4000;

export const UNREAD_ON_DASHBOARD = 3;

export function mayBroadcast(actor: Actor): boolean {
  return ranksAtLeast(actor, Role.AreaManager);
}
