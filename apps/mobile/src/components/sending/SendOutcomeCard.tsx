import { AppText } from '@/components/shared/AppText';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { problemText } from '@/i18n/problemText';
import { useText } from '@/i18n/useText';
import { stopsTheRest } from '@/sync/problems';
import type { Problem } from '@/types/problem';

/** `outcomes` has one for each session: null where it was sent. */
export function SendOutcomeCard({ outcomes }: { outcomes: (Problem | null)[] }) {
  const t = useText();
  const count = outcomes.length;
  const problems = outcomes.filter((problem) => problem !== null);
  const sent = count - problems.length;
  if (sent === count) {
    return (
      <EmptyCard
        icon="check"
        tone="success"
        title={t('sending.sent', { count })}
        message={t('sending.sentHint')}
      />
    );
  }
  if (sent === 0 && problems.every(({ code }) => code === 'offline')) {
    return (
      <EmptyCard icon="cloud-off" title={t('sending.saved')} message={t('sending.offline', { count })} />
    );
  }

  // Among several sessions, a refusal is told on the card of the one that it concerns.
  const told = count === 1 ? problems[0] : problems.find(stopsTheRest);
  return (
    <EmptyCard
      icon="alert-triangle"
      tone="warning"
      title={sent === 0 ? t('sending.notSent') : t('sending.partlySent', { sent, count })}
      message={told ? problemText(t, told) : t('sending.kept')}
    >
      {told && (
        <AppText variant="caption" tone="muted" center>
          {t('sending.kept')}
        </AppText>
      )}
    </EmptyCard>
  );
}
