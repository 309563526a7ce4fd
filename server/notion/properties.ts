import { TZDate } from "@date-fns/tz";
import type { PageObjectResponse, UpdatePageParameters } from "@notionhq/client";
import { chunk } from "es-toolkit/array";
import type { ZodType } from "zod";
import { LONGEST_LOCATION } from "../../domain/issues";
import { LIMITS } from "../../domain/limits";
import { idSchema, instantSchema } from "../../domain/schemas/common";
import { newIssueSchema } from "../../domain/schemas/issues";
import { descriptionSchema, titleSchema } from "../../domain/schemas/tasks";
import { isoTime } from "../db/isoTime";
import { type Property, comparableName, plainText } from "./databases";
import {
  type RecordAdapter,
  type SyncedRecord,
  type Value,
  findRecords,
  toMinute,
} from "./adapters";
import type { SyncTarget } from "./target";

export type Page = PageObjectResponse;
export type PageProperties = NonNullable<UpdatePageParameters["properties"]>;

/** A property in the app's terms. */
export interface Reading {
  /** Undefined if the app cannot hold it, or the page does not show it. */
  value: Value | undefined;
  /** Set if the app cannot hold all of it: what is wrong, and what Notion shows. */
  flaw?: { problem: string; shown: string };
}

/** What to send for a value, and how the property will read afterwards. */
export type Writing = { sent: PageProperties[string]; reads: Value } | { problem: string };

const TEXTS: Record<string, [schema: ZodType<Value | undefined>, longest: number]> = {
  title: [titleSchema, LIMITS.title],
  description: [descriptionSchema, LIMITS.description],
  locationText: [newIssueSchema.shape.locationText, LONGEST_LOCATION],
};

/** What Notion's own templates call some of the app's statuses. */
const OTHER_NAMES: Record<string, string[]> = {
  open: ["Not started", "To do"],
  cancelled: ["Canceled"],
  done: ["Complete", "Completed"],
  acknowledged: ["In progress"],
  resolved: ["Done"],
};

/** Notion takes 2,000 UTF-16 units in a segment, and a character may need two. */
const SEGMENT = 1000;

export function isNameOf(value: string, option: string): boolean {
  return [value, ...(OTHER_NAMES[value] ?? [])]
    .map(comparableName)
    .includes(comparableName(option));
}

function flawed(problem: string, shown: string, value?: Value): Reading {
  return { value, flaw: { problem, shown } };
}

function readText(field: string, text: string): Reading {
  const [schema, longest] = TEXTS[field] ?? [];
  if (!schema) return { value: text.trim().toLowerCase() || null };
  const { data, error } = schema.safeParse(text);
  if (!error) return { value: data || null };
  const shortened = schema.safeParse([...text.trim()].slice(0, longest).join("")).data;
  const outcome = shortened ? ", so the app shows only the start" : "";
  return flawed(`${error.issues[0]?.message}${outcome}.`, text, shortened || undefined);
}

/** A day with no time is due at its end, in the warehouse's zone. */
function readDate(name: string, date: string, zone: string): Reading {
  const instant = date.includes("T") ? date : `${date}T00:00:00Z`;
  if (!instantSchema.safeParse(new Date(instant).toJSON()).success) {
    return flawed(`${name} must be between the years 1900 and 2999.`, date);
  }
  if (date.includes("T")) return { value: isoTime(toMinute(Date.parse(date))) };
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  return { value: isoTime(new TZDate(year, month - 1, day, 23, 59, zone).getTime()) };
}

export async function readProperty(
  target: SyncTarget,
  page: Page,
  field: string
): Promise<Reading> {
  const { id, name } = target.mapping[field] as Property;
  const held = Object.values(page.properties).find(property => property.id === id);
  switch (held?.type) {
    case "title":
      return readText(field, plainText(held.title));
    case "rich_text":
      return readText(field, plainText(held.rich_text));
    case "date": {
      const date = held.date?.end ?? held.date?.start;
      return date ? readDate(name, date, target.context.settings.SITE_TIME_ZONE) : { value: null };
    }
    case "select":
    case "status": {
      const option = (held.type === "select" ? held.select : held.status)?.name;
      if (option === undefined) return { value: null };
      const choices = target.adapter.choices[field] ?? {};
      const value = Object.keys(choices).find(choice => isNameOf(choice, option));
      const known = Object.values(choices).join(", ");
      return value ? { value } : flawed(`${name} “${option}” is not one of ${known}.`, option);
    }
    case "people": {
      const [first, ...others] = held.people;
      if (!first) return { value: null };
      const value = first.object === "user" ? await target.people.inApp(first) : undefined;
      const names = held.people.map(one => ("name" in one && one.name) || "An unnamed person");
      const shown = names.join(", ");
      if (!value) return flawed(`${names[0]} has no account here under their Notion email.`, shown);
      const several = `${name} names several people, so the app uses the first.`;
      return others.length > 0 ? flawed(several, shown, value) : { value };
    }
    default:
      // An absent property must not clear the field. If it was removed, the next batch reports it.
      return field === "title" ? readText(field, "") : { value: undefined };
  }
}

/** The record of this kind that the page's App ID names. */
export async function claimedRecord(
  target: SyncTarget,
  page: Page,
  adapter: RecordAdapter
): Promise<SyncedRecord | undefined> {
  const id = idSchema.safeParse((await readProperty(target, page, "appId")).value).data;
  return (await findRecords(target.context.db, adapter, id ? [id] : []))[0];
}

export async function writeProperty(
  target: SyncTarget,
  field: string,
  value: Value
): Promise<Writing> {
  const { name, type, options } = target.mapping[field] as Property;
  if (type === "date") return { sent: { date: value ? { start: value } : null }, reads: value };
  if (type === "people") {
    // Most pickers have no Notion account, and their tasks show nobody there.
    const id = value && (await target.people.inNotion(value));
    return { sent: { people: id ? [{ id }] : [] }, reads: id ? value : null };
  }
  if (type === "select" || type === "status") {
    const ours = target.adapter.choices[field]?.[value ?? ""] ?? "";
    const theirs =
      options.find(option => comparableName(option) === comparableName(ours)) ??
      options.find(option => isNameOf(value ?? "", option));
    if (type === "select") return { sent: { select: { name: theirs ?? ours } }, reads: value };
    if (theirs) return { sent: { status: { name: theirs } }, reads: value };
    return { problem: `${name} has no option “${ours}”. Add it in Notion.` };
  }
  const text = chunk([...(value ?? "")], SEGMENT).map(part => ({
    text: { content: part.join("") },
  }));
  return { sent: type === "title" ? { title: text } : { rich_text: text }, reads: value };
}
