import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { InteractionManager } from "react-native";
import { FONT_FILES } from "./src/components/shell/fontFiles";
import { fetchLaterRoutesSoon } from "./src/components/shell/LaterScript";
import { webRoutes } from "./src/components/shell/webRoutes";
import { restoreSignIn } from "./src/store/session/signIn";

// With no deadline, a list draws more rows only when the browser is idle, which it may never report.
InteractionManager.setDeadline(50);

function WebApp(): ReactElement {
  return <ExpoRoot context={webRoutes} />;
}

// The saved sign-in is read first, so that the first screen is drawn only once.
void restoreSignIn().then(() => {
  // `AppFrame` goes on without them if they fail.
  loadAsync(FONT_FILES).catch(() => {});
  registerRootComponent(WebApp);
  fetchLaterRoutesSoon();
});
