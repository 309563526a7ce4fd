import { type Edit, type OutboxEntry, isInLine } from "./edits";
import { withoutReplacedAssignments } from "./replacedAssignments";

/** A character takes at most three bytes, so a batch stays within the server's limit on a request. */
const MOST_CHARACTERS = 30_000;

interface BatchedEdit {
  entry: OutboxEntry;
  call: Edit["call"];
}

/** The edits at the front of the line that can go in one request, each with the call to send. */
export function nextBatch(queue: OutboxEntry[], mostEdits: number): BatchedEdit[] {
  const batch: BatchedEdit[] = [];
  let characters = 0;
  for (const entry of queue.filter(isInLine).slice(0, mostEdits)) {
    const call = withoutReplacedAssignments(entry, queue);
    if (!call || entry.undoable) break;
    characters += JSON.stringify(call).length;
    if (characters > MOST_CHARACTERS) break;
    batch.push({ entry, call });
  }
  return batch;
}
