import { useEffect } from "react";
import { alertTray } from "../lib/alertTray";
import { openPage } from "../lib/openPage";

/** Opens whichever alert is tapped. */
export function usePhoneAlerts(): void {
  useEffect(() => alertTray.onTap(openPage), []);
}
