import type { PathParams, RouteName, RouteReply, Routes, User } from '@progress/api';
import type { Access, Audience } from '@progress/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { SessionRow } from '../database/tables';
import type { Services } from '../services';

export interface Caller {
  user: User;
  signInId: string;
}

/** The caller's standing in the project that a request is about. */
export interface ProjectScope {
  projectId: string;
  access: Access & { audience: Audience };
  version: number;
  epoch: string;
  archived: boolean;
  allowSelfReview: boolean;
}

type Granted<Rule> = Rule extends 'public'
  ? unknown
  : Rule extends { session: string }
    ? Caller & { scope: ProjectScope; session: SessionRow }
    : Rule extends { project: string }
      ? Caller & { scope: ProjectScope }
      : Caller;

type Parsed<Schema> = Schema extends z.ZodType
  ? z.output<Schema>
  : Schema extends 'file'
    ? Readable
    : undefined;

/** A request that has passed its route's access rule and schemas. A `file` body is a stream, cut off at its limit. */
export type Call<Name extends RouteName> = Granted<Routes[Name]['access']> & {
  params: PathParams<Routes[Name]>;
  query: Routes[Name] extends { query: infer Schema } ? Parsed<Schema> : undefined;
  body: Routes[Name] extends { body: infer Schema } ? Parsed<Schema> : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Bytes are sent as they are, with the headers that the handler set. */
type Answer<Name extends RouteName> = Routes[Name]['reply'] extends 'empty'
  ? void
  : RouteReply<Name> | Buffer | Readable;

export type Handlers = {
  [Name in RouteName]: (call: Call<Name>, services: Services) => Promise<Answer<Name>>;
};
