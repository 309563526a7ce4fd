import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACE, TARGET, tintOf } from "../../theme";
import { AppText } from "./AppText";
import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { type Ink, themedStyles, usePalette } from "./themed";

const INKS = {
  primary: "onBrand",
  secondary: "text",
  danger: "danger",
  plain: "brand",
  onHeader: "onHeader",
} satisfies Record<string, Ink>;

interface ActionButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  /** Shows a spinner, and ignores taps. */
  busy?: boolean;
}

export function ActionButton({
  label,
  kind = "primary",
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...rest}
    >
      {kind === "primary" && (
        <LinearGradient
          colors={palette.brandGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={palette[INKS[kind]]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={INKS[kind]} />}
      <AppText kind="strong" tone={INKS[kind]} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({
  label,
  kind = "secondary",
  icon,
  style,
  ...rest
}: Omit<ActionButtonProps, "busy"> & { icon: Glyph }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.round, styles[kind], style]} {...rest}>
      <Icon name={icon} tone={INKS[kind]} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  primary: { backgroundColor: palette.brand },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  danger: { backgroundColor: tintOf(palette.danger) },
  plain: {},
  onHeader: { backgroundColor: palette.headerControl },
}));
