import { ApiError } from '@progress/api';
import { reachesProperty } from '@progress/domain';
import type { Handlers } from '../http/handler';
import { readSnapshot } from '../projects/projectLock';
import { loadItems } from './itemTerms';
import { listSessions } from './queue';
import { sendSession } from './send';
import { viewSession, viewSessions } from './sessionViews';
import { selectSessions } from './summaries';

// Reads take a snapshot: a reviewer must never get one revision's number with another's entries.
export const sessionHandlers = {
  sendSession,

  getSession: ({ user, scope, session }, { db }) =>
    readSnapshot(db, (trx) => viewSession(trx, { userId: user.id, scopes: [scope] }, session.id)),

  listSessions: (call, { db }) => readSnapshot(db, (trx) => listSessions(trx, call)),

  getOwnSessions: ({ user, scope, query }, { db }) =>
    readSnapshot(db, async (trx) => {
      const rows = await selectSessions(trx).where('session.id', 'in', query.ids).execute();
      const own = rows.filter((row) => row.userId === user.id);
      return viewSessions(trx, { userId: user.id, scopes: [scope] }, own);
    }),

  getItemHistory: ({ user, scope, params: { itemId } }, { db }) =>
    readSnapshot(db, async (trx) => {
      const item = (await loadItems(trx, [itemId])).get(itemId);
      if (item?.projectId !== scope.projectId || !reachesProperty(scope.access, item.propertyId)) {
        throw new ApiError('not_found');
      }
      const rows = await selectSessions(trx)
        .where('session.id', 'in', trx.selectFrom('entry').select('sessionId').where('itemId', '=', itemId))
        .orderBy('session.sentAt')
        .execute();
      const sessions = await viewSessions(trx, { userId: user.id, scopes: [scope] }, rows, itemId);
      return sessions.flatMap(
        ({
          entries,
          startLat,
          startLng,
          startAccuracyM,
          distanceM,
          duplicatedFrom,
          flags,
          mayReview,
          ...session
        }) => entries.map((entry) => ({ session, entry })),
      );
    }),
} satisfies Partial<Handlers>;
