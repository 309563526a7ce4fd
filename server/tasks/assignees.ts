import { isSuperadmin } from "../../domain/roles";
import { mayUnassign } from "../../domain/tasks";
import { conflict, invalid, notAllowed } from "../common/refusal";
import type { Change } from "../db/change";
import { prepared } from "../db/prepared";
import type { UserRow } from "../db/tables";
import type { NamedTaskRow } from "./records";

export type AssigneeColumns = Pick<
  NamedTaskRow,
  "assigneeId" | "assigneeName" | "assigneeActive" | "teamId"
>;

const NOBODY: AssigneeColumns = {
  assigneeId: null,
  assigneeName: null,
  assigneeActive: null,
  teamId: null,
};

export function assigneeColumns(
  person: Pick<UserRow, "id" | "displayName" | "active" | "teamId">
): AssigneeColumns {
  const { id, displayName, active, teamId } = person;
  return { assigneeId: id, assigneeName: displayName, assigneeActive: active, teamId };
}

/** `depth` is null unless the person is the actor or under them. */
export const findPerson = prepared((db, { id, actorId }: { id: string; actorId: string }) =>
  db
    .selectFrom("users")
    .leftJoin("lines", join =>
      join.onRef("personId", "=", "id").on("lines.managerId", "=", actorId)
    )
    .select(["displayName", "active", "teamId", "depth"])
    .where("id", "=", id)
);

/** The chosen assignee, if the actor may give them work. */
export async function checkedAssignee(
  { tx, actor }: Change,
  id: string | null
): Promise<AssigneeColumns> {
  if (id === null) {
    if (!mayUnassign(actor)) throw notAllowed("Your role cannot leave a task with nobody");
    return NOBODY;
  }
  const [person] = await findPerson(tx, { id, actorId: actor.id });
  if (!person && isSuperadmin(actor)) throw invalid("assigneeId", "That assignee does not exist");
  if (!person || (person.depth === null && !isSuperadmin(actor))) {
    throw notAllowed("You can assign tasks only to yourself and the people under you");
  }
  if (!person.active) {
    throw conflict(`${person.displayName} is deactivated and cannot be given new work`);
  }
  return assigneeColumns({ ...person, id });
}
