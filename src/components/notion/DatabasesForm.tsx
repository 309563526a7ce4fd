import { type ReactElement, useState } from "react";
import { SYNCED_KINDS } from "../../../domain/notion";
import {
  type NotionConfig,
  type NotionDatabases,
  type Proposals,
  notionDatabasesSchema,
} from "../../../domain/schemas/notion";
import { pluralize } from "../../../domain/text";
import { askToDiscard, useLeaving } from "../ui/useLeaving";
import { useProposeMapping, useSaveNotion } from "../../hooks/useNotion";
import { useServerForm } from "../../hooks/useServerForm";
import { SaveButton } from "../admin/SaveButton";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { FormTextField } from "../ui/formFields";
import { Notice } from "../ui/states";
import { DATABASE_LABELS, MappingPicker } from "./mappingCards";

interface DatabasesFormProps {
  config: NotionConfig;
  onSaved: () => void;
  /** Absent while there are no saved settings to go back to. */
  onCancel?: () => void;
}

/** First the two links, then the mapping that the server proposes for them. */
export function DatabasesForm({ config, onSaved, onCancel }: DatabasesFormProps): ReactElement {
  const propose = useProposeMapping();
  const saving = useSaveNotion();
  const [found, setFound] = useState<NotionDatabases & Proposals>();
  const [remapped, setRemapped] = useState(false);
  const { form, ...lookingUp } = useServerForm({
    schema: notionDatabasesSchema,
    defaultValues: {
      taskDatabaseId: config.taskDatabaseId ?? "",
      issueDatabaseId: config.issueDatabaseId ?? "",
    },
    send: async databases => setFound({ ...databases, ...(await propose(databases)) }),
  });
  const unsaved = form.formState.isDirty || remapped;
  useLeaving(unsaved);
  const cancel = onCancel && (
    <ActionButton
      kind="plain"
      label="Cancel"
      onPress={async () => (!unsaved || (await askToDiscard())) && onCancel()}
    />
  );

  if (!found) {
    return (
      <>
        <AppText tone="quiet">
          In Notion, add the connection to both databases, then paste their links or ids here.
        </AppText>
        {SYNCED_KINDS.map(kind => (
          <FormTextField
            key={kind}
            control={form.control}
            name={`${kind}DatabaseId`}
            label={DATABASE_LABELS[kind]}
            icon="link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={lookingUp.submit}
          />
        ))}
        <SaveButton label="Continue to the mapping" {...lookingUp} />
        {cancel}
      </>
    );
  }

  const { task, issue, ...databases } = found;
  const setup = { ...databases, fieldMap: { task: task.fields, issue: issue.fields } };
  const pagesToMake = task.pagesToMake + issue.pagesToMake;
  const replaces = SYNCED_KINDS.some(
    kind => ![null, databases[`${kind}DatabaseId`]].includes(config[`${kind}DatabaseId`])
  );
  return (
    <>
      {SYNCED_KINDS.map(kind => (
        <MappingPicker
          key={kind}
          kind={kind}
          proposal={found[kind]}
          onChange={proposal => {
            setFound({ ...found, [kind]: proposal });
            setRemapped(true);
          }}
        />
      ))}
      {pagesToMake > 0 && (
        <Notice
          message={`The sync will make up to ${pluralize(pagesToMake, "page")} in Notion. A free workspace with several members has room for 1,000 blocks in all, and each page is one.`}
        />
      )}
      {replaces && (
        <Notice
          tone="warning"
          message="Pages in the old database stay there, and are no longer synced. No task is cancelled."
        />
      )}
      <SaveButton
        label="Save and sync"
        busy={saving.isPending}
        problem={saving.error?.message}
        // Awaited here, since saving for the first time takes this form off the screen.
        submit={() => saving.mutateAsync(setup).then(onSaved, () => {})}
      />
      <ActionButton
        kind="secondary"
        label="Back to the links"
        onPress={() => {
          saving.reset();
          setFound(undefined);
          setRemapped(false);
        }}
      />
      {cancel}
    </>
  );
}
