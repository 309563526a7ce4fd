import { mapValues, omit } from "es-toolkit/object";
import { LIMITS } from "../../domain/limits";
import { OTHER_KIND } from "../../domain/notion";
import { write } from "../db/change";
import { conflict } from "../common/refusal";
import { NotionError } from "./connection";
import { ADAPTERS, type SyncedRecord, type Values, findRecords } from "./adapters";
import { IDLE, pageKeys, problemColumns, updateLinks } from "./links";
import { type Agreed, afterSending, valuesOf } from "./merge";
import type { SyncTarget } from "./target";
import {
  type Page,
  type PageProperties,
  claimedRecord,
  readProperty,
  writeProperty,
} from "./properties";
import { type LinkRow, QueueRank } from "../db/tables/notion";

/** How long a page may take to show in queries. Until then, not finding it proves nothing. */
const SHOWS_WITHIN_MS = 5 * 60_000;

/** Notion has no idempotency key, so the attempt is recorded first, and never repeated blindly. */
export async function createPage(
  target: SyncTarget,
  link: LinkRow,
  record: SyncedRecord
): Promise<void> {
  const { context, notion, source, adapter, mapping } = target;
  // Once the page shows in a listing, it is linked by its App ID.
  if (link.attemptedAt !== null && target.startedAt < link.attemptedAt + SHOWS_WITHIN_MS) {
    return updateLinks(context.db, [link], { queueRank: QueueRank.Later });
  }
  if (record.deleted) return updateLinks(context.db, [link], { ...IDLE, state: "ended" });

  const values = valuesOf(record);
  const properties: PageProperties = {};
  const sending: Agreed = {};
  for (const [field, { id: property }] of Object.entries(mapping)) {
    const app = values[field] ?? null;
    const writing = await writeProperty(target, field, app);
    if ("problem" in writing) {
      // The page would get Notion's default status, and so misstate the record.
      return updateLinks(context.db, [link], {
        queueRank: null,
        ...problemColumns(record.title, [writing.problem]),
      });
    }
    properties[property] = writing.sent;
    sending[field] = { property, app, notion: writing.reads };
  }

  const parent = { data_source_id: source.dataSourceId };
  await updateLinks(context.db, [link], {
    attemptedAt: context.clock(),
    agreed: JSON.stringify(sending),
  });
  const page = (await notion
    .send(client => client.pages.create({ parent, properties }))
    .catch(async (error: unknown) => {
      if (!(error instanceof NotionError)) throw error;
      await updateLinks(context.db, [link], {
        attemptedAt: error.uncertain ? context.clock() : null,
      });
      if (!error.uncertain) throw error;
      throw conflict(`${error.message} A later run looks for the page before making another.`);
    })) as Page;

  const agreed = JSON.stringify(await afterSending(target, sending, properties, page));
  await context.store.transact(async tx => {
    await updateLinks(tx, [link], { ...IDLE, ...pageKeys(page), attemptedAt: null, agreed });
    await adapter.savePageId(tx, [record.id], page.id, context.clock());
  });
}

/** Why this page cannot be imported as a record, or undefined if it can. */
export async function whyNotImport(target: SyncTarget, page: Page): Promise<string | undefined> {
  const { source, adapter, people } = target;
  const other = OTHER_KIND[source.kind];
  const advice = "Delete it, or clear its App ID to import it.";
  if (await claimedRecord(target, page, ADAPTERS[other])) {
    return `Its App ID is that of one of the ${other}s. ${advice}`;
  }
  // A copy that a person made carries the id too, and becomes a record of its own.
  if (
    (await claimedRecord(target, page, adapter)) &&
    (await people.isConnection(page.created_by.id))
  ) {
    return `The sync made this second page for one ${source.kind}. ${advice}`;
  }
  const title = await readProperty(target, page, "title");
  return title.value ? undefined : title.flaw?.problem;
}

/** Makes a record from a page, or reports why not. The merge that follows does the rest. */
export async function importPage(
  target: SyncTarget,
  link: LinkRow,
  page: Page
): Promise<LinkRow | undefined> {
  const { context, actor, people, adapter, mapping } = target;
  const obstacle = await whyNotImport(target, page);
  if (obstacle) {
    const { value, flaw } = await readProperty(target, page, "title");
    const name = value || flaw?.shown.trim().slice(0, LIMITS.title) || "Untitled";
    const problem = `${obstacle} The page is ${page.url}`;
    await updateLinks(context.db, [link], {
      ...IDLE,
      state: "live",
      ...problemColumns(name, [problem]),
    });
    return undefined;
  }
  const values: Values = {};
  for (const field of Object.keys(omit(mapping, ["appId"]))) {
    const { value } = await readProperty(target, page, field);
    if (value) values[field] = value;
  }
  if (!people.isActive(values.assigneeId)) delete values.assigneeId;

  return write(
    context,
    actor,
    async change => {
      const { id: recordId } = await adapter.create(change, values);
      const [record] = await findRecords(change.tx, adapter, [recordId]);
      const agreed = JSON.stringify(
        mapValues(mapping, ({ id: property }, field) => ({
          property,
          app: record?.values[field] ?? null,
          notion: null,
        }))
      );
      await updateLinks(change.tx, [link], { recordId, agreed });
      return { ...link, recordId, agreed };
    },
    "notion",
    { madeAt: Date.parse(page.last_edited_time) }
  );
}
