import { usePathname, useUnstableGlobalHref } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { alertTray } from "../lib/alertTray";
import { openPage } from "../lib/openPage";
import { forgetPage, rememberPage, takeRecentPage } from "../store/session/recentPage";
import { useSignIn } from "../store/session/signIn";

/** Reopens the page that a person was on when the system ended the app. True once that is settled. */
export function useRecentPage(): boolean {
  const ready = useSignIn(state => state.ready);
  const owner = useSignIn(state => state.current?.userSession.owner);
  const href = useUnstableGlobalHref();
  const isAtHome = usePathname() === "/";
  const [openedByAlert] = useState(alertTray.hasTap);
  const [settled, setSettled] = useState(false);

  const reopen = useEffectEvent(async () => {
    const recent = await takeRecentPage(owner);
    // A link or an alert that opened the app says where the person wants to be.
    if (recent && recent !== href && isAtHome && !openedByAlert) openPage(recent);
  });
  useEffect(() => {
    if (ready) void reopen().finally(() => setSettled(true));
  }, [ready]);

  useEffect(() => {
    if (!settled) return;
    if (!owner) return forgetPage();
    // The system ends only an app that is out of sight.
    const changes = AppState.addEventListener("change", state =>
      state === "active" ? forgetPage() : rememberPage(owner, href)
    );
    return () => changes.remove();
  }, [settled, owner, href]);

  return settled;
}
