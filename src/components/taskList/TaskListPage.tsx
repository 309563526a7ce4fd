import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Task } from "../../../domain/schemas/tasks";
import { type TaskFilter, holdsOnlyUnfinished } from "../../../domain/taskFilter";
import { mayCreateTasks } from "../../../domain/tasks";
import { pluralize } from "../../../domain/text";
import { taskCalls } from "../../api/tasks";
import { useCalendar } from "../../hooks/useClock";
import { useTaskCount } from "../../hooks/useTaskCount";
import { useTaskList } from "../../hooks/useTaskList";
import { useViewer } from "../../store/session/signIn";
import { SPACE } from "../../theme";
import { NewTaskButton } from "../dashboard/NewTaskButton";
import { type Chosen, ListBesideDetail, useChosen } from "../shell/ListBesideDetail";
import { PushedPage, TabPage } from "../shell/pages";
import { LaterTaskPage } from "../tasks/LaterTaskPage";
import { Row } from "../ui/layout";
import { PagedList } from "../ui/PagedList";
import { useHasColumns, useIsDesk } from "../ui/room";
import { SearchBox, SearchRow } from "../ui/SearchBox";
import { EmptyTaskList } from "./EmptyTaskList";
import { ExportButton } from "./ExportButton";
import { FinishedChip, NarrowingChips } from "./NarrowingChips";
import { type ListChoices, narrow } from "./listChoices";
import { MoveBar } from "./MoveBar";
import { MoveLink } from "./MoveLink";
import { dueSection } from "./taskNews";
import { TaskRow } from "./TaskRow";
import { ColumnNames } from "./taskRowLayouts";
import { useSelection } from "./useSelection";

interface TaskListPageProps {
  title: string;
  subtitle?: string;
  opened: TaskFilter;
  isTab?: boolean;
}

function TaskList({
  opened,
  isTab = false,
  chosen,
  ...heading
}: TaskListPageProps & { chosen: Chosen }): ReactElement {
  const leads = mayCreateTasks(useViewer());
  const calendar = useCalendar();
  const columns = useHasColumns();
  const isDesk = useIsDesk();
  const [choices, setChoices] = useState<ListChoices>({});
  const [timesCleared, setTimesCleared] = useState(0);
  const wanted = narrow(opened, choices);
  const { filter, sort } = wanted;
  const list = useTaskList(filter, sort);
  const count = useTaskCount(list, filter);
  const selection = useSelection(list, wanted);
  const { ids } = selection;
  const hasRows = !!list.data?.length;
  const Page = isTab ? TabPage : PushedPage;

  function choose(next: ListChoices): void {
    setChoices(next);
    // Finished work is not moved.
    if (narrow(opened, next).sort === "due") selection.narrow();
    else selection.stop();
  }

  function clear(): void {
    choose({});
    setTimesCleared(timesCleared + 1);
  }

  const onChange = (changed: ListChoices): void => choose({ ...choices, ...changed });
  const chips = { opened, choices, onChange };
  const search = {
    label: "Search tasks",
    initial: choices.q,
    onSearch: (q: string) => onChange({ q }),
  };
  const unfinished = holdsOnlyUnfinished(filter);
  const moveLink = leads && hasRows && sort === "due" && <MoveLink selection={selection} />;

  // A list that is all overdue, or has finished work in it, does not split by day.
  const byDay = unfinished && filter.view !== "overdue" && !columns;
  const order = sort !== "due" ? "Latest first" : unfinished ? "Most late first" : "Soonest first";
  const sectionOf = (task: Task): string => (byDay ? dueSection(task, calendar) : order);

  const tools = columns ? (
    <View>
      <Row style={styles.apart}>
        <NarrowingChips {...chips}>
          <FinishedChip {...chips} />
        </NarrowingChips>
        {moveLink}
      </Row>
      {hasRows && <ColumnNames lastName={unfinished ? "Due" : "Finished"} />}
    </View>
  ) : (
    <View>
      <SearchRow key={timesCleared} {...search}>
        <FinishedChip {...chips} />
      </SearchRow>
      <NarrowingChips {...chips} />
    </View>
  );

  return (
    <Page
      {...heading}
      count={count ? { figure: count, spoken: pluralize(count, "task") } : undefined}
      actions={
        <>
          {columns && (
            <View style={styles.search}>
              <SearchBox key={timesCleared} {...search} />
            </View>
          )}
          {hasRows && (leads || isDesk) && (
            <ExportButton name="tasks" call={taskCalls.export({ ...filter, sort })} />
          )}
        </>
      }
      floating={
        isTab && leads && !isDesk && !ids && list.data?.length !== 0 && <NewTaskButton floats />
      }
      footer={ids && <MoveBar chosen={selection.tasks} onDone={selection.stop} />}
    >
      <PagedList
        inCard
        query={list}
        header={tools}
        sectionOf={columns ? undefined : sectionOf}
        sectionAction={moveLink}
        empty={
          <EmptyTaskList
            opened={opened}
            choices={choices}
            isTab={isTab}
            onShowFinished={() => onChange({ status: "finished" })}
            onClear={clear}
          />
        }
        renderItem={task => (
          <TaskRow
            task={task}
            underHeading={byDay}
            oneAssignee={!!filter.assigneeId && filter.assigneeId === task.assigneeId}
            chosen={chosen.choose && task.id === chosen.id}
            onOpen={chosen.choose}
            ticked={ids?.has(task.id)}
            onTick={ids && selection.toggle}
          />
        )}
      />
    </Page>
  );
}

export function TaskListPage(page: TaskListPageProps): ReactElement {
  const chosen = useChosen("task");
  return (
    <ListBesideDetail chosen={chosen} renderDetail={id => <LaterTaskPage id={id} />}>
      <TaskList {...page} chosen={chosen} />
    </ListBesideDetail>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: "space-between", paddingRight: SPACE.xs },
  search: { width: 300 },
});
