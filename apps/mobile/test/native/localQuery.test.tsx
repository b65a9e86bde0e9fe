import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { houseModels } from '@/db/schema';
import { readAhead } from '@/hooks/readAhead';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccountStore } from '@/store/accountStore';
import { openAccount } from '@/store/openAccount';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef<any>();
let db, read, drawn;

beforeEach(async () => {
  const account = await openAccount('https://progress.example.test', { id: 'carla' }, () => {});
  useAccountStore.setState({ status: 'signedIn', account });
  db = account.db;
  read = jest.fn(async (from, _projectId) => from.$count(houseModels));
  drawn = [];
});

afterEach(async () => {
  cleanup();
  await db.close();
});

function Counting() {
  drawn.push(useLocalQuery(['sessions', 'projects'], read, 'p').data);
  return null;
}
const Covering = () => null;

const open = () =>
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Counting" component={Counting} />
        <Stack.Screen name="Covering" component={Covering} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
const addRow = (id, topics) =>
  act(() => db.write(topics, (tx) => tx.insert(houseModels).values({ projectId: 'p', id, name: id })));
const expectShown = (count) => waitFor(() => expect(drawn.at(-1)).toBe(count));

async function openAndCover() {
  open();
  await expectShown(0);
  act(() => navigation.navigate('Covering'));
}

test('a covered screen reads changed sessions once, on its return', async () => {
  await openAndCover();
  await addRow('a', ['sessions']);
  await addRow('b', ['sessions']);
  expect(read).toHaveBeenCalledTimes(1);

  act(() => navigation.goBack());
  await expectShown(2);
  expect(read).toHaveBeenCalledTimes(2);
});

test('a covered screen reads other changes at once, and nothing more on its return', async () => {
  await openAndCover();
  await addRow('a', ['projects']);
  await expectShown(1);

  act(() => navigation.goBack());
  expect(read).toHaveBeenCalledTimes(2);
});

test('what was read ahead is in the first drawing, and later changes follow', async () => {
  await readAhead(db, read, 'p');
  await read.mock.results[0].value;
  open();
  await act(async () => {});
  expect([drawn[0], read.mock.calls.length]).toEqual([0, 1]);

  await addRow('a', ['projects']);
  await expectShown(1);
});

test.each([
  ['before a write, even an unannounced one', 'p', () => addRow('a', []), 1],
  ['for another subject', 'other', async () => {}, 0],
])('what was read ahead %s is never shown', async (_, subject, meanwhile, count) => {
  read.mockResolvedValueOnce('early');
  await readAhead(db, read, subject);
  await meanwhile();
  open();
  await expectShown(count);
  expect(drawn).not.toContain('early');
});

test('a screen opens without a slow read ahead, and shows its answer when it comes', async () => {
  let answer;
  read.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await readAhead(db, read, 'p');
  open();
  expect(drawn[0]).toBeUndefined();

  await act(async () => answer(7));
  expect([drawn.at(-1), read.mock.calls.length]).toEqual([7, 1]);
});

test('a screen reads again what could not be read ahead', async () => {
  read.mockRejectedValueOnce(new Error('Busy'));
  await readAhead(db, read, 'p');
  open();
  await expectShown(0);
});
