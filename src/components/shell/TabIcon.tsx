import type { ReactElement } from "react";
import { Path, Svg } from "../ui/svgShapes";
import { usePalette } from "../ui/themed";
import type { TabName } from "./tabs";

/**
 * On a grid of 24: a `body` that is filled while its tab is open, `marks` on it, and `lines` beside it.
 * They are drawn here because an icon font with filled shapes would add 390 KB to the first screen.
 */
const DRAWINGS: Record<TabName, { body: string; marks?: string; lines?: string }> = {
  index: {
    body: "M3.5 10.5 12 3.5l8.5 7V19a1.5 1.5 0 0 1-1.5 1.5h-4.25V14h-5.5v6.5H5A1.5 1.5 0 0 1 3.5 19Z",
  },
  tasks: {
    body: "M7.5 3.5h9a4 4 0 0 1 4 4v9a4 4 0 0 1-4 4h-9a4 4 0 0 1-4-4v-9a4 4 0 0 1 4-4Z",
    marks: "m8 12.3 2.8 2.8L16 9.3",
  },
  team: {
    body: "M9 4a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7ZM2.5 20c0-3.5 2.7-5.5 6.5-5.5s6.5 2 6.5 5.5Z",
    lines: "M16 4.4a3.4 3.4 0 0 1 0 6.2M18 15c2.2.8 3.5 2.5 3.5 5h-2.5",
  },
  issues: {
    body: "M10.3 4.5a2 2 0 0 1 3.4 0l7.5 13a2 2 0 0 1-1.7 3h-15a2 2 0 0 1-1.7-3Z",
    marks: "M12 9.5v4M12 17v.1",
  },
  broadcasts: {
    body: "M5 8.5h4L17.5 4v15L9 14.5H5a2 2 0 0 1-2-2v-2a2 2 0 0 1 2-2Z",
    lines: "m6.5 14.5 1.5 6h2M20.5 9.5a3.3 3.3 0 0 1 0 4",
  },
};

export function TabIcon({ name, open }: { name: TabName; open: boolean }): ReactElement {
  const { brand, quiet, tint } = usePalette();
  const { body, marks, lines } = DRAWINGS[name];
  const ink = open ? brand : quiet;
  return (
    <Svg
      aria-hidden
      width={23}
      height={23}
      viewBox="0 0 24 24"
      fill="none"
      stroke={ink}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={body} fill={open ? ink : "none"} />
      {marks && <Path d={marks} stroke={open ? tint.brand : ink} strokeWidth={2} />}
      {lines && <Path d={lines} />}
    </Svg>
  );
}
