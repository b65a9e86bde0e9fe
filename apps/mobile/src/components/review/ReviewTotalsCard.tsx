import { budgetProgress } from '@progress/domain';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/DetailRow';
import { ThinBar } from '@/components/shared/ThinBar';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { DraftReview } from '@/repositories/finishRepository';

interface Props {
  review: DraftReview;
  /** The property, or else the project, whose progress the session moves. */
  whole: { totalBudget: number; executedAmount: number };
}

export function ReviewTotalsCard({ review: { changed, project }, whole }: Props) {
  const t = useText();
  const format = useFormat();
  const executed = changed.reduce((total, { executedAmount }) => total + executedAmount, 0);
  const photoCount = changed.reduce((total, { entry }) => total + entry.photos.length, 0);
  const before = budgetProgress(whole.executedAmount, whole.totalBudget);
  const after = budgetProgress(whole.executedAmount + executed, whole.totalBudget);
  return (
    <Card>
      <View accessible>
        <AppText tone="muted">{t('finish.executed')}</AppText>
        <AppText variant="heading" maxFontSizeMultiplier={1}>
          {format.money(executed, project.currency)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('finish.estimate')}
        </AppText>
      </View>
      <ThinBar progress={before} pending={after} />
      <DetailRow
        label={t('finish.progress')}
        value={`${format.percent(before, 1)} → ${format.percent(after, 1)}`}
      />
      <DetailRow label={t('finish.itemsChanged')} value={format.quantity(changed.length)} />
      <DetailRow label={t('finish.photos')} value={format.quantity(photoCount)} />
    </Card>
  );
}
