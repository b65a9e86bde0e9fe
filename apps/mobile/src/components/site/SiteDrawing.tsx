import { drawSite, type Fence, type LatLng } from '@progress/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { colors, radii, spacing, tones, type Tone } from '@/theme/tokens';
import { FenceOutline } from './FenceOutline';

interface DrawnPosition extends LatLng {
  accuracyM?: number | null;
  tone?: Tone;
}

interface Props {
  fence: Fence;
  positions?: readonly DrawnPosition[];
  height?: number;
}

const GRID_STEP = 24;
const LEGEND_HEIGHT = 24;

function gridPath(width: number, height: number) {
  const steps = (length: number) =>
    Array.from({ length: Math.floor(length / GRID_STEP) }, (_, index) => (index + 1) * GRID_STEP);
  return [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** The site, its fence and some positions, to scale and with no map tiles, so it works offline. */
export function SiteDrawing({ fence, positions, height = 180 }: Props) {
  const t = useText();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const drawing = useMemo(
    () => (width > 0 ? drawSite(fence, { width, height: height - LEGEND_HEIGHT }, positions) : null),
    [fence, width, height, positions],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('site.drawing')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      {drawing && (
        <>
          <Svg width={width} height={height}>
            <Path d={gridPath(width, height)} stroke={colors.line} strokeWidth={0.5} />
            <FenceOutline fence={fence} drawing={drawing} />
            {positions?.map((position, index) => {
              const { x, y } = drawing.place(position);
              const color = position.tone ? tones[position.tone].text : colors.ink;
              const haloPx = (position.accuracyM ?? 0) * drawing.pixelsPerMetre;
              return (
                <G key={index} fill={color}>
                  <Circle cx={x} cy={y} r={Math.max(haloPx, 12)} fillOpacity={0.16} />
                  <Circle cx={x} cy={y} r={7} stroke={colors.surface} strokeWidth={2.5} />
                </G>
              );
            })}
          </Svg>
          <View style={styles.legend}>
            <View style={[styles.scaleBar, { width: drawing.scaleBar.px }]} />
            <AppText variant="caption" tone="muted" allowFontScaling={false} style={styles.scale}>
              {format.distance(drawing.scaleBar.metres)}
            </AppText>
            <Icon name="navigation-2" size={14} color={colors.muted} />
            <AppText variant="caption" tone="muted" allowFontScaling={false}>
              {t('site.north')}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: '#F6F7FC' },
  legend: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  scale: { flex: 1 },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
});
