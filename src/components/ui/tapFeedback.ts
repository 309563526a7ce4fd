import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** Android's own feedback obeys the system's setting, where the vibrator would buzz regardless. */
export async function giveTapFeedback(): Promise<void> {
  try {
    if (Platform.OS === "android") await performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
    else await selectionAsync();
  } catch {
    // A handheld with no motor still takes the tap.
  }
}
