import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useContext, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { useCurrentTime } from "../../hooks/useClock";
import { inClockStyle } from "../../lib/clockStyle";
import { deviceTimeStyle } from "../../lib/timeStyle";
import { dueTimeWords } from "../taskList/dueWords";
import { ActionButton } from "../ui/buttons";
import { SelectField } from "../ui/SelectField";
import { Sheet } from "../ui/Sheet";
import { SchemeContext, usePalette } from "../ui/themed";
import type { DueInputProps } from "./dueInputProps";
import { soonAfter, timeOfDay } from "./quickDues";

/** A day on which no zone changes its clocks, to carry a time of day to and from the picker. */
const PLAIN_DAY = "2001-01-16";

function askForTime(start: Date, onPicked: (moment: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: "time",
    is24Hour: !deviceTimeStyle().twelveHour,
    value: start,
    onValueChange: (_, moment) => onPicked(moment),
  });
}

/** Android has no dialog for both, so it asks for the day and then the time. */
function askInTwoSteps(start: Date, onPicked: (moment: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: "date",
    value: start,
    onValueChange: (_, day) => askForTime(day, onPicked),
  });
}

/** The phone's own date and time picker. */
export function DueInput({ value, timeOnly, onChange, ...words }: DueInputProps): ReactElement {
  const now = useCurrentTime();
  const scheme = useContext(SchemeContext);
  const palette = usePalette();
  const [picking, setPicking] = useState<Date>();

  const inWords = (time: string): string =>
    timeOnly ? inClockStyle(time) : upperFirst(dueTimeWords(time, now));

  function pick(moment: Date): void {
    setPicking(undefined);
    const minute = new Date(moment).setSeconds(0, 0);
    onChange(timeOnly ? timeOfDay(minute) : new Date(minute).toISOString());
  }

  function open(): void {
    Keyboard.dismiss();
    const start = new Date(timeOnly ? `${PLAIN_DAY}T${value}` : (value ?? soonAfter(now)));
    if (Platform.OS === "android") (timeOnly ? askForTime : askInTwoSteps)(start, pick);
    else setPicking(start);
  }

  return (
    <>
      <SelectField
        {...words}
        icon={timeOnly ? "clock" : "calendar"}
        placeholder="Not set"
        value={value ? inWords(value) : undefined}
        onPress={open}
      />
      {picking && (
        <Sheet title={words.label} onClose={() => setPicking(undefined)}>
          <DateTimePicker
            mode={timeOnly ? "time" : "datetime"}
            display={timeOnly ? "spinner" : "inline"}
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
