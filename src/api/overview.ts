import type { Paged } from "../../domain/schemas/common";
import type {
  AssigneeSearch,
  Candidate,
  Overview,
  Away,
  AwayChange,
  OverviewQuery,
  Report,
  ResultsQuery,
  TeamResults,
  TeamSearch,
} from "../../domain/schemas/team";
import { type ById, type Call, defineRead } from "./call";

export type AssigneeFilter = Partial<Omit<AssigneeSearch, "limit" | "after">>;
type ReportFilter = Partial<Omit<TeamSearch, "limit" | "after">>;

/** People with their counts of tasks, which is why the topic is "tasks". */
export const overviewCalls = {
  overview: defineRead<Overview, Partial<OverviewQuery>>("tasks", "overview", "/team/overview"),
  results: defineRead<TeamResults, Partial<ResultsQuery> & Pick<ResultsQuery, "days">>(
    "tasks",
    "results",
    "/team/results"
  ),
  away: defineRead<Away, ById>("people", "away", "/team/people/:id/away"),
  setAway: (id: string, body: AwayChange): Call<Away> => ({
    method: "PUT",
    path: `/team/people/${id}/away`,
    body,
  }),
  search: defineRead<Paged<Report>, ReportFilter>("tasks", "reports", "/team/search"),
  assignees: defineRead<Paged<Candidate>, AssigneeFilter>("tasks", "assignees", "/assignees"),
};
