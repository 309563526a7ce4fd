import { isEqual } from "es-toolkit/predicate";
import { pickBy } from "es-toolkit/object";
import type { AuditFields } from "../../domain/schemas/audit";

/** The fields that differ, as they were and as they are; undefined if there are none. */
export function differences(
  before: AuditFields,
  after: AuditFields
): { before: AuditFields; after: AuditFields } | undefined {
  const differs = (_value: unknown, field: string): boolean =>
    !isEqual(before[field], after[field]);
  const changed = pickBy(after, differs);
  if (Object.keys(changed).length === 0) return undefined;
  return { before: pickBy(before, differs), after: changed };
}
