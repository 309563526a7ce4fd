import { isSuperadmin } from "../../domain/roles";
import { auditEntrySchema, auditQuerySchema } from "../../domain/schemas/audit";
import { pageOf } from "../../domain/schemas/common";
import type { Routes } from "../http/routes";
import { listEntries } from "./entries";

export const auditRoutes: Routes = (app, { db }) => {
  app.get(
    "/audit",
    {
      config: { access: isSuperadmin },
      schema: {
        summary: "The audit log, newest first",
        querystring: auditQuerySchema,
        response: { 200: pageOf(auditEntrySchema) },
      },
    },
    ({ query }) => listEntries(db, query)
  );
};
