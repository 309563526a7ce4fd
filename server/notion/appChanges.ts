import { chunk } from "es-toolkit/array";
import { sql } from "kysely";
import { latestEntry } from "../db/change";
import type { SyncedRecord } from "./adapters";
import { LINKS_PER_STEP, agreedIn, linksOf, newLink, earlierRank, updateLinks } from "./links";
import { valuesOf } from "./merge";
import type { SyncTarget } from "./target";
import { updateSource } from "./sources";
import { type LinkRow, QueueRank } from "../db/tables/notion";

const REVISIONS_PER_STEP = 250;

function queueRankFor(record: SyncedRecord, link?: LinkRow): QueueRank | undefined {
  if (link ? link.state !== "live" : record.deleted) return undefined;
  if (!link?.pageId) return record.finished ? QueueRank.Finished : QueueRank.Unfinished;
  const values = valuesOf(record);
  const differs = Object.entries(agreedIn(link)).some(([field, { app }]) => app !== values[field]);
  return record.deleted || differs ? earlierRank(link.queueRank, QueueRank.AppEdit) : undefined;
}

async function queueStep(target: SyncTarget, after: number, upTo: number): Promise<void> {
  const { context, source, adapter } = target;
  const changed = await adapter.find(context.db, sql`revision > ${after} and revision <= ${upTo}`);
  if (changed.length === 0) return;
  const ids = changed.map(record => record.id);
  const found = await linksOf(context.db, source.id)
    .selectAll()
    .where("recordId", "in", ids)
    .execute();
  const links = new Map(found.map(link => [link.recordId, link]));
  for (const { id, finished, deleted } of changed) {
    const link = links.get(id);
    if (link?.state !== "ended" || finished || deleted) continue;
    // The task was reopened after its page was deleted, so it gets a new one. The old link stays,
    // so that the old page is not imported if it is restored.
    await updateLinks(context.db, [link], { recordId: null });
    links.delete(id);
  }
  const queued = changed.flatMap(record => {
    const link = links.get(record.id);
    const queueRank = queueRankFor(record, link);
    return queueRank === undefined ? [] : newLink(target, { recordId: record.id, queueRank });
  });
  for (const some of chunk(queued, LINKS_PER_STEP)) {
    await target.heartbeat();
    await context.db
      .insertInto("notionLinks")
      .values(some)
      .onConflict(taken =>
        taken.columns(["sourceId", "recordId"]).doUpdateSet(eb => ({
          queueRank: eb.ref("excluded.queueRank"),
          queuedAt: eb.ref("excluded.queuedAt"),
        }))
      )
      .execute();
  }
}

/** Queues the records that have changed in the app, or have no page yet. */
export async function queueAppChanges(target: SyncTarget): Promise<void> {
  const { context, source } = target;
  const { seq: revision } = await latestEntry(context.db);
  for (let after = source.revision; after < revision; after += REVISIONS_PER_STEP) {
    await queueStep(target, after, Math.min(after + REVISIONS_PER_STEP, revision));
    await target.heartbeat();
  }
  await updateSource(context.db, source, { revision });
}
