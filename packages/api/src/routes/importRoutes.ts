import { defineRoutes } from './routeSpec';

export const importRoutes = defineRoutes({});
