import type { DataSourceObjectResponse, DatabaseObjectResponse } from "@notionhq/client";
import { mapValues } from "es-toolkit/object";
import {
  SYNCED_FIELDS,
  type SyncedField,
  type SyncedKind,
  canHold,
  typeWords,
} from "../../domain/notion";
import type { FieldChoices } from "../../domain/schemas/notion";
import { foldText } from "../../domain/text";
import { conflict, invalid } from "../common/refusal";
import { type Notion, ignoreStatuses } from "./connection";
import type { SourceRow } from "../db/tables/notion";

export interface Property {
  id: string;
  name: string;
  type: string;
  options: string[];
}

/** Each synced field's property. */
export type Mapping = Record<string, Property>;

export interface Database extends Pick<SourceRow, "databaseId" | "dataSourceId" | "name"> {
  properties: Property[];
}

/** "In progress", "in_progress" and "IN-PROGRESS" are one name. */
export function comparableName(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, "") || name;
}

export function plainText(segments: { plain_text: string }[]): string {
  return segments.map(segment => segment.plain_text).join("");
}

// Notion answers 400 or 404 for the id of something else, and 404 for what is not shared.

async function findDatabase(
  notion: Notion,
  id: string
): Promise<DatabaseObjectResponse | undefined> {
  const database = await notion
    .send(client => client.databases.retrieve({ database_id: id }))
    .catch(ignoreStatuses(400, 404));
  return database && "title" in database && !database.in_trash ? database : undefined;
}

async function findDataSource(notion: Notion, id: string): Promise<Database | undefined> {
  const source = (await notion
    .send(client => client.dataSources.retrieve({ data_source_id: id }))
    .catch(ignoreStatuses(400, 404))) as DataSourceObjectResponse | undefined;
  if (!source || source.in_trash) return undefined;
  return {
    databaseId: source.parent.database_id,
    dataSourceId: source.id,
    name: plainText(source.title) || "Untitled",
    properties: Object.values(source.properties).map(property => {
      const { id, name, type } = property;
      const options =
        type === "select"
          ? property.select.options
          : type === "status"
            ? property.status.options
            : [];
      return { id, name, type, options: options.map(option => option.name) };
    }),
  };
}

/** What the Superadmin's id stands for: a database with one data source, or a data source. */
export async function lookUpDatabase(
  notion: Notion,
  kind: SyncedKind,
  id: string
): Promise<Database> {
  const field = `${kind}DatabaseId`;
  const sources = (await findDatabase(notion, id))?.data_sources ?? [];
  if (sources.length > 1) {
    const listed = sources.map(source => `“${source.name}” is ${source.id}`).join(", ");
    throw invalid(field, `This database has several data sources. Paste the id of one: ${listed}`);
  }
  const database = await findDataSource(notion, sources[0]?.id ?? id);
  if (database) return database;
  throw invalid(
    field,
    `Notion shows no such ${kind} database. Use the original, not a linked view, and add the connection under ••• → Connections.`
  );
}

function noAccess({ name }: SourceRow): Error {
  return conflict(
    `The database “${name}” is in Notion's trash, or no longer shared with the connection.`
  );
}

export async function checkAccess(notion: Notion, source: SourceRow): Promise<void> {
  const database = await notion.retrying(() => findDatabase(notion, source.databaseId));
  if (!database?.data_sources.some(({ id }) => id === source.dataSourceId)) throw noAccess(source);
}

export function savedMapping(source: SourceRow): Mapping {
  return JSON.parse(source.mapping) as Mapping;
}

/** The mapped properties as they are now. They are found by id, so renaming one is harmless. */
export async function currentMapping(notion: Notion, source: SourceRow): Promise<Mapping> {
  await checkAccess(notion, source);
  const database = await notion.retrying(() => findDataSource(notion, source.dataSourceId));
  if (!database) throw noAccess(source);
  return mapValues(savedMapping(source), ({ id, name, type }) => {
    const property = database.properties.find(one => one.id === id);
    if (property?.type === type) return property;
    throw conflict(
      `The property “${name}” of “${source.name}” was removed or changed its type. Check the field mapping and save it again.`
    );
  });
}

function propose(field: SyncedField, fitting: Property[]): Property | undefined {
  const usual = comparableName(field.usualName ?? field.label);
  const named = fitting.find(property => comparableName(property.name) === usual);
  // A database's only title or status is a safe guess. Any other could overwrite unrelated data.
  const obvious = fitting.filter(({ type }) => type === "title" || type === "status");
  return named ?? (obvious.length === 1 ? obvious[0] : undefined);
}

/** Each field's property: the one chosen, else the one in use, else the one that its name suggests. */
export function mappingFor(
  kind: SyncedKind,
  { name, properties }: Database,
  inUse: Mapping | undefined,
  choices: FieldChoices = {}
): Mapping {
  const mapping: Mapping = {};
  for (const [key, field] of Object.entries(SYNCED_FIELDS[kind])) {
    const fitting = properties.filter(property => canHold(property, field));
    const choice = choices[key];
    if (choice === null || (choice === undefined && inUse && !inUse[key])) continue;
    const property = choice
      ? (fitting.find(one => one.id === choice || one.name === choice) ??
        fitting.find(one => comparableName(one.name) === comparableName(choice)))
      : (fitting.find(one => one.id === inUse?.[key]?.id) ?? propose(field, fitting));
    if (property) mapping[key] = property;
    else if (choice) {
      throw invalid("fieldMap", `“${name}” has no ${typeWords(field)} property called “${choice}”`);
    }
  }
  return mapping;
}

export function checkMapping(kind: SyncedKind, { name }: Database, mapping: Mapping): void {
  for (const [key, { label, required }] of Object.entries(SYNCED_FIELDS[kind])) {
    const property = mapping[key];
    if (required && !property) {
      throw invalid(
        "fieldMap",
        `“${name}” needs a property for ${label}. Choose one, or add it in Notion as text.`
      );
    }
    if (Object.values(mapping).filter(other => other === property).length > 1) {
      throw invalid("fieldMap", `“${property?.name}” of “${name}” is chosen for two fields`);
    }
  }
}
