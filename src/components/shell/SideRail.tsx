import { router, useSegments } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { mayCreateTasks } from "../../../domain/tasks";
import { isOpenToVisitors } from "../../hooks/useSignInRouting";
import { useSignIn, useViewer } from "../../store/session/signIn";
import { DESK, SPACE, TARGET } from "../../theme";
import { SignedInOnly } from "../sync/SignedInOnly";
import { ActionButton, IconButton } from "../ui/buttons";
import { PageRoom, useIsDesk, useWindowRoom } from "../ui/room";
import { themedStyles } from "../ui/themed";
import { useTextScale } from "../ui/typeface";
import { TabButton } from "./TabButton";
import { openTab, tabOfRoute, useViewersTabs } from "./tabs";
import { Wordmark } from "./Wordmark";

function SideRail({ width }: { width: number }): ReactElement | null {
  const styles = useStyles();
  const segments: string[] = useSegments();
  const tabs = useViewersTabs();
  const creates = mayCreateTasks(useViewer());
  const scale = useTextScale();
  const wide = width === DESK.rail;
  const NewTaskButton = wide ? ActionButton : IconButton;
  if (isOpenToVisitors(segments.join("/"))) return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.rail, !wide && styles.slim, { width: width * scale }]}
    >
      <Wordmark named={wide} />
      {creates && (
        <NewTaskButton
          kind="primary"
          icon="plus"
          label="New task"
          style={styles.newTask}
          onPress={() => router.navigate("/task/new")}
        />
      )}
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map(tab => (
          <TabButton
            key={tab.name}
            {...tab}
            across={wide}
            open={tab.name === tabOfRoute(segments)}
            onOpen={openTab}
          />
        ))}
      </View>
    </View>
  );
}

/** At a desk, the rail stands beside every page in place of the tab bar. */
export function BesideRail({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const room = useWindowRoom();
  const signedIn = useSignIn(state => state.current !== null);
  const hasRail = useIsDesk() && signedIn;
  const railWidth = room >= DESK.wideFrom ? DESK.rail : DESK.slimRail;
  return (
    <View style={styles.desk}>
      {hasRail && (
        <SignedInOnly>
          <SideRail width={railWidth} />
        </SignedInOnly>
      )}
      <PageRoom value={hasRail ? room - railWidth : room}>{children}</PageRoom>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  desk: { flex: 1, flexDirection: "row" },
  rail: {
    gap: SPACE.lg,
    padding: SPACE.md,
    borderRightWidth: 1,
    borderRightColor: palette.line,
    backgroundColor: palette.card,
  },
  slim: { alignItems: "center" },
  newTask: { minHeight: TARGET },
  tabs: { alignSelf: "stretch", gap: SPACE.xs },
}));
