import type { Paged } from "../../domain/schemas/common";
import type {
  AssigneeSearch,
  Candidate,
  Overview,
  Report,
  TeamSearch,
} from "../../domain/schemas/team";
import { defineRead } from "./call";

export type AssigneeFilter = Partial<Omit<AssigneeSearch, "limit" | "after">>;
type ReportFilter = Partial<Omit<TeamSearch, "limit" | "after">>;

/** People with their counts of tasks, which is why the topic is "tasks". */
export const overviewCalls = {
  overview: defineRead<Overview, { managerId?: string }>("tasks", "overview", "/team/overview"),
  search: defineRead<Paged<Report>, ReportFilter>("tasks", "reports", "/team/search"),
  assignees: defineRead<Paged<Candidate>, AssigneeFilter>("tasks", "assignees", "/assignees"),
};
