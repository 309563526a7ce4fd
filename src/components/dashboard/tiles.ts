import type { Dashboard } from "../../../domain/schemas/taskLists";
import { type TaskFilter, type TaskView, viewConditions } from "../../../domain/taskFilter";
import { UNDER_WAY } from "../../../domain/tasks";
import type { Tone } from "../../theme";
import type { Glyph } from "../ui/Icon";

export interface TileLook {
  view: TaskView & keyof Dashboard;
  label: string;
  icon: Glyph;
  tone: Tone;
  /** These tiles count only work that has not been started, so the rest gets a line of its own. */
  underWay?: "highPriorityUnderWay" | "myTasksUnderWay";
}

export const TILE_ROWS: readonly (readonly TileLook[])[] = [
  [
    { view: "overdue", label: "Overdue", icon: "alert-circle", tone: "danger" },
    { view: "dueToday", label: "Due today", icon: "clock", tone: "warning" },
  ],
  [
    {
      view: "highPriority",
      label: "High priority",
      icon: "chevrons-up",
      tone: "info",
      underWay: "highPriorityUnderWay",
    },
    {
      view: "myTasks",
      label: "My tasks",
      icon: "user",
      tone: "brand",
      underWay: "myTasksUnderWay",
    },
  ],
];

export function underWayFilter(view: TaskView, viewerId: string): TaskFilter {
  return { ...viewConditions(view, viewerId), status: UNDER_WAY };
}
