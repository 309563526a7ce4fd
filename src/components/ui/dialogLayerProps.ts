import type { ReactNode } from "react";

export interface DialogLayerProps {
  title: string;
  /** For Android's back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}
