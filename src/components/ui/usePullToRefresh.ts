import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { usePalette } from "./themed";

/** The spinner shows for a pull only, not for the refetches that happen by themselves. */
export function usePullToRefresh(refresh: () => unknown): RefreshControlProps {
  const { brand, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    tintColor: brand,
    colors: [brand],
    progressBackgroundColor: card,
    onRefresh: () => {
      setRefreshing(true);
      // Offline, a refetch stays pending until the connection is back.
      const patience = new Promise(resolve => setTimeout(resolve, 4000));
      void Promise.race([refresh(), patience]).finally(() => setRefreshing(false));
    },
  };
}
