import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { RADIUS, SPACE, TALL_TARGET, TARGET } from "../../theme";
import { AppText } from "./AppText";
import { CountBadge } from "./CountBadge";
import { countAttempt } from "./errorInView";
import { type Glyph, Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { type Ink, themedStyles, usePalette } from "./themed";

const INKS = {
  primary: "onAction",
  secondary: "brand",
  good: "good",
  danger: "danger",
  plain: "brand",
} satisfies Record<string, Ink>;

interface ActionButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  /** A screen has one primary button. */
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
  onPress,
  ...rest
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isMain = kind === "primary";
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], isMain && styles.main, style]}
      onPress={() => {
        onPress();
        if (isMain) countAttempt();
      }}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[INKS[kind]]} />}
      {icon && !busy && <Icon name={icon} size={isMain ? 20 : 17} tone={INKS[kind]} />}
      <AppText kind={isMain ? "heading" : "strong"} tone={INKS[kind]} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<ActionButtonProps, "busy"> {
  icon: Glyph;
  /** A count on its corner, which the label must say too. */
  badge?: number;
  tone?: Ink;
}

export function IconButton({
  label,
  kind = "secondary",
  icon,
  badge = 0,
  tone = kind === "secondary" || kind === "plain" ? "text" : INKS[kind],
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const ground = kind === "secondary" ? styles.raised : styles[kind];
  return (
    <Tappable aria-label={label} style={[styles.round, ground, style]} {...rest}>
      <Icon name={icon} size={21} tone={tone} />
      <CountBadge count={badge} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  main: {
    minHeight: TALL_TARGET,
    gap: SPACE.sm,
    paddingHorizontal: 20,
    borderRadius: RADIUS.inner,
  },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  raised: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.cardEdge },
  primary: { backgroundColor: palette.action },
  secondary: { backgroundColor: palette.tint.brand },
  good: { backgroundColor: palette.tint.good },
  danger: { backgroundColor: palette.tint.danger },
  plain: {},
}));
