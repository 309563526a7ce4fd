import type { OutboxEntry } from "./edits";

/** Brings an entry that version 0.1.0 saved to today's shape. Any other is left as it is. */
export function upgradeEntry(entry: OutboxEntry): OutboxEntry {
  if (entry.stamp !== undefined) return entry;
  // That version read the device's clock, which is where stamps start from.
  return { ...entry, stamp: Date.parse(entry.queuedAt) };
}
