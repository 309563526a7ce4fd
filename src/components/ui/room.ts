import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";
import { DESK } from "../../theme";
import { useTextScale } from "./typeface";

/** The window's width as if text had its usual size, since larger text needs the narrower layout. */
export function useWindowRoom(): number {
  return useWindowDimensions().width / useTextScale();
}

/** Whether there is a side rail, and room for a list beside its detail. */
export function useIsDesk(): boolean {
  return useWindowRoom() >= DESK.from;
}

/** Worked out from the window, because a phone can lose the layout event that would report it. */
export const PageRoom = createContext(0);

/** The width of the page, or of the pane that it is in, on the same scale as `useWindowRoom`. */
export function usePageRoom(): number {
  return useContext(PageRoom);
}

const ROOM_FOR_COLUMNS = 700;

/** Whether rows have room to be one line, with columns. */
export function useHasColumns(): boolean {
  return usePageRoom() >= ROOM_FOR_COLUMNS;
}
