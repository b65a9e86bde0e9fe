import { latitude, longitude } from '@progress/api';
import type { LatLng } from '@progress/domain';

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?)(${DECIMAL})\s*(?:[°º]\s*(?:(${DECIMAL})\s*['’′]\s*(?:(${DECIMAL})\s*(?:["”″]|'')\s*)?)?)?([NSEWO])?`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\)?$`, 'i');

const decimal = (text = '0') => Number(text.replace(',', '.'));

function readAngle([sign, degrees, minutes, seconds, letter = '']: (string | undefined)[]) {
  const side = letter.toUpperCase();
  const size = decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600;
  const wellFormed = decimal(minutes) < 60 && decimal(seconds) < 60 && !(sign && side);
  return {
    // O is oeste.
    value: wellFormed ? (sign === '-' || /[SWO]/.test(side) ? -size : size) : NaN,
    isLatitude: /[NS]/.test(side),
    isLongitude: /[EWO]/.test(side),
    // A whole degree is 111 km, so "19,4326" is half a position and not the pair 19 and 4326.
    precise: /[.,]/.test(degrees ?? '') || minutes !== undefined,
  };
}

/** Latitude then longitude, as maps copy them: 19.4326, -99.1332 or 19°25'57"N 99°07'59"W. */
export function readPosition(text: string): LatLng | null {
  const match = PAIR.exec(text.trim().replaceAll('−', '-').replace(/\s+/g, ' '));
  if (!match) return null;
  const [first, second] = [readAngle(match.slice(1, 6)), readAngle(match.slice(6))];
  const [north, east] = first.isLongitude ? [second, first] : [first, second];
  if (north.isLongitude || east.isLatitude) return null;
  if (!/[\s;]/.test(text.trim()) && !(north.precise && east.precise)) return null;
  const valid = latitude.safeParse(north.value).success && longitude.safeParse(east.value).success;
  return valid ? { lat: north.value, lng: east.value } : null;
}

/** Seven decimals are a centimetre. */
export const writePosition = ({ lat, lng }: LatLng): string =>
  `${Number(lat.toFixed(7))}, ${Number(lng.toFixed(7))}`;
