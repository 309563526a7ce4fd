import type { ReactElement } from "react";
import { TotalsStrip } from "../ui/TotalsStrip";
import { openCounted } from "./destinations";
import type { Figure } from "./figures";

export function Totals({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <TotalsStrip
      totals={figures.map(({ link, label, text, spoken, tone }) => ({
        label,
        figure: text,
        tone,
        spoken: `Total: ${spoken}`,
        onPress: () => openCounted(link),
      }))}
    />
  );
}
