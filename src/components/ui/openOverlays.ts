import { type ReactNode, useId, useLayoutEffect } from "react";
import { create } from "zustand";
import { useSignIn } from "../../store/session/signIn";

export interface OverlayProps {
  title: string;
  /** For Android's back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

interface OpenOverlay extends OverlayProps {
  id: string;
  personId: string | undefined;
}

/** In the order of opening. */
const useOverlays = create<{ open: ReadonlyMap<string, OpenOverlay> }>(() => ({
  open: new Map(),
}));

function place(id: string, overlay: OpenOverlay | null): void {
  const open = new Map(useOverlays.getState().open);
  if (overlay) open.set(id, overlay);
  else open.delete(id);
  useOverlays.setState({ open });
}

function usePersonId(): string | undefined {
  return useSignIn(({ current }) => current?.userSession.personId);
}

/** Hands an overlay to `OverlayArea`, for as long as the caller is mounted. */
export function useKeptOpen(overlay: OverlayProps): void {
  const id = useId();
  const personId = usePersonId();
  useLayoutEffect(() => place(id, { ...overlay, id, personId }));
  useLayoutEffect(() => () => place(id, null), [id]);
}

/** What a person had open goes in the same render as their sign-in, since it may read their data. */
export function useOpenOverlays(): OpenOverlay[] {
  const personId = usePersonId();
  const open = useOverlays(state => state.open);
  return [...open.values()].filter(overlay => overlay.personId === personId);
}
