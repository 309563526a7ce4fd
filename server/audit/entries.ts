import { sql } from "kysely";
import type { AuditEntry, AuditFields, AuditQuery } from "../../domain/schemas/audit";
import type { Paged } from "../../domain/schemas/common";
import { type Sorting, readPage } from "../db/paging";
import { contains, through } from "../db/sqlParts";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";

/** This order stays right if the clock steps. */
const LAST_WRITTEN_FIRST: Sorting = { by: { seq: "number" }, descending: true };

/** A period of the whole log can only be found by time, so it is sorted by time. */
const LATEST_TIME_FIRST: Sorting = { by: { at: "number", seq: "number" }, descending: true };

/** A search shows the entries of this many tasks, the newest that match. */
const MOST_TASKS_FOUND = 200;

function parseFields(json: string | null): AuditFields | null {
  return json === null ? null : (JSON.parse(json) as AuditFields);
}

/** Picks the index of whichever filter leaves the fewest entries. */
function indexFor({ entityId, q, source, actorId, entityType }: AuditQuery): string {
  if (entityId || q) return "audit_by_entity";
  if (source) return "audit_from_notion";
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
  // Notion acts as a Superadmin, but its changes are not that person's.
  if (filter.source) query = query.where("source", "=", sql.lit("notion"));
  else if (filter.actorId) query = query.where("source", "<>", sql.lit("notion"));
  if (filter.q) {
    const titled = db.selectFrom("tasks").select("id").where(contains("titleKey", filter.q));
    query = query.where(
      "entityId",
      "in",
      titled.orderBy("number", "desc").limit(sql.lit(MOST_TASKS_FOUND))
    );
  }
  // The condition repeats that of the partial index, so that the index can be used.
  if (index === "audit_by_type") query = query.where("entityType", "<>", sql.lit("task"));
  if (filter.from) query = query.where("at", ">=", Date.parse(filter.from));
  if (filter.to) query = query.where("at", "<=", Date.parse(filter.to));

  const sorting = index === "audit_by_time" && !isWholeLog ? LATEST_TIME_FIRST : LAST_WRITTEN_FIRST;
  return readPage(query, sorting, filter, ({ seq, deviceId, displayName, ...row }) => ({
    ...row,
    actor: { id: row.actorId, displayName: displayName ?? "" },
    before: parseFields(row.before),
    after: parseFields(row.after),
    at: isoTime(row.at),
    madeAt: isoTime(row.madeAt ?? row.at),
  }));
}
