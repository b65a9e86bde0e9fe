import { waitFor } from '@testing-library/react-native';
import { heldPhotos, photos } from '@/db/schema';
import { listItems } from '@/repositories/budgetRepository';
import { useAccountStore } from '@/store/accountStore';
import { resumeHeldPhotos, takeInPhoto } from '@/store/photoActions';
import { usePhotoIntakeStore } from '@/store/photoIntakeStore';
import { startDraft } from '@/store/sessionActions';
import { editingFix, holdSiteWatch, siteTracker } from '@/store/siteStore';
import { device, SITE } from './support/device';
import { fence, launchAsCarla, openRemodel } from './support/remodel';
import { images, resetImages, shoot } from './support/standInImages';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/standInImages').manipulator);
jest.mock('expo-file-system', () => jest.requireActual('./support/standInImages').cache);

const MINUTE = 60_000;
let account, targets, flow;

beforeEach(async () => {
  resetImages();
  account = await openRemodel();
  const start = { ...SITE, accuracyM: 10, distanceM: 0 };
  const sessionId = await startDraft({ projectId: 'p', propertyId: null }, start);
  targets = (await listItems(account.db, 'p', null)).map((item) => ({ sessionId, item, fence }));
  flow = holdSiteWatch(fence);
});

async function endApp() {
  useAccountStore.setState({ account: null });
  await account.db.close();
  flow?.release();
  flow = null;
  await waitFor(() => expect(siteTracker()).toBeUndefined());
}

afterEach(async () => {
  jest.restoreAllMocks();
  await endApp();
});

const states = () => usePhotoIntakeStore.getState().incoming.map(({ state }) => state);
const cached = () => [...device.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));
const pick = (ownPosition) => takeInPhoto(targets[0], { uri: shoot(10, 10), ownPosition }, 'gallery');

test('F7 500 photos in one run hold one picture at a time, and leave nothing in memory or the cache', async () => {
  await waitFor(() => expect(editingFix()).not.toBeNull());
  const shots = targets.flatMap((target) => Array(10).fill(target));
  await Promise.all(
    shots.map((target) => takeInPhoto(target, { uri: shoot(8000, 6000), ownPosition: null }, 'camera')),
  );
  expect(await account.db.$count(photos)).toBe(500);
  // One picture is its context, its full-size image and its reduced one.
  expect([images.mostHeld, images.held]).toEqual([3, 0]);
  expect([cached(), states()]).toEqual([[], []]);
});

test('a gallery photo taken away from the site is refused, and one taken on it is kept', async () => {
  for (const lat of [SITE.lat + 0.01, SITE.lat]) await pick({ ...SITE, lat });
  expect(states()).toEqual(['takenElsewhere']);
  expect(await account.db.select().from(photos)).toMatchObject([{ source: 'gallery' }]);
  expect(cached()).toEqual([]);
});

test('an eleventh photo is refused and leaves no file', async () => {
  await Promise.all(Array.from({ length: 11 }, () => pick(null)));
  expect([states(), device.files.size]).toEqual([['tooMany'], 10]);
});

test('F6 a photo that the database refuses is reported and leaves no file', async () => {
  await waitFor(() => expect(editingFix()).not.toBeNull());
  jest.spyOn(account.db, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await pick(null);
  expect([states(), device.files.size]).toEqual([['storage'], 0]);
});

test('a fence edited while the gallery is open judges the photo, and leaves the inputs open', async () => {
  await waitFor(() => expect(editingFix()).not.toBeNull());
  flow.release();
  flow = holdSiteWatch({ ...fence, geofenceRadiusM: 2_000 });
  await pick({ ...SITE, lat: SITE.lat + 0.01 });
  expect(await account.db.$count(photos)).toBe(1);
  expect(siteTracker()).toBe(flow.tracker);
  expect(editingFix()).not.toBeNull();
});

describe('a photo that is held when the app ends', () => {
  async function holdAndRelaunch({ clockMs, uptimeMs }) {
    device.position.accuracyM = 90;
    await waitFor(() => expect(flow.tracker.currentFix?.verdict).toBe('imprecise'));
    const taking = pick(null);
    await waitFor(() => expect(states()).toEqual(['held']));
    await endApp();
    await taking;

    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + clockMs);
    device.uptimeAtStartMs += uptimeMs;
    device.position.accuracyM = 12;
    account = await launchAsCarla();
    flow = holdSiteWatch(fence);
    await Promise.all([resumeHeldPhotos(account), resumeHeldPhotos(account)]);
    expect(await account.db.$count(heldPhotos)).toBe(0);
  }

  test('is attached once, with the fix that passes after the relaunch', async () => {
    await holdAndRelaunch({ clockMs: 2 * MINUTE, uptimeMs: 2 * MINUTE });
    const attached = await account.db.select().from(photos);
    expect(attached).toMatchObject([{ accuracyM: 12 }]);
    expect([states(), [...device.files.keys()]]).toEqual([[], [attached[0].localPath]]);
  });

  test.each([
    ['its time has run out', 'holdExpired', 6, 6],
    ['the phone slept through its time', 'holdExpired', 6, 0],
    ['the clock was set back', 'holdUntimed', 1, 40],
    ['the phone was rebooted', 'holdUntimed', 1, -59],
  ])('is refused with the reason when %s', async (_, refusal, clock, uptime) => {
    await holdAndRelaunch({ clockMs: clock * MINUTE, uptimeMs: uptime * MINUTE });
    expect([states(), await account.db.$count(photos), device.files.size]).toEqual([[refusal], 0, 0]);
  });
});
