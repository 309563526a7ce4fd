import { compact } from "es-toolkit/array/compact";
import type { Dashboard } from "../../../domain/schemas/taskLists";
import { type TaskFilter, type TaskView, viewConditions } from "../../../domain/taskFilter";
import { UNDER_WAY } from "../../../domain/tasks";
import { inThousands } from "../../../domain/text";

export interface DashboardTile {
  view: TaskView & keyof Dashboard;
  label: string;
}

export const DASHBOARD_TILES: readonly DashboardTile[] = [
  { view: "overdue", label: "Overdue" },
  { view: "dueToday", label: "Due today" },
  { view: "highPriority", label: "High priority" },
  { view: "myTasks", label: "My tasks" },
];

/** Two tiles count only work that has not been started, so they tell of the rest: "+2 started", "1 blocked". */
export function underWayWords({ view }: DashboardTile, counts: Dashboard): string[] {
  if (view !== "highPriority" && view !== "myTasks") return [];
  const blocked = counts[`${view}Blocked`];
  const started = counts[`${view}UnderWay`] - blocked;
  return compact([
    started > 0 && `${inThousands(started)} started`,
    blocked > 0 && `${inThousands(blocked)} blocked`,
  ]).map((words, index) => (index === 0 ? `+${words}` : words));
}

export function underWayFilter(view: TaskView, viewerId: string): TaskFilter {
  return { ...viewConditions(view, viewerId), status: UNDER_WAY };
}
