import type { Routes } from "../http/routes";

export const broadcastRoutes: Routes = () => {};
