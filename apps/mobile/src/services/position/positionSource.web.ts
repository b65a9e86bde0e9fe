import { FIX_WAIT_MS } from '@progress/domain';
import type { PositionSource, TimedReading } from '@/types/position';

// expo-location's browser watch mixes its ids with the browser's, and goes silent once they differ.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

const toReading = ({ coords, timestamp }: GeolocationPosition): TimedReading => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  timestampMs: timestamp,
});

/** The browser asks for permission when a position is first read. */
const askPermission = () =>
  new Promise<boolean>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { maximumAge: Infinity, timeout: 1 },
    ),
  );

export const positionSource: PositionSource = {
  async access(mayAsk) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    const granted = state === 'granted' || (state === 'prompt' && mayAsk && (await askPermission()));
    return granted ? 'granted' : 'denied';
  },

  watch(onReading, onFailure) {
    const id = navigator.geolocation.watchPosition(
      (position) => onReading(toReading(position)),
      // A browser's watch outlives every other error.
      (error) => error.code === error.PERMISSION_DENIED && onFailure(),
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  readOnce: () =>
    new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, { ...OPTIONS, timeout: FIX_WAIT_MS }),
    ).then(toReading),
};
