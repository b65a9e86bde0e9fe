import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ItemSummary } from '@/components/capture/ItemSummary';
import { budgetLines, entries, photos, projects } from '@/db/schema';
import { listItems } from '@/repositories/budgetRepository';
import { CaptureScreen } from '@/screens/Capture/CaptureScreen';
import { LocationCheckScreen } from '@/screens/Capture/LocationCheckScreen';
import { useAccountStore } from '@/store/accountStore';
import { openAccount } from '@/store/openAccount';
import { takeInPhoto, usePhotoIntakeStore } from '@/store/photoIntakeStore';
import { startDraft } from '@/store/sessionActions';
import { siteTracker } from '@/store/siteStore';
import { device, SITE } from './support/device';
import { images, resetImages, shoot } from './support/standInImages';

jest.mock('expo-image-manipulator', () => jest.requireActual('./support/standInImages').manipulator);
jest.mock('expo-file-system', () => jest.requireActual('./support/standInImages').cache);
jest.mock('@/components/capture/ItemSummary', () => ({
  ItemSummary: jest.fn(jest.requireActual('@/components/capture/ItemSummary').ItemSummary),
}));

const fence = { siteLat: SITE.lat, siteLng: SITE.lng, geofenceRadiusM: 150, siteShape: null };
const AT = '2027-01-06T15:00:00Z';
const Stack = createNativeStackNavigator();
let account;

beforeEach(async () => {
  resetImages();
  account = await openAccount('https://progress.example.test', { id: 'carla' }, () => {});
  useAccountStore.setState({ status: 'signedIn', account });
  await account.db.write([], async (tx) => {
    await tx.insert(projects).values({
      ...{
        id: 'p',
        name: 'Casa Roble',
        sortKey: '',
        type: 'remodel',
        address: '',
        currency: 'USD',
        ...fence,
      },
      ...{ timeZone: 'UTC', role: 'capturer', audience: 'contractor', canReview: false, isAdmin: false },
      ...{ totalBudget: 50_000, executedAmount: 0, progress: 0, itemCount: 50, propertyCount: 0 },
      ...{ archived: false, availability: 'downloaded', updatedAt: AT, downloadedAt: AT, refreshedAt: AT },
    });
    await tx.insert(budgetLines).values(
      Array.from({ length: 50 }, (_, position) => ({
        ...{ projectId: 'p', id: `l${position}`, position, code: '', chapter: '', searchText: '' },
        ...{
          description: `Wall ${position}`,
          mode: 'units',
          unit: 'm2',
          quantity: 10,
          unitPrice: 100,
          amount: 1_000,
        },
      })),
    );
  });
});

afterEach(async () => {
  cleanup();
  usePhotoIntakeStore.setState({ incoming: [] });
  await waitFor(() => expect(siteTracker()).toBeUndefined());
  await account.db.close();
  jest.restoreAllMocks();
});

const startProgress = () =>
  render(
    <PaperProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="LocationCheck"
            component={LocationCheckScreen}
            initialParams={{ projectId: 'p' }}
          />
          <Stack.Screen name="Capture" component={CaptureScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </PaperProvider>,
  );
const fieldOf = async (description) =>
  within(await screen.findByLabelText(description)).getByLabelText('Added now');
const storedValues = async () => (await account.db.select().from(entries)).map(({ value }) => value);

test.each([
  ['Simulated location detected', () => (device.position.mocked = true)],
  ['This phone cannot capture', () => (device.isRooted = true)],
])('capture is blocked with "%s"', async (title, tamper) => {
  tamper();
  startProgress();
  await screen.findByText(title);
  expect(screen.queryByLabelText('Added now')).toBeNull();
});

test('a denied permission links to settings, and capture opens once it is allowed there', async () => {
  device.locationGranted = false;
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => void (device.locationGranted = true));
  startProgress();
  fireEvent.press(await screen.findByText('Open settings'));
  expect(await fieldOf('Wall 0')).toBeOnTheScreen();
});

test('a keystroke is saved and redraws its own card alone', async () => {
  startProgress();
  fireEvent.changeText(await fieldOf('Wall 1'), '2');
  await waitFor(async () => expect(await storedValues()).toEqual([2]));
  jest.mocked(ItemSummary).mockClear();

  fireEvent.changeText(await fieldOf('Wall 1'), '2,5');
  await waitFor(async () => expect(await storedValues()).toEqual([2.5]));
  expect(jest.mocked(ItemSummary).mock.calls.map(([{ item }]) => item.description)).toEqual(['Wall 1']);
});

test('a position that turns simulated during capture stops any further input', async () => {
  startProgress();
  const field = await fieldOf('Wall 0');
  device.position.mocked = true;
  await screen.findByText(/A simulated location was detected/);
  act(() => field.props.onChangeText('3'));
  expect([(await fieldOf('Wall 0')).props.value, await storedValues()]).toEqual(['', []]);
});

test('F6 a value that the disk refuses stays on screen with an error, and Retry saves it', async () => {
  startProgress();
  const field = await fieldOf('Wall 0');
  jest.spyOn(account.db, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  fireEvent.changeText(field, '7');
  await screen.findByText(/Your latest changes are not saved/);
  expect([(await fieldOf('Wall 0')).props.value, await storedValues()]).toEqual(['7', []]);

  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(screen.queryByText(/not saved/)).toBeNull());
  expect(await storedValues()).toEqual([7]);
});

describe('taking pictures in', () => {
  async function targets() {
    const sessionId = await startDraft(
      { projectId: 'p', propertyId: null },
      { ...SITE, accuracyM: 10, distanceM: 0 },
    );
    return (await listItems(account.db, 'p', null)).map((item) => ({ sessionId, item, fence }));
  }
  const cached = () => [...device.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));

  test('F7 500 photos in one run hold one picture at a time, and leave nothing in memory or the cache', async () => {
    const shots = (await targets()).flatMap((target) => Array(10).fill(target));
    await Promise.all(
      shots.map((target) => takeInPhoto(target, { uri: shoot(8000, 6000), ownPosition: null }, 'camera')),
    );
    expect(await account.db.$count(photos)).toBe(500);
    // One picture is its context, its full-size image and its reduced one.
    expect([images.mostHeld, images.held]).toEqual([3, 0]);
    expect([cached(), usePhotoIntakeStore.getState().incoming]).toEqual([[], []]);
  });

  test('a gallery photo taken away from the site is refused, and one taken on it is kept', async () => {
    const [target] = await targets();
    for (const lat of [SITE.lat + 0.01, SITE.lat]) {
      await takeInPhoto(target, { uri: shoot(10, 10), ownPosition: { ...SITE, lat } }, 'gallery');
    }
    expect(usePhotoIntakeStore.getState().incoming).toMatchObject([{ state: 'takenElsewhere' }]);
    expect(await account.db.select().from(photos)).toMatchObject([{ source: 'gallery' }]);
    expect(cached()).toEqual([]);
  });
});
