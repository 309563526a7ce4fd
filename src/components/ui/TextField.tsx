import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { IconButton } from "./buttons";
import { FieldFrame, type FieldWords, useWellStyles } from "./FieldFrame";
import { type Glyph, Icon } from "./Icon";
import { usePalette } from "./themed";

export interface TextFieldProps extends FieldWords, Omit<TextInputProps, "style"> {
  icon?: Glyph;
  /** Hides what is typed, with a button to show it. */
  password?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  password,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useWellStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.well,
          focused && (error ? styles.focusedInvalid : styles.focused),
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.quiet}
          secureTextEntry={password && !revealed}
          {...(password && { autoCapitalize: "none", autoCorrect: false })}
          // iOS lifts a box of several lines above the keyboard only if it grows instead of scrolling.
          {...(input.multiline && !input.numberOfLines && { scrollEnabled: false })}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {password && (
          <IconButton
            kind="plain"
            icon={revealed ? "eye-off" : "eye"}
            label={revealed ? "Hide what is typed" : "Show what is typed"}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
