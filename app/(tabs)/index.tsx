import type { ReactElement } from "react";
import { DashboardPage } from "../../src/components/dashboard/DashboardPage";

export default function DashboardRoute(): ReactElement {
  return <DashboardPage />;
}
