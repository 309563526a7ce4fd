import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  createContext,
  useLayoutEffect,
  useRef,
} from "react";
import type { GestureResponderEvent } from "react-native";

/** About as long as it takes to notice that a row has moved, and to stop a finger. */
const REACTION_MS = 350;

/** When the row around a control last changed its place. */
export const RowMovedAt = createContext<RefObject<number> | null>(null);

/** Goes around a row of a list that can reorder by itself. */
export function MovableRow({
  place,
  children,
}: {
  place: number;
  children: ReactNode;
}): ReactElement {
  const movedAt = useRef(-Infinity);
  const lastPlace = useRef(place);
  useLayoutEffect(() => {
    if (place !== lastPlace.current) movedAt.current = performance.now();
    lastPlace.current = place;
  }, [place]);
  return <RowMovedAt value={movedAt}>{children}</RowMovedAt>;
}

/** Whether a finger was on its way to the row that stood here a moment ago. */
export function wasMeantForAnotherRow(
  { nativeEvent }: GestureResponderEvent,
  movedAt: number
): boolean {
  const isFinger =
    "touches" in nativeEvent || (nativeEvent as PointerEvent).pointerType === "touch";
  return isFinger && performance.now() - movedAt < REACTION_MS;
}
