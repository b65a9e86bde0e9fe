import { isAxiosError, isCancel, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, isErrorBody } from './errors';
import { routes, type RouteName, type Routes } from './routes';
import { routePath, type PathParams, type RouteSpec } from './routes/routeSpec';

/** No answer of our own server came back. A Wi-Fi login page or a proxy's error is `unexpected_reply`. */
export class NetworkError extends Error {
  constructor(
    readonly kind: 'unreachable' | 'timeout' | 'cancelled' | 'unexpected_reply',
    readonly status?: number,
  ) {
    super(kind);
  }
}

type Params<Spec extends RouteSpec> = keyof PathParams<Spec> extends never
  ? unknown
  : { params: PathParams<Spec> };
type Query<Spec> = Spec extends { query: infer Schema extends z.ZodType }
  ? { query?: z.input<Schema> }
  : unknown;
type Body<Spec> = Spec extends { body: infer Schema }
  ? { body: Schema extends z.ZodType ? z.input<Schema> : Blob | ArrayBuffer | Uint8Array }
  : unknown;

export type RouteInput<Name extends RouteName> = Params<Routes[Name]> &
  Query<Routes[Name]> &
  Body<Routes[Name]>;
export type RouteReply<Name extends RouteName> = Routes[Name]['reply'] extends z.ZodType
  ? z.output<Routes[Name]['reply']>
  : Routes[Name]['reply'] extends 'file'
    ? ArrayBuffer
    : undefined;

export type RouteCaller = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  config?: AxiosRequestConfig,
) => Promise<RouteReply<Name>>;

/** Turns a reply that is not a success into the error that it stands for. */
export function failureOf(status: number, body: unknown): ApiError | NetworkError {
  return isErrorBody(body)
    ? new ApiError(body.code, body.details, body.message)
    : new NetworkError('unexpected_reply', status);
}

/** Null for anything else, such as a Wi-Fi login page. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The refusal of a file arrives as bytes too. */
const bytesOrError = (bytes: ArrayBuffer, _headers: unknown, status = 200): unknown =>
  status < 300 ? bytes : parseJson(new TextDecoder().decode(bytes));

function translate(error: unknown): unknown {
  if (isCancel(error)) return new NetworkError('cancelled');
  if (!isAxiosError(error)) return error;
  if (error.response && error.response.status >= 300)
    return failureOf(error.response.status, error.response.data);
  return new NetworkError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Calls any route by name, typed from the contract. It throws `ApiError` or `NetworkError`. */
export function createRouteCaller(http: AxiosInstance): RouteCaller {
  return async <Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    config: AxiosRequestConfig = {},
  ) => {
    const spec: RouteSpec = routes[name];
    const { params = {}, query, body } = input as { params?: object; query?: object; body?: unknown };
    const response = await http
      .request<RouteReply<Name>>({
        method: spec.method,
        url: routePath(spec, params),
        params: query,
        data: body,
        responseType: 'json',
        ...(spec.reply === 'file' && { responseType: 'arraybuffer', transformResponse: bytesOrError }),
        transitional: { clarifyTimeoutError: true, silentJSONParsing: true, forcedJSONParsing: true },
        ...config,
        headers: {
          ...(spec.body === 'file' && { 'Content-Type': 'application/octet-stream' }),
          ...config.headers,
        },
      })
      .catch((error: unknown) => {
        throw translate(error);
      });
    if (typeof spec.reply !== 'string' && (typeof response.data !== 'object' || response.data === null)) {
      throw new NetworkError('unexpected_reply', response.status);
    }
    return response.data;
  };
}
