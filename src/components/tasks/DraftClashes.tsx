import type { ReactElement } from "react";
import type { Task } from "../../../domain/schemas/tasks";
import { type EditableField, FIELD_NAMES } from "../../../domain/taskFields";
import { useCurrentTime } from "../../hooks/useClock";
import { useTaskHistory } from "../../hooks/useTask";
import type { TaskEditForm } from "../../hooks/useTaskEditForm";
import { isStillAllowed } from "../../store/outbox/clashes";
import { useViewer } from "../../store/session/signIn";
import { AppText } from "../ui/AppText";
import { RaisedCard } from "../ui/layout";
import { ClashChoice } from "./ClashChoice";
import { authorWords, fieldLines } from "./fieldWords";

interface DraftClashesProps {
  task: Task;
  editing: TaskEditForm;
}

/** What has changed in the task under the fields that this person is editing. */
export function DraftClashes({ task, editing }: DraftClashesProps): ReactElement[] {
  const now = useCurrentTime();
  const viewer = useViewer();
  const history = useTaskHistory(task.id).data;

  function authorOf(field: EditableField): string {
    const change = history?.find(({ before, after }) => before && after && field in after);
    return change ? authorWords({ ...change, by: change.actor }, now) : "The task now";
  }

  return editing.clashes.map(({ field, wanted, changed }) => (
    <RaisedCard key={field}>
      <AppText kind="strong" tone="warning" role="alert">
        The {FIELD_NAMES[changed]} was changed meanwhile
      </AppText>
      <ClashChoice
        theirs={[{ author: authorOf(changed), value: fieldLines(task, now, [changed]) }]}
        mine={fieldLines(editing.changes, now, [wanted])}
        onKeepTheirs={() => editing.keepTheirs(field)}
        onUseMine={
          isStillAllowed(viewer, task, wanted, editing.changes)
            ? () => editing.keepMine(field)
            : undefined
        }
      />
    </RaisedCard>
  ));
}
