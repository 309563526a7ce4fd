import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { type Actor, isSuperadmin } from "../../domain/roles";
import { latestEntry } from "../db/change";
import { prepared } from "../db/prepared";
import { through } from "../db/sqlParts";
import type { Db, Store } from "../db/store";
import { Stage } from "../db/tables";
import { type InTurn, takingTurns } from "../common/turns";
import { Piles } from "./piles";
import { Roster } from "./roster";

/**
 * The people and the unfinished tasks, in memory, where they are quick to count, search and list.
 * It is only a copy: each read first catches up with the store, so it never lags, also behind
 * another server process.
 */
export interface Board {
  roster: Roster;
  piles: Piles;
  /** The audit entry that it has caught up with. */
  seq: number;
}

const ROWS_PER_READ = 2000;

const changedTasks = prepared((db, { stage, since }: { stage: Stage; since: number }) =>
  db
    .selectFrom(through("tasks", "tasks_by_revision"))
    .select(["number", "revision", "status", "priority", "dueAt", "assigneeId", "creatorId"])
    .select("titleKey")
    .where("stage", "=", stage)
    .where("revision", ">", since)
    .orderBy("revision")
    .limit(sql.lit(ROWS_PER_READ))
);

const changedPeople = prepared((db, { since }: { since: number }) =>
  db
    .selectFrom("audit")
    .select("seq")
    .where("seq", ">", since)
    .where(sql<boolean>`substr(action, 1, 5) = 'user.'`)
    .limit(sql.lit(1))
);

async function readTasks(db: Db, piles: Piles, stage: Stage, from: number): Promise<void> {
  const { shared } = piles;
  for (let since = from, more = true; more;) {
    const rows = await changedTasks(db, { stage, since });
    for (const row of rows) {
      const slip = {
        number: row.number,
        revision: row.revision,
        dueTime: row.dueAt,
        status: shared(row.status),
        priority: shared(row.priority),
        assigneeId: shared(row.assigneeId),
        creatorId: shared(row.creatorId),
        titleKey: row.titleKey,
      };
      piles.update(slip, stage === Stage.Unfinished);
      since = row.revision;
    }
    more = rows.length === ROWS_PER_READ;
    if (more) await setImmediate();
  }
}

/** What changes during the reads is later than `seq`, so the next catch-up reads it again. */
async function catchUp(db: Db, board: Board | undefined): Promise<Board> {
  const { seq } = await latestEntry(db);
  if (board?.seq === seq) return board;
  // An earlier `seq` means that the store was restored.
  if (!board || seq < board.seq) {
    const piles = new Piles();
    await readTasks(db, piles, Stage.Unfinished, 0);
    return { seq, piles, roster: await Roster.read(db) };
  }
  for (const stage of Object.values(Stage)) await readTasks(db, board.piles, stage, board.seq);
  const reshuffled = (await changedPeople(db, { since: board.seq })).length > 0;
  return { seq, piles: board.piles, roster: reshuffled ? await Roster.read(db) : board.roster };
}

/** Those whose every task the viewer sees. Null stands for nobody, as an assignee. */
export function holdersSeenBy({ roster }: Board, viewer: Actor): (string | null)[] {
  if (isSuperadmin(viewer)) return [null, ...roster.members.keys()];
  return [viewer.id, ...Array.from(roster.subtree(viewer.id), member => member.id)];
}

const kept = new WeakMap<Store, { inTurn: InTurn; board?: Board }>();

export function currentBoard({ store, db }: { store: Store; db: Db }): Promise<Board> {
  const keeper = kept.get(store) ?? { inTurn: takingTurns(1) };
  kept.set(store, keeper);
  return keeper.inTurn(async () => (keeper.board = await catchUp(db, keeper.board)));
}
