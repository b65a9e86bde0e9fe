import { createRouteCaller, routePath, routes, type RouteInput, type RouteName } from '@progress/api';
import axios from 'axios';

// The server demands this header of every write that a cookie signs, since another site cannot set it.
const http = axios.create({ baseURL: '/api', headers: { 'X-Requested-With': 'fetch' } });

export const callRoute = createRouteCaller(http);

/** A route's address, for an image or a download link. */
export function routeAddress<Name extends RouteName>(name: Name, input: RouteInput<Name>): string {
  const { params = {}, query } = input as { params?: never; query?: object };
  return http.getUri({ url: routePath(routes[name], params as never), params: query });
}
