import { LIMITS } from "./limits";
import { type Actor, leadsPeople } from "./roles";
import { containsText } from "./text";

export const ISSUE_CATEGORIES = ["stock", "damage", "equipment", "safety", "other"] as const;
export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];

export const SEVERITIES = ["low", "medium", "high"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The statuses are listed in the order that an issue goes through them. */
export const ISSUE_STATUSES = ["open", "acknowledged", "resolved"] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export const CATEGORY_NAMES: Record<IssueCategory, string> = {
  stock: "Stock",
  damage: "Damage",
  equipment: "Equipment",
  safety: "Safety",
  other: "Other",
};

export const SEVERITY_NAMES: Record<Severity, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
};

export const ISSUE_STATUS_NAMES: Record<IssueStatus, string> = {
  open: "Open",
  acknowledged: "Acknowledged",
  resolved: "Resolved",
};

export const PHOTO_LIMITS = { perIssue: 5, longerSide: 1600, bytes: 2 * 1024 * 1024 } as const;

export const LONGEST_LOCATION = 120;

/** An issue moves one step at a time, and never back. */
export function statusAfter(status: IssueStatus): IssueStatus | undefined {
  return ISSUE_STATUSES[ISSUE_STATUSES.indexOf(status) + 1];
}

/** Roles 1 to 5 change the status of the issues that they can see, and convert them to tasks. */
export const mayTriage: (actor: Actor) => boolean = leadsPeople;

/** The photos are the reporter's evidence, so nobody else can use up the five places. */
export function mayAddPhotos(actor: Actor, issue: { reporterId: string }): boolean {
  return issue.reporterId === actor.id;
}

export function isConvertible(issue: { status: IssueStatus; converted: boolean }): boolean {
  return !issue.converted && issue.status !== "resolved";
}

/** The location is added if there is room for it. The task links to the issue in any case. */
export function taskDescriptionFor(issue: {
  description: string;
  locationText: string | null;
}): string {
  const { description, locationText } = issue;
  const whole = [description, locationText && `Location: ${locationText}`]
    .filter(Boolean)
    .join("\n\n");
  return [...whole].length <= LIMITS.description ? whole : description;
}

/** Higher is listed first: open before acknowledged, the more severe of each first, resolved last. */
export function urgencyOf({
  status,
  severity,
}: {
  status: IssueStatus;
  severity: Severity;
}): number {
  if (status === "resolved") return 0;
  return 1 + SEVERITIES.indexOf(severity) + (status === "open" ? SEVERITIES.length : 0);
}

interface Searchable {
  title: string;
  locationText: string | null;
}

export function searchedText({ title, locationText }: Searchable): string {
  return `${title} ${locationText ?? ""}`;
}

export function matchesIssueFilter(
  issue: Searchable & { status: IssueStatus },
  { status, q = "" }: { status?: IssueStatus[]; q?: string }
): boolean {
  return (status?.includes(issue.status) ?? true) && containsText(searchedText(issue), q);
}
