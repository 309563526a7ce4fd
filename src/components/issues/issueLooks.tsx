import type { ReactElement } from "react";
import {
  ISSUE_STATUS_NAMES,
  type IssueCategory,
  type IssueStatus,
  SEVERITY_NAMES,
  type Severity,
} from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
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

/** Red only while it still needs someone. */
export function isPressing({ severity, status }: Issue): boolean {
  return severity === "high" && status !== "resolved";
}

export function IssuePills({ issue }: { issue: Issue }): ReactElement {
  const { status, severity } = issue;
  return (
    <>
      <Pill label={ISSUE_STATUS_NAMES[status]} tone={STATUS_TONES[status]} />
      <Pill
        label={SEVERITY_NAMES[severity]}
        icon={SEVERITY_ICONS[severity]}
        tone={isPressing(issue) ? "danger" : "quiet"}
      />
    </>
  );
}
