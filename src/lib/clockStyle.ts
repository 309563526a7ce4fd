import { deviceTimeStyle } from "./timeStyle";

/** Rewrites the 24-hour time that ends this text, as in "Due at 16:47", in the device's style. */
export function inClockStyle(text: string): string {
  if (!deviceTimeStyle().twelveHour) return text;
  return text.replace(/\b(\d\d)(:\d\d)$/, (_, hour: string, minutes: string) => {
    const half = Number(hour) < 12 ? "AM" : "PM";
    return `${Number(hour) % 12 || 12}${minutes} ${half}`;
  });
}
