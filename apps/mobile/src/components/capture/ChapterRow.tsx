import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useText } from '@/i18n/useText';
import { colors, pressedLook, spacing, TOUCH_TARGET, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import type { ChapterHeading } from './itemRows';

const DEEPEST_INDENT = 3;

interface Props {
  chapter: ChapterHeading;
  onFold: (key: string) => void;
}

export const ChapterRow = memo(function ChapterRow({ chapter, onFold }: Props) {
  const t = useText();
  const { key, title, depth, itemCount, folded } = chapter;
  const indent = { paddingLeft: Math.min(depth, DEEPEST_INDENT) * spacing.md };
  return (
    <Pressable
      role="button"
      aria-expanded={!folded}
      onPress={() => onFold(key)}
      style={({ pressed }) => [styles.row, indent, pressed && pressedLook]}
    >
      <Icon
        name={folded ? 'chevron-right' : 'chevron-down'}
        size={18}
        color={depth === 0 ? colors.ink : colors.muted}
      />
      <AppText
        variant="title"
        tone={depth === 0 ? undefined : 'muted'}
        numberOfLines={2}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={[styles.title, depth === 0 && styles.outermost]}
      >
        {title}
      </AppText>
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {t('capture.itemCount', { count: itemCount })}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  outermost: { fontSize: 17, fontWeight: '700' },
});
