import type { Actor } from "../../domain/roles";
import type { Away, AwayChange } from "../../domain/schemas/team";
import { invalid, notFound } from "../common/refusal";
import type { Change } from "../db/change";
import { isoTime } from "../db/isoTime";
import type { Db } from "../db/store";
import { isBelow } from "../people/lines";

/** When someone who is away returns, or null if they are not away. */
export function returnTime(
  { awayUntil }: { awayUntil: number | null },
  now: number
): number | null {
  return awayUntil !== null && awayUntil > now ? awayUntil : null;
}

export async function readAway(db: Db, viewer: Actor, id: string, now: number): Promise<Away> {
  const person = await db
    .selectFrom("users")
    .select(["displayName", "awayUntil"])
    .where("id", "=", id)
    .where(isBelow("users.id", viewer.id, "orSelf"))
    .executeTakeFirst();
  if (!person) throw notFound("person");
  return { id, displayName: person.displayName, awayUntil: isoTime(returnTime(person, now)) };
}

export async function setAway(change: Change, id: string, { until }: AwayChange): Promise<Away> {
  const { tx, actor, now } = change;
  const before = await readAway(tx, actor, id, now);
  const time = until === null ? null : Date.parse(until);
  if (time !== null && time <= now) throw invalid("until", "Choose a return time in the future");
  const awayUntil = isoTime(time);
  if (awayUntil === before.awayUntil) return before;

  await tx.updateTable("users").set({ awayUntil: time }).where("id", "=", id).execute();
  change.audit({
    action: time === null ? "user.back" : "user.away",
    entityId: id,
    entityName: before.displayName,
    before: { awayUntil: before.awayUntil },
    after: { awayUntil },
  });
  change.announce({ topic: "people", lineOf: [id] });
  change.announce({ topic: "tasks", lineOf: [id] });
  return { ...before, awayUntil };
}
