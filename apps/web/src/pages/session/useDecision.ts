import { ApiError, type ReviewDecision, type StoredSession } from '@progress/api';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { callRoute } from '../../api/callRoute';
import { useWrite } from '../../api/hooks';
import { announce } from '../../components/announce';
import { useFormat, useText } from '../../i18n';

/** The decisions that the capturer is owed a reason for. */
export type ReasonedDecision = 'lower' | 'reject' | 'reverse';
type Decision = Omit<ReviewDecision, 'revision'> | { decision: 'reverse'; note: string };

export function useDecision(session: StoredSession) {
  const t = useText();
  const format = useFormat();
  const cache = useQueryClient();
  const [asking, setAsking] = useState<ReasonedDecision | null>(null);
  const params = { sessionId: session.id };

  const write = useWrite(
    (body: Decision) =>
      body.decision === 'reverse'
        ? callRoute('reverseSession', { params, body: { note: body.note } })
        : callRoute('reviewSession', { params, body: { ...body, revision: session.revision } }),
    {
      onSuccess: (decided, { decision }) => {
        cache.setQueryData(['getSession', { params }], decided);
        setAsking(null);
        announce(
          t(`review.decide.done.${decision}`, {
            amount: format.money(decided.executedAmount, decided.currency),
          }),
        );
      },
      // A conflict means that the page is behind: show how things stand, and leave the choice to the reviewer.
      onError: (error) => {
        if (!(error instanceof ApiError && error.status === 409)) return;
        setAsking(null);
        void cache.invalidateQueries();
      },
    },
  );

  function ask(decision: ReasonedDecision | null) {
    write.reset();
    setAsking(decision);
  }
  return { write, asking, ask };
}
