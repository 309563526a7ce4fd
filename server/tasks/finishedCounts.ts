import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import { Stage, type Tables, type TaskRow } from "../db/tables";

type FinishedCount = Tables["finishedCounts"];

const addToCount = prepared((db, { assigneeId, creatorId, status, count }: FinishedCount) =>
  db
    .insertInto("finishedCounts")
    .values({ assigneeId, creatorId, status, count })
    .onConflict(row =>
      row
        .expression(sql`coalesce("assigneeId", ''), "creatorId", status`)
        .doUpdateSet({ count: sql`"finishedCounts".count + excluded.count` })
    )
);

/** Keeps the number of finished tasks for each assignee, creator and status. */
export async function updateFinishedCounts(
  tx: Db,
  saved: { before?: TaskRow; after: TaskRow }[]
): Promise<void> {
  const changes = new Map<string, FinishedCount>();
  const add = (task: TaskRow | undefined, step: number): void => {
    if (task?.stage !== Stage.Finished) return;
    const { assigneeId, creatorId, status } = task;
    const key = `${assigneeId} ${creatorId} ${status}`;
    const count = (changes.get(key)?.count ?? 0) + step;
    changes.set(key, { assigneeId, creatorId, status, count });
  };
  for (const { before, after } of saved) {
    add(before, -1);
    add(after, 1);
  }
  for (const change of changes.values()) if (change.count !== 0) await addToCount(tx, change);
}
