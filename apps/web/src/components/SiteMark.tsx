const MARKS = {
  start: { colour: 'ink', path: 'M-4-4h8v8h-8z' },
  entry: { colour: 'green', path: 'M-7 0a7 7 0 1 0 14 0a7 7 0 1 0-14 0z' },
  photo: { colour: 'yellow', path: 'M0-11L10 7h-20z' },
};
export type MarkKind = keyof typeof MARKS;

/** Part of a drawing. The shapes tell the kinds apart without colour, and show round one another when stacked. */
export function SiteMark({
  kind,
  x = 0,
  y = 0,
  label,
}: {
  kind: MarkKind;
  x?: number;
  y?: number;
  label?: string;
}) {
  const { colour, path } = MARKS[kind];
  return (
    <path
      d={path}
      transform={`translate(${x} ${y})`}
      fill={`var(--mantine-color-${colour}-6)`}
      stroke="white"
      strokeWidth={1.5}
    >
      {label && <title>{label}</title>}
    </path>
  );
}
