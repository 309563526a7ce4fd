import { Refusal } from "../common/refusal";
import type { Db } from "../db/store";
import { type LinkRow, QueueRank } from "../db/tables/notion";
import { findRecords } from "./adapters";
import { queueAppChanges } from "./appChanges";
import { NotionError, WorkspaceFull } from "./connection";
import { checkAccess } from "./databases";
import { countMiss, settleDeletions } from "./deletions";
import { LINKS_PER_STEP, problemColumns, updateLinks } from "./links";
import { forgetReplaced, loadTargets } from "./loadTargets";
import { queueNotionChanges } from "./notionChanges";
import { reconcile } from "./reconcile";
import type { Run } from "./run";
import type { SyncTarget } from "./target";

/** A row takes up to two requests, so a batch ends within three minutes and new edits are fetched. */
const ROWS_PER_BATCH = 250;
/** Each batch works for at least this long, so that a run progresses even if listing is slow. */
const SHORTEST_WORK_MS = 10_000;
/** When this many rows fail in one batch, the cause is a general one, so the run stops. */
const MOST_FAILURES = 20;

/** Within a rank the latest come first, so that a fresh edit does not wait behind a mass edit. */
function nextQueued({ context, workspaceFull }: Run): Promise<LinkRow | undefined> {
  return context.db
    .selectFrom("notionLinks")
    .selectAll()
    .where("queueRank", "<", QueueRank.Later)
    .$if(workspaceFull !== undefined, links => links.where("pageId", "is not", null))
    .orderBy("queueRank")
    .orderBy("queuedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

function reread(db: Db, { id }: LinkRow): Promise<LinkRow> {
  return db.selectFrom("notionLinks").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

/** Reports the row and keeps it for a retry. Throws if the error would stop every row. */
async function deferRow(target: SyncTarget, link: LinkRow, error: unknown): Promise<void> {
  const { context, notion, source, adapter } = target;
  if (!(error instanceof NotionError || error instanceof Refusal)) throw error;
  if (error instanceof NotionError && error.throttled) throw error;
  if (error.status !== 400) await checkAccess(notion, source);
  const [record] = await findRecords(context.db, adapter, [
    (await reread(context.db, link)).recordId,
  ]);
  const report = problemColumns(record?.title ?? "A new page", [error.message]);
  const queueRank = link.queueRank === QueueRank.Retry ? QueueRank.NextRun : QueueRank.Later;
  // It goes last in its rank, so that rows which always fail cannot keep the others out.
  await updateLinks(context.db, [link], { queueRank, queuedAt: -context.clock(), ...report });
}

async function workThroughQueue(run: Run, targets: SyncTarget[]): Promise<void> {
  const { context, notion } = run;
  const trashed: LinkRow[] = [];
  const endAt = Math.max(run.nextRunAt, context.clock() + SHORTEST_WORK_MS);
  const mayGoOn = (): boolean => context.clock() < endAt && run.failures.length < MOST_FAILURES;
  for (let done = 0; done < ROWS_PER_BATCH && mayGoOn(); done++) {
    await run.heartbeat();
    const link = await nextQueued(run);
    const target = targets.find(({ source }) => source.id === link?.sourceId);
    if (!link || !target) break;
    // Deletions are settled as the batch ends, which must not wait for less urgent rows.
    if (trashed.length > 0 && Number(link.queueRank) > QueueRank.Missing) break;
    if (run.rowsTried++ % ROWS_PER_BATCH === 0) run.failures = [];
    try {
      const outcome = await notion.retrying(async () =>
        reconcile(target, await reread(context.db, link))
      );
      if (outcome === "unseen") await countMiss(target, link, run.missed);
      if (outcome === "trashed") {
        trashed.push(link);
        // Should the batch end early, the next listing misses the page again.
        await updateLinks(context.db, [link], { queueRank: null, hiddenAt: null });
      }
    } catch (error) {
      if (error instanceof WorkspaceFull) {
        run.workspaceFull = error;
        continue;
      }
      await deferRow(target, link, error);
      if ((error as NotionError).status !== 400) run.failures.push(error);
    }
  }
  for (const target of targets) {
    await settleDeletions(
      target,
      trashed.filter(link => link.sourceId === target.source.id)
    );
  }
  if (run.failures.length === MOST_FAILURES) throw run.failures.at(-1);
}

export async function requeueDeferred(
  { context, heartbeat }: Run,
  queueRank: QueueRank
): Promise<void> {
  const some = context.db
    .selectFrom("notionLinks")
    .select("id")
    .where("queueRank", "=", queueRank)
    .limit(LINKS_PER_STEP);
  for (let links; (links = await some.execute()).length > 0; await heartbeat()) {
    await updateLinks(context.db, links, { queueRank: QueueRank.Retry });
  }
}

/**
 * Finds what has changed on each side, then deals with a bounded share of it. A `full` batch
 * also looks for deleted pages and retries failed rows. Resolves to whether work is left.
 */
export async function syncBatch(run: Run, full: boolean): Promise<boolean> {
  await forgetReplaced(run);
  const targets = await loadTargets(run);
  for (const target of targets) await queueNotionChanges(target, full);
  for (const target of targets) await queueAppChanges(target);
  if (full) await requeueDeferred(run, QueueRank.Later);
  await workThroughQueue(run, targets);
  return (await nextQueued(run)) !== undefined;
}
