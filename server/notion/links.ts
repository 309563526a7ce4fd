import { type SelectQueryBuilder, sql } from "kysely";
import { v7 as timeOrderedId } from "uuid";
import type { Db } from "../db/store";
import type { Tables } from "../db/tables";
import type { Agreed } from "./merge";
import type { SyncTarget } from "./target";
import type { Page } from "./properties";
import type { LinkRow, QueueRank } from "../db/tables/notion";

export type LinkUpdate = Partial<LinkRow>;

// The value is a literal, since SQLite uses no partial index for a condition with bound values.
export const HAS_PAGE = sql<boolean>`state = 'live' and "pageCreatedAt" is not null`;
export const MISSED = sql<boolean>`misses > 0`;

/** Links are written this many at a time, so that other requests are not held up. */
export const LINKS_PER_STEP = 50;

/** The columns of a link that has no work queued and no problem to report. */
export const IDLE = { queueRank: null, hiddenAt: null, misses: 0, name: null, problem: null };

export function linksOf(
  db: Db,
  sourceId: string
): SelectQueryBuilder<Tables, "notionLinks", object> {
  return db.selectFrom("notionLinks").where("sourceId", "=", sourceId);
}

export function newLink({ source, context }: SyncTarget, fields: LinkUpdate): LinkRow {
  return {
    ...IDLE,
    id: timeOrderedId(),
    sourceId: source.id,
    recordId: null,
    pageId: null,
    pageCreatedAt: null,
    state: "live",
    agreed: "{}",
    queuedAt: context.clock(),
    attemptedAt: null,
    ...fields,
  };
}

export async function updateLinks(
  db: Db,
  links: { id: string }[],
  update: LinkUpdate
): Promise<void> {
  const ids = links.map(link => link.id);
  if (ids.length > 0)
    await db.updateTable("notionLinks").set(update).where("id", "in", ids).execute();
}

/** A row that is already waiting is never moved back. */
export function earlierRank(held: QueueRank | null, queueRank: QueueRank): QueueRank {
  return held !== null && held < queueRank ? held : queueRank;
}

export function agreedIn(link: LinkRow): Agreed {
  return JSON.parse(link.agreed) as Agreed;
}

export function pageKeys(page: Page): Pick<LinkRow, "pageId" | "pageCreatedAt"> {
  return { pageId: page.id, pageCreatedAt: Date.parse(page.created_time) };
}

function storable(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}]/gu, " ");
}

/** What the settings screen says about a row. */
export function problemColumns(
  name: string,
  problems: string[]
): Pick<LinkRow, "name" | "problem"> {
  if (problems.length === 0) return { name: null, problem: null };
  return { name: storable(name), problem: storable(problems.join(" ")) };
}
