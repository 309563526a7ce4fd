import { range } from "es-toolkit/math";
import { sql } from "kysely";
import { searchWords } from "../../domain/text";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import { Stage } from "../db/tables";
import { type TaskSource, tasksNumbered } from "./merging";

// SQLite's trigram indexes of titles, one for each stage.

export interface TitleMatches {
  count: number;
  /** A JSON list. */
  numbers: string;
  /** Tasks with a higher number have yet to join the index. */
  indexedUpTo: number | null;
}

const findMatches = prepared((db, given: { terms: string; limit: number }, stage: Stage) => {
  const isFinished = stage === Stage.Finished;
  const index = sql.table(isFinished ? "finished_titles" : "unfinished_titles");
  const end = isFinished ? sql`null` : sql`(select number from unfinished_titles_end)`;
  // With `+ 0`, SQLite does not plan again each time that the limit is bound.
  const query = sql<TitleMatches>`
    select count(*) as count, json_group_array(rowid) as numbers, ${end} as "indexedUpTo"
    from (select rowid from ${index}(${given.terms}) limit ${given.limit} + 0)`;
  return { compile: () => query.compile(db) };
});

/**
 * Each trigram adds to the time of a lookup, so they do not overlap. Among three or more words, the
 * first of each rules out nearly as much as all would, except in a number or a code.
 */
function trigramsOf(words: string[]): string[] {
  const long = words.map(word => [...word]).filter(letters => letters.length >= 3);
  return long.flatMap(letters => {
    const firstWillDo = long.length >= 3 && !/\d/.test(letters.join(""));
    const starts = firstWillDo ? [0] : [...range(0, letters.length - 3, 3), letters.length - 3];
    return starts.map(start => letters.slice(start, start + 3).join(""));
  });
}

/** The tasks of a stage whose titles could hold the typed text, unless there are over `most`. */
export async function titledLike(
  db: Db,
  stage: Stage,
  typed: string,
  most: number
): Promise<TitleMatches | undefined> {
  const trigrams = trigramsOf(searchWords(typed));
  if (trigrams.length === 0) return undefined;
  const terms = trigrams.map(trigram => `"${trigram.replaceAll('"', '""')}"`).join(" ");
  const [found] = await findMatches(db, { terms, limit: most + 1 }, stage);
  return found && found.count <= most ? found : undefined;
}

export function tasksMatched(db: Db, { numbers, indexedUpTo }: TitleMatches): TaskSource {
  return tasksNumbered(
    db,
    sql`(select value as number from json_each(${numbers})
      union all select number from tasks where number > ${indexedUpTo})`
  );
}
