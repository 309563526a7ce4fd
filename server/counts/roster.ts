import { groupBy, sortBy } from "es-toolkit/array";
import { sql } from "kysely";
import type { Colleague } from "../../domain/schemas/people";
import { holdsWords, searchWords } from "../../domain/text";
import type { Db } from "../db/store";
import { toColleague } from "../people/users";

export interface Member {
  id: string;
  nameKey: string;
  user: Colleague;
}

/** Everyone, and who reports to whom, at one moment. */
export class Roster {
  private readonly subtrees = new Map<string, Set<Member>>();

  private constructor(
    /** In order of name. */
    readonly members: Map<string, Member>,
    private readonly reports: Record<string, { personId: string }[]>
  ) {}

  static async read(db: Db): Promise<Roster> {
    const direct = db
      .selectFrom("lines")
      .select(["managerId", "personId"])
      .where("depth", "=", sql.lit(1));
    const reports = groupBy(await direct.execute(), line => line.managerId);
    const rows = await db
      .selectFrom("users")
      .select(["id", "displayName", "nameKey", "role", "managerId", "teamId", "active"])
      .execute();
    const members = rows.map(row => ({ id: row.id, nameKey: row.nameKey, user: toColleague(row) }));
    return new Roster(
      new Map(sortBy(members, ["nameKey", "id"]).map(member => [member.id, member])),
      reports
    );
  }

  directReports(managerId: string): Member[] {
    return (this.reports[managerId] ?? []).flatMap(line => this.members.get(line.personId) ?? []);
  }

  subtree(managerId: string): Set<Member> {
    const known = this.subtrees.get(managerId);
    if (known) return known;
    const below = this.directReports(managerId).flatMap(report => [
      report,
      ...this.subtree(report.id),
    ]);
    const subtree = new Set(below);
    if (this.members.has(managerId)) this.subtrees.set(managerId, subtree);
    return subtree;
  }

  /** Those whose names hold the typed text, in order of name. */
  named(typed: string = ""): Member[] {
    const words = searchWords(typed);
    return [...this.members.values()].filter(member => holdsWords(member.nameKey, words));
  }

  isUnderOrSelf(personId: string | null, managerId: string): boolean {
    const member = this.members.get(personId ?? "");
    return member !== undefined && (personId === managerId || this.subtree(managerId).has(member));
  }
}
