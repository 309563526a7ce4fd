import type { Team } from "../../../domain/schemas/people";

export function teamLeadWords({ lead, leadDeactivated }: Team): string {
  if (!lead) return "No lead";
  return leadDeactivated
    ? `No lead: ${lead.displayName} is deactivated`
    : `Led by ${lead.displayName}`;
}
