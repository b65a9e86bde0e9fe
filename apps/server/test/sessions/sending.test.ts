import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { refusal } from '../support/books';
import { sharedOffice } from '../support/budgetFixtures';
import { approve, makeSession, northOfSite, send, SITE, uploadPhotos } from '../support/scenario';

const office = sharedOffice();
const put = (user, { params, record }, changes = {}) =>
  user.call('sendSession', { params, body: { ...record, ...changes } });
const read = ({ params }) => office.admin.call('getSession', { params });

describe('a retry', () => {
  it('of the same content changes nothing, whatever its order or the clock at sending', async () => {
    const project = await office.open();
    const session = await makeSession(project, [
      [project.items[0], 5, { photos: 2 }],
      [project.items[1], 40],
    ]);
    await uploadPhotos(project.capturer, session);
    await uploadPhotos(project.capturer, session);
    const again = { entries: session.record.entries.toReversed(), deviceNow: new Date().toISOString() };
    const receipts = await Promise.all([
      put(project.capturer, session),
      put(project.capturer, session),
      put(project.capturer, session, again),
    ]);
    expect(receipts).toEqual(Array(3).fill({ status: 'sent', revision: 1 }));
    expect(await read(session)).toMatchObject({ entryCount: 2, photoCount: 2, sentAmount: 105_000 });
  });

  it('overwrites until the review, and afterwards only confirms', async () => {
    const project = await office.open();
    const session = await send(project.capturer, project, [
      [project.items[0], 5, { photos: 1 }],
      [project.items[1], 40],
    ]);
    const entries = [{ ...session.record.entries[0], value: 6, photos: [] }];
    expect(await put(project.capturer, session, { entries })).toEqual({ status: 'sent', revision: 2 });
    expect(await refusal(approve(office.admin, session))).toEqual({ code: 'stale_revision' });
    expect((await approve(office.admin, { ...session, revision: 2 })).entries).toMatchObject([
      { value: 6, photos: [] },
    ]);

    expect(await put(project.capturer, session, { entries })).toEqual({ status: 'approved', revision: 2 });
    expect(await refusal(put(project.capturer, session))).toEqual({ code: 'session_reviewed' });
  });

  it('is confirmed although the project has since been archived, where a new session is refused', async () => {
    const project = await office.open();
    const session = await send(project.capturer, project, [[project.items[0], 5]]);
    await project.call('changeProject', { body: { archived: true } });
    expect((await put(project.capturer, session)).status).toBe('sent');
    expect(await refusal(send(project.capturer, project, [[project.items[0], 1]]))).toEqual({
      code: 'project_archived',
    });
  });
});

describe('a session', () => {
  it('takes no status, user or amount from the request', async () => {
    const project = await office.open();
    const claims = { status: 'approved', userId: office.admin.id, executedAmount: 9 };
    const session = await send(
      project.capturer,
      project,
      [[project.items[0], 5, { executedAmount: 9 }]],
      claims,
    );
    expect(await read(session)).toMatchObject({
      ...{ status: 'sent', userId: project.capturer.id, executedAmount: 0 },
      entries: [{ executedAmount: 25_000 }],
    });
  });

  it('is refused while photos are missing, with their list', async () => {
    const project = await office.open();
    const session = await makeSession(project, [[project.items[0], 5, { photos: 3 }]]);
    const [first, ...missing] = session.files;
    await uploadPhotos(project.capturer, { ...session, files: [first] });
    expect(await refusal(put(project.capturer, session))).toEqual({
      code: 'photos_missing',
      photoIds: missing.map(([id]) => id),
    });
    expect(await refusal(read(session))).toEqual({ code: 'not_found' });
  });

  it('belongs to whoever uploaded to it first, and so do its ids', async () => {
    const project = await office.open();
    const other = await project.member('Otto', 'capturer');
    const session = await makeSession(project, [[project.items[0], 5, { photos: 1 }]]);
    await uploadPhotos(project.capturer, session);
    expect(await refusal(uploadPhotos(other, session))).toEqual({ code: 'not_found' });
    expect(await refusal(put(other, session))).toEqual({ code: 'not_found' });

    await put(project.capturer, session);
    const twin = { ...session, params: { sessionId: randomUUID() } };
    expect(await refusal(uploadPhotos(other, twin))).toEqual({ code: 'id_in_use' });
    const entries = [{ ...session.record.entries[0], photos: [] }];
    expect(await refusal(put(other, twin, { entries }))).toEqual({ code: 'id_in_use' });
  });

  it('is held against the whole item as it ever was, never against what is approved', async () => {
    const project = await office.open();
    const [slab, paint, door] = project.items;
    await project.approved([[slab, 10]]);
    await project.call('changeItem', { params: { itemId: slab.id }, body: { quantity: 12 } });
    const outcomes = [];
    for (const work of [
      [slab, 20],
      [slab, 20.5],
      [paint, 101],
      [paint, 40.5],
      [door, 2],
      [door, 0],
    ]) {
      const refused = await refusal(send(project.capturer, project, [work]));
      outcomes.push(refused.entries?.[0].reason ?? refused);
    }
    expect(outcomes).toEqual([
      'accepted',
      'above_limit',
      'above_limit',
      'not_whole',
      'above_limit',
      'no_change',
    ]);
  });

  it("names each entry that no longer fits the budget, and nothing of another project's", async () => {
    const [project, foreign] = [await office.open(), await office.open()];
    const [slab, paint, door] = project.items;
    await project.call('changeItem', { params: { itemId: slab.id }, body: { unit: 'm2' } });
    await project.call('changeItem', { params: { itemId: paint.id }, body: { mode: 'binary' } });
    await project.call('removeItem', { params: { itemId: door.id } });
    const { entries } = await refusal(
      send(project.capturer, project, [
        [slab, 1],
        [paint, 1],
        [door, 1],
        [foreign.items[0], 1],
      ]),
    );
    expect(entries.map(({ reason, description }) => [reason, description])).toEqual([
      ['unit_changed', 'Concrete slab'],
      ['mode_changed', 'Interior painting'],
      ['item_removed', 'Front door'],
      ['item_removed', undefined],
    ]);
  });
});

describe('the location check on the server', () => {
  it('covers the start, each entry and each photo, to the edge', async () => {
    const project = await office.open();
    const [slab] = project.items;
    const attempt = (extras, fields = {}) =>
      refusal(send(project.capturer, project, [[slab, 1, extras]], fields));
    const verdicts = ({ positions }) => positions.map(({ of, reason, distanceM }) => [of, reason, distanceM]);

    expect(await attempt({ photos: 1 }, { fix: northOfSite(150, 50) })).toBe('accepted');
    expect(verdicts(await attempt({}, { startLat: northOfSite(400).lat }))).toEqual([
      ['start', 'outside', 400],
    ]);
    expect(verdicts(await attempt({ accuracyM: 50.1 }))).toEqual([['entry', 'imprecise', 0]]);
    expect(verdicts(await attempt({ accuracyM: null }))).toEqual([['entry', 'imprecise', 0]]);
    expect(verdicts(await attempt({ mocked: true }))).toEqual([['entry', 'mocked', 0]]);
    expect(verdicts(await attempt({ photos: [northOfSite(151)] }))).toEqual([['photo', 'outside', 151]]);
  });

  it('accepts and flags a position that only an earlier fence allowed', async () => {
    const project = await office.open();
    await project.call('changeProject', { body: { siteLat: SITE.lat + 0.01 } });
    const session = await send(project.capturer, project, [[project.items[0], 1, { photos: 1 }]]);
    expect(await read(session)).toMatchObject({
      flags: ['earlier_fence'],
      entries: [{ flags: ['earlier_fence'] }],
    });
    const nowhere = await refusal(
      send(project.capturer, project, [[project.items[0], 1]], { fix: northOfSite(500) }),
    );
    expect(nowhere.code).toBe('position_refused');
  });
});
