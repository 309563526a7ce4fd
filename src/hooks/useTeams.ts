import { useCallback } from "react";
import type { Team } from "../../domain/schemas/people";
import { containsText } from "../../domain/text";
import { broadcastCalls } from "../api/broadcasts";
import { teamCalls } from "../api/teams";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { useHeldList } from "./useHeld";
import { type PagedRead, usePagedList } from "./useServerData";

const CHOICES = {
  all: { list: teamCalls.list, held: ALWAYS_HELD.teams },
  audiences: { list: broadcastCalls.teams, held: ALWAYS_HELD.audiences },
};

/** Every team, or those that the viewer may broadcast to. */
export type TeamChoice = keyof typeof CHOICES;

/** Teams by name, offline too. */
export function useTeams(q: string, among: TeamChoice = "all"): PagedRead<Team> {
  const { list, held } = CHOICES[among];
  const search = useCallback(
    (teams: Team[]) => teams.filter(team => containsText(team.name, q)),
    [q]
  );
  return useHeldList(usePagedList(list({ q })), held, search);
}
