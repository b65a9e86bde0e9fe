import { drawSite, type Fence, type LatLng } from '@progress/domain';
import { useElementSize } from '@mantine/hooks';
import { useFormat, useText } from '../i18n';
import { SiteMark, type MarkKind } from './SiteMark';

export interface SiteMarker extends LatLng {
  label: string;
  /** Drawn as a faint circle, to scale. */
  accuracyM?: number;
  kind: MarkKind;
}

interface Props {
  fence: Fence;
  markers?: readonly SiteMarker[];
  height?: number;
}

const FENCE = 'var(--mantine-color-indigo-6)';
const MARGIN = 'var(--mantine-color-indigo-2)';
const INK = 'var(--mantine-color-black)';

/** The fence to scale, north up, with no map tiles. */
export function SiteDrawing({ fence, markers = [], height = 280 }: Props) {
  const t = useText();
  const format = useFormat();
  const { ref, width: measured } = useElementSize<HTMLDivElement>();
  const width = measured || height;
  const drawing = drawSite(fence, { width, height }, markers);
  const { linePath, polygonPath, radiusPx, scaleBar } = drawing;
  const centre = drawing.place({ lat: fence.siteLat, lng: fence.siteLng });

  return (
    <div ref={ref} style={{ background: 'var(--mantine-color-gray-0)', borderRadius: 12 }}>
      <svg
        role="img"
        aria-label={t('common.siteDrawing')}
        viewBox={`0 0 ${width} ${height}`}
        width="100%"
        height={height}
        display="block"
      >
        {fence.siteShape ? (
          <g fill="none" strokeLinecap="round" strokeLinejoin="round">
            <path d={linePath + polygonPath} stroke={MARGIN} strokeWidth={radiusPx * 2} />
            <path d={polygonPath} fill={MARGIN} fillRule="evenodd" />
            <path d={linePath + polygonPath} stroke={FENCE} strokeWidth={2} />
          </g>
        ) : (
          <>
            <circle
              cx={centre.x}
              cy={centre.y}
              r={radiusPx}
              fill={MARGIN}
              fillOpacity={0.6}
              stroke={FENCE}
              strokeWidth={1.5}
            />
            <circle cx={centre.x} cy={centre.y} r={4} fill={FENCE} />
          </>
        )}
        {markers.map(({ accuracyM = 0, ...position }, index) => {
          const { x, y } = drawing.place(position);
          const r = accuracyM * drawing.pixelsPerMetre;
          return <circle key={index} cx={x} cy={y} r={r} fill="none" stroke={INK} strokeOpacity={0.3} />;
        })}
        {markers.map((marker, index) => (
          <SiteMark key={index} kind={marker.kind} label={marker.label} {...drawing.place(marker)} />
        ))}
        <g fill={INK} fontSize={12}>
          <path d={`M12 ${height - 16}v4h${scaleBar.px}v-4`} fill="none" stroke={INK} />
          <text x={12} y={height - 20}>
            {format.distance(scaleBar.metres)}
          </text>
          <text x={width - 12} y={22} textAnchor="end">
            ↑ N
          </text>
        </g>
      </svg>
    </div>
  );
}
