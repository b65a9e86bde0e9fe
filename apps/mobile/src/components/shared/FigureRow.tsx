import { Pressable, StyleSheet, View } from 'react-native';
import { pressedLook, spacing, TOUCH_TARGET, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  figure: string;
  onPress: () => void;
}

/** A row inside a card, with a figure at its end. */
export function FigureRow({ icon, tone, title, detail, figure, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={[title, figure, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedLook]}
    >
      <IconWell icon={icon} tone={tone} size={34} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="title" style={styles.figure}>
            {figure}
          </AppText>
        </View>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
});
