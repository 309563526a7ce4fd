import type { ReactElement } from "react";
import { TeamPage } from "../../src/components/team/TeamPage";

export default function TeamRoute(): ReactElement {
  return <TeamPage />;
}
