import { afterEach, expect, test, vi } from 'vitest';
import { keepTokensInMemory } from '../src';
import { FakeServer } from '../src/fake';

async function signedIn() {
  const fake = new FakeServer();
  fake.accounts.add('carla@example.test', 'right', 'Carla');
  const client = fake.connect({ tokens: keepTokensInMemory(), readFile: async () => new Uint8Array() });
  await client.signIn('carla@example.test', 'right');
  return { switches: fake.switches, client };
}

afterEach(() => void vi.useRealTimers());

test('offline, the fake cannot be reached until it is switched back', async () => {
  const { switches, client } = await signedIn();
  switches.offline = true;
  await expect(client.listProjects()).rejects.toMatchObject({ kind: 'unreachable' });
  switches.offline = false;
  expect(await client.listProjects()).toEqual([]);
});

test("a refusal comes as the server's own error", async () => {
  const { switches, client } = await signedIn();
  switches.refusal = 'disk_full';
  await expect(client.listProjects()).rejects.toMatchObject({ code: 'disk_full', status: 507 });
});

test.each([
  [19_000, 'answered'],
  [21_000, 'timeout'],
])('with a latency of %d ms, a call waits and ends as %s', async (latencyMs, ending) => {
  const { switches, client } = await signedIn();
  vi.useFakeTimers();
  switches.latencyMs = latencyMs;
  let outcome = 'waiting';
  client.listProjects().then(
    () => (outcome = 'answered'),
    ({ kind }) => (outcome = kind),
  );
  await vi.advanceTimersByTimeAsync(18_999);
  expect(outcome).toBe('waiting');
  await vi.advanceTimersByTimeAsync(1_001);
  expect(outcome).toBe(ending);
});
