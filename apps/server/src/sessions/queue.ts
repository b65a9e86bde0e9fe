import { ApiError, GENERAL_WORKS, type ListedSession, type Page } from '@progress/api';
import { may } from '@progress/domain';
import type { ExpressionBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { Call, ProjectScope } from '../http/handler';
import { scopesOf } from '../projects/projectScope';
import { viewSessions } from './sessionViews';
import { selectSessions } from './summaries';

const PAGE_SIZE = 50;

function seenInFull(
  eb: ExpressionBuilder<Tables, 'session'>,
  { projectId, access }: ProjectScope,
  userId: string,
) {
  return eb.and([
    eb('session.projectId', '=', projectId),
    ...(may(access, 'seeAllSessions') ? [] : [eb('session.userId', '=', userId)]),
    ...(access.propertyIds ? [eb('session.propertyId', 'in', ['', ...access.propertyIds])] : []),
  ]);
}

function parseCursor(cursor: string): [sentAt: number, id: string] {
  const [, sentAt, id] = /^(\d{1,15})\.(.+)$/.exec(cursor) ?? [];
  if (!sentAt || !id)
    throw new ApiError('invalid_request', { fields: [{ path: 'cursor', message: 'Not a cursor' }] });
  return [Number(sentAt), id];
}

export async function listSessions(
  db: Database,
  { user, query }: Call<'listSessions'>,
): Promise<Page<ListedSession>> {
  const known = (await scopesOf(db, user)).filter(
    ({ projectId }) => projectId === (query.projectId ?? projectId),
  );
  if (query.projectId && known.length === 0) throw new ApiError('not_found');
  const scopes = known.filter(({ access }) => may(access, 'seePending'));
  const direction = query.order === 'oldest' ? 'asc' : 'desc';

  let page = db.selectFrom('session').select('session.id');
  // An admin sees every project, and a filter that lists them all would only hide the best index.
  if (!user.isAdmin || query.projectId)
    page = page.where((eb) => eb.or(scopes.map((scope) => seenInFull(eb, scope, user.id))));
  if (query.status) page = page.where('status', '=', query.status);
  if (query.userId) page = page.where('userId', '=', query.userId);
  if (query.propertyId === GENERAL_WORKS) page = page.where('propertyId', 'is', null);
  else if (query.propertyId) page = page.where('propertyId', '=', query.propertyId);
  if (query.cursor) {
    const [sentAt, id] = parseCursor(query.cursor);
    page = page.where((eb) =>
      eb(eb.refTuple('sentAt', 'id'), direction === 'asc' ? '>' : '<', eb.tuple(sentAt, id)),
    );
  }
  page = page
    .orderBy('sentAt', direction)
    .orderBy('id', direction)
    .limit(PAGE_SIZE + 1);

  const rows = await selectSessions(db)
    .where('session.id', 'in', page)
    .orderBy('session.sentAt', direction)
    .orderBy('session.id', direction)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const sessions = await viewSessions(db, { userId: user.id, scopes }, rows.slice(0, PAGE_SIZE));
  return {
    items: sessions.map(({ entries, startLat, startLng, startAccuracyM, distanceM, ...listed }) => listed),
    next: last ? `${last.sentAt}.${last.id}` : null,
  };
}
