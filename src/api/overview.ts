import type { Paged } from "../../domain/schemas/common";
import type {
  AssigneeSearch,
  Candidate,
  Overview,
  Away,
  AwayChange,
  OverviewQuery,
  ResultsQuery,
  RowChoice,
  TeamResults,
} from "../../domain/schemas/team";
import { type ById, type Call, defineRead, queryParams } from "./call";

export type AssigneeFilter = Partial<Omit<AssigneeSearch, "limit" | "after">>;

/** Only results take `days`, and each of the two reads has sorts of its own. */
export interface TeamArgs extends Partial<RowChoice> {
  days?: ResultsQuery["days"];
  sort?: OverviewQuery["sort"] | ResultsQuery["sort"];
}

/** How many rows are asked for until the list is scrolled. */
export const FIRST_ROWS = 40;

/** People with their counts of tasks, which is why the topic is "tasks". */
export const overviewCalls = {
  overview: defineRead<Overview, TeamArgs>("tasks", "overview", "/team/overview"),
  results: defineRead<TeamResults, TeamArgs>("tasks", "results", "/team/results"),
  exportResults: (args: TeamArgs): Call<string> => ({
    path: "/team/results/export",
    params: queryParams(args),
  }),
  away: defineRead<Away, ById>("people", "away", "/team/people/:id/away"),
  setAway: (id: string, body: AwayChange): Call<Away> => ({
    method: "PUT",
    path: `/team/people/${id}/away`,
    body,
  }),
  assignees: defineRead<Paged<Candidate>, AssigneeFilter>("tasks", "assignees", "/assignees"),
};
