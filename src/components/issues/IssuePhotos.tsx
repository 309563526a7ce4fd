import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { pluralize } from "../../../domain/text";
import type { IssuePhoto } from "../../hooks/useIssues";
import { isWaiting } from "../../store/outbox/edits";
import { useUserSession } from "../../store/session/signIn";
import { RADIUS, SPACE } from "../../theme";
import { ActionButton, IconButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { Icon } from "../ui/Icon";
import { Notice } from "../ui/states";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { Photo, PhotoGrid, useTileStyles } from "./Photo";

function UploadNews({ photos }: { photos: IssuePhoto[] }): ReactElement | null {
  const { outbox } = useUserSession();
  const unsent = photos.filter(photo => photo.place !== "sent");
  if (unsent.length === 0) return null;
  const count = pluralize(unsent.length, "photo");
  if (unsent.every(photo => photo.place === "waiting")) {
    return <Notice icon="upload-cloud" message={`${count} waiting to upload`} />;
  }

  async function giveUp(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Remove ${count}?`,
      message: "The report stays, without what has not been uploaded.",
      confirmLabel: "Remove",
      cancelLabel: "Keep trying",
      danger: true,
    });
    if (!agreed) return;
    for (const { key, photoId } of outbox.store.getState().entries.filter(isWaiting)) {
      if (unsent.some(photo => photo.id === photoId)) await outbox.dismiss(key);
    }
  }

  return (
    <Notice tone="warning" icon="alert-circle" message={`Upload failed. ${count} still queued.`}>
      <ActionButton kind="plain" label="Retry" aria-label="Retry upload" onPress={outbox.retry} />
      <IconButton kind="plain" icon="trash-2" label="Remove unsent photos" onPress={giveUp} />
    </Notice>
  );
}

/** Thumbnails that open full size, and how those that are not sent yet are getting on. */
export function IssuePhotos({
  issueId,
  photos,
}: {
  issueId: string;
  photos: IssuePhoto[];
}): ReactElement | null {
  const styles = useStyles();
  const { tile } = useTileStyles();
  if (photos.length === 0) return null;
  return (
    <>
      <PhotoGrid>
        {photos.map((photo, index) => (
          <Tappable
            key={photo.id}
            aria-label={`Open photo ${index + 1}${photo.place === "sent" ? "" : ", not sent yet"}`}
            style={tile}
            onPress={() => router.push(`/issue/photos/${issueId}?photo=${photo.id}`)}
          >
            <Photo photo={photo} label={`Photo ${index + 1}`} size="thumb" />
            {photo.place !== "sent" && (
              <View style={styles.unsent}>
                <Icon name="upload-cloud" size={16} tone="info" />
              </View>
            )}
          </Tappable>
        ))}
      </PhotoGrid>
      <UploadNews photos={photos} />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  unsent: {
    position: "absolute",
    right: SPACE.xs,
    bottom: SPACE.xs,
    padding: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
  },
}));
