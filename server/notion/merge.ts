import { createHash } from "node:crypto";
import { type SyncedRecord, type Value, type Values, toMinute } from "./adapters";
import type { SyncTarget } from "./target";
import {
  type Page,
  type PageProperties,
  type Reading,
  readProperty,
  writeProperty,
} from "./properties";

/** What each side held in one field at the last sync. They differ where Notion cannot show it. */
export interface AgreedField {
  property: string;
  app: Value;
  notion: Value;
  /** Set until the app's value has reached Notion. It is what Notion will then show. */
  sending?: Value;
  /** The fingerprint of what Notion holds, if the app cannot hold all of it. */
  flawed?: Value;
}
export type Agreed = Record<string, AgreedField>;

export interface MergePlan {
  pull: Values;
  /** Keyed by property id. */
  push: PageProperties;
  /** The losing and winning values of the fields that both sides changed. */
  lost: Values;
  won: Values;
  problems: string[];
  /** The agreed values after the pull and before the push. */
  agreed: Agreed;
}

/** No stored text has a control character, so a flawed reading never passes for a sound one. */
const FLAWED = "\u0001";

export function fingerprint({ value, flaw }: Reading): Value {
  if (!flaw) return value ?? null;
  return FLAWED + createHash("sha256").update(`${value}${flaw.shown}`).digest("base64");
}

export function valuesOf(record: SyncedRecord): Values {
  return { ...record.values, appId: record.id };
}

/**
 * Notion's times are whole minutes, and a tie goes to the app. Changes from Notion do not count as
 * app edits, unless the page has `rejoined`, since they then came from another page.
 * With `onlyField`, only edits of that field count, so that a default which nobody chose never wins.
 */
async function notionIsNewer(
  { context, source }: SyncTarget,
  record: SyncedRecord,
  page: Page,
  rejoined: boolean,
  onlyField?: string
): Promise<boolean> {
  // A trashed page carries the time of its deletion, not of its last edit.
  if (page.in_trash) return false;
  const edit = await context.db
    .selectFrom("audit")
    .select(eb => eb.fn.max(eb.fn.coalesce("madeAt", "at")).as("madeAt"))
    .where("entityId", "=", record.id)
    .where("action", "in", [`${source.kind}.create`, `${source.kind}.update`])
    .$if(!rejoined, edits => edits.where("source", "<>", "notion"))
    .$if(onlyField !== undefined, edits =>
      edits
        .where("action", "=", `${source.kind}.update`)
        .where("after", "like", `%"${onlyField}":%`)
    )
    .executeTakeFirst();
  return Date.parse(page.last_edited_time) > toMinute(edit?.madeAt ?? 0);
}

/** The app cannot assign a deactivated person, but Notion keeps its record of who did old work. */
function namesFormerStaff({ people }: SyncTarget, record: SyncedRecord, personId?: Value): boolean {
  return record.finished && !record.values.assigneeId && !!personId && !people.isActive(personId);
}

/** Compares each side with its own last-synced value, field by field. Changes nothing. */
export async function planMerge(
  target: SyncTarget,
  record: SyncedRecord,
  page: Page,
  last: Agreed
): Promise<MergePlan> {
  const plan: MergePlan = { pull: {}, push: {}, lost: {}, won: {}, problems: [], agreed: {} };
  // A page known by its App ID alone may be stale in any field, even one that the app has cleared.
  const rejoined = Object.keys(last).length === 0;
  const values = valuesOf(record);

  for (const [field, { id: property }] of Object.entries(target.mapping)) {
    const known = last[field];
    const was: AgreedField =
      known?.property === property ? known : { property, app: null, notion: null };
    const ours = values[field] ?? null;
    const reading = await readProperty(target, page, field);
    const { value: theirs, flaw } = reading;
    const seen = fingerprint(reading);
    // The app has no blank status or priority, and its id is not Notion's to change.
    const fixed = field === "appId" || (field in target.adapter.choices && theirs === null);
    const appChanged = rejoined || ours !== was.app || was.sending !== undefined;
    const onlyInNotion = seen !== was.notion && seen !== was.sending && !fixed;
    const notionChanged = onlyInNotion && seen !== was.flawed && (flaw || theirs !== undefined);
    const newlyMapped = was !== known && !rejoined;
    const notionWins = (): Promise<boolean> =>
      notionIsNewer(target, record, page, rejoined, flaw || newlyMapped ? field : undefined);
    const settle = (app: Value): AgreedField =>
      flaw ? { property, app, notion: FLAWED, flawed: seen } : { property, app, notion: seen };

    plan.agreed[field] = was;
    if (theirs === ours) {
      plan.agreed[field] = settle(ours);
    } else if (field === "assigneeId" && !was.app && namesFormerStaff(target, record, theirs)) {
      continue;
    } else if (notionChanged && (!appChanged || (await notionWins()))) {
      if (theirs === undefined) {
        plan.agreed[field] = appChanged ? settle(ours) : { ...was, flawed: seen };
      } else {
        plan.pull[field] = theirs;
        plan.agreed[field] = settle(theirs);
        if (appChanged) [plan.lost[field], plan.won[field]] = [ours, theirs];
      }
    } else if (appChanged || fixed || theirs === null) {
      // A blank may stand for someone who had no match in Notion, and has one now.
      const writing = await writeProperty(target, field, ours);
      if ("problem" in writing) {
        plan.problems.push(writing.problem);
      } else if (writing.reads === seen) {
        plan.agreed[field] = settle(ours);
      } else {
        plan.push[property] = writing.sent;
        plan.agreed[field] = { property, app: ours, notion: seen, sending: writing.reads };
        if (onlyInNotion) [plan.lost[field], plan.won[field]] = [flaw?.shown ?? seen, ours];
        continue;
      }
    }
    if (flaw) plan.problems.push(flaw.problem);
  }
  return plan;
}

/** After a write, records what Notion now shows as agreed, for the written fields only. */
export async function afterSending(
  target: SyncTarget,
  agreed: Agreed,
  written: PageProperties,
  page: Page
): Promise<Agreed> {
  const settled = { ...agreed };
  for (const [field, { property, app }] of Object.entries(agreed)) {
    if (!(property in written)) continue;
    const notion = fingerprint(await readProperty(target, page, field));
    settled[field] = { property, app, notion };
  }
  return settled;
}
