import { sortBy } from "es-toolkit/array";
import { sql } from "kysely";
import type { Colleague } from "../../domain/schemas/people";
import type { Db } from "../db/store";
import { toColleague } from "../people/users";
import type { TaskGroup, TaskGroups } from "./taskGroups";

export interface Person {
  id: string;
  user: Colleague;
  nameKey: string;
  sortKey: string;
  awayUntil: number | null;
  assigned: TaskGroup;
  /** In order of name. */
  reports: Person[];
}

/** Everyone, and who reports to whom, at one moment. */
export class OrgChart {
  private readonly subtrees = new Map<string, Map<string, Person>>();

  /** Those who are deactivated, or have been marked as away. */
  readonly perhapsAbsent: Person[];

  /** `people` is in order of name. */
  private constructor(readonly people: Map<string, Person>) {
    this.perhapsAbsent = [...people.values()].filter(
      one => !one.user.active || one.awayUntil !== null
    );
  }

  static async read(db: Db, groups: TaskGroups): Promise<OrgChart> {
    const lines = await db
      .selectFrom("lines")
      .select(["managerId", "personId"])
      .where("depth", "=", sql.lit(1))
      .execute();
    const rows = await db
      .selectFrom("users")
      .select(["id", "displayName", "nameKey", "role", "managerId", "teamId", "active"])
      .select(["sortKey", "awayUntil"])
      .execute();
    const everyone = rows.map((row): Person => {
      const { id, nameKey, sortKey, awayUntil } = row;
      const assigned = groups.assignedTo(id);
      return { id, user: toColleague(row), nameKey, sortKey, awayUntil, assigned, reports: [] };
    });
    const byName = (some: Person[]): Person[] => sortBy(some, ["sortKey", "id"]);
    const people = new Map(byName(everyone).map(person => [person.id, person]));
    for (const { managerId, personId } of lines) {
      const report = people.get(personId);
      if (report) people.get(managerId)?.reports.push(report);
    }
    for (const person of everyone) person.reports = byName(person.reports);
    return new OrgChart(people);
  }

  /** This person and everyone under them, by id. */
  selfAndBelow(id: string): Map<string, Person> {
    const person = this.people.get(id);
    if (!person) return new Map();
    const team =
      this.subtrees.get(id) ??
      new Map([
        [id, person],
        ...person.reports.flatMap(report => [...this.selfAndBelow(report.id)]),
      ]);
    this.subtrees.set(id, team);
    return team;
  }

  /** From a manager down to someone, both included. Empty if that person is not under them. */
  trail(managerId: string, toId: string): Person[] {
    const manager = this.people.get(managerId);
    if (!manager || !this.selfAndBelow(managerId).has(toId)) return [];
    if (managerId === toId) return [manager];
    const next = manager.reports.find(report => this.selfAndBelow(report.id).has(toId));
    return [manager, ...this.trail(next?.id ?? "", toId)];
  }
}
