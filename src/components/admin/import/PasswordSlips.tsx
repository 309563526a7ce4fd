import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import type { ImportedPerson } from "../../../../domain/schemas/peopleImport";
import { pluralize } from "../../../../domain/text";
import { serverUrl } from "../../../api/serverUrl";
import { discardSaved, printPage, saveCsv } from "../../../lib/documents";
import { PushedPage } from "../../shell/pages";
import { ActionButton } from "../../ui/buttons";
import { Notice } from "../../ui/states";
import { ImportList } from "./ImportList";
import { slipsCsv, slipsHtml } from "./slips";

const FILE_NAME = "first-passwords.csv";

interface PasswordSlipsProps {
  people: ImportedPerson[];
  /** They have been saved or printed. */
  onKept: () => void;
}

export function PasswordSlips({ people, onKept }: PasswordSlipsProps): ReactElement {
  useEffect(() => () => discardSaved(FILE_NAME), []);
  const keep = useMutation({
    mutationFn: (way: "print" | "save") =>
      way === "print"
        ? printPage(slipsHtml(people, serverUrl()))
        : saveCsv(FILE_NAME, slipsCsv(people)),
    onSuccess: onKept,
    gcTime: 0,
  });
  const lines = people.map(({ email, displayName, password }) => ({
    id: email,
    section: "First passwords",
    title: displayName,
    detail: email,
    password,
  }));
  return (
    <PushedPage
      title="Import people"
      footer={
        <>
          {keep.isError && <Notice tone="danger" message="That did not finish. Try it again." />}
          <ActionButton
            kind="secondary"
            icon="download"
            label="Save as CSV"
            onPress={() => keep.mutate("save")}
          />
          <ActionButton icon="printer" label="Print slips" onPress={() => keep.mutate("print")} />
        </>
      }
    >
      <ImportList lines={lines}>
        <Notice
          tone="good"
          icon="check"
          message={`${pluralize(people.length, "person", "people")} can now sign in. Save or print the passwords: they are shown only once.`}
        />
      </ImportList>
    </PushedPage>
  );
}
