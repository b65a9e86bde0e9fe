import type { ProjectAction } from '@progress/domain';
import type { z } from 'zod';

/**
 * Who may call a route. `project` finds the project by `projectId` in the path, or where `namedIn` says:
 * `claim` is the project that the path's session was reserved for, which it has from its first upload.
 * `session` finds it through the stored session that the path names.
 */
export type RouteAccess =
  | 'public'
  | 'signedIn'
  | 'admin'
  | { project: ProjectAction; namedIn?: 'query' | 'body' | 'claim' }
  | { session: ProjectAction };

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: RouteAccess;
  query?: z.ZodType;
  /** `file` is raw bytes. */
  body?: z.ZodType | 'file';
  /** In bytes, where it differs from the server's default. */
  bodyLimit?: number;
  reply: z.ZodType | 'file' | 'empty';
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;
export type PathParams<Spec extends RouteSpec> = Record<ParamNames<Spec['path']>, string>;

export const MEGABYTE = 1024 * 1024;

/** Keeps each path's literal type, from which its parameters are read. */
export const defineRoutes = <const Specs extends Record<string, RouteSpec>>(specs: Specs): Specs => specs;

export function routePath<Spec extends RouteSpec>(spec: Spec, params: PathParams<Spec>): string {
  const values: Record<string, string> = params;
  return spec.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}
