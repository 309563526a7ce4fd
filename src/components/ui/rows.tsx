import { type ReactElement, type ReactNode, useContext } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, TALL_TARGET, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { InRowGroup } from "./RowGroup";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles } from "./themed";
import { TintedIcon } from "./TintedIcon";
import { useLargeText } from "./useLargeText";

/** A fact on one line: its name on the left and its value on the right, or below if that is long. */
export function DetailRow({
  icon,
  label,
  children,
}: {
  icon?: Glyph;
  label: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const grouped = useContext(InRowGroup);
  return (
    <View style={[styles.row, grouped && styles.grouped, styles.fact, !grouped && styles.bare]}>
      {icon && <Icon name={icon} size={16} tone="quiet" />}
      <AppText kind="label" tone="quiet">
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof children === "string" ? (
          <AppText kind="strong" selectable>
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

interface RowContents {
  label: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Cuts the label and the detail off after so many lines each, unless text is large. */
  lines?: number;
}

type LinkRowProps = RowContents & Omit<TappableProps, "children">;

function RowParts({
  label,
  detail,
  icon,
  tone,
  leading,
  trailing,
  lines,
  labelTone,
}: RowContents & { labelTone?: Tone }): ReactElement {
  const most = useLargeText() ? undefined : lines;
  const styles = useStyles();
  return (
    <>
      {icon ? <TintedIcon icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <AppText kind="strong" tone={labelTone} numberOfLines={most}>
          {label}
        </AppText>
        {!!detail && (
          <AppText kind="small" tone="quiet" numberOfLines={most}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
}

/** A row of a card that only tells. With large text, a button in `trailing` goes under its words. */
export function StaticRow(row: RowContents): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <View style={[styles.grouped, styles.tall, styles.info]}>
      <View style={[styles.row, styles.bare]}>
        <RowParts {...row} labelTone={row.tone} trailing={!stacked && row.trailing} />
      </View>
      {stacked && row.trailing}
    </View>
  );
}

export function LinkRow({
  label,
  detail,
  icon,
  tone,
  leading,
  trailing = <Icon name="chevron-right" size={18} tone="quiet" />,
  lines,
  style,
  ...rest
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  const grouped = useContext(InRowGroup);
  return (
    <Tappable
      feedback={grouped ? "darken" : "shrink"}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.row, grouped && styles.grouped, grouped && styles.tall, style]}
      {...rest}
    >
      <RowParts
        {...{ label, detail, icon, tone, leading, trailing, lines }}
        labelTone={grouped ? undefined : tone}
      />
    </Tappable>
  );
}

/** One option in a sheet, ticked when it is the current one. */
export function OptionRow({
  selected = false,
  trailing,
  ...rest
}: LinkRowProps & { selected?: boolean }): ReactElement {
  return (
    <LinkRow
      role="radio"
      aria-checked={selected}
      trailing={
        <>
          {trailing}
          {selected && <Icon name="check" tone="brand" />}
        </>
      }
      {...rest}
    />
  );
}

interface SwitchRowProps extends Omit<LinkRowProps, "onPress" | "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <LinkRow
      role="switch"
      aria-label={rest.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb}>{value && <Icon name="check" size={14} tone="brand" />}</View>
        </View>
      }
      {...rest}
    />
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: 6 },
  grouped: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  tall: { minHeight: TALL_TARGET },
  fact: { flexWrap: "wrap", rowGap: 0, columnGap: SPACE.sm, paddingVertical: SPACE.md },
  info: { justifyContent: "center", gap: SPACE.sm },
  bare: { paddingVertical: 0 },
  value: { flexGrow: 1, flexShrink: 1, alignItems: "flex-end" },
  words: { flex: 1, minWidth: 0 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.brand },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
}));
