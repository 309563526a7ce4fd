import { type SelectQueryBuilder, sql } from "kysely";
import { UNREAD_ON_DASHBOARD } from "../../domain/broadcasts";
import { type Actor, isSuperadmin } from "../../domain/roles";
import type { Broadcast, UnreadSummary } from "../../domain/schemas/broadcasts";
import type { Paged, Paging } from "../../domain/schemas/common";
import { type Sorting, readPage } from "../db/paging";
import type { Condition } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import type { Tables } from "../db/tables";
import { notFound } from "../common/refusal";
import type { BroadcastRow } from "../db/tables/broadcasts";

const NEWEST_FIRST: Sorting = { by: { number: "number" }, descending: true };

type SeenRow = BroadcastRow & { authorName: string; teamName: string; read: boolean | 0 | 1 };

/** A team's broadcast is for its members, its lead, the author and Superadmins. */
function addressedTo(viewer: Actor): Condition {
  if (isSuperadmin(viewer)) return sql`true`;
  return sql`("teamId" is null or "authorId" = ${viewer.id} or "teamId" in (
    select users."teamId" from users where users.id = ${viewer.id}
    union all select teams.id from teams where "leadUserId" = ${viewer.id}))`;
}

/** What was sent before a person's account was made counts as read. */
function readBy(viewer: Actor): Condition {
  return sql`(broadcasts."createdAt" < (select "createdAt" from users where id = ${viewer.id})
    or exists (select 1 from "broadcastReads"
      where "userId" = ${viewer.id} and "broadcastNumber" = broadcasts.number))`;
}

function selectSeen(db: Db, viewer: Actor): SelectQueryBuilder<Tables, "broadcasts", SeenRow> {
  return db
    .selectFrom("broadcasts")
    .selectAll()
    .select([
      sql<string>`(select "displayName" from users where id = "authorId")`.as("authorName"),
      sql<string>`(select name from teams where id = "teamId")`.as("teamName"),
      sql<boolean>`${readBy(viewer)}`.as("read"),
    ])
    .where(addressedTo(viewer));
}

export function toBroadcast({ number, authorName, teamName, ...row }: SeenRow): Broadcast {
  return {
    ...row,
    audience: row.teamId === null ? "all" : "team",
    team: row.teamId === null ? null : { id: row.teamId, name: teamName },
    author: { id: row.authorId, displayName: authorName },
    createdAt: isoTime(row.createdAt),
    read: Boolean(row.read),
  };
}

export async function readBroadcastRow(db: Db, viewer: Actor, id: string): Promise<SeenRow> {
  const row = await selectSeen(db, viewer).where("id", "=", id).executeTakeFirst();
  if (!row) throw notFound("broadcast");
  return row;
}

export async function readBroadcast(db: Db, viewer: Actor, id: string): Promise<Broadcast> {
  return toBroadcast(await readBroadcastRow(db, viewer, id));
}

export function listBroadcasts(db: Db, viewer: Actor, paging: Paging): Promise<Paged<Broadcast>> {
  return readPage(selectSeen(db, viewer), NEWEST_FIRST, paging, toBroadcast);
}

export async function summariseUnread(db: Db, viewer: Actor): Promise<UnreadSummary> {
  const unread = selectSeen(db, viewer).where(eb => eb.not(readBy(viewer)));
  const { count } = await unread
    .clearSelect()
    .select(eb => eb.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  // The limit is no higher than the unread count, so that the search stops at the last one.
  const wanted = Math.min(count, UNREAD_ON_DASHBOARD);
  const newest = unread.orderBy("number", "desc").limit(sql.lit(wanted));
  return { count, latest: (await newest.execute()).map(toBroadcast) };
}
