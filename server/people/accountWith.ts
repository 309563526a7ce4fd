import type { SelectQueryBuilder } from "kysely";
import { normalEmail } from "../../domain/emails";
import type { Db } from "../db/store";
import type { Tables, UserRow } from "../db/tables";

/**
 * The account with this address, however it was spelled. Version 0.1.0 could make two accounts for
 * two spellings of one address. Each keeps its spelling, so an exact match comes first.
 */
export function accountWith(db: Db, typed: string): SelectQueryBuilder<Tables, "users", UserRow> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("email", "in", [typed, normalEmail(typed)])
    .orderBy(eb => eb("email", "=", typed), "desc");
}
