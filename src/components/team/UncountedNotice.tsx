import type { ReactElement } from "react";
import { pluralize } from "../../../domain/text";
import { useUncountedEdits } from "../../hooks/useOutbox";
import { Notice } from "../ui/states";

/** The server does the counting, so an edit that waits on the device is in no figure yet. */
export function UncountedNotice(): ReactElement | null {
  const count = useUncountedEdits();
  if (count === 0) return null;
  return (
    <Notice icon="upload-cloud" message={`${pluralize(count, "waiting change")} not counted yet`} />
  );
}
