import { QueryObserver } from "@tanstack/react-query";
import type { Reminder } from "../../../domain/schemas/notifications";
import type { User } from "../../../domain/schemas/people";
import type { Task } from "../../../domain/schemas/tasks";
import { isUnfinished } from "../../../domain/tasks";
import { notificationCalls } from "../../api/notifications";
import type { SignedInServer } from "../../api/signedIn";
import { clock } from "../../lib/clock";
import { POLL_EVERY_MS, type ReadCache } from "../cache/cache";
import type { Stamped } from "../cache/readOptions";
import { isMissingFrom, ofKind } from "../outbox/edits";
import type { Outbox } from "../outbox/outbox";
import type { Notifier } from "./notifier";

/** Keeps the phone's schedule equal to the server's. It needs no screen, as there may be none. */
export interface ReminderSchedule {
  /** Goes over the schedule again, as after a change to the person's toggles. */
  update: () => Promise<void>;
  /** Asks the server, and resolves once the phone has the answer. */
  refresh: () => Promise<void>;
  stop: () => void;
}

export interface ReminderSources {
  server: SignedInServer;
  outbox: Outbox;
  cache: ReadCache;
}

function endsReminders(change: Partial<Task>, viewerId: string): boolean {
  const { deleted, status, dueAt, assigneeId = viewerId } = change;
  const finished = status !== undefined && !isUnfinished({ status });
  return deleted === true || finished || dueAt !== undefined || assigneeId !== viewerId;
}

export function keepRemindersScheduled(
  { server, outbox, cache }: ReminderSources,
  viewer: () => User,
  schedule: Notifier["schedule"]
): ReminderSchedule {
  const call = notificationCalls.reminders();
  const read = new QueryObserver<Stamped<Reminder[]>>(cache.queries, {
    queryKey: call.key,
    meta: { saved: true, inBackground: true },
    refetchInterval: POLL_EVERY_MS,
    notifyOnChangeProps: ["dataUpdatedAt"],
    async queryFn() {
      const editsSent = outbox.editsSent();
      // Only the first page is read, since its 50 reminders fit in the 64 that iOS keeps.
      return { editsSent, answer: (await server.call(call)).items };
    },
  });

  async function update(): Promise<void> {
    const { data } = read.getCurrentResult();
    if (!data) return;
    const { id, pushEnabled, pushReminders } = viewer();
    // A task finished in a dead spot must not ring, though the server has not heard yet.
    const ended = new Set(
      ofKind<Partial<Task>>(outbox.store.getState().entries, "task")
        .filter(edit => isMissingFrom(edit, data.editsSent))
        .filter(edit => !edit.creates && endsReminders(edit.shown, id))
        .flatMap(edit => edit.about)
    );
    const wanted = pushEnabled && pushReminders ? data.answer : [];
    await schedule(wanted.filter(({ taskId }) => !ended.has(taskId)));
  }

  const stops = [
    read.subscribe(update),
    outbox.store.subscribe((now, before) => now.entries === before.entries || update()),
    clock.subscribe(update),
  ];

  return {
    update,
    refresh: () => read.refetch().then(update),
    stop: () => stops.forEach(stop => stop()),
  };
}
