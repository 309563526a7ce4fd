import { type Href, router } from "expo-router";
import { useEffect } from "react";
import type { Task } from "../../domain/schemas/tasks";
import { discardPhoto } from "../lib/queuedPhotos";
import { dependsOn, refusalMessage } from "../store/outbox/answers";
import { type ClashChoices, clashChoices } from "../store/outbox/clashes";
import type { Edit, OutboxEntry } from "../store/outbox/edits";
import { type ReopenedForm, abandon, reopenedFormFor, reopen } from "../store/outbox/reopening";
import { draftNames } from "../store/session/drafts";
import { useUserSession, useViewer } from "../store/session/signIn";
import { warnOfStorage } from "../store/session/userSession";
import { emptySlot } from "../store/toasts";
import { useDraft } from "./useDraft";
import { useOutboxEntries } from "./useOutbox";

/** What the author of a refused edit can do about it. */
export interface RefusalActions {
  /** Present if it crossed someone else's change. Pass one of its edits to `settle`. */
  choices?: ClashChoices;
  /** The photos that wait with a refused report. */
  photoCount: number;
  settle: (edit: Edit | undefined) => void;
  /** Present if it can be opened in its form again. */
  openInForm?: () => void;
  dismiss: () => void;
}

function hrefOf(target: ReopenedForm): Href {
  switch (target.form) {
    case "newTask":
      return `/task/new?again=${target.again}`;
    case "newIssue":
      return `/issue/new?again=${target.again}`;
    case "newBroadcast":
      return `/broadcast/new?again=${target.again}`;
    case "conversion":
      return `/issue/convert/${target.issueId}?again=${target.again}`;
    case "editTask":
      return `/task/edit/${target.taskId}`;
    case "comment":
      return `/${target.parent.parentType}/${target.parent.parentId}`;
  }
}

export function useRefusal(entry: OutboxEntry): RefusalActions {
  const session = useUserSession();
  const viewer = useViewer();
  const target = reopenedFormFor(entry);
  const uploads = useOutboxEntries(other => !!other.photoId && dependsOn(other, entry));
  const [draftPhotos = []] = useDraft<string[]>(
    draftNames.photosOf(draftNames.refused(entry.creates ?? ""))
  );

  // The refusal is on screen in full now, and its toast would outlive settling it.
  useEffect(() => emptySlot(refusalMessage(entry)), [entry]);

  function openInForm(form: ReopenedForm): void {
    reopen(entry, session);
    // A form that is open already holds another record, so a new one goes on top of it.
    if ("again" in form) router.push(hrefOf(form));
    else router.navigate(hrefOf(form));
  }

  return {
    choices: entry.clash && clashChoices(viewer, entry.shown as Partial<Task>, entry.clash),
    photoCount: uploads.length + draftPhotos.length,
    settle: edit => void session.outbox.replace([entry], edit ? [edit] : []),
    openInForm: target && (() => openInForm(target)),
    dismiss() {
      for (const photoId of abandon(entry, session)) discardPhoto(photoId).catch(warnOfStorage);
    },
  };
}
