import type { LocalDay } from "../../domain/calendar";
import { RESULT_SORT_KEYS, sumResults } from "../../domain/results";
import type {
  DayResults,
  Results,
  ResultsQuery,
  ResultsRow,
  TeamResults,
} from "../../domain/schemas/team";
import { LONGEST_RESULT_DAYS } from "../../domain/teamChoices";
import { lastDaysIn } from "../common/zones";
import { currentCounts } from "../counts/cache";
import { addFinish, dayOf } from "../counts/finishes";
import { freshnessOf } from "../counts/tally";
import type { ServerContext } from "../db/context";
import { isoTime } from "../db/isoTime";
import type { Viewer } from "../http/routes";
import { type Branch, chooseRows, findManager, headcountOf, rollUp, rowFor } from "./rollUp";

function blankDay({ date, from, to }: LocalDay): DayResults {
  return { date, from: isoTime(from), to: isoTime(to), ...sumResults([]) };
}

export async function readResults(
  context: ServerContext,
  viewer: Viewer,
  query: ResultsQuery
): Promise<TeamResults> {
  const { calendar } = viewer;
  const { chart } = await currentCounts(context);
  const { manager, trail } = findManager(chart, viewer.id, query.managerId);
  // Every period is cut from the longest, so that people's finished work is sorted into days once.
  const longest = lastDaysIn(calendar, LONGEST_RESULT_DAYS);
  const skipped = longest.length - query.days;
  const days = longest.slice(skipped);
  const period = { from: isoTime(days[0]?.from ?? calendar.today), to: isoTime(calendar.tomorrow) };

  const byDay = days.map(blankDay);
  const managerByDay = byDay.map(day => ({ ...day }));
  const top = rollUp<Results, Results>(manager, {
    of: person => {
      const own = sumResults([]);
      const theirDays = person === manager ? managerByDay : byDay;
      for (const finish of person.assigned.finishedOn(longest, calendar)) {
        const day = dayOf(finish) - skipped;
        if (day < 0) continue;
        addFinish(own, finish);
        addFinish(theirDays[day] as DayResults, finish);
      }
      return own;
    },
    sum: sumResults,
    keepsListed: own => own.done + own.cancelled > 0,
  });
  const rowOn = (branch: Branch<Results>): ResultsRow => ({
    ...rowFor(chart, branch),
    own: branch.own,
  });
  const { items, next } = chooseRows(top, query, RESULT_SORT_KEYS[query.sort]);
  return {
    ...period,
    trail,
    person: { ...rowOn(top), byDay: managerByDay },
    totals: top.below ?? sumResults([]),
    byDay,
    headcount: headcountOf(top),
    reports: items.map(rowOn),
    next,
    ...freshnessOf([], calendar),
  };
}
