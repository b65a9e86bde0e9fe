import { useFormat, useText } from '../../i18n';

const TICKS = 60;

/** A ring of ticks around the percentage. `progress` runs from 0 to 1. */
export function TickDial({ progress }: { progress: number }) {
  const t = useText();
  const percent = useFormat().percent(progress);
  return (
    <svg
      role="img"
      aria-label={`${t('progress.approved')}: ${percent}`}
      viewBox="-90 -90 180 180"
      width={180}
      style={{ flex: 'none' }}
    >
      {Array.from({ length: TICKS }, (_, tick) => (
        <line
          key={tick}
          y1={-72}
          y2={-87}
          transform={`rotate(${(tick * 360) / TICKS})`}
          stroke={`var(--mantine-color-${tick < progress * TICKS ? 'indigo-6' : 'ink-2'})`}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      <text textAnchor="middle" dominantBaseline="central" fontSize={32} fontWeight={700} fill="currentColor">
        {percent}
      </text>
    </svg>
  );
}
