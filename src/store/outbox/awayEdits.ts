import type { PersonRef } from "../../../domain/schemas/common";
import { overviewCalls } from "../../api/overview";
import type { Edit } from "./edits";

export interface ShownAway {
  awayUntil: string | null;
}

/** With no time, it marks the person as back. */
export function awayChange({ id, displayName }: PersonRef, until: string | null): Edit<ShownAway> {
  return {
    kind: "away",
    shown: { awayUntil: until },
    call: overviewCalls.setAway(id, { until }),
    topics: ["people"],
    about: [id],
    summary: `Marking ${displayName} as ${until ? "away" : "back"}`,
  };
}
