import { type Actor, leadsPeople } from "../../../domain/roles";
import { useUnreadBroadcastCount } from "../../hooks/useUnreadBroadcastCount";
import { openPage } from "../../lib/openPage";
import { useViewer } from "../../store/session/signIn";

export type TabName = "index" | "tasks" | "team" | "issues" | "broadcasts";

interface Tab {
  name: TabName;
  label: string;
  /** The folder of routes that are pushed from it. */
  folder?: string;
  isFor?: (viewer: Actor) => boolean;
}

export interface ViewersTab extends Tab {
  unread: number;
  spoken: string;
}

const TABS: readonly Tab[] = [
  { name: "index", label: "Dashboard" },
  { name: "tasks", label: "Tasks", folder: "task" },
  { name: "team", label: "Team", folder: "team", isFor: leadsPeople },
  { name: "issues", label: "Issues", folder: "issue" },
  { name: "broadcasts", label: "Broadcasts", folder: "broadcast" },
];

export function useViewersTabs(): ViewersTab[] {
  const viewer = useViewer();
  const unreadBroadcasts = useUnreadBroadcastCount();
  return TABS.filter(tab => tab.isFor?.(viewer) ?? true).map(tab => {
    const unread = tab.name === "broadcasts" ? unreadBroadcasts : 0;
    return { ...tab, unread, spoken: unread ? `${tab.label}, ${unread} unread` : tab.label };
  });
}

/** The tab that a route belongs to, if any. */
export function tabOfRoute([group, screen = "index"]: readonly string[]): string | undefined {
  return group === "(tabs)" ? screen : TABS.find(tab => tab.folder && tab.folder === group)?.name;
}

export function openTab(name: TabName): void {
  openPage(name === "index" ? "/" : `/${name}`);
}
