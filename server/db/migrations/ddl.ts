import { type Kysely, sql } from "kysely";
import type { Dialect } from "../store";

/** What a migration is written with: SQL that both stores take, and the words where they differ. */
export interface Ddl {
  dialect: Dialect;
  /** For a step that reads or binds values. */
  db: Kysely<unknown>;
  run(...statements: string[]): Promise<void>;
  /** Ends a table whose primary key is not one integer, so that SQLite stores it once. */
  keyed: string;
  bytes: string;
}

export function ddlFor(db: Kysely<unknown>, dialect: Dialect): Ddl {
  return {
    dialect,
    db,
    run: async (...statements) => {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
    keyed: dialect === "sqlite" ? "without rowid" : "",
    bytes: dialect === "sqlite" ? "blob" : "bytea",
  };
}
