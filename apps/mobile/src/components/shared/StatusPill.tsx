import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: Props) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
