import type { ComponentProps, ReactElement } from "react";
import { useDraft } from "../../hooks/useDraft";
import { useOutboxEntries } from "../../hooks/useOutbox";
import { typedIn } from "../../store/outbox/taskEdits";
import { type TaskEditDraft, draftNames } from "../../store/session/drafts";
import { MissingPage } from "../shell/MissingPage";
import { FormPage } from "../shell/pages";
import { ActionButton } from "../ui/buttons";
import { RaisedCard, Row } from "../ui/layout";
import { CopyButton, Quote } from "./Quote";
import { RejectedEdit } from "./RejectedEdit";

interface UnsentTextProps {
  label: string;
  text: string;
  onDiscard: () => void;
}

function UnsentText({ label, text, onDiscard }: UnsentTextProps): ReactElement {
  return (
    <RaisedCard>
      <Quote label={label} text={text} />
      <Row wrap>
        <CopyButton text={text} />
        <ActionButton kind="plain" label="Discard" onPress={onDiscard} />
      </Row>
    </RaisedCard>
  );
}

type MissingRecordPageProps = ComponentProps<typeof MissingPage> & { id: string };

/** The page of a record that is not there, with whatever this person had written for it. */
export function MissingRecordPage({ id, ...page }: MissingRecordPageProps): ReactElement {
  const [refused] = useOutboxEntries(entry => entry.state === "rejected" && entry.creates === id);
  const [comment, setComment] = useDraft<string>(draftNames.comment(id));
  const [edit, setEdit] = useDraft<TaskEditDraft>(draftNames.taskEdit(id));
  const edited = edit && typedIn(edit.changes);
  const unsent = (
    <>
      {!!comment && (
        <UnsentText label="Your unsent comment" text={comment} onDiscard={() => setComment()} />
      )}
      {!!edited && (
        <UnsentText label="Your unsaved changes" text={edited} onDiscard={() => setEdit()} />
      )}
    </>
  );
  if (!refused) return <MissingPage {...page}>{unsent}</MissingPage>;
  return (
    <FormPage title={`${page.what} not saved`}>
      <RaisedCard>
        <RejectedEdit entry={refused} />
      </RaisedCard>
      {unsent}
    </FormPage>
  );
}
