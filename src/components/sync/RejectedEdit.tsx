import type { ReactElement } from "react";
import type { Task } from "../../../domain/schemas/tasks";
import { pluralize } from "../../../domain/text";
import { useCurrentTime } from "../../hooks/useClock";
import { useRefusal } from "../../hooks/useRefusal";
import type { OutboxEntry } from "../../store/outbox/edits";
import { isFormEdit } from "../../store/outbox/reopening";
import { ClashChoice } from "../tasks/ClashChoice";
import { authorWords, fieldLines } from "../tasks/fieldWords";
import { AppText } from "../ui/AppText";
import { ActionButton } from "../ui/buttons";
import { Column, Row } from "../ui/layout";
import { CopyButton, Quote } from "./Quote";

interface RejectedEditProps {
  entry: OutboxEntry;
  onOpenForm?: () => void;
}

/** A refused edit: why, what it held, and what can be done with it. */
export function RejectedEdit({ entry, onOpenForm }: RejectedEditProps): ReactElement {
  const now = useCurrentTime();
  const { choices, photoCount, settle, openInForm, dismiss } = useRefusal(entry);
  const { summary, problem, details = [], typed, clash } = entry;
  const values = entry.shown as Partial<Task>;
  const held = isFormEdit(entry) ? fieldLines(values, now) : typed;
  return (
    <Column gap="sm">
      <AppText kind="strong">{summary}</AppText>
      <AppText kind="small" tone="danger">
        {[problem, ...details].join("\n")}
      </AppText>
      {clash && choices ? (
        <ClashChoice
          theirs={clash.changes.map(change => ({
            author: authorWords(change, now),
            value: fieldLines(clash.task, now, [change.field]),
          }))}
          mine={fieldLines(values, now, choices.disputed)}
          onKeepTheirs={() => settle(choices.keepTheirs)}
          onUseMine={choices.useMine && (() => settle(choices.useMine))}
        />
      ) : (
        <>
          {!!held && <Quote text={held} />}
          {photoCount > 0 && (
            <AppText kind="small" tone="quiet">
              With {pluralize(photoCount, "photo")}
            </AppText>
          )}
          <Row wrap>
            {openInForm && (
              <ActionButton
                label="Open again"
                aria-label={`Open again: ${summary}`}
                onPress={() => {
                  onOpenForm?.();
                  openInForm();
                }}
              />
            )}
            {!!typed && <CopyButton text={typed} />}
            <ActionButton
              kind="plain"
              label="Dismiss"
              aria-label={`Dismiss: ${summary}`}
              onPress={dismiss}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
