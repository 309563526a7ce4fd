import { type ReactElement, useState } from "react";
import { SYNCED_KINDS } from "../../../domain/notion";
import type { NotionConfig } from "../../../domain/schemas/notion";
import { useNotionConfig, useSyncNow } from "../../hooks/useNotion";
import { NeedsConnection } from "../admin/NeedsConnection";
import { PushedPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { Loaded } from "../ui/Loaded";
import { ScrollBody } from "../ui/pageParts";
import { BlankState, Notice } from "../ui/states";
import { DatabasesForm } from "./DatabasesForm";
import { SavedMapping } from "./mappingCards";
import { RowProblems, SyncCard } from "./SyncCard";

const WHO_SEES =
  "Everyone with access to these Notion databases sees every synced task and issue, whatever their role here.";

const SWITCHED_OFF = (
  <BlankState
    icon="slash"
    title="Notion sync is off"
    message="To turn it on, create a connection in Notion and restart the server with its token in NOTION_TOKEN."
  />
);

export function NotionPage(): ReactElement {
  const query = useNotionConfig();
  const syncing = useSyncNow();
  const [changing, setChanging] = useState(false);
  const connected = Boolean(query.data?.taskDatabaseId);
  const showsForm = changing || !connected;
  const warning = <Notice icon="eye" message={WHO_SEES} />;

  const form = (config: NotionConfig): ReactElement => (
    <>
      {warning}
      <DatabasesForm
        config={config}
        onSaved={() => {
          setChanging(false);
          syncing.mutate("sync");
        }}
        onCancel={connected ? () => setChanging(false) : undefined}
      />
    </>
  );
  const overview = (config: NotionConfig): ReactElement => (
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
        label="Change the settings"
        onPress={() => setChanging(true)}
      />
    </>
  );

  return (
    <PushedPage title="Notion settings">
      {/* Keyed, so that each view opens at its top. */}
      <ScrollBody key={String(showsForm)}>
        <Loaded query={query}>
          {config => (config.enabled ? (showsForm ? form : overview)(config) : SWITCHED_OFF)}
        </Loaded>
      </ScrollBody>
    </PushedPage>
  );
}
