import { useEffect, useEffectEvent, useState } from "react";
import { create } from "zustand";
import { PHOTO_LIMITS } from "../../../domain/issues";
import { pluralize } from "../../../domain/text";
import { useDraft } from "../../hooks/useDraft";
import { keepAsJpeg, mayUseCamera, pickPhotos } from "../../lib/photoPicker";
import { discardPhoto } from "../../lib/queuedPhotos";
import { dropScratch } from "../../lib/scratchFiles";
import { pickFor, strandedPhotos } from "../../lib/strandedPhotos";
import { useUserSession } from "../../store/session/signIn";
import { warnOfStorage } from "../../store/session/userSession";

export interface PhotoDraft {
  ids: string[];
  /** Photos are being resized, and the report must wait for them. */
  busy: boolean;
  cameraDenied: boolean;
  problem: string | undefined;
  add: (source: "camera" | "library") => Promise<void>;
  remove: (ids: string[]) => void;
  /** Removes every photo, those that are still being resized too. */
  discard: () => void;
  /** Forgets the photos but leaves their files, which are now the outbox's. */
  handOver: () => void;
}

/** The resizing under way for each draft. It outlasts the page, which may be left and opened again. */
const useResizing = create<Record<string, AbortController | undefined>>(() => ({}));

function problemWords(unusable: number, surplus: number): string {
  return [
    unusable > 0 && `${pluralize(unusable, "file")} could not be read or saved as a photo.`,
    surplus > 0 &&
      `An issue holds ${PHOTO_LIMITS.perIssue} photos, so ${pluralize(surplus, "was", "were")} left out.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** The photos of a report that is being written. They outlast the app, like the rest of the draft. */
export function usePhotoDraft(draftName: string): PhotoDraft {
  const { owner, drafts } = useUserSession();
  const [ids = [], setIds] = useDraft<string[]>(draftName);
  const job = `${owner}/${draftName}`;
  const resizing = useResizing(all => all[job]);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function keep(uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    const work = new AbortController();
    const keptIds = (): string[] =>
      (drafts.store.getState()[draftName] as string[] | undefined) ?? [];
    let [unusable, surplus] = [0, 0];
    useResizing.setState({ [job]: work });
    for (const uri of uris) {
      if (work.signal.aborted || keptIds().length >= PHOTO_LIMITS.perIssue) {
        surplus += 1;
        dropScratch(uri);
        continue;
      }
      const id = await keepAsJpeg(uri).catch(() => undefined);
      if (id === undefined) unusable += 1;
      else if (work.signal.aborted) discardPhoto(id).catch(warnOfStorage);
      else setIds([...keptIds(), id]);
    }
    if (work.signal.aborted) return;
    useResizing.setState({ [job]: undefined });
    setProblem(problemWords(unusable, surplus));
  }

  const recover = useEffectEvent(keep);
  useEffect(() => void strandedPhotos(owner).then(uris => recover(uris)), [owner]);

  async function add(source: "camera" | "library"): Promise<void> {
    try {
      const denied = source === "camera" && !(await mayUseCamera());
      if (source === "camera") setCameraDenied(denied);
      const uris = await pickFor(owner, () =>
        pickPhotos(denied ? "library" : source, PHOTO_LIMITS.perIssue - ids.length)
      );
      await keep(uris);
    } catch {
      setProblem(
        source === "camera"
          ? "The camera did not give a photo. Try again, or choose one from the library."
          : "That could not be opened as a photo. Choose a picture."
      );
    }
  }

  function remove(gone: string[]): void {
    const left = ids.filter(id => !gone.includes(id));
    setIds(left.length > 0 ? left : undefined);
    setProblem(undefined);
    for (const id of gone) discardPhoto(id).catch(warnOfStorage);
  }

  function discard(): void {
    resizing?.abort();
    useResizing.setState({ [job]: undefined });
    remove(ids);
  }

  const handOver = (): void => setIds(undefined);
  return {
    ids,
    busy: resizing !== undefined,
    cameraDenied,
    problem,
    add,
    remove,
    discard,
    handOver,
  };
}
