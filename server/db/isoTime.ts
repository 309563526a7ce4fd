import { UNDATED } from "../../domain/calendar";

/** A stored time, in epoch milliseconds, as the API writes it. */
export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function isoDueTime(time: number): string | null {
  return time === UNDATED ? null : isoTime(time);
}
