import type { AuditEntry, AuditFields, AuditQuery } from "../../domain/schemas/audit";
import type { Paged } from "../../domain/schemas/common";
import { type Sorting, readPage } from "../db/paging";
import type { Db } from "../db/store";
import { isoTime } from "../db/isoTime";

const NEWEST_FIRST: Sorting = { by: { at: "number", seq: "number" }, descending: true };

function parseFields(json: string | null): AuditFields | null {
  return json === null ? null : (JSON.parse(json) as AuditFields);
}

export function listEntries(db: Db, filter: AuditQuery): Promise<Paged<AuditEntry>> {
  let query = db
    .selectFrom("audit")
    .leftJoin("users", "users.id", "audit.actorId")
    .selectAll("audit")
    .select("displayName");
  // The narrowest filter picks the index; `|| ''` keeps the planner from choosing a wider one.
  const given = (["entityId", "actorId", "entityType"] as const).filter(name => filter[name]);
  given.forEach((name, rank) => {
    query = query.where(eb => eb(rank ? eb(name, "||", "") : name, "=", filter[name] ?? ""));
  });
  if (filter.from) query = query.where("at", ">=", Date.parse(filter.from));
  if (filter.to) query = query.where("at", "<=", Date.parse(filter.to));

  return readPage(query, NEWEST_FIRST, filter, ({ seq, displayName, ...row }) => ({
    ...row,
    actor: { id: row.actorId, displayName: displayName ?? "" },
    before: parseFields(row.before),
    after: parseFields(row.after),
    at: isoTime(row.at),
  }));
}
