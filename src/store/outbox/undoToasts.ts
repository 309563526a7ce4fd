import { focusManager } from "@tanstack/react-query";
import { difference } from "es-toolkit/array/difference";
import { emptySlot, showToast } from "../toasts";
import { type OutboxEntry, isWaiting } from "./edits";
import type { Outbox } from "./outbox";

/** Offers Undo for exactly as long as an edit can be undone. Returns how to stop. */
export function offerUndo(outbox: Outbox): () => void {
  let offered: OutboxEntry[] = [];

  function offer({ key, summary, undoable }: OutboxEntry): void {
    showToast({
      tone: "good",
      slot: key,
      lasting: true,
      message: undoable?.message ?? summary,
      action: { label: "Undo", onPress: () => void outbox.undo(key) },
      onDismiss: () => outbox.endUndo(entry => entry.key === key),
    });
  }

  const stops = [
    outbox.store.subscribe(({ entries }) => {
      const before = offered;
      offered = entries.filter(entry => entry.undoable && isWaiting(entry));
      for (const { key } of difference(before, offered)) emptySlot(key);
      difference(offered, before).forEach(offer);
    }),
    // Timers stop in a pocket, and nobody can tap Undo there.
    focusManager.subscribe(inView => inView || outbox.endUndo()),
  ];
  return () => stops.forEach(stop => stop());
}
