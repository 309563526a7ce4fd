import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { IconDisc } from "./Avatar";
import { type Glyph, Icon } from "./Icon";
import { Column, Row } from "./layout";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles } from "./themed";

/** A fact in a detail card: an icon, a small label and the value. */
export function DetailRow({
  icon,
  label,
  children,
}: {
  icon: Glyph;
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="md">
      <IconDisc icon={icon} size={36} />
      <Column gap="hair" grow>
        <AppText kind="caption" tone="quiet">
          {label}
        </AppText>
        {typeof children === "string" ? <AppText selectable>{children}</AppText> : children}
      </Column>
    </Row>
  );
}

interface LinkRowProps extends Omit<TappableProps, "children"> {
  label: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function LinkRow({
  label,
  detail,
  icon,
  tone,
  leading,
  trailing = <Icon name="chevron-right" tone="quiet" />,
  style,
  ...rest
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={detail ? `${label}, ${detail}` : label}
      style={[styles.row, style]}
      {...rest}
    >
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <AppText kind="strong" tone={tone}>
          {label}
        </AppText>
        {!!detail && (
          <AppText kind="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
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
  words: { flex: 1, minWidth: 0 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.brand },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.well,
  },
}));
