import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { ThinBar } from '@/components/shared/ThinBar';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { sendFraction, type SendJob } from '@/store/sendStore';
import { spacing } from '@/theme/tokens';

export function SendUnderWayCard({ jobs }: { jobs: SendJob[] }) {
  const t = useText();
  const format = useFormat();
  const fraction = sendFraction(jobs);
  const current = jobs.find(({ phase }) => phase === 'sending');
  const number = jobs.filter(({ phase }) => phase === 'ended').length + 1;

  function activity() {
    if (!current) return t('sending.waiting');
    if (!current.photo) return t('sending.record');
    return t('sending.photo', {
      number: current.photo.number,
      count: current.photo.count,
      item: current.photo.description,
    });
  }

  return (
    <EmptyCard icon="upload-cloud" title={t('sending.underWay')} message={t('sending.carryOn')}>
      <View style={styles.progress}>
        <View style={styles.figures}>
          <AppText variant="figure">{format.percent(fraction)}</AppText>
          {jobs.length > 1 && (
            <AppText tone="muted">{t('sending.session', { number, count: jobs.length })}</AppText>
          )}
        </View>
        <ThinBar progress={fraction} label={t('sending.progress')} />
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {activity()}
        </AppText>
      </View>
    </EmptyCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
