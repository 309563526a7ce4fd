import { Migrator, sql } from "kysely";
import { mapValues } from "es-toolkit/object";
import { createBroadcastTables } from "./001/broadcasts";
import { createIssueTables } from "./001/issues";
import { createNotionTables } from "./001/notion";
import { createPasswordTables } from "./001/passwords";
import { createCoreTables } from "./001/core";
import { orderAuditByWriting } from "./002/auditOrder";
import { addFinishedCounts } from "./002/finishedCounts";
import { addIssueProgress } from "./002/issueProgress";
import { addListIndexes, dropOldListIndexes } from "./002/listIndexes";
import { addInbox } from "./002/inbox";
import { addNotionOrigin } from "./002/notionOrigin";
import { updateNotionQueue } from "./002/notionQueue";
import { addPresence } from "./002/presence";
import { addRoutines } from "./002/routines";
import { addTaskTimes } from "./002/taskTimes";
import { rewriteTextKeys } from "./002/textKeys";
import { indexUnfinishedTitles } from "./002/unfinishedTitles";
import { type Ddl, ddlFor } from "./ddl";
import type { Store } from "../store";

/** One entry for each format version. A released one is never edited: add the next. */
const MIGRATIONS: Record<string, ((ddl: Ddl) => Promise<void>)[]> = {
  "001": [
    createCoreTables,
    createPasswordTables,
    createIssueTables,
    createBroadcastTables,
    createNotionTables,
  ],
  "002": [
    dropOldListIndexes,
    // Later steps may index the columns that this one adds and fills.
    addTaskTimes,
    addInbox,
    addRoutines,
    addPresence,
    rewriteTextKeys,
    addIssueProgress,
    updateNotionQueue,
    addNotionOrigin,
    orderAuditByWriting,
    addListIndexes,
    indexUnfinishedTitles,
    addFinishedCounts,
  ],
};

export function isKnownFormat(version: string): boolean {
  return version in MIGRATIONS;
}

export function newerRelease(): Error {
  return new Error("it was written by a newer release of Team Tasks. Upgrade to open it");
}

export async function migrate({ db, dialect }: Store): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: {
      getMigrations: async () =>
        mapValues(MIGRATIONS, steps => ({
          up: async tx => {
            for (const step of steps) await step(ddlFor(tx, dialect));
          },
        })),
    },
  });
  const formats = await migrator.getMigrations();
  const pending = formats.filter(format => !format.executedAt).map(format => format.name);
  // A new store is made in no time, and needs no word.
  if (pending.length > 0 && pending.length < formats.length) {
    console.log(
      `Upgrading the store to format ${pending.at(-1)}. With years of tasks, this can take a minute.`
    );
  }
  // Rewriting and sorting every task in memory would leave the server that much larger for good.
  if (dialect === "sqlite") await sql`pragma temp_store = file`.execute(db);
  const { error } = await migrator.migrateToLatest();
  if (dialect === "sqlite") await sql`pragma temp_store = memory`.execute(db);
  if (error instanceof Error && error.message.startsWith("corrupted migrations")) {
    throw newerRelease();
  }
  if (error) throw error;
}
