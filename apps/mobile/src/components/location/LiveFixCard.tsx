import { isPrecise, isWithinFence, MAX_ACCURACY_M, type Fence } from '@progress/domain';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { SiteDrawing } from '@/components/site/SiteDrawing';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { CheckState } from '@/services/position/locationCheck';
import { spacing } from '@/theme/tokens';
import { FixFigure } from './FixFigure';

const VERDICT_TONES = { pass: 'success', imprecise: 'warning', outside: 'danger', mocked: 'danger' } as const;

export function LiveFixCard({ fence, check }: { fence: Fence; check: CheckState }) {
  const t = useText();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const { fix } = check;
  const positions = useMemo(() => (fix ? [{ ...fix, tone: VERDICT_TONES[fix.verdict] }] : []), [fix]);
  const accuracyM = fix?.accuracyM ?? 0;
  const upTo = (metres: number) => t('location.upTo', { limit: format.distance(metres) });

  return (
    <Card>
      <View style={styles.figures}>
        <FixFigure
          label={t('location.distance')}
          value={fix && format.distance(fix.distanceM)}
          limit={upTo(fence.geofenceRadiusM)}
          tone={fix && !isWithinFence(fence, fix.distanceM) ? 'danger' : undefined}
        />
        <FixFigure
          label={t('location.accuracy')}
          value={accuracyM > 0 ? `±${format.distance(Math.ceil(accuracyM))}` : null}
          limit={upTo(MAX_ACCURACY_M)}
          tone={fix && !isPrecise(fix.accuracyM) ? 'warning' : undefined}
        />
        {check.phase === 'waiting' && (
          <FixFigure
            label={t('location.timeLeft')}
            value={t('location.seconds', { seconds: check.secondsLeft })}
          />
        )}
      </View>
      <SiteDrawing
        fence={fence}
        positions={positions}
        height={Math.max(Math.round(height * 0.6) - 240, 140)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', gap: spacing.xs } });
