import { partition, uniqBy } from "es-toolkit/array";
import { type Change, write } from "../db/change";
import type { Db } from "../db/store";
import { currentMapping } from "./databases";
import { findRecords } from "./adapters";
import { IDLE, HAS_PAGE, MISSED, linksOf, problemColumns, updateLinks } from "./links";
import type { SyncTarget } from "./target";
import { SETTINGS_CHANGE } from "./sources";
import type { LinkRow } from "../db/tables/notion";

// Notion answers 404 both for a page that was purged and for one that is no longer shared.
const MISSES_UNTIL_DELETED = 2;
const MOST_DELETED_UNASKED = 5;
/** The `misses` of a page that a Superadmin has said was deleted. */
const CONFIRMED = 1000;

const HELD = "Notion no longer shows its page. Share it again, or confirm that it was deleted.";

export async function countHeld(db: Db): Promise<number> {
  const { held } = await db
    .selectFrom("notionLinks")
    .select(eb => eb.fn.countAll<number>().as("held"))
    .where(MISSED)
    .where("misses", "=", MISSES_UNTIL_DELETED)
    .where("problem", "=", HELD)
    .executeTakeFirstOrThrow();
  return held;
}

/** Marks the held pages as deleted, for the next run to act on. */
export async function confirmHeld({ tx, audit }: Change): Promise<void> {
  const pagesConfirmedDeleted = await countHeld(tx);
  if (pagesConfirmedDeleted === 0) return;
  await tx
    .updateTable("notionLinks")
    .set({ misses: CONFIRMED })
    .where(MISSED)
    .where("problem", "=", HELD)
    .execute();
  audit({ ...SETTINGS_CHANGE, after: { pagesConfirmedDeleted } });
}

/** Counts a 404. `counted` holds the links already counted in this run. */
export async function countMiss(
  { context }: SyncTarget,
  link: LinkRow,
  counted: Set<string>
): Promise<void> {
  const counts = link.misses < MISSES_UNTIL_DELETED && !counted.has(link.id);
  counted.add(link.id);
  await updateLinks(context.db, [link], {
    queueRank: null,
    ...(counts && { misses: link.misses + 1, hiddenAt: null }),
  });
}

async function unlink(target: SyncTarget, link: LinkRow): Promise<void> {
  const { context, actor, source, adapter } = target;
  await write(
    context,
    actor,
    async change => {
      const [record] = await findRecords(change.tx, adapter, [link.recordId]);
      let mayReturn = false;
      if (record && !record.deleted) {
        mayReturn = await adapter.onPageDeleted(change, record);
        await adapter.savePageId(change.tx, [record.id], null, change.now);
        change.audit({
          action: `${source.kind}.unlink`,
          entityId: record.id,
          entityName: record.title,
          before: { notionPageId: link.pageId },
          after: { notionPageId: null },
        });
      }
      await updateLinks(change.tx, [link], { ...IDLE, state: mayReturn ? "lost" : "ended" });
    },
    "notion"
  );
}

async function hold({ context, adapter }: SyncTarget, link: LinkRow): Promise<void> {
  const [record] = await findRecords(context.db, adapter, [link.recordId]);
  await updateLinks(context.db, [link], {
    hiddenAt: context.clock(),
    ...problemColumns(record?.title ?? "", [HELD]),
  });
}

/** Unlinks deleted pages. If it could be a loss of access instead, they are held for a Superadmin. */
export async function settleDeletions(target: SyncTarget, trashed: LinkRow[]): Promise<void> {
  const { context, notion, source } = target;
  const links = linksOf(context.db, source.id);
  const missed = await links.selectAll().where(MISSED).execute();
  const presumedDeleted = missed.filter(link => link.misses >= MISSES_UNTIL_DELETED);
  if (trashed.length + presumedDeleted.length === 0) return;

  const accessible = await links
    .select("id")
    .where(HAS_PAGE)
    .where("misses", "=", 0)
    .limit(1)
    .execute();
  const suspicious = missed.length > MOST_DELETED_UNASKED || accessible.length === 0;
  const [held, purged] = partition(presumedDeleted, link => link.problem === HELD || suspicious);
  const gone = uniqBy(
    [...trashed, ...purged, ...held.filter(link => link.misses === CONFIRMED)],
    link => link.id
  );

  for (const link of held.filter(({ problem }) => problem !== HELD)) {
    await hold(target, link);
    await target.heartbeat();
  }
  // A trashed database or data source takes its pages along, perhaps since the batch began.
  if (gone.length > 0) await currentMapping(notion, source);
  for (const link of gone) {
    await unlink(target, link);
    await target.heartbeat();
  }
}
