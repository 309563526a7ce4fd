import { setImmediate } from "node:timers/promises";
import { z } from "zod";
import { ROLES, ROLE_NAMES, type Role } from "../../../domain/roles";
import { emailSchema, newTeamSchema, newUserSchema } from "../../../domain/schemas/people";
import type { ImportProblem } from "../../../domain/schemas/peopleImport";
import { nameKeys, personKeys } from "../textKeys";
import { type Column, lettersOf, readTable } from "./table";

const ROWS_BETWEEN_PAUSES = 100;
const ROLE_CHOICES = `Role must be a number from 1 to 6, or one of ${Object.values(ROLE_NAMES).join(", ")}`;
const ROLE_BY_LETTERS = new Map(ROLES.map(role => [lettersOf(ROLE_NAMES[role]), role]));

export interface PersonRow {
  row: number;
  displayName: string;
  email: string;
  role: Role;
  managerEmail: string | null;
  team: ({ name: string } & ReturnType<typeof nameKeys>) | null;
  /** These are worked out before the write, so that it holds up other calls for less time. */
  keys: ReturnType<typeof personKeys>;
}

export interface PeopleFile {
  people: PersonRow[];
  problems: ImportProblem[];
  /** Addresses in rows with a problem. Their reports' rows are not blamed for it too. */
  faultyEmails: Set<string>;
}

function roleIn(cell: string): Role | undefined {
  const number = Number(cell.replace(",", "."));
  return ROLES.find(role => role === number) ?? ROLE_BY_LETTERS.get(lettersOf(cell));
}

const cellsSchema = z.object({
  Name: newUserSchema.shape.displayName,
  Email: emailSchema,
  Role: z.string().transform(roleIn).pipe(z.literal(ROLES, ROLE_CHOICES)),
  Manager: emailSchema.nullable(),
  Team: newTeamSchema.shape.name.nullable(),
});

function describe(column: Column, cell: string, message: string): string {
  return cell ? `${column} “${cell.slice(0, 60)}”: ${message}` : `${column} is empty`;
}

/** Checks each row by the rules for one new account, as far as that needs no store. */
export async function readPeopleFile(csv: string): Promise<PeopleFile> {
  const { rows, problems } = readTable(csv);
  const file: PeopleFile = { people: [], problems, faultyEmails: new Set() };
  const rowOfEmail = new Map<string, number>();
  for (const [index, { row, cells }] of rows.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
    const given = { ...cells, Manager: cells.Manager || null, Team: cells.Team || null };
    const { data, error } = cellsSchema.safeParse(given);
    if (error) {
      for (const { path, message } of error.issues) {
        const column = path[0] as Column;
        problems.push({ row, message: describe(column, cells[column], message) });
      }
      file.faultyEmails.add(emailSchema.safeParse(cells.Email).data ?? "");
    } else if (rowOfEmail.has(data.Email)) {
      problems.push({ row, message: `${data.Email} is in row ${rowOfEmail.get(data.Email)} too` });
    } else {
      rowOfEmail.set(data.Email, row);
      const person = { displayName: data.Name, email: data.Email, role: data.Role };
      const team = data.Team ? { name: data.Team, ...nameKeys(data.Team) } : null;
      file.people.push({
        ...person,
        row,
        managerEmail: data.Manager,
        team,
        keys: personKeys(person),
      });
    }
  }
  await setImmediate();
  return file;
}
