import type { ReactElement } from "react";
import { AuditLogPage } from "../../src/components/admin/AuditLogPage";

export default function AuditRoute(): ReactElement {
  return <AuditLogPage />;
}
