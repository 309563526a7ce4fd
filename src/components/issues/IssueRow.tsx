import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { CATEGORY_NAMES, ISSUE_STATUS_NAMES, SEVERITY_NAMES } from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { pluralize } from "../../../domain/text";
import { useCurrentTime } from "../../hooks/useClock";
import { useIssuePhotos } from "../../hooks/useIssues";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { RecordRow } from "../ui/RecordRow";
import { momentWords } from "../ui/timeWords";
import { CATEGORY_ICONS, isPressing, reporterName, taskWords } from "./issueLooks";

interface IssueRowProps {
  issue: Issue;
  editsSent: number;
  chosen?: boolean;
  /** Opens it beside the list, instead of on a page of its own. */
  onChoose?: (id: string) => void;
}

/** It shows no thumbnails, to spare the warehouse's Wi-Fi. */
export const IssueRow = memo(function IssueRow({
  issue,
  editsSent,
  chosen,
  onChoose,
}: IssueRowProps): ReactElement {
  const { id, title, status, severity, category, locationText, createdAt } = issue;
  const photos = useIssuePhotos(issue, editsSent);
  const waiting = useHasWaitingEdits(id);
  const failed = photos.some(photo => photo.place === "failed");
  const task = status !== "resolved" && taskWords(issue);
  const facts = compact([
    locationText,
    reporterName(issue),
    momentWords(createdAt, useCurrentTime()),
  ]);
  const spoken = compact([
    title,
    ISSUE_STATUS_NAMES[status],
    `${SEVERITY_NAMES[severity]} severity`,
    CATEGORY_NAMES[category],
    task,
    ...facts,
    photos.length > 0 && pluralize(photos.length, "photo"),
    failed ? "upload failed" : waiting && "waiting to sync",
  ]);
  return (
    <RecordRow
      aria-label={spoken.join(", ")}
      icon={CATEGORY_ICONS[category]}
      tone={isPressing(issue) ? "danger" : status === "resolved" ? "quiet" : "brand"}
      title={title}
      detail={facts.join(" · ")}
      chosen={onChoose && chosen}
      onPress={() => (onChoose ? onChoose(id) : router.push(`/issue/${id}`))}
      news={compact([
        isPressing(issue) && { label: "High", tone: "danger" },
        task && { label: task, tone: issue.taskStatus === "done" ? "good" : "info" },
        failed && { label: "Upload failed", tone: "warning" },
        waiting && !failed && { label: "Waiting to sync", tone: "info" },
      ] as const)}
    />
  );
});
