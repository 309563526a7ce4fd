import { setImmediate } from "node:timers/promises";
import type { FastifyRequest } from "fastify";
import type { ImportResult } from "../../../domain/schemas/peopleImport";
import type { ServerContext } from "../../db/context";
import { writeOnce } from "../../http/writeOnce";
import type { FirstPasswords } from "./firstPasswords";
import { type ImportPlan, isCurrent, planImport } from "./plan";
import type { PeopleFile } from "./rows";
import { saveImport, writesFor } from "./save";

export function resultOf(plan: ImportPlan, passwords?: FirstPasswords): ImportResult {
  const { added, renewed, names, unchanged, problems } = plan;
  if (problems.length > 0) return { created: [], unchanged, newTeams: [], problems };
  const created = [...added, ...renewed].map((person, index) => ({
    email: person.email,
    displayName: person.displayName,
    password: passwords?.get(person.email)?.password ?? null,
    isNew: index < added.length,
    role: person.role,
    managerName: names.get(person.managerId) ?? null,
    teamName: names.get(person.teamId) ?? null,
  }));
  return { created, unchanged, newTeams: plan.newTeams.map(team => team.name), problems };
}

/**
 * Plans afresh, since people may have changed or signed in while the passwords were hashed. Other
 * calls are answered between the steps, and the transaction plans again only if it must.
 */
export async function importPeople(
  context: ServerContext,
  request: FastifyRequest,
  {
    file,
    passwords,
    newPasswords,
  }: { file: PeopleFile; passwords: FirstPasswords; newPasswords?: boolean }
): Promise<ImportResult> {
  let plan = await planImport(context.db, file, newPasswords);
  await setImmediate();
  let writes = writesFor(plan, passwords, context.clock());
  await setImmediate();
  const { isRepeat } = await writeOnce(
    context,
    request,
    async change => {
      if (!(await isCurrent(change.tx, plan))) {
        plan = await planImport(change.tx, file, newPasswords);
        writes = writesFor(plan, passwords, change.now);
      }
      if (plan.problems.length === 0) await saveImport(change, writes);
      return { isRepeat: false };
    },
    async () => ({ isRepeat: true })
  );
  if (isRepeat) return { created: [], unchanged: file.people.length, newTeams: [], problems: [] };
  await setImmediate();
  return resultOf(plan, passwords);
}
