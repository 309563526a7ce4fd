import type { Paged } from "../../domain/schemas/common";
import type { NewTeam, Team, TeamPatch } from "../../domain/schemas/people";
import { type ById, type Call, defineRead } from "./call";

export const teamCalls = {
  list: defineRead<Paged<Team>, { q?: string }>("people", "teams", "/teams"),
  one: defineRead<Team, ById>("people", "team", "/teams/:id"),
  create: (body: NewTeam): Call<Team> => ({ method: "POST", path: "/admin/teams", body }),
  edit: (id: string, body: TeamPatch): Call<Team> => ({
    method: "PATCH",
    path: `/admin/teams/${id}`,
    body,
  }),
};
