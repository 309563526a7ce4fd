import { chunk } from "es-toolkit/array";
import { sql } from "kysely";
import { latestEntry } from "../db/change";
import type { Synced } from "./kinds";
import { LINKS_PER_STEP, agreedIn, linksOf, newLink, soonerOf } from "./links";
import { valuesOf } from "./merge";
import type { Pairing } from "./pairing";
import { updateSource } from "./sources";
import { type LinkRow, Turn } from "../db/tables/notion";

const REVISIONS_PER_STEP = 250;

function turnFor(record: Synced, link?: LinkRow): Turn | undefined {
  if (link ? link.state !== "live" : record.deleted) return undefined;
  if (!link?.pageId) return record.finished ? Turn.Finished : Turn.Unfinished;
  const values = valuesOf(record);
  const differs = Object.entries(agreedIn(link)).some(([field, { app }]) => app !== values[field]);
  return record.deleted || differs ? soonerOf(link.turn, Turn.AppEdit) : undefined;
}

async function queueStep(pairing: Pairing, after: number, upTo: number): Promise<void> {
  const { context, source, kind } = pairing;
  const changed = await kind.find(context.db, sql`revision > ${after} and revision <= ${upTo}`);
  if (changed.length === 0) return;
  const ids = changed.map(record => record.id);
  const found = await linksOf(context.db, source.id)
    .selectAll()
    .where("recordId", "in", ids)
    .execute();
  const links = new Map(found.map(link => [link.recordId, link]));
  const queued = changed.flatMap(record => {
    const link = links.get(record.id);
    const turn = turnFor(record, link);
    return turn === undefined ? [] : newLink(pairing, { recordId: record.id, turn });
  });
  for (const some of chunk(queued, LINKS_PER_STEP)) {
    await pairing.breathe();
    await context.db
      .insertInto("notionLinks")
      .values(some)
      .onConflict(clash =>
        clash.columns(["sourceId", "recordId"]).doUpdateSet(eb => ({
          turn: eb.ref("excluded.turn"),
          queuedAt: eb.ref("excluded.queuedAt"),
        }))
      )
      .execute();
  }
}

/** Queues the records that have changed in the app, or have no page yet. */
export async function queueAppChanges(pairing: Pairing): Promise<void> {
  const { context, source } = pairing;
  const { seq: revision } = await latestEntry(context.db);
  for (let after = source.revision; after < revision; after += REVISIONS_PER_STEP) {
    await queueStep(pairing, after, Math.min(after + REVISIONS_PER_STEP, revision));
    await pairing.breathe();
  }
  await updateSource(context.db, source, { revision });
}
