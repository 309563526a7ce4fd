import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { NotionConfig } from "../../../domain/schemas/notion";
import { pluralize, inThousands } from "../../../domain/text";
import type { Syncing } from "../../hooks/useNotion";
import { useCurrentTime } from "../../hooks/useClock";
import { SPACE } from "../../theme";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { askToConfirm } from "../ui/dialogs";
import { Column, RaisedCard } from "../ui/layout";
import { LinkedText } from "../ui/LinkedText";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";
import { DetailRow } from "../ui/rows";
import { SectionHeading } from "../ui/SectionHeading";
import { Notice } from "../ui/states";
import { momentWords } from "../ui/timeWords";

function askAboutHeld(held: number): Promise<boolean> {
  return askToConfirm({
    title: `Treat ${pluralize(held, "page")} as deleted?`,
    message:
      "Their unfinished tasks will be cancelled, which cannot be undone. If the pages are only unshared, share them again instead.",
    confirmLabel: "Treat as deleted",
    danger: true,
  });
}

export function SyncCard({
  config,
  syncing,
}: {
  config: NotionConfig;
  syncing: Syncing;
}): ReactElement {
  const now = useCurrentTime();
  const { pausedUntil, lastSyncAt, lastError, failing, linked, waiting, held } = config;
  const paused = pausedUntil !== null && Date.parse(pausedUntil) > now;
  const running = config.running || syncing.isPending;
  const progress = `${pluralize(linked, "record")} linked${waiting > 0 ? `, ${inThousands(waiting)} waiting` : ""}`;
  return (
    <RaisedCard>
      {paused ? (
        <Pill tone="warning" label="Waiting" />
      ) : running ? (
        <Pill tone="info" label="Syncing" />
      ) : (
        <Pill tone={failing ? "danger" : "good"} label={failing ? "Not syncing" : "Connected"} />
      )}
      <DetailRow icon="clock" label="Last sync">
        {lastSyncAt ? momentWords(lastSyncAt, now) : "Not yet"}
      </DetailRow>
      <DetailRow icon="link" label="Progress">
        {progress}
      </DetailRow>
      {paused ? (
        <Notice
          tone="warning"
          message={`Notion asked the sync to wait until ${momentWords(pausedUntil, now)}.`}
        />
      ) : (
        lastError && <Notice tone={failing ? "danger" : "warning"} message={lastError} />
      )}
      {syncing.error && <Notice tone="danger" message={syncing.error.message} />}
      <ActionButton
        icon="refresh-cw"
        label="Sync now"
        busy={syncing.isPending}
        onPress={() => syncing.mutate("sync")}
      />
      {held > 0 && (
        <ActionButton
          kind="danger"
          label={`Treat ${pluralize(held, "missing page")} as deleted`}
          disabled={syncing.isPending}
          onPress={async () => (await askAboutHeld(held)) && syncing.mutate("confirm-deleted")}
        />
      )}
    </RaisedCard>
  );
}

export function RowProblems({ problems }: Pick<NotionConfig, "problems">): ReactElement | null {
  if (problems.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Needs attention" />
      <RowGroup>
        {problems.map(({ id, kind, name, message }) => (
          <Column key={id} gap="hair" style={styles.problem}>
            <AppText kind="strong">
              {name}
              {kind === "issue" && " (issue)"}
            </AppText>
            <LinkedText kind="small" tone="quiet">
              {message}
            </LinkedText>
          </Column>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
