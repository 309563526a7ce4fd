import type { OutboxEntry } from "./edits";
import type { EntryList } from "./outboxEntries";

export const UNDO_MS = 6000;

/** Times the seconds for which an undoable edit stays on the device. */
export interface UndoPeriods {
  /** Does nothing for an edit that is not undoable. */
  start: (entry: OutboxEntry) => void;
  /** Lets these edits go now, or all of them. */
  end: (which?: (entry: OutboxEntry) => boolean) => void;
  stop: () => void;
}

export function createUndoPeriods(list: EntryList, onEnded: () => void): UndoPeriods {
  const timers = new Set<ReturnType<typeof setTimeout>>();

  function end(which: (entry: OutboxEntry) => boolean = () => true): void {
    const ending = list.entries().filter(entry => entry.undoable && which(entry));
    if (ending.length === 0) return;
    list.makeFinal(ending);
    onEnded();
  }

  return {
    end,
    start({ key, undoable }) {
      if (!undoable) return;
      const timer = setTimeout(() => {
        timers.delete(timer);
        end(entry => entry.key === key);
      }, UNDO_MS);
      timers.add(timer);
    },
    stop: () => timers.forEach(clearTimeout),
  };
}
