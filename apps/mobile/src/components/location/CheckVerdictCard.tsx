import { FIX_WAIT_MS, MAX_ACCURACY_M } from '@progress/domain';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { IconWell } from '@/components/shared/IconWell';
import { useText } from '@/i18n/useText';
import type { CheckRefusal, CheckState } from '@/services/position/locationCheck';
import { colors, spacing, TOUCH_TARGET, type Tone } from '@/theme/tokens';

const LOOKS: Record<CheckRefusal, { icon: IconName; tone: Tone }> = {
  outside: { icon: 'map-pin', tone: 'danger' },
  imprecise: { icon: 'crosshair', tone: 'warning' },
  noFix: { icon: 'crosshair', tone: 'warning' },
  denied: { icon: 'lock', tone: 'warning' },
  approximate: { icon: 'target', tone: 'warning' },
  off: { icon: 'power', tone: 'warning' },
  mocked: { icon: 'slash', tone: 'danger' },
  rooted: { icon: 'shield-off', tone: 'danger' },
};

/** Rounded to the nearest metre, but never down to the limit that it is past. */
const metresBeyond = (distanceM: number, radiusM: number) =>
  Math.max(Math.round(distanceM), Math.floor(radiusM) + 1);

export function CheckVerdictCard({ check, radiusM }: { check: CheckState; radiusM: number }) {
  const t = useText();

  if (check.phase !== 'refused') {
    const waiting = check.fix ? t('location.improving') : t('location.finding');
    return (
      <Card>
        <View style={styles.heading} role="status" aria-live="polite">
          <ActivityIndicator color={colors.ink} style={styles.spinner} aria-hidden />
          <AppText variant="section" style={styles.title}>
            {check.phase === 'passed' ? t('location.passed') : waiting}
          </AppText>
        </View>
        <AppText tone="muted">{t('location.findingHint')}</AppText>
      </Card>
    );
  }

  const { refusal, fix } = check;
  return (
    <Card>
      <View style={styles.heading} role="alert" aria-live="assertive">
        <IconWell {...LOOKS[refusal]} size={TOUCH_TARGET} />
        <AppText variant="section" role="heading" style={styles.title}>
          {t(`location.refusal.${refusal}.title`)}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="title">
          {t(`location.refusal.${refusal}.message`, {
            distance: metresBeyond(fix?.distanceM ?? 0, radiusM),
            radius: radiusM,
            accuracy: MAX_ACCURACY_M,
            seconds: FIX_WAIT_MS / 1_000,
          })}
        </AppText>
        <AppText tone="muted">{t(`location.refusal.${refusal}.next`)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spinner: { width: spacing.xxl, height: spacing.xxl },
  title: { flex: 1 },
  texts: { gap: spacing.xs },
});
