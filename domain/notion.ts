export const SYNCED_KINDS = ["task", "issue"] as const;
export type SyncedKind = (typeof SYNCED_KINDS)[number];
export const OTHER_KIND: Record<SyncedKind, SyncedKind> = { task: "issue", issue: "task" };

type PropertyType = "title" | "rich_text" | "select" | "status" | "date" | "people";

const PROPERTY_TYPE_NAMES: Record<PropertyType, string> = {
  title: "title",
  rich_text: "text",
  select: "select",
  status: "status",
  date: "date",
  people: "person",
};

export interface SyncedField {
  label: string;
  /** The property's usual name, where that is not the label. */
  usualName?: string;
  /** The kinds of Notion property that can hold it. */
  types: PropertyType[];
  required?: boolean;
}

const WORDS = {
  title: { label: "Title", usualName: "Name", types: ["title"], required: true },
  description: { label: "Description", types: ["rich_text"] },
  status: { label: "Status", types: ["status", "select"] },
} satisfies Record<string, SyncedField>;

/** Holds the record's id, by which a page is recognised when the answer to its creation is lost. */
const APP_ID: SyncedField = { label: "App ID", types: ["rich_text"], required: true };

export const SYNCED_FIELDS: Record<SyncedKind, Record<string, SyncedField>> = {
  task: {
    ...WORDS,
    priority: { label: "Priority", types: ["select"] },
    dueAt: { label: "Due", types: ["date"] },
    assigneeId: { label: "Assignee", types: ["people"] },
    appId: APP_ID,
  },
  issue: {
    ...WORDS,
    category: { label: "Category", types: ["select"] },
    severity: { label: "Severity", types: ["select"] },
    locationText: { label: "Location", types: ["rich_text"] },
    appId: APP_ID,
  },
};

export function canHold(property: { type: string }, field: SyncedField): boolean {
  return field.types.some(type => type === property.type);
}

/** Words the property types that can hold a field, such as "status or select". */
export function typeWords({ types }: SyncedField): string {
  return types.map(type => PROPERTY_TYPE_NAMES[type]).join(" or ");
}

/** The id in a pasted link, or a bare id. A link's query names a view or an open page instead. */
export function notionIdIn(text: string): string | undefined {
  const path = text.trim().toLowerCase().split(/[?#]/)[0] ?? "";
  const id = /(?:^|[/-])(\w{8})-?(\w{4})-?(\w{4})-?(\w{4})-?(\w{12})\/*$/.exec(path);
  const dashed = id?.slice(1).join("-");
  return dashed && /^[\da-f-]+$/.test(dashed) ? dashed : undefined;
}
