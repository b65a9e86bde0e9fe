import { createHash, randomUUID } from 'node:crypto';
import { device } from './device';

const FIX_INTERVAL_MS = 200;

const currentFix = () => ({
  coords: {
    latitude: device.position.lat,
    longitude: device.position.lng,
    accuracy: device.position.accuracyM,
  },
  mocked: device.position.mocked,
  timestamp: Date.now(),
});
const locationPermission = async () => ({ granted: device.locationGranted });

export const location = {
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: locationPermission,
  requestForegroundPermissionsAsync: locationPermission,
  getCurrentPositionAsync: async () => currentFix(),
  async watchPositionAsync(_options, listener) {
    const receiver = setInterval(() => listener(currentFix()), FIX_INTERVAL_MS);
    receiver.unref();
    return { remove: () => clearInterval(receiver) };
  },
};

export const netInfo = {
  configure() {},
  fetch: async () => ({ isConnected: device.isConnected }),
  addEventListener: () => () => {},
  useNetInfo: () => ({ isConnected: device.isConnected }),
};

export const secureStore = {
  getItemAsync: async (key) => device.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secrets.set(key, value),
  deleteItemAsync: async (key) => void device.secrets.delete(key),
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  digest: async (algorithm, bytes) => Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
  randomUUID,
};

export const constants = {
  get expoConfig() {
    return { version: '1.0.0', extra: device.extra };
  },
};

export const integrity = {
  isRootedExperimentalAsync: async () => device.isRooted,
  getUptimeAsync: async () => device.uptimeAtStartMs + performance.now(),
};
