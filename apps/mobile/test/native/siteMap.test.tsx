import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SiteMap } from '@/components/site/SiteMap';
import { regionAround } from '@/services/siteMap';
import { device, SITE } from './support/device';

const circle = { siteLat: SITE.lat, siteLng: SITE.lng, geofenceRadiusM: 150, siteShape: null };
const road = {
  ...circle,
  siteShape: {
    type: 'LineString',
    coordinates: [
      [-99.2, 19.4],
      [-99.1, 19.5],
    ],
  },
};
const MAP = { name: /^Map of the site/ };
const DRAWING = { name: /^Drawing of the site/ };

test("with no Google key, Android draws the site and iOS uses Apple's map", () => {
  render(<SiteMap fence={circle} />);
  expect(screen.getByRole('img', Platform.OS === 'ios' ? MAP : DRAWING)).toBeOnTheScreen();
});

test('offline, the site is drawn, since a map would have no tiles', () => {
  device.extra.hasGoogleMapsKey = true;
  device.isConnected = false;
  render(<SiteMap fence={circle} />);
  expect(screen.getByRole('img', DRAWING)).toBeOnTheScreen();
});

test("the map shows the fence's circle", () => {
  device.extra.hasGoogleMapsKey = true;
  render(<SiteMap fence={circle} />);
  expect(screen.UNSAFE_getByType('MapCircle').props).toMatchObject({
    center: { latitude: SITE.lat, longitude: SITE.lng },
    radius: 150,
  });
});

test('the map shows a road as its line, latitude and longitude the right way round', () => {
  device.extra.hasGoogleMapsKey = true;
  render(<SiteMap fence={road} />);
  expect(screen.UNSAFE_getByType('MapPolyline').props.coordinates).toEqual([
    { latitude: 19.4, longitude: -99.2 },
    { latitude: 19.5, longitude: -99.1 },
  ]);
  expect(screen.UNSAFE_queryByType('MapCircle')).toBeNull();
});

test("the map's region holds the whole fence and little else", () => {
  const acrossM = regionAround(circle).latitudeDelta * 111_195;
  expect(acrossM).toBeGreaterThan(300);
  expect(acrossM).toBeLessThan(450);

  const region = regionAround(road);
  expect(region.latitude).toBeCloseTo(19.45);
  expect(region.longitude).toBeCloseTo(-99.15);
  expect(region.longitudeDelta).toBeGreaterThan(0.1);
});
