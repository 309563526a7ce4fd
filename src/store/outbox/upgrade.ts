import { BLANK_TASK } from "../../../domain/taskFields";
import type { OutboxEntry } from "./edits";

/**
 * Brings an entry that version 0.1.0 saved to today's shape. Its call is left as it is, because the
 * server may have had it already, and knows a repeat by its body.
 */
export function upgradeEntry(entry: OutboxEntry): OutboxEntry {
  if (entry.stamp !== undefined) return entry;
  const isNewTask = entry.kind === "task" && entry.creates;
  return {
    ...entry,
    // That version read the device's clock, which is where stamps start from.
    stamp: Date.parse(entry.queuedAt),
    shown: isNewTask ? { ...BLANK_TASK, routineId: null, ...(entry.shown as object) } : entry.shown,
  };
}
