import { ApiError, id, type RouteAccess } from '@progress/api';
import { may, sessionSight, type ProjectAction } from '@progress/domain';
import type { FastifyRequest } from 'fastify';
import { presentedToken } from '../accounts/presentedToken';
import { hashSecret } from '../accounts/secrets';
import { prepared } from '../database/prepared';
import type { SessionRow, TokenRow } from '../database/tables';
import { SCOPE_COLUMNS, toScope } from '../projects/projectScope';
import type { Services } from '../services';
import type { Caller, ProjectScope } from './handler';

export interface Grant extends Caller {
  scope?: ProjectScope;
  session?: SessionRow;
}

/** One query for the token, its user and their standing, since a phone's refresh does little else. */
const findCaller = prepared(
  (db, { hash, kind, projectId, at }: Pick<TokenRow, 'hash' | 'kind'> & { projectId: string; at: number }) =>
    db
      .selectFrom('token')
      .innerJoin('user', 'user.id', 'token.userId')
      .leftJoin('project', (join) => join.on('project.id', '=', projectId))
      .leftJoin('membership', (join) =>
        join.onRef('membership.userId', '=', 'user.id').onRef('membership.projectId', '=', 'project.id'),
      )
      .select([
        'user.id',
        'user.email',
        'user.displayName',
        'user.isAdmin',
        'token.signInId',
        ...SCOPE_COLUMNS,
      ])
      .where('token.hash', '=', hash)
      .where('token.kind', '=', kind)
      .where('token.expiresAt', '>', at)
      .where('user.active', '=', 1),
);

async function identify({ db, now }: Services, request: FastifyRequest, projectId: string): Promise<Grant> {
  const { kind, secret } = presentedToken(request);
  const [row] = await findCaller(db, { hash: hashSecret(secret), kind, projectId, at: now() });
  if (!row) throw new ApiError('unauthenticated');
  const user = { id: row.id, email: row.email, displayName: row.displayName, isAdmin: row.isAdmin === 1 };
  return { user, signInId: row.signInId, scope: toScope(row, user.isAdmin) };
}

/** An id from a part of the request that is not validated yet. A malformed one matches nothing. */
function idIn(part: unknown, key: string): string | undefined {
  const value = (part as Record<string, unknown> | null | undefined)?.[key];
  return value === undefined ? undefined : (id.safeParse(value).data ?? '');
}

const sessionIdOf = (request: FastifyRequest) => idIn(request.params, 'sessionId')?.toLowerCase() ?? '';

async function claimedProject({ db }: Services, request: FastifyRequest): Promise<string> {
  const claim = db.selectFrom('sessionClaim').select('projectId').where('id', '=', sessionIdOf(request));
  return (await claim.executeTakeFirst())?.projectId ?? '';
}

function demand({ scope }: Grant, action: ProjectAction): void {
  if (!scope) throw new ApiError('not_found');
  if (!may(scope.access, action)) throw new ApiError('forbidden');
}

/**
 * Applies a route's access rule, before the body is read. Where only the body names the project,
 * the grant comes back with no scope, and the guard runs again once the body is there.
 */
export async function guard(
  services: Services,
  request: FastifyRequest,
  rule: Exclude<RouteAccess, 'public'>,
): Promise<Grant> {
  if (typeof rule === 'string') {
    const grant = await identify(services, request, '');
    if (rule === 'admin' && !grant.user.isAdmin) throw new ApiError('forbidden');
    return grant;
  }

  if ('project' in rule) {
    const { namedIn = 'params' } = rule;
    const projectId =
      namedIn === 'claim' ? await claimedProject(services, request) : idIn(request[namedIn], 'projectId');
    const grant = await identify(services, request, projectId ?? '');
    if (projectId !== undefined) demand(grant, rule.project);
    return grant;
  }

  const session = await services.db
    .selectFrom('session')
    .selectAll()
    .where('id', '=', sessionIdOf(request))
    .executeTakeFirst();
  const grant = await identify(services, request, session?.projectId ?? '');
  if (!session || !grant.scope || sessionSight(grant.scope.access, grant.user.id, session) === 'none') {
    throw new ApiError('not_found');
  }
  demand(grant, rule.session);
  return { ...grant, session };
}
