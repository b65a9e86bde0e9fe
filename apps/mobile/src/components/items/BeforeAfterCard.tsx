import { StyleSheet, View } from 'react-native';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { AppText } from '@/components/shared/AppText';
import { SectionCard } from '@/components/shared/SectionCard';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { spacing } from '@/theme/tokens';
import type { ItemStep } from '@/types/itemStep';

interface Props {
  /** Newest first. */
  steps: readonly ItemStep[];
  onOpen: (photoId: string) => void;
}

/** The item's first photo beside its latest. Rejected work is no part of the comparison. */
export function BeforeAfterCard({ steps, onOpen }: Props) {
  const t = useText();
  const format = useFormat();
  const pictured = steps.filter((step) => step.status !== 'rejected' && step.photos.length > 0);
  const before = pictured.at(-1)?.photos[0];
  const after = pictured[0]?.photos.at(-1);
  if (!before || !after || before === after) return null;
  const sides = [
    { photo: before, name: t('items.before') },
    { photo: after, name: t('items.after') },
  ];
  return (
    <SectionCard title={t('items.beforeAndAfter')}>
      <View style={styles.pair}>
        {sides.map(({ photo, name }) => (
          <View key={photo.id} style={styles.side}>
            <PhotoThumb photo={photo} label={name} onPress={() => onOpen(photo.id)} style={styles.photo} />
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption" tone="muted">
              {format.date(photo.takenAt)}
            </AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  side: { flex: 1 },
  photo: { aspectRatio: 4 / 5, marginBottom: spacing.sm },
});
