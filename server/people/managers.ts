import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import type { UserRow } from "../db/tables";

type Manager = Pick<UserRow, "id" | "managerId" | "active">;

const findManager = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom("users as report")
    .innerJoin("users as manager", "manager.id", "report.managerId")
    .select(["manager.id", "manager.managerId", "manager.active"])
    .where("report.id", "=", id)
);

/** The active people in a person's reporting line, nearest first. */
export async function activeManagersOf(db: Db, id: string): Promise<Manager[]> {
  const [manager] = await findManager(db, { id });
  if (!manager) return [];
  const above = manager.managerId ? await activeManagersOf(db, manager.id) : [];
  return manager.active ? [manager, ...above] : above;
}
