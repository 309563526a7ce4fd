import { randomUUID } from "node:crypto";
import { xor } from "es-toolkit/array";
import { sql } from "kysely";
import { Role, isSuperadmin } from "../../domain/roles";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import { type Condition, isAmong } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Tables, UserRow } from "../db/tables";

type Line = Tables["lines"];
type Placed = Pick<UserRow, "id" | "role" | "managerId">;

/** The person in this column is in the manager's subtree, or with `orSelf` is the manager. */
export function isBelow(column: string, managerId: string, orSelf?: "orSelf"): Condition {
  // This avoids EXISTS, which SQLite rewrites as a join that may walk the wrong index.
  const depth = sql`(select depth from lines as above
    where above."managerId" = ${managerId} and above."personId" = ${sql.ref(column)})`;
  return orSelf ? sql`${depth} is not null` : sql`${depth} > 0`;
}

const findAbove = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom("lines")
    .select("managerId as id")
    .where(isAmong("personId", ids))
    .union(db.selectFrom("users").select("id").where("role", "=", Role.Superadmin))
);

/** These people, everyone above them, and the Superadmins. */
export async function whoIsAbove(db: Db, ids: string[]): Promise<string[]> {
  return (await findAbove(db, { ids })).map(person => person.id);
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
  await tx
    .updateTable("users")
    .set({ reach: sql`(select count(*) - 1 from lines where lines."managerId" = users.id)` })
    .where(isAmong("id", managerIds))
    .execute();
}

/**
 * Redraws the reporting line for a person who is new, has another manager, or has become or stopped
 * being a Superadmin. Returns the people whose subtree gained or lost them. The store does the work
 * by itself, since reading half a company's lines would hold up everyone's calls.
 */
export async function redrawLines({ tx }: Change, person: Placed): Promise<string[]> {
  const { id } = person;
  const superadmins = sql`(select id from users where role = ${sql.lit(Role.Superadmin)})`;
  // The subtree is found through their reports' lines, which no change to the person alters.
  const branch = sql`(select id as "personId", 0 as depth from users where id = ${id}
    union all select "personId", depth + 1 from lines
    where "managerId" in (select id from users where "managerId" = ${id}))`;
  const inBranch = sql`"personId" in (select "personId" from ${branch} as branch)`;
  const insert = sql`insert into lines ("managerId", "personId", depth)`;

  const managers = await tx
    .selectFrom("users")
    .select(["id", "role", "managerId"])
    .where("role", "<", Role.SeniorPicker)
    .execute();
  const before = await tx.selectFrom("lines").selectAll().where("personId", "=", id).execute();
  const after = linesFor([person], managers);
  const wereAbove = before.map(line => line.managerId);
  const areAbove = after.map(line => line.managerId);

  const outside = [id, ...wereAbove, ...managers.filter(isSuperadmin).map(one => one.id)];
  await sql`delete from lines where "managerId" = ${id}`.execute(tx);
  await sql`delete from lines where "managerId" in (${sql.join(outside)}) and ${inBranch}`.execute(
    tx
  );

  if (isSuperadmin(person)) {
    await tx.insertInto("lines").values(after).execute();
    await sql`${insert} select superadmin.id, "personId", depth + 1
      from ${superadmins} as superadmin, lines
      where "managerId" in (select id from users where role > ${sql.lit(Role.Superadmin)}
        and ("managerId" is null or "managerId" in ${superadmins}))
      and (superadmin.id = ${id} or ${inBranch})`.execute(tx);
  } else {
    for (const { managerId, depth } of after) {
      await sql`${insert} select cast(${managerId} as text), "personId", depth + ${sql.lit(depth)}
        from ${branch} as branch`.execute(tx);
    }
  }

  const affected = xor(wereAbove, areAbove);
  await recountReach(tx, [id, ...affected]);
  return affected;
}

/** Makes these people's phones drop their copy of the tasks and fetch it again. */
export async function resetScopes(tx: Db, userIds: string[]): Promise<void> {
  await tx
    .updateTable("users")
    .set({ scopeVersion: randomUUID() })
    .where(isAmong("id", userIds))
    .execute();
}
