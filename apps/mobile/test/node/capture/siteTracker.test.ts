import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { awaitPhotoFix, photoFixNow } from '@/services/position/photoFix';
import { northOfSite, startedTracker } from './standInPosition';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const wait = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => vi.useFakeTimers({ now: new Date('2027-01-06T15:00:00Z') }));
afterEach(() => vi.useRealTimers());

async function onSite() {
  const phone = await startedTracker();
  phone.give(20);
  return phone;
}

describe('editing values', () => {
  test('is locked until a fix passes', async () => {
    const { tracker } = await startedTracker();
    expect([tracker.status.lock, tracker.editingPass]).toEqual(['noFix', null]);
  });

  test('lasts 10 minutes indoors, on the fix that passed', async () => {
    const { tracker, give } = await onSite();
    await wait(10 * MINUTE - 1);
    give(60, { accuracyM: 200 });
    expect(tracker.editingPass).toMatchObject({ ...northOfSite(20), accuracyM: 10 });
    await wait(1);
    expect([tracker.status.lock, tracker.editingPass]).toEqual(['noFix', null]);
  });

  test('locks on walking off, stays locked through a vague fix, and unlocks on walking back', async () => {
    const { tracker, give } = await onSite();
    give(200);
    expect(tracker.status.lock).toBe('outside');
    give(100, { accuracyM: 300 });
    expect(tracker.status.lock).toBe('outside');
    give(100);
    expect(tracker.status.lock).toBeNull();
  });

  test.each([
    ['outside', 5_000, { accuracyM: 800 }],
    ['mocked', 20, { mocked: true }],
  ])('locks as %s on a later fix that says so', async (lock, metres, more) => {
    const { tracker, give } = await onSite();
    give(metres, more);
    expect(tracker.status.lock).toBe(lock);
  });

  test('names location being off once the window has run out', async () => {
    const { tracker, source } = await onSite();
    source.access.mockResolvedValue('off');
    await wait(10 * MINUTE);
    expect(tracker.status.lock).toBe('off');
  });

  test('counts the time that the phone slept', async () => {
    const { tracker } = await onSite();
    vi.setSystemTime(Date.now() + 120 * MINUTE);
    expect(tracker.editingPass).toBeNull();
  });

  test('F10 is not prolonged by setting the clock back, and goes on with the next fix', async () => {
    const { tracker, give } = await onSite();
    vi.setSystemTime(new Date('1980-01-01'));
    await wait(10 * MINUTE);
    expect(tracker.editingPass).toBeNull();
    give(20);
    expect(tracker.editingPass).not.toBeNull();
  });

  test('goes on indoors when an edited fence still holds the last passing fix, and locks when it does not', async () => {
    const { tracker, give } = await onSite();
    await wait(9 * MINUTE);
    give(20, { accuracyM: 200 });
    tracker.moveFence({ ...tracker.fence, geofenceRadiusM: 30 });
    expect(tracker.editingPass).toMatchObject(northOfSite(20));
    tracker.moveFence({ ...tracker.fence, geofenceRadiusM: 10 });
    expect(tracker.status.lock).toBe('outside');
  });

  test('unlocks when the fence is widened to the latest fix, and gains no time by it', async () => {
    const { tracker, give } = await onSite();
    give(200);
    await wait(9 * MINUTE);
    tracker.moveFence({ ...tracker.fence, geofenceRadiusM: 250 });
    expect(tracker.editingPass).toMatchObject(northOfSite(200));
    await wait(MINUTE);
    expect(tracker.editingPass).toBeNull();
  });

  test('leaves no watch or timer behind when stopped', async () => {
    const { tracker, watchers } = await onSite();
    tracker.stop();
    expect([watchers.size, vi.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('a photo', () => {
  const hold = (tracker) => awaitPhotoFix(tracker, new AbortController().signal);

  test('takes a fix of up to 30 s, and no older one', async () => {
    const { tracker } = await onSite();
    await wait(30 * SECOND);
    expect(photoFixNow(tracker)).toMatchObject({ fix: northOfSite(20) });
    await wait(1);
    expect(photoFixNow(tracker)).toBeNull();
  });

  test.each([
    ['outside', 400, {}],
    ['outside', 5_000, { accuracyM: 800 }],
    ['mocked', 20, { mocked: true }],
  ])('is refused as %s at %d m', async (refusal, metres, more) => {
    const { tracker, give } = await onSite();
    give(metres, more);
    expect(photoFixNow(tracker)).toEqual({ refusal });
  });

  test('taken after leaving is refused while the signal is lost, and held once a rough fix returns', async () => {
    const { tracker, give } = await onSite();
    give(200);
    await wait(MINUTE);
    expect(photoFixNow(tracker)).toEqual({ refusal: 'outside' });
    give(100, { accuracyM: 90 });
    expect(photoFixNow(tracker)).toBeNull();
  });

  test('is held while the fix is imprecise, and takes the fix that then passes', async () => {
    const { tracker, give } = await onSite();
    give(20, { accuracyM: 90 });
    expect(photoFixNow(tracker)).toBeNull();
    const held = hold(tracker);
    await wait(5 * MINUTE - 1);
    give(35);
    expect(await held).toMatchObject({ fix: northOfSite(35) });
  });

  test('is given up after 5 minutes, asleep or awake', async () => {
    const { tracker, give } = await startedTracker();
    const awake = hold(tracker);
    await wait(5 * MINUTE);
    const asleep = hold(tracker);
    vi.setSystemTime(Date.now() + 6 * MINUTE);
    give(20);
    expect([await awake, await asleep]).toEqual([{ refusal: 'holdExpired' }, { refusal: 'holdExpired' }]);
  });

  test('that was held before a restart gets only the rest of its 5 minutes', async () => {
    const { tracker } = await startedTracker();
    const held = awaitPhotoFix(tracker, new AbortController().signal, 4 * MINUTE);
    await wait(MINUTE);
    expect(await held).toEqual({ refusal: 'holdExpired' });
  });

  test('that is held is refused when the next precise fix is outside', async () => {
    const { tracker, give } = await startedTracker();
    const held = hold(tracker);
    give(170);
    expect(await held).toEqual({ refusal: 'outside' });
  });
});
