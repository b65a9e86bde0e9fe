import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { measureShape } from '../src/site/measureShape';
import { readOutlineFile, readTypedOutline } from '../src/site/readOutline';
import { readPosition } from '../src/site/readPosition';

const LINE = {
  type: 'LineString',
  coordinates: [
    [-99.1, 19.4],
    [-99.1, 19.5],
  ],
};
const PIN = { type: 'Point', coordinates: [-99.1, 19.4] };
const features = (...geometries) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', geometry })),
  });
const kmlLine = (coordinates) =>
  `<kml><Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark></kml>`;

test.each([
  '19.5, -99.25',
  '19.5,-99.25',
  '(19.5, −99.25)',
  '19,5; -99,25',
  '19,5\t-99,25',
  '19,5, -99,25',
  `19°30'00.0"N 99°15'00.0"W`,
  '99.25° O, 19.5° N',
])('%s is a position', (text) => expect(readPosition(text)).toEqual({ lat: 19.5, lng: -99.25 }));

test.each([
  '19,43',
  '-99.25, 19.5',
  '19.5',
  '19.5 N 20 S',
  '-19.5 S, 99 W',
  "19°75' N 99° W",
  '486000 2148000',
])('%s is not a position', (text) => expect(readPosition(text)).toBeNull());

test('typed points make a line or a closed area, and a bad line is named', () => {
  expect(readTypedOutline('19.4, -99.1\r\n\r\n19.5, -99.1\n', 'line')).toEqual({ shape: LINE });
  expect(readTypedOutline('0, 0\n0, 1\n1, 1', 'area')).toEqual({
    shape: {
      type: 'Polygon',
      coordinates: [
        [
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 0],
        ],
      ],
    },
  });
  expect(readTypedOutline('0, 0\n0, 1', 'area')).toEqual({ problem: 'tooFewPoints' });
  expect(readTypedOutline('0, 0\n\nnorth', 'line')).toEqual({ problem: 'badPoint', line: 3 });
});

test('a file gives its lines and polygons, without pins or altitudes', () => {
  expect(readOutlineFile(features(PIN, null, LINE))).toEqual({ shape: LINE });
  expect(readOutlineFile(features(LINE, { type: 'GeometryCollection', geometries: [LINE] }))).toEqual({
    shape: { type: 'GeometryCollection', geometries: [LINE, LINE] },
  });
  expect(readOutlineFile(`\ufeff${kmlLine('-99.1,19.4,2240\n-99.1,19.5,2250')}`)).toEqual({ shape: LINE });
});

test.each([
  ['unreadable', 'PK\u0003\u0004'],
  ['unreadable', kmlLine('-99.1,19.4 -99.1,19.5').slice(0, -20)],
  ['noShape', features(PIN)],
  [
    'notDegrees',
    features({
      type: 'LineString',
      coordinates: [
        [486_000, 2_148_000],
        [486_100, 2_148_000],
      ],
    }),
  ],
  ['tooManyPoints', features({ type: 'LineString', coordinates: Array(10_001).fill([0, 0]) })],
])('a file is refused as %s', (problem, text) => {
  expect(readOutlineFile(text)).toEqual({ problem });
});

describe.runIf(process.env.REAL_FILES_DIR)('real outlines', () => {
  const shapeOf = (name) =>
    readOutlineFile(readFileSync(join(process.env.REAL_FILES_DIR, name), 'utf8')).shape;

  test('a parcel from Google My Maps', () => {
    const shape = shapeOf('site-terreno.kml');
    expect(shape.type).toBe('Polygon');
    expect(shape.coordinates[0].map((point) => point.length)).toEqual(Array(6).fill(2));
  });

  test('a streetcar network of 41.1 km', () => {
    expect(measureShape(shapeOf('road-dc-streetcar.geojson')).lengthM / 1000).toBeCloseTo(41.1, 0);
  });
});
