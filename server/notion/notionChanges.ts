import type { Client, QueryDataSourceParameters } from "@notionhq/client";
import { chunk } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { insertAll } from "../db/insertAll";
import { isoTime } from "../db/isoTime";
import { type SyncedRecord, findRecords, toMinute } from "./adapters";
import {
  HAS_PAGE,
  LINKS_PER_STEP,
  agreedIn,
  linksOf,
  newLink,
  pageKeys,
  problemColumns,
  updateLinks,
} from "./links";
import { planMerge } from "./merge";
import { whyNotImport } from "./newRows";
import type { SyncTarget } from "./target";
import { type Page, claimedRecord } from "./properties";
import { updateSource } from "./sources";
import { type LinkRow, QueueRank } from "../db/tables/notion";

const ROWS_PER_QUERY = 100;
/** Listing this many takes twenty seconds. A larger database is listed over several runs. */
const ROWS_PER_SWEEP = 6000;
/** Listings overlap, because Notion drops seconds, its queries lag, and its clock may differ. */
const OVERLAP_MS = 10 * 60_000;
const RECHECK_HIDDEN_MS = 24 * 3_600_000;

type Filter = Extract<QueryDataSourceParameters["filter"], { timestamp: string }>;

/** Lists pages oldest first, going on past the 10,000 results at which one query ends. */
async function* listPages({ notion, source }: SyncTarget, filter?: Filter): AsyncGenerator<Page> {
  const { iterateAllDataSourceRows, isFullPage } = await import("@notionhq/client");
  const query: Client["dataSources"]["query"] = asked =>
    notion.retrying(() => notion.send(client => client.dataSources.query(asked)));
  const paced = { dataSources: { query } } as Client;
  const asked = { data_source_id: source.dataSourceId, page_size: ROWS_PER_QUERY, filter };
  for await (const row of iterateAllDataSourceRows(paced, asked)) if (isFullPage(row)) yield row;
}

/** Links a page that carries the id of a record with no page. Other pages are queued for import. */
async function linkNewPage(target: SyncTarget, page: Page): Promise<void> {
  const { context, source, adapter } = target;
  const record = await claimedRecord(target, page, adapter);
  const link =
    record &&
    (await linksOf(context.db, source.id)
      .selectAll()
      .where("recordId", "=", record.id)
      .executeTakeFirst());
  const found = { ...pageKeys(page), queueRank: QueueRank.AppEdit };
  if (link?.pageId === null)
    return updateLinks(context.db, [link], { ...found, attemptedAt: null });
  const fields = record && !link ? { recordId: record.id } : { queueRank: QueueRank.Unfinished };
  await insertAll(context.db, "notionLinks", [newLink(target, { ...found, ...fields })]);
}

/** Undefined if the page gives no reason to queue the row, or to move it up. */
async function queueRankFor(
  target: SyncTarget,
  link: LinkRow,
  page: Page,
  record?: SyncedRecord
): Promise<QueueRank | undefined> {
  if (link.state === "ended" || link.queueRank === QueueRank.NotionEdit) return undefined;
  const waiting = link.queueRank !== null && link.queueRank !== QueueRank.Missing;
  if (!waiting && (link.state === "lost" || link.hiddenAt !== null || link.misses > 0)) {
    return QueueRank.NotionEdit;
  }
  if (!record)
    return waiting || (await whyNotImport(target, page)) ? undefined : QueueRank.NotionEdit;
  // Only an edit since its failure moves up a row that failed, or it would go first in every batch.
  if (waiting && Date.parse(page.last_edited_time) < toMinute(-link.queuedAt)) return undefined;

  const last = agreedIn(link);
  const { agreed, pull, push, problems } = await planMerge(target, record, page, last);
  if (Object.keys(pull).length > 0) return QueueRank.NotionEdit;
  const sameProblem = problemColumns(record.title, problems).problem === link.problem;
  const settled = isEqual(agreed, last) && Object.keys(push).length === 0 && sameProblem;
  return settled || waiting ? undefined : QueueRank.AppEdit;
}

/** A listing may trail recent writes, so it only says which pages are worth reading again. */
async function queueDiffering(target: SyncTarget, pages: Page[]): Promise<void> {
  if (pages.length === 0) return;
  const { context, source, adapter } = target;
  const pageIds = pages.map(page => page.id);
  const found = await context.db
    .selectFrom("notionLinks")
    .selectAll()
    .where("pageId", "in", pageIds)
    .execute();
  const links = found.filter(link => link.sourceId === source.id);
  const records = await findRecords(
    context.db,
    adapter,
    links.map(link => link.recordId)
  );
  const differing = new Map<QueueRank, LinkRow[]>();
  for (const page of pages) {
    const link = links.find(one => one.pageId === page.id);
    const record = records.find(one => one.id === link?.recordId);
    if (!link) {
      await linkNewPage(target, page).then(target.heartbeat);
      continue;
    }
    const queueRank = await target.notion.retrying(() => queueRankFor(target, link, page, record));
    if (queueRank !== undefined)
      differing.set(queueRank, [...(differing.get(queueRank) ?? []), link]);
  }
  for (const [queueRank, some] of differing) {
    await updateLinks(context.db, some, { queueRank, queuedAt: context.clock() });
  }
}

async function queueListed(
  target: SyncTarget,
  filter?: Filter,
  goOn = (_page: Page) => true
): Promise<void> {
  const pending: Page[] = [];
  for await (const page of listPages(target, filter)) {
    if (!goOn(page)) break;
    if (pending.push(page) === ROWS_PER_QUERY) await queueDiffering(target, pending.splice(0));
  }
  await queueDiffering(target, pending);
}

/**
 * Lists the next part of the database, and queues the linked pages missing from it. A
 * listing can omit live pages, so each is then read by id. Returns where the next part begins.
 */
async function sweep(target: SyncTarget): Promise<number> {
  const { context, source } = target;
  const { sweptTo: from } = source;
  // A first listing is whole, so that no record gets a page before its old one is recognised.
  const most = source.listedAt === null ? Infinity : ROWS_PER_SWEEP;
  const listed = new Set<string | null>();
  let until = 0;
  const created_time = { on_or_after: isoTime(from) };
  await queueListed(
    target,
    from ? { timestamp: "created_time", created_time } : undefined,
    page => {
      const createdAt = Date.parse(page.created_time);
      if (listed.add(page.id).size >= most && createdAt > from) until = createdAt;
      return until === 0;
    }
  );

  const expected = await linksOf(context.db, source.id)
    .select(["id", "pageId", "hiddenAt", "queueRank"])
    .where(HAS_PAGE)
    .where("pageCreatedAt", ">=", from)
    .$if(until > 0, links => links.where("pageCreatedAt", "<", until))
    .execute();
  const missing = expected.filter(
    ({ pageId, queueRank, hiddenAt }) =>
      !listed.has(pageId) &&
      (queueRank === null || queueRank === QueueRank.AppEdit) &&
      (hiddenAt ?? 0) < context.clock() - RECHECK_HIDDEN_MS
  );
  for (const some of chunk(missing, LINKS_PER_STEP)) {
    await updateLinks(context.db, some, { queueRank: QueueRank.Missing });
    await target.heartbeat();
  }
  return until;
}

/** Queues the pages that were added or edited in Notion and, when sweeping, those that have gone. */
export async function queueNotionChanges(target: SyncTarget, sweeping: boolean): Promise<void> {
  const { context, source, startedAt: listedAt } = target;
  const sweptTo = sweeping ? await sweep(target) : source.sweptTo;
  const sawEverything = sweeping && source.sweptTo === 0 && sweptTo === 0;
  if (!sawEverything) {
    const last_edited_time = { on_or_after: isoTime((source.listedAt ?? OVERLAP_MS) - OVERLAP_MS) };
    await queueListed(target, { timestamp: "last_edited_time", last_edited_time });
  }
  await updateSource(context.db, source, { listedAt, sweptTo });
}
