import { accountRoutes } from './accountRoutes';
import { budgetRoutes } from './budgetRoutes';
import { importRoutes } from './importRoutes';
import { projectRoutes } from './projectRoutes';
import { reportRoutes } from './reportRoutes';
import { sessionRoutes } from './sessionRoutes';

/** The one contract. The server, its OpenAPI document and every client are built from it. */
export const routes = {
  ...accountRoutes,
  ...projectRoutes,
  ...budgetRoutes,
  ...importRoutes,
  ...sessionRoutes,
  ...reportRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;
