import type { ReactElement } from "react";
import { Modal, StyleSheet } from "react-native";
import type { IssuePhoto } from "../../hooks/useIssues";
import { PushedPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { Row } from "../ui/layout";
import { useOnPageChange } from "../ui/useOnPageChange";
import { Photo } from "./Photo";

interface PhotoViewerProps {
  photos: IssuePhoto[];
  shown: IssuePhoto;
  /** With no id, closes the viewer. */
  onShow: (id?: string) => void;
}

export function PhotoViewer({ photos, shown, onShow }: PhotoViewerProps): ReactElement {
  const place = photos.indexOf(shown);
  const title = `Photo ${place + 1} of ${photos.length}`;
  const close = (): void => onShow();
  useOnPageChange(close);
  const step = (label: string, by: number): ReactElement => (
    <ActionButton
      kind="secondary"
      label={label}
      style={styles.step}
      onPress={() => onShow(photos.at((place + by) % photos.length)?.id)}
    />
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={close}
    >
      <PushedPage
        title={title}
        onBack={close}
        footer={
          photos.length > 1 && (
            <Row wrap>
              {step("Previous", -1)}
              {step("Next", 1)}
            </Row>
          )
        }
      >
        <Photo key={shown.id} photo={shown} label={`${title}, full size`} size="full" />
      </PushedPage>
    </Modal>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 1, flexBasis: 120 } });
