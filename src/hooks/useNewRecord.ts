import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { newId } from "../lib/newId";
import { draftNames } from "../store/session/drafts";
import { useUserSession } from "../store/session/signIn";

export interface NewRecord {
  /** Fixed while the form is open, so that a double tap makes one record. */
  id: string;
  draftName: string;
}

/** For a form that makes a record. Opened with `?again=`, it carries on with one that was refused. */
export function useNewRecord(draftName: string): NewRecord {
  const { again } = useLocalSearchParams<{ again?: string }>();
  const { outbox } = useUserSession();
  const [record] = useState(() => {
    const { entries } = outbox.store.getState();
    const isRefused = entries.some(entry => entry.state === "rejected" && entry.creates === again);
    return again && isRefused ? { id: again, refused: true } : { id: newId(), refused: false };
  });
  return { id: record.id, draftName: record.refused ? draftNames.refused(record.id) : draftName };
}
