import { type KeyboardEvent, type ReactElement, useContext } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TARGET } from "../../theme";
import { isSecondTap } from "./doubleTap";
import { RowMovedAt, wasMeantForAnotherRow } from "./movedRow";
import { pressOnLift } from "./pressOnLift";
import { giveTapFeedback } from "./tapFeedback";
import { themedStyles } from "./themed";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** While it is held a button shrinks, and a row of a card darkens. */
  feedback?: "shrink" | "darken";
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

/** The base of every control: large enough for a glove, felt when tapped, and deaf to stray taps. */
export function Tappable({
  onPress,
  style,
  disabled,
  role = "button",
  feedback = "shrink",
  ...rest
}: TappableProps): ReactElement {
  const styles = useStyles();
  const rowMovedAt = useContext(RowMovedAt);

  function press(event?: GestureResponderEvent): void {
    // In a browser, Enter arrives as a key event, which has no position on the screen.
    const tap = event?.nativeEvent && event;
    if (tap && isSecondTap(tap)) return;
    if (tap && rowMovedAt && wasMeantForAnotherRow(tap, rowMovedAt.current)) return;
    void giveTapFeedback();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
      {...(!disabled && pressOnLift(press))}
      {...(Platform.OS === "web" && role !== "button" && !disabled && pressedBySpace(onPress))}
      {...rest}
    />
  );
}

const useStyles = themedStyles(palette => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  shrink: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  darken: { backgroundColor: palette.inset },
  disabled: { opacity: 0.45 },
}));
