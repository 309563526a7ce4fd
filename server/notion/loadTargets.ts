import { compact } from "es-toolkit/array";
import { type Actor, Role } from "../../domain/roles";
import { ADAPTERS } from "./adapters";
import { currentMapping } from "./databases";
import { LINKS_PER_STEP, linksOf } from "./links";
import { matchPeople } from "./people";
import type { Run } from "./run";
import { currentSources, remapped, updateSource } from "./sources";
import { addStatusOptions } from "./statusOptions";
import type { SyncTarget } from "./target";

/** Whoever set up the sync or, if they are no longer an active Superadmin, another who is. */
async function actorFor({ context, actorId }: Run): Promise<Actor> {
  const admins = await context.db
    .selectFrom("users")
    .select(["id", "role"])
    .where("role", "=", Role.Superadmin)
    .where("active", "=", 1)
    .orderBy("createdAt")
    .execute();
  return (admins.find(({ id }) => id === actorId) ?? admins[0]) as Actor;
}

/** Clears the links to databases that are no longer synced. Their records and pages stay as they are. */
export async function forgetReplaced({ context, heartbeat }: Run): Promise<void> {
  const replaced = await context.db
    .selectFrom("notionSources")
    .selectAll()
    .where("replaced", "=", 1)
    .execute();
  for (const { id, kind } of replaced) {
    const some = linksOf(context.db, id).select(["id", "recordId"]).limit(LINKS_PER_STEP);
    for (let links; (links = await some.execute()).length > 0; await heartbeat()) {
      const ids = links.map(link => link.id);
      const recordIds = links.map(link => link.recordId ?? "");
      await context.store.transact(async tx => {
        await ADAPTERS[kind].savePageId(tx, recordIds, null, context.clock());
        await tx.deleteFrom("notionLinks").where("id", "in", ids).execute();
      });
    }
    await context.db.deleteFrom("notionSources").where("id", "=", id).execute();
  }
}

export async function loadTargets(run: Run): Promise<SyncTarget[]> {
  const { context, notion, heartbeat } = run;
  const shared = {
    context,
    notion,
    heartbeat,
    startedAt: context.clock(),
    actor: await actorFor(run),
    people: await matchPeople(context.db, notion, () => (run.peopleHidden = true)),
  };
  const { task, issue } = await currentSources(context.db);
  const targets: SyncTarget[] = [];
  for (const saved of compact([task, issue])) {
    let mapping = await currentMapping(notion, saved);
    if (await addStatusOptions(notion, saved, mapping))
      mapping = await currentMapping(notion, saved);
    const update = remapped(saved, mapping);
    if (update) await updateSource(context.db, saved, update);
    targets.push({
      ...shared,
      source: { ...saved, ...update },
      adapter: ADAPTERS[saved.kind],
      mapping,
    });
  }
  return targets;
}
