import { compact, uniq } from "es-toolkit/array";
import { through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import { whoIsAbove } from "../people/lines";
import { atStage } from "./conditions";

export type Part = "assignee" | "creator";

/** Everyone who sees a task in which this person has one of these parts. */
export async function viewersOfTasksWith(db: Db, id: string, parts: Part[]): Promise<string[]> {
  const pairs: { assigneeId: string | null; creatorId: string }[] = [];
  for (const part of parts) {
    const indexes = [
      [Stage.Unfinished, "tasks_by_revision"],
      [Stage.Finished, `finished_by_${part}_due`],
    ] as const;
    for (const [stage, index] of indexes) {
      const theirs = db.selectFrom(through("tasks", index)).where(`${part}Id`, "=", id);
      const people = theirs.where(atStage(stage)).select(["assigneeId", "creatorId"]).distinct();
      pairs.push(...(await people.execute()));
    }
  }
  if (pairs.length === 0) return [];
  const above = await whoIsAbove(db, compact(pairs.map(pair => pair.assigneeId)));
  return uniq([...above, ...pairs.map(pair => pair.creatorId)]);
}
