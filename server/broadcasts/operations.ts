import { randomUUID } from "node:crypto";
import { compact } from "es-toolkit/array";
import { sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { Broadcast, NewBroadcast } from "../../domain/schemas/broadcasts";
import type { Change } from "../db/change";
import type { Condition } from "../db/sqlParts";
import type { Tables } from "../db/tables";
import { isBelow } from "../people/lines";
import { conflict, invalid, notAllowed } from "../common/refusal";
import { readBroadcast, readBroadcastRow, toBroadcast } from "./records";

/** The teams that someone may address: those whose lead or a member is them, or under them. */
export function teamAddressableBy(actor: Actor): Condition {
  if (isSuperadmin(actor)) return sql`true`;
  return sql`(${isBelow("teams.leadUserId", actor.id, "orSelf")} or exists (
    select 1 from users as member
    where member."teamId" = teams.id and ${isBelow("member.id", actor.id, "orSelf")}))`;
}

async function addressableTeam({ tx, actor }: Change, id: string): Promise<Tables["teams"]> {
  const team = await tx
    .selectFrom("teams")
    .selectAll()
    .select(sql<boolean>`${teamAddressableBy(actor)}`.as("addressable"))
    .where("id", "=", id)
    .executeTakeFirst();
  if (!team) throw invalid("teamId", "That team does not exist");
  if (team.addressable) return team;
  throw notAllowed("You can broadcast only to your own team and the teams under you");
}

export async function createBroadcast(change: Change, fields: NewBroadcast): Promise<Broadcast> {
  const { tx, actor, now } = change;
  const { id = randomUUID(), title, body, audience, teamId = null } = fields;
  const team = teamId === null ? null : await addressableTeam(change, teamId);
  const number = change.audit({
    action: "broadcast.create",
    entityId: id,
    entityName: title,
    after: { title, body, audience, teamId, team: team && { id: team.id, name: team.name } },
  });
  const added = await tx
    .insertInto("broadcasts")
    .values({ number, id, teamId, authorId: actor.id, title, body, createdAt: now })
    .onConflict(taken => taken.column("id").doNothing())
    .executeTakeFirst();
  if (!added.numInsertedOrUpdatedRows) throw conflict("A broadcast with this id already exists");

  if (team) {
    const members = await tx
      .selectFrom("users")
      .select("id")
      .where("teamId", "=", teamId)
      .execute();
    const to = compact([actor.id, team.leadUserId, ...members.map(member => member.id)]);
    change.announce({ topic: "broadcasts", to, lineOf: [] });
  } else {
    change.announce({ topic: "broadcasts", everyone: true });
  }
  return fields.read ? markBroadcastRead(change, id) : readBroadcast(tx, actor, id);
}

/** A read mark is the reader's own bookmark, not a company record, so it is not audited. */
export async function markBroadcastRead(change: Change, id: string): Promise<Broadcast> {
  const { tx, actor, now } = change;
  const row = await readBroadcastRow(tx, actor, id);
  if (!row.read) {
    await tx
      .insertInto("broadcastReads")
      .values({ userId: actor.id, broadcastNumber: row.number, readAt: now })
      .execute();
    change.announce({ topic: "broadcasts", to: [actor.id] });
  }
  return toBroadcast({ ...row, read: true });
}
