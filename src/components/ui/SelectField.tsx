import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import { AppText } from "./AppText";
import { FieldFrame, type FieldWords, useWellStyles } from "./FieldFrame";
import { type Glyph, Icon } from "./Icon";
import { Tappable } from "./Tappable";

interface SelectFieldProps extends FieldWords {
  value: string | undefined;
  placeholder: string;
  icon?: Glyph;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...words
}: SelectFieldProps): ReactElement {
  const wells = useWellStyles();
  return (
    <FieldFrame {...words}>
      <Tappable
        aria-label={`${words.label}: ${value ?? placeholder}`}
        style={[wells.well, styles.select, !!words.error && wells.invalid]}
        onPress={onPress}
      >
        {icon && <Icon name={icon} size={18} tone="quiet" />}
        <AppText tone={value === undefined ? "quiet" : "text"} style={styles.value}>
          {value ?? placeholder}
        </AppText>
        <Icon name="chevron-down" size={18} tone="quiet" />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: { paddingRight: SPACE.md, paddingVertical: SPACE.sm },
  value: { flex: 1 },
});
