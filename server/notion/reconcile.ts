import type { AuditFields } from "../../domain/schemas/audit";
import { type Change, write } from "../db/change";
import { Refusal } from "../common/refusal";
import { ignoreStatuses } from "./connection";
import { type SyncedRecord, type Values, findRecords } from "./adapters";
import { IDLE, type LinkUpdate, agreedIn, problemColumns, updateLinks } from "./links";
import { type Agreed, type MergePlan, afterSending, planMerge } from "./merge";
import { createPage, importPage } from "./newRows";
import type { SyncTarget } from "./target";
import type { Page } from "./properties";
import type { LinkRow } from "../db/tables/notion";

/** Applies Notion's values, and returns the fields that the app's rules refused. */
async function pull(
  target: SyncTarget,
  change: Change,
  id: string,
  values: Values
): Promise<string[]> {
  const fields = Object.entries(values);
  if (fields.length === 0) return [];
  try {
    await target.adapter.update(change, id, values);
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (fields.length === 1) return Object.keys(values);
  }
  const refused = [];
  for (const [field, value] of fields)
    refused.push(...(await pull(target, change, id, { [field]: value })));
  return refused;
}

function audited({ people }: SyncTarget, values: Values): AuditFields {
  const { assigneeId } = values;
  return assigneeId === undefined ? values : { ...values, assignee: people.named(assigneeId) };
}

/** Makes the plan's changes in the app and audits them. Returns false if a new plan is needed. */
async function applyInApp(
  target: SyncTarget,
  change: Change,
  link: LinkRow,
  record: SyncedRecord,
  plan: MergePlan
): Promise<boolean> {
  const { adapter, source } = target;
  const { lost, won, agreed } = plan;
  const refused = await pull(target, change, record.id, plan.pull);
  for (const field of refused) {
    const [ours = null, theirs = null] = [record.values[field], plan.pull[field]];
    [lost[field], won[field]] = [theirs, ours];
    const property = target.mapping[field]?.id ?? "";
    agreed[field] = { ...agreed[field], property, app: ours, notion: theirs, sending: theirs };
  }
  if (Object.keys(lost).length > 0) {
    change.audit({
      action: "sync.conflict",
      entityType: source.kind,
      entityId: record.id,
      entityName: plan.pull.title ?? record.title,
      before: audited(target, lost),
      after: audited(target, won),
    });
  }
  await updateLinks(change.tx, [link], { state: "live", agreed: JSON.stringify(agreed) });
  await adapter.savePageId(change.tx, [record.id], link.pageId, change.now);
  return refused.length === 0;
}

/** The app's changes commit first, so that whatever the push overwrites is already in the audit log. */
async function mergeBothWays(
  target: SyncTarget,
  link: LinkRow,
  page: Page,
  last: Agreed
): Promise<void> {
  const { context, actor, notion, adapter } = target;
  const [record] = (await findRecords(context.db, adapter, [link.recordId])) as [SyncedRecord];
  if (record.deleted) {
    await notion.send(client => client.pages.update({ page_id: page.id, in_trash: true }));
    return updateLinks(context.db, [link], { ...IDLE, state: "ended" });
  }

  const plan = await planMerge(target, record, page, last);
  const planAgainFrom = await write(
    context,
    actor,
    async change => {
      const [latest] = await findRecords(change.tx, adapter, [record.id]);
      if (latest?.revision !== record.revision) return last;
      return (await applyInApp(target, change, link, record, plan)) ? undefined : plan.agreed;
    },
    "notion",
    { madeAt: Date.parse(page.last_edited_time) }
  );
  if (planAgainFrom) return mergeBothWays(target, link, page, planAgainFrom);
  if (page.in_trash) return;

  let { agreed } = plan;
  if (Object.keys(plan.push).length > 0) {
    const written = await notion.send(client =>
      client.pages.update({ page_id: page.id, properties: plan.push })
    );
    agreed = await afterSending(target, agreed, plan.push, written as Page);
  }
  const report = problemColumns(plan.pull.title ?? record.title, plan.problems);
  await updateLinks(context.db, [link], { ...IDLE, ...report, agreed: JSON.stringify(agreed) });
}

/** Brings one record and its page into step. The caller deals with a page that has gone. */
export async function reconcile(
  target: SyncTarget,
  link: LinkRow
): Promise<"trashed" | "unseen" | void> {
  const { context, notion, source, adapter } = target;
  const { pageId: page_id, recordId } = link;
  const [record] = await findRecords(context.db, adapter, [recordId]);
  if (page_id === null) return createPage(target, link, record as SyncedRecord);
  const rest = (update?: LinkUpdate): Promise<void> =>
    updateLinks(context.db, [link], { ...IDLE, ...update });

  const page = (await notion
    .send(client => client.pages.retrieve({ page_id }))
    .catch(ignoreStatuses(404))) as Page | undefined;
  const parent = page?.parent ?? {};
  const inPlace = "data_source_id" in parent && parent.data_source_id === source.dataSourceId;
  if (!page || page.in_trash) {
    if (!record) return rest({ state: "lost" });
    if (record.deleted) return rest({ state: "ended" });
    if (link.state === "lost") return rest();
    if (!page) return "unseen";
    // Its last edits count: a task that was marked done and then tidied away is not cancelled.
    if (inPlace) await mergeBothWays(target, link, page, agreedIn(link));
    return "trashed";
  }
  if (!inPlace) {
    const moved = `Its page was moved out of “${source.name}”, and is not synced until it is back.`;
    return rest({
      hiddenAt: context.clock(),
      ...(record && problemColumns(record.title, [moved])),
    });
  }

  const linked = record ? link : await importPage(target, link, page);
  if (linked) await mergeBothWays(target, linked, page, agreedIn(linked));
  if (page.is_archived) await updateLinks(context.db, [link], { hiddenAt: context.clock() });
}
