import type { AuditEntry, AuditQuery } from "../../domain/schemas/audit";
import type { Paged } from "../../domain/schemas/common";
import { defineRead } from "./call";

export type AuditFilter = Omit<AuditQuery, "limit" | "after">;

export const auditCalls = {
  list: defineRead<Paged<AuditEntry>, AuditFilter>("people", "audit", "/audit"),
};
