import { NetworkError } from '@progress/api';
import { expect, test, vi } from 'vitest';
import { reopenSession } from '@/repositories/redraftRepository';
import { listSessions, listUnsentSessions } from '@/repositories/sessionRepository';
import { removeSession } from '@/repositories/unsentRepository';
import { refreshProject } from '@/sync/refreshProject';
import { sendSession } from '@/sync/sendSession';
import { approve, DOOR, fieldSite, isRecord, PAINT, reject, SLAB, withServer } from './fieldSite';

withServer();

/** The server has 5 m3 and 40%, and the phone does not know. */
async function afterLostReply() {
  const site = await fieldSite();
  const id = await site.ready([
    [SLAB, 5, { photos: 1 }],
    [PAINT, 40],
  ]);
  site.phone.link.fault = (request) => (isRecord(request) ? 'drop-reply' : undefined);
  await sendSession(site.phone, id);
  site.phone.link.fault = undefined;
  return { ...site, id, refresh: () => refreshProject(site.phone, site.project.id) };
}

test('a refresh finds an unchanged session on the server and marks it Sent, counted once', async () => {
  const { phone, id, item, refresh } = await afterLostReply();
  expect((await item(SLAB)).pendingValue).toBe(5);
  await refresh();
  const session = await phone.session(id);
  expect([session.status, session.problem, (await item(SLAB)).pendingValue]).toEqual(['sent', null, 5]);
  expect(await phone.files.list()).toEqual([session.entries[0].photos[0].localPath]);
});

test('a retry after the approval learns of it, and nothing is paid twice', async () => {
  const { admin, phone, id, stored, executed, item, refresh } = await afterLostReply();
  await approve(admin, await stored(id));
  expect(await sendSession(phone, id)).toBeNull();
  await refresh();
  expect(await phone.session(id)).toMatchObject({ status: 'approved', executedAmount: 105_000 });
  expect([await executed(), (await item(SLAB)).pendingValue]).toEqual([105_000, 0]);
});

test('a refresh leaves an edit alone, and sending it overwrites the first version', async () => {
  const { phone, id, ready, storedSessions, stored, item, refresh } = await afterLostReply();
  await reopenSession(phone, id);
  await ready([[SLAB, 7]]);
  const before = await phone.session(id);
  await refresh();
  expect(await phone.session(id)).toEqual(before);

  expect(await sendSession(phone, id)).toBeNull();
  await refresh();
  expect(await storedSessions()).toMatchObject([{ revision: 2 }]);
  expect([(await stored(id)).entries[0].value, (await item(SLAB)).pendingValue]).toEqual([7, 7]);
});

test('a send that was held up on the link cannot undo the edit that overtook it', async () => {
  const { phone, project, ready, stored } = await fieldSite();
  const id = await ready([[SLAB, 5]]);
  const deliver = phone.client.sendSession;
  const heldUp = vi.spyOn(phone.client, 'sendSession').mockRejectedValueOnce(new NetworkError('timeout'));
  await sendSession(phone, id);
  await reopenSession(phone, id);
  await ready([[SLAB, 3]]);
  expect(await sendSession(phone, id)).toBeNull();
  await refreshProject(phone, project.id);

  await expect(deliver(...heldUp.mock.calls[0])).rejects.toMatchObject({ code: 'later_send_stored' });
  expect([(await stored(id)).entries[0].value, (await phone.session(id)).attempts]).toEqual([3, 2]);
});

test.each([0, 1])(
  'an edit of a version since approved sends only what it adds (%i new photos)',
  async (photos) => {
    const { admin, phone, id, ready, stored, executed } = await afterLostReply();
    await reopenSession(phone, id);
    await ready([
      [SLAB, 7.5, { photos }],
      [DOOR, 1],
    ]);
    await approve(admin, await stored(id));

    expect(await sendSession(phone, id)).toEqual({ code: 'earlier_version_reviewed' });

    const [rest] = await listUnsentSessions(phone.db);
    expect((await phone.session(id)).status).toBe('approved');
    expect(await phone.session(rest.id)).toMatchObject({
      status: 'ready',
      photoCount: photos,
      sentAmount: 62_500,
      entries: [
        { description: SLAB, value: 2.5 },
        { description: DOOR, value: 1 },
      ],
    });
    expect(await sendSession(phone, rest.id)).toBeNull();
    await approve(admin, await stored(rest.id));
    expect(await executed()).toBe(37_500 + 80_000 + 50_000);
  },
);

test('fewer units than an approved version had are neither claimed nor thrown away', async () => {
  const { admin, phone, id, ready, stored } = await afterLostReply();
  await reopenSession(phone, id);
  await ready([[SLAB, 2]]);
  await approve(admin, await stored(id));

  expect(await sendSession(phone, id)).toEqual({ code: 'earlier_version_reviewed' });
  const [rest] = await listUnsentSessions(phone.db);
  expect((await phone.session(rest.id)).entries).toMatchObject([{ value: 0, typedText: '2' }]);
  expect(await sendSession(phone, rest.id)).toEqual({ code: 'nothing_to_send' });
});

test('an edit that adds nothing to an approved version gives way to it', async () => {
  const { admin, phone, id, ready, stored } = await afterLostReply();
  await reopenSession(phone, id);
  await ready([[PAINT, 30]]);
  await approve(admin, await stored(id));
  expect(await sendSession(phone, id)).toBeNull();
  expect(await listUnsentSessions(phone.db)).toEqual([]);
});

test('an edit of a version since rejected is kept whole, photos included', async () => {
  const { admin, phone, id, ready, stored } = await afterLostReply();
  await reopenSession(phone, id);
  await ready([[SLAB, 4]]);
  await reject(admin, await stored(id), 'Too much');

  await sendSession(phone, id);
  const [rest] = await listUnsentSessions(phone.db);

  expect(await phone.session(id)).toMatchObject({ status: 'rejected', reviewNote: 'Too much' });
  expect(await sendSession(phone, rest.id)).toBeNull();
  expect(await stored(rest.id)).toMatchObject({ photoCount: 1, entries: [{ value: 4 }, { value: 40 }] });
});

test('a session finished again unchanged takes its rejection, and is not made ready a second time', async () => {
  const { admin, phone, id, ready, stored } = await afterLostReply();
  await reopenSession(phone, id);
  await ready([]);
  await reject(admin, await stored(id), 'Too much');

  expect(await sendSession(phone, id)).toBeNull();
  expect(await listUnsentSessions(phone.db)).toEqual([]);
  expect(await phone.session(id)).toMatchObject({ status: 'rejected', reviewNote: 'Too much' });
});

test.each([true, false])(
  'a discarded session that the server has comes back as Sent (seen before: %s)',
  async (seen) => {
    const { phone, project, id, refresh } = await afterLostReply();
    await reopenSession(phone, id);
    if (seen) await refresh();
    await removeSession(phone, id);
    await refresh();
    expect(await listSessions(phone.db, project.id)).toMatchObject([{ id, status: 'sent', entryCount: 2 }]);
  },
);

test('a session sent while a whole bundle is on its way is not taken for lost', async () => {
  const { phone, project, user, ready } = await fieldSite();
  const id = await ready([[SLAB, 5]]);
  await project.join(user, 'capturer', { canReview: true });
  async function getBundle(...args) {
    const reply = await phone.client.getBundle(...args);
    expect(reply.bundle).toMatchObject({ full: true, sessions: [] });
    await sendSession(phone, id);
    return reply;
  }
  await refreshProject({ ...phone, client: { ...phone.client, getBundle } }, project.id);
  expect((await phone.session(id)).status).toBe('sent');
});

test('a sent session that a restored server lacks becomes Ready, and goes again with its photos', async () => {
  const { server, phone, project, id, stored, refresh } = await afterLostReply();
  await refresh();
  await server.db.deleteFrom('photo').where('sessionId', '=', id).execute();
  await server.db.deleteFrom('entry').where('sessionId', '=', id).execute();
  await server.db.deleteFrom('session').where('id', '=', id).execute();
  await server.db.updateTable('project').set({ epoch: 'restored' }).where('id', '=', project.id).execute();

  await refresh();

  expect(await phone.session(id)).toMatchObject({ status: 'ready', problem: { code: 'lost_by_server' } });
  expect(await sendSession(phone, id)).toBeNull();
  expect(await stored(id)).toMatchObject({ entryCount: 2, photoCount: 1 });
});
