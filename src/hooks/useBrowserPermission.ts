import { useQuery } from "@tanstack/react-query";

interface BrowserPermission {
  /** Null where the browser has no notifications, as on an iPhone. */
  permission: NotificationPermission | null | undefined;
  ask: () => void;
}

/** Whether the browser may show notifications. It is read again on each return, as from its settings. */
export function useBrowserPermission(): BrowserPermission {
  const { data, refetch } = useQuery({
    queryKey: ["device", "browser permission"],
    queryFn: () => window.Notification?.permission ?? null,
    refetchOnWindowFocus: "always",
  });
  return {
    permission: data,
    ask: () => void Notification.requestPermission().then(() => refetch()),
  };
}
