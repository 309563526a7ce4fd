import type { Paged, PersonRef } from "../../domain/schemas/common";
import type { Colleague } from "../../domain/schemas/people";
import type { Overview, RowChoice } from "../../domain/schemas/team";
import { holdsWords, searchWords } from "../../domain/text";
import { notFound } from "../common/refusal";
import type { OrgChart, Person } from "../counts/orgChart";
import { pageInMemory } from "../db/paging";
import { personRef } from "../people/users";

/** How one kind of numbers, such as loads or results, is read and added up. */
export interface Measure<Numbers, Own extends Numbers = Numbers> {
  of(person: Person): Own;
  sum(all: readonly Numbers[]): Numbers;
  /** Whether a deactivated person with these numbers still has a row. */
  keepsListed(own: Own): boolean;
}

/** A person with their own numbers, and those of everyone under them. */
export interface Branch<Numbers, Own extends Numbers = Numbers> {
  person: Person;
  own: Own;
  /** Null if nobody is under them. */
  below: Numbers | null;
  whole: Numbers;
  /** How many people under them have a row. */
  headcount: number;
  isListed: boolean;
  reports: Branch<Numbers, Own>[];
}

export function rollUp<Numbers, Own extends Numbers>(
  person: Person,
  measure: Measure<Numbers, Own>
): Branch<Numbers, Own> {
  const own = measure.of(person);
  const staysListed = person.user.active || measure.keepsListed(own);
  if (person.reports.length === 0) {
    return {
      person,
      own,
      below: null,
      whole: own,
      headcount: 0,
      isListed: staysListed,
      reports: [],
    };
  }
  const reports = person.reports.map(report => rollUp(report, measure));
  const below = measure.sum(reports.map(report => report.whole));
  const headcount = reports.reduce((sum, one) => sum + one.headcount + Number(one.isListed), 0);
  const whole = measure.sum([own, below]);
  return { person, own, below, whole, headcount, isListed: staysListed || headcount > 0, reports };
}

function everyoneUnder<Node extends { reports: Node[] }>(top: Node, found: Node[] = []): Node[] {
  for (const report of top.reports) {
    found.push(report);
    everyoneUnder(report, found);
  }
  return found;
}

/** The manager must be the viewer or someone under them. */
export function findManager(
  chart: OrgChart,
  viewerId: string,
  managerId: string = viewerId
): { manager: Person; trail: Colleague[] } {
  const trail = chart.trail(viewerId, managerId);
  const manager = trail.at(-1);
  if (!manager) throw notFound("person");
  return { manager, trail: trail.map(person => person.user) };
}

export function headcountOf(top: Branch<unknown>): Overview["headcount"] {
  return { direct: top.reports.filter(one => one.isListed).length, everyone: top.headcount };
}

/** In the flat list of everyone, a manager's team has rows of its own, so only their own numbers count. */
export function chooseRows<Numbers, Own extends Numbers>(
  top: Branch<Numbers, Own>,
  { everyone, q = "", limit = Infinity, after }: RowChoice,
  sortKey: (numbers: Numbers) => number[]
): Paged<Branch<Numbers, Own>> {
  const words = searchWords(q);
  const rows = (everyone ? everyoneUnder(top) : top.reports).filter(
    ({ isListed, person }) => isListed && holdsWords(person.nameKey, words)
  );
  return pageInMemory(
    rows,
    ({ person, own, whole }) => [...sortKey(everyone ? own : whole), person.sortKey, person.id],
    { limit, after }
  );
}

/** The parts that a row of the overview and a row of results have in common. */
export function rowFor<Numbers extends object>(
  chart: OrgChart,
  { person: { user }, below, headcount }: Branch<Numbers>
): { user: Colleague; manager: PersonRef | null; below: (Numbers & { people: number }) | null } {
  const manager = chart.people.get(user.managerId ?? "")?.user;
  return {
    user,
    manager: personRef(user.managerId, manager?.displayName ?? null),
    below: below && { ...below, people: headcount },
  };
}
