import type { GestureResponderEvent } from "react-native";

const WITHIN_MS = 350;
const WITHIN_PX = 30;

let last = { time: 0, x: 0, y: 0 };

/**
 * Whether a press is the second half of a double tap. That half lands on whatever the first has
 * brought under the finger: the next row's Done, a person to move work to, a dialog's answer.
 */
export function isSecondTap({ timeStamp: time, nativeEvent }: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
  const { pointerType, detail } = nativeEvent as unknown as PointerEvent;
  // A press from a keyboard or a screen reader has no position, so it is never a double tap.
  if (!x || !y) return false;
  const isSingleClick = pointerType === "mouse" && detail === 1;
  const isClose =
    Math.abs(time - last.time) < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_PX;
  if (isClose && !isSingleClick) return true;
  last = { time, x, y };
  return false;
}
