import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { type OverlayProps, useKeptOpen, useOpenOverlays } from "./openOverlays";

/** It is drawn by `OverlayArea`, because a list in a sheet that a list had opened would not scroll. */
export function Overlay(overlay: OverlayProps): null {
  useKeptOpen(overlay);
  return null;
}

/** In a browser a Modal is part of the page, and keeps the keyboard's focus inside itself. */
export function OverlayArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      {useOpenOverlays().map(overlay => (
        <Modal
          key={overlay.id}
          transparent
          aria-label={overlay.title}
          onRequestClose={overlay.onDismiss}
        >
          {overlay.children}
        </Modal>
      ))}
    </>
  );
}
