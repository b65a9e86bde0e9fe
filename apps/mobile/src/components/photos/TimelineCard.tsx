import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { colors, pressedLook, spacing, TOUCH_TARGET } from '@/theme/tokens';
import { PhotoGrid } from './PhotoGrid';
import type { CaptionedPhoto } from './useCaptionedPhotos';

interface Props {
  /** The photos of one item in one session. */
  photos: [CaptionedPhoto, ...CaptionedPhoto[]];
  onOpen: (photoId: string) => void;
}

export function TimelineCard({ photos, onOpen }: Props) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const [{ projectId, itemId, description, propertyCode, progressAfter, note }] = photos;
  const reached = t('items.reached', { percent: format.percent(progressAfter) });
  return (
    <Card style={styles.card}>
      <PhotoGrid roomy photos={photos} onOpen={onOpen} />
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ItemHistory', { projectId, itemId })}
        style={({ pressed }) => [styles.link, pressed && pressedLook]}
      >
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {description}
          </AppText>
          <AppText variant="caption" tone="muted">
            {[propertyCode, reached].filter(Boolean).join(' · ')}
          </AppText>
          {note !== '' && <AppText numberOfLines={3}>{note}</AppText>}
        </View>
        <Icon name="chevron-right" color={colors.muted} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.md, padding: spacing.sm },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
});
