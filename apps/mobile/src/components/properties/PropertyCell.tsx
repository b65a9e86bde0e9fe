import { displayPercent } from '@progress/domain';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { colors, pressedLook, radii, spacing, tones } from '@/theme/tokens';
import { usePropertyFacts, type PropertyChoice } from './usePropertyFacts';

/** A lot in the grid. It fills with its progress, and says the same in figures and with an icon. */
export const PropertyCell = memo(function PropertyCell(choice: PropertyChoice) {
  const { property, selected, hasDraft } = choice;
  const { tone, icon, state, progress, percent, pressable } = usePropertyFacts(choice);
  const color = selected ? colors.onInk : tones[tone].text;
  const stateMark = (state === 'stalled' || state === 'complete') && icon;
  const mark = selected ? 'check-square' : (hasDraft && 'edit-3') || stateMark;
  return (
    <Pressable
      {...pressable}
      style={({ pressed }) => [
        styles.cell,
        state !== 'notStarted' && { borderColor: `${color}55` },
        selected && styles.selected,
        pressed && pressedLook,
      ]}
    >
      <View style={[styles.level, { height: `${displayPercent(progress)}%`, backgroundColor: color }]} />
      <AppText
        variant="title"
        tone={selected ? 'inverse' : undefined}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {property.code}
      </AppText>
      <View style={styles.figures}>
        {mark && <Icon name={mark} size={13} color={color} />}
        <AppText variant="caption" style={{ color }}>
          {percent}
        </AppText>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.ink },
  level: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0.18 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
