import { useHasColumns, usePageRoom } from "../ui/room";
import { useLargeText } from "../ui/useLargeText";

/** "stacked" has the figures under the name, "beside" next to it, and "table" all on one line. */
export type RowLayout = "stacked" | "beside" | "table";

const ROOM_FOR_FIGURES = 350;

/** The widths that a row and the column names over it share, at the usual size of text. */
export const CELL = { beside: 50, table: 74, progress: 120 } as const;

export function useRowLayout(): RowLayout {
  const [columns, room, largeText] = [useHasColumns(), usePageRoom(), useLargeText()];
  if (largeText || room < ROOM_FOR_FIGURES) return "stacked";
  return columns ? "table" : "beside";
}
