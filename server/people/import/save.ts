import { sortBy, uniq } from "es-toolkit/array";
import { isSuperadmin } from "../../../domain/roles";
import { conflict } from "../../common/refusal";
import type { Change } from "../../db/change";
import { insertAll } from "../../db/insertAll";
import type { Tables } from "../../db/tables";
import { storePasswords } from "../../passwords/setPassword";
import { audited, newUserRow } from "../accounts";
import { linesFor, recountReach } from "../lines";
import { toUser } from "../users";
import type { FirstPasswords } from "./firstPasswords";
import type { ImportPlan, Person } from "./plan";

/** A new Superadmin is above the people who were there before, too. */
function newLines({ existing, added }: ImportPlan): Tables["lines"][] {
  const everyone = [...existing, ...added];
  const superadmins = new Set(added.filter(isSuperadmin).map(person => person.id));
  const overExisting = superadmins.size > 0 ? linesFor(existing, everyone) : [];
  return [
    ...linesFor(added, everyone),
    ...overExisting.filter(line => superadmins.has(line.managerId)),
  ];
}

/** Writes in bulk, since making 2,000 people one by one would hold everyone else up for seconds. */
export async function saveImport(
  change: Change,
  plan: ImportPlan,
  passwords: FirstPasswords
): Promise<void> {
  const { tx, now, audit } = change;
  const hashFor = ({ email }: Person): string => {
    const hash = passwords.get(email)?.hash;
    if (hash) return hash;
    throw conflict(`The account ${email} changed during the import. Send the file again`);
  };

  await insertAll(tx, "teams", plan.newTeams);
  for (const { id, name } of plan.newTeams) {
    const after = { name, leadUserId: null, lead: null };
    audit({ action: "team.create", entityId: id, entityName: name, after });
  }

  // In order of rank, so that each manager is stored before their reports.
  const rows = sortBy(plan.added, ["role"]).map(person =>
    newUserRow(person, person.keys, hashFor(person), now)
  );
  await insertAll(tx, "users", rows);
  const lines = newLines(plan);
  await insertAll(tx, "lines", lines);
  const managers = uniq(lines.filter(line => line.depth > 0).map(line => line.managerId));
  await recountReach(tx, managers);

  const names = new Map<string | null, string>(
    [...plan.existing, ...rows].map(one => [one.id, one.displayName])
  );
  for (const row of rows) {
    const managerName = names.get(row.managerId) ?? null;
    const teamName = plan.teamNames.get(row.teamId) ?? null;
    const after = audited(toUser({ ...row, managerName, teamName }));
    audit({ action: "user.create", entityId: row.id, entityName: row.displayName, after });
  }

  await storePasswords(
    change,
    plan.renewed.map(person => ({ ...person, passwordHash: hashFor(person) }))
  );
  if (rows.length > 0) change.announce({ topic: "people", lineOf: managers });
}
