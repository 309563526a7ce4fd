import { randomUUID } from "node:crypto";
import { mapValues } from "es-toolkit/object";
import { sql } from "kysely";
import { OTHER_KIND, SYNCED_FIELDS, SYNCED_KINDS, type SyncedKind } from "../../domain/notion";
import type { AuditFields } from "../../domain/schemas/audit";
import type { FieldChoices, NotionSetup, Proposal } from "../../domain/schemas/notion";
import { differences } from "../audit/differences";
import type { Change } from "../db/change";
import type { Db } from "../db/store";
import { invalid } from "../common/refusal";
import { ADAPTERS, countRows } from "./adapters";
import type { Notion } from "./connection";
import {
  type Database,
  type Mapping,
  checkMapping,
  lookUpDatabase,
  mappingFor,
  savedMapping,
} from "./databases";
import { HAS_PAGE, linksOf } from "./links";
import type { SourceRow } from "../db/tables/notion";

export const SETTINGS_CHANGE = {
  action: "notion.config",
  entityId: "notion",
  entityName: "Notion settings",
};

export type Sources = Partial<Record<SyncedKind, SourceRow>>;

export async function currentSources(db: Db): Promise<Sources> {
  const rows = await db.selectFrom("notionSources").selectAll().where("replaced", "=", 0).execute();
  return Object.fromEntries(rows.map(row => [row.kind, row]));
}

/** Saves a run's progress, unless the mapping was changed meanwhile. */
export async function updateSource(
  db: Db,
  source: SourceRow,
  update: Partial<SourceRow>
): Promise<void> {
  await db
    .updateTable("notionSources")
    .set(update)
    .where("id", "=", source.id)
    .where("mapping", "=", source.mapping)
    .execute();
}

/** A new mapping may suit records that the old one did not, so every record is checked again. */
export function remapped(source: SourceRow, mapping: Mapping): Partial<SourceRow> | undefined {
  const json = JSON.stringify(mapping);
  return json === source.mapping ? undefined : { mapping: json, revision: 0 };
}

function byField(
  kind: SyncedKind,
  mapping: Mapping,
  by: "id" | "name"
): Record<string, string | null> {
  return mapValues(SYNCED_FIELDS[kind], (_, field) => mapping[field]?.[by] ?? null);
}

export function fieldNames(source: SourceRow): FieldChoices {
  return byField(source.kind, savedMapping(source), "name");
}

export interface Inspected {
  givenId: string;
  database: Database;
  mapping: Mapping;
}

async function refuseSwap(
  db: Db,
  kind: SyncedKind,
  database: Database,
  other?: SourceRow
): Promise<void> {
  if (other?.dataSourceId !== database.dataSourceId) return;
  if (!(await linksOf(db, other.id).select("id").where(HAS_PAGE).limit(1).executeTakeFirst()))
    return;
  throw invalid(
    `${kind}DatabaseId`,
    `“${database.name}” already holds the synced ${other.kind}s. Are the two links swapped?`
  );
}

/** Looks both databases up in Notion, and works out their mappings. */
export async function inspect(
  db: Db,
  notion: Notion,
  setup: NotionSetup
): Promise<Record<SyncedKind, Inspected>> {
  const sources = await currentSources(db);
  async function one(kind: SyncedKind): Promise<Inspected> {
    const givenId = setup[`${kind}DatabaseId`];
    const database = await lookUpDatabase(notion, kind, givenId);
    await refuseSwap(db, kind, database, sources[OTHER_KIND[kind]]);
    const source = sources[kind];
    const keeps = setup.fieldMap && source?.dataSourceId === database.dataSourceId;
    const inUse = keeps ? savedMapping(source) : undefined;
    return {
      givenId,
      database,
      mapping: mappingFor(kind, database, inUse, setup.fieldMap?.[kind]),
    };
  }
  const both = { task: await one("task"), issue: await one("issue") };
  if (both.task.database.dataSourceId === both.issue.database.dataSourceId) {
    throw invalid("issueDatabaseId", "Tasks and issues each need a database of their own");
  }
  return both;
}

/** It errs on the high side, because pages that carry a record's App ID are linked, not made. */
async function countPagesToMake(db: Db, kind: SyncedKind, database: Database): Promise<number> {
  const records = await ADAPTERS[kind].count(db);
  const source = (await currentSources(db))[kind];
  if (source?.dataSourceId !== database.dataSourceId) return records;
  const linked = sql<boolean>`"sourceId" = ${source.id} and "recordId" is not null and ${HAS_PAGE}`;
  return Math.max(records - (await countRows(db, "notionLinks", linked)), 0);
}

export async function toProposal(
  db: Db,
  kind: SyncedKind,
  { database, mapping }: Inspected
): Promise<Proposal> {
  return {
    name: database.name,
    properties: database.properties.map(({ id, name, type }) => ({ id, name, type })),
    fields: byField(kind, mapping, "id"),
    pagesToMake: await countPagesToMake(db, kind, database),
  };
}

function audited({ task, issue }: Sources): AuditFields {
  return {
    taskDatabaseId: task?.givenId ?? null,
    issueDatabaseId: issue?.givenId ?? null,
    taskFields: task ? fieldNames(task) : null,
    issueFields: issue ? fieldNames(issue) : null,
  };
}

export async function saveSources(
  { tx, actor, audit }: Change,
  inspected: Record<SyncedKind, Inspected>
): Promise<void> {
  const before = await currentSources(tx);
  for (const kind of SYNCED_KINDS) {
    const { givenId, database, mapping } = inspected[kind];
    checkMapping(kind, database, mapping);
    const { databaseId, dataSourceId, name } = database;
    const found = { givenId, databaseId, dataSourceId, name };
    const source = before[kind];
    if (source?.dataSourceId === dataSourceId) {
      await updateSource(tx, source, { ...found, ...remapped(source, mapping) });
      continue;
    }
    if (source) await updateSource(tx, source, { replaced: 1 });
    const fresh = {
      id: randomUUID(),
      replaced: 0,
      revision: 0,
      listedAt: null,
      sweptTo: 0,
    } as const;
    await tx
      .insertInto("notionSources")
      .values({ ...fresh, ...found, kind, mapping: JSON.stringify(mapping) })
      .execute();
  }

  const saved = { actorId: actor.id, nextRunAt: 0, lastError: null };
  await tx
    .insertInto("notionSync")
    .values({ ...saved, id: 1, version: 1, wanted: 0, leaseUntil: 0, pausedUntil: 0 })
    .onConflict(taken =>
      taken
        .column("id")
        .doUpdateSet(eb => ({ ...saved, version: eb("notionSync.version", "+", 1) }))
    )
    .execute();
  const changed = differences(audited(before), audited(await currentSources(tx)));
  audit({ ...SETTINGS_CHANGE, ...changed });
}
