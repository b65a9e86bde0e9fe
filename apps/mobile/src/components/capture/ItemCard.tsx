import { useNavigation } from '@react-navigation/native';
import { overlapsPending, remainingValue } from '@progress/domain';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EntryPhotos } from '@/components/camera/EntryPhotos';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import type { LocalApprovedPhoto, LocalProject } from '@/db/schema';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import type { WholeEntry } from '@/repositories/sessionRepository';
import { enterInput, useDraftStore } from '@/store/draftStore';
import { useSiteStore } from '@/store/siteStore';
import { colors, spacing } from '@/theme/tokens';
import { DoneToggle } from './DoneToggle';
import { fieldsOf } from './draftFields';
import { ItemSummary } from './ItemSummary';
import { OverlapWarning } from './OverlapWarning';
import { PercentSlider } from './PercentSlider';
import { ValueField } from './ValueField';

interface Props {
  sessionId: string;
  project: LocalProject;
  item: LocalItem;
  entry: WholeEntry | undefined;
  lastApproved: LocalApprovedPhoto | undefined;
  onNote: (item: LocalItem) => void;
}

/** It follows only its own item's input, so a keystroke redraws no other card. */
export const ItemCard = memo(function ItemCard({
  sessionId,
  project,
  item,
  entry,
  lastApproved,
  onNote,
}: Props) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const input = useDraftStore((draft) => draft.inputs[item.id]);
  const locked = useSiteStore((site) => site.lock !== null);
  const isLargeText = useWindowDimensions().fontScale > 1.15;
  const photos = entry?.photos ?? [];
  const { underWay, openGallery } = usePhotoIntake({ sessionId, item, fence: project }, photos.length);

  const { text, note, typed, outdated } = fieldsOf(item, entry, input);
  const change = typed.kind === 'change' ? typed : null;
  const onChange = (next: string) => enterInput(sessionId, item, { text: next });
  // The buttons are not drawn again for a keystroke, nor when the list reuses the card for another item.
  const openNote = useSteadyCallback(() => onNote(item));
  const pickPhotos = useSteadyCallback(openGallery);
  const openCamera = useSteadyCallback(() => navigation.navigate('Camera', { sessionId, itemId: item.id }));
  const field = { item, text, typed, locked, onChange };
  const takesInput = remainingValue(item) > 0 || Boolean(entry ?? input);

  return (
    <View role="group" aria-label={item.description} style={styles.slot}>
      <Card style={[styles.card, change && styles.changed]}>
        <ItemSummary item={item} value={change?.value ?? 0} lastApproved={lastApproved} />
        {takesInput && (
          <>
            {outdated && <Banner tone="warning" message={t(`capture.outdated.${outdated}`)} />}
            {item.mode === 'binary' ? (
              <DoneToggle
                done={text === '1'}
                locked={locked}
                onChange={(done) => onChange(done ? '1' : '')}
              />
            ) : (
              <ValueField {...field} />
            )}
            {item.mode === 'percent' && <PercentSlider key={item.id} {...field} />}
            {change && overlapsPending(item, change.value) && <OverlapWarning mode={item.mode} />}
            <View style={styles.actions}>
              <View style={isLargeText ? styles.outcomeAbove : styles.outcome} aria-live="polite">
                {change && (
                  <>
                    <AppText variant="title">{format.money(change.executedAmount, project.currency)}</AppText>
                    {item.mode === 'units' && (
                      <AppText variant="caption" tone="muted">
                        {t('capture.reaches', {
                          value: format.itemValue(item, change.value),
                          progress: format.percent(change.progressAfter),
                        })}
                      </AppText>
                    )}
                  </>
                )}
              </View>
              <RoundButton
                icon="edit-3"
                kind="tinted"
                label={note ? t('capture.editNote') : t('capture.addNote')}
                disabled={locked}
                onPress={openNote}
              />
              <RoundButton
                icon="image"
                kind="tinted"
                label={t('camera.gallery')}
                disabled={locked}
                onPress={pickPhotos}
              />
              <RoundButton
                icon="camera"
                kind={change && photos.length === 0 ? 'dark' : 'tinted'}
                label={t('camera.open')}
                disabled={locked}
                onPress={openCamera}
              />
            </View>
            {note !== '' && (
              <AppText tone="muted" numberOfLines={3}>
                {note}
              </AppText>
            )}
            <EntryPhotos
              key={entry?.id}
              title={item.description}
              fence={project}
              photos={photos}
              underWay={underWay}
            />
          </>
        )}
      </Card>
    </View>
  );
});

const BORDER = 2;

const styles = StyleSheet.create({
  slot: { paddingBottom: spacing.md },
  card: { padding: spacing.lg - BORDER, borderWidth: BORDER, borderColor: colors.surface },
  changed: { borderColor: colors.indigo },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
  },
  outcome: { flex: 1 },
  outcomeAbove: { width: '100%' },
});
