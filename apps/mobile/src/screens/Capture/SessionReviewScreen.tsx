import { LIMITS } from '@progress/domain';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { PhotoNotices } from '@/components/camera/PhotoNotices';
import { DraftGoneCard } from '@/components/capture/DraftGoneCard';
import { placeTitle } from '@/components/project/placeTitle';
import { ReviewEntryCard, type ReviewRow } from '@/components/review/ReviewEntryCard';
import { ReviewTotalsCard } from '@/components/review/ReviewTotalsCard';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { StepFrame } from '@/components/shared/StepFrame';
import { Unread } from '@/components/shared/Unread';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import { acceptsCapture } from '@/repositories/budgetRepository';
import { readSessionPlace } from '@/repositories/captureRepository';
import { finishObstacle, leftOutEvidence, reviewDraft } from '@/repositories/finishRepository';
import { isUnderWay, usePhotoIntakeStore } from '@/store/photoIntakeStore';
import { listPadding, spacing, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';
import { useFlowExit } from './useFlowExit';

export function SessionReviewScreen({ navigation, route }: ScreenProps<'SessionReview'>) {
  const t = useText();
  const { sessionId } = route.params;
  const { data: review, failed } = useLocalQuery(['projects', 'entries'], reviewDraft, sessionId);
  const { data: place } = useLocalQuery(['projects'], readSessionPlace, sessionId);
  const incoming = usePhotoIntakeStore((state) => state.incoming).filter(
    (photo) => photo.sessionId === sessionId,
  );
  const { busy, finish, discard } = useFlowExit();
  if (!review || !place) {
    return (
      <StepFrame step={4} title={t('finish.title')}>
        {review === null && !busy ? <DraftGoneCard /> : <Unread failed={failed} />}
      </StepFrame>
    );
  }

  const { project, property } = place;
  const held = incoming.filter(({ state }) => state === 'held');
  const obstacle = incoming.some(isUnderWay) ? 'photos' : finishObstacle(review);
  const rows: ReviewRow[] = [
    ...review.flagged,
    ...leftOutEvidence(review).map((entry) => ({ entry })),
    ...review.changed,
  ];
  const hasOtherHouses = project.type === 'housing' && property && project.propertyCount > 1;

  function keepCapturing() {
    if (navigation.getState().routes.some(({ name }) => name === 'Capture')) navigation.goBack();
    else navigation.replace('LocationCheck', { projectId: project.id, sessionId });
  }

  return (
    <StepFrame
      step={4}
      scroll={false}
      title={t('finish.title')}
      subtitle={[placeTitle(t, place), project.name].filter(Boolean).join(' · ')}
      footer={
        <>
          {obstacle && (
            <AppText
              variant="caption"
              tone="muted"
              center
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              aria-live="polite"
            >
              {t(`finish.obstacle.${obstacle}`, { limit: LIMITS.entriesPerSession })}
            </AppText>
          )}
          <PillButton
            label={t('finish.finish')}
            busy={busy}
            disabled={obstacle !== null}
            onPress={() => void finish(review)}
          />
        </>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <ReviewEntryCard row={item} project={project} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        ListHeaderComponent={
          <View style={styles.stack}>
            <PhotoNotices sessionId={sessionId} />
            {held.length > 0 && (
              <PillButton
                compact
                kind="danger"
                label={t('camera.giveUp', { count: held.length })}
                onPress={() => held.forEach((photo) => photo.dismiss())}
              />
            )}
            <ReviewTotalsCard review={review} whole={property ?? project} />
            {hasOtherHouses && !obstacle && acceptsCapture(project) && (
              <ListCard
                icon="copy"
                title={t('finish.lots.title')}
                trailing={<Icon name="chevron-right" />}
                onPress={() => navigation.navigate('ApplyToLots', { sessionId })}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.stack, styles.last]}>
            {acceptsCapture(project) && (
              <PillButton kind="quiet" icon="edit-2" label={t('finish.edit')} onPress={keepCapturing} />
            )}
            <PillButton
              kind="danger"
              label={t('finish.discard')}
              onPress={() => void discard(review.session)}
            />
          </View>
        }
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md }, last: { paddingTop: spacing.lg } });
