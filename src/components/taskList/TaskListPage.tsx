import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import type { TaskFilter } from "../../../domain/taskFilter";
import { mayCreateTasks } from "../../../domain/tasks";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { PushedPage, TabPage } from "../shell/pages";
import { ActionButton, IconButton } from "../ui/buttons";
import { Column } from "../ui/layout";
import { PagedList } from "../ui/PagedList";
import { SearchRow } from "../ui/SearchBox";
import { BlankState } from "../ui/states";
import { useLargeText } from "../ui/useLargeText";
import { FilterChips, FinishedChip } from "./FilterChips";
import { type ListChoices, narrow } from "./listChoices";
import { ListSummary } from "./ListSummary";
import { MoveBar } from "./MoveBar";
import { TaskRow } from "./TaskRow";
import { useSelection } from "./useSelection";

interface TaskListPageProps {
  title: string;
  subtitle?: string;
  opened: TaskFilter;
  isTab?: boolean;
  startsChoosing?: boolean;
}

const openNewTask = (): void => router.push("/task/new");

export function TaskListPage({
  opened,
  isTab,
  startsChoosing = false,
  ...heading
}: TaskListPageProps): ReactElement {
  const creates = mayCreateTasks(useViewer());
  const [choices, setChoices] = useState<ListChoices>({});
  const [timesCleared, setTimesCleared] = useState(0);
  const wanted = narrow(opened, choices);
  const list = useTaskList(wanted.filter, wanted.sort);
  const selection = useSelection(list, wanted, creates && startsChoosing);
  const { ids } = selection;
  const Page = isTab ? TabPage : PushedPage;
  const NewTaskButton = useLargeText() ? IconButton : ActionButton;

  function choose(next: ListChoices): void {
    setChoices(next);
    // Finished work is not moved.
    if (narrow(opened, next).sort === "due") selection.narrow();
    else selection.stop();
  }

  const chips = {
    opened,
    choices,
    onChange: (changed: ListChoices) => choose({ ...choices, ...changed }),
  };

  function blank(): ReactElement {
    if (Object.values(choices).some(Boolean)) {
      const clear = (): void => {
        choose({});
        setTimesCleared(timesCleared + 1);
      };
      return (
        <BlankState icon="search" title="No tasks match">
          <ActionButton kind="secondary" label="Clear filters" onPress={clear} />
        </BlankState>
      );
    }
    if (!isTab) return <BlankState icon="check-circle" tone="good" title="No tasks here" />;
    if (!creates) {
      return (
        <BlankState
          icon="inbox"
          title="No tasks yet"
          message="New work will show here. What you have done is under Finished."
        />
      );
    }
    return (
      <BlankState icon="inbox" title="No tasks yet" message="A title and an assignee are enough.">
        <ActionButton icon="plus" label="Create a task" onPress={openNewTask} />
      </BlankState>
    );
  }

  return (
    <Page
      {...heading}
      actions={
        isTab &&
        creates && (
          <NewTaskButton kind="primary" icon="plus" label="New task" onPress={openNewTask} />
        )
      }
      footer={ids && <MoveBar chosen={selection.tasks} onDone={selection.stop} />}
    >
      <PagedList
        query={list}
        gap="sm"
        header={
          <Column gap="xs">
            <SearchRow
              key={timesCleared}
              label="Search tasks"
              onSearch={q => chips.onChange({ q })}
            >
              <FinishedChip {...chips} />
            </SearchRow>
            <FilterChips {...chips} />
            <ListSummary list={list} selection={selection} {...wanted} />
          </Column>
        }
        empty={blank()}
        renderItem={task => (
          <TaskRow task={task} ticked={ids?.has(task.id)} onTick={ids && selection.toggle} />
        )}
      />
    </Page>
  );
}
