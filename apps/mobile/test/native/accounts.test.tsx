import { readdirSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import * as SecureStore from 'expo-secure-store';
import { houseModels } from '@/db/schema';
import { tokenKeeperFor } from '@/services/tokenKeeper';
import { activeAccount, useAccountStore } from '@/store/accountStore';
import { device } from './support/device';
import { openEstate } from './support/estate';

jest.mock('@progress/api', () => ({
  ...jest.requireActual('@progress/api'),
  createHttpClient: (options) => jest.requireActual('./support/device').device.server.connect(options),
}));
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('./support/nativeModules').secureStore,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device, once unlocked',
  __esModule: true,
}));

const SERVER = 'https://progress.example.test';
const state = () => useAccountStore.getState();
const signIn = (name, server = SERVER) => state().signIn(server, `${name}@example.test`, 'right');
const work = async () => (await activeAccount().db.select().from(houseModels)).map(({ name }) => name);
const saveWork = (name) =>
  activeAccount().db.write([], (tx) => tx.insert(houseModels).values({ projectId: 'p', id: name, name }));

beforeEach(openEstate);
afterEach(() => jest.restoreAllMocks());

test('tokens left in the keychain by an earlier install are cleared on first run', async () => {
  device.secrets.set('sign-in', '{"token":"old"}');
  await state().restore();
  expect([state().status, state().server, device.secrets.size]).toEqual(['signedOut', SERVER, 0]);
});

test('tokens stay on this device and are readable while it is locked', async () => {
  const write = jest.spyOn(SecureStore, 'setItemAsync');
  await signIn('carla');
  expect(write.mock.calls[0][2]).toEqual({ keychainAccessible: 'this device, once unlocked' });
});

test.each([
  ['lost in a restore', () => device.secrets.clear()],
  ['unreadable', () => jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValue(new Error('Key store'))],
])(
  'tokens that are %s lead to sign-in only once the server refuses, and the work stays',
  async (_, spoil) => {
    await signIn('carla');
    await saveWork('slab');
    spoil();
    device.server.switches.offline = true;
    await state().restore();
    await expect(activeAccount().client.listProjects()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(state().status).toBe('signedIn');

    device.server.switches.offline = false;
    await expect(activeAccount().client.listProjects()).rejects.toMatchObject({ code: 'refresh_refused' });
    expect(state()).toMatchObject({
      status: 'signedOut',
      reason: 'passwordNeeded',
      lastEmail: 'carla@example.test',
    });
    await signIn('carla');
    expect(await work()).toEqual(['slab']);
  },
);

test("each user on each server has a store of their own, and signing out deletes only one's own", async () => {
  await signIn('carla');
  await saveWork('slab');
  await signIn('carla', 'https://other.example.test');
  expect(await work()).toEqual([]);
  await signIn('diego');
  expect(await work()).toEqual([]);
  const { key } = activeAccount();

  await state().signOut();

  expect([device.secrets.size, readdirSync(device.folder).filter((name) => name.startsWith(key))]).toEqual([
    0,
    [],
  ]);
  await signIn('carla');
  expect(await work()).toEqual(['slab']);
});

test("a request of the previous user can neither read nor replace the next one's tokens", async () => {
  await signIn('carla');
  const previous = tokenKeeperFor(activeAccount().key);
  await signIn('diego');
  const current = tokenKeeperFor(activeAccount().key);
  const issued = await current.read();
  await previous.write({ token: 'late', refreshToken: 'late' });
  expect(await previous.read()).toBeNull();
  expect(issued).not.toBeNull();
  expect(await current.read()).toEqual(issued);
});

test('a database from a newer release is explained on the sign-in screen', async () => {
  await signIn('carla');
  await activeAccount().db.write([], (tx) => tx.run(sql`pragma user_version = 999`));
  await state().restore();
  expect(state()).toMatchObject({ status: 'signedOut', reason: 'newerDatabase' });
});
