import { METRES_PER_DEGREE, shapePoints, type Fence, type LatLng, type Path } from '@progress/domain';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const MARGIN = 1.25;

/** Apple's map needs no key. Google's crashes without one, and a key is a build setting. */
export function hasMapProvider(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export const toMapPoint = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });
export const toMapPath = (path: Path) => path.map(([lng = 0, lat = 0]) => toMapPoint({ lat, lng }));

/** The part of the map that holds the whole fence. */
export function regionAround(fence: Fence) {
  const points = toMapPath(fence.siteShape ? shapePoints(fence.siteShape) : [[fence.siteLng, fence.siteLat]]);
  const span = (axis: 'latitude' | 'longitude', metresPerDegree: number) => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {
      middle: (min + max) / 2,
      delta: (max - min + (2 * fence.geofenceRadiusM) / metresPerDegree) * MARGIN,
    };
  };
  const north = span('latitude', METRES_PER_DEGREE);
  const east = span('longitude', METRES_PER_DEGREE * Math.cos((north.middle * Math.PI) / 180));
  return {
    latitude: north.middle,
    longitude: east.middle,
    latitudeDelta: north.delta,
    longitudeDelta: east.delta,
  };
}
