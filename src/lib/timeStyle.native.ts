import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";
import { type TimeStyle, timeStyleOf } from "./localeTimeStyle";

let style: TimeStyle | undefined;

// Changing the setting means leaving the app, so it is read again on the way back.
AppState.addEventListener("change", () => (style = undefined));

/** A phone has a switch for the 24-hour clock, which overrides its locale. */
export function deviceTimeStyle(): TimeStyle {
  return (style ??= {
    ...timeStyleOf(getLocales()[0].languageTag),
    twelveHour: !getCalendars()[0].uses24hourClock,
  });
}
