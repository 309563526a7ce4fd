import { useCallback } from "react";
import type { PersonRef } from "../../domain/schemas/common";
import { overviewCalls } from "../api/overview";
import { type ShownAway, awayChange } from "../store/outbox/awayEdits";
import { useUserSession, useViewer } from "../store/session/signIn";
import { useEditsOver } from "./useOutbox";
import { useServerData } from "./useServerData";

/** It shows at once and works offline. With no time, it marks the person as back. */
export function useSetAway(): (person: PersonRef, until: string | null) => Promise<void> {
  const { outbox } = useUserSession();
  return (person, until) => outbox.add(awayChange(person, until));
}

type WithAway = <Person extends ShownAway>(id: string, person: Person) => Person;

/** Gives a function that lays over a person the changes of absence that this read lacks. */
export function useAwayEdits(read: { editsSent: number }): WithAway {
  const edits = useEditsOver<ShownAway>(read, "away");
  return useCallback(
    (id, person) => {
      const latest = edits.findLast(edit => edit.about.includes(id));
      return latest ? { ...person, ...latest.shown } : person;
    },
    [edits]
  );
}

export function useOwnAway(): string | null {
  const { id } = useViewer();
  const read = useServerData(overviewCalls.away({ id }));
  return useAwayEdits(read)<ShownAway>(id, read.data ?? { awayUntil: null }).awayUntil;
}
