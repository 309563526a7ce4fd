import type { ReactElement } from "react";
import { ActivityIndicator, Linking, View } from "react-native";
import { PHOTO_LIMITS } from "../../../domain/issues";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { TintedIcon } from "../ui/TintedIcon";
import { ActionButton, IconButton } from "../ui/buttons";
import { FieldFrame } from "../ui/FieldFrame";
import { Column, Row } from "../ui/layout";
import { Notice } from "../ui/states";
import { Tappable } from "../ui/Tappable";
import { themedStyles, usePalette } from "../ui/themed";
import { Photo, PhotoGrid, useTileStyles } from "./Photo";
import type { PhotoDraft } from "./usePhotoDraft";

const SOURCES = [
  { source: "camera", icon: "camera", label: "Take photo" },
  { source: "library", icon: "image", label: "Choose photos" },
] as const;

export function PhotoField({ photos }: { photos: PhotoDraft }): ReactElement {
  const styles = useStyles();
  const { tile } = useTileStyles();
  const palette = usePalette();
  const { ids, busy } = photos;
  return (
    <FieldFrame label={`Photos (${ids.length} of ${PHOTO_LIMITS.perIssue})`} error={photos.problem}>
      <Column gap="sm">
        {(ids.length > 0 || busy) && (
          <PhotoGrid>
            {ids.map((id, index) => (
              <View key={id} style={tile}>
                <Photo photo={{ id, place: "waiting" }} label={`Photo ${index + 1}`} size="thumb" />
                <IconButton
                  icon="trash-2"
                  label={`Remove photo ${index + 1}`}
                  disabled={busy}
                  style={styles.remove}
                  onPress={() => photos.remove([id])}
                />
              </View>
            ))}
            {busy && (
              <View style={[tile, styles.centred]}>
                <ActivityIndicator aria-label="Preparing photo" color={palette.brand} />
              </View>
            )}
          </PhotoGrid>
        )}
        {ids.length < PHOTO_LIMITS.perIssue && (
          <Row style={styles.sources}>
            {SOURCES.map(({ source, icon, label }) => (
              <Tappable
                key={source}
                aria-label={label}
                disabled={busy}
                style={[styles.source, styles.centred]}
                onPress={() => void photos.add(source)}
              >
                <TintedIcon icon={icon} />
                <AppText kind="smallStrong" centered>
                  {label}
                </AppText>
              </Tappable>
            ))}
          </Row>
        )}
        {photos.cameraDenied && (
          <Notice
            tone="warning"
            icon="camera-off"
            message="Camera access is off. Allow it in Settings, or choose from the library."
          >
            <ActionButton
              kind="plain"
              label="Settings"
              onPress={() => void Linking.openSettings()}
            />
          </Notice>
        )}
      </Column>
    </FieldFrame>
  );
}

const useStyles = themedStyles(palette => ({
  centred: { alignItems: "center", justifyContent: "center" },
  remove: { position: "absolute", top: SPACE.hair, right: SPACE.hair },
  sources: { alignItems: "stretch" },
  source: {
    flex: 1,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.inner,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
