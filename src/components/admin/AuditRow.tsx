import { upperFirst } from "es-toolkit/string/upperFirst";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { auditWording } from "../../../domain/auditWording";
import type { AuditEntry } from "../../../domain/schemas/audit";
import { useCurrentTime } from "../../hooks/useClock";
import { SPACE } from "../../theme";
import { dueTimeWords } from "../taskList/dueWords";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";

interface AuditRowProps {
  entry: AuditEntry;
  /** Narrows the log to this entry's record. */
  onFollow?: () => void;
}

export function AuditRow({ entry, onFollow }: AuditRowProps): ReactElement {
  const now = useCurrentTime();
  const time = (instant: string): string => dueTimeWords(instant, now);
  const { sentence, changes, arrival } = auditWording(entry, { time });
  const earlier = entry.action === "sync.conflict" ? "Lost" : "Was";
  return (
    <Column gap="xs" style={styles.entry}>
      <Row style={styles.top}>
        <Column gap="hair" grow>
          <AppText kind="strong">{sentence}</AppText>
          <AppText kind="small" tone="quiet">
            {[upperFirst(time(entry.madeAt)), arrival, entry.action].filter(Boolean).join(" · ")}
          </AppText>
        </Column>
        {onFollow && (
          <IconButton
            kind="plain"
            icon="filter"
            label={`Show only ${entry.entityName}`}
            style={styles.follow}
            onPress={onFollow}
          />
        )}
      </Row>
      {changes.map(({ label, before, after }) => (
        <Row key={label} style={styles.top}>
          <AppText kind="small" tone="quiet" style={styles.label}>
            {label}
          </AppText>
          <Column gap="hair" grow>
            <AppText kind="small" selectable>
              {after}
            </AppText>
            {before !== undefined && (
              <AppText kind="small" tone="quiet" selectable>
                {earlier}: {before}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  top: { alignItems: "flex-start" },
  follow: { marginRight: -SPACE.sm, marginVertical: -SPACE.xs },
  label: { width: "32%", maxWidth: 160 },
});
