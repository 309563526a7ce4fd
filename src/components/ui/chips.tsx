import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "./AppText";
import { FieldFrame } from "./FieldFrame";
import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles } from "./themed";

interface ChipProps extends Omit<TappableProps, "children"> {
  label: string;
  selected?: boolean;
  icon?: Glyph;
  /** Shows a chevron: the chip opens a list of choices. */
  opens?: boolean;
}

/** A button, unless given the role `radio` or `checkbox`, which also announces `selected`. */
export function Chip({
  label,
  selected = false,
  icon,
  opens,
  role = "button",
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? "onBrand" : "text";
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.chip, opens && styles.opens, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={ink} />}
        <AppText kind="label" tone={ink}>
          {label}
        </AppText>
        {opens && <Icon name="chevron-down" size={14} tone={selected ? ink : "quiet"} />}
      </View>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().wrapping}>{children}</View>;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** One of a few, all in view. */
export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.wrapping}>
        {choices.map(choice => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(palette => ({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: SPACE.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: 40,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  opens: { gap: SPACE.hair, paddingRight: SPACE.sm },
  selected: { backgroundColor: palette.brand, borderColor: palette.brand },
  wrapping: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 6 },
}));
