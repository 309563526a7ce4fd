import { type ReactElement, useState } from "react";
import { IconButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { LinkRow } from "../ui/rows";
import { Sheet } from "../ui/Sheet";
import type { TaskChoice } from "./useTaskChoices";

export function MoreActions({ choices }: { choices: TaskChoice[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="More actions" onClose={() => setOpen(false)}>
          <Column gap="xs">
            {choices.map(({ label, icon, danger, take }) => (
              <LinkRow
                key={label}
                label={label}
                icon={icon}
                tone={danger ? "danger" : undefined}
                trailing={null}
                onPress={() => {
                  setOpen(false);
                  void take();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
