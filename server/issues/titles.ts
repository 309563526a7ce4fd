import { chunk, uniq } from "es-toolkit/array";
import type { Actor } from "../../domain/roles";
import type { Db } from "../db/store";
import { issueVisibleTo } from "./scope";

/** The titles, by id, of those of these issues that the viewer can see. */
export async function visibleIssueTitles(
  db: Db,
  viewer: Actor,
  ids: string[]
): Promise<Map<string, string>> {
  const titles = new Map<string, string>();
  const visible = db.selectFrom("issues").select(["id", "title"]).where(issueVisibleTo(viewer));
  for (const some of chunk(uniq(ids), 1000)) {
    for (const { id, title } of await visible.where("id", "in", some).execute()) {
      titles.set(id, title);
    }
  }
  return titles;
}
