import { groupBy } from "es-toolkit/array";
import type { AuditEntry, AuditFields } from "../../domain/schemas/audit";
import type { PersonRef } from "../../domain/schemas/common";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import { isAmong, through } from "../db/sqlParts";
import type { TaskRow } from "../db/tables";

/** One of a task's audit entries. */
export interface AuditedChange {
  revision: number;
  action: string;
  by: PersonRef;
  source: AuditEntry["source"];
  madeAt: number;
  before: AuditFields;
  after: AuditFields;
  /** Made by the present author on the present device, who therefore knows of it. */
  own: boolean;
}

/** The revision that an edit's author saw, if they said, and the entries that can bear on the edit. */
export interface Seen {
  revision?: number;
  entries: AuditedChange[];
}

const findEntries = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom(through("audit", "audit_by_entity"))
    .leftJoin("users", "users.id", "audit.actorId")
    .selectAll("audit")
    .select("displayName")
    .where(isAmong("entityId", ids))
    .where("action", "in", ["task.create", "task.update", "task.done_after_move"])
);

/** By task id, oldest first. */
async function readEntries(
  { tx, actor, deviceId }: Change,
  ids: string[]
): Promise<Record<string, AuditedChange[]>> {
  if (ids.length === 0) return {};
  const entries = (await findEntries(tx, { ids }))
    .sort((a, b) => a.seq - b.seq)
    .map(row => ({
      taskId: row.entityId,
      revision: row.seq,
      action: row.action,
      by: { id: row.actorId, displayName: row.displayName ?? "" },
      source: row.source,
      madeAt: row.madeAt ?? row.at,
      before: JSON.parse(row.before ?? "{}") as AuditFields,
      after: JSON.parse(row.after ?? "{}") as AuditFields,
      own:
        row.source === "app" &&
        row.actorId === actor.id &&
        (!deviceId || !row.deviceId || row.deviceId === deviceId),
    }));
  return groupBy(entries, entry => entry.taskId);
}

/**
 * A revision that the task never had was lost to a restore or a failover. Nothing then shows which
 * changes its author knows of, so they are taken to have seen only the task as it was made.
 */
function survivingRevision(
  task: TaskRow,
  entries: AuditedChange[],
  seen?: number
): number | undefined {
  const isKnown = !seen || seen === task.revision || entries.some(one => one.revision === seen);
  return isKnown ? seen : task.number;
}

/** Reads what the author had seen of these tasks, and gives a way to look it up for each. */
export async function readSeen(
  change: Change,
  tasks: TaskRow[],
  seenRevisions: Record<string, number | undefined> = {}
): Promise<(task: TaskRow) => Seen> {
  // Most edits follow the latest change and know of it. Its entry can then neither refuse nor date them.
  const ids = tasks
    .filter(({ id, revision, updatedAt }) => {
      const seen = seenRevisions[id];
      return seen !== undefined && (seen !== revision || change.madeAt < updatedAt);
    })
    .map(task => task.id);
  const byTask = await readEntries(change, ids);
  return task => {
    const entries = byTask[task.id] ?? [];
    return { revision: survivingRevision(task, entries, seenRevisions[task.id]), entries };
  };
}
