import { sortBy, uniq } from "es-toolkit/array";
import { isSuperadmin } from "../../../domain/roles";
import { conflict } from "../../common/refusal";
import type { AuditEvent, Change } from "../../db/change";
import { insertAll } from "../../db/insertAll";
import type { Tables, UserRow } from "../../db/tables";
import { storePasswords } from "../../passwords/setPassword";
import { audited, newUserRow } from "../accounts";
import { linesFor, recountReach } from "../lines";
import { toUser } from "../users";
import type { FirstPasswords } from "./firstPasswords";
import type { ImportPlan, Person } from "./plan";

/** All that an import writes, worked out beforehand so that the write holds others up only briefly. */
export interface ImportWrites {
  teams: Tables["teams"][];
  users: UserRow[];
  lines: Tables["lines"][];
  /** The people whose subtree grows. */
  managerIds: string[];
  entries: AuditEvent[];
  renewed: (Person & { passwordHash: string })[];
}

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

function auditEntries({ newTeams, names }: ImportPlan, users: UserRow[]): AuditEvent[] {
  return [
    ...newTeams.map(({ id, name }) => {
      const after = { name, leadUserId: null, lead: null };
      return { action: "team.create", entityId: id, entityName: name, after };
    }),
    ...users.map(row => {
      const managerName = names.get(row.managerId) ?? null;
      const after = audited(
        toUser({ ...row, managerName, teamName: names.get(row.teamId) ?? null })
      );
      return { action: "user.create", entityId: row.id, entityName: row.displayName, after };
    }),
  ];
}

export function writesFor(plan: ImportPlan, passwords: FirstPasswords, now: number): ImportWrites {
  const hashFor = ({ email }: Person): string => {
    const hash = passwords.get(email)?.hash;
    if (hash) return hash;
    throw conflict(`The account ${email} changed during the import. Send the file again`);
  };
  // In order of rank, so that each manager is stored before their reports.
  const users = sortBy(plan.added, ["role"]).map(person =>
    newUserRow(person, person.keys, hashFor(person), now)
  );
  const lines = newLines(plan);
  return {
    teams: plan.newTeams,
    users,
    lines,
    managerIds: uniq(lines.filter(line => line.depth > 0).map(line => line.managerId)),
    entries: auditEntries(plan, users),
    renewed: plan.renewed.map(person => ({ ...person, passwordHash: hashFor(person) })),
  };
}

/** Writes in bulk, since making 2,000 people one by one would hold everyone else up for seconds. */
export async function saveImport(change: Change, writes: ImportWrites): Promise<void> {
  const { tx, audit, announce } = change;
  await insertAll(tx, "teams", writes.teams);
  await insertAll(tx, "users", writes.users);
  await insertAll(tx, "lines", writes.lines);
  await recountReach(tx, writes.managerIds);
  for (const entry of writes.entries) audit(entry);
  await storePasswords(change, writes.renewed);
  if (writes.users.length > 0) announce({ topic: "people", lineOf: writes.managerIds });
}
