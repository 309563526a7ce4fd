import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { DialogLayerProps } from "./dialogLayerProps";

/** Puts a dialog over everything else. */
export function DialogLayer({ title, onDismiss, children }: DialogLayerProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
