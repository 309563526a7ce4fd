import { afterEach, expect, test, vi } from "vitest";
import { quickDues } from "../../src/components/tasks/quickDues";

afterEach(() => vi.unstubAllEnvs());

function inLondonAt(moment, recentTimes) {
  vi.stubEnv("TZ", "Europe/London");
  return Object.fromEntries(
    quickDues(Date.parse(moment), recentTimes).map(due => [due.label, due.value])
  );
}

test("tomorrow means 17:00 on the phone's clock, also across a change of the clocks", () => {
  expect(inLondonAt("2027-03-27T09:07:00Z")).toEqual({
    None: null,
    "In 2 hours": "2027-03-27T11:15:00.000Z",
    Today: "2027-03-27T17:00:00.000Z",
    Tomorrow: "2027-03-28T16:00:00.000Z",
  });
});

test("on the late shift, today means its last minute and not a time that has passed", () => {
  expect(inLondonAt("2027-01-06T17:00:00Z").Today).toBe("2027-01-06T23:59:00.000Z");
});

test("a time of day that was used last is offered at its next occurrence", () => {
  const recent = ["06:00", "23:15"];
  expect(inLondonAt("2027-03-27T22:40:00Z", recent)).toMatchObject({
    "06:00": "2027-03-28T05:00:00.000Z",
    "23:15": "2027-03-27T23:15:00.000Z",
  });
  expect(inLondonAt("2027-01-07T02:00:00Z", recent)["06:00"]).toBe("2027-01-07T06:00:00.000Z");
  expect(inLondonAt("2027-01-07T06:00:00Z", recent)["06:00"]).toBe("2027-01-08T06:00:00.000Z");
});
