import { useState } from "react";

/** The spinner shows for a pull only, not for the refetches that happen by themselves. */
export function usePullToRefresh(refresh: () => unknown): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      // Offline, a refetch stays pending until the connection is back.
      const patience = new Promise(resolve => setTimeout(resolve, 4000));
      void Promise.race([refresh(), patience]).finally(() => setRefreshing(false));
    },
  };
}
