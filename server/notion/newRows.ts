import { mapValues, omit } from "es-toolkit/object";
import { LIMITS } from "../../domain/limits";
import { OTHER_KIND } from "../../domain/notion";
import { write } from "../db/change";
import { conflict } from "../common/refusal";
import { NotionTrouble } from "./connection";
import { KINDS, type Synced, type Values, findRecords } from "./kinds";
import { AT_REST, pageKeys, reporting, updateLinks } from "./links";
import { type Agreed, afterSending, valuesOf } from "./merge";
import type { Pairing } from "./pairing";
import {
  type Page,
  type PageProperties,
  claimedRecord,
  readProperty,
  writeProperty,
} from "./properties";
import { type LinkRow, Turn } from "../db/tables/notion";

/** How long a page may take to show in queries. Until then, not finding it proves nothing. */
const SHOWS_WITHIN_MS = 5 * 60_000;

/** Notion has no idempotency key, so the attempt is recorded first, and never repeated blindly. */
export async function createPage(pairing: Pairing, link: LinkRow, record: Synced): Promise<void> {
  const { context, notion, source, kind, mapping } = pairing;
  // Once the page shows in a listing, it is linked by its App ID.
  if (link.attemptedAt !== null && pairing.startedAt < link.attemptedAt + SHOWS_WITHIN_MS) {
    return updateLinks(context.db, [link], { turn: Turn.Later });
  }
  if (record.deleted) return updateLinks(context.db, [link], { ...AT_REST, state: "ended" });

  const values = valuesOf(record);
  const properties: PageProperties = {};
  const sending: Agreed = {};
  for (const [field, { id: property }] of Object.entries(mapping)) {
    const app = values[field] ?? null;
    const writing = await writeProperty(pairing, field, app);
    if ("problem" in writing) {
      // The page would get Notion's default status, and so misstate the record.
      return updateLinks(context.db, [link], {
        turn: null,
        ...reporting(record.title, [writing.problem]),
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
      if (!(error instanceof NotionTrouble)) throw error;
      await updateLinks(context.db, [link], {
        attemptedAt: error.uncertain ? context.clock() : null,
      });
      if (!error.uncertain) throw error;
      throw conflict(`${error.message} A later run looks for the page before making another.`);
    })) as Page;

  const agreed = JSON.stringify(await afterSending(pairing, sending, properties, page));
  await context.store.transact(async tx => {
    await updateLinks(tx, [link], { ...AT_REST, ...pageKeys(page), attemptedAt: null, agreed });
    await kind.notePage(tx, [record.id], page.id, context.clock());
  });
}

/** What keeps a page with no record from becoming one. */
export async function whyNotImport(pairing: Pairing, page: Page): Promise<string | undefined> {
  const { source, kind, people } = pairing;
  const other = OTHER_KIND[source.kind];
  const advice = "Delete it, or clear its App ID to import it.";
  if (await claimedRecord(pairing, page, KINDS[other])) {
    return `Its App ID is that of one of the ${other}s. ${advice}`;
  }
  // A copy that a person made carries the id too, and becomes a record of its own.
  if (
    (await claimedRecord(pairing, page, kind)) &&
    (await people.isConnection(page.created_by.id))
  ) {
    return `The sync made this second page for one ${source.kind}. ${advice}`;
  }
  const title = await readProperty(pairing, page, "title");
  return title.value ? undefined : title.flaw?.problem;
}

/** Makes a record from a page, or reports why not. The merge that follows does the rest. */
export async function importPage(
  pairing: Pairing,
  link: LinkRow,
  page: Page
): Promise<LinkRow | undefined> {
  const { context, actor, people, kind, mapping } = pairing;
  const obstacle = await whyNotImport(pairing, page);
  if (obstacle) {
    const { value, flaw } = await readProperty(pairing, page, "title");
    const name = value || flaw?.shown.trim().slice(0, LIMITS.title) || "Untitled";
    const problem = `${obstacle} The page is ${page.url}`;
    await updateLinks(context.db, [link], {
      ...AT_REST,
      state: "live",
      ...reporting(name, [problem]),
    });
    return undefined;
  }
  const values: Values = {};
  for (const field of Object.keys(omit(mapping, ["appId"]))) {
    const { value } = await readProperty(pairing, page, field);
    if (value) values[field] = value;
  }
  if (!people.isActive(values.assigneeId)) delete values.assigneeId;

  return write(
    context,
    actor,
    async change => {
      const { id: recordId } = await kind.create(change, values);
      const [record] = await findRecords(change.tx, kind, [recordId]);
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
