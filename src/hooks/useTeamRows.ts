import { useMemo, useState } from "react";
import { LIMITS } from "../../domain/limits";
import { RESULT_SORT_KEYS, sumResults } from "../../domain/results";
import type { ResultDays, ResultSort, ReportSort } from "../../domain/teamChoices";
import type { Overview, Report, ResultsRow, TeamResults } from "../../domain/schemas/team";
import { compareKeys } from "../../domain/sortKeys";
import { compareText, containsText } from "../../domain/text";
import { REPORT_SORT_KEYS, wholeLoad } from "../../domain/workload";
import type { ReadCall } from "../api/call";
import { FIRST_ROWS, type TeamArgs, overviewCalls } from "../api/overview";
import { type CachedAnswer, cachedAnswers } from "../store/cache/cachedAnswers";
import { useUserSession } from "../store/session/signIn";
import { useAwayEdits } from "./useAway";
import { useTeamCounts } from "./useCounts";
import type { PagedRead } from "./useServerData";

type Team = Overview | TeamResults;
type Row = Report | ResultsRow;
export type TeamSort = ReportSort | ResultSort;

export interface TeamChoice {
  /** Someone under the viewer. Without it, the viewer's own team. */
  managerId: string | undefined;
  /** The days of results. Without it, the work that is open now. */
  days: ResultDays | undefined;
  sort: TeamSort;
  everyone: boolean;
  /** A search always covers everyone. */
  q: string;
}

export interface TeamRows {
  team: Team | undefined;
  rows: PagedRead<{ id: string; row: Row }>;
}

/**
 * Scrolling asks for more rows from the top, and in the end for all. One answer keeps the order
 * true, where pages that were fetched at different moments would repeat or miss people.
 */
const ROW_LIMITS = [FIRST_ROWS, 100, LIMITS.page, undefined];

export function usualSort(days: ResultDays | undefined): TeamSort {
  return days ? "late" : "worst";
}

/** It leaves out whatever is usual, so that the call finds what the device always holds. */
export function teamQuery({ managerId, days, sort, everyone, q }: TeamChoice): TeamArgs {
  const flat = everyone || !!q || undefined;
  return { managerId, days, q, everyone: flat, sort: sort === usualSort(days) ? undefined : sort };
}

function sortKey(row: Row, sort: TeamSort, flat: boolean): number[] {
  if ("flag" in row) return REPORT_SORT_KEYS[sort as ReportSort](flat ? row.own : wholeLoad(row));
  const counted = row.below && !flat ? [row.own, row.below] : [row.own];
  return RESULT_SORT_KEYS[sort as ResultSort](sumResults(counted));
}

/** Searches and sorts as the server would. */
function arranged(rows: Row[], { sort, everyone, q }: TeamChoice): Row[] {
  const keyOf = (row: Row): number[] => sortKey(row, sort, everyone || !!q);
  return rows
    .filter(({ user }) => containsText(user.displayName, q))
    .sort(
      (a, b) =>
        compareKeys(keyOf(a), keyOf(b)) || compareText(a.user.displayName, b.user.displayName)
    );
}

/** Another answer about the same team and period, to show while this one loads or cannot. */
function useStandIn(call: ReadCall<Team>, wanted: boolean): CachedAnswer<Team> | undefined {
  const { queries } = useUserSession().cache;
  if (!wanted) return undefined;
  const { managerId, days, everyone, q } = call.key[2];
  const related = cachedAnswers<Team>(queries, call.key).filter(
    ({ args }) => args.managerId === managerId && args.days === days && (!args.q || args.q === q)
  );
  return (
    related.find(({ args }) => args.everyone === everyone) ??
    related.find(({ args }) => !args.everyone)
  );
}

/** A team's figures and rows, live. Offline it searches and sorts the rows that the device has. */
export function useTeamRows(choice: TeamChoice): TeamRows {
  const asked = JSON.stringify(choice);
  const [scrolled, setScrolled] = useState({ asked, step: 0 });
  const step = scrolled.asked === asked ? scrolled.step : 0;
  const args = { ...teamQuery(choice), limit: ROW_LIMITS[step] };
  const call: ReadCall<Team> = (choice.days ? overviewCalls.results : overviewCalls.overview)(args);
  const read = useTeamCounts(call);
  const standIn = useStandIn(call, !read.data && !read.error);
  const withAway = useAwayEdits(standIn ?? read);

  const team = read.data ?? standIn?.answer;
  const offline = read.fetchStatus === "paused";
  const isStandIn = !!standIn;
  const headcount = team?.headcount[args.everyone ? "everyone" : "direct"] ?? 0;
  const partial = isStandIn ? standIn.answer.reports.length < headcount : offline && !!team?.next;
  // While the server may yet answer, a part of the team would pass for the worst of it.
  const usable = !partial || offline || step > 0;

  const data = useMemo(() => {
    if (!team || !usable) return undefined;
    const rows: Row[] = isStandIn ? arranged(team.reports, choice) : team.reports;
    if (partial && rows.length === 0) return undefined;
    return rows.map(row => ({
      id: row.user.id,
      row: "flag" in row ? withAway(row.user.id, row) : row,
    }));
  }, [team, usable, partial, isStandIn, choice, withAway]);

  const hasNextPage = !!read.data?.next;
  return {
    team,
    rows: {
      ...read,
      data,
      partial,
      dataUpdatedAt: standIn?.fetchedAt ?? read.dataUpdatedAt,
      hasNextPage,
      isFetchingNextPage: isStandIn && step > 0 && !offline,
      fetchNextPage: () => hasNextPage && setScrolled({ asked, step: step + 1 }),
    },
  };
}
