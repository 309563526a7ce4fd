import { QueryClientProvider } from "@tanstack/react-query";
import { Fragment, type ReactElement, useEffect } from "react";
import { SuperadminsOnly } from "../src/components/admin/SuperadminsOnly";
import { AppFrame } from "../src/components/shell/AppFrame";
import type { RoutedScreen } from "../src/components/shell/navigatorProps";
import { PageStack } from "../src/components/shell/navigators";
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

function guarded({ route, children }: RoutedScreen): ReactElement {
  const content = <CrashGuard>{children}</CrashGuard>;
  if (isOpenToVisitors(route.name)) return content;
  const Guard = route.name.startsWith("admin/") ? SuperadminsOnly : Fragment;
  return (
    <SignedInOnly>
      <Guard>{content}</Guard>
    </SignedInOnly>
  );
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
          <SyncBanners>
            <PageStack screenLayout={guarded} />
          </SyncBanners>
          <SignInRouting />
          <SignedInOnly>
            <SessionWatch />
          </SignedInOnly>
        </AppFrame>
      </RunningClock>
    </QueryClientProvider>
  );
}
