import type { DataSourceObjectResponse } from "@notionhq/client";
import type { SourceRow } from "../db/tables/notion";
import { ADAPTERS } from "./adapters";
import { type Notion, ignoreStatuses } from "./connection";
import type { Mapping } from "./databases";
import { isNameOf } from "./properties";

function statusesMissingFrom(options: string[], { kind }: SourceRow): string[] {
  return Object.entries(ADAPTERS[kind].choices.status ?? {})
    .filter(([status]) => !options.some(option => isNameOf(status, option)))
    .map(([, name]) => name);
}

/**
 * Adds the app's statuses that a Status property lacks, and says whether it did. A select needs no
 * such step, because writing a page adds its option.
 */
export async function addStatusOptions(
  notion: Notion,
  source: SourceRow,
  { status }: Mapping
): Promise<boolean> {
  if (status?.type !== "status") return false;
  if (statusesMissingFrom(status.options, source).length === 0) return false;

  const data_source_id = source.dataSourceId;
  const updated = await notion.retrying(async () => {
    // Notion deletes the options that an update leaves out, so they are read just before it.
    const { properties } = (await notion.send(client =>
      client.dataSources.retrieve({ data_source_id })
    )) as DataSourceObjectResponse;
    const property = Object.values(properties).find(({ id }) => id === status.id);
    if (property?.type !== "status") return undefined;
    const present = property.status.options;
    const missing = statusesMissingFrom(
      present.map(option => option.name),
      source
    );
    const options = [...present.map(({ id }) => ({ id })), ...missing.map(name => ({ name }))];
    const update = { data_source_id, properties: { [status.id]: { status: { options } } } };
    // If Notion refuses, each row that needs a missing option reports it.
    return notion.send(client => client.dataSources.update(update)).catch(ignoreStatuses(400, 403));
  });
  return updated !== undefined;
}
