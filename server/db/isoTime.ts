import { LRUCache } from "lru-cache";

const DAY_MS = 86_400_000;
const TWO_DIGITS = Array.from({ length: 100 }, (_, n) => String(n).padStart(2, "0"));
const dates = new LRUCache<number, string>({ max: 2000 });

/** As `toISOString`, in a fifth of the time: a page of tasks holds 150 times. */
export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  if (time === null) return null;
  const day = Math.floor(time / DAY_MS);
  let date = dates.peek(day);
  if (!date) dates.set(day, (date = new Date(time).toISOString().slice(0, 11)));
  const ms = time - day * DAY_MS;
  const part = (unit: number, range: number): string =>
    TWO_DIGITS[Math.floor(ms / unit) % range] ?? "";
  return `${date}${part(3_600_000, 24)}:${part(60_000, 60)}:${part(1000, 60)}.${part(10, 100)}${ms % 10}Z`;
}
