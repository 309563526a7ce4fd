import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { AlertTray, PhoneAlert } from "./alertTray.types";

const channelId = "work";

function alertOf({ identifier, content }: Notifications.NotificationRequest): PhoneAlert {
  const { href, fireAt } = content.data as Pick<PhoneAlert, "href" | "fireAt">;
  return { id: identifier, title: content.title ?? "", body: content.body ?? "", href, fireAt };
}

export const alertTray: AlertTray = {
  async askPermission() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: "Assignments and reminders",
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async post({ id, title, body, href, fireAt }) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href, ...(fireAt && { fireAt }) } },
      trigger: fireAt ? { type, date: new Date(fireAt), channelId } : { channelId },
    });
  },

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(alertOf),
  cancel: id => Notifications.cancelScheduledNotificationAsync(id),

  async clearShown() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(open) {
    function follow(tap: Notifications.NotificationResponse | null): void {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      open(alertOf(tap.notification.request).href);
    }
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
