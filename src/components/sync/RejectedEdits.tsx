import { Fragment, type ReactElement } from "react";
import type { OutboxEntry } from "../../store/outbox/edits";
import { Rule } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { RejectedEdit } from "./RejectedEdit";

interface RejectedEditsProps {
  entries: OutboxEntry[];
  onClose: () => void;
}

/** Each edit that the server refused. The photos of a refused report are counted with the report. */
export function RejectedEdits({ entries, onClose }: RejectedEditsProps): ReactElement {
  const created = new Set(entries.map(entry => entry.creates));
  const listed = entries.filter(entry => !entry.photoId || !created.has(entry.about[0]));
  return (
    <Sheet title="Not saved" onClose={onClose}>
      {listed.map((entry, index) => (
        <Fragment key={entry.key}>
          {index > 0 && <Rule />}
          <RejectedEdit entry={entry} onOpenForm={onClose} />
        </Fragment>
      ))}
    </Sheet>
  );
}
