import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { DraftGoneCard } from '@/components/capture/DraftGoneCard';
import { PropertyBrowser } from '@/components/properties/PropertyBrowser';
import { AppText } from '@/components/shared/AppText';
import { PillButton } from '@/components/shared/PillButton';
import { StepFrame } from '@/components/shared/StepFrame';
import { Unread } from '@/components/shared/Unread';
import type { LocalProperty } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSiteWatch } from '@/hooks/useSiteWatch';
import { useText } from '@/i18n/useText';
import { listDraftProperties } from '@/repositories/captureRepository';
import { reviewDraft } from '@/repositories/finishRepository';
import type { ScreenProps } from '@/types/routes';
import { LotPlansStep } from './LotPlansStep';

export function ApplyToLotsScreen({ route }: ScreenProps<'ApplyToLots'>) {
  const t = useText();
  const { data: review, failed } = useLocalQuery(['projects'], reviewDraft, route.params.sessionId);
  const { data: draftPropertyIds } = useLocalQuery([], listDraftProperties, review?.project.id ?? '');
  const [lotIds, setLotIds] = useState<string[]>([]);
  const [checking, setChecking] = useState(false);
  useSiteWatch(review?.project);
  const sourceId = review?.session.propertyId;
  const isOther = useCallback((lot: LocalProperty) => lot.id !== sourceId, [sourceId]);

  // Android's back button returns to the ticked lots, as the arrow does.
  useEffect(() => {
    if (!checking || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setChecking(false);
      return true;
    });
    return () => back.remove();
  }, [checking]);

  const header = {
    title: t('finish.lots.title'),
    subtitle: review ? t('finish.lots.from', { code: review.session.propertyCode ?? '' }) : undefined,
  };
  if (!review) {
    return (
      <StepFrame step={4} {...header}>
        {review === null ? <DraftGoneCard /> : <Unread failed={failed} />}
      </StepFrame>
    );
  }
  if (checking)
    return <LotPlansStep {...header} back={() => setChecking(false)} review={review} lotIds={lotIds} />;

  const tick = (id: string | null) =>
    id && setLotIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const count = lotIds.length;
  return (
    <StepFrame
      step={4}
      scroll={false}
      {...header}
      footer={
        <PillButton
          label={count > 0 ? t('finish.lots.next', { count }) : t('finish.lots.choose')}
          disabled={count === 0}
          onPress={() => setChecking(true)}
        />
      }
    >
      <PropertyBrowser
        project={review.project}
        only={isOther}
        selectedIds={lotIds}
        draftPropertyIds={draftPropertyIds}
        onChoose={tick}
        header={<AppText tone="muted">{t('finish.lots.hint')}</AppText>}
      />
    </StepFrame>
  );
}
