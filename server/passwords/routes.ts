import type { Routes } from "../http/routes";

export const passwordRoutes: Routes = () => {};
