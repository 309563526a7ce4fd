import { uniq } from "es-toolkit/array/uniq";
import { useDraft } from "../../hooks/useDraft";
import { clock } from "../../lib/clock";
import type { Schedule } from "../../store/outbox/taskPlan";
import { isStandardDue, timeOfDay } from "./quickDues";

const TIMES_KEPT = 3;

interface Remembered {
  /** Times of day such as "06:00", the latest first. */
  dueTimes: string[];
  schedule?: Schedule;
}

export interface RecentTimes extends Remembered {
  /** Call it when a form is saved. */
  remember: (saved: { dueAt?: string | null; repeat?: Schedule | null }) => void;
}

/** The times that this person last chose on this device, to offer again. */
export function useRecentTimes(): RecentTimes {
  const [recent = { dueTimes: [] }, setRecent] = useDraft<Remembered>("recent times");
  return {
    ...recent,
    remember({ dueAt, repeat }) {
      if (repeat) setRecent({ ...recent, schedule: repeat });
      else if (dueAt && !isStandardDue(dueAt, clock.now())) {
        const dueTimes = uniq([timeOfDay(dueAt), ...recent.dueTimes]).slice(0, TIMES_KEPT);
        setRecent({ ...recent, dueTimes });
      }
    },
  };
}
