import type { Actor } from "../../domain/roles";
import type { Db } from "../db/store";

/** The titles, by id, of those of these issues that the viewer can see. */
export async function visibleIssueTitles(
  _db: Db,
  _viewer: Actor,
  _ids: string[]
): Promise<Map<string, string>> {
  return new Map();
}
