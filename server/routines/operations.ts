import { difference } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { v7 as timeOrderedId } from "uuid";
import { LIMITS } from "../../domain/limits";
import type { AuditFields } from "../../domain/schemas/audit";
import type { NewRoutine, Routine, RoutinePatch } from "../../domain/schemas/routines";
import { BLANK_TASK } from "../../domain/taskFields";
import { differences } from "../audit/differences";
import { conflict, notAllowed } from "../common/refusal";
import type { Change } from "../db/change";
import type { RoutineRow } from "../db/tables/routines";
import { type Notice, sendNotices } from "../notifications/send";
import { findAssignable, standInsFor } from "./people";
import { assigneeIdsOf, readRoutineRow, toRoutine } from "./records";

/** Makes the job look at the routine on its next run. */
const UNCHECKED = { checkedAt: 0, nextCheckAt: 0 };

function audited(routine: Routine): AuditFields {
  return {
    ...omit(routine, ["id", "nextStartAt", "createdAt", "updatedAt"]),
    assignees: routine.assignees.map(({ id, displayName }) => ({ id, displayName })),
  };
}

function columnsOf({
  description,
  assigneeIds,
  weekdays,
  ...plain
}: RoutinePatch): Partial<RoutineRow> {
  return {
    ...plain,
    ...(description !== undefined && { description: description ?? "" }),
    ...(assigneeIds && { assigneeIds: JSON.stringify(assigneeIds) }),
    ...(weekdays && { weekdays: JSON.stringify(weekdays) }),
  };
}

/** The owner creates the tasks, so the choice of assignees is theirs whoever edits the routine. */
async function checkAssignees(
  { tx, actor }: Change,
  ownerId: string,
  ids: string[]
): Promise<void> {
  const people = await findAssignable(tx, { ownerId, ids });
  if (people.length < ids.length) {
    const whom =
      ownerId === actor.id ? "you and the people under you" : "its owner and the people under them";
    throw notAllowed(`A routine can be assigned only to ${whom}`);
  }
  const leaver = people.find(person => !person.active);
  if (leaver) throw conflict(`${leaver.displayName} is deactivated and cannot be given new work`);
}

function announceChange({ announce }: Change, ownerId: string): void {
  announce({ topic: "tasks", lineOf: [ownerId] });
}

export async function createRoutine(
  change: Change,
  { id = timeOrderedId(), ...fields }: NewRoutine,
  timeZone: string
): Promise<Routine> {
  const { tx, actor, now, madeAt } = change;
  const related = await tx
    .selectFrom("routines")
    .select("id")
    .where(eb => eb.or([eb("ownerId", "=", actor.id), eb("id", "=", id)]))
    .execute();
  if (related.some(one => one.id === id)) throw conflict("A routine with this id already exists");
  if (related.length >= LIMITS.routinesPerOwner) {
    throw conflict(
      `One person can own at most ${LIMITS.routinesPerOwner} routines. Stop one first`
    );
  }
  await checkAssignees(change, actor.id, fields.assigneeIds);

  const row = {
    ...{ id, ownerId: actor.id, timeZone, createdAt: madeAt, updatedAt: now, ...UNCHECKED },
    ...{ description: BLANK_TASK.description, priority: BLANK_TASK.priority },
    ...columnsOf(fields),
  } as RoutineRow;
  const routine = await toRoutine(tx, row, now);
  const after = audited(routine);
  const number = change.audit({
    action: "routine.create",
    entityId: id,
    entityName: row.title,
    after,
  });
  await tx
    .insertInto("routines")
    .values({ ...row, number })
    .execute();
  announceChange(change, actor.id);
  return routine;
}

async function saveRoutine(
  change: Change,
  row: RoutineRow,
  columns: Partial<RoutineRow>
): Promise<Routine> {
  const { tx, now } = change;
  const update = { ...columns, ...UNCHECKED, updatedAt: now };
  const before = await toRoutine(tx, row, now);
  const after = await toRoutine(tx, { ...row, ...update }, now);
  const changed = differences(audited(before), audited(after));
  if (!changed) return before;
  change.audit({ action: "routine.update", entityId: row.id, entityName: after.title, ...changed });
  await tx.updateTable("routines").set(update).where("number", "=", row.number).execute();
  announceChange(change, row.ownerId);
  return after;
}

export async function updateRoutine(
  change: Change,
  id: string,
  patch: RoutinePatch
): Promise<Routine> {
  const row = await readRoutineRow(change.tx, change.actor, id);
  // Leaving an assignee as they are is always allowed.
  await checkAssignees(
    change,
    row.ownerId,
    difference(patch.assigneeIds ?? [], assigneeIdsOf(row))
  );
  return saveRoutine(change, row, columnsOf(patch));
}

/** The tasks that it has made stay as they are. */
export async function stopRoutine(change: Change, id: string): Promise<void> {
  const { tx, actor, now } = change;
  const row = await readRoutineRow(tx, actor, id);
  const before = audited(await toRoutine(tx, row, now));
  change.audit({ action: "routine.delete", entityId: id, entityName: row.title, before });
  await tx.deleteFrom("routines").where("number", "=", row.number).execute();
  await tx.deleteFrom("routineTasks").where("routineNumber", "=", row.number).execute();
  announceChange(change, row.ownerId);
}

/** Passes on the routines of an owner who has been deactivated, or can no longer create tasks. */
export async function passRoutinesOn(change: Change, ownerId: string): Promise<void> {
  const { tx } = change;
  const rows = await tx.selectFrom("routines").selectAll().where("ownerId", "=", ownerId).execute();
  if (rows.length === 0) return;
  const heir = (await standInsFor(tx, ownerId)).find(person => person.id !== ownerId);
  if (!heir) throw conflict("Nobody is left to take over this person's routines");
  for (const row of rows) await saveRoutine(change, row, { ownerId: heir.id });
  // The notice has no sender, so that the new owner gets it even if they changed the account
  // themselves.
  const notices = rows.map((row): Notice => ({
    userId: heir.id,
    event: "routine_passed",
    subject: row.number,
  }));
  await sendNotices(change, null, notices);
}
