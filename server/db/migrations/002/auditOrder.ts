import type { Ddl } from "../ddl";

/** Filtered lists of the log follow the order of writing, which a step of the clock cannot upset. */
export function orderAuditByWriting({ run }: Ddl): Promise<void> {
  return run(
    `drop index audit_by_actor`,
    `drop index audit_by_type`,
    `create index audit_by_actor on audit ("actorId", seq, at, "entityType", source)`,
    `create index audit_by_type on audit ("entityType", seq, at) where "entityType" <> 'task'`
  );
}
