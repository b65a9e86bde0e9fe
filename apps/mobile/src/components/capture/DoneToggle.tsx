import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useText } from '@/i18n/useText';
import { colors, pressedLook, radii, spacing, tones, TOUCH_TARGET } from '@/theme/tokens';

interface Props {
  done: boolean;
  locked: boolean;
  onChange: (done: boolean) => void;
}

/** As wide as the card, since a gloved thumb misses an ordinary switch. */
export function DoneToggle({ done, locked, onChange }: Props) {
  const t = useText();
  return (
    <Pressable
      role="switch"
      aria-label={t('capture.done')}
      aria-checked={done}
      disabled={locked}
      onPress={() => onChange(!done)}
      style={({ pressed }) => [
        styles.toggle,
        done && styles.done,
        pressed && pressedLook,
        locked && styles.locked,
      ]}
    >
      <AppText variant="title" tone={done ? 'inverse' : undefined}>
        {t('capture.done')}
      </AppText>
      <Icon name={done ? 'check-circle' : 'circle'} size={26} color={done ? colors.onInk : colors.muted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.fieldLine,
  },
  done: { borderColor: tones.success.text, backgroundColor: tones.success.text },
  locked: { opacity: 0.5 },
});
