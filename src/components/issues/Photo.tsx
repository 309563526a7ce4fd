import { Image, type ImageSource } from "expo-image";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { photoUrl } from "../../api/issues";
import type { IssuePhoto } from "../../hooks/useIssues";
import { keptPhotoUri } from "../../lib/queuedPhotos";
import { useOffline } from "../../lib/connection";
import { backoffMs } from "../../store/outbox/retryQueue";
import { useAccessToken } from "../../store/session/signIn";
import { RADIUS, SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { themedStyles } from "../ui/themed";

interface PhotoProps {
  photo: IssuePhoto;
  label: string;
  size: "thumb" | "full";
}

/** Gives nothing while a photo that is still on this device is being looked up. */
function useSource({ id, place }: IssuePhoto, size: PhotoProps["size"]): ImageSource | undefined {
  const token = useAccessToken();
  const [keptUri, setKeptUri] = useState<string>();
  const sent = place === "sent";
  useEffect(() => {
    // The file goes as soon as it is sent, and the server's copy then takes its place.
    if (!sent) keptPhotoUri(id).then(setKeptUri, () => {});
  }, [id, sent]);

  return useMemo(() => {
    if (!sent) return keptUri ? { uri: keptUri } : undefined;
    const uri = photoUrl(id, size);
    return { uri, headers: { Authorization: `Bearer ${token}` } };
  }, [keptUri, sent, id, size, token]);
}

/** Fills its parent. A failed load is tried again after a pause, or when the connection changes. */
export function Photo({ photo, label, size }: PhotoProps): ReactElement {
  const styles = useStyles();
  const offline = useOffline();
  const source = useSource(photo, size);
  const [failure, setFailure] = useState<{ source?: ImageSource; offline: boolean }>();
  const [loaded, setLoaded] = useState(false);
  const failed = !!failure && failure.source === source && failure.offline === offline;
  const failures = useRef(0);
  useEffect(() => {
    if (!failed || offline) return;
    const timer = setTimeout(() => setFailure(undefined), backoffMs(++failures.current));
    return () => clearTimeout(timer);
  }, [failed, offline]);
  return (
    <View style={styles.ground}>
      {(failed || !loaded) && <Icon name={failed ? "cloud-off" : "image"} size={24} tone="quiet" />}
      {failed ? (
        <AppText kind="micro" tone="quiet" centered>
          {offline ? "Offline" : "Not loaded"}
        </AppText>
      ) : (
        source && (
          <Image
            source={source}
            accessible
            accessibilityLabel={label}
            // Handhelds are shared, so nothing is kept for whoever signs in next.
            cachePolicy="none"
            contentFit={size === "thumb" ? "cover" : "contain"}
            style={StyleSheet.absoluteFill}
            onLoad={() => setLoaded(true)}
            onError={() => setFailure({ source, offline })}
          />
        )
      )}
    </View>
  );
}

/** Square tiles, three across on a phone. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

export const useTileStyles = themedStyles(palette => ({
  tile: {
    width: "31%",
    maxWidth: 132,
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: RADIUS.inner,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.well,
  },
}));

const useStyles = themedStyles(() => ({
  ground: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACE.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
}));
