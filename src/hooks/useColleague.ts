import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { type KnownColleague, knownColleague } from "../store/cache/knownColleague";
import { useUserSession } from "../store/session/signIn";
import { overviewCalls } from "../api/overview";
import { useAwayEdits } from "./useAway";
import { useTeamCounts } from "./useCounts";
import { useHeld } from "./useHeld";
import type { Read } from "./useServerData";

function useHeldColleague(id: string, wanted: boolean): KnownColleague | undefined {
  const held = useHeld(ALWAYS_HELD.assignees, wanted);
  const found = held?.answer.items.find(person => person.id === id);
  if (!held || !found) return undefined;
  const people = held.answer.items.filter(person => person.managerId === id).length;
  return { ...found, user: found, people, fetchedAt: held.fetchedAt, editsSent: held.editsSent };
}

/** The viewer or someone under them. Until the server answers, it is as the device last saw them. */
export function useColleague(id: string): Read<KnownColleague> {
  const { queries } = useUserSession().cache;
  const read = useTeamCounts(overviewCalls.overview({ managerId: id, limit: 1 }));
  const listed = knownColleague(queries, id);
  const held = useHeldColleague(id, !listed && read.fetchStatus === "paused");
  const known = read.error && !read.data ? undefined : (listed ?? held);
  const withAway = useAwayEdits(known ?? read);
  return { ...read, data: known && withAway(id, known) };
}
