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
  toggle: (id: string) => void;
  selectAll: () => Promise<void>;
}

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
  const [chosen, setChosen] = useState(startsChoosing ? new Set<string>() : undefined);
  const matchingIds = useMatchingTaskIds();
  const { data: rows = [], hasNextPage } = list;
  const offline = list.fetchStatus === "paused";

  // A ticked task that someone has finished or moved meanwhile must not be moved unseen.
  const ids = useMemo(() => {
    if (!chosen || hasNextPage) return chosen;
    return new Set(rows.map(row => row.id).filter(id => chosen.has(id)));
  }, [chosen, rows, hasNextPage]);

  async function selectAll(): Promise<void> {
    try {
      const all =
        hasNextPage && !offline
          ? await matchingIds(filter, sort)
          : { ids: rows.map(row => row.id), more: rows.length > LIMITS.tasksPerMove };
      setChosen(current => current && new Set(all.ids.slice(0, LIMITS.tasksPerMove)));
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

  const toggle = useCallback(
    (id: string) => {
      const next = new Set(ids);
      if (!next.delete(id)) next.add(id);
      if (next.size > LIMITS.tasksPerMove) tellLargestMove();
      else setChosen(next);
    },
    [ids]
  );

  const size = ids?.size ?? 0;
  return {
    ids,
    complete: size === LIMITS.tasksPerMove || (size > 0 && size >= rows.length),
    start: () => setChosen(new Set()),
    stop: () => setChosen(undefined),
    toggle,
    selectAll,
  };
}
