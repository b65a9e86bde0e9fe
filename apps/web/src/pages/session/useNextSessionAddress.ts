import type { StoredSession } from '@progress/api';
import { useLocation } from 'react-router';
import { useQueue } from '../../components/sessions/useQueue';

/** The next session that the reviewer can decide, under the queue's filters. After the last comes the oldest. */
export function useNextSessionAddress(current: StoredSession): string | null {
  const { search } = useLocation();
  const { data: sessions = [] } = useQueue().sessions;
  const waiting = sessions.filter(
    ({ id, status, mayReview }) => id !== current.id && status === 'sent' && mayReview,
  );
  const next = waiting.find(({ sentAt }) => sentAt > current.sentAt) ?? waiting[0];
  return next ? `/sessions/${next.id}${search}` : null;
}
