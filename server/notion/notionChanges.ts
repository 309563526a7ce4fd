import type { Client, QueryDataSourceParameters } from "@notionhq/client";
import { chunk } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { insertAll } from "../db/insertAll";
import { isoTime } from "../db/isoTime";
import { type Synced, findRecords, toMinute } from "./kinds";
import {
  HAS_PAGE,
  LINKS_PER_STEP,
  agreedIn,
  linksOf,
  newLink,
  pageKeys,
  reporting,
  updateLinks,
} from "./links";
import { planMerge } from "./merge";
import { whyNotImport } from "./newRows";
import type { Pairing } from "./pairing";
import { type Page, claimedRecord } from "./properties";
import { updateSource } from "./sources";
import { type LinkRow, Turn } from "../db/tables/notion";

const BATCH = 100;
/** Twenty seconds of requests. A larger database is listed over several runs. */
const ROWS_PER_SWEEP = 6000;
/** Covers times floored to the minute, queries that trail writes, and clocks that differ. */
const OVERLAP_MS = 10 * 60_000;
const RECHECK_HIDDEN_MS = 24 * 3_600_000;

type Filter = Extract<QueryDataSourceParameters["filter"], { timestamp: string }>;

/** Oldest first, and past the 10,000 results at which one query ends. */
async function* listPages({ notion, source }: Pairing, filter?: Filter): AsyncGenerator<Page> {
  const { iterateAllDataSourceRows, isFullPage } = await import("@notionhq/client");
  const query: Client["dataSources"]["query"] = asked =>
    notion.retrying(() => notion.send(client => client.dataSources.query(asked)));
  const paced = { dataSources: { query } } as Client;
  const asked = { data_source_id: source.dataSourceId, page_size: BATCH, filter };
  for await (const row of iterateAllDataSourceRows(paced, asked)) if (isFullPage(row)) yield row;
}

/** Links a page that carries the id of a record with no page. Any other is one to import. */
async function welcome(pairing: Pairing, page: Page): Promise<void> {
  const { context, source, kind } = pairing;
  const record = await claimedRecord(pairing, page, kind);
  const link =
    record &&
    (await linksOf(context.db, source.id)
      .selectAll()
      .where("recordId", "=", record.id)
      .executeTakeFirst());
  const found = { ...pageKeys(page), turn: Turn.AppEdit };
  if (link?.pageId === null)
    return updateLinks(context.db, [link], { ...found, attemptedAt: null });
  const fields = record && !link ? { recordId: record.id } : { turn: Turn.Unfinished };
  await insertAll(context.db, "notionLinks", [newLink(pairing, { ...found, ...fields })]);
}

/** Undefined if the page gives no reason to queue the row, or to move it up. */
async function turnFor(
  pairing: Pairing,
  link: LinkRow,
  page: Page,
  record?: Synced
): Promise<Turn | undefined> {
  if (link.state === "ended" || link.turn === Turn.NotionEdit) return undefined;
  const waiting = link.turn !== null && link.turn !== Turn.Missing;
  if (!waiting && (link.state === "lost" || link.hiddenAt !== null || link.misses > 0)) {
    return Turn.NotionEdit;
  }
  if (!record) return waiting || (await whyNotImport(pairing, page)) ? undefined : Turn.NotionEdit;
  // Only an edit since its failure moves up a row that failed, or it would go first in every round.
  if (waiting && Date.parse(page.last_edited_time) < toMinute(-link.queuedAt)) return undefined;

  const last = agreedIn(link);
  const { agreed, pull, push, problems } = await planMerge(pairing, record, page, last);
  if (Object.keys(pull).length > 0) return Turn.NotionEdit;
  const sameProblem = reporting(record.title, problems).problem === link.problem;
  const settled = isEqual(agreed, last) && Object.keys(push).length === 0 && sameProblem;
  return settled || waiting ? undefined : Turn.AppEdit;
}

/** A listing may trail recent writes, so it only says which pages are worth reading afresh. */
async function queueDiffering(pairing: Pairing, pages: Page[]): Promise<void> {
  if (pages.length === 0) return;
  const { context, source, kind } = pairing;
  const pageIds = pages.map(page => page.id);
  const found = await context.db
    .selectFrom("notionLinks")
    .selectAll()
    .where("pageId", "in", pageIds)
    .execute();
  const links = found.filter(link => link.sourceId === source.id);
  const records = await findRecords(
    context.db,
    kind,
    links.map(link => link.recordId)
  );
  const differing = new Map<Turn, LinkRow[]>();
  for (const page of pages) {
    const link = links.find(one => one.pageId === page.id);
    const record = records.find(one => one.id === link?.recordId);
    if (!link) {
      await welcome(pairing, page).then(pairing.breathe);
      continue;
    }
    const turn = await pairing.notion.retrying(() => turnFor(pairing, link, page, record));
    if (turn !== undefined) differing.set(turn, [...(differing.get(turn) ?? []), link]);
  }
  for (const [turn, some] of differing) {
    await updateLinks(context.db, some, { turn, queuedAt: context.clock() });
  }
}

async function queueListed(
  pairing: Pairing,
  filter?: Filter,
  goOn = (_page: Page) => true
): Promise<void> {
  const batch: Page[] = [];
  for await (const page of listPages(pairing, filter)) {
    if (!goOn(page)) break;
    if (batch.push(page) === BATCH) await queueDiffering(pairing, batch.splice(0));
  }
  await queueDiffering(pairing, batch);
}

/**
 * Lists the next stretch of all pages, and queues the linked ones that it should have held. Being
 * unlisted proves nothing: each is then asked for by id. Returns where the next stretch begins.
 */
async function sweep(pairing: Pairing): Promise<number> {
  const { context, source } = pairing;
  const { sweptTo: from } = source;
  // A first listing is whole, so that no record gets a page before its old one is recognised.
  const most = source.listedAt === null ? Infinity : ROWS_PER_SWEEP;
  const listed = new Set<string | null>();
  let until = 0;
  const created_time = { on_or_after: isoTime(from) };
  await queueListed(
    pairing,
    from ? { timestamp: "created_time", created_time } : undefined,
    page => {
      const createdAt = Date.parse(page.created_time);
      if (listed.add(page.id).size >= most && createdAt > from) until = createdAt;
      return until === 0;
    }
  );

  const expected = await linksOf(context.db, source.id)
    .select(["id", "pageId", "hiddenAt", "turn"])
    .where(HAS_PAGE)
    .where("pageCreatedAt", ">=", from)
    .$if(until > 0, links => links.where("pageCreatedAt", "<", until))
    .execute();
  const missing = expected.filter(
    ({ pageId, turn, hiddenAt }) =>
      !listed.has(pageId) &&
      (turn === null || turn === Turn.AppEdit) &&
      (hiddenAt ?? 0) < context.clock() - RECHECK_HIDDEN_MS
  );
  for (const some of chunk(missing, LINKS_PER_STEP)) {
    await updateLinks(context.db, some, { turn: Turn.Missing });
    await pairing.breathe();
  }
  return until;
}

/** Queues the pages that were added or edited in Notion and, when sweeping, those that have gone. */
export async function queueNotionChanges(pairing: Pairing, sweeping: boolean): Promise<void> {
  const { context, source, startedAt: listedAt } = pairing;
  const sweptTo = sweeping ? await sweep(pairing) : source.sweptTo;
  const sawEverything = sweeping && source.sweptTo === 0 && sweptTo === 0;
  if (!sawEverything) {
    const last_edited_time = { on_or_after: isoTime((source.listedAt ?? OVERLAP_MS) - OVERLAP_MS) };
    await queueListed(pairing, { timestamp: "last_edited_time", last_edited_time });
  }
  await updateSource(context.db, source, { listedAt, sweptTo });
}
