import { Platform } from "react-native";

/** Defines a test under the Android preset alone. */
export function androidTest(...definition) {
  if (Platform.OS === "android") test(...definition);
}
