import { randomUUID } from "node:crypto";
import type { SelectQueryBuilder } from "kysely";
import type { AuditFields } from "../../domain/schemas/audit";
import type { Paged, Paging } from "../../domain/schemas/common";
import type { NewTeam, Team, TeamPatch } from "../../domain/schemas/people";
import { differences } from "../audit/differences";
import type { Change } from "../db/change";
import { readPage } from "../db/paging";
import { type Condition, allOf, contains } from "../db/sqlParts";
import type { Db } from "../db/store";
import type { Flag, Tables } from "../db/tables";
import { conflict, invalid, notFound } from "../common/refusal";
import { findUser, personRef } from "./users";
import { nameKeys } from "./textKeys";

type TeamWithLead = Tables["teams"] & { leadName: string | null; leadActive: Flag | null };

function selectTeams(db: Db): SelectQueryBuilder<Tables, "teams", TeamWithLead> {
  return db
    .selectFrom("teams")
    .selectAll("teams")
    .select(eb => {
      const lead = eb.selectFrom("users").whereRef("users.id", "=", "teams.leadUserId");
      return [lead.select("displayName").as("leadName"), lead.select("active").as("leadActive")];
    });
}

function toTeam({ id, name, leadUserId, leadName, leadActive }: TeamWithLead): Team {
  return {
    id,
    name,
    leadUserId,
    lead: personRef(leadUserId, leadName),
    leadDeactivated: leadActive === 0,
  };
}

export async function findTeam(db: Db, id: string): Promise<Team | undefined> {
  const row = await selectTeams(db).where("id", "=", id).executeTakeFirst();
  return row && toTeam(row);
}

export async function readTeam(db: Db, id: string): Promise<Team> {
  const team = await findTeam(db, id);
  if (!team) throw notFound("team");
  return team;
}

export function listTeams(
  db: Db,
  search: Paging & { q?: string },
  only?: Condition
): Promise<Paged<Team>> {
  const query = selectTeams(db).where(allOf([only, search.q && contains("nameKey", search.q)]));
  return readPage(query, { by: { sortKey: "text", id: "text" } }, search, toTeam);
}

function audited({ name, leadUserId, lead }: Team): AuditFields {
  return { name, leadUserId, lead };
}

async function saveTeam(
  change: Change,
  wanted: Pick<Team, "id" | "name" | "leadUserId">,
  before?: Team
): Promise<Team> {
  const { tx } = change;
  const { id, name, leadUserId } = wanted;
  const keys = nameKeys(name);
  // Two teams from version 0.1.0 can have names that now count as the same, and may keep them.
  const naming = name !== before?.name && { name, ...keys };
  const namesake = selectTeams(tx).where("nameKey", "=", keys.nameKey).where("id", "!=", id);
  if (naming && (await namesake.executeTakeFirst())) {
    const message = `There is already a team called ${name}`;
    throw conflict(message, { name: message });
  }
  if (leadUserId && leadUserId !== before?.leadUserId) {
    const lead = await findUser(tx, leadUserId);
    if (!lead) throw invalid("leadUserId", "That lead does not exist");
    if (!lead.active) {
      const message = `${lead.displayName} is deactivated and cannot lead a team`;
      throw conflict(message, { leadUserId: message });
    }
  }

  await (
    before
      ? tx
          .updateTable("teams")
          .set({ ...naming, leadUserId })
          .where("id", "=", id)
      : tx.insertInto("teams").values({ id, name, ...keys, leadUserId })
  ).execute();
  const team = await readTeam(tx, id);
  const changed = before ? differences(audited(before), audited(team)) : { after: audited(team) };
  if (changed) {
    const action = before ? "team.update" : "team.create";
    change.audit({ action, entityId: id, entityName: name, ...changed });
    // A team's lead sees its issues and broadcasts.
    const lineOf = [leadUserId, before?.leadUserId].filter(lead => typeof lead === "string");
    for (const topic of ["people", "issues", "broadcasts"] as const)
      change.announce({ topic, lineOf });
  }
  return team;
}

export async function createTeam(change: Change, fields: NewTeam): Promise<Team> {
  const { id = randomUUID(), name, leadUserId = null } = fields;
  if (await findTeam(change.tx, id)) throw conflict("A team with this id already exists");
  return saveTeam(change, { id, name, leadUserId });
}

export async function updateTeam(change: Change, id: string, patch: TeamPatch): Promise<Team> {
  const before = await readTeam(change.tx, id);
  return saveTeam(change, { ...before, ...patch }, before);
}
