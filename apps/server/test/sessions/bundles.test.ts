import { lineReader } from '@progress/api';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sharedOffice, units } from '../support/budgetFixtures';
import { approve, northOfSite, reject, reverse, send } from '../support/scenario';

const office = sharedOffice();
const bundleFor = (user, { params }, since?) => user.call('getBundle', { params, query: { since } });
const HOUSING = { lots: ['A-12', 'A-13'], generalItems: [units(100, 50, { description: 'Paving' })] };

it('a download carries every digit of each price and quantity, and every character of each text', async () => {
  const digits = fc.tuple(fc.bigInt(0n, 10n ** 15n), fc.integer({ min: 2, max: 6 }));
  const prices = fc
    .sample(digits, { seed: 7, numRuns: 200 })
    .map(([whole, places]) => Number(`${whole}e-${places}`));
  const items = [
    ...[...prices, 123_456_789_012.34567, 0.000001].map((price) => units(0.1, price)),
    units(999_999_998.999999, 1, { description: '["a\\b"] \u2028 ñ 🏠', code: '007' }),
  ];
  const project = await office.open({ items });
  const { lines } = await bundleFor(project.capturer, project);
  expect(lines.id.map(lineReader(lines))).toMatchObject(items);
});

describe('a refresh', () => {
  it('answers 304 until something changes', async () => {
    const project = await office.open();
    const get = (headers = {}) => project.capturer.http.get(`/projects/${project.id}/bundle`, { headers });
    const { etag } = (await get()).headers;
    expect((await get({ 'If-None-Match': etag })).status).toBe(304);
    expect((await get({ 'If-None-Match': `W/${etag}` })).status).toBe(304);
    await project.call('changeProject', { body: { name: 'Renamed' } });
    expect((await get({ 'If-None-Match': etag })).data.project.name).toBe('Renamed');
  });

  it('moves under 5 KB after one approval among 60,000 items', async () => {
    const items = Array.from({ length: 120 }, (_, index) =>
      units(10, 1_000, { description: `Item ${index}` }),
    );
    const project = await office.open({ items, lots: Array.from({ length: 500 }, (_, lot) => `A-${lot}`) });
    const lotItems = (await project.itemsOf(project.properties[7])).slice(0, 20);
    const { cursor, project: whole } = await bundleFor(project.capturer, project);
    await project.approved(lotItems.map((item, index) => [item, 2, { photos: Number(index < 5) }]));

    const changes = await bundleFor(project.capturer, project, cursor);
    expect([whole.itemCount, changes.full, changes.progress[0].values.length, changes.photos.length]).toEqual(
      [60_000, false, 20, 5],
    );
    expect(JSON.stringify(changes).length).toBeLessThan(5_000);
  });

  it('follows removals, decisions and reversals', async () => {
    const project = await office.open();
    const [slab, paint, door] = project.items;
    const approved = await project.approved([[slab, 5, { photos: 1 }]]);
    const waiting = await send(project.capturer, project, [[paint, 30]]);
    const before = await bundleFor(project.capturer, project);
    expect(before.pending).toEqual([
      { sessionId: waiting.id, propertyId: null, itemIds: [paint.id], values: [30] },
    ]);

    await reverse(office.admin, approved);
    await reject(office.admin, waiting, 'No photo');
    await project.call('removeItem', { params: { itemId: door.id } });
    const changes = await bundleFor(project.capturer, project, before.cursor);
    expect(changes).toMatchObject({
      progress: [{ lineIds: [slab.id], values: [0] }],
      sessions: [
        { status: 'rejected', reversed: true },
        { status: 'rejected', reviewNote: 'No photo' },
      ],
      removed: { lineIds: [door.id], photosOfSessionIds: [approved.id] },
    });
    expect(changes.pending.flatMap((pending) => pending.values)).toEqual([]);
  });

  it('starts again after a change of access, or from a cursor that it cannot follow', async () => {
    const project = await office.open(HOUSING);
    const { cursor } = await bundleFor(project.capturer, project);
    const isFull = async (since) => (await bundleFor(project.capturer, project, since)).full;
    expect([
      await isFull(cursor),
      await isFull('nonsense'),
      await isFull(cursor.replace(/\.\d+\./, '.99999.')),
    ]).toEqual([false, true, true]);
    await project.join(project.capturer, 'viewer');
    expect(await isFull(cursor)).toBe(true);
  });
});

describe('what a member is given', () => {
  it('holds no unapproved work, position or review note for a viewer', async () => {
    const project = await office.open();
    const viewer = await project.member('Vera', 'viewer');
    const [slab, paint] = project.items;
    const fix = northOfSite(77.7, 12.34);
    const session = await send(project.capturer, project, [[slab, 17.77, { photos: 1 }]], { fix });
    await approve(office.admin, session, { note: 'SECRET', values: { [session.record.entries[0].id]: 4 } });
    const unapproved = await send(
      project.capturer,
      project,
      [
        [slab, 1, { note: 'SECRET', photos: 1 }],
        [paint, 9],
      ],
      { fix },
    );

    const bundle = await bundleFor(viewer, project);
    const history = await viewer.call('getItemHistory', { params: { ...project.params, itemId: slab.id } });
    const seen = JSON.stringify([
      bundle,
      history,
      await viewer.call('getSession', { params: session.params }),
    ]);
    expect([bundle.photos.length, history.length]).toEqual([1, 1]);
    for (const hidden of ['SECRET', `:${fix.lat}`, ':12.34', ':17.77', unapproved.id])
      expect(seen).not.toContain(hidden);
  });

  it("holds only the values of another capturer's waiting work", async () => {
    const project = await office.open();
    await send(project.capturer, project, [[project.items[0], 3, { note: 'SECRET' }]]);
    const bundle = await bundleFor(await project.member('Otto', 'capturer'), project);
    expect([bundle.sessions, bundle.pending[0].values]).toEqual([[], [3]]);
    expect(JSON.stringify(bundle)).not.toMatch(/SECRET|Carla/);
  });

  it('holds nothing of lot 13 or of the streets for the buyer of lot 12', async () => {
    const project = await office.open(HOUSING);
    const [own, other] = project.properties;
    const buyer = await project.member('Bea', 'viewer', { propertyIds: [own.id] });
    const first = await bundleFor(buyer, project);
    for (const lot of [own, other])
      await project.approved([[(await project.itemsOf(lot))[0], 2, { photos: 1 }]]);
    await project.approved([[project.items[0], 10, { photos: 1 }]]);

    for (const bundle of [await bundleFor(buyer, project), await bundleFor(buyer, project, first.cursor)]) {
      expect(bundle.project).toMatchObject({ totalBudget: 350_000, executedAmount: 10_000 });
      expect(bundle.photos).toHaveLength(1);
      expect(JSON.stringify(bundle)).not.toMatch(new RegExp(`${other.id}|A-13|Paving`));
    }
    expect(first.lines.description).toEqual(['Concrete slab', 'Interior painting', 'Front door']);
  });
});
