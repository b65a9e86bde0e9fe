import { ApiError, type ReviewDecision } from '@progress/api';
import { canBecome, mayReviewSession } from '@progress/domain';
import type { SessionRow } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import type { ProjectWrite } from '../projects/projectLock';
import { approve } from './approval';
import { undoApproval } from './reversal';

export interface Reviewer {
  userId: string;
  scope: ProjectScope;
}

/** Read under the project's lock, since another reviewer or a retry may have got there first. */
async function sessionToDecide(
  { trx, project }: ProjectWrite,
  { userId, scope }: Reviewer,
  sessionId: string,
) {
  const session = await trx
    .selectFrom('session')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  if (!mayReviewSession(scope.access, userId, session, { allowSelfReview: project.allowSelfReview === 1 })) {
    throw new ApiError(session.userId === userId ? 'own_session' : 'forbidden');
  }
  if (project.archived) throw new ApiError('project_archived');
  return session;
}

async function record(
  write: ProjectWrite,
  reviewer: Reviewer,
  sessionId: string,
  outcome: Partial<SessionRow>,
) {
  await write.trx
    .updateTable('session')
    .set({ ...outcome, reviewedAt: write.at, reviewerId: reviewer.userId, version: write.project.version })
    .where('id', '=', sessionId)
    .execute();
}

async function reject(
  write: ProjectWrite,
  reviewer: Reviewer,
  session: SessionRow,
  reviewNote: string | null,
) {
  await write.trx
    .updateTable('entry')
    .set({ status: 'rejected', approvedValue: null, approvedVersion: null, executedAmount: 0 })
    .where('sessionId', '=', session.id)
    .execute();
  const reversed = Number(session.status === 'approved');
  await record(write, reviewer, session.id, {
    status: 'rejected',
    reviewNote,
    reversed,
    lowered: 0,
    executedAmount: 0,
  });
}

export async function decide(
  write: ProjectWrite,
  reviewer: Reviewer,
  sessionId: string,
  review: ReviewDecision,
) {
  const session = await sessionToDecide(write, reviewer, sessionId);
  if (!canBecome(session.status, 'approved')) throw new ApiError('session_reviewed');
  if (session.revision !== review.revision) throw new ApiError('stale_revision');
  const note = review.note || null;
  if (review.decision === 'reject') return reject(write, reviewer, session, note);
  const figures = await approve(write, { actorId: reviewer.userId, note }, session, review.values);
  await record(write, reviewer, sessionId, { status: 'approved', reviewNote: note, ...figures });
}

export async function reverse(write: ProjectWrite, reviewer: Reviewer, sessionId: string, note: string) {
  const session = await sessionToDecide(write, reviewer, sessionId);
  if (session.status !== 'approved') throw new ApiError('session_not_approved');
  await undoApproval(write, { actorId: reviewer.userId, note }, session);
  await reject(write, reviewer, session, note);
}
