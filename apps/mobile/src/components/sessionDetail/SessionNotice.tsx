import { Banner } from '@/components/shared/Banner';
import { problemText } from '@/i18n/problemText';
import { useText } from '@/i18n/useText';
import type { WholeSession } from '@/repositories/sessionRepository';

/** The reviewer's words, or what keeps the session from being sent. */
export function SessionNotice({ session }: { session: WholeSession }) {
  const t = useText();
  const { status, problem, reviewNote } = session;
  const note = reviewNote || t('sessionDetail.noReason');

  if (status === 'rejected') {
    const title = session.reversed ? t('sessionDetail.reversedBecause') : t('sessionDetail.rejectedBecause');
    return <Banner tone="danger" title={title} message={note} />;
  }
  if (status === 'approved') {
    if (session.lowered)
      return <Banner tone="warning" title={t('sessionDetail.loweredBecause')} message={note} />;
    return reviewNote ? (
      <Banner tone="success" title={t('sessionDetail.reviewerNote')} message={note} />
    ) : null;
  }
  if (session.entries.some((entry) => entry.outdated))
    return <Banner tone="warning" message={t('problems.entries_outdated')} />;
  if (status !== 'ready' || !problem) return null;
  if (problem.code === 'offline')
    return <Banner tone="info" icon="cloud-off" message={t('sending.offline', { count: 1 })} />;
  return <Banner tone="warning" message={problemText(t, problem)} />;
}
