import type { AuditFields } from "../../domain/schemas/audit";
import { type Change, write } from "../db/change";
import { Refusal } from "../common/refusal";
import { unless } from "./connection";
import { type Synced, type Values, findRecords } from "./kinds";
import { AT_REST, type LinkUpdate, agreedIn, reporting, updateLinks } from "./links";
import { type Agreed, type MergePlan, afterSending, planMerge } from "./merge";
import { createPage, importPage } from "./newRows";
import type { Pairing } from "./pairing";
import type { Page } from "./properties";
import type { LinkRow } from "../db/tables/notion";

/** The fields that the app's rules turned down. An operation refuses before it writes anything. */
async function pull(
  pairing: Pairing,
  change: Change,
  id: string,
  values: Values
): Promise<string[]> {
  const fields = Object.entries(values);
  if (fields.length === 0) return [];
  try {
    await pairing.kind.update(change, id, values);
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (fields.length === 1) return Object.keys(values);
  }
  const refused = [];
  for (const [field, value] of fields)
    refused.push(...(await pull(pairing, change, id, { [field]: value })));
  return refused;
}

function audited({ people }: Pairing, values: Values): AuditFields {
  const { assigneeId } = values;
  return assigneeId === undefined ? values : { ...values, assignee: people.named(assigneeId) };
}

/** The app's half of a plan, with its audit entries. False if it must be planned again. */
async function applyInApp(
  pairing: Pairing,
  change: Change,
  link: LinkRow,
  record: Synced,
  plan: MergePlan
): Promise<boolean> {
  const { kind, source } = pairing;
  const { lost, won, agreed } = plan;
  const refused = await pull(pairing, change, record.id, plan.pull);
  for (const field of refused) {
    const [ours = null, theirs = null] = [record.values[field], plan.pull[field]];
    [lost[field], won[field]] = [theirs, ours];
    const property = pairing.mapping[field]?.id ?? "";
    agreed[field] = { ...agreed[field], property, app: ours, notion: theirs, sending: theirs };
  }
  if (Object.keys(lost).length > 0) {
    change.audit({
      action: "sync.conflict",
      entityType: source.kind,
      entityId: record.id,
      entityName: plan.pull.title ?? record.title,
      before: audited(pairing, lost),
      after: audited(pairing, won),
    });
  }
  await updateLinks(change.tx, [link], { state: "live", agreed: JSON.stringify(agreed) });
  await kind.notePage(change.tx, [record.id], link.pageId, change.now);
  return refused.length === 0;
}

/** The app's half commits first, so that whatever the push overwrites is already in the audit log. */
async function mergeBothWays(
  pairing: Pairing,
  link: LinkRow,
  page: Page,
  last: Agreed
): Promise<void> {
  const { context, actor, notion, kind } = pairing;
  const [record] = (await findRecords(context.db, kind, [link.recordId])) as [Synced];
  if (record.deleted) {
    await notion.send(client => client.pages.update({ page_id: page.id, in_trash: true }));
    return updateLinks(context.db, [link], { ...AT_REST, state: "ended" });
  }

  const plan = await planMerge(pairing, record, page, last);
  const planAgainFrom = await write(
    context,
    actor,
    async change => {
      const [latest] = await findRecords(change.tx, kind, [record.id]);
      if (latest?.revision !== record.revision) return last;
      return (await applyInApp(pairing, change, link, record, plan)) ? undefined : plan.agreed;
    },
    "notion",
    { madeAt: Date.parse(page.last_edited_time) }
  );
  if (planAgainFrom) return mergeBothWays(pairing, link, page, planAgainFrom);
  if (page.in_trash) return;

  let { agreed } = plan;
  if (Object.keys(plan.push).length > 0) {
    const written = await notion.send(client =>
      client.pages.update({ page_id: page.id, properties: plan.push })
    );
    agreed = await afterSending(pairing, agreed, plan.push, written as Page);
  }
  const report = reporting(plan.pull.title ?? record.title, plan.problems);
  await updateLinks(context.db, [link], { ...AT_REST, ...report, agreed: JSON.stringify(agreed) });
}

/** Brings one record and its page into step. What to do about a page that has gone is left open. */
export async function reconcile(
  pairing: Pairing,
  link: LinkRow
): Promise<"trashed" | "unseen" | void> {
  const { context, notion, source, kind } = pairing;
  const { pageId: page_id, recordId } = link;
  const [record] = await findRecords(context.db, kind, [recordId]);
  if (page_id === null) return createPage(pairing, link, record as Synced);
  const rest = (update?: LinkUpdate): Promise<void> =>
    updateLinks(context.db, [link], { ...AT_REST, ...update });

  const page = (await notion
    .send(client => client.pages.retrieve({ page_id }))
    .catch(unless(404))) as Page | undefined;
  const parent = page?.parent ?? {};
  const inPlace = "data_source_id" in parent && parent.data_source_id === source.dataSourceId;
  if (!page || page.in_trash) {
    if (!record) return rest({ state: "lost" });
    if (record.deleted) return rest({ state: "ended" });
    if (link.state === "lost") return rest();
    if (!page) return "unseen";
    // Its last edits count: a task that was marked done and then tidied away is not cancelled.
    if (inPlace) await mergeBothWays(pairing, link, page, agreedIn(link));
    return "trashed";
  }
  if (!inPlace) {
    const moved = `Its page was moved out of “${source.name}”, and is not synced until it is back.`;
    return rest({ hiddenAt: context.clock(), ...(record && reporting(record.title, [moved])) });
  }

  const linked = record ? link : await importPage(pairing, link, page);
  if (linked) await mergeBothWays(pairing, linked, page, agreedIn(linked));
  if (page.is_archived) await updateLinks(context.db, [link], { hiddenAt: context.clock() });
}
