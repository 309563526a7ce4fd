import type { Account } from "../../domain/schemas/people";
import { lockedUntil } from "../auth/attempts";
import { isoTime } from "../db/isoTime";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import { readUser } from "./users";

/** A person, with their lockout and with what would be left behind if they were deactivated. */
export async function readAccount(db: Db, id: string, now: number): Promise<Account> {
  const user = await readUser(db, id);
  const count = db.fn.countAll<number>().as("count");
  const unfinished = db
    .selectFrom("tasks")
    .select(count)
    .where(eb => eb("stage", "=", eb.lit(Stage.Unfinished)));
  const reports = db.selectFrom("users").select(count).where("active", "=", 1);
  const counts = await db
    .selectNoFrom([
      unfinished.where("assigneeId", "=", id).as("unfinishedTasks"),
      unfinished.where("creatorId", "=", id).where("assigneeId", "is", null).as("unassignedTasks"),
      reports.where("managerId", "=", id).as("reports"),
    ])
    .$castTo<Pick<Account, "unfinishedTasks" | "unassignedTasks" | "reports">>()
    .executeTakeFirstOrThrow();
  const teamsLed = await db
    .selectFrom("teams")
    .select(["id", "name"])
    .where("leadUserId", "=", id)
    .orderBy("sortKey")
    .execute();
  const lockEnd = await lockedUntil(db, user.email, now);
  return { ...user, ...counts, teamsLed, lockedUntil: isoTime(lockEnd) };
}
