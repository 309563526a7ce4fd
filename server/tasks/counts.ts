import { type RawBuilder, sql } from "kysely";
import { type Calendar, UNDATED } from "../../domain/calendar";
import { isSuperadmin } from "../../domain/roles";
import type { Dashboard } from "../../domain/schemas/tasks";
import { type TaskConditions, viewConditions } from "../../domain/taskFilter";
import { UNDER_WAY } from "../../domain/tasks";
import type { Db } from "../db/store";
import { Stage, isoTime } from "../db/tables";
import type { Viewer } from "../http/routes";
import { isBelow } from "../people/lines";
import { atStage, meets } from "./conditions";
import { type TaskSource, heldBy, subtreeOf } from "./sources";

/** How many of the unfinished tasks in hand meet the conditions of the list that the count opens. */
export function countWhere(conditions: TaskConditions, calendar: Calendar): RawBuilder<number> {
  return sql`count(*) filter (where ${meets(conditions, calendar, Stage.Unfinished)})`;
}

export function nextDue({ now }: Calendar): RawBuilder<number | null> {
  return sql`min(tasks."dueAt") filter (where tasks."dueAt" >= ${now} and tasks."dueAt" < ${UNDATED})`;
}

export function freshness(
  calendar: Calendar,
  dueTimes: (number | null)[]
): Pick<Dashboard, "asOf" | "nextChangeAt"> {
  const next = Math.min(calendar.tomorrow, ...dueTimes.map(time => time ?? UNDATED));
  return { asOf: isoTime(calendar.now), nextChangeAt: isoTime(next) };
}

/** Everything the viewer sees, with no task in two of them. */
function disjointSources(db: Db, viewer: Viewer): TaskSource[] {
  if (isSuperadmin(viewer)) return [db.selectFrom("tasks")];
  return [
    heldBy(db, subtreeOf(db, viewer.id)),
    db
      .selectFrom("tasks")
      .where("creatorId", "=", viewer.id)
      .where(sql<boolean>`not (${isBelow("tasks.assigneeId", viewer.id, "orSelf")})`),
  ];
}

export async function readDashboard(db: Db, viewer: Viewer): Promise<Dashboard> {
  const { id, calendar } = viewer;
  const tiles = {
    overdue: viewConditions("overdue", id),
    dueToday: viewConditions("dueToday", id),
    highPriority: viewConditions("highPriority", id),
    highPriorityUnderWay: { ...viewConditions("highPriority", id), status: UNDER_WAY },
    myTasks: viewConditions("myTasks", id),
    myTasksUnderWay: { ...viewConditions("myTasks", id), status: UNDER_WAY },
  };
  const counts = Object.entries(tiles).map(([tile, wanted]) =>
    countWhere(wanted, calendar).as(tile)
  );
  const parts = await Promise.all(
    disjointSources(db, viewer).map(source =>
      source
        .where(atStage(Stage.Unfinished))
        .select([...counts, nextDue(calendar).as("nextDue")])
        .$castTo<Record<keyof typeof tiles, number> & { nextDue: number | null }>()
        .executeTakeFirstOrThrow()
    )
  );
  const total = (tile: keyof typeof tiles): number =>
    parts.reduce((sum, part) => sum + part[tile], 0);
  return {
    overdue: total("overdue"),
    dueToday: total("dueToday"),
    highPriority: total("highPriority"),
    highPriorityUnderWay: total("highPriorityUnderWay"),
    myTasks: total("myTasks"),
    myTasksUnderWay: total("myTasksUnderWay"),
    ...freshness(
      calendar,
      parts.map(part => part.nextDue)
    ),
  };
}
