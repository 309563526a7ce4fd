import { type ReactElement, startTransition, useOptimistic, useState } from "react";
import { Chip, type Choice } from "./chips";
import type { Glyph } from "./Icon";
import { Column } from "./layout";
import { OptionRow } from "./rows";
import { Sheet } from "./Sheet";

interface MenuChipProps<Value> {
  label: string;
  icon?: Glyph;
  /** The first is the default. If its value is `undefined`, the chip shows `label` for it. */
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the current choice, and opens a sheet of the others. */
export function MenuChip<Value>({
  label,
  icon,
  choices,
  value: settled,
  onChange,
}: MenuChipProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  // The chip shows a choice at once, however long the list behind it takes to follow.
  const [value, showValue] = useOptimistic(settled);
  const current = choices.find(choice => choice.value === value)?.label ?? label;
  return (
    <>
      <Chip
        opens
        icon={icon}
        label={value === undefined ? label : current}
        aria-label={`${label}: ${current}`}
        selected={value !== choices[0]?.value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={label} gap="hair">
            {choices.map(choice => (
              <OptionRow
                key={choice.label}
                label={choice.label}
                selected={choice.value === value}
                onPress={() => {
                  setOpen(false);
                  startTransition(() => {
                    showValue(choice.value);
                    onChange(choice.value);
                  });
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
