import type { ReactElement } from "react";
import {
  CATEGORY_NAMES,
  ISSUE_STATUS_NAMES,
  type IssueCategory,
  type IssueStatus,
  SEVERITY_NAMES,
  type Severity,
} from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { TASK_STATUS_NAMES } from "../../../domain/tasks";
import type { Tone } from "../../theme";
import type { Glyph } from "../ui/Icon";
import { Pill } from "../ui/Pill";

export const CATEGORY_ICONS: Record<IssueCategory, Glyph> = {
  stock: "package",
  damage: "alert-octagon",
  equipment: "tool",
  safety: "shield",
  other: "help-circle",
};

const STATUS_TONES: Record<IssueStatus, Tone> = {
  open: "warning",
  acknowledged: "info",
  resolved: "good",
};

const SEVERITY_ICONS: Record<Severity, Glyph> = {
  low: "arrow-down",
  medium: "minus",
  high: "arrow-up",
};

export function reporterName({ fromNotion, reporter }: Issue): string {
  return fromNotion ? "Notion" : reporter.displayName;
}

/** "Task in progress", or undefined if no task was made from the issue. */
export function taskWords({ taskStatus }: Issue): string | undefined {
  return taskStatus ? `Task ${TASK_STATUS_NAMES[taskStatus].toLowerCase()}` : undefined;
}

/** A severe issue is drawn in red only until it is resolved. */
export function isPressing({ severity, status }: Issue): boolean {
  return severity === "high" && status !== "resolved";
}

export function IssuePills({ issue }: { issue: Issue }): ReactElement {
  const { status, severity, category } = issue;
  return (
    <>
      <Pill label={ISSUE_STATUS_NAMES[status]} tone={STATUS_TONES[status]} />
      <Pill
        label={`${SEVERITY_NAMES[severity]} severity`}
        icon={SEVERITY_ICONS[severity]}
        tone={isPressing(issue) ? "danger" : "quiet"}
      />
      <Pill label={CATEGORY_NAMES[category]} icon={CATEGORY_ICONS[category]} />
    </>
  );
}
