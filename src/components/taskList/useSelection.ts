import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { LIMITS } from "../../../domain/limits";
import type { Task } from "../../../domain/schemas/tasks";
import type { TaskFilter, TaskSort } from "../../../domain/taskFilter";
import { useMatchingTasks } from "../../hooks/useMatchingTasks";
import type { TaskListRead } from "../../hooks/useTaskList";
import { showToast } from "../../store/toasts";
import { useBackStep } from "../ui/useBackStep";

export interface Selection {
  /** Undefined while no tasks are being chosen. */
  ids: ReadonlySet<string> | undefined;
  /** The same tasks as they were when ticked, so that a move leaves out any that changed hands since. */
  tasks: readonly Task[];
  /** Everything that one move can take is ticked. */
  complete: boolean;
  start: () => void;
  stop: () => void;
  /** Call it when the filter changes. Only ticks on rows that the new filter lists will count. */
  narrow: () => void;
  toggle: (id: string) => void;
  selectAll: () => Promise<void>;
}

/**
 * By id: the task when it was ticked, and whether the server had listed it then. Offline the device
 * lists more rows than the server's first page, and their ticks must outlast the reconnection.
 */
type Ticks = Map<string, { task: Task; wasListed: boolean }>;

function tellLargestMove(): void {
  showToast({
    tone: "info",
    message: `One move takes at most ${LIMITS.tasksPerMove} tasks. Move these, then the rest.`,
  });
}

export function useSelection(
  list: TaskListRead,
  { filter, sort }: { filter: TaskFilter; sort: TaskSort }
): Selection {
  const [ticks, setTicks] = useState<Ticks>();
  useBackStep(ticks !== undefined, () => setTicks(undefined));
  const matchingTasks = useMatchingTasks();
  const { data: rows, hasNextPage } = list;
  const offline = list.fetchStatus === "paused";
  const listed = useMemo(() => new Map(rows?.map(row => [row.id, row])), [rows]);
  const drawn = useRef(listed);
  useEffect(() => void (drawn.current = listed), [listed]);

  // A ticked task that someone has finished or moved meanwhile must not be moved unseen.
  const tasks = useMemo(
    () =>
      [...(ticks?.values() ?? [])]
        .filter(({ task, wasListed }) => listed.has(task.id) || (hasNextPage && !wasListed))
        .map(tick => tick.task)
        .slice(0, LIMITS.tasksPerMove),
    [ticks, listed, hasNextPage]
  );
  const ids = useMemo(() => ticks && new Set(tasks.map(task => task.id)), [ticks, tasks]);

  async function selectAll(): Promise<void> {
    try {
      const all =
        hasNextPage && !offline
          ? await matchingTasks(filter, sort)
          : { tasks: [...listed.values()], more: listed.size > LIMITS.tasksPerMove };
      const chosen: Ticks = new Map(
        all.tasks
          .slice(0, LIMITS.tasksPerMove)
          .map(task => [
            task.id,
            { task: listed.get(task.id) ?? task, wasListed: !offline && listed.has(task.id) },
          ])
      );
      setTicks(current => current && chosen);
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
      const task = drawn.current.get(id);
      setTicks(current => {
        const next = new Map(current);
        return next.delete(id) || !task ? next : next.set(id, { task, wasListed: !offline });
      });
    },
    [full, offline]
  );

  return {
    ids,
    tasks,
    complete: full !== undefined || (size > 0 && size >= listed.size),
    start: () => setTicks(new Map()),
    stop: () => setTicks(undefined),
    narrow: () =>
      setTicks(
        ticks && new Map([...ticks].map(([id, { task }]) => [id, { task, wasListed: true }]))
      ),
    toggle,
    selectAll,
  };
}
