import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Issue } from "../../../domain/schemas/issues";
import { useIssue, useIssuePhotos } from "../../hooks/useIssues";
import { PushedPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import { BlankState } from "../ui/states";
import { NoIssuePage } from "./IssuePage";
import { Photo } from "./Photo";

function PhotoPage({
  issue,
  editsSent,
  photoId,
}: {
  issue: Issue;
  editsSent: number;
  photoId?: string;
}): ReactElement {
  const photos = useIssuePhotos(issue, editsSent);
  const place = Math.max(
    0,
    photos.findIndex(photo => photo.id === photoId)
  );
  const shown = photos[place];
  const title = shown ? `Photo ${place + 1} of ${photos.length}` : "Photos";
  const step = (label: string, by: number): ReactElement => (
    <ActionButton
      kind="secondary"
      label={label}
      style={styles.step}
      onPress={() => router.setParams({ photo: photos.at((place + by) % photos.length)?.id })}
    />
  );
  return (
    <PushedPage
      title={title}
      footer={
        photos.length > 1 && (
          <Row wrap>
            {step("Previous", -1)}
            {step("Next", 1)}
          </Row>
        )
      }
    >
      {shown ? (
        <Photo key={shown.id} photo={shown} label={`${title}, full size`} size="full" />
      ) : (
        <BlankState icon="image" title="This issue has no photos" />
      )}
    </PushedPage>
  );
}

/** A page like any other, so that banners and toasts show with it and Back leaves it. */
export function PhotoViewer({
  issueId,
  photoId,
}: {
  issueId: string;
  photoId?: string;
}): ReactElement {
  const read = useIssue(issueId);
  if (!read.data) return <NoIssuePage id={issueId} read={read} />;
  return <PhotoPage issue={read.data} editsSent={read.editsSent} photoId={photoId} />;
}

const styles = StyleSheet.create({ step: { flexGrow: 1, flexBasis: 120 } });
