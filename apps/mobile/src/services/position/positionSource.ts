import * as Location from 'expo-location';
import type { PositionSource, TimedReading } from '@/types/position';

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android otherwise reports only moves, and someone standing still would get no fix.
  distanceInterval: 0,
  timeInterval: 1_000,
  // With no network the system's dialog ends in a refusal, although GPS alone would do.
  mayShowUserSettingsDialog: false,
};

const toReading = ({ coords, timestamp, mocked }: Location.LocationObject): TimedReading => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  mocked: mocked ?? false,
  timestampMs: timestamp,
});

export const positionSource: PositionSource = {
  async access(mayAsk) {
    // First, because iOS reports the permission as denied while location is off for the whole phone.
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const permission = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return 'denied';
    const isRough = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isRough ? 'approximate' : 'granted';
  },

  watch(onReading, onFailure) {
    const subscription = Location.watchPositionAsync(
      OPTIONS,
      (location) => onReading(toReading(location)),
      onFailure,
    ).catch(onFailure);
    return () => void subscription.then((started) => started?.remove());
  },

  readOnce: async () => toReading(await Location.getCurrentPositionAsync(OPTIONS)),
};
