import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { PhotoNotices } from '@/components/camera/PhotoNotices';
import { CaptureFooter } from '@/components/capture/CaptureFooter';
import { DraftGoneCard } from '@/components/capture/DraftGoneCard';
import { SearchableItems } from '@/components/capture/SearchableItems';
import { LockBanner } from '@/components/location/LockBanner';
import { SiteIndicator } from '@/components/location/SiteIndicator';
import { placeTitle } from '@/components/project/placeTitle';
import { Banner } from '@/components/shared/Banner';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { StepFrame } from '@/components/shared/StepFrame';
import { Unread } from '@/components/shared/Unread';
import { useText } from '@/i18n/useText';
import { saveInputs } from '@/store/draftStore';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/routes';
import { useOpenDraft } from './useOpenDraft';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const t = useText();
  const { sessionId } = route.params;
  const { sheet, contents, isGone, saveFailed, failed } = useOpenDraft(sessionId);
  if (!sheet || !contents || isGone) {
    return (
      <StepFrame step={3} scroll={isGone} title={sheet?.project.name ?? t('common.loading')}>
        {isGone ? <DraftGoneCard /> : <Unread failed={failed} />}
      </StepFrame>
    );
  }

  async function review() {
    Keyboard.dismiss();
    if (await saveInputs()) navigation.navigate('SessionReview', { sessionId });
  }

  const { project, items } = sheet;
  const place = placeTitle(t, sheet);
  return (
    <StepFrame
      step={3}
      scroll={items.length === 0}
      title={place ?? project.name}
      subtitle={place ? sheet.property?.description || project.name : undefined}
      actions={<SiteIndicator fence={project} />}
      belowHeader={
        <ScrollView style={styles.pinned} contentContainerStyle={styles.notices}>
          {saveFailed && (
            <Banner
              tone="danger"
              message={t('capture.saveFailed')}
              action={{ label: t('common.retry'), onPress: () => void saveInputs() }}
            />
          )}
          <LockBanner />
          <PhotoNotices sessionId={sessionId} />
          <View />
        </ScrollView>
      }
      footer={
        <CaptureFooter contents={contents} currency={project.currency} onReview={() => void review()} />
      }
    >
      {items.length > 0 ? (
        <SearchableItems sheet={sheet} contents={contents} />
      ) : (
        <EmptyCard icon="list" title={t('capture.noItems')} message={t('capture.noItemsHint')} />
      )}
    </StepFrame>
  );
}

// An empty view closes the notices, so that their gap also follows the last one and takes no room without any.
const styles = StyleSheet.create({
  pinned: { flexGrow: 0, maxHeight: '40%' },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
