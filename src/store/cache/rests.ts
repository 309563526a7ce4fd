import type { Query } from "@tanstack/react-query";

/** What a read may fetch while every screen that shows it is covered, or on another tab. */
const UNSEEN_BYTES_A_SECOND = 2000;
/** An answer this short costs little more than asking whether it has changed. */
const SHORT_ANSWER_BYTES = 3000;
const LONGEST_UNSEEN_REST_MS = 30_000;

export interface Rests {
  /** Runs the refresh now, or once the read has rested. Calls meanwhile count as one. */
  after: (read: Query) => void;
  /** Cuts short the rest of each read that has come into view. */
  review: () => void;
  stop: () => void;
}

function isUnseen({ observers }: Query): boolean {
  const isInView = observers.map(({ options }) => options.meta?.isInView);
  return isInView.length > 0 && isInView.every(ask => typeof ask === "function" && !ask());
}

function restOf(read: Query): number {
  const asked = Number(read.meta?.restMs ?? 0);
  const bytes = isUnseen(read) ? JSON.stringify(read.state.data ?? "").length : 0;
  if (bytes < SHORT_ANSWER_BYTES) return asked;
  return Math.max(asked, Math.min(LONGEST_UNSEEN_REST_MS, (1000 * bytes) / UNSEEN_BYTES_A_SECOND));
}

/** A busy site changes several times a second, which is too often to fetch a long answer again. */
export function createRests(refresh: (read: Query) => void): Rests {
  const resting = new Map<Query, { timer: ReturnType<typeof setTimeout>; unseen: boolean }>();

  function after(read: Query): void {
    if (resting.has(read)) return;
    const rest = restOf(read);
    // A clock that has been set back must not prolong the rest.
    const left = Math.min(rest, read.state.dataUpdatedAt + rest - Date.now());
    if (left <= 0) return refresh(read);
    const timer = setTimeout(() => {
      resting.delete(read);
      refresh(read);
    }, left);
    resting.set(read, { timer, unseen: isUnseen(read) });
  }

  return {
    after,
    review() {
      for (const [read, { timer, unseen }] of [...resting]) {
        if (!unseen || isUnseen(read)) continue;
        clearTimeout(timer);
        resting.delete(read);
        after(read);
      }
    },
    stop: () => resting.forEach(({ timer }) => clearTimeout(timer)),
  };
}
