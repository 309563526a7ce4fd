import { setImmediate } from "node:timers/promises";
import { chunk } from "es-toolkit/array";
import { type AliasedRawBuilder, sql } from "kysely";
import type { LocalDay } from "../../domain/calendar";
import {
  OUTCOMES,
  OUTCOME_CONDITIONS,
  type Outcome,
  RESULT_SORT_KEYS,
  sumResults,
} from "../../domain/results";
import type {
  DayResults,
  Results,
  ResultsQuery,
  ResultsRow,
  TeamResults,
} from "../../domain/schemas/team";
import { lastDaysIn } from "../common/zones";
import { currentCounts } from "../counts/cache";
import { freshnessOf } from "../counts/tally";
import type { ServerContext } from "../db/context";
import { isoTime } from "../db/isoTime";
import { Stage } from "../db/tables";
import type { Viewer } from "../http/routes";
import { meets } from "../tasks/conditions";
import { BY_ASSIGNEE_AND_FINISH, peopleAmong, throughPeople } from "../tasks/sources";
import { type Branch, chooseRows, findManager, headcountOf, rollUp, rowFor } from "./rollUp";

/** A month of a whole company's work takes long to read, so other calls get a turn between batches. */
const PEOPLE_PER_BATCH = 500;

/** For each outcome, the times at which one person's tasks were finished, joined by commas. */
type FinishTimes = { id: string } & Record<Outcome, string | null>;

/** One row for each person serves the sums by person and by day, which grouping by both would not. */
async function* finishTimesOf(
  context: ServerContext,
  viewer: Viewer,
  ids: string[],
  period: { from: string; to: string }
): AsyncGenerator<FinishTimes[]> {
  const all = [{ finishedFrom: period.from, finishedTo: period.to }];
  const search = { context, viewer, all, stage: Stage.Finished };
  const timesOf = (outcome: Outcome): AliasedRawBuilder<string | null, Outcome> =>
    sql<string | null>`string_agg(cast(tasks."finishedAt" as text), ',')
      filter (where ${meets(OUTCOME_CONDITIONS[outcome], viewer.calendar)})`.as(outcome);
  for (const some of chunk(ids, PEOPLE_PER_BATCH)) {
    yield await throughPeople(search, peopleAmong(context.db, some), BY_ASSIGNEE_AND_FINISH)
      .select([sql<string>`people.id`.as("id"), ...OUTCOMES.map(timesOf)])
      .groupBy(sql`people.id`)
      .execute();
    await setImmediate();
  }
}

function blankDay({ date, from, to }: LocalDay): DayResults {
  return { date, from: isoTime(from), to: isoTime(to), ...sumResults([]) };
}

/** Adds a person's tasks to the days on which they were finished, and returns their sum. */
function addUp(row: FinishTimes, days: LocalDay[], byDay: DayResults[]): Results {
  const own = sumResults([]);
  for (const outcome of OUTCOMES) {
    const times = JSON.parse(`[${row[outcome] ?? ""}]`) as number[];
    own[outcome] = times.length;
    for (const time of times) {
      const day = byDay[days.findIndex(({ to }) => time < to)];
      if (day) day[outcome]++;
    }
  }
  return own;
}

export async function readResults(
  context: ServerContext,
  viewer: Viewer,
  query: ResultsQuery
): Promise<TeamResults> {
  const { calendar } = viewer;
  const { chart } = await currentCounts(context);
  const { manager, trail } = findManager(chart, viewer.id, query.managerId);
  const days = lastDaysIn(calendar, query.days);
  const period = { from: isoTime(days[0]?.from ?? calendar.today), to: isoTime(calendar.tomorrow) };

  const byDay = days.map(blankDay);
  const managerByDay = byDay.map(day => ({ ...day }));
  const byPerson = new Map<string, Results>();
  const ids = [...chart.selfAndBelow(manager.id)];
  for await (const rows of finishTimesOf(context, viewer, ids, period)) {
    for (const row of rows) {
      byPerson.set(row.id, addUp(row, days, row.id === manager.id ? managerByDay : byDay));
    }
  }

  const none = sumResults([]);
  const top = rollUp<Results, Results>(manager, {
    of: person => byPerson.get(person.id) ?? none,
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
    totals: top.below ?? none,
    byDay,
    headcount: headcountOf(top),
    reports: items.map(rowOn),
    next,
    ...freshnessOf([], calendar),
  };
}
