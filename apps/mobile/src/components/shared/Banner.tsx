import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone, TIGHT_TEXT_SCALE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton, type Action } from './PillButton';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface Props {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ tone, message, title, icon = ICONS[tone], action }: Props) {
  const urgent = tone === 'warning' || tone === 'danger';
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <View style={styles.row} accessible role={urgent ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon} color={tones[tone].text} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="title" tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {title}
            </AppText>
          ) : null}
          <AppText tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <PillButton compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radii.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
