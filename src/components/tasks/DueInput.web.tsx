import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, useContext, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { FONT, SPACE, TARGET, TYPE } from "../../theme";
import { FieldFrame, useWellStyles } from "../ui/FieldFrame";
import { SchemeContext, usePalette } from "../ui/themed";
import type { DueInputProps } from "./dueInputProps";

function dueAtIn({ value, validity }: HTMLInputElement): string | null {
  if (!validity.valid) return "";
  return value ? new Date(value).toISOString() : null;
}

/** The browser's own date and time input, since the phone's picker draws nothing on the web. */
export function DueInput({ value, timeOnly, onChange, ...words }: DueInputProps): ReactElement {
  const wells = useWellStyles();
  const input = useRef<HTMLInputElement>(null);
  const [focused, setFocused] = useState(false);

  // A half-typed time reads as empty already, so React would leave it standing.
  useEffect(() => {
    if (value === null && input.current) input.current.value = "";
  }, [value]);

  useEffect(() => {
    if (words.error) input.current?.scrollIntoView({ block: "center" });
  }, [words.error]);

  return (
    <FieldFrame {...words}>
      <View
        style={[
          wells.well,
          focused && (words.error ? wells.focusedInvalid : wells.focused),
          !!words.error && wells.invalid,
        ]}
      >
        <input
          ref={input}
          aria-label={words.label}
          aria-invalid={!!words.error}
          {...(timeOnly
            ? { type: "time", value: value ?? "" }
            : {
                type: "datetime-local",
                max: "9999-12-30T23:59",
                value: value ? lightFormat(value, "yyyy-MM-dd'T'HH:mm") : "",
              })}
          onChange={({ target }) => onChange(timeOnly ? target.value : dueAtIn(target))}
          onFocus={() => setFocused(true)}
          onBlur={({ target }) => {
            setFocused(false);
            // A day with no time fires no change, and must not be saved as "no due date".
            if (!target.validity.valid) onChange("");
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: TARGET,
            padding: `0 ${SPACE.md}px 0 0`,
            border: 0,
            outline: 0,
            background: "none",
            // It cannot wrap, so with a date, large text grows only as far as the screen allows.
            font: `min(${TYPE.body.size / 16}rem, ${timeOnly ? 12 : 6}vw) ${FONT.regular}, sans-serif`,
            color: usePalette()[value === null ? "quiet" : "text"],
            colorScheme: useContext(SchemeContext),
          }}
        />
      </View>
    </FieldFrame>
  );
}
