/**
 * The routes of the web build, which metro.config.js splits in two. The router's own
 * async routes load whatever two screens share, such as zod, up front, and open no new screen offline.
 * Here the screens that start a shift are in the first script, and all the rest follow in a second.
 */
import type { ExpoRoot } from "expo-router";
import { type ComponentProps, type ComponentType, createElement } from "react";
import { LaterScript } from "./LaterScript";

interface RouteFile {
  default: ComponentType;
}

const firstRoutes = require.context(
  "../../../app",
  true,
  /(_layout|\(auth\)\/sign-in|\(tabs\)\/(index|tasks|team)|task\/list|team\/\[id\])\.tsx$/
);
// Only the file names are used: metro.config.js points each of these imports at laterRoutes.ts.
const routeNames = require.context("../../../app", true, /\.tsx$/, "lazy").keys();

export const webRoutes = Object.assign(
  (name: string): RouteFile =>
    firstRoutes.keys().includes(name)
      ? firstRoutes(name)
      : {
          default: () => (
            <LaterScript>
              {({ everyRoute }) => createElement(everyRoute<RouteFile>(name).default)}
            </LaterScript>
          ),
        },
  { keys: () => routeNames }
) as ComponentProps<typeof ExpoRoot>["context"];
