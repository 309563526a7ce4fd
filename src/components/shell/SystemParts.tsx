import { NavigationBar } from "expo-navigation-bar";
import { useSegments } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect, useState } from "react";
import { Appearance } from "react-native";
import { useRecentPage } from "../../hooks/useRecentPage";
import { isOpenToVisitors } from "../../hooks/useSignInRouting";
import { reportCrash } from "../../lib/crashReports";
import { useAppearance, useSchemeInForce } from "../../store/appearance";
import { useSignIn } from "../../store/session/signIn";
import { PALETTES } from "../../theme";

void preventAutoHideAsync();

/** Holds the splash until the first screen is the right one, in the right theme. */
function useSplashUntilReady(): void {
  const isPageSettled = useRecentPage();
  const signedIn = useSignIn(state => state.current !== null);
  const isAllowedHere = isOpenToVisitors(useSegments().join("/")) || signedIn;
  const [hasTheme, setHasTheme] = useState(false);
  // Unlike `onFinishHydration`, this also ends when the saved choice cannot be read.
  useEffect(
    () => void Promise.resolve(useAppearance.persist.rehydrate()).then(() => setHasTheme(true)),
    []
  );

  useEffect(() => {
    if (!isPageSettled || !isAllowedHere || !hasTheme) return;
    const frame = requestAnimationFrame(hide);
    return () => cancelAnimationFrame(frame);
  }, [isPageSettled, isAllowedHere, hasTheme]);
}

/** Pickers, the keyboard, the window and Android's buttons take the theme chosen in the app. */
function SystemTheme(): ReactElement {
  const choice = useAppearance(state => state.choice);
  const scheme = useSchemeInForce();
  useEffect(
    () => Appearance.setColorScheme(choice === "system" ? "unspecified" : choice),
    [choice]
  );
  useEffect(
    () => void setBackgroundColorAsync(PALETTES[scheme].canvas).catch(reportCrash),
    [scheme]
  );
  return <NavigationBar style={scheme === "dark" ? "light" : "dark"} />;
}

/** What a phone's system shows around the app. Mount it once the fonts have loaded. */
export function SystemParts(): ReactElement {
  useSplashUntilReady();
  return <SystemTheme />;
}
