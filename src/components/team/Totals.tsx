import { upperFirst } from "es-toolkit/string";
import type { ReactElement } from "react";
import { inThousands } from "../../../domain/text";
import { TotalsStrip } from "../ui/TotalsStrip";
import type { LoadLinks } from "./countLinks";
import { openCounted } from "./destinations";
import { LOAD_PARTS, LOAD_WORDS, figureWords, loadTone } from "./reportWords";

export function Totals({ links }: { links: LoadLinks }): ReactElement {
  return (
    <TotalsStrip
      totals={LOAD_PARTS.map(part => ({
        label: upperFirst(LOAD_WORDS[part]),
        figure: inThousands(links[part].count),
        tone: loadTone(part, links[part].count),
        spoken: `Total: ${figureWords(links[part].count, LOAD_WORDS[part])}`,
        onPress: () => openCounted(links[part]),
      }))}
    />
  );
}
