import { setStringAsync } from "expo-clipboard";
import { Fragment, type ReactElement, useState } from "react";
import { RADIUS, SPACE } from "../../theme";
import type { OutboxEntry } from "../../store/outbox/edits";
import { useUserSession } from "../../store/session/signIn";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column, Row, Rule } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { themedStyles } from "../ui/themed";

function RejectedEdit({ entry }: { entry: OutboxEntry }): ReactElement {
  const styles = useStyles();
  const { outbox } = useUserSession();
  const [copied, setCopied] = useState(false);
  const { key, summary, problem, typed } = entry;
  return (
    <Column gap="sm">
      <AppText kind="strong">{summary}</AppText>
      <AppText kind="small" tone="danger">
        {problem}
      </AppText>
      {!!typed && (
        <AppText selectable style={styles.typed}>
          {typed}
        </AppText>
      )}
      <Row wrap>
        {!!typed && (
          <ActionButton
            kind="secondary"
            icon={copied ? "check" : "copy"}
            label={copied ? "Copied" : "Copy text"}
            onPress={() => void setStringAsync(typed).then(setCopied)}
          />
        )}
        <ActionButton
          kind="plain"
          label="Dismiss"
          aria-label={`Dismiss: ${summary}`}
          onPress={() => void outbox.dismiss(key)}
        />
      </Row>
    </Column>
  );
}

interface RejectedEditsProps {
  entries: OutboxEntry[];
  onClose: () => void;
}

/** Each edit that the server refused, with its reason and whatever was typed in it. */
export function RejectedEdits({ entries, onClose }: RejectedEditsProps): ReactElement {
  return (
    <Sheet title="Not saved" onClose={onClose}>
      {entries.map((entry, index) => (
        <Fragment key={entry.key}>
          {index > 0 && <Rule />}
          <RejectedEdit entry={entry} />
        </Fragment>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles(palette => ({
  typed: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.well },
}));
