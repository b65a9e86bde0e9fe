import { ApiError } from '@progress/api';
import type { Handlers } from '../http/handler';
import { writeProject } from '../projects/projectLock';
import { scopesOf } from '../projects/projectScope';
import type { Services } from '../services';
import { viewSession, type Onlooker } from '../sessions/sessionViews';
import { decide, reverse } from './decisions';

async function approveUnflagged(services: Services, onlooker: Onlooker, id: string, revision: number) {
  const stored = await services.db
    .selectFrom('session')
    .select('projectId')
    .where('id', '=', id)
    .executeTakeFirst();
  const scope = onlooker.scopes.find(({ projectId }) => projectId === stored?.projectId);
  if (!scope) throw new ApiError('not_found');
  await writeProject(services, scope.projectId, async (write) => {
    const { flags, status, mayReview } = await viewSession(write.trx, onlooker, id);
    if (mayReview && status === 'sent' && flags.length > 0) throw new ApiError('session_flagged');
    await decide(write, { userId: onlooker.userId, scope }, id, { decision: 'approve', revision });
  });
}

export const reviewHandlers = {
  reviewSession: ({ user, scope, session, body }, services) =>
    writeProject(services, scope.projectId, async (write) => {
      await decide(write, { userId: user.id, scope }, session.id, body);
      return viewSession(write.trx, { userId: user.id, scopes: [scope] }, session.id);
    }),

  reverseSession: ({ user, scope, session, body }, services) =>
    writeProject(services, scope.projectId, async (write) => {
      await reverse(write, { userId: user.id, scope }, session.id, body.note);
      return viewSession(write.trx, { userId: user.id, scopes: [scope] }, session.id);
    }),

  async approveSessions({ user, body }, services) {
    const onlooker = { userId: user.id, scopes: await scopesOf(services.db, user) };
    const approved: string[] = [];
    const refused: { id: string; code: string }[] = [];
    for (const { id, revision } of body.sessions) {
      try {
        await approveUnflagged(services, onlooker, id, revision);
        approved.push(id);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        refused.push({ id, code: error.code });
      }
    }
    return { approved, refused };
  },
} satisfies Partial<Handlers>;
