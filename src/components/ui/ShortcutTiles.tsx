import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, TARGET, type Tone } from "../../theme";
import { AppText } from "./AppText";
import type { Glyph } from "./Icon";
import { Tappable } from "./Tappable";
import { TintedIcon } from "./TintedIcon";

export interface Shortcut {
  label: string;
  icon: Glyph;
  tone?: Tone;
  onPress: () => void;
}

/** A row of things to do with the record above it, each an icon over its name. */
export function ShortcutTiles({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactElement {
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Tappable key={label} aria-label={label} style={styles.tile} onPress={onPress}>
          <TintedIcon icon={icon} tone={tone} size={TARGET} />
          <AppText kind="smallStrong" centered>
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  tile: { flexGrow: 1, alignItems: "center", gap: 6 },
});
