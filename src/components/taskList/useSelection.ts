import { useCallback, useMemo, useState } from "react";
import { LIMITS } from "../../../domain/limits";
import type { TaskFilter, TaskSort } from "../../../domain/taskFilter";
import { type TaskListRead, useMatchingTaskIds } from "../../hooks/useTaskList";
import { showToast } from "../../store/toasts";

export interface Selection {
  /** Undefined while no tasks are being chosen. */
  ids: ReadonlySet<string> | undefined;
  /** Everything that one move can take is ticked. */
  complete: boolean;
  start: () => void;
  stop: () => void;
  /** For a change of filter: only the ticks on rows that it lists will count. */
  narrow: () => void;
  toggle: (id: string) => void;
  selectAll: () => Promise<void>;
}

/** By id: whether the task's row was loaded when it was ticked. */
type Ticks = Map<string, "listed" | "further on">;

function tellLargestMove(): void {
  showToast({
    tone: "info",
    message: `One move takes at most ${LIMITS.tasksPerMove} tasks. Move these, then the rest.`,
  });
}

export function useSelection(
  list: TaskListRead,
  { filter, sort }: { filter: TaskFilter; sort: TaskSort },
  startsChoosing: boolean
): Selection {
  const [ticks, setTicks] = useState<Ticks | undefined>(startsChoosing ? new Map() : undefined);
  const matchingIds = useMatchingTaskIds();
  const { data: rows, hasNextPage } = list;
  const offline = list.fetchStatus === "paused";
  const listed = useMemo(() => new Set(rows?.map(row => row.id)), [rows]);

  // A ticked task that someone has finished or moved meanwhile must not be moved unseen.
  const ids = useMemo(() => {
    const counts = (id: string): boolean =>
      listed.has(id) || (hasNextPage && ticks?.get(id) === "further on");
    return ticks && new Set([...ticks.keys()].filter(counts).slice(0, LIMITS.tasksPerMove));
  }, [ticks, listed, hasNextPage]);

  async function selectAll(): Promise<void> {
    try {
      const all =
        hasNextPage && !offline
          ? await matchingIds(filter, sort)
          : { ids: [...listed], more: listed.size > LIMITS.tasksPerMove };
      const chosen = all.ids.slice(0, LIMITS.tasksPerMove);
      setTicks(
        current =>
          current && new Map(chosen.map(id => [id, listed.has(id) ? "listed" : "further on"]))
      );
      if (all.more) tellLargestMove();
      else if (hasNextPage && offline) {
        showToast({
          tone: "info",
          message: "Offline, only the tasks on this device are selected.",
        });
      }
    } catch (failure) {
      showToast({ tone: "danger", message: `Could not select all. ${(failure as Error).message}` });
    }
  }

  const size = ids?.size ?? 0;
  const full = size === LIMITS.tasksPerMove ? ids : undefined;
  // The same function from tick to tick, so that a tap redraws only its own row.
  const toggle = useCallback(
    (id: string) => {
      if (full && !full.has(id)) return tellLargestMove();
      setTicks(current => {
        const next = new Map(current);
        return next.delete(id) ? next : next.set(id, "listed");
      });
    },
    [full]
  );

  return {
    ids,
    complete: full !== undefined || (size > 0 && size >= listed.size),
    start: () => setTicks(new Map()),
    stop: () => setTicks(undefined),
    narrow: () => setTicks(ticks && new Map([...ticks.keys()].map(id => [id, "listed"]))),
    toggle,
    selectAll,
  };
}
