import { focusManager } from "@tanstack/react-query";
import { pluralize } from "../../../domain/text";
import type { PhoneAlert } from "../../lib/alertTray.types";
import { openPage } from "../../lib/openPage";
import { isShowing, showToast } from "../toasts";
import { INBOX } from "./links";

export interface AlertToasts {
  show: (alert: PhoneAlert) => void;
  stop: () => void;
}

/** Alerts that arrive together share a toast, so that none is pushed out unseen by the next. */
function mergingToasts(): (alert: PhoneAlert) => void {
  let count = 0;
  return ({ title, body, href }) => {
    const earlier = isShowing(INBOX) ? count : 0;
    count = earlier + 1;
    const others = earlier > 0 ? `\n+ ${pluralize(earlier, "more notification")}` : "";
    showToast({
      tone: "info",
      slot: INBOX,
      message: `${title}: ${body}${others}`,
      action: { label: "Open", onPress: () => openPage(earlier > 0 ? INBOX : href) },
    });
  };
}

/** Shows the alerts that the system will not. They wait while nobody can see the app. */
export function createAlertToasts(): AlertToasts {
  const toast = mergingToasts();
  const unseen: PhoneAlert[] = [];

  function showUnseen(): void {
    if (focusManager.isFocused()) unseen.splice(0).forEach(toast);
  }

  return {
    show(alert) {
      unseen.push(alert);
      showUnseen();
    },
    stop: focusManager.subscribe(showUnseen),
  };
}
