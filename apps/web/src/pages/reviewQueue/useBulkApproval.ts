import { ApiError, isErrorBody, type ListedSession } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { announce } from '../../components/announce';
import { useText } from '../../i18n';

export interface Refusal {
  session: ListedSession;
  error: unknown;
}

export const isBulkApprovable = (session: ListedSession): boolean =>
  session.status === 'sent' && session.mayReview && session.flags.length === 0;

async function approveBatch(batch: ListedSession[]): Promise<Refusal[]> {
  const sessions = batch.map(({ id, revision }) => ({ id, revision }));
  const { refused } = await callRoute('approveSessions', { body: { sessions } });
  return batch.flatMap((session) => {
    const refusal = refused.find(({ id }) => id === session.id);
    return refusal ? { session, error: new ApiError(isErrorBody(refusal) ? refusal.code : 'internal') } : [];
  });
}

async function approveInBatches(sessions: ListedSession[]) {
  const refusals: Refusal[] = [];
  for (let start = 0; start < sessions.length; start += LIMITS.sessionsPerRequest) {
    const batch = sessions.slice(start, start + LIMITS.sessionsPerRequest);
    // A request that fails must not hide what the earlier ones approved.
    refusals.push(
      ...(await approveBatch(batch).catch((error: unknown) => batch.map((session) => ({ session, error })))),
    );
  }
  return { approvedCount: sessions.length - refusals.length, refusals };
}

export function useBulkApproval() {
  const t = useText();
  return useWrite(approveInBatches, {
    onSuccess: ({ approvedCount: count }) => count > 0 && announce(t('review.bulk.approved', { count })),
  });
}
export type BulkApproval = ReturnType<typeof useBulkApproval>;
