import { compact } from "es-toolkit/array";
import { type Actor, Role } from "../../domain/roles";
import type { Db } from "../db/store";
import { Refusal } from "../common/refusal";
import type { ServerContext } from "../db/context";
import { queueAppChanges } from "./appChanges";
import { type Notion, NotionTrouble } from "./connection";
import { checkReach, currentMapping } from "./databases";
import { noteMiss, settleDeletions } from "./deletions";
import { KINDS, findRecords } from "./kinds";
import { LINKS_PER_STEP, linksOf, reporting, updateLinks } from "./links";
import { queueNotionChanges } from "./notionChanges";
import type { Pairing } from "./pairing";
import { matchPeople } from "./people";
import { reconcile } from "./reconcile";
import { currentSources, remapped, updateSource } from "./sources";
import { type LinkRow, Turn } from "../db/tables/notion";

/** At two requests a row, under three minutes. Then Notion is asked for its edits again. */
const ROWS_PER_ROUND = 250;
/** So that a run gets on even if listing takes up all its time. */
const SHORTEST_WORK_MS = 10_000;
/** With this many, the fault is not the rows'. */
const MOST_FAILURES = 20;

/** What a run's rounds share. */
export interface Run {
  context: ServerContext;
  notion: Notion;
  actorId: string;
  breathe(): Promise<void>;
  /** The links whose pages have answered 404. */
  missed: Set<string>;
  /** When the next thorough round is due. However slowly Notion answers, a round ends then. */
  nextRunAt: number;
  rowsTried: number;
  /** Since `rowsTried` was last a multiple of a full round. */
  failures: unknown[];
  peopleHidden?: boolean;
}

/** Whoever set up the sync or, if they are no longer an active Superadmin, another who is. */
async function actorFor({ context, actorId }: Run): Promise<Actor> {
  const admins = await context.db
    .selectFrom("users")
    .select(["id", "role"])
    .where("role", "=", Role.Superadmin)
    .where("active", "=", 1)
    .orderBy("createdAt")
    .execute();
  return (admins.find(({ id }) => id === actorId) ?? admins[0]) as Actor;
}

/** Clears the links to databases that are no longer synced. Their records and pages stay as they are. */
async function forgetReplaced({ context, breathe }: Run): Promise<void> {
  const replaced = await context.db
    .selectFrom("notionSources")
    .selectAll()
    .where("replaced", "=", 1)
    .execute();
  for (const { id, kind } of replaced) {
    const some = linksOf(context.db, id).select(["id", "recordId"]).limit(LINKS_PER_STEP);
    for (let links; (links = await some.execute()).length > 0; await breathe()) {
      const ids = links.map(link => link.id);
      const recordIds = links.map(link => link.recordId ?? "");
      await context.store.transact(async tx => {
        await KINDS[kind].notePage(tx, recordIds, null, context.clock());
        await tx.deleteFrom("notionLinks").where("id", "in", ids).execute();
      });
    }
    await context.db.deleteFrom("notionSources").where("id", "=", id).execute();
  }
}

async function pairUp(run: Run): Promise<Pairing[]> {
  const { context, notion, breathe } = run;
  const shared = {
    context,
    notion,
    breathe,
    startedAt: context.clock(),
    actor: await actorFor(run),
    people: await matchPeople(context.db, notion, () => (run.peopleHidden = true)),
  };
  const { task, issue } = await currentSources(context.db);
  const pairings: Pairing[] = [];
  for (const saved of compact([task, issue])) {
    const mapping = await currentMapping(notion, saved);
    const update = remapped(saved, mapping);
    if (update) await updateSource(context.db, saved, update);
    pairings.push({ ...shared, source: { ...saved, ...update }, kind: KINDS[saved.kind], mapping });
  }
  return pairings;
}

/** Within a turn the latest come first, so that a fresh edit does not wait behind a mass edit. */
function nextInLine(db: Db): Promise<LinkRow | undefined> {
  return db
    .selectFrom("notionLinks")
    .selectAll()
    .where("turn", "<", Turn.Later)
    .orderBy("turn")
    .orderBy("queuedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

function reread(db: Db, { id }: LinkRow): Promise<LinkRow> {
  return db.selectFrom("notionLinks").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

/** Reports the row and keeps it for a retry. Throws if no other row could fare better. */
async function setAside(pairing: Pairing, link: LinkRow, error: unknown): Promise<void> {
  const { context, notion, source, kind } = pairing;
  if (!(error instanceof NotionTrouble || error instanceof Refusal)) throw error;
  if (error instanceof NotionTrouble && error.throttled) throw error;
  if (error.status !== 400) await checkReach(notion, source);
  const [record] = await findRecords(context.db, kind, [(await reread(context.db, link)).recordId]);
  const report = reporting(record?.title ?? "A new page", [error.message]);
  const turn = link.turn === Turn.Retry ? Turn.NextRun : Turn.Later;
  // To the back of the line, so that rows which always fail cannot keep the others out.
  await updateLinks(context.db, [link], { turn, queuedAt: -context.clock(), ...report });
}

async function workThroughQueue(run: Run, pairings: Pairing[]): Promise<void> {
  const { context, notion } = run;
  const trashed: LinkRow[] = [];
  const endAt = Math.max(run.nextRunAt, context.clock() + SHORTEST_WORK_MS);
  const mayGoOn = (): boolean => context.clock() < endAt && run.failures.length < MOST_FAILURES;
  for (let done = 0; done < ROWS_PER_ROUND && mayGoOn(); done++) {
    await run.breathe();
    const link = await nextInLine(context.db);
    const pairing = pairings.find(({ source }) => source.id === link?.sourceId);
    if (!link || !pairing) break;
    // Deletions are settled as the round ends, which must not wait for less urgent rows.
    if (trashed.length > 0 && Number(link.turn) > Turn.Missing) break;
    if (run.rowsTried++ % ROWS_PER_ROUND === 0) run.failures = [];
    try {
      const outcome = await notion.retrying(async () =>
        reconcile(pairing, await reread(context.db, link))
      );
      if (outcome === "unseen") await noteMiss(pairing, link, run.missed);
      if (outcome === "trashed") {
        trashed.push(link);
        // Should the round end early, the next listing misses the page again.
        await updateLinks(context.db, [link], { turn: null, hiddenAt: null });
      }
    } catch (error) {
      await setAside(pairing, link, error);
      if ((error as NotionTrouble).status !== 400) run.failures.push(error);
    }
  }
  for (const pairing of pairings) {
    await settleDeletions(
      pairing,
      trashed.filter(link => link.sourceId === pairing.source.id)
    );
  }
  if (run.failures.length === MOST_FAILURES) throw run.failures.at(-1);
}

export async function requeueSetAside({ context, breathe }: Run, turn: Turn): Promise<void> {
  const some = context.db
    .selectFrom("notionLinks")
    .select("id")
    .where("turn", "=", turn)
    .limit(LINKS_PER_STEP);
  for (let links; (links = await some.execute()).length > 0; await breathe()) {
    await updateLinks(context.db, links, { turn: Turn.Retry });
  }
}

/**
 * Finds what has changed on each side, then deals with a bounded share of it. A `thorough` round
 * also looks for deleted pages and retries failed rows. Resolves to whether work is left.
 */
export async function syncRound(run: Run, thorough: boolean): Promise<boolean> {
  await forgetReplaced(run);
  const pairings = await pairUp(run);
  for (const pairing of pairings) await queueNotionChanges(pairing, thorough);
  for (const pairing of pairings) await queueAppChanges(pairing);
  if (thorough) await requeueSetAside(run, Turn.Later);
  await workThroughQueue(run, pairings);
  return (await nextInLine(run.context.db)) !== undefined;
}
