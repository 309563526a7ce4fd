import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { probeServer } from "../api/server";
import { noteReach, useConnection } from "../lib/connection";

const PROBE_EVERY_MS = 3000;

function probe(): void {
  if (useConnection.getState().offline && focusManager.isFocused()) probeServer();
}

/** Keeps `useOffline` true to life and tells the cache when the app sleeps. Returns how to stop. */
export function watchConnection(): () => void {
  // NetInfo would otherwise probe Google, which says nothing about a server on the warehouse's LAN.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  const stopRadio = NetInfo.addEventListener(radio => {
    if (radio.isConnected === false) noteReach(false);
    else probe();
  });
  const waking = AppState.addEventListener("change", state => {
    focusManager.setFocused(state !== "background");
  });
  const probing = setInterval(probe, PROBE_EVERY_MS);

  return () => {
    stopRadio();
    waking.remove();
    clearInterval(probing);
  };
}
