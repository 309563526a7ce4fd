/**
 * The routes of the web build, which metro.config.js splits in two. The router's own
 * async routes load whatever two screens share, such as zod, up front, and open no new screen offline.
 * Here the screens that start a shift are in the first script, and all the rest follow in a second.
 */
import type { ExpoRoot } from "expo-router";
import {
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  createElement,
  useEffect,
} from "react";
import { create } from "zustand";
import { checkHealth } from "../../api/server";
import { useOffline } from "../../lib/connection";
import { NotLoaded } from "../ui/Loaded";
import { FormPage } from "./pages";

interface RouteFile {
  default: ComponentType;
}

const FETCH_REST_AFTER_MS = 1500;

const firstRoutes = require.context(
  "../../../app",
  true,
  /(_layout|\(auth\)\/sign-in|\(tabs\)\/(index|tasks|team)|task\/list|team\/\[id\])\.tsx$/
);
// Only for its names: metro.config.js points each of its imports at laterRoutes.ts.
const routeNames = require.context("../../../app", true, /\.tsx$/, "lazy").keys();

const useLaterRoutes = create<{ fileOf?: (name: string) => RouteFile; error: Error | null }>(
  () => ({
    error: null,
  })
);

async function fetchLaterRoutes(): Promise<void> {
  try {
    useLaterRoutes.setState({ fileOf: (await import("./laterRoutes")).everyRoute, error: null });
  } catch {
    useLaterRoutes.setState({
      error: new Error("Check the connection."),
    });
  }
}

function LaterRoute({ name }: { name: string }): ReactElement {
  const { fileOf, error } = useLaterRoutes();
  const offline = useOffline();
  useEffect(() => {
    if (!fileOf) void fetchLaterRoutes();
  }, [fileOf, offline]);
  if (fileOf) return createElement(fileOf(name).default);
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

setTimeout(fetchLaterRoutes, FETCH_REST_AFTER_MS);

export const webRoutes = Object.assign(
  (name: string): RouteFile =>
    firstRoutes.keys().includes(name)
      ? firstRoutes(name)
      : { default: () => <LaterRoute name={name} /> },
  { keys: () => routeNames }
) as ComponentProps<typeof ExpoRoot>["context"];
