import type { ReactElement } from "react";
import { AdminMenuPage } from "../../src/components/admin/AdminMenuPage";

export default function AdminRoute(): ReactElement {
  return <AdminMenuPage />;
}
