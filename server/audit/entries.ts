import { sql } from "kysely";
import type { AuditEntry, AuditFields, AuditQuery } from "../../domain/schemas/audit";
import type { Paged } from "../../domain/schemas/common";
import { type Sorting, readPage } from "../db/paging";
import { through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";

const NEWEST_FIRST: Sorting = { by: { at: "number", seq: "number" }, descending: true };

/** This order stays right if the clock steps, but is quick only for the whole log or one record. */
const LAST_WRITTEN_FIRST: Sorting = { by: { seq: "number" }, descending: true };

function parseFields(json: string | null): AuditFields | null {
  return json === null ? null : (JSON.parse(json) as AuditFields);
}

/** Picks the index of whichever filter leaves the fewest entries. */
function indexFor({ entityId, actorId, entityType }: AuditQuery): string {
  if (entityId) return "audit_by_entity";
  if (actorId) return "audit_by_actor";
  return entityType && entityType !== "task" ? "audit_by_type" : "audit_by_time";
}

export function listEntries(db: Db, filter: AuditQuery): Promise<Paged<AuditEntry>> {
  const index = indexFor(filter);
  const isWholeLog = index === "audit_by_time" && !filter.from && !filter.to;
  let query = db
    .selectFrom(isWholeLog ? "audit" : through("audit", index))
    .leftJoin("users", "users.id", "audit.actorId")
    .selectAll("audit")
    .select("displayName");
  for (const name of ["entityId", "actorId", "entityType"] as const) {
    if (filter[name]) query = query.where(name, "=", filter[name]);
  }
  // Worded as the partial index is, so that it can be used.
  if (index === "audit_by_type") query = query.where("entityType", "<>", sql.lit("task"));
  if (filter.from) query = query.where("at", ">=", Date.parse(filter.from));
  if (filter.to) query = query.where("at", "<=", Date.parse(filter.to));

  const sorting = filter.entityId || isWholeLog ? LAST_WRITTEN_FIRST : NEWEST_FIRST;
  return readPage(query, sorting, filter, ({ seq, deviceId, displayName, ...row }) => ({
    ...row,
    actor: { id: row.actorId, displayName: displayName ?? "" },
    before: parseFields(row.before),
    after: parseFields(row.after),
    at: isoTime(row.at),
    madeAt: isoTime(row.madeAt ?? row.at),
  }));
}
