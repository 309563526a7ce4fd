import fc from "fast-check";
import { expect, test } from "vitest";
import { isoTime } from "../../server/db/isoTime";

test("a time is written exactly as toISOString writes it", () => {
  const range = { min: new Date("1900-01-01"), max: new Date("3000-01-01"), noInvalidDate: true };
  const writtenAlike = date => void expect(isoTime(date.getTime())).toBe(date.toISOString());
  fc.assert(fc.property(fc.date(range), writtenAlike), { seed: 1, numRuns: 5000 });
});
