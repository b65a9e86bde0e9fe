import fc from 'fast-check';
import geodesic from 'geographiclib-geodesic';
import { describe, expect, it } from 'vitest';
import {
  arrivedFresh,
  distanceToSiteM,
  drawSite,
  haversineM,
  judgePosition,
  stationLabel,
  stationM,
} from '../src';

const { WGS84 } = geodesic.Geodesic;
const SITE = { lat: 19.4326, lng: -99.1332 };
const circle = { siteLat: SITE.lat, siteLng: SITE.lng, geofenceRadiusM: 150, siteShape: null };
const north = (metres, accuracyM = 10) => ({ lat: SITE.lat + metres / 111_195.08, lng: SITE.lng, accuracyM });
const walk = (from, bearing, metres) => {
  const { lat2, lon2 } = WGS84.Direct(from.lat, from.lng, bearing, metres);
  return { lat: lat2, lng: lon2, accuracyM: 10 };
};
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('distance', () => {
  it.each([
    ['anywhere', between(-89, 89), between(-180, 180)],
    ['across the antimeridian', between(-70, 70), fc.oneof(between(179.99, 180), between(-180, -179.99))],
    ['at high latitudes', fc.oneof(between(80, 90), between(-90, -80)), between(-180, 180)],
  ])('agrees with GeographicLib within 0.6 percent %s', (_, lat, lng) => {
    fc.assert(
      fc.property(
        fc.record({ lat, lng }),
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 1, max: 100_000 }),
        (from, bearing, metres) => {
          expect(Math.abs(haversineM(from, walk(from, bearing, metres)) / metres - 1)).toBeLessThan(0.006);
        },
      ),
      { seed: 6, numRuns: 1_000 },
    );
  });
});

describe('a position', () => {
  it('passes up to the edge of the fence and of the accuracy', () => {
    const readings = [
      north(80),
      north(150),
      north(150.01),
      north(400),
      north(0, 50),
      north(0, 50.01),
      north(0, 0),
      north(0, null),
    ];
    expect(readings.map((reading) => judgePosition(circle, reading).verdict)).toEqual([
      'pass',
      'pass',
      'outside',
      'outside',
      'pass',
      'imprecise',
      'imprecise',
      'imprecise',
    ]);
    expect(judgePosition(circle, { ...north(0), mocked: true }).verdict).toBe('mocked');
  });

  it('shows the device outside, although imprecise, only beyond doubt', () => {
    expect(
      [north(5_000, 200), north(300, 200)].map((reading) => judgePosition(circle, reading).showsOutside),
    ).toEqual([true, false]);
  });

  it('is fresh by the clock, or by following another', () => {
    expect([arrivedFresh(0, 30_000, null), arrivedFresh(0, 30_001, null)]).toEqual([true, false]);
    expect([arrivedFresh(2_000, 9e11, 1_000), arrivedFresh(1_000, 9e11, 1_000)]).toEqual([true, false]);
  });
});

describe('a shaped fence', () => {
  const axis = Array.from({ length: 601 }, (_, index) => walk(SITE, 60, index * 20));
  const road = {
    ...circle,
    siteShape: { type: 'LineString', coordinates: axis.map(({ lat, lng }) => [lng, lat]) },
  };

  it('passes at both ends of a 12 km road and fails 300 m off its axis', () => {
    const readings = [
      axis[0],
      axis[600],
      walk(axis[160], 150, 100),
      walk(axis[160], 150, 300),
      walk(axis[600], 60, 300),
    ];
    expect(readings.map((reading) => judgePosition(road, reading).verdict)).toEqual([
      'pass',
      'pass',
      'pass',
      'outside',
      'outside',
    ]);
  });

  it('gives the distance and the station anywhere beside the road', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 12_000 }),
        fc.integer({ min: -500, max: 500 }),
        (along, aside) => {
          const position = walk(walk(SITE, 60, along), 150, aside);
          expect(Math.abs(distanceToSiteM(road, position) - Math.abs(aside))).toBeLessThan(3);
          expect(Math.abs(stationM(road, position) - along)).toBeLessThan(3 + along * 0.006);
        },
      ),
      { seed: 7, numRuns: 300 },
    );
    expect([stationLabel(3_200), stationLabel(7.4), stationLabel(999.6)]).toEqual([
      'km 3+200',
      'km 0+007',
      'km 1+000',
    ]);
  });

  it('copes with repeated points and points centimetres apart', () => {
    const points = [SITE, SITE, walk(SITE, 90, 0.02), walk(SITE, 90, 0.04), walk(SITE, 90, 500)];
    const track = {
      ...circle,
      siteShape: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
    };
    expect(distanceToSiteM(track, north(100))).toBeCloseTo(100, 0);
    expect(distanceToSiteM(track, SITE)).toBeCloseTo(0, 1);
  });

  it('is 0 inside a polygon, and measured to the edge in its hole or outside', () => {
    const square = (half) => [
      [-half, -half],
      [half, -half],
      [half, half],
      [-half, half],
      [-half, -half],
    ];
    const plant = { ...circle, siteShape: { type: 'Polygon', coordinates: [square(0.01), square(0.002)] } };
    const distances = [0.005, 0, 0.012].map((lng) => Math.round(distanceToSiteM(plant, { lat: 0, lng })));
    expect(distances).toEqual([0, 222, 222]);
    expect(stationM(plant, SITE)).toBeNull();
  });

  it('is drawn inside its frame with the positions, across the antimeridian too', () => {
    const there = { lat: -16.8, lng: -179.995 };
    const drawing = drawSite({ ...circle, siteLat: -16.8, siteLng: 179.999 }, { width: 300, height: 200 }, [
      there,
    ]);
    const [site, position] = [drawing.place({ lat: -16.8, lng: 179.999 }), drawing.place(there)];
    expect(site.x - drawing.radiusPx).toBeGreaterThan(0);
    expect(position.x).toBeLessThan(300);
    expect((position.x - site.x) / drawing.pixelsPerMetre).toBeCloseTo(639, 0);
  });
});
