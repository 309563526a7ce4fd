import { useEffect, useEffectEvent, useState } from "react";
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
  /** Forgets the photos but leaves their files, which are now the outbox's. */
  handOver: () => void;
}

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
  const { owner } = useUserSession();
  const [ids = [], setIds] = useDraft<string[]>(draftName);
  const [busy, setBusy] = useState(false);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function keep(uris: string[]): Promise<void> {
    const kept = [...ids];
    let [unusable, surplus] = [0, 0];
    for (const uri of uris) {
      if (kept.length >= PHOTO_LIMITS.perIssue) {
        surplus += 1;
        dropScratch(uri);
        continue;
      }
      try {
        kept.push(await keepAsJpeg(uri));
        setIds([...kept]);
      } catch {
        unusable += 1;
      }
    }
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
      setBusy(true);
      await keep(uris);
    } catch {
      setProblem(
        source === "camera"
          ? "The camera did not give a photo. Try again, or choose one from the library."
          : "That could not be opened as a photo. Choose a picture."
      );
    }
    setBusy(false);
  }

  function remove(gone: string[]): void {
    const left = ids.filter(id => !gone.includes(id));
    setIds(left.length > 0 ? left : undefined);
    setProblem(undefined);
    for (const id of gone) discardPhoto(id).catch(warnOfStorage);
  }

  return { ids, busy, cameraDenied, problem, add, remove, handOver: () => setIds(undefined) };
}
