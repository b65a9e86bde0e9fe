import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { removeEntry, removePhoto } from '@/repositories/unsentRepository';
import { recoverOnLaunch } from '@/sync/recoverOnLaunch';
import { refreshProject } from '@/sync/refreshProject';
import { sendMany } from '@/sync/sendMany';
import { sendSession } from '@/sync/sendSession';
import { DOOR, fieldSite, isRecord, isUpload, PAINT, SLAB, withServer } from './fieldSite';

withServer();
const WORK = [
  [SLAB, 5, { photos: 2, note: 'East side' }],
  [PAINT, 40, { photos: 1 }],
];
const photosOf = (session) => session.entries.flatMap((entry) => entry.photos);
const puts = (phone) => phone.link.requests.filter(({ method }) => method === 'PUT');

test('photos go first, then the record, and the server holds the same bytes', async () => {
  const { phone, ready, stored } = await fieldSite();
  const id = await ready(WORK);
  const progress = [];

  expect(await sendSession(phone, id, { onProgress: (step) => progress.push(step) })).toBeNull();

  const local = await phone.session(id);
  const hashOf = ({ localPath }) =>
    createHash('sha256').update(phone.files.disk.get(localPath)).digest('hex');
  expect(local.status).toBe('sent');
  expect(puts(phone).map(isRecord)).toEqual([false, false, false, true]);
  expect(
    photosOf(await stored(id))
      .map(({ sha256 }) => sha256)
      .sort(),
  ).toEqual(photosOf(local).map(hashOf).sort());
  const bytes = progress.map(({ sentBytes }) => sentBytes);
  expect(bytes).toEqual(bytes.toSorted((a, b) => a - b));
  expect(bytes.at(-1)).toBe(photosOf(local).reduce((sum, { byteSize }) => sum + byteSize, 0));
  expect(progress.at(-2).photo).toEqual({ number: 3, count: 3, description: PAINT });
});

test.each([0, 1, 2, 3])(
  'F11 a reply dropped at request %i leaves one session and one of each photo',
  async (at) => {
    const { phone, ready, storedSessions } = await fieldSite();
    const id = await ready(WORK);
    phone.link.fault = () => (puts(phone).length === at + 1 ? 'drop-reply' : undefined);

    expect(await sendSession(phone, id)).toEqual({ code: 'unreachable' });
    const failed = await phone.session(id);
    expect(failed.status).toBe('ready');
    expect(photosOf(failed).findIndex(({ uploadState }) => uploadState === 'failed')).toBe(at < 3 ? at : -1);
    expect(await sendSession(phone, id)).toBeNull();

    expect(puts(phone)).toHaveLength(5);
    expect(await storedSessions()).toMatchObject([{ id, entryCount: 2, photoCount: 3, revision: 1 }]);
  },
);

test('F11 tapping Finish twice sends once', async () => {
  const { phone, ready } = await fieldSite();
  const id = await ready(WORK);
  expect(await Promise.all([sendSession(phone, id), sendSession(phone, id)])).toEqual([null, null]);
  expect(await sendSession(phone, id)).toBeNull();
  expect(puts(phone)).toHaveLength(4);
});

test.each([1, 2, 3, 4, 5, 6])(
  'F12 a kill at write %i of a send leaves nothing Sending, and Retry completes',
  async (at) => {
    const { phone, ready, storedSessions } = await fieldSite();
    const id = await ready(WORK);
    let writes = 0;
    await new Promise((killed) => {
      const write = (...args) => (++writes === at ? new Promise(killed) : phone.db.write(...args));
      void sendSession({ ...phone, db: Object.assign(Object.create(phone.db), { write }) }, id);
    });

    await recoverOnLaunch(phone);
    expect(await phone.session(id)).toMatchObject({
      status: 'ready',
      problem: at > 1 ? { code: 'interrupted' } : null,
    });
    expect(await sendSession(phone, id)).toBeNull();
    expect(await storedSessions()).toMatchObject([{ id, entryCount: 2, photoCount: 3 }]);
  },
);

test('a launch clears files that no row names, and no other', async () => {
  const { phone, draft } = await fieldSite();
  const id = await draft(WORK);
  phone.files.disk.set('stray.jpg', new Uint8Array(9));
  await recoverOnLaunch(phone);
  expect(await phone.files.list()).toEqual(
    photosOf(await phone.session(id)).map(({ localPath }) => localPath),
  );
});

test('F13 offline it stays Ready, a refresh sends nothing, and it goes after reconnecting', async () => {
  const { phone, project, ready } = await fieldSite();
  const id = await ready(WORK);
  phone.offline = true;
  expect(await sendSession(phone, id)).toEqual({ code: 'offline' });
  phone.offline = false;
  await refreshProject(phone, project.id);
  expect([puts(phone), (await phone.session(id)).status]).toEqual([[], 'ready']);
  expect(await sendSession(phone, id)).toBeNull();
});

test.each([
  ['200 with HTML', { status: 200, headers: { 'content-type': 'text/html' }, body: '<h1>Welcome</h1>' }],
  [
    '200 with its own JSON',
    { status: 200, headers: { 'content-type': 'application/json' }, body: '{"ok":1}' },
  ],
  ['302', { status: 302, headers: { location: '/login' } }],
  ['401', { status: 401, body: 'Log in' }],
  ['404', { status: 404, body: 'No such page' }],
  ['511', { status: 511, body: '<h1>Log in</h1>' }],
])('F14 a Wi-Fi login page that answers %s changes nothing', async (_name, page) => {
  const { phone, project, ready, item } = await fieldSite();
  const ids = [await ready(WORK), await ready([[DOOR, 1]])];
  phone.link.fault = () => page;

  for (const id of ids) {
    expect(await sendSession(phone, id)).toEqual({ code: 'unexpected_reply' });
    expect((await phone.session(id)).status).toBe('ready');
  }
  await expect(refreshProject(phone, project.id)).rejects.toMatchObject({ kind: 'unexpected_reply' });
  expect(phone.askedToSignIn).toBe(0);
  expect(await item(SLAB)).toMatchObject({ quantity: 20 });
});

test.each([
  [
    'project_archived',
    ({ admin, project }) => admin.call('changeProject', { params: project.params, body: { archived: true } }),
  ],
  [
    'not_found',
    ({ admin, project, user }) =>
      admin.call('removeMember', { params: { ...project.params, userId: user.id } }),
  ],
  ['forbidden', ({ project, user }) => project.join(user, 'viewer')],
])('F15 a send refused with %s keeps the work, through a refresh too', async (code, change) => {
  const site = await fieldSite();
  const { phone, project, admin, user } = site;
  const id = await site.ready(WORK);
  await change(site);

  expect(await sendSession(phone, id)).toEqual({ code });
  await refreshProject(phone, project.id);
  expect(await phone.session(id)).toMatchObject({
    status: 'ready',
    problem: { code },
    entries: [{ outdated: null }, { outdated: null }],
  });

  await admin.call('changeProject', { params: project.params, body: { archived: false } });
  await project.join(user, 'capturer');
  expect(await sendSession(phone, id)).toBeNull();
  expect(await site.storedSessions()).toMatchObject([{ photoCount: 3 }]);
});

test('only a session that the server has is reported as sent', async () => {
  const { phone, ready, draft } = await fieldSite();
  const id = await ready(WORK);
  expect([await sendSession(phone, id), await sendSession(phone, id)]).toEqual([null, null]);
  expect(await sendSession(phone, await draft(WORK))).toEqual({ code: 'not_ready' });
  expect(await sendSession(phone, 'discarded')).toEqual({ code: 'not_ready' });
});

test('F17 an expired token is renewed once for many requests, and a lost renewal signs no one out', async () => {
  const { phone, project, ready } = await fieldSite();
  const id = await ready(WORK);
  await phone.tokens.write({ ...(await phone.tokens.read()), token: 'expired' });
  const renewals = () => phone.link.requests.filter(({ url }) => url.endsWith('/auth/refresh'));
  phone.link.fault = ({ url }) =>
    url.endsWith('/auth/refresh') && renewals().length === 1 ? 'drop-reply' : undefined;

  expect(await sendSession(phone, id)).toEqual({ code: 'unreachable' });
  const [problem] = await Promise.all([
    sendSession(phone, id),
    refreshProject(phone, project.id),
    phone.client.listProjects(),
  ]);

  expect([problem, renewals().length, phone.askedToSignIn]).toEqual([null, 2, 0]);
});

test('F17 a refused renewal asks for the password, and the work goes after signing in', async () => {
  const { phone, ready } = await fieldSite();
  const id = await ready(WORK);
  await phone.tokens.write({ token: 'expired', refreshToken: 'revoked' });

  expect(await sendSession(phone, id)).toEqual({ code: 'refresh_refused' });
  expect(phone.askedToSignIn).toBe(1);
  await phone.signIn();
  expect(await sendSession(phone, id)).toBeNull();
});

test.each([
  ['timeout', 'hang'],
  ['internal', { status: 500, body: '{"code":"internal","message":"…"}' }],
  ['unreachable', { status: 502, body: 'Bad gateway' }],
])('a record that meets %s stays Ready, and its photos are not uploaded again', async (code, fault) => {
  const { phone, ready } = await fieldSite({ limitMs: 3_000 });
  const id = await ready(WORK);
  phone.link.fault = (request) => (isRecord(request) ? fault : undefined);
  expect(await sendSession(phone, id)).toEqual({ code });
  phone.link.fault = undefined;
  expect(await sendSession(phone, id)).toBeNull();
  expect(phone.link.requests.filter(isUpload)).toHaveLength(3);
});

test('cancelling stops at once and keeps what was uploaded', async () => {
  const { phone, ready } = await fieldSite();
  const id = await ready(WORK);
  const controller = new AbortController();
  phone.link.fault = () => (puts(phone).length === 2 ? (controller.abort(), 'hang') : undefined);

  expect(await sendSession(phone, id, { signal: controller.signal })).toEqual({ code: 'cancelled' });
  expect(photosOf(await phone.session(id)).map(({ uploadState }) => uploadState)).toEqual([
    'uploaded',
    'pending',
    'pending',
  ]);
});

test("a receipt with another hash fails the photo, and the record doesn't go", async () => {
  const { phone, ready } = await fieldSite();
  const id = await ready(WORK);
  phone.link.fault = () => ({ status: 200, body: JSON.stringify({ remotePath: '/x', sha256: '00' }) });
  expect(await sendSession(phone, id)).toMatchObject({ code: 'photo_damaged' });
  expect(puts(phone)).toHaveLength(1);
});

test('photos that the server has cleared are uploaded again in the same send', async () => {
  const { server, phone, ready, stored } = await fieldSite();
  const id = await ready(WORK);
  phone.link.fault = (request) => (isRecord(request) ? 'drop-request' : undefined);
  await sendSession(phone, id);
  await server.db
    .deleteFrom('photo')
    .where('id', '=', photosOf(await phone.session(id))[1].id)
    .execute();
  phone.link.fault = undefined;

  expect(await sendSession(phone, id)).toBeNull();
  expect(phone.link.requests.filter(isUpload)).toHaveLength(4);
  expect(photosOf(await stored(id))).toHaveLength(3);
});

test('a photo whose file is gone is named, and the rest goes once it is dropped', async () => {
  const { phone, ready, stored } = await fieldSite();
  const id = await ready(WORK);
  const [lost] = photosOf(await phone.session(id));
  phone.files.disk.delete(lost.localPath);

  expect(await sendSession(phone, id)).toEqual({ code: 'photo_lost', details: { photoIds: [lost.id] } });
  await removePhoto(phone, lost.id);
  expect(await sendSession(phone, id)).toBeNull();
  expect(photosOf(await stored(id))).toHaveLength(2);
});

test('an entry whose item was removed is flagged, and must be dropped before sending', async () => {
  const { admin, phone, project, ready, stored } = await fieldSite();
  const id = await ready(WORK);
  await admin.call('removeItem', { params: { ...project.params, itemId: project.items[1].id } });

  expect(await sendSession(phone, id)).toMatchObject({ code: 'entries_outdated' });
  await refreshProject(phone, project.id);
  const { entries, mayBeOnServer } = await phone.session(id);
  expect([mayBeOnServer, ...entries.map(({ outdated }) => outdated)]).toEqual([false, null, 'item_removed']);

  await removeEntry(phone, entries[1].id);
  expect(await sendSession(phone, id)).toBeNull();
  expect((await stored(id)).entries).toMatchObject([{ description: SLAB, note: 'East side' }]);
});

test('a refused session holds up no other, and a dead link is waited for once', async () => {
  const { admin, phone, project, ready } = await fieldSite();
  const ids = [
    await ready([[DOOR, 1]]),
    await ready([[SLAB, 1]]),
    await ready([[SLAB, 2]]),
    await ready([[SLAB, 3]]),
  ];
  await admin.call('removeItem', { params: { ...project.params, itemId: project.items[2].id } });
  phone.link.fault = () => (puts(phone).length === 3 ? 'drop-request' : undefined);

  const outcomes = await sendMany(phone, ids);

  expect([...outcomes.values()].map((problem) => problem?.code)).toEqual([
    'entries_outdated',
    undefined,
    'unreachable',
    'unreachable',
  ]);
  expect(puts(phone)).toHaveLength(3);
});
