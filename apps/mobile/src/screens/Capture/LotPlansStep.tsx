import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { LotPlanCard } from '@/components/review/LotPlanCard';
import { Banner } from '@/components/shared/Banner';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import type { HeaderProps } from '@/components/shared/ScreenHeader';
import { StepFrame } from '@/components/shared/StepFrame';
import { Unread } from '@/components/shared/Unread';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import type { DraftReview } from '@/repositories/finishRepository';
import { planLotCopies } from '@/repositories/lotCopyRepository';
import { showNotice } from '@/store/feedbackStore';
import { applyToLots } from '@/store/sessionActions';
import { siteTracker, useSiteStore } from '@/store/siteStore';
import { listPadding } from '@/theme/tokens';
import { useFlowExit } from './useFlowExit';

interface Props extends HeaderProps {
  review: DraftReview;
  lotIds: string[];
}

/** What each chosen house would get, before anything is written. */
export function LotPlansStep({ review, lotIds, ...header }: Props) {
  const t = useText();
  const navigation = useNavigation();
  const sessionId = review.session.id;
  const { data: plans, failed } = useLocalQuery(['projects'], planLotCopies, sessionId, lotIds);
  const onSite = useSiteStore((site) => site.lock === null && site.fix?.verdict === 'pass');
  const { busy, finish } = useFlowExit();
  const count = plans?.filter(({ values }) => values.length > 0).length ?? 0;

  async function copy() {
    const fix = siteTracker()?.currentPass;
    if (fix) return applyToLots(sessionId, lotIds, fix);
    showNotice(t('finish.lots.needsFix'));
    return null;
  }

  async function keepAsDrafts() {
    const draftIds = await copy();
    if (!draftIds?.length) return;
    showNotice(t('finish.lots.saved', { count: draftIds.length }));
    navigation.goBack();
  }

  function footer() {
    if (!plans) return null;
    if (count === 0) return <Banner tone="warning" message={t('finish.lots.nothing')} />;
    if (!onSite) return <Banner tone="warning" icon="map-pin" message={t('finish.lots.needsFix')} />;
    return (
      <>
        <PillButton
          label={t('finish.lots.finishAll', { count: count + 1 })}
          busy={busy}
          onPress={() => void finish(review, copy)}
        />
        <PillButton
          compact
          kind="quiet"
          label={t('finish.lots.keepDrafts')}
          disabled={busy}
          onPress={() => void keepAsDrafts()}
        />
      </>
    );
  }

  return (
    <StepFrame step={4} scroll={false} {...header} footer={footer()}>
      {plans ? (
        <FlashList
          data={plans}
          keyExtractor={({ lot }) => lot.id}
          renderItem={({ item }) => <LotPlanCard plan={item} currency={review.project.currency} />}
          contentContainerStyle={listPadding}
          ListHeaderComponent={
            <ListCard
              icon="home"
              title={review.session.propertyCode ?? ''}
              details={[t('finish.lots.source')]}
            />
          }
        />
      ) : (
        <Unread failed={failed} />
      )}
    </StepFrame>
  );
}
