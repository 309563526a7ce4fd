import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { AVATAR_COLOURS, RADIUS, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { themedStyles, useFills, usePalette } from "./themed";

interface AvatarProps {
  name: string;
  size?: number;
  /** A tint in place of the person's own colour, as for someone who is deactivated. */
  tone?: Tone;
  /** Adds a dot, which is green while they are connected. Say the same in words beside it. */
  connected?: boolean;
}

export function initialsOf(name: string): string {
  const letters = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? ["?"];
  return (letters[0] + (letters.slice(1).at(-1) ?? "")).toUpperCase();
}

function colourOf(name: string): string | undefined {
  const hash = [...name].reduce((sum, letter) => (sum * 37 + letter.charCodeAt(0)) % 9973, 0);
  return AVATAR_COLOURS[hash % AVATAR_COLOURS.length];
}

/** Apart from its square, so that it is not drawn again when only the dot changes. */
const Initials = memo(function Initials({
  name,
  tone,
  size,
}: AvatarProps & { size: number }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      kind="heading"
      tone={tone}
      allowFontScaling={false}
      style={[!tone && styles.initials, { fontSize: size * 0.35, lineHeight: size * 0.5 }]}
    >
      {initialsOf(name)}
    </AppText>
  );
});

/** A person's initials on a rounded square. Decorative: their name stands beside it. */
export const Avatar = memo(function Avatar({
  name,
  tone,
  size = 40,
  connected,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const fills = useFills();
  const { tint } = usePalette();
  const backgroundColor = tone ? tint[tone] : colourOf(name);
  return (
    <View
      aria-hidden
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Initials name={name} tone={tone} size={size} />
      {connected !== undefined && (
        <View style={[styles.dot, connected ? fills.good : fills.quiet]} />
      )}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  square: { alignItems: "center", justifyContent: "center" },
  initials: { color: "#ffffff" },
  dot: {
    position: "absolute",
    right: -3,
    bottom: -3,
    width: 14,
    height: 14,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.card,
  },
}));
