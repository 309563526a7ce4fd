import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { AlertTray, PhoneAlert } from "./alertTray.types";

const channelId = "alerts";
/** Version 0.1.0's channel, which does not vibrate. Android lets no app change one that exists. */
const FORMER_CHANNEL = "work";

async function makeChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: "Assignments and reminders",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.deleteNotificationChannelAsync(FORMER_CHANNEL);
}

/** Android lets a person turn off the channel and leave the app's permission on. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId).catch(() => null);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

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
    // Expo Go refuses to make a channel, and alerts then use a default one.
    if (Platform.OS === "android") await makeChannel().catch(() => {});
    await Notifications.requestPermissionsAsync();
  },

  isAllowed: async () =>
    (await Notifications.getPermissionsAsync()).granted && !(await isChannelOff()),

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

  hasTap: () => Notifications.getLastNotificationResponse() !== null,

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
