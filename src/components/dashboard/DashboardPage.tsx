import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import { isSuperadmin, leadsPeople } from "../../../domain/roles";
import { mayCreateTasks } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { useCurrentTime } from "../../hooks/useClock";
import { useDashboard } from "../../hooks/useCounts";
import { useUncountedEdits } from "../../hooks/useOutbox";
import { useUserSession, useViewer } from "../../store/session/signIn";
import { WIDTH } from "../../theme";
import { AddPeople } from "../admin/AddPeople";
import { UnreadBroadcasts } from "../broadcasts/UnreadBroadcasts";
import { RoutinesButton } from "../routines/RoutinesButton";
import { TabPage } from "../shell/pages";
import { AfterFirstFrame } from "../ui/AfterFirstFrame";
import { Column, Row } from "../ui/layout";
import { Loaded } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { PageRoom, useHasColumns, useIsDesk, usePageRoom } from "../ui/room";
import { LoadingCards, Notice } from "../ui/states";
import { longDateWords } from "../ui/timeWords";
import { CountTiles } from "./CountTiles";
import { greetingFor } from "./greeting";
import { NeedsYou } from "./NeedsYou";
import { NewTaskButton } from "./NewTaskButton";
import { NextUp } from "./NextUp";
import { RunningLate } from "./RunningLate";

/** What needs this person. With room, news and decisions stand beside the tasks. */
const DashboardSections = memo(function DashboardSections(): ReactElement {
  const leads = leadsPeople(useViewer());
  const halves = useHasColumns();
  const room = usePageRoom();
  const news = (
    <>
      <UnreadBroadcasts />
      {leads && <NeedsYou />}
    </>
  );
  const tasks = (
    <>
      {leads && <RunningLate shown={halves ? 5 : 3} />}
      <NextUp />
    </>
  );
  if (!halves)
    return (
      <Column gap="xs">
        {news}
        {tasks}
      </Column>
    );
  return (
    <PageRoom value={Math.min(room, WIDTH.wide) / 2}>
      <Column gap="lg" style={styles.halves}>
        <Column gap="xs" grow>
          {leads ? news : tasks}
        </Column>
        <Column gap="xs" grow>
          {leads ? tasks : news}
        </Column>
      </Column>
    </PageRoom>
  );
});

export function DashboardPage(): ReactElement {
  const viewer = useViewer();
  const { queries } = useUserSession().cache;
  const now = useCurrentTime();
  const isDesk = useIsDesk();
  const dashboard = useDashboard();
  const uncounted = useUncountedEdits();
  return (
    <TabPage
      title="Dashboard"
      subtitle={`${greetingFor(viewer.displayName, now)} · ${longDateWords(now)}`}
      actions={mayCreateTasks(viewer) && isDesk && <RoutinesButton />}
    >
      <ScrollBody gap="md" onRefresh={() => queries.refetchQueries({ type: "active" })}>
        {isSuperadmin(viewer) && <AddPeople />}
        <Loaded query={dashboard} skeleton={<LoadingCards count={2} height={90} />}>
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
        {mayCreateTasks(viewer) && !isDesk && (
          <Row wrap>
            <View style={styles.main}>
              <NewTaskButton />
            </View>
            <RoutinesButton />
          </Row>
        )}
        <AfterFirstFrame>
          <DashboardSections />
        </AfterFirstFrame>
      </ScrollBody>
    </TabPage>
  );
}

const styles = StyleSheet.create({ halves: { flexDirection: "row" }, main: { flexGrow: 1 } });
