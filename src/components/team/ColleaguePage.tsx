import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";
import { type Calendar, lastDays } from "../../../domain/calendar";
import { leadsPeople } from "../../../domain/roles";
import type { Task } from "../../../domain/schemas/tasks";
import type { TaskFilter, TaskSort } from "../../../domain/taskFilter";
import { FINISHED } from "../../../domain/tasks";
import { taskCalls } from "../../api/tasks";
import { useCalendar } from "../../hooks/useClock";
import { useColleague } from "../../hooks/useColleague";
import type { Read } from "../../hooks/useServerData";
import { useTaskList } from "../../hooks/useTaskList";
import type { KnownColleague } from "../../store/cache/knownColleague";
import { useViewer } from "../../store/session/signIn";
import { useInPane } from "../shell/ListBesideDetail";
import { MissingPage } from "../shell/MissingPage";
import { PushedPage } from "../shell/pages";
import { ExportButton } from "../taskList/ExportButton";
import { MoveBar } from "../taskList/MoveBar";
import { MoveLink } from "../taskList/MoveLink";
import { dueSection } from "../taskList/taskNews";
import { TaskRow } from "../taskList/TaskRow";
import { useSelection } from "../taskList/useSelection";
import { AsOf } from "../ui/Loaded";
import { PagedList } from "../ui/PagedList";
import { useIsDesk } from "../ui/room";
import { SegmentedSwitch } from "../ui/SegmentedSwitch";
import { BlankState } from "../ui/states";
import { tasksOf } from "./countLinks";
import { openTeamOf } from "./destinations";
import { loadFigures } from "./figures";
import { type Days, PERIOD_CHOICES } from "./periods";
import { PersonHeader } from "./PersonHeader";
import { PersonResults } from "./PersonResults";
import { Totals } from "./Totals";
import { UncountedNotice } from "./UncountedNotice";

function listOf(
  assigneeId: string,
  days: Days,
  { now, today, tomorrow }: Calendar
): { filter: TaskFilter; sort: TaskSort } {
  if (!days) return { filter: { assigneeId, view: "unfinished" }, sort: "due" };
  const finishedFrom = new Date(lastDays(days, now)[0]?.from ?? today).toISOString();
  const finishedTo = new Date(tomorrow).toISOString();
  return { filter: { assigneeId, status: FINISHED, finishedFrom, finishedTo }, sort: "recent" };
}

interface PersonTasksProps {
  read: Read<KnownColleague>;
  person: KnownColleague;
  opensOn: Days;
}

function PersonTasks({ read, person, opensOn }: PersonTasksProps): ReactElement {
  const { user, load, people } = person;
  const calendar = useCalendar();
  const [days, setDays] = useState(opensOn);
  const [sharing, setSharing] = useState(false);
  const wanted = listOf(user.id, days, calendar);
  const list = useTaskList(wanted.filter, wanted.sort);
  const selection = useSelection(list, wanted);
  const { ids } = selection;
  // Beside the table, the page follows the table's period.
  const [inPane, isDesk] = [useInPane(), useIsDesk()];
  const hasTasks = !!list.data?.length;
  if (sharing && !ids) setSharing(false);

  function shareOut(): void {
    selection.start();
    setSharing(true);
    void selection.selectAll();
  }

  function showPeriod(next: Days): void {
    selection.stop();
    setDays(next);
  }

  const header = (
    <>
      <PersonHeader
        person={person}
        onShareOut={!days && (hasTasks || (!list.data && load.open > 0)) ? shareOut : undefined}
        onOpenTeam={people > 0 ? () => openTeamOf(user.id, days) : undefined}
      />
      {!(inPane && isDesk) && (
        <SegmentedSwitch
          label="Period"
          choices={PERIOD_CHOICES}
          value={days}
          onChange={showPeriod}
        />
      )}
      {days ? (
        <PersonResults id={user.id} days={days} />
      ) : (
        <>
          <AsOf
            query={{
              ...read,
              dataUpdatedAt: Math.min(read.dataUpdatedAt, list.dataUpdatedAt || Infinity),
            }}
          />
          <Totals figures={loadFigures(load, tasksOf(user))} />
        </>
      )}
      <UncountedNotice />
    </>
  );

  return (
    <PushedPage
      title={user.displayName}
      actions={
        hasTasks && (
          <ExportButton
            name="tasks"
            call={taskCalls.export({ ...wanted.filter, sort: wanted.sort })}
          />
        )
      }
      footer={ids && <MoveBar chosen={selection.tasks} sharing={sharing} onDone={selection.stop} />}
    >
      <PagedList
        inCard
        // The age is told over the figures, so the list must not tell it again.
        query={{ ...list, dataUpdatedAt: 0 }}
        header={header}
        sectionOf={(task: Task) => (days ? "Finished" : dueSection(task, calendar))}
        sectionAction={!days && <MoveLink selection={selection} />}
        empty={
          <BlankState icon="check-circle" title={days ? "Nothing finished" : "No open tasks"} />
        }
        renderItem={task => (
          <TaskRow
            task={task}
            oneAssignee
            underHeading={!days}
            ticked={ids?.has(task.id)}
            onTick={ids && selection.toggle}
          />
        )}
      />
    </PushedPage>
  );
}

function Person({ id, days }: { id: string; days: Days }): ReactElement {
  const read = useColleague(id);
  if (!read.data) return <MissingPage what="Person" reason="They are not under you." read={read} />;
  return <PersonTasks read={read} person={read.data} opensOn={days} />;
}

/** Someone under the viewer: their figures, and their tasks by when they are due. */
export function ColleaguePage(page: { id: string; days: Days }): ReactElement {
  return leadsPeople(useViewer()) ? <Person {...page} /> : <Redirect href="/" />;
}
