import type { ReactElement } from "react";
import { isSuperadmin } from "../../../domain/roles";
import { mayCreateTasks } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { useDashboard } from "../../hooks/useCounts";
import { useCurrentTime } from "../../hooks/useClock";
import { useUncountedEdits } from "../../hooks/useOutbox";
import { useUserSession, useViewer } from "../../store/session/signIn";
import { AddPeople } from "../admin/AddPeople";
import { UnreadBroadcasts } from "../broadcasts/UnreadBroadcasts";
import { TabPage } from "../shell/pages";
import { Loaded } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { LoadingCards, Notice } from "../ui/states";
import { longDateWords } from "../ui/timeWords";
import { useLargeText } from "../ui/useLargeText";
import { CountTiles } from "./CountTiles";
import { greetingFor } from "./greeting";
import { NewTaskButton } from "./NewTaskButton";
import { NextUp } from "./NextUp";

export function DashboardPage(): ReactElement {
  const viewer = useViewer();
  const { queries } = useUserSession().cache;
  const now = useCurrentTime();
  const dashboard = useDashboard();
  const uncounted = useUncountedEdits();
  return (
    <TabPage
      title={useLargeText() ? "Dashboard" : greetingFor(viewer.displayName, now)}
      subtitle={longDateWords(now)}
    >
      <ScrollBody onRefresh={() => queries.refetchQueries({ type: "active" })}>
        {isSuperadmin(viewer) && <AddPeople />}
        <Loaded query={dashboard} skeleton={<LoadingCards count={2} height={100} />}>
          {counts => (
            <>
              {uncounted > 0 && (
                <Notice
                  icon="upload-cloud"
                  message={`${pluralize(uncounted, "waiting change")} not counted yet`}
                />
              )}
              <CountTiles counts={counts} />
            </>
          )}
        </Loaded>
        {mayCreateTasks(viewer) && <NewTaskButton />}
        <UnreadBroadcasts />
        <NextUp />
      </ScrollBody>
    </TabPage>
  );
}
