import type { GestureResponderEvent, ViewProps } from "react-native";

/** A phone presses a control as the finger lifts, with no help. */
export function pressOnLift(_press: (tap: GestureResponderEvent) => void): ViewProps {
  return {};
}
