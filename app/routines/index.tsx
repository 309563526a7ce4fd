import type { ReactElement } from "react";
import { RoutineListPage } from "../../src/components/routines/RoutineListPage";

export default function RoutinesRoute(): ReactElement {
  return <RoutineListPage />;
}
