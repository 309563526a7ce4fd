import type { ReactElement } from "react";
import { mayAddPhotos } from "../../../domain/issues";
import type { Issue } from "../../../domain/schemas/issues";
import { pluralize } from "../../../domain/text";
import { type IssuePhoto, useUploadingPhoto } from "../../hooks/useIssues";
import { isWaiting } from "../../store/outbox/edits";
import { endOfPhotos } from "../../store/outbox/issueEdits";
import { useUserSession, useViewer } from "../../store/session/signIn";
import { ActionButton, IconButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { Notice } from "../ui/states";

interface UploadNoticeProps {
  issue: Issue;
  photos: IssuePhoto[];
}

function RemoveUnsentButton({ issue, count }: { issue: Issue; count: string }): ReactElement {
  const { outbox } = useUserSession();

  async function remove(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Remove ${count}?`,
      message: "The report stays, without what has not been uploaded.",
      confirmLabel: "Remove",
      cancelLabel: "Keep trying",
      danger: true,
    });
    if (!agreed) return;
    const waiting = outbox.store.getState().entries.filter(isWaiting);
    const uploads = waiting.filter(({ photoId, about }) => photoId && about.includes(issue.id));
    await Promise.all([
      ...uploads.map(({ key }) => outbox.dismiss(key)),
      outbox.add(endOfPhotos(issue)),
    ]);
  }

  return <IconButton kind="plain" icon="trash-2" label="Remove unsent photos" onPress={remove} />;
}

/** How the photos that the server does not have yet are getting on, here or on the reporter's device. */
export function UploadNotice({ issue, photos }: UploadNoticeProps): ReactElement | null {
  const { outbox } = useUserSession();
  const isReporter = mayAddPhotos(useViewer(), issue);
  const uploadingId = useUploadingPhoto();
  const unsent = photos.filter(photo => photo.place !== "sent");
  const elsewhere = issue.photosToCome - (photos.length - issue.photoKeys.length);
  if (unsent.length === 0 && !(elsewhere > 0)) return null;

  const count = pluralize(unsent.length || elsewhere, "photo");
  const removeButton = isReporter && <RemoveUnsentButton issue={issue} count={count} />;
  const uploading = unsent.some(photo => photo.id === uploadingId);
  const progress = uploading ? `Uploading. ${count} to go.` : undefined;
  if (!unsent.some(photo => photo.place === "failed")) {
    const waiting = `${count} ${unsent.length > 0 ? "waiting to upload" : "still to come"}`;
    return (
      <Notice icon="upload-cloud" message={progress ?? waiting}>
        {removeButton}
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      message={progress ?? `Upload failed. ${count} still queued.`}
    >
      <ActionButton
        kind="plain"
        label="Retry"
        aria-label="Retry upload"
        busy={uploading}
        onPress={outbox.retry}
      />
      {removeButton}
    </Notice>
  );
}
