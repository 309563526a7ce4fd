import { leadsPeople } from "../../domain/roles";
import { byIdSchema, pageOf } from "../../domain/schemas/common";
import {
  assigneeSearchSchema,
  awayChangeSchema,
  awaySchema,
  candidateSchema,
  overviewQuerySchema,
  overviewSchema,
  reportSchema,
  resultsExportSchema,
  resultsQuerySchema,
  teamResultsSchema,
  teamSearchSchema,
} from "../../domain/schemas/team";
import { repeat } from "../http/jobs";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { readAway, setAway } from "./away";
import { listCandidates } from "./candidates";
import { saveLastSeen } from "./lastSeen";
import { readOverview, searchSubtree } from "./overview";
import { readResults } from "./results";
import { exportResults } from "./resultsExport";

export const teamRoutes: Routes = (app, context) => {
  const config = { access: leadsPeople };
  repeat(app, "*/20 * * * * *", () => saveLastSeen(context));
  app.addHook("preClose", () =>
    saveLastSeen(context).catch((err: unknown) => app.log.error({ err }, "Last seen was not saved"))
  );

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
    ({ viewer, query }) => readOverview(context, viewer, query)
  );

  app.get(
    "/team/results",
    {
      config,
      schema: {
        summary: "What a team finished in the last 1, 7 or 30 days, by day and by report",
        querystring: resultsQuerySchema,
        response: { 200: teamResultsSchema },
      },
    },
    ({ viewer, query }) => readResults(context, viewer, query)
  );

  app.get(
    "/team/results/export",
    {
      config,
      schema: { summary: "The results by person, as CSV", querystring: resultsExportSchema },
    },
    ({ viewer, query }, reply) => exportResults(context, viewer, query, reply)
  );

  app.get(
    "/team/people/:id/away",
    {
      schema: {
        summary: "Until when the caller, or someone under them, is away",
        params: byIdSchema,
        response: { 200: awaySchema },
      },
    },
    ({ viewer, params }) => readAway(context.db, viewer, params.id, viewer.calendar.now)
  );

  app.put(
    "/team/people/:id/away",
    {
      schema: {
        summary: "Mark the caller, or someone under them, as away or back",
        params: byIdSchema,
        body: awayChangeSchema,
        response: { 200: awaySchema },
      },
    },
    request =>
      writeOnce(
        context,
        request,
        change => setAway(change, request.params.id, request.body),
        (tx, id) => readAway(tx, request.viewer, id, context.clock())
      )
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
