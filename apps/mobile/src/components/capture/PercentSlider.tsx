import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n/useText';
import { colors, spacing, TOUCH_TARGET } from '@/theme/tokens';
import type { ValueProps } from './ValueField';

export function PercentSlider({ item, typed, locked, onChange }: ValueProps) {
  const t = useText();
  const percent = typed.kind === 'change' ? typed.value : item.approvedValue;
  // Handing a native slider its own steps back during a drag makes the thumb jump.
  const [draggedFrom, setDraggedFrom] = useState<number | null>(null);
  return (
    <Slider
      accessibilityLabel={t('capture.percentSlider')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      minimumValue={0}
      maximumValue={100}
      lowerLimit={item.approvedValue}
      step={1}
      value={draggedFrom ?? percent}
      disabled={locked}
      onSlidingStart={() => setDraggedFrom(percent)}
      onSlidingComplete={() => setDraggedFrom(null)}
      onValueChange={(next) =>
        next !== percent && onChange(next > item.approvedValue ? String(Math.round(next)) : '')
      }
      thumbSize={28}
      thumbTintColor={locked ? colors.fieldLine : colors.ink}
      minimumTrackTintColor={locked ? colors.fieldLine : colors.ink}
      maximumTrackTintColor={colors.fieldLine}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET, marginVertical: -spacing.sm } });
