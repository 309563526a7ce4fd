import { type ReactElement, useMemo } from "react";
import { ROLE_NAMES } from "../../../../domain/roles";
import type { ImportResult } from "../../../../domain/schemas/peopleImport";
import { inThousands, pluralize } from "../../../../domain/text";
import type { PeopleImport } from "../../../hooks/usePeopleImport";
import { PushedPage } from "../../shell/pages";
import { AppText } from "../../ui/AppText";
import { ActionButton } from "../../ui/buttons";
import { ProgressBar } from "../../ui/ProgressBar";
import { RowGroup } from "../../ui/RowGroup";
import { SwitchRow } from "../../ui/rows";
import { Notice } from "../../ui/states";
import { SaveButton } from "../SaveButton";
import { type ImportLine, ImportList } from "./ImportList";

function previewLines({ problems, newTeams, created }: ImportResult): ImportLine[] {
  return [
    ...problems.map(({ row, message }) => ({
      section: "Problems",
      title: `Row ${row}`,
      detail: message,
    })),
    ...created.map(({ isNew, displayName, role, teamName, managerName, email }) => {
      const place = [ROLE_NAMES[role], teamName, managerName && `under ${managerName}`];
      return {
        section: isNew ? "New people" : "New passwords",
        title: displayName,
        detail: `${place.filter(Boolean).join(" · ")}\n${email}`,
      };
    }),
    ...newTeams.map(title => ({ section: "New teams", title, detail: "No lead yet" })),
  ].map((line, index) => ({ ...line, id: String(index) }));
}

function previewSummary({ problems, created, newTeams, unchanged }: ImportResult): string {
  if (problems.length > 0) return "Nothing has been made. Mend these rows, then try again.";
  const added = created.filter(person => person.isNew).length;
  const teams = newTeams.length > 0 ? ` and ${pluralize(newTeams.length, "team")}` : "";
  const made =
    added > 0 ? `This makes ${pluralize(added, "account")}${teams}.` : "Nobody in it is new.";
  const left = pluralize(unchanged, "existing account is", "existing accounts are");
  return unchanged > 0 ? `${made} ${left} left unchanged.` : made;
}

type ImportPreviewProps = PeopleImport & { preview: NonNullable<PeopleImport["preview"]> };

function Footer({
  preview,
  progress,
  checking,
  problem,
  run,
  startAgain,
}: ImportPreviewProps): ReactElement {
  const { length } = preview.created;
  if (progress !== undefined) {
    return (
      <>
        <AppText kind="strong" role="status" centered>
          Making passwords: {inThousands(progress)} of {inThousands(length)}
        </AppText>
        <ProgressBar share={progress / length} />
        <AppText kind="small" tone="quiet" centered>
          Keep this page open.
        </AppText>
      </>
    );
  }
  if (length === 0) {
    return (
      <>
        {!!problem && <Notice tone="danger" message={problem} />}
        <ActionButton label="Change the list" onPress={startAgain} />
      </>
    );
  }
  const label = preview.created.some(person => person.isNew)
    ? `Import ${pluralize(length, "person", "people")}`
    : `Make ${pluralize(length, "new password")}`;
  return <SaveButton label={label} busy={checking} problem={problem} submit={async () => run()} />;
}

export function ImportPreview(importing: ImportPreviewProps): ReactElement {
  const { preview, progress, checking, check, startAgain } = importing;
  const { file, problems, unchanged } = preview;
  const lines = useMemo(() => previewLines(preview), [preview]);
  const isRunning = progress !== undefined;
  return (
    <PushedPage
      title="Import people"
      subtitle={file.name}
      onBack={isRunning ? undefined : startAgain}
      footer={<Footer {...importing} />}
    >
      <ImportList lines={lines}>
        <Notice tone={problems.length > 0 ? "danger" : "info"} message={previewSummary(preview)} />
        {problems.length === 0 && (unchanged > 0 || file.newPasswords) && (
          <RowGroup>
            <SwitchRow
              label="New passwords"
              detail="For those who have never signed in. Their old slips stop working."
              value={!!file.newPasswords}
              disabled={checking || isRunning}
              onChange={newPasswords => check({ ...file, newPasswords })}
            />
          </RowGroup>
        )}
      </ImportList>
    </PushedPage>
  );
}
