import { router } from "expo-router";
import { type ReactElement, memo } from "react";
import { StyleSheet } from "react-native";
import { CATEGORY_NAMES, ISSUE_STATUS_NAMES, SEVERITY_NAMES } from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { pluralize } from "../../../domain/text";
import { useIssuePhotos } from "../../hooks/useIssues";
import { useCurrentTime } from "../../hooks/useClock";
import { useHasWaitingEdits } from "../../hooks/useOutbox";
import { SPACE } from "../../theme";
import { WaitingPill } from "../taskList/taskPills";
import { AppText } from "../ui/AppText";
import { TintedIcon } from "../ui/TintedIcon";
import { Column, Row, useSurfaces } from "../ui/layout";
import { Pill } from "../ui/Pill";
import { Tappable } from "../ui/Tappable";
import { momentWords } from "../ui/timeWords";
import { CATEGORY_ICONS, IssuePills, isPressing } from "./issueLooks";

interface IssueRowProps {
  issue: Issue;
  editsSent: number;
}

/** It counts the photos instead of showing them, to spare the warehouse's Wi-Fi. */
export const IssueRow = memo(function IssueRow({ issue, editsSent }: IssueRowProps): ReactElement {
  const { id, title, category, locationText, reporter, createdAt } = issue;
  const photos = useIssuePhotos(issue, editsSent);
  const waiting = useHasWaitingEdits(id);
  const failed = photos.some(photo => photo.place === "failed");
  const facts = [locationText, reporter.displayName, momentWords(createdAt, useCurrentTime())];
  const spoken = [
    title,
    ISSUE_STATUS_NAMES[issue.status],
    `${SEVERITY_NAMES[issue.severity]} severity`,
    CATEGORY_NAMES[category],
    ...facts,
    photos.length > 0 && pluralize(photos.length, "photo"),
    failed ? "upload failed" : waiting && "waiting to sync",
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(", ")}
      style={[useSurfaces().card, styles.card]}
      onPress={() => router.push(`/issue/${id}`)}
    >
      <TintedIcon icon={CATEGORY_ICONS[category]} tone={isPressing(issue) ? "danger" : "brand"} />
      <Column gap="xs" grow>
        <AppText kind="strong" numberOfLines={3}>
          {title}
        </AppText>
        <AppText kind="small" tone="quiet" numberOfLines={3}>
          {facts.filter(Boolean).join(" · ")}
        </AppText>
        <Row wrap gap="xs" style={styles.pills}>
          <IssuePills issue={issue} />
          {photos.length > 0 && <Pill icon="camera" label={String(photos.length)} />}
          {failed && <Pill icon="alert-circle" tone="warning" label="Upload failed" />}
          {waiting && !failed && <WaitingPill />}
        </Row>
      </Column>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACE.md, padding: SPACE.md, paddingRight: SPACE.lg },
  pills: { marginTop: SPACE.hair },
});
