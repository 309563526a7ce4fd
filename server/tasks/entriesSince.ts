import { groupBy } from "es-toolkit/array";
import type { AuditEntry, AuditFields } from "../../domain/schemas/audit";
import type { PersonRef } from "../../domain/schemas/common";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import { isAmong, through } from "../db/sqlParts";
import type { TaskRow } from "../db/tables";

/** One of a task's audit entries. */
export interface TaskEntry {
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

const findEntries = prepared((db, { ids, from }: { ids: string[]; from: number }) =>
  db
    .selectFrom(through("audit", "audit_by_entity"))
    .leftJoin("users", "users.id", "audit.actorId")
    .selectAll("audit")
    .select("displayName")
    .where(isAmong("entityId", ids))
    .where("seq", ">=", from)
    .where("action", "in", ["task.create", "task.update", "task.done_after_move"])
);

/** Each task's entries, oldest first, from the revision that the author saw, that one included. */
export async function entriesSince(
  { tx, actor, deviceId, madeAt }: Change,
  tasks: TaskRow[],
  seenRevisions: Record<string, number | undefined>
): Promise<Record<string, TaskEntry[]>> {
  // Most edits follow the latest change and know of it. Its entry can then neither refuse nor date them.
  const ids = tasks
    .filter(({ id, revision, updatedAt }) => {
      const seen = seenRevisions[id];
      return seen !== undefined && (seen < revision || madeAt < updatedAt);
    })
    .map(task => task.id);
  if (ids.length === 0) return {};
  const rows = await findEntries(tx, {
    ids,
    from: Math.min(...ids.map(id => seenRevisions[id] ?? 0)),
  });
  const entries = rows
    .filter(row => row.seq >= (seenRevisions[row.entityId] ?? 0))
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
