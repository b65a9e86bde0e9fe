import {
  createRouteCaller,
  failureOf,
  NetworkError,
  routePath,
  routes,
  type RouteInput,
  type RouteName,
} from '@progress/api';
import axios from 'axios';
import contentDisposition from 'content-disposition';

// The server demands this header of every write that a cookie signs, since another site cannot set it.
const http = axios.create({ baseURL: '/api', headers: { 'X-Requested-With': 'fetch' } });

export const callRoute = createRouteCaller(http);

/** A route's address, for an image or a download link. */
export function routeAddress<Name extends RouteName>(name: Name, input: RouteInput<Name>): string {
  const { params = {}, query } = input as { params?: never; query?: object };
  return http.getUri({ url: routePath(routes[name], params as never), params: query });
}

/** A download, under the name that the server gives it. */
export async function fetchFile(address: string): Promise<File> {
  const unreachable = () => Promise.reject(new NetworkError('unreachable'));
  const response = await fetch(address).catch(unreachable);
  if (!response.ok) throw failureOf(response.status, await response.json().catch(() => null));
  const disposition = response.headers.get('Content-Disposition');
  if (!disposition) throw new NetworkError('unexpected_reply');
  const bytes = await response.blob().catch(unreachable);
  return new File([bytes], contentDisposition.parse(disposition).parameters.filename ?? '', {
    type: bytes.type,
  });
}
