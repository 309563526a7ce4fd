import { type ReactElement, useState } from "react";
import { IMPORT_LIMITS, IMPORT_TOO_LARGE } from "../../../../domain/schemas/peopleImport";
import { inThousands } from "../../../../domain/text";
import type { PeopleImport } from "../../../hooks/usePeopleImport";
import { pickFile } from "../../../lib/documents";
import { FormPage } from "../../shell/pages";
import { AppText } from "../../ui/AppText";
import { ActionButton } from "../../ui/buttons";
import { Column, RaisedCard } from "../../ui/layout";
import { TextField } from "../../ui/TextField";
import { SaveButton } from "../SaveButton";

const COLUMN_HELP = {
  Name: "As it should be shown.",
  Email: "For someone with no mailbox, a staff address such as e10234@site will do.",
  Role: "By name, such as Senior Picker, or by number, from 1 to 6.",
  Manager: "Their email. The rows can come in any order.",
  Team: "It is made if it is new.",
};

interface ImportFormProps extends PeopleImport {
  pasted: string;
  onPaste: (text: string) => void;
}

export function ImportForm({
  pasted,
  onPaste,
  check,
  checking,
  problem,
}: ImportFormProps): ReactElement {
  const [fileProblem, setFileProblem] = useState<string>();

  async function checkFile(): Promise<void> {
    setFileProblem(undefined);
    try {
      const file = await pickFile();
      if (file && file.size > IMPORT_LIMITS.bytes) setFileProblem(IMPORT_TOO_LARGE);
      else if (file) check({ name: file.name, csv: await file.text() });
    } catch {
      setFileProblem("The file could not be read. Choose it again, or paste its cells.");
    }
  }

  async function checkPasted(): Promise<void> {
    setFileProblem(pasted.trim() ? undefined : "Choose a file, or paste some cells first.");
    if (pasted.trim()) check({ name: "Pasted cells", csv: pasted });
  }

  return (
    <FormPage
      title="Import people"
      footer={
        <SaveButton
          label="Preview"
          busy={checking}
          problem={fileProblem ?? problem}
          submit={checkPasted}
        />
      }
    >
      <RaisedCard gap="sm">
        <AppText kind="strong">
          A header row, then one row for each person, up to {inThousands(IMPORT_LIMITS.people)}
        </AppText>
        <Column gap="xs">
          {Object.entries(COLUMN_HELP).map(([column, help]) => (
            <AppText key={column} kind="small" tone="quiet">
              <AppText kind="smallStrong">{column}:</AppText> {help}
            </AppText>
          ))}
        </Column>
      </RaisedCard>
      <ActionButton
        kind="secondary"
        icon="upload"
        label="Choose a CSV file"
        disabled={checking}
        onPress={checkFile}
      />
      <TextField
        label="Or paste cells from a spreadsheet"
        hint="Nothing is made until you have seen the preview."
        placeholder="Name, Email, Role, Manager, Team"
        multiline
        numberOfLines={5}
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChangeText={onPaste}
      />
    </FormPage>
  );
}
