import { randomUUID } from "node:crypto";
import { chunk, differenceBy, groupBy, uniq } from "es-toolkit/array";
import { sql } from "kysely";
import { Role, isSuperadmin } from "../../domain/roles";
import { type Change, insertAll } from "../db/change";
import type { Condition } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Tables, UserRow } from "../db/tables";

type Line = Tables["lines"];
type Placed = Pick<UserRow, "id" | "role" | "managerId">;

/** The person in this column is in the manager's subtree, or with `orSelf` is the manager. */
export function isBelow(column: string, managerId: string, orSelf?: "orSelf"): Condition {
  // A scalar, since SQLite rewrites EXISTS as a join and may then walk the wrong index.
  const depth = sql`(select depth from lines as above
    where above."managerId" = ${managerId} and above."personId" = ${sql.ref(column)})`;
  return orSelf ? sql`${depth} is not null` : sql`${depth} > 0`;
}

/** The rows of `lines` for these people, given everyone's place. */
export function linesFor(people: Placed[], everyone: Placed[]): Line[] {
  const byId = new Map(everyone.map(person => [person.id, person]));
  const superadmins = everyone.filter(isSuperadmin);
  return people.flatMap(person => {
    const chain: Placed[] = [];
    let link: Placed | undefined = person;
    for (; link && !isSuperadmin(link); link = byId.get(link.managerId ?? "")) chain.push(link);
    const top = isSuperadmin(person) ? [person] : superadmins;
    return [
      ...chain.map(({ id }, depth) => ({ managerId: id, personId: person.id, depth })),
      ...top.map(({ id }) => ({ managerId: id, personId: person.id, depth: chain.length })),
    ];
  });
}

export async function recountReach(tx: Db, managerIds: string[]): Promise<void> {
  for (const some of chunk(managerIds, 500)) {
    await tx
      .updateTable("users")
      .set({ reach: sql`(select count(*) - 1 from lines where lines."managerId" = users.id)` })
      .where("id", "in", some)
      .execute();
  }
}

/**
 * Redraws the reporting line for a person and their subtree, or for everyone when the set of
 * Superadmins has changed. Returns the people whose subtree gained or lost somebody.
 */
export async function redrawLines({ tx }: Change, root: string | "everyone"): Promise<string[]> {
  const subtree = tx.selectFrom("lines").select("personId").where("managerId", "=", root);
  const redrawn = (column: string): Condition =>
    root === "everyone" ? sql`true` : sql`${sql.ref(column)} in ${subtree}`;
  const places = tx.selectFrom("users").select(["id", "role", "managerId"]);
  const people = await places.where(eb => eb.or([redrawn("id"), eb("id", "=", root)])).execute();
  const managers = await places.where("role", "<", Role.SeniorPicker).execute();

  const before = await tx.selectFrom("lines").selectAll().where(redrawn("personId")).execute();
  const after = linesFor(people, managers);
  const pair = (line: Line): string => line.managerId + line.personId;
  const whole = (line: Line): string => pair(line) + line.depth;

  const stale = groupBy(differenceBy(before, after, whole), line => line.managerId);
  for (const [managerId, lines] of Object.entries(stale)) {
    for (const some of chunk(
      lines.map(line => line.personId),
      500
    )) {
      await tx
        .deleteFrom("lines")
        .where("managerId", "=", managerId)
        .where("personId", "in", some)
        .execute();
    }
  }
  await insertAll(tx, "lines", differenceBy(after, before, whole));

  const moved = [...differenceBy(before, after, pair), ...differenceBy(after, before, pair)];
  const affected = uniq(moved.map(line => line.managerId));
  await recountReach(tx, affected);
  return affected;
}

/** Makes these people's phones drop their copy of the tasks and fetch it again. */
export async function resetScopes(tx: Db, userIds: string[]): Promise<void> {
  for (const some of chunk(userIds, 500)) {
    await tx
      .updateTable("users")
      .set({ scopeVersion: randomUUID() })
      .where("id", "in", some)
      .execute();
  }
}
