import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { resetDevice, wipeDevice } from './device';

jest.mock(
  '../../../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('./nativeSqlite').nativeSqlite,
);
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock('expo-location', () => jest.requireActual('./nativeModules').location);
jest.mock('expo-secure-store', () => jest.requireActual('./nativeModules').secureStore);
jest.mock('expo-crypto', () => jest.requireActual('./nativeModules').crypto);
jest.mock('expo-constants', () => jest.requireActual('./nativeModules').constants);
jest.mock('expo-device', () => jest.requireActual('./nativeModules').integrity);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./nativeModules').netInfo);
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'en', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ],
}));
jest.mock('@/services/photoFiles', () => ({
  openPhotoFiles: () =>
    jest
      .requireActual('../../node/support/memoryPhotoFiles')
      .memoryPhotoFiles(jest.requireActual('./device').device.files),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  Polygon: 'MapPolygon',
  Polyline: 'MapPolyline',
}));

// Nothing is laid out here, so lists are told of a phone-sized window and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(900),
    measureFirstChildLayout: measured(900),
    measureItemLayout: measured(100),
  };
});

// No request leaves a test.
axios.defaults.adapter = async (config) => {
  throw new AxiosError('No reply', 'ERR_NETWORK', config);
};

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
});
afterEach(wipeDevice);
