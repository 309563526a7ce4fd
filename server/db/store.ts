import type { CompiledQuery, Kysely } from "kysely";
import type { ChangeEvent } from "./changeEvents";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;
export type Dialect = "sqlite" | "postgres";

/** All that differs between SQLite and PostgreSQL once the tables exist. */
export interface Store {
  dialect: Dialect;
  db: Db;
  /**
   * Writers run one at a time, across processes, so a check made inside still holds at the commit.
   * Use only `tx` inside, and wait for nothing but queries.
   */
  transact<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  /** Runs a read of many rows without holding up other calls. The query must use `pacedBy`. */
  readLong<Row>(query: CompiledQuery<Row>): Promise<Row[]>;
  /** Tells every server process, this one included. */
  announce(events: ChangeEvent[]): void;
  onEvent(listener: (event: ChangeEvent) => void): void;
  /** Throws if writes would go to a file that the next start will not find. */
  checkInPlace?(): void;
  close(): Promise<void>;
}
