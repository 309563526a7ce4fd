import type { ReactElement } from "react";
import { SectionLink } from "../ui/SectionHeading";
import type { Selection } from "./useSelection";

/** A link that starts ticking tasks for a move, and then offers to tick them all. */
export function MoveLink({ selection }: { selection: Selection }): ReactElement {
  const { ids, complete, start, selectAll } = selection;
  if (!ids) return <SectionLink label="Move tasks" icon="corner-up-right" onPress={start} />;
  return (
    <SectionLink
      label={complete ? "Select none" : "Select all"}
      icon={null}
      onPress={complete ? start : selectAll}
    />
  );
}
