import { type SelectQueryBuilder, sql } from "kysely";
import { INBOX_DAYS } from "../../domain/notifications";
import type { Actor } from "../../domain/roles";
import type { Condition } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Tables } from "../db/tables";
import { issueVisibleTo } from "../issues/scope";
import { routineVisibleTo } from "../routines/records";
import { visibleTo } from "../tasks/conditions";

/** Who is reading their notifications, and when. */
export interface Reader {
  id: string;
  now: number;
}

export function inInbox(now: number): Condition {
  return sql`notifications."createdAt" > cast(${now} as bigint) - ${sql.lit(INBOX_DAYS * 86_400_000)}`;
}

/** A person's notification rows, without those whose record is out of their sight today. */
export function notificationsOf(
  db: Db,
  person: Actor,
  only: Condition
): SelectQueryBuilder<Tables, "notifications", object> {
  return db.selectFrom("notifications").where("userId", "=", person.id).where(only)
    .where(sql<boolean>`case about
      when 'task' then (select ${visibleTo(person)} from tasks where tasks.number = subject)
      when 'issue' then (select ${issueVisibleTo(person)} from issues where issues.number = subject)
      when 'routine' then
        (select ${routineVisibleTo(person)} from routines where routines.number = subject)
      else true end`);
}
