import { groupBy } from "es-toolkit/array";
import { sql } from "kysely";
import { LAST_SEEN_STEP_MS } from "../../domain/presence";
import type { ServerContext } from "../db/context";
import { prepared } from "../db/prepared";
import { isAmong } from "../db/sqlParts";
import type { Store } from "../db/store";

// Every request notes its caller, so the times gather in memory and are saved together.

interface Sighting {
  id: string;
  at: number;
  saved: boolean;
}

const sightingsByStore = new WeakMap<Store, Map<string, Sighting>>();

function sightingsIn(store: Store): Map<string, Sighting> {
  const sightings = sightingsByStore.get(store) ?? new Map<string, Sighting>();
  sightingsByStore.set(store, sightings);
  return sightings;
}

export function noteSeen({ store, clock }: ServerContext, id: string): void {
  const at = Math.floor(clock() / LAST_SEEN_STEP_MS) * LAST_SEEN_STEP_MS;
  const sightings = sightingsIn(store);
  if (sightings.get(id)?.at !== at) sightings.set(id, { id, at, saved: false });
}

export async function saveLastSeen({ store }: ServerContext): Promise<void> {
  const unsaved = [...sightingsIn(store).values()].filter(one => !one.saved);
  for (const [at, sightings] of Object.entries(groupBy(unsaved, one => one.at))) {
    const ids = sightings.map(one => one.id);
    await store.transact(tx =>
      tx
        .updateTable("users")
        .set({ lastSeenAt: Number(at) })
        .where(isAmong("id", ids))
        .execute()
    );
    for (const one of sightings) one.saved = true;
  }
}

const findLastSeen = prepared((db, { viewerId, ids }: { viewerId: string; ids: string[] }) =>
  db
    .selectFrom("lines")
    .crossJoin("users")
    .select(["id", "lastSeenAt"])
    .whereRef("id", "=", "personId")
    .where("lines.managerId", "=", viewerId)
    .where(isAmong("personId", ids))
    .where("depth", ">", sql.lit(0))
);

/** Of these people, when those under the viewer were last seen. */
export async function lastSeenBy(
  { db, store }: ServerContext,
  viewerId: string,
  ids: string[]
): Promise<Map<string, number | null>> {
  const sightings = sightingsIn(store);
  const rows = await findLastSeen(db, { viewerId, ids });
  return new Map(
    rows.map(({ id, lastSeenAt }) => {
      const sighting = sightings.get(id);
      return [id, sighting && !sighting.saved ? sighting.at : lastSeenAt];
    })
  );
}
