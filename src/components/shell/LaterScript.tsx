import { type ReactElement, useEffect } from "react";
import { create } from "zustand";
import { checkHealth } from "../../api/server";
import { useOffline } from "../../lib/connection";
import { NotLoaded } from "../ui/Loaded";
import { FormPage } from "./pages";

type Script = typeof import("./laterRoutes");

const FETCH_REST_AFTER_MS = 1500;

const useLaterRoutes = create<{ script?: Script; error: Error | null }>(() => ({
  error: null,
}));

async function fetchLaterRoutes(): Promise<void> {
  try {
    useLaterRoutes.setState({ script: await import("./laterRoutes"), error: null });
  } catch {
    useLaterRoutes.setState({
      error: new Error("Check the connection."),
    });
  }
}

/** Fetches the second script once the first screen is up, so that every page opens at once, offline too. */
export function fetchLaterRoutesSoon(): void {
  setTimeout(fetchLaterRoutes, FETCH_REST_AFTER_MS);
}

/** Draws something from the web build's second script, or a page that waits for that script. */
export function LaterScript({
  children,
}: {
  children: (script: Script) => ReactElement;
}): ReactElement {
  const { script, error } = useLaterRoutes();
  const offline = useOffline();
  useEffect(() => {
    if (!script) void fetchLaterRoutes();
  }, [script, offline]);
  if (script) return children(script);
  return (
    <FormPage title="Team Tasks">
      <NotLoaded
        query={{
          data: undefined,
          error,
          // Only a reload gets past a portal's page that stood in for the script, or an upgrade.
          refetch: () => checkHealth().then(() => location.reload(), fetchLaterRoutes),
          dataUpdatedAt: 0,
          fetchStatus: "idle",
        }}
      />
    </FormPage>
  );
}
