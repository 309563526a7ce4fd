import type { ResultDays } from "../../domain/teamChoices";
import type { DayResults, ResultsRow, TeamResults } from "../../domain/schemas/team";
import { overviewCalls } from "../api/overview";
import { ALWAYS_HELD } from "../store/cache/alwaysHeld";
import { cachedAnswers } from "../store/cache/cachedAnswers";
import { type KnownColleague, knownColleague } from "../store/cache/knownColleague";
import { useUserSession } from "../store/session/signIn";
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
  return { ...read, data: known && withAway(id, known), dataUpdatedAt: known?.fetchedAt ?? 0 };
}

type ColleagueResults = ResultsRow & Pick<TeamResults, "from" | "to"> & { byDay?: DayResults[] };

/** Offline, their row in a team's results stands in, which does not tell the days apart. */
export function useColleagueResults(id: string, days: ResultDays): Read<ColleagueResults> {
  const { queries } = useUserSession().cache;
  const call = overviewCalls.results({ managerId: id, days, limit: 1 });
  const read = useTeamCounts(call);
  if (read.data || read.fetchStatus !== "paused") {
    return { ...read, data: read.data && { ...read.data, ...read.data.person } };
  }
  for (const { args, answer, fetchedAt } of cachedAnswers<TeamResults>(queries, call.key)) {
    const row = args.days === String(days) && answer.reports.find(({ user }) => user.id === id);
    const { from, to } = answer;
    if (row) return { ...read, data: { ...row, from, to }, dataUpdatedAt: fetchedAt };
  }
  return { ...read, data: undefined };
}
