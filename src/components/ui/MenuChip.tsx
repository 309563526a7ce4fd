import { type ReactElement, useState } from "react";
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
  value,
  onChange,
}: MenuChipProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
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
                  onChange(choice.value);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
