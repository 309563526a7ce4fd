import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { debounce } from "es-toolkit/function/debounce";
import { AppState, type AppStateStatus } from "react-native";
import { probeServer } from "../api/server";
import { BRIEF_GAP_MS, noteOutage, noteReach, useConnection } from "../lib/connection";
import { sendSignOuts } from "./session/signOuts";

const PROBE_EVERY_MS = 3000;
const FIRST_PROBE_MS = 1500;

function probe(): void {
  if (useConnection.getState().offline && focusManager.isFocused()) probeServer();
}

function noteAppState(state: AppStateStatus): void {
  focusManager.setFocused(state !== "background");
}

/** Keeps `useConnection` up to date and tells the cache when the app sleeps. Returns how to stop. */
export function watchConnection(): () => void {
  // The first probe comes early, so that a brief gap is known to be over before it counts as an outage.
  const whileOffline = [debounce(probe, FIRST_PROBE_MS), debounce(noteOutage, BRIEF_GAP_MS)];
  const cancelTimers = (): void => whileOffline.forEach(timer => timer.cancel());
  function follow(offline: boolean): void {
    if (offline) return whileOffline.forEach(start => start());
    cancelTimers();
    sendSignOuts();
  }
  follow(useConnection.getState().offline);
  const stopFollowing = useConnection.subscribe(({ offline }, before) => {
    if (offline !== before.offline) follow(offline);
  });

  // NetInfo would otherwise probe Google, which says nothing about a server on the warehouse's LAN.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  const stopRadio = NetInfo.addEventListener(radio => {
    if (radio.isConnected === false) noteReach(false);
    else probe();
  });
  // Android can rebuild the screens while the script lives on, so the last state may be out of date.
  noteAppState(AppState.currentState);
  const waking = AppState.addEventListener("change", noteAppState);
  const probing = setInterval(probe, PROBE_EVERY_MS);

  return () => {
    stopFollowing();
    cancelTimers();
    stopRadio();
    waking.remove();
    clearInterval(probing);
  };
}
