import { focusManager } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { POLL_EVERY_MS } from "../store/cache/cache";

interface Pollable {
  isEnabled: boolean;
  dataUpdatedAt: number;
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}

/**
 * Fetches a read again every 30 s, in case a change event was lost. A screen that is out of view
 * waits until it is shown again. `refetchInterval` would need a redraw at each change of screen.
 */
export function usePolling({ isEnabled, dataUpdatedAt, refetch }: Pollable): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return;
    let missed = false;
    function poll(): void {
      missed = !navigation.isFocused();
      if (!missed && focusManager.isFocused()) refetch({ cancelRefetch: false });
    }
    const timer = setInterval(poll, POLL_EVERY_MS);
    const stopWatching = navigation.addListener("focus", () => missed && poll());
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [isEnabled, dataUpdatedAt, refetch, navigation]);
}
