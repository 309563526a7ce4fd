import { sortBy } from "es-toolkit/array";
import { sql } from "kysely";
import { v7 } from "uuid";
import type { ImportProblem } from "../../../domain/schemas/peopleImport";
import { type AuditMark, isStillLogged } from "../../db/auditMarks";
import { latestEntry } from "../../db/change";
import { isAmong } from "../../db/sqlParts";
import type { Db } from "../../db/store";
import type { Tables, UserRow } from "../../db/tables";
import { managerProblem } from "../reportingRules";
import type { PeopleFile, PersonRow } from "./rows";

const PERSON_COLUMNS = [
  "id",
  "email",
  "displayName",
  "role",
  "managerId",
  "teamId",
  "active",
] as const;

export type Person = Pick<UserRow, (typeof PERSON_COLUMNS)[number]>;

/** What importing a file would do to the store as it is now. */
export interface ImportPlan {
  /** The latest audit entry when the store was read. */
  readAt: AuditMark;
  existing: Person[];
  added: (Person & Pick<PersonRow, "keys">)[];
  /** Existing people who get a new password. */
  renewed: Person[];
  unchanged: number;
  newTeams: Tables["teams"][];
  /** The name of each person and team, old and new, by id. */
  names: Map<string | null, string>;
  problems: ImportProblem[];
}

async function neverSignedIn(db: Db, people: Person[]): Promise<Person[]> {
  const ids = people.map(person => person.id);
  const signedIn = await db
    .selectFrom("users")
    .select("id")
    .where(isAmong("id", ids))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("audit")
          .select("seq")
          .whereRef("entityId", "=", "users.id")
          .where("action", "=", "auth.sign_in")
      )
    )
    .execute();
  const skipped = new Set(signedIn.map(person => person.id));
  return people.filter(person => person.active && !skipped.has(person.id));
}

export async function planImport(
  db: Db,
  file: PeopleFile,
  newPasswords: boolean = false
): Promise<ImportPlan> {
  const readAt = await latestEntry(db);
  const existing = await db.selectFrom("users").select(PERSON_COLUMNS).execute();
  const oldTeams = await db.selectFrom("teams").selectAll().execute();
  const byEmail = new Map(existing.map(person => [person.email, person]));
  const teams = new Map(oldTeams.map(team => [team.nameKey, team]));
  const known = file.people.flatMap(({ email }) => byEmail.get(email) ?? []);
  const rows = file.people.filter(({ email }) => !byEmail.has(email));

  // Ids that count up are stored side by side, which makes a large import much quicker to write.
  const added = rows.map(({ email, displayName, role, team, keys }) => {
    if (team && !teams.has(team.nameKey)) {
      teams.set(team.nameKey, { ...team, id: v7(), leadUserId: null });
    }
    const teamId = (team && teams.get(team.nameKey)?.id) ?? null;
    const person: ImportPlan["added"][number] = {
      id: v7(),
      email,
      displayName,
      role,
      managerId: null,
      teamId,
      active: 1,
      keys,
    };
    byEmail.set(email, person);
    return person;
  });

  const problems = [...file.problems];
  for (const { row, email, managerEmail } of rows) {
    const person = byEmail.get(email);
    if (!person || !managerEmail) continue;
    const manager = byEmail.get(managerEmail);
    if (!manager && file.faultyEmails.has(managerEmail)) continue;
    const message = manager
      ? managerProblem({ ...manager, active: manager.active === 1 }, person)
      : `The manager ${managerEmail} has no account and is not in this file`;
    if (message) problems.push({ row, message });
    person.managerId = manager?.id ?? null;
  }

  const renewed = newPasswords ? await neverSignedIn(db, known) : [];
  return {
    readAt,
    existing,
    added,
    renewed,
    unchanged: known.length - renewed.length,
    newTeams: [...teams.values()].slice(oldTeams.length),
    names: new Map([
      ...[...byEmail.values()].map(person => [person.id, person.displayName] as const),
      ...[...teams.values()].map(team => [team.id, team.name] as const),
    ]),
    problems: sortBy(problems, ["row"]),
  };
}

/** False if a person or a team has changed since the plan was made, or someone has signed in. */
export async function isCurrent(db: Db, { readAt }: ImportPlan): Promise<boolean> {
  const change = await db
    .selectFrom("audit")
    .select("seq")
    .where("seq", ">", readAt.seq)
    .where(sql<boolean>`"entityType" in ('user', 'team')`)
    .limit(1)
    .executeTakeFirst();
  return !change && isStillLogged(db, readAt);
}
