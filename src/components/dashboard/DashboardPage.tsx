import { router } from "expo-router";
import type { ReactElement } from "react";
import { mayCreateTasks } from "../../../domain/tasks";
import { countOf } from "../../../domain/text";
import { useDashboard } from "../../hooks/useCounts";
import { useNow } from "../../hooks/useNow";
import { useUncountedEdits } from "../../hooks/useOutbox";
import { useShift, useViewer } from "../../store/session";
import { TabPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { Loaded } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { LoadingCards, Notice } from "../ui/states";
import { CountTiles } from "./CountTiles";
import { greetingFor, longDateWords } from "./greeting";
import { NextUp } from "./NextUp";

export function DashboardPage(): ReactElement {
  const viewer = useViewer();
  const { queries } = useShift().cache;
  const now = useNow();
  const dashboard = useDashboard();
  const uncounted = useUncountedEdits();
  return (
    <TabPage title={greetingFor(viewer.displayName, now)} subtitle={longDateWords(now)}>
      <ScrollBody onRefresh={() => queries.refetchQueries({ type: "active" })}>
        <Loaded query={dashboard} skeleton={<LoadingCards count={2} height={100} />}>
          {counts => (
            <>
              {uncounted > 0 && (
                <Notice
                  icon="upload-cloud"
                  message={`These counts do not include ${countOf(uncounted, "waiting edit")} yet.`}
                />
              )}
              <CountTiles counts={counts} />
            </>
          )}
        </Loaded>
        {mayCreateTasks(viewer) && (
          <ActionButton icon="plus" label="New task" onPress={() => router.push("/task/new")} />
        )}
        <NextUp />
      </ScrollBody>
    </TabPage>
  );
}
