import type { SelectQueryBuilder } from "kysely";
import type { Paged, PersonRef } from "../../domain/schemas/common";
import type { Colleague, User, UserSearch } from "../../domain/schemas/people";
import { type Sorting, readPage } from "../db/paging";
import { contains } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";
import type { Tables, UserRow } from "../db/tables";
import { notFound } from "../common/refusal";

export const BY_NAME: Sorting = { by: { "users.sortKey": "text", "users.id": "text" } };

export type NamedUserRow = UserRow & { managerName: string | null; teamName: string | null };

export function personRef(id: string | null, displayName: string | null): PersonRef | null {
  return id === null ? null : { id, displayName: displayName ?? "" };
}

export function selectUsers(db: Db): SelectQueryBuilder<Tables, "users", NamedUserRow> {
  return db
    .selectFrom("users")
    .selectAll("users")
    .select(eb => [
      eb
        .selectFrom("users as managers")
        .select("managers.displayName")
        .whereRef("managers.id", "=", "users.managerId")
        .as("managerName"),
      eb
        .selectFrom("teams")
        .select("name")
        .whereRef("teams.id", "=", "users.teamId")
        .as("teamName"),
    ]);
}

export function toColleague(row: Pick<UserRow, keyof Colleague>): Colleague {
  const { id, displayName, role, managerId, teamId } = row;
  return { id, displayName, role, managerId, teamId, active: row.active === 1 };
}

export function toUser(row: NamedUserRow): User {
  return Object.assign(toColleague(row), {
    email: row.email,
    manager: personRef(row.managerId, row.managerName),
    team: row.teamId === null ? null : { id: row.teamId, name: row.teamName ?? "" },
    pushEnabled: row.pushEnabled === 1,
    pushAssignments: row.pushAssignments === 1,
    pushReminders: row.pushReminders === 1,
    pushUpdates: row.pushUpdates === 1,
    createdAt: isoTime(row.createdAt),
  });
}

export async function findUser(db: Db, id: string): Promise<User | undefined> {
  const row = await selectUsers(db).where("users.id", "=", id).executeTakeFirst();
  return row && toUser(row);
}

export async function readUser(db: Db, id: string): Promise<User> {
  const user = await findUser(db, id);
  if (!user) throw notFound("person");
  return user;
}

export function listUsers(db: Db, search: UserSearch): Promise<Paged<User>> {
  const { q, outranks, active, teamId, managerId } = search;
  let query = selectUsers(db);
  if (q) query = query.where(contains(["nameKey", "emailKey"], q));
  if (teamId) query = query.where("teamId", "=", teamId);
  if (managerId) query = query.where("managerId", "=", managerId);
  if (outranks) query = query.where("role", "<", outranks);
  if (active !== undefined) query = query.where("active", "=", active ? 1 : 0);
  return readPage(query, BY_NAME, search, toUser);
}
