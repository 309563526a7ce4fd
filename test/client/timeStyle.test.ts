import { expect, test, vi } from "vitest";
import { longDateWords, momentWords } from "../../src/components/ui/timeWords";
import { inClockStyle } from "../../src/lib/clockStyle";
import { timeStyleOf } from "../../src/lib/localeTimeStyle";
import { deviceTimeStyle } from "../../src/lib/timeStyle";

vi.mock("../../src/lib/timeStyle");

const NOW = new Date(2027, 2, 10, 9).getTime();
const MOMENTS = [
  new Date(2027, 2, 10, 0, 5),
  new Date(2027, 2, 12, 12, 0),
  new Date(2028, 0, 8, 16, 47),
];

const DAY_FIRST = ["Wednesday 10 March", "00:05", "Fri 12 Mar 12:00", "8 Jan 2028 16:47"];

test.each([
  ["en-US", ["Wednesday, March 10", "12:05 AM", "Fri, Mar 12 12:00 PM", "Jan 8, 2028 4:47 PM"]],
  ["en-GB", DAY_FIRST],
  ["pl-PL", DAY_FIRST],
  ["ar-EG", ["Wednesday 10 March", "12:05 AM", "Fri 12 Mar 12:00 PM", "8 Jan 2028 4:47 PM"]],
  ["ja-JP", ["Wednesday, March 10", "00:05", "Fri, Mar 12 12:00", "Jan 8, 2028 16:47"]],
])("times follow the clock style and date order of %s", (locale, words) => {
  vi.mocked(deviceTimeStyle).mockReturnValue(timeStyleOf(locale));
  const moments = MOMENTS.map(moment => momentWords(moment.getTime(), NOW));
  expect([longDateWords(NOW), ...moments]).toEqual(words);
});

test("the time in a reminder from the server follows the clock style too", () => {
  vi.mocked(deviceTimeStyle).mockReturnValue(timeStyleOf("en-US"));
  expect(["Due at 16:47", "Reminder"].map(inClockStyle)).toEqual(["Due at 4:47 PM", "Reminder"]);
});
