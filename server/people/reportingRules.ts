import { ROLE_NAMES, Role, isSuperadmin, outranks } from "../../domain/roles";
import type { Colleague } from "../../domain/schemas/people";
import type { Db } from "../db/store";
import { conflict, invalid } from "../common/refusal";
import { findUser } from "./users";

const MOST_NAMES = 10;

type Ranked = Pick<Colleague, "displayName" | "role">;

function withRole({ displayName, role }: Ranked): string {
  return `${displayName} (${ROLE_NAMES[role]})`;
}

/** Why this person cannot be put under this manager, if they cannot. */
export function managerProblem(
  manager: Ranked & { active: boolean },
  person: Ranked
): string | undefined {
  if (!manager.active)
    return `${manager.displayName} is deactivated and cannot be given new reports`;
  if (outranks(manager, person)) return undefined;
  return `A manager must outrank each report: ${withRole(manager)} does not outrank ${withRole(person)}`;
}

async function checkManager(tx: Db, person: Colleague, before?: Colleague): Promise<void> {
  if (person.managerId === null) return;
  const manager = person.managerId === person.id ? person : await findUser(tx, person.managerId);
  if (!manager) throw invalid("managerId", "That manager does not exist");
  // Someone may stay under a manager who has been deactivated since.
  const active = manager.active || manager.id === before?.managerId;
  const message = managerProblem({ ...manager, active }, person);
  if (message) throw conflict(message, { managerId: message });
}

async function checkReports(tx: Db, person: Colleague): Promise<void> {
  const inTheWay = await tx
    .selectFrom("users")
    .select(["displayName", "role"])
    .where("managerId", "=", person.id)
    .where("role", "<=", person.role)
    .orderBy("sortKey")
    .execute();
  if (inTheWay.length === 0) return;
  const names = inTheWay.slice(0, MOST_NAMES).map(withRole).join(", ");
  const more = inTheWay.length > MOST_NAMES ? ` and ${inTheWay.length - MOST_NAMES} more` : "";
  const message = `${withRole(person)} would not outrank ${names}${more}. Move them to another manager first.`;
  throw conflict(message, { role: message });
}

async function checkAnotherSuperadmin(tx: Db, person: Colleague): Promise<void> {
  const another = await tx
    .selectFrom("users")
    .select("id")
    .where("role", "=", Role.Superadmin)
    .where("active", "=", 1)
    .where("id", "!=", person.id)
    .executeTakeFirst();
  if (!another)
    throw conflict(`${person.displayName} is the last active Superadmin and must stay one`);
}

/** Refuses a place in the company that would break the reporting line or leave nobody in charge. */
export async function checkPlace(tx: Db, person: Colleague, before?: Colleague): Promise<void> {
  const inCharge = (someone: Colleague): boolean => someone.active && isSuperadmin(someone);
  if (before && inCharge(before) && !inCharge(person)) await checkAnotherSuperadmin(tx, person);
  await checkManager(tx, person, before);
  if (before && person.role !== before.role) await checkReports(tx, person);
}
