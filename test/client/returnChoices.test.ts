import { afterEach, expect, test, vi } from "vitest";
import { calendarAt } from "../../domain/calendar";
import { returnChoices } from "../../src/components/team/returnChoices";

afterEach(() => vi.unstubAllEnvs());

function firstChoiceInLondonAt(moment) {
  vi.stubEnv("TZ", "Europe/London");
  return returnChoices(calendarAt(Date.parse(moment)))[0];
}

test("someone who leaves a day shift is back tomorrow, from midnight", () => {
  expect(firstChoiceInLondonAt("2027-01-06T10:00:00Z")).toMatchObject({
    label: "Back tomorrow",
    until: "2027-01-07T00:00:00.000Z",
  });
});

test("someone who leaves a night shift can be away past midnight, for the rest of it", () => {
  expect(firstChoiceInLondonAt("2027-01-06T23:00:00Z")).toMatchObject({
    label: "Back in 8 hours",
    until: "2027-01-07T07:00:00.000Z",
  });
});
