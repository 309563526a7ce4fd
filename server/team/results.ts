import { sql } from "kysely";
import type { LocalDay } from "../../domain/calendar";
import {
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
import { BY_ASSIGNEE_AND_FINISH, inBatches, teamOf, throughPeople } from "../tasks/sources";
import { type Branch, chooseRows, findManager, headcountOf, rollUp, rowFor } from "./rollUp";

/** The number of people in a batch, times the number of days. */
const PERSON_DAYS_PER_BATCH = 9000;

/** Each task gets the first of these outcomes that fits it, which SQL returns as its index here. */
const NARROWEST_FIRST: Outcome[] = ["late", "onTime", "cancelled", "done"];

/**
 * Each person's finished tasks, as the text "time,outcome,time,outcome". One row for each person
 * serves the sums by person and by day, and is far quicker than grouping by both.
 */
async function* finishedWork(
  context: ServerContext,
  viewer: Viewer,
  managerId: string,
  { from, to, days }: { from: string; to: string; days: number }
): AsyncGenerator<{ id: string; work: string }[]> {
  const all = [{ finishedFrom: from, finishedTo: to }];
  const cases = NARROWEST_FIRST.map(
    (outcome, place) =>
      sql`when ${meets(OUTCOME_CONDITIONS[outcome], viewer.calendar)} then ${sql.lit(`,${place}`)}`
  );
  const work = sql<string>`string_agg(tasks."finishedAt" || case ${sql.join(cases, sql` `)} end, ',')`;
  const people = teamOf(context.db, managerId);
  const search = { context, viewer, all, stage: Stage.Finished };
  const query = throughPeople(search, people, BY_ASSIGNEE_AND_FINISH)
    .select([sql<string>`people.id`.as("id"), work.as("work")])
    .groupBy(sql`people.id`);
  const size = Math.ceil(PERSON_DAYS_PER_BATCH / days);
  for await (const batch of inBatches(context.db, people, size))
    yield await context.store.readLong(query.where(batch));
}

function blankDay({ date, from, to }: LocalDay): DayResults {
  return { date, from: isoTime(from), to: isoTime(to), ...sumResults([]) };
}

function countIn(results: Results, outcome: Outcome): void {
  if (outcome === "cancelled") results.cancelled++;
  else results.done++;
  if (outcome === "late") results.late++;
  if (outcome === "onTime") results.onTime++;
}

/** Adds a person's tasks to the days on which they were finished, and returns their sum. */
function addUp(work: string, days: LocalDay[], byDay: DayResults[]): Results {
  const own = sumResults([]);
  const values = JSON.parse(`[${work}]`) as number[];
  for (let at = 0; at < values.length; at += 2) {
    const time = values[at] as number;
    const outcome = NARROWEST_FIRST[values[at + 1] as number] as Outcome;
    countIn(own, outcome);
    countIn(byDay[days.findIndex(({ to }) => time < to)] as DayResults, outcome);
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
  const asked = { ...period, days: query.days };
  for await (const rows of finishedWork(context, viewer, manager.id, asked)) {
    for (const { id, work } of rows) {
      byPerson.set(id, addUp(work, days, id === manager.id ? managerByDay : byDay));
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
