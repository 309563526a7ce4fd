import type { ReactElement } from "react";
import {
  PRIORITY_NAMES,
  type Priority,
  TASK_STATUS_NAMES,
  type TaskStatus,
} from "../../../domain/tasks";
import type { Tone } from "../../theme";
import type { Glyph } from "../ui/Icon";
import { Pill } from "../ui/Pill";

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: "quiet",
  in_progress: "info",
  blocked: "warning",
  done: "good",
  cancelled: "quiet",
};

const PRIORITY_LOOKS: Record<Priority, { tone: Tone; icon: Glyph }> = {
  low: { tone: "quiet", icon: "arrow-down" },
  medium: { tone: "quiet", icon: "minus" },
  high: { tone: "warning", icon: "arrow-up" },
  urgent: { tone: "danger", icon: "chevrons-up" },
};

export function StatusPill({ status }: { status: TaskStatus }): ReactElement {
  return <Pill label={TASK_STATUS_NAMES[status]} tone={STATUS_TONES[status]} />;
}

export function PriorityPill({ priority }: { priority: Priority }): ReactElement {
  return <Pill label={PRIORITY_NAMES[priority]} {...PRIORITY_LOOKS[priority]} />;
}

/** Marks a record with an edit that the server has not had yet. */
export function WaitingPill(): ReactElement {
  return <Pill label="Waiting to sync" tone="info" icon="upload-cloud" />;
}
