import type { Routes } from "../http/routes";

export const issueRoutes: Routes = () => {};
