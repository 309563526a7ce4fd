import { type ReactElement, useState } from "react";
import { SYNCED_KINDS } from "../../../domain/notion";
import type { NotionConfig } from "../../../domain/schemas/notion";
import { useNotionConfig, useSyncNow } from "../../hooks/useNotion";
import { NeedsConnection } from "../admin/NeedsConnection";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { Loaded } from "../ui/Loaded";
import { BlankState, Notice } from "../ui/states";
import { DatabasesForm } from "./DatabasesForm";
import { SavedMapping } from "./mappingCards";
import { RowProblems, SyncCard } from "./SyncCard";

const WHO_SEES =
  "Everyone with access to these Notion databases sees every synced task and issue, whatever their role here.";

function NotionSettings({ config }: { config: NotionConfig }): ReactElement {
  const [changing, setChanging] = useState(false);
  const syncing = useSyncNow();
  const connected = config.taskDatabaseId !== null;
  const warning = <Notice icon="eye" message={WHO_SEES} />;

  if (!config.enabled) {
    return (
      <BlankState
        icon="slash"
        title="Notion sync is off"
        message="To turn it on, create a connection in Notion and restart the server with its token in NOTION_TOKEN."
      />
    );
  }
  if (changing || !connected) {
    return (
      <>
        {warning}
        <DatabasesForm
          config={config}
          onSaved={() => {
            setChanging(false);
            syncing.mutate("sync");
          }}
        />
        {connected && (
          <ActionButton kind="plain" label="Cancel" onPress={() => setChanging(false)} />
        )}
      </>
    );
  }
  return (
    <>
      <NeedsConnection />
      <SyncCard config={config} syncing={syncing} />
      <RowProblems problems={config.problems} />
      {warning}
      {SYNCED_KINDS.map(kind => (
        <SavedMapping key={kind} kind={kind} config={config} />
      ))}
      <ActionButton
        kind="secondary"
        icon="edit-2"
        label="Change databases or mapping"
        onPress={() => setChanging(true)}
      />
    </>
  );
}

export function NotionPage(): ReactElement {
  return (
    <FormPage title="Notion settings">
      <Loaded query={useNotionConfig()}>{config => <NotionSettings config={config} />}</Loaded>
    </FormPage>
  );
}
