import type { ReactElement } from "react";
import { leadsPeople } from "../../domain/roles";
import { TabbedPages } from "../../src/components/shell/navigators";
import { TeamTabReady } from "../../src/components/team/TeamTabReady";
import { CoveredBottom } from "../../src/components/ui/pageParts";
import { useViewer } from "../../src/store/session/signIn";
import { TAB_BAR_OVERLAP } from "../../src/theme";

export default function SignedInTabs(): ReactElement {
  return (
    <CoveredBottom value={TAB_BAR_OVERLAP}>
      {leadsPeople(useViewer()) && <TeamTabReady />}
      <TabbedPages />
    </CoveredBottom>
  );
}
