import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useContext, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { upperFirst } from "es-toolkit/string";
import { useCurrentTime } from "../../hooks/useClock";
import { deviceTimeStyle } from "../../lib/timeStyle";
import { dueTimeWords } from "../taskList/dueWords";
import { ActionButton } from "../ui/buttons";
import { SelectField } from "../ui/SelectField";
import { Sheet } from "../ui/Sheet";
import { SchemeContext, usePalette } from "../ui/themed";
import type { DueInputProps } from "./dueInputProps";
import { soonAfter } from "./quickDues";

/** Android has no dialog for both, so it asks for the day and then the time. */
function askInTwoSteps(start: Date, onPicked: (moment: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: "date",
    value: start,
    onValueChange: (_, day) =>
      DateTimePickerAndroid.open({
        mode: "time",
        is24Hour: !deviceTimeStyle().twelveHour,
        value: day,
        onValueChange: (_, moment) => onPicked(moment),
      }),
  });
}

/** The phone's own date and time picker. */
export function DueInput({ value, onChange, ...words }: DueInputProps): ReactElement {
  const now = useCurrentTime();
  const scheme = useContext(SchemeContext);
  const palette = usePalette();
  const [picking, setPicking] = useState<Date>();

  function pick(moment: Date): void {
    setPicking(undefined);
    onChange(new Date(new Date(moment).setSeconds(0, 0)).toISOString());
  }

  function open(): void {
    Keyboard.dismiss();
    const start = new Date(value ?? soonAfter(now));
    if (Platform.OS === "android") askInTwoSteps(start, pick);
    else setPicking(start);
  }

  return (
    <>
      <SelectField
        {...words}
        icon="calendar"
        placeholder="Not set"
        value={value ? upperFirst(dueTimeWords(value, now)) : undefined}
        onPress={open}
      />
      {picking && (
        <Sheet title={words.label} onClose={() => setPicking(undefined)}>
          <DateTimePicker
            mode="datetime"
            display="inline"
            themeVariant={scheme}
            accentColor={palette.brand}
            style={{ alignSelf: "center" }}
            value={picking}
            onValueChange={(_, moment) => setPicking(moment)}
          />
          <ActionButton label="Set" onPress={() => pick(picking)} />
        </Sheet>
      )}
    </>
  );
}
