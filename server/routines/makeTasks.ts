import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { pick } from "es-toolkit/object";
import type { Actor } from "../../domain/roles";
import { type Change, write } from "../db/change";
import type { ChangeEvent } from "../db/changeEvents";
import type { ServerContext } from "../db/context";
import { insertAll } from "../db/insertAll";
import { isoTime } from "../db/isoTime";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import type { RoutineRow } from "../db/tables/routines";
import { assigneeColumns } from "../tasks/assignees";
import { newTaskRow } from "../tasks/operations";
import { type TaskWrite, saveTasks } from "../tasks/save";
import { type RoutineAssignee, findAssignable, standInsFor } from "./people";
import { assigneeIdsOf } from "./records";
import { type Occurrence, scheduleAt } from "./schedule";

// A transaction ends at either of these, so that the 06:00 rush holds up nobody's call for long.
const ROUTINES_PER_BATCH = 10;
const TASKS_PER_BATCH = 40;

/** The second test finds a routine that was last checked while the clock was ahead. */
const findToCheck = prepared((db, { now }: { now: number }) =>
  db
    .selectFrom("routines")
    .innerJoin("users", "users.id", "ownerId")
    .select(["number", "ownerId as id", "role"])
    .where(eb => eb.or([eb("nextCheckAt", "<=", now), eb("checkedAt", ">", now)]))
    .orderBy("number")
);

const findRoutines = prepared((db, { numbers }: { numbers: number[] }) =>
  db
    .selectFrom("routines")
    .selectAll()
    .select(
      sql<string>`(select "displayName" from users where users.id = "ownerId")`.as("ownerName")
    )
    .where(isAmong("number", numbers))
    .orderBy("number")
);

const findGiven = prepared((db, { number, day }: { number: number; day: number }) =>
  db
    .selectFrom("routineTasks")
    .select("assigneeId")
    .where(eb => eb.and({ routineNumber: number, day }))
);

const noteChecked = prepared((db, row: Pick<RoutineRow, "number" | "checkedAt" | "nextCheckAt">) =>
  db
    .updateTable("routines")
    .set({ checkedAt: row.checkedAt, nextCheckAt: row.nextCheckAt })
    .where("number", "=", row.number)
);

/** Finds who is owed a task for this day: a stand-in, if no assignee has one or can take one. */
async function whoIsOwed(
  { tx, now }: Change,
  routine: RoutineRow,
  { day }: Occurrence
): Promise<RoutineAssignee[]> {
  const { number, ownerId } = routine;
  const isThere = (person: RoutineAssignee): boolean =>
    person.active === 1 && (person.awayUntil ?? 0) <= now;
  const given = new Set((await findGiven(tx, { number, day })).map(row => row.assigneeId));
  const ids = assigneeIdsOf(routine).filter(id => !given.has(id));
  const owed = (await findAssignable(tx, { ownerId, ids })).filter(isThere);
  if (owed.length > 0 || given.size > 0) return owed;
  const standIns = await standInsFor(tx, ownerId);
  // With every one of them away, the job still goes to someone, so that it shows on the overview.
  return [...standIns.filter(isThere), ...standIns].slice(0, 1);
}

/** Makes the tasks of as many of these routines as fit a batch. Returns the numbers of the rest. */
async function makeBatch(change: Change, numbers: number[]): Promise<number[]> {
  const { tx, now } = change;
  const routines = await findRoutines(tx, { numbers });
  const tasks: TaskWrite[] = [];
  for (let routine; tasks.length < TASKS_PER_BATCH && (routine = routines.shift());) {
    const { number, id: routineId, ownerId: creatorId, ownerName: creatorName } = routine;
    const { current, nextStartAt } = scheduleAt(routine, now);
    await noteChecked(tx, { number, checkedAt: now, nextCheckAt: nextStartAt });
    if (!current) continue;

    const people = await whoIsOwed(change, routine, current);
    const given = people.map(({ id }) => ({
      routineNumber: number,
      day: current.day,
      assigneeId: id,
    }));
    await insertAll(tx, "routineTasks", given);
    const fields = {
      ...pick(routine, ["title", "description", "priority"]),
      dueAt: isoTime(current.dueAt),
    };
    for (const person of people) {
      const named = { creatorId, creatorName, ...assigneeColumns(person) };
      tasks.push({ after: newTaskRow(change, fields, named, { routineId }), madeAt: now });
    }
  }
  await saveTasks(change, tasks);
  return routines.map(routine => routine.number);
}

/**
 * Makes the tasks of every routine that has started. Writers run one at a time and each task is
 * recorded with its day and assignee, so a second process, or a second run, makes none again.
 */
export async function makeRoutineTasks(context: ServerContext): Promise<void> {
  const toCheck = await findToCheck(context.db, { now: context.clock() });
  const [firstOwner]: (Actor | undefined)[] = toCheck;
  const waiting = toCheck.map(routine => routine.number);
  // Held back until the last batch, so that one push tells each person of all their tasks.
  const pushes: ChangeEvent[] = [];
  try {
    while (firstOwner && waiting.length > 0) {
      const batch = waiting.splice(0, ROUTINES_PER_BATCH);
      const work = (change: Change): Promise<number[]> => {
        const announce = (event: ChangeEvent): void =>
          event.topic === "notifications" ? void pushes.push(event) : change.announce(event);
        return makeBatch({ ...change, announce }, batch);
      };
      // A new task is audited under its creator, so this actor shows nowhere.
      waiting.unshift(...(await write(context, firstOwner, work, "server")));
      await setImmediate();
    }
  } finally {
    if (pushes.length > 0) context.store.announce(pushes);
  }
}
