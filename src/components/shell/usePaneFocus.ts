import type { Ref } from "react";
import type { View } from "react-native";

/** Only a browser has a keyboard focus to move. */
export function usePaneFocus(_onEscape: () => void): Ref<View> {
  return null;
}
