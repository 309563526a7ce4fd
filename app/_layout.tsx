import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { AppFrame } from "../src/components/shell/AppFrame";
import { ShiftWatch } from "../src/components/sync/ShiftWatch";
import { SignedInOnly } from "../src/components/sync/SignedInOnly";
import { runClock } from "../src/hooks/useNow";
import { isOpenToVisitors, useSignInRouting } from "../src/hooks/useSignInRouting";
import { watchConnection } from "../src/lib/watchConnection";
import { createQueries } from "../src/store/cache";
import { restoreSignIn, useSignIn } from "../src/store/session";

const visitorQueries = createQueries();

function guard({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return isOpenToVisitors(route.name) ? children : <SignedInOnly>{children}</SignedInOnly>;
}

function Screens(): ReactNode {
  useSignInRouting();
  return <Stack screenOptions={{ headerShown: false }} screenLayout={guard} />;
}

export default function AppRoot(): ReactNode {
  const queries = useSignIn(state => state.current?.shift.cache.queries ?? visitorQueries);
  useEffect(() => void restoreSignIn(), []);
  useEffect(watchConnection, []);
  useEffect(runClock, []);

  return (
    <QueryClientProvider client={queries}>
      <AppFrame>
        <SignedInOnly>
          <ShiftWatch />
        </SignedInOnly>
        <Screens />
      </AppFrame>
    </QueryClientProvider>
  );
}
