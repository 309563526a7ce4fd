import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay";

/** In a browser a Modal is part of the page, and keeps the keyboard's focus inside itself. */
export function Overlay({ title, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

export function OverlayArea({ children }: { children: ReactNode }): ReactNode {
  return children;
}
