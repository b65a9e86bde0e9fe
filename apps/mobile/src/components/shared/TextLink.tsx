import { Pressable, StyleSheet } from 'react-native';
import { colors, pressedLook, spacing, TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Action } from './PillButton';

export interface LinkProps extends Action {
  accessibilityLabel?: string;
}

/** It takes the room of a line of text, and reaches past it to stay a full target. */
export function TextLink({ label, accessibilityLabel = label, onPress }: LinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && pressedLook]}
    >
      <AppText variant="caption" tone="info" maxFontSizeMultiplier={1.4} style={styles.text}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={16} color={colors.indigoText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, marginVertical: -spacing.md, flexDirection: 'row', alignItems: 'center' },
  text: { fontWeight: '600' },
});
