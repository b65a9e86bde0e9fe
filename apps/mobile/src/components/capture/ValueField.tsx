import { mayBeUnfinished, remainingValue, type TypedValue } from '@progress/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { TextField } from '@/components/shared/TextField';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { colors, pressedLook, radii, spacing, TIGHT_TEXT_SCALE } from '@/theme/tokens';

const LONGEST_TEXT = 20;

export interface ValueProps {
  item: LocalItem;
  text: string;
  typed: TypedValue;
  locked: boolean;
  onChange: (text: string) => void;
}

/** The field of a percentage, which states a level, or of units, which add to what is approved. */
export function ValueField({ item, text, typed, locked, onChange }: ValueProps) {
  const t = useText();
  const format = useFormat();
  const refusalText = useRefusalText();
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  // The list reuses cards, and the keyboard must never pass to another item's field.
  useLayoutEffect(() => input.current?.blur(), [item.id]);
  const byUnits = item.mode === 'units';
  const highest = byUnits ? remainingValue(item) : 100;
  const refusal =
    typed.kind === 'refused' && !(focused && mayBeUnfinished(text, typed.refusal)) && typed.refusal;

  return (
    <TextField
      ref={input}
      label={
        byUnits
          ? t('capture.unitsLeft', { left: format.quantity(highest, item.unit) })
          : t('capture.percentField')
      }
      aria-label={byUnits ? t('capture.unitsField') : t('capture.percentField')}
      value={text}
      placeholder={byUnits ? '0' : String(item.approvedValue)}
      inputMode={byUnits ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      autoComplete="off"
      maxLength={LONGEST_TEXT}
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      readOnly={locked}
      error={refusal ? refusalText(item, refusal) : null}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.figure, text === '' && styles.empty, locked && styles.locked]}
      suffix={
        <>
          <AppText
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.unit}
          >
            {byUnits ? item.unit : '%'}
          </AppText>
          <Pressable
            role="button"
            aria-label={t('capture.fill')}
            disabled={locked}
            onPress={() => onChange(String(highest).replace('.', format.decimalMark))}
            style={({ pressed }) => [styles.fill, locked && styles.lockedFill, pressed && pressedLook]}
          >
            <AppText variant="title" tone={locked ? 'muted' : 'info'} maxFontSizeMultiplier={1.3}>
              {byUnits ? t('capture.allUnits') : format.percent(1)}
            </AppText>
          </Pressable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  figure: { paddingVertical: 0, fontSize: 20, fontWeight: '700', fontVariant: ['tabular-nums'] },
  empty: { fontWeight: '400' },
  locked: { color: colors.muted },
  unit: { maxWidth: '25%', paddingRight: spacing.md },
  fill: {
    minWidth: 64,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderTopRightRadius: radii.md - 1,
    borderBottomRightRadius: radii.md - 1,
    backgroundColor: colors.well,
  },
  lockedFill: { backgroundColor: colors.track },
});
