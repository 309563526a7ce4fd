import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Issue } from "../../../domain/schemas/issues";
import { useIssuePhotos } from "../../hooks/useIssues";
import { RADIUS, SPACE } from "../../theme";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { themedStyles } from "../ui/themed";
import { Photo, PhotoGrid, useTileStyles } from "./Photo";
import { UploadNotice } from "./UploadNotice";

/** Thumbnails that open full size, and news of the photos that have not arrived. */
export function IssuePhotos({
  issue,
  editsSent,
}: {
  issue: Issue;
  editsSent: number;
}): ReactElement {
  const styles = useStyles();
  const { tile } = useTileStyles();
  const photos = useIssuePhotos(issue, editsSent);
  return (
    <>
      {photos.length > 0 && (
        <PhotoGrid>
          {photos.map((photo, index) => (
            <Tappable
              key={photo.id}
              aria-label={`Open photo ${index + 1}${photo.place === "sent" ? "" : ", not sent yet"}`}
              style={tile}
              onPress={() => router.push(`/issue/photos/${issue.id}?photo=${photo.id}`)}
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
      )}
      <UploadNotice issue={issue} photos={photos} />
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
