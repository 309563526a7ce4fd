import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { SEVERITY_NAMES } from "../../../domain/issues";
import type { IssueFilter } from "../../../domain/schemas/issues";
import { inThousands, pluralize } from "../../../domain/text";
import { useCurrentTime } from "../../hooks/useClock";
import { useTeamOverview } from "../../hooks/useCounts";
import { useIssueList } from "../../hooks/useIssues";
import { useTaskCount } from "../../hooks/useTaskCount";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { openTab } from "../shell/tabs";
import { taskListHref } from "../taskList/taskListHref";
import { MovableRow } from "../ui/movedRow";
import { RowGroup } from "../ui/RowGroup";
import { LinkRow } from "../ui/rows";
import { SectionHeading } from "../ui/SectionHeading";
import { durationWords } from "../ui/timeWords";

type Need = ComponentProps<typeof LinkRow> & { id: string };

const BLOCKED = { status: ["blocked"] } as const;

function useBlockedWork(): Need | undefined {
  const list = useTaskList(BLOCKED);
  const count = useTaskCount(list, BLOCKED);
  const now = useCurrentTime();
  const first = list.data?.[0];
  if (!first || !count) return undefined;
  const age = first.blockedAt && durationWords(now - Date.parse(first.blockedAt));
  const why = first.blockedReason ? `“${first.blockedReason}”` : first.title;
  return {
    id: "blocked",
    icon: "pause",
    tone: "warning",
    label: `${inThousands(count)} blocked`,
    detail: compact([age, compact([first.assignee?.displayName, why]).join(": ")]).join(" · "),
    onPress: () => router.push(taskListHref(BLOCKED, "Blocked")),
  };
}

const OWNERLESS = [
  {
    id: "inactive",
    assigneeId: "inactive",
    lack: "a new owner",
    detail: "Left by someone who was deactivated",
  },
  { id: "away", assigneeId: "away", lack: "cover", detail: "Due while their assignee is away" },
  { id: "unassigned", assigneeId: "none", lack: "an owner", detail: "Assigned to nobody" },
] as const;

function useOwnerlessWork(): Need[] {
  const viewer = useViewer();
  const counts = useTeamOverview().data?.needsOwner;
  if (!counts) return [];
  return OWNERLESS.filter(({ id }) => counts[id] > 0).map(({ id, assigneeId, lack, detail }) => {
    // A task with no assignee is under nobody.
    const under = id === "unassigned" ? undefined : viewer.id;
    return {
      id,
      icon: "user-x",
      tone: "warning",
      label: `${pluralize(counts[id], "task needs", "tasks need")} ${lack}`,
      detail,
      onPress: () =>
        router.push(taskListHref({ view: "unfinished", assigneeId, under }, "Needs an owner")),
    };
  });
}

const OPEN: IssueFilter = { status: ["open"] };

function useOpenIssues(): Need | undefined {
  const { data: issues = [], hasNextPage } = useIssueList(OPEN);
  const [worst] = issues;
  if (!worst) return undefined;
  return {
    id: "issues",
    icon: "alert-triangle",
    tone: worst.severity === "high" ? "danger" : "info",
    label: `${hasNextPage ? "Over " : ""}${pluralize(issues.length, "issue")} to acknowledge`,
    detail: `${SEVERITY_NAMES[worst.severity]} · ${worst.title}`,
    onPress: () => (issues.length > 1 ? openTab("issues") : router.push(`/issue/${worst.id}`)),
  };
}

/** What waits for a manager's decision. With nothing, it takes no room. */
export function NeedsYou(): ReactElement | null {
  const needs = compact([useBlockedWork(), useOpenIssues(), ...useOwnerlessWork()]);
  if (needs.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Needs you" />
      <RowGroup>
        {needs.map(({ id, ...row }, place) => (
          <MovableRow key={id} place={place}>
            <LinkRow lines={2} {...row} />
          </MovableRow>
        ))}
      </RowGroup>
    </View>
  );
}
