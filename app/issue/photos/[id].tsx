import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PhotoViewer } from "../../../src/components/issues/PhotoViewer";

export default function IssuePhotosRoute(): ReactElement {
  const { id, photo } = useLocalSearchParams<{ id: string; photo?: string }>();
  return <PhotoViewer issueId={id.toLowerCase()} photoId={photo} />;
}
