import type { ReactElement } from "react";
import { TeamListPage } from "../../src/components/admin/TeamListPage";

export default function TeamsRoute(): ReactElement {
  return <TeamListPage />;
}
