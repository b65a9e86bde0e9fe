import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, spacing, tones, TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string | null;
  /** A unit, or a control, at the end of the box. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, suffix, style, onFocus, onBlur, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.refused]}>
        <TextInput
          accessibilityLabel={input['aria-label'] ?? label}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {typeof suffix === 'string' ? (
          <AppText tone="muted" style={styles.unit} numberOfLines={1}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
      {error ? (
        <AppText variant="caption" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.indigo, boxShadow: `0 0 0 1px ${colors.indigo}` },
  refused: { borderColor: tones.danger.text, boxShadow: `0 0 0 1px ${tones.danger.text}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: spacing.md,
    color: colors.ink,
    fontSize: 16,
    // The box shows the focus, in place of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: TOUCH_TARGET * 2, textAlignVertical: 'top' },
  unit: { maxWidth: '40%', paddingRight: spacing.md },
});
