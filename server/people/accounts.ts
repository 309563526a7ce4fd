import { randomUUID } from "node:crypto";
import { union } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { isSuperadmin } from "../../domain/roles";
import { mayCreateTasks } from "../../domain/tasks";
import type { AuditFields } from "../../domain/schemas/audit";
import {
  type NewUser,
  type ProfilePatch,
  type User,
  type UserPatch,
  userSchema,
} from "../../domain/schemas/people";
import { differences } from "../audit/differences";
import { signOutEverywhere } from "../auth/sessions";
import type { Change } from "../db/change";
import type { Db } from "../db/store";
import { insertAll } from "../db/insertAll";
import { type UserRow, flag } from "../db/tables";
import { TOPICS } from "../db/changeEvents";
import { voidLinksOf } from "../passwords/resetLinks";
import { setPassword } from "../passwords/setPassword";
import { conflict, invalid } from "../common/refusal";
import { passRoutinesOn } from "../routines/operations";
import { type Part, viewersOfTasksWith } from "../tasks/viewers";
import { redrawLines, resetScopes } from "./lines";
import { checkPlace } from "./reportingRules";
import { findTeam } from "./teams";
import { findUser, readUser } from "./users";
import { personKeys } from "./textKeys";

/** Hashing is slow, so callers do it before the transaction opens. */
type Hashed<Fields> = Omit<Fields, "password"> & { passwordHash?: string };

const AUDITED_FIELDS = userSchema.omit({ id: true, createdAt: true }).keyof().options;

/** An audit entry's fields are answered as they are stored, so the schema picks them here. */
export function audited(user: User): AuditFields {
  return pick(user, AUDITED_FIELDS);
}

async function checkEmailAndTeam(
  tx: Db,
  person: Pick<User, "id" | "email" | "teamId">
): Promise<void> {
  const owner = await tx
    .selectFrom("users")
    .select("displayName")
    .where("email", "=", person.email)
    .where("id", "!=", person.id)
    .executeTakeFirst();
  if (owner) {
    const message = `${owner.displayName} already has this email address`;
    throw conflict(message, { email: message });
  }
  if (person.teamId && !(await findTeam(tx, person.teamId))) {
    throw invalid("teamId", "That team does not exist");
  }
}

export function newUserRow(
  person: Pick<UserRow, "id" | "email" | "displayName" | "role" | "managerId" | "teamId">,
  keys: ReturnType<typeof personKeys>,
  passwordHash: string,
  now: number
): UserRow {
  const { id, email, displayName, role, managerId, teamId } = person;
  return {
    id,
    email,
    displayName,
    role,
    managerId,
    teamId,
    ...keys,
    active: 1,
    passwordHash,
    pushEnabled: 1,
    pushAssignments: 1,
    pushReminders: 1,
    pushUpdates: 1,
    timeZone: null,
    awayUntil: null,
    lastSeenAt: null,
    reach: 0,
    scopeVersion: randomUUID(),
    createdAt: now,
  };
}

export async function createUser(
  change: Change,
  fields: Hashed<NewUser> & { passwordHash: string }
): Promise<User> {
  const { tx } = change;
  const { id = randomUUID(), managerId = null, teamId = null } = fields;
  const person = { ...pick(fields, ["email", "displayName", "role"]), id, managerId, teamId };
  if (await findUser(tx, id)) throw conflict("A person with this id already exists");
  await checkEmailAndTeam(tx, person);
  await checkPlace(tx, { ...person, active: true });

  const row = newUserRow(person, personKeys(person), fields.passwordHash, change.now);
  await insertAll(tx, "users", [row]);
  await redrawLines(change, person);

  const user = await readUser(tx, id);
  change.audit({
    action: "user.create",
    entityId: id,
    entityName: user.displayName,
    after: audited(user),
  });
  change.announce({ topic: "people", lineOf: [id] });
  return user;
}

function actionsFor(changed: AuditFields): string[] {
  const actions = [];
  if ("role" in changed) actions.push("user.role_change");
  if ("active" in changed) actions.push(changed.active ? "user.reactivate" : "user.deactivate");
  return actions.length > 0 ? actions : ["user.update"];
}

/** Says whether a task shows any of these fields of its assignee, of its creator, or of both. */
function partsShowing(changed: AuditFields): Part[] {
  if ("displayName" in changed) return ["assignee", "creator"];
  return "active" in changed || "teamId" in changed ? ["assignee"] : [];
}

export async function updateUser(
  change: Change,
  id: string,
  { passwordHash, ...patch }: Hashed<UserPatch> & ProfilePatch,
  keptSessionId?: string
): Promise<User> {
  const { tx } = change;
  const before = await readUser(tx, id);
  const wanted = { ...before, ...patch };
  await checkEmailAndTeam(tx, wanted);
  await checkPlace(tx, wanted, before);

  await tx
    .updateTable("users")
    .set({
      ...pick(wanted, ["email", "displayName", "role", "managerId", "teamId"]),
      ...personKeys(wanted),
      active: flag(wanted.active),
      pushEnabled: flag(wanted.pushEnabled),
      pushAssignments: flag(wanted.pushAssignments),
      pushReminders: flag(wanted.pushReminders),
      pushUpdates: flag(wanted.pushUpdates),
    })
    .where("id", "=", id)
    .execute();
  const user = await readUser(tx, id);
  if (passwordHash) await setPassword(change, user, passwordHash, keptSessionId);
  if (!user.active) await signOutEverywhere(change, id);
  if (!user.active || user.email !== before.email) await voidLinksOf(tx, [id]);

  const changed = differences(audited(before), audited(user));
  if (!changed) return user;
  for (const action of actionsFor(changed.after)) {
    change.audit({ action, entityId: id, entityName: user.displayName, ...changed });
  }

  if (!user.active || !mayCreateTasks(user)) await passRoutinesOn(change, id);

  let rescoped: string[] = [];
  if (isSuperadmin(user) !== isSuperadmin(before)) {
    rescoped = [id, ...(await redrawLines(change, user))];
  } else if (user.managerId !== before.managerId) {
    rescoped = await redrawLines(change, user);
  }
  // A task shows something of its people, but gets no new revision when that changes.
  const parts = partsShowing(changed.after);
  rescoped = union(rescoped, await viewersOfTasksWith(tx, id, parts));
  await resetScopes(tx, rescoped);
  for (const topic of TOPICS) change.announce({ topic, to: rescoped, lineOf: [id] });
  change.announce({ topic: "inbox", to: rescoped });
  return user;
}
