import { leadsPeople } from "../../domain/roles";
import { pageOf } from "../../domain/schemas/common";
import {
  assigneeSearchSchema,
  candidateSchema,
  overviewQuerySchema,
  overviewSchema,
  reportSchema,
  teamSearchSchema,
} from "../../domain/schemas/team";
import type { Routes } from "../http/routes";
import { listCandidates } from "./candidates";
import { readOverview, searchSubtree } from "./overview";

export const teamRoutes: Routes = (app, context) => {
  const config = { access: leadsPeople };

  app.get(
    "/team/overview",
    {
      config,
      schema: {
        summary: "Each direct report's counts, and those of everyone under them",
        querystring: overviewQuerySchema,
        response: { 200: overviewSchema },
      },
    },
    ({ viewer, query }) => readOverview(context, viewer, query.managerId)
  );

  app.get(
    "/team/search",
    {
      config,
      schema: {
        summary: "Find people by name anywhere in a subtree, with their counts",
        querystring: teamSearchSchema,
        response: { 200: pageOf(reportSchema) },
      },
    },
    ({ viewer, query }) => searchSubtree(context, viewer, query)
  );

  app.get(
    "/assignees",
    {
      schema: {
        summary: "The people whom the caller may assign, with their load",
        querystring: assigneeSearchSchema,
        response: { 200: pageOf(candidateSchema) },
      },
    },
    ({ viewer, query }) => listCandidates(context, viewer, query)
  );
};
