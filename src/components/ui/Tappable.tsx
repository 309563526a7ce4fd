import { selectionAsync } from "expo-haptics";
import type { KeyboardEvent, ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { TARGET } from "../../theme";
import { isSecondTap } from "./doubleTap";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** In a browser, React Native lets Space press only a button, not a tab, a tick or a switch. */
function pressedBySpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of every control: large enough for a glove, felt when tapped, and dimmed while held. */
export function Tappable({
  onPress,
  style,
  disabled,
  role = "button",
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => {
        if (event && isSecondTap(event)) return;
        if (Platform.OS !== "web") void selectionAsync();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(Platform.OS === "web" && role !== "button" && !disabled && pressedBySpace(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
