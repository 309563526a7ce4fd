import { compact, uniq } from "es-toolkit/array";
import { through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { Stage, type TaskRow } from "../db/tables";
import { whoIsAbove } from "../people/lines";
import { atStage } from "./conditions";

export type Part = "assignee" | "creator";

/** Everyone who sees a task in which this person has one of these parts. */
export async function viewersOfTasksWith(db: Db, id: string, parts: Part[]): Promise<string[]> {
  if (parts.length === 0) return [];
  const peopleOn = (
    index: string,
    stage: Stage,
    asOneOf: Part[]
  ): Promise<Pick<TaskRow, `${Part}Id`>[]> =>
    db
      .selectFrom(through("tasks", index))
      .select(["assigneeId", "creatorId"])
      .distinct()
      .where(atStage(stage))
      .where(eb => eb.or(asOneOf.map(part => eb(`${part}Id`, "=", id))))
      .execute();
  const pairs = await peopleOn("tasks_by_revision", Stage.Unfinished, parts);
  for (const part of parts) {
    pairs.push(...(await peopleOn(`finished_by_${part}_due`, Stage.Finished, [part])));
  }
  if (pairs.length === 0) return [];
  const above = await whoIsAbove(db, compact(pairs.map(pair => pair.assigneeId)));
  return uniq([...above, ...pairs.map(pair => pair.creatorId)]);
}
