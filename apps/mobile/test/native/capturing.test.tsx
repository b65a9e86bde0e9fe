import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ItemSummary } from '@/components/capture/ItemSummary';
import { entries } from '@/db/schema';
import { CaptureScreen } from '@/screens/Capture/CaptureScreen';
import { LocationCheckScreen } from '@/screens/Capture/LocationCheckScreen';
import { siteTracker } from '@/store/siteStore';
import { device } from './support/device';
import { openRemodel } from './support/remodel';

jest.mock('@/components/capture/ItemSummary', () => ({
  ItemSummary: jest.fn(jest.requireActual('@/components/capture/ItemSummary').ItemSummary),
}));

const Stack = createNativeStackNavigator();
let account;

beforeEach(async () => {
  account = await openRemodel();
});

afterEach(async () => {
  cleanup();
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
  jest.spyOn(account.db, 'writeOne').mockRejectedValueOnce(new Error('database or disk is full'));
  fireEvent.changeText(field, '7');
  await screen.findByText(/Your latest changes are not saved/);
  expect([(await fieldOf('Wall 0')).props.value, await storedValues()]).toEqual(['7', []]);

  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(screen.queryByText(/not saved/)).toBeNull());
  expect(await storedValues()).toEqual([7]);
});
