import type { Fence, SiteDrawing } from '@progress/domain';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/theme/tokens';

const AREA_OPACITY = 0.16;
// On a long road the true margin is thinner than the line itself.
const MIN_MARGIN_PX = 5;

export function FenceOutline({ fence, drawing }: { fence: Fence; drawing: SiteDrawing }) {
  if (!fence.siteShape) {
    const { x, y } = drawing.place({ lat: fence.siteLat, lng: fence.siteLng });
    return (
      <G fill={colors.indigo}>
        <Circle
          cx={x}
          cy={y}
          r={drawing.radiusPx}
          fillOpacity={AREA_OPACITY}
          stroke={colors.indigo}
          strokeWidth={1.5}
        />
        <Path d={`M${x} ${y - 7}l7 7l-7 7l-7 -7Z`} fill={colors.indigoText} />
      </G>
    );
  }
  const { linePath, polygonPath, radiusPx } = drawing;
  const outline = linePath + polygonPath;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={outline}
        stroke={colors.indigo}
        strokeOpacity={AREA_OPACITY}
        strokeWidth={2 * Math.max(radiusPx, MIN_MARGIN_PX)}
      />
      {polygonPath !== '' && (
        <Path d={polygonPath} fill={colors.indigo} fillOpacity={AREA_OPACITY} fillRule="evenodd" />
      )}
      <Path d={outline} stroke={colors.indigoText} strokeWidth={2.5} />
    </G>
  );
}
