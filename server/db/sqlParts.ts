import { type Expression, type RawBuilder, type SqlBool, sql } from "kysely";
import { searchWords } from "../../domain/text";
import type { Tables } from "./tables";

export type Condition = Expression<SqlBool>;

export function allOf(conditions: (Condition | false | undefined | "")[]): RawBuilder<SqlBool> {
  const given = conditions.filter(Boolean);
  return given.length > 0 ? sql`(${sql.join(given, sql` and `)})` : sql`true`;
}

/** Binds the list as one value, so that one statement serves for any length. */
export function isAmong(column: string, values: string[] | number[]): Condition {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Every typed word, taken literally, anywhere in a column of folded text, or in any of several. */
export function contains(columns: string | string[], typed: string): Condition {
  const text = sql.join([columns].flat().map(sql.ref), sql` || ' ' || `);
  const literals = searchWords(typed).map(word => word.replace(/[\\%_]/g, "\\$&"));
  // Joined in SQL, because SQLite plans again for each new pattern that is bound whole.
  return allOf(literals.map(word => sql`${text} like '%' || ${word} || '%' escape '\\'`));
}

/**
 * A table, with the index to walk. SQLite keeps no statistics here, so that its plans never drift,
 * and its driver turns this comment into a clause. PostgreSQL reads it as the comment that it is.
 */
export function through<Table extends keyof Tables>(table: Table, index: string): Table {
  const hinted = sql.raw(`${table} /* indexed by ${index} */`);
  return { toOperationNode: () => hinted.toOperationNode() } as unknown as Table;
}

/**
 * Always holds. It lets the embedded store interrupt a long read as it goes through this column of
 * whole numbers, so it must be the first condition that a row is put to.
 */
export function pacedBy(column: string): Condition {
  return sql.raw(`true /* paced by ${column} */`);
}
