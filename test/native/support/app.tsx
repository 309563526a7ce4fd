import { setTimeout as pause } from "node:timers/promises";
import { act, cleanup, render, waitFor } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { store as routerStore } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { useConnection } from "../../../src/lib/connection";
import { connectionService } from "../../../src/lib/connectionService";
import { useServerAddress } from "../../../src/lib/serverAddress";
import { tokenStore } from "../../../src/lib/tokenStore";
import { isWaiting } from "../../../src/store/outbox/edits";
import { useSignIn } from "../../../src/store/session/signIn";
import { clearToasts } from "../../../src/store/toasts";
import { serveOverWifi } from "../../client/serverOverWifi";
import { signIn } from "../../support/client";
import { phone } from "./phone";

export { phone };

/** Call once at the top of a test file. Each test gets a wiped phone, and the site of `serveOverWifi`. */
export function setUpSite(serverOptions) {
  const site = serveOverWifi(globalThis, () => killApp().then(phone.wipe), serverOptions);
  beforeAll(() => void (process.env.EXPO_PUBLIC_API_URL = site.wifi.url));
  return site;
}

/**
 * Renders the whole app at `path`. With `as`, the phone already holds that person's sign-in.
 * `routes` adds or replaces route files, such as `{ "probe": Component }`.
 */
export async function openApp(path = "/", { as, routes = {} } = {}) {
  if (as) {
    const { session } = await signIn(process.env.EXPO_PUBLIC_API_URL, as);
    tokenStore.write(JSON.stringify(session));
  }
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  render(
    <ExpoRoot context={getMockContext({ appDir: "app", overrides: routes })} location={path} />
  );
  await waitFor(() => expect(useSignIn.getState().ready).toBe(true));
}

/** As when the system ends the app: memory is lost, and `phone` keeps the rest. */
export async function killApp() {
  const { locked } = phone;
  phone.locked = false;
  cleanup();
  await useSignIn.getState().current?.userSession.pause();
  await connectionService.stop();
  phone.listeners.appState.clear();
  phone.dueTimers.clear();
  useSignIn.setState(useSignIn.getInitialState());
  useServerAddress.setState(useServerAddress.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  clearToasts();
  phone.locked = locked;
}

export function currentUserSession() {
  return useSignIn.getState().current?.userSession;
}

/** The route on show, with its query. */
export function currentPath() {
  return routerStore.getRouteInfo().pathnameWithParams;
}

export function goTo(path) {
  return act(async () => router.navigate(path));
}

/** Waits until the server has answered every queued edit. */
export function outboxDrained() {
  return waitFor(() =>
    expect(currentUserSession().outbox.store.getState().entries.filter(isWaiting)).toEqual([])
  );
}

/** Like `waitFor`, but on the test's own timers, which go on while the phone is in a pocket. */
export async function until(check, triesLeft = 600) {
  try {
    return await check();
  } catch (failure) {
    if (triesLeft === 0) throw failure;
    await pause(50);
    return until(check, triesLeft - 1);
  }
}
