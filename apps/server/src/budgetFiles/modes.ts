import { PROGRESS_MODES, type ProgressMode } from '@progress/domain';
import { wordsOf } from './files/cells';

export const MODE_NAMES = {
  en: { binary: 'Done or not', percent: 'Percentage', units: 'Units' },
  es: { binary: 'Terminada o no', percent: 'Porcentaje', units: 'Unidades' },
} satisfies Record<string, Record<ProgressMode, string>>;

const MODE_BY_NAME = new Map(
  PROGRESS_MODES.flatMap((mode) =>
    [mode, MODE_NAMES.en[mode], MODE_NAMES.es[mode]].map((name) => [wordsOf(name), mode] as const),
  ),
);

export const modeNamed = (name: string): ProgressMode | undefined =>
  name ? MODE_BY_NAME.get(wordsOf(name)) : undefined;

const LUMP_SUM =
  /^(pa|paj|partida(alzada)?|alzada|gl|glb|gbl|glo|glob|global|sg|sumaglobal|lote|ls|lsum|lump(sum)?|sum|lot|job|item|allow(ance)?)$/i;

export const isLumpSumUnit = (unit: string): boolean => LUMP_SUM.test(unit.replace(/[\s./-]/g, ''));

/** A lump sum advances by percentage; anything measured or counted, by units. */
export function sensibleMode(unit: string, quantity: number): ProgressMode {
  if (!unit) return quantity === 1 ? 'percent' : 'units';
  // "18 gl" is gallons, and three lump sums are counted.
  return quantity <= 1 && isLumpSumUnit(unit) ? 'percent' : 'units';
}
