import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { leaveDraft, openDraft, saveEntry } from '@/repositories/draftRepository';
import { finishDrafts, finishObstacle, reviewDraft } from '@/repositories/finishRepository';
import { abandonPhoto, attachPhoto, keepPhoto } from '@/repositories/newPhotoRepository';
import { removeEntry, removePhoto, removeSession } from '@/repositories/unsentRepository';
import { refreshProject } from '@/sync/refreshProject';
import { sendSession } from '@/sync/sendSession';
import { approve, DOOR, fieldSite, PAINT, send, SLAB, withServer } from '../sync/fieldSite';
import { northOfSite } from './standInPosition';

withServer();
const fixAt = (metres) => ({ ...northOfSite(metres), accuracyM: 10, distanceM: metres });
const shot = (phone) => {
  phone.files.disk.set('shot', new Uint8Array([1]));
  const takenAt = new Date().toISOString();
  return keepPhoto(phone, { id: phone.newId(), uri: 'shot', source: 'camera', takenAt });
};

describe('a draft', () => {
  test('is one per property, General works included, however many are started at once', async () => {
    const { phone, project } = await fieldSite({ seed: { lots: ['A-1', 'A-2'] } });
    const places = [null, ...project.properties.map(({ id }) => id)];
    const start = (propertyId) => openDraft(phone, { projectId: project.id, propertyId }, fixAt(0));
    const ids = await Promise.all([...places, ...places].map(start));
    expect(new Set(ids).size).toBe(3);
    expect(ids.slice(3)).toEqual(ids.slice(0, 3));
  });

  test('keeps the fix of the latest value, which a note or photo does not replace', async () => {
    const { phone, draft, item } = await fieldSite();
    const sessionId = await draft([[SLAB, 1]]);
    const target = async (metres) => ({ sessionId, item: await item(SLAB), fix: fixAt(metres) });
    await saveEntry(phone, await target(40), { text: '2,5' });
    await saveEntry(phone, await target(80), { note: 'North side' });
    await attachPhoto(phone, await target(120), await shot(phone));
    expect((await phone.session(sessionId)).entries).toMatchObject([
      { value: 2.5, typedText: '2,5', note: 'North side', ...northOfSite(40), photos: [northOfSite(120)] },
    ]);
  });

  test('that holds nothing goes when it is left, and one with only a note stays', async () => {
    const { phone, draft } = await fieldSite();
    const emptied = await draft([[SLAB, '']]);
    await leaveDraft(phone, emptied);
    expect(await phone.session(emptied)).toBeNull();

    const noted = await draft([
      [SLAB, '', { note: 'Rain' }],
      [PAINT, ''],
    ]);
    await leaveDraft(phone, noted);
    expect((await phone.session(noted)).entries).toMatchObject([{ note: 'Rain' }]);
  });

  test('takes no eleventh photo', async () => {
    const { phone, draft } = await fieldSite();
    const sessionId = await draft([[SLAB, 1, { photos: 11 }]]);
    expect((await phone.session(sessionId)).photoCount).toBe(10);
  });

  test('F6 on a full disk refuses a value and a photo, keeps earlier work, and recovers', async () => {
    const { phone, draft, item } = await fieldSite();
    const sessionId = await draft([[SLAB, 4, { photos: 1 }]]);
    const before = await phone.session(sessionId);
    const limitPages = (pages) => phone.db.values(sql.raw(`pragma max_page_count = ${pages}`));
    const target = {
      sessionId,
      item: { ...(await item(PAINT)), description: 'x'.repeat(200_000) },
      fix: fixAt(0),
    };

    await limitPages(1);
    await expect(saveEntry(phone, target, { text: '50' })).rejects.toMatchObject({
      cause: { code: 'SQLITE_FULL' },
    });
    const photo = await shot(phone);
    await expect(attachPhoto(phone, target, photo)).rejects.toThrow();
    await abandonPhoto(phone, photo);
    expect([await phone.session(sessionId), phone.files.disk.size]).toEqual([before, 1]);

    await limitPages(100_000);
    await saveEntry(phone, target, { text: '50' });
    expect((await phone.session(sessionId)).entryCount).toBe(2);
  });
});

describe('Finish', () => {
  test('leaves out unchanged entries with their files, and later input changes nothing', async () => {
    const { phone, ready, item } = await fieldSite();
    const sessionId = await ready([
      [SLAB, 0, { photos: 2 }],
      [DOOR, 1, { photos: 1 }],
    ]);
    const target = { sessionId, item: await item(PAINT), fix: fixAt(0) };
    await saveEntry(phone, target, { text: '10' });
    const photo = await shot(phone);
    expect(await attachPhoto(phone, target, photo)).toBe('placeGone');
    await abandonPhoto(phone, photo);
    expect(await phone.session(sessionId)).toMatchObject({
      status: 'ready',
      entries: [{ description: DOOR }],
    });
    expect(phone.files.disk.size).toBe(1);
  });

  test.each([
    ['noChange', [[SLAB, 0, { note: 'Nothing yet' }]]],
    [
      'flagged',
      [
        [SLAB, 21],
        [DOOR, 1],
      ],
    ],
  ])('is not possible with %s', async (obstacle, work) => {
    const { phone, draft } = await fieldSite();
    const sessionId = await draft(work);
    expect(finishObstacle(await reviewDraft(phone.db, sessionId))).toBe(obstacle);
    expect(await finishDrafts(phone, [sessionId])).toBe(false);
    expect((await phone.session(sessionId)).entries).toHaveLength(work.length);
  });

  test('checks the values against what has been approved and edited since they were typed', async () => {
    const { phone, draft, admin, project, colleague } = await fieldSite();
    const [slab, paint, door] = project.items;
    const sessionId = await draft([
      [SLAB, 10],
      [PAINT, 60],
      [DOOR, 1],
    ]);
    await approve(
      admin,
      await send(await colleague(), project, [
        [slab, 15],
        [paint, 40],
      ]),
    );
    await admin.call('changeItem', {
      params: { ...project.params, itemId: door.id },
      body: { mode: 'percent' },
    });
    await refreshProject(phone, project.id);

    const { flagged } = await reviewDraft(phone.db, sessionId);
    expect(flagged.map(({ problem }) => problem)).toEqual([
      { reason: 'above_limit', limit: 5 },
      'mode_changed',
    ]);
    for (const { entry } of flagged) await removeEntry(phone, entry.id);
    await finishDrafts(phone, [sessionId]);
    expect(await phone.session(sessionId)).toMatchObject({ status: 'ready', sentAmount: 40_000 });
  });
});

test('unsent work can lose a photo, an entry or everything, with its files; sent work cannot', async () => {
  const { phone, ready } = await fieldSite();
  const [sent, unsent] = [
    await ready([[DOOR, 1, { photos: 1 }]]),
    await ready([
      [SLAB, 1, { photos: 2 }],
      [PAINT, 5, { photos: 1 }],
    ]),
  ];
  await sendSession(phone, sent);
  const [slab, paint] = (await phone.session(unsent)).entries;
  const filesAfter = (removal) => removal.then(() => phone.files.disk.size);

  expect(await filesAfter(removePhoto(phone, slab.photos[0].id))).toBe(3);
  expect(await filesAfter(removeEntry(phone, paint.id))).toBe(2);
  expect(await filesAfter(removeSession(phone, unsent))).toBe(1);
  expect(await filesAfter(removeSession(phone, sent))).toBe(1);
  expect([await phone.session(unsent), (await phone.session(sent)).photoCount]).toEqual([null, 1]);
});
