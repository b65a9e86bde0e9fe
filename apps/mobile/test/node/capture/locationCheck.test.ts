import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { runLocationCheck } from '@/services/position/locationCheck';
import { startedTracker } from './standInPosition';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const wait = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => vi.useFakeTimers({ now: new Date('2027-01-06T15:00:00Z') }));
afterEach(() => vi.useRealTimers());

async function checking(prepare?) {
  const phone = await startedTracker(prepare);
  let state;
  const begin = () => runLocationCheck(phone.tracker, (next) => (state = next));
  return { ...phone, begin, end: begin(), state: () => state };
}

describe('the edges', () => {
  test.each([
    ['80 m away', 80, 10, 'passed'],
    ['on the fence', 150, 10, 'passed'],
    ['10 cm past the fence', 150.1, 10, 'refused'],
    ['accurate to exactly 50 m', 0, 50, 'passed'],
    ['accurate to 50.1 m', 0, 50.1, 'waiting'],
    ['of unknown accuracy', 0, null, 'waiting'],
    ['that claims perfect accuracy', 0, 0, 'waiting'],
    ['that iOS marks invalid', 0, -1, 'waiting'],
  ])('a fix %s', async (_, metres, accuracyM, phase) => {
    const { give, state } = await checking();
    give(metres, { accuracyM });
    expect(state().phase).toBe(phase);
  });

  test('an imprecise fix is given exactly 30 s to improve, counted down', async () => {
    const { give, state } = await checking();
    give(0, { accuracyM: 120 });
    await wait(12 * SECOND);
    expect(state()).toMatchObject({ phase: 'waiting', secondsLeft: 18 });
    give(0, { accuracyM: 90 });
    await wait(18 * SECOND - 1);
    expect(state()).toMatchObject({ phase: 'waiting', secondsLeft: 1 });
    await wait(1);
    expect(state()).toMatchObject({ phase: 'refused', refusal: 'imprecise', fix: { accuracyM: 90 } });
  });
});

describe('refusals', () => {
  test('outside is said at once with the distance, and walking in passes', async () => {
    const { give, state } = await checking();
    give(400);
    expect(state()).toMatchObject({ refusal: 'outside', fix: { distanceM: expect.closeTo(400, 1) } });
    await wait(SECOND);
    give(140);
    expect(state().phase).toBe('passed');
  });

  test('a mocked fix inside the fence is refused', async () => {
    const { give, state } = await checking();
    give(0, { mocked: true });
    expect(state().refusal).toBe('mocked');
  });

  test('a rooted phone is refused without its position being read', async () => {
    const { state, watchers, source } = await checking(({ isRooted }) => isRooted.mockResolvedValue(true));
    await wait(MINUTE);
    expect(state().refusal).toBe('rooted');
    expect([watchers.size, source.readOnce.mock.calls.length]).toEqual([0, 0]);
  });

  test.each(['denied', 'approximate', 'off'])(
    'access that is %s is named until it is fixed',
    async (access) => {
      const { state, source } = await checking(({ source }) => source.access.mockResolvedValue(access));
      await wait(2 * MINUTE);
      expect(state().refusal).toBe(access);
      expect(source.access.mock.calls.filter(([mayAsk]) => mayAsk)).toHaveLength(1);

      source.access.mockResolvedValue('granted');
      await wait(5 * SECOND);
      expect(state()).toMatchObject({ phase: 'waiting', secondsLeft: 30 });
    },
  );
});

describe('stale and silent providers', () => {
  test('F3 an accurate fix inside the fence that is 10 minutes old does not pass, however often it comes', async () => {
    const { give, state } = await checking();
    const timestampMs = Date.now() - 10 * MINUTE;
    for (let second = 0; second < 30; second++) {
      give(0, { timestampMs });
      await wait(SECOND);
    }
    expect(state()).toMatchObject({ phase: 'refused', refusal: 'noFix' });
  });

  test('F3 a cached fix handed over on waking does not pass for being later than the last one', async () => {
    const { give, state, tracker } = await checking();
    give(400);
    const timestampMs = Date.now() + MINUTE;
    vi.setSystemTime(Date.now() + 60 * MINUTE);
    await tracker.restart({ mayAsk: false });
    give(0, { timestampMs });
    expect(state().phase).toBe('waiting');
  });

  test('F4 with no answer the message comes at 30 s, and trying again works', async () => {
    const { give, state, tracker, begin, end } = await checking();
    await wait(30 * SECOND);
    expect(state().refusal).toBe('noFix');

    end();
    await tracker.restart({ mayAsk: true });
    begin();
    expect(state()).toMatchObject({ phase: 'waiting', secondsLeft: 30 });
    give(20);
    expect(state().phase).toBe('passed');
  });

  test('F4 a first good fix after 150 s passes', async () => {
    const { give, state } = await checking();
    await wait(150 * SECOND);
    expect(state().phase).toBe('refused');
    give(20);
    expect(state().phase).toBe('passed');
  });

  test('someone standing still passes, because a silent watch is followed by a request', async () => {
    const { source, reading, state } = await checking();
    source.readOnce.mockImplementation(async () => reading(20));
    await wait(5 * SECOND);
    expect(state().phase).toBe('passed');
  });

  test('requests that hang do not pile up', async () => {
    const { source } = await checking();
    await wait(MINUTE);
    expect(source.readOnce).toHaveBeenCalledTimes(2);
  });

  test('a watch that fails is started again', async () => {
    const { watchers, give, state } = await checking();
    watchers.forEach(({ onFailure }) => onFailure());
    await wait(5 * SECOND);
    give(20);
    expect(state().phase).toBe('passed');
  });

  test.each(['1980-01-01', '2028-01-06'])('F10 with the clock at %s a live provider passes', async (day) => {
    const satelliteTime = Date.now();
    vi.setSystemTime(new Date(day));
    const { give, state } = await checking();
    give(20, { timestampMs: satelliteTime });
    expect(state().phase).toBe('waiting');
    give(20, { timestampMs: satelliteTime + SECOND });
    expect(state().phase).toBe('passed');
  });

  test('F10 changing the clock does not shorten the wait', async () => {
    const { state } = await checking();
    vi.setSystemTime(new Date('2028-01-06'));
    await wait(10 * SECOND);
    expect(state()).toMatchObject({ phase: 'waiting', secondsLeft: 20 });
  });
});
