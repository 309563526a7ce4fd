import { router } from "expo-router";
import type { ReactElement } from "react";
import type { TaskFilter } from "../../../domain/taskFilter";
import { mayCreateTasks } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { useTaskCount } from "../../hooks/useTaskCount";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { ActionButton } from "../ui/buttons";
import { BlankState, LoadingCards } from "../ui/states";
import { type ListChoices, leavesStatusOpen, narrow } from "./listChoices";

interface EmptyTaskListProps {
  opened: TaskFilter;
  choices: ListChoices;
  isTab: boolean;
  onShowFinished: () => void;
  onClear: () => void;
}

function NoMatch({
  onClear,
  children,
  message,
}: {
  onClear: () => void;
  message?: string;
  children?: ReactElement | false;
}): ReactElement {
  return (
    <BlankState
      icon="search"
      title={message ? "No unfinished tasks match" : "No tasks match"}
      message={message}
    >
      {children}
      <ActionButton kind="plain" label="Clear filters" onPress={onClear} />
    </BlankState>
  );
}

/** What is looked for has often just been finished, so the finished tasks are checked too. */
function NoneUnfinished({
  opened,
  choices,
  onShowFinished,
  onClear,
}: EmptyTaskListProps): ReactElement {
  const creates = mayCreateTasks(useViewer());
  const { filter, sort } = narrow(opened, { ...choices, status: "finished" });
  const finished = useTaskList(filter, sort);
  const count = useTaskCount(finished, filter);
  const showFinished = !!count && (
    <ActionButton kind="secondary" label="Show finished" onPress={onShowFinished} />
  );

  if (Object.values(choices).some(Boolean)) {
    const message = count
      ? `${pluralize(count, "finished task does", "finished tasks do")}.`
      : undefined;
    return (
      <NoMatch message={message} onClear={onClear}>
        {showFinished}
      </NoMatch>
    );
  }
  if (count === undefined && finished.fetchStatus === "fetching") return <LoadingCards />;
  const create = creates && (
    <ActionButton icon="plus" label="Create a task" onPress={() => router.push("/task/new")} />
  );
  if (count === 0) {
    const message = creates ? "A title and an assignee are enough." : "New work will show here.";
    return (
      <BlankState icon="inbox" title="No tasks yet" message={message}>
        {create}
      </BlankState>
    );
  }
  return (
    <BlankState
      icon="check-circle"
      tone="good"
      title="Nothing left to do"
      message="New work will show here."
    >
      {create}
      {showFinished}
    </BlankState>
  );
}

export function EmptyTaskList(props: EmptyTaskListProps): ReactElement {
  const { opened, choices, isTab, onClear } = props;
  const narrowed = Object.values(choices).some(Boolean);
  if (!narrowed && !isTab)
    return <BlankState icon="check-circle" tone="good" title="No tasks here" />;
  if (leavesStatusOpen(opened) && !choices.status) return <NoneUnfinished {...props} />;
  return <NoMatch onClear={onClear} />;
}
