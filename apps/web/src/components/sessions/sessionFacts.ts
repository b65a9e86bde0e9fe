import type { SessionSummary } from '@progress/api';
import type { Translate } from '../../i18n/translate';
import { dotted } from '../labels';

export const sessionTitle = (session: SessionSummary): string =>
  dotted(session.projectName, session.propertyCode);

/** What it executed once approved, and otherwise what it claimed. */
export const sessionAmount = (session: SessionSummary): number =>
  session.status === 'approved' ? session.executedAmount : session.sentAmount;

/** Who decided and when. Null while it waits. */
export function describeDecision(
  { status, reversed, reviewedAt, reviewerName }: SessionSummary,
  t: Translate,
) {
  if (status === 'sent' || !reviewedAt || !reviewerName) return null;
  return {
    label: t(`review.decidedBy.${reversed ? 'reversed' : status}`, { name: reviewerName }),
    at: reviewedAt,
  };
}
