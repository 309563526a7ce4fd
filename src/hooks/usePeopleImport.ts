import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ImportResult } from "../../domain/schemas/peopleImport";
import { type PeopleFile, peopleCalls } from "../api/people";
import { isUnanswered } from "../api/serverError";
import { useUserSession } from "../store/session/signIn";

export interface PeopleImport {
  /** What the last file to be checked would do, or the problems that stopped its import. */
  preview: (ImportResult & { file: PeopleFile }) | undefined;
  /** Set once people have been made. It holds their passwords, and is never saved on the device. */
  imported: ImportResult | undefined;
  checking: boolean;
  /** How many passwords are ready, while the import runs. */
  progress: number | undefined;
  problem: string | undefined;
  check: (file: PeopleFile) => void;
  run: () => void;
  startAgain: () => void;
}

const NO_ANSWER =
  "No answer came, so the people may or may not have been made. Check the file again to see.";

export function usePeopleImport(): PeopleImport {
  const { server, cache } = useUserSession();
  const [preview, setPreview] = useState<PeopleImport["preview"]>();
  const [imported, setImported] = useState<ImportResult>();
  const [progress, setProgress] = useState(0);
  const [problem, setProblem] = useState<string>();

  const checking = useMutation({
    mutationFn: (file: PeopleFile) => server.call(peopleCalls.checkImport(file)),
    onMutate: () => setProblem(undefined),
    onSuccess: (result, file) => setPreview({ ...result, file }),
    onError: error => setProblem(error.message),
  });
  const importing = useMutation({
    async mutationFn(file: PeopleFile) {
      setProblem(undefined);
      setProgress(0);
      const result = await server.call(peopleCalls.runImport(file, setProgress));
      if (result.problems.length === 0 && result.created.length > 0) setImported(result);
      else setPreview({ ...result, file });
    },
    onError(error) {
      setPreview(undefined);
      setProblem(isUnanswered(error) ? NO_ANSWER : error.message);
    },
    onSettled: () => cache.refresh("people"),
  });

  return {
    preview,
    imported,
    checking: checking.isPending,
    progress: importing.isPending ? Math.min(progress, preview?.created.length ?? 0) : undefined,
    problem,
    check: checking.mutate,
    run: () => preview && importing.mutate(preview.file),
    startAgain: () => setPreview(undefined),
  };
}
