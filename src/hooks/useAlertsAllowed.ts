import { useQuery } from "@tanstack/react-query";
import { alertTray } from "../lib/alertTray";

/** Whether the system lets the app ring. It is asked again on each return, as from Settings. */
export function useAlertsAllowed(): boolean {
  const { data = true } = useQuery({
    queryKey: ["device", "alerts allowed"],
    queryFn: alertTray.isAllowed,
    staleTime: 0,
    refetchOnWindowFocus: "always",
  });
  return data;
}
