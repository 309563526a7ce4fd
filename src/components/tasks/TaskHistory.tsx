import { type ReactElement, memo } from "react";
import { View } from "react-native";
import { type FieldChange, auditWording } from "../../../domain/auditWording";
import type { AuditEntry } from "../../../domain/schemas/audit";
import { useCurrentTime } from "../../hooks/useClock";
import { useTaskHistory } from "../../hooks/useTask";
import { SPACE } from "../../theme";
import { CardList } from "../comments/CardList";
import { dueTimeWords } from "../taskList/dueWords";
import { AppText } from "../ui/AppText";
import { RaisedCard } from "../ui/layout";
import { SectionHeading } from "../ui/SectionHeading";
import { themedStyles } from "../ui/themed";
import { momentWords } from "../ui/timeWords";

function changeWords({ label, before, after }: FieldChange): string {
  return before === undefined ? `${label}: ${after}` : `${label}: from ${before} to ${after}`;
}

const HistoryRow = memo(function HistoryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const now = useCurrentTime();
  const time = (instant: string): string => dueTimeWords(instant, now);
  const { sentence, changes, arrival } = auditWording(entry, { time, onItsPage: true });
  // The page above already shows what a creation set, and what a comment said.
  const told = entry.before ? changes : changes.filter(({ label }) => label === "Assignee");
  return (
    <View style={useStyles().entry}>
      <AppText kind="smallStrong">
        {sentence}
        <AppText kind="small" tone="quiet">{` · ${momentWords(entry.madeAt, now)}`}</AppText>
        {!!arrival && <AppText kind="small" tone="quiet">{` · ${arrival}`}</AppText>}
      </AppText>
      {told.map(change => (
        <AppText key={change.label} kind="small" tone="quiet" selectable>
          {changeWords(change)}
        </AppText>
      ))}
    </View>
  );
});

export const TaskHistory = memo(function TaskHistory({ id }: { id: string }): ReactElement {
  return (
    <View>
      <SectionHeading title="History" />
      <RaisedCard>
        <CardList
          query={useTaskHistory(id)}
          what="history"
          moreLabel="Show earlier history"
          renderItem={entry => <HistoryRow entry={entry} />}
        />
      </RaisedCard>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  entry: {
    gap: SPACE.hair,
    paddingLeft: SPACE.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.line,
  },
}));
