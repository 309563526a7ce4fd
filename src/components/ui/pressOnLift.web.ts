import type { GestureResponderEvent, ViewProps } from "react-native";

const LONGEST_TAP_MS = 400;
const FURTHEST_DRIFT_PX = 10;
/** A finger that lands this soon after a scroll may be there to stop it. */
const AFTER_SCROLL_MS = 150;

let scrolledAt = -Infinity;
document.addEventListener("scroll", event => (scrolledAt = event.timeStamp), true);

/** A browser that has seen no click takes any focus for the keyboard's. index.html hides its ring. */
function markTapped(tapped: boolean): void {
  document.documentElement.toggleAttribute("data-tapped", tapped);
}
document.addEventListener("keydown", () => markTapped(false), true);

let landing: { finger: Touch; time: number } | undefined;

function isPlainTap({ changedTouches, touches, timeStamp, cancelable }: TouchEvent): boolean {
  const [lifted] = changedTouches;
  if (!landing || !lifted || touches.length > 0 || !cancelable) return false;
  const { finger, time } = landing;
  const drift = Math.hypot(lifted.clientX - finger.clientX, lifted.clientY - finger.clientY);
  return (
    lifted.identifier === finger.identifier &&
    drift < FURTHEST_DRIFT_PX &&
    timeStamp - time < LONGEST_TAP_MS &&
    time - scrolledAt > AFTER_SCROLL_MS
  );
}

function touchesOf(event: GestureResponderEvent): TouchEvent {
  return event.nativeEvent as unknown as TouchEvent;
}

function onTouchStart(event: GestureResponderEvent): void {
  const { touches, timeStamp } = touchesOf(event);
  const [finger, another] = touches;
  landing = finger && !another ? { finger, time: timeStamp } : undefined;
}

/**
 * Presses a control as the finger lifts, as a phone does. A browser would first act out a mouse's
 * hover, press and focus, which takes a third of a tap's time. Any doubtful touch is left to it.
 */
export function pressOnLift(press: (tap: GestureResponderEvent) => void): ViewProps {
  return {
    onTouchStart,
    onTouchEnd(event) {
      // It is the browser's own click that ends the editing of a field.
      const isEditing = document.activeElement?.matches("input, textarea");
      if (isEditing || !isPlainTap(touchesOf(event))) return;
      event.preventDefault();
      markTapped(true);
      press(event);
    },
  };
}
