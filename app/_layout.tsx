import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { Fragment, type ReactElement, useEffect } from "react";
import { Keyboard, Platform } from "react-native";
import { SuperadminsOnly } from "../src/components/admin/SuperadminsOnly";
import { AppFrame } from "../src/components/shell/AppFrame";
import { PageLayer } from "../src/components/shell/PageLayer";
import { BesideRail } from "../src/components/shell/SideRail";
import { SystemParts } from "../src/components/shell/SystemParts";
import { WithServer } from "../src/components/signIn/ServerChoice";
import { CrashGuard } from "../src/components/sync/CrashScreen";
import { SessionWatch } from "../src/components/sync/SessionWatch";
import { SignedInOnly } from "../src/components/sync/SignedInOnly";
import { SyncBanners } from "../src/components/sync/SyncBanners";
import { RunningClock } from "../src/hooks/useClock";
import { isOpenToVisitors, useSignInRouting } from "../src/hooks/useSignInRouting";
import { startCrashReports } from "../src/lib/crashReports";
import { watchConnection } from "../src/store/watchConnection";
import { createQueries } from "../src/store/cache/cache";
import { restoreSignIn, useSignIn } from "../src/store/session/signIn";

export { CrashScreen as ErrorBoundary } from "../src/components/sync/CrashScreen";

startCrashReports();

const visitorQueries = createQueries();

const PAGE_OPTIONS = {
  headerShown: false,
  // In a browser, any other presentation hides the page below, and its list loses its place.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

// A keyboard that outlives its field would cover the next page.
const PAGE_LISTENERS = { blur: () => Keyboard.dismiss() };

interface RoutedScreen {
  route: { name: string };
  children: ReactElement;
}

function guarded({ route, children }: RoutedScreen): ReactElement {
  const content = <CrashGuard>{children}</CrashGuard>;
  if (isOpenToVisitors(route.name)) return <WithServer>{content}</WithServer>;
  const Guard = route.name.startsWith("admin/") ? SuperadminsOnly : Fragment;
  return (
    <SignedInOnly>
      <Guard>{content}</Guard>
    </SignedInOnly>
  );
}

function layered(screen: RoutedScreen): ReactElement {
  return <PageLayer takesFocus>{guarded(screen)}</PageLayer>;
}

function SignInRouting(): null {
  useSignInRouting();
  return null;
}

export default function AppRoot(): ReactElement {
  const queries = useSignIn(state => state.current?.userSession.cache.queries ?? visitorQueries);
  useEffect(() => void restoreSignIn(), []);
  useEffect(() => watchConnection(), []);

  return (
    <QueryClientProvider client={queries}>
      <RunningClock>
        <AppFrame>
          <SignedInOnly>
            <SyncBanners />
          </SignedInOnly>
          <BesideRail>
            <Stack
              screenOptions={PAGE_OPTIONS}
              screenListeners={PAGE_LISTENERS}
              screenLayout={layered}
            />
          </BesideRail>
          <SignInRouting />
          <SystemParts />
          <SignedInOnly>
            <SessionWatch />
          </SignedInOnly>
        </AppFrame>
      </RunningClock>
    </QueryClientProvider>
  );
}
