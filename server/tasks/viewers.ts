import { compact, uniq } from "es-toolkit/array";
import { through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage, type TaskRow } from "../db/tables";
import { whoIsAbove } from "../people/lines";
import { atStage } from "./conditions";
import { indexBy } from "./sources";

export type Part = "assignee" | "creator";

/** Everyone who sees a task in which this person has one of these parts. */
export async function viewersOfTasksWith(db: Db, id: string, parts: Part[]): Promise<string[]> {
  const pairs: Pick<TaskRow, `${Part}Id`>[][] = [];
  for (const part of parts) {
    for (const stage of [Stage.Unfinished, Stage.Finished]) {
      const found = db
        .selectFrom(through("tasks", indexBy(part, stage, "due")))
        .select(["assigneeId", "creatorId"])
        .distinct()
        .where(atStage(stage))
        .where(`${part}Id`, "=", id);
      pairs.push(await found.execute());
    }
  }
  const tasks = pairs.flat();
  if (tasks.length === 0) return [];
  const above = await whoIsAbove(db, compact(tasks.map(task => task.assigneeId)));
  return uniq([...above, ...tasks.map(task => task.creatorId)]);
}
