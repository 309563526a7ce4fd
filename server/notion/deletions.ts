import { partition, uniqBy } from "es-toolkit/array";
import { type Change, write } from "../db/change";
import type { Db } from "../db/store";
import { currentMapping } from "./databases";
import { findRecords } from "./kinds";
import { AT_REST, HAS_PAGE, MISSED, linksOf, reporting, updateLinks } from "./links";
import type { Pairing } from "./pairing";
import { SETTINGS_CHANGE } from "./sources";
import type { LinkRow } from "../db/tables/notion";

// Notion answers 404 both for a page that was purged and for one that is no longer shared.
const MISSES_TO_BELIEVE = 2;
const MOST_BELIEVED_AT_ONCE = 5;
/** The `misses` of a page that a Superadmin has said was deleted. */
const CONFIRMED = 1000;

const HELD = "Notion no longer shows its page. Share it again, or confirm that it was deleted.";

export async function countHeld(db: Db): Promise<number> {
  const { held } = await db
    .selectFrom("notionLinks")
    .select(eb => eb.fn.countAll<number>().as("held"))
    .where(MISSED)
    .where("misses", "=", MISSES_TO_BELIEVE)
    .where("problem", "=", HELD)
    .executeTakeFirstOrThrow();
  return held;
}

/** The next run acts on them. */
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

/** Counts a 404. `counted` holds the links that have had theirs in this run. */
export async function noteMiss(
  { context }: Pairing,
  link: LinkRow,
  counted: Set<string>
): Promise<void> {
  const counts = link.misses < MISSES_TO_BELIEVE && !counted.has(link.id);
  counted.add(link.id);
  await updateLinks(context.db, [link], {
    turn: null,
    ...(counts && { misses: link.misses + 1, hiddenAt: null }),
  });
}

async function unlink(pairing: Pairing, link: LinkRow): Promise<void> {
  const { context, actor, source, kind } = pairing;
  await write(
    context,
    actor,
    async change => {
      const [record] = await findRecords(change.tx, kind, [link.recordId]);
      let mayReturn = false;
      if (record && !record.deleted) {
        mayReturn = await kind.losePage(change, record);
        await kind.notePage(change.tx, [record.id], null, change.now);
        change.audit({
          action: `${source.kind}.unlink`,
          entityId: record.id,
          entityName: record.title,
          before: { notionPageId: link.pageId },
          after: { notionPageId: null },
        });
      }
      await updateLinks(change.tx, [link], { ...AT_REST, state: mayReturn ? "lost" : "ended" });
    },
    "notion"
  );
}

async function hold({ context, kind }: Pairing, link: LinkRow): Promise<void> {
  const [record] = await findRecords(context.db, kind, [link.recordId]);
  await updateLinks(context.db, [link], {
    hiddenAt: context.clock(),
    ...reporting(record?.title ?? "", [HELD]),
  });
}

/** Acts on pages that have gone, but never on what could be a loss of access. */
export async function settleDeletions(pairing: Pairing, trashed: LinkRow[]): Promise<void> {
  const { context, notion, source } = pairing;
  const links = linksOf(context.db, source.id);
  const missed = await links.selectAll().where(MISSED).execute();
  const believed = missed.filter(link => link.misses >= MISSES_TO_BELIEVE);
  if (trashed.length + believed.length === 0) return;

  const inReach = await links
    .select("id")
    .where(HAS_PAGE)
    .where("misses", "=", 0)
    .limit(1)
    .execute();
  const suspicious = missed.length > MOST_BELIEVED_AT_ONCE || inReach.length === 0;
  const [held, purged] = partition(believed, link => link.problem === HELD || suspicious);
  const gone = uniqBy(
    [...trashed, ...purged, ...held.filter(link => link.misses === CONFIRMED)],
    link => link.id
  );

  for (const link of held.filter(({ problem }) => problem !== HELD)) {
    await hold(pairing, link);
    await pairing.breathe();
  }
  // A trashed database or data source takes its pages along, perhaps since the round began.
  if (gone.length > 0) await currentMapping(notion, source);
  for (const link of gone) {
    await unlink(pairing, link);
    await pairing.breathe();
  }
}
