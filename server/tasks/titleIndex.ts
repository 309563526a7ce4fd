import { range } from "es-toolkit/math";
import { sql } from "kysely";
import { searchWords } from "../../domain/text";
import { prepared } from "../db/prepared";
import type { ServerContext } from "../db/context";
import { type TaskSource, tasksNumbered } from "./merging";

// With `+ 0`, SQLite does not plan again each time that the limit is bound.
const findTitles = prepared((db, { terms, limit }: { terms: string; limit: number }) => ({
  compile: () =>
    sql<{ count: number; numbers: string }>`
      select count(*) as count, json_group_array(rowid) as numbers
      from (select rowid from finished_titles where finished_titles match ${terms} limit ${limit} + 0)
    `.compile(db),
}));

/** Side by side, as overlapping ones take three times as long and rule out little more. */
function trigramsOf(letters: string[]): string[] {
  const starts = [...range(0, letters.length - 3, 3), letters.length - 3];
  return starts.map(start => letters.slice(start, start + 3).join(""));
}

/**
 * The finished tasks whose titles could hold the typed text, unless there are over `most`. This is
 * for SQLite: PostgreSQL consults its own index unasked.
 */
export async function titledLike(
  { store, db }: ServerContext,
  typed: string,
  most: number
): Promise<TaskSource | undefined> {
  const words = searchWords(typed).map(word => [...word]);
  const trigrams = words.filter(letters => letters.length >= 3).flatMap(trigramsOf);
  if (store.dialect !== "sqlite" || trigrams.length === 0) return undefined;
  const terms = trigrams.map(trigram => `"${trigram.replaceAll('"', '""')}"`);
  const [found] = await findTitles(db, { terms: terms.join(" "), limit: most + 1 });
  if (!found || found.count > most) return undefined;
  return tasksNumbered(db, sql`(select value as number from json_each(${found.numbers}))`);
}
