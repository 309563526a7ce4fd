import type { Routes } from "../http/routes";

export const notionRoutes: Routes = () => {};
