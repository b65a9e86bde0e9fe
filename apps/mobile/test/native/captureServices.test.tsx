import * as Device from 'expo-device';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { chooseFromGallery } from '@/services/camera/gallery';
import { shrinkPhoto } from '@/services/camera/shrinkPhoto';
import { takePicture } from '@/services/camera/takePicture';
import { isDeviceRooted } from '@/services/position/deviceIntegrity';
import { positionSource } from '@/services/position/positionSource';
import { openSystemSettings } from '@/services/systemSettings';
import { images, resetImages, shoot } from './support/standInImages';

jest.mock('expo-location', () => ({
  ...jest.requireActual('./support/nativeModules').location,
  __esModule: true,
}));
jest.mock('expo-device', () => ({ isRootedExperimentalAsync: jest.fn(), __esModule: true }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/standInImages').manipulator);

const settled = () => new Promise((resolve) => setTimeout(resolve));
beforeEach(resetImages);
afterEach(() => jest.restoreAllMocks());

describe('position', () => {
  test.each([
    ['granted', { granted: true, android: { accuracy: 'fine' }, ios: { accuracy: 'full' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['denied', { granted: false }],
  ])('access is %s (%#)', async (access, permission) => {
    jest.spyOn(Location, 'requestForegroundPermissionsAsync').mockResolvedValue(permission);
    expect(await positionSource.access(true)).toBe(access);
  });

  test('location that is turned off is told apart from a refusal, and looking again asks nothing', async () => {
    const ask = jest.spyOn(Location, 'requestForegroundPermissionsAsync');
    expect(await positionSource.access(false)).toBe('granted');
    jest.spyOn(Location, 'hasServicesEnabledAsync').mockResolvedValue(false);
    expect(await positionSource.access(true)).toBe('off');
    expect(ask).not.toHaveBeenCalled();
  });

  test('the watch reports someone standing still, raises no dialog, and passes on mocking and unknown accuracy', async () => {
    const remove = jest.fn();
    const start = jest.spyOn(Location, 'watchPositionAsync').mockResolvedValue({ remove });
    const onReading = jest.fn();
    const end = positionSource.watch(onReading, jest.fn());
    const [options, report] = start.mock.calls[0];
    expect(options).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });

    report({ coords: { latitude: 1, longitude: 2, accuracy: null }, timestamp: 3, mocked: true });
    expect(onReading).toHaveBeenCalledWith({ lat: 1, lng: 2, accuracyM: null, timestampMs: 3, mocked: true });
    end();
    await settled();
    expect(remove).toHaveBeenCalled();
  });

  test('a watch that cannot start is reported, and ending it is harmless', async () => {
    jest.spyOn(Location, 'watchPositionAsync').mockRejectedValue(new Error('Unavailable'));
    const onFailure = jest.fn();
    positionSource.watch(jest.fn(), onFailure)();
    await settled();
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('a root check that fails to run blocks no one', async () => {
    jest
      .mocked(Device.isRootedExperimentalAsync)
      .mockResolvedValueOnce(true)
      .mockRejectedValueOnce(new Error());
    expect([await isDeviceRooted(), await isDeviceRooted()]).toEqual([true, false]);
  });

  test('the link for location that is off opens the switch itself where the system allows', async () => {
    const openApp = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    expect(await openSystemSettings('location')).toBe(true);
    expect(Platform.OS === 'android' ? sendIntent : openApp).toHaveBeenCalledTimes(1);
  });
});

describe('pictures', () => {
  test.each([
    [
      'Android',
      { GPSLatitude: -33.4, GPSLongitude: -70.6, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' },
      { lat: -33.4, lng: -70.6 },
    ],
    [
      'iOS',
      { GPSLatitude: 33.4, GPSLongitude: 70.6, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' },
      { lat: -33.4, lng: -70.6 },
    ],
    [
      'the north and east',
      { GPSLatitude: 41.4, GPSLongitude: 2.2, GPSLatitudeRef: 'N' },
      { lat: 41.4, lng: 2.2 },
    ],
    ['Android, hidden', { GPSLatitude: 0, GPSLongitude: 0 }, null],
    ['a picture with no metadata', null, null],
  ])('a gallery photo’s own position is read as given by %s', async (_, exif, ownPosition) => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'a.heic', exif }] });
    expect(await chooseFromGallery(3)).toEqual([{ uri: 'a.heic', ownPosition }]);
  });

  test.each([
    [8000, 6000, 1920, 1440],
    [3000, 4000, 1440, 1920],
    [1920, 1920, 1920, 1920],
    [640, 480, 640, 480],
  ])('%d × %d is re-encoded as a JPEG of %d × %d', async (width, height, newWidth, newHeight) => {
    await shrinkPhoto(shoot(width, height));
    expect(images.saved).toEqual([{ width: newWidth, height: newHeight, format: 'jpeg', compress: 0.7 }]);
    expect(images.held).toBe(0);
  });

  test('a picture that cannot be decoded frees its memory and does not stop the next', async () => {
    const outcomes = await Promise.allSettled([
      shrinkPhoto('file:///cache/none'),
      shrinkPhoto(shoot(10, 10)),
    ]);
    expect([outcomes.map(({ status }) => status), images.held]).toEqual([['rejected', 'fulfilled'], 0]);
  });

  test('a shot before the camera’s first frame waits for it, and any other failure is reported', async () => {
    const takePictureAsync = jest
      .fn()
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_CAMERA_NOT_READY' }))
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_CAMERA_OUTPUT_NOT_READY' }))
      .mockResolvedValueOnce({ uri: 'shot.jpg' })
      .mockRejectedValueOnce(new Error('No space left'));
    expect(await takePicture({ takePictureAsync })).toMatchObject({ uri: 'shot.jpg' });
    await expect(takePicture({ takePictureAsync })).rejects.toThrow('No space left');
  });
});
