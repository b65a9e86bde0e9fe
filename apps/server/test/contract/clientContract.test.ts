import { lineReader, routes } from '@progress/api';
import { itemIdFor } from '@progress/domain';
import { createHash } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { makeSession, northOfSite } from '../support/scenario';
import { BACKENDS, PASSWORD, signedInPhone } from './backends';

const refused = (request, code, details?) =>
  expect(request).rejects.toMatchObject({ code, ...(details && { details }) });

describe.each(Object.keys(BACKENDS))('%s', (name) => {
  let backend;
  beforeAll(async () => void (backend = await BACKENDS[name]()));
  afterAll(() => backend.close());

  /** A capturer on a project of two houses. The items are the first house's. */
  async function site() {
    const office = await backend.addProject();
    async function member(role, extras?) {
      const phone = await signedInPhone(backend);
      await office.join(phone.user, role, extras);
      const upload = (session, [photoId, bytes]) => {
        phone.files.set(photoId, bytes);
        return phone.client.uploadPhoto({
          projectId: office.id,
          sessionId: session.id,
          photoId,
          path: photoId,
        });
      };
      async function send(session) {
        for (const file of session.files) await upload(session, file);
        return phone.client.sendSession(session.id, session.record);
      }
      const download = async () =>
        routes.getBundle.reply.parse((await phone.client.getBundle(office.id, null)).bundle);
      return { ...phone, upload, send, download };
    }
    const phone = await member('capturer');
    const { project, properties, lines } = await phone.download();
    const propertyId = properties[0].id;
    const [slab, paint] = lines.id
      .map(lineReader(lines))
      .map((line) => ({ ...line, lineId: line.id, id: itemIdFor(line, propertyId), propertyId }));
    const session = (work, fields?) => makeSession(project, work, fields);
    return { ...phone, office, member, properties, slab, paint, session };
  }

  test('signs in with the right password only, renews an expired token, and signs out', async () => {
    const phone = await signedInPhone(backend);
    const { client, user } = phone;
    await refused(client.signIn(user.email, 'wrong'), 'invalid_credentials');
    expect((await client.signIn(user.email.toUpperCase(), PASSWORD)).user.id).toBe(user.id);
    backend.expireTokens();
    expect(await client.listProjects()).toEqual([]);
    await client.signOut();
    await refused(client.listProjects(), 'refresh_refused');
    expect(phone.askedToSignIn).toBe(1);
  });

  test('a new password needs the current one, and ends the sign-in', async () => {
    const { client, user } = await signedInPhone(backend);
    await refused(client.changePassword('wrong', 'another password'), 'wrong_password');
    await refused(client.changePassword(PASSWORD, 'short'), 'invalid_request');
    await client.changePassword(PASSWORD, 'another password');
    await refused(client.listProjects(), 'refresh_refused');
    expect((await client.signIn(user.email, 'another password')).user.id).toBe(user.id);
  });

  test('lists and bundles a project for its members alone, and gives nothing while it is unchanged', async () => {
    const { client, office, send, session, slab } = await site();
    const totals = { totalBudget: 700_000, executedAmount: 0, itemCount: 6, propertyCount: 2 };
    expect(await client.listProjects()).toMatchObject([{ id: office.id, role: 'capturer', ...totals }]);
    const { bundle, etag } = await client.getBundle(office.id, null);
    expect(bundle).toMatchObject({
      full: true,
      project: totals,
      lines: { unitPrice: [5_000, 200_000, 50_000] },
    });
    const known = { cursor: bundle.cursor, etag };
    expect(await client.getBundle(office.id, known)).toBeNull();

    await send(await session([[slab, 5]]));
    expect((await client.getBundle(office.id, known)).bundle.pending).toMatchObject([
      { itemIds: [slab.id], values: [5] },
    ]);
    await refused((await signedInPhone(backend)).client.getBundle(office.id, null), 'not_found');
  });

  test('takes photos before their session, and gives them back unchanged', async () => {
    const { client, upload, session, slab } = await site();
    const made = await session([[slab, 5, { photos: 1 }]]);
    const [[photoId, bytes]] = made.files;
    await refused(client.sendSession(made.id, made.record), 'photos_missing', { photoIds: [photoId] });
    await refused(upload(made, [photoId, bytes.subarray(0, -10)]), 'invalid_photo');
    expect((await upload(made, [photoId, bytes])).sha256).toBe(
      createHash('sha256').update(bytes).digest('hex'),
    );
    await refused(upload(await session([[slab, 1]]), [photoId, bytes]), 'id_in_use');

    expect(await client.sendSession(made.id, made.record)).toEqual({ status: 'sent', revision: 1 });
    expect(Buffer.from(await client.getPhoto({ sessionId: made.id, photoId }, 'original'))).toEqual(bytes);
  });

  test('a retry changes nothing, and an edit overwrites only until the review', async () => {
    const { office, send, download, session, slab } = await site();
    const made = await session([[slab, 5, { photos: 1 }]]);
    await send(made);
    made.record.deviceNow = new Date().toISOString();
    expect(await send(made)).toEqual({ status: 'sent', revision: 1 });
    made.record.entries[0].value = 6;
    expect(await send(made)).toEqual({ status: 'sent', revision: 2 });
    await office.approve(made.id);
    expect(await send(made)).toEqual({ status: 'approved', revision: 2 });
    made.record.entries[0].value = 7;
    await refused(send(made), 'session_reviewed');
    expect((await download()).sessions).toMatchObject([{ id: made.id, executedAmount: 30_000 }]);
  });

  test('a send that arrives after a later one does not undo its edit', async () => {
    const { office, client, send, session, slab } = await site();
    const edited = await session([[slab, 3]]);
    const delayed = structuredClone({ id: edited.id, record: edited.record, files: edited.files });
    Object.assign(delayed.record, { attempt: 1 }).entries[0].value = 5;
    edited.record.attempt = 2;
    await send(edited);
    await refused(send(delayed), 'later_send_stored');
    expect(await client.getOwnSessions(office.id, [edited.id])).toMatchObject([
      { revision: 1, entries: [{ value: 3 }] },
    ]);
    [delayed.record.attempt, edited.record.attempt] = [3, 4];
    expect(await send(edited)).toEqual({ status: 'sent', revision: 1 });
    await refused(send(delayed), 'later_send_stored');
  });

  test('a session keeps the id of the one that it corrects', async () => {
    const { office, client, send, session, slab } = await site();
    const [first, correction] = [await session([[slab, 5]]), await session([[slab, 4]])];
    await send(first);
    await office.reject(first.id, 'Measure again');
    correction.record.duplicatedFrom = first.id;
    await send(correction);
    const links = (await client.getOwnSessions(office.id, [first.id, correction.id])).map(
      ({ id, duplicatedFrom }) => [id, duplicatedFrom],
    );
    expect(Object.fromEntries(links)).toEqual({ [first.id]: null, [correction.id]: first.id });
  });

  test('refuses a malformed record, a value past its item, a far position and a removed item', async () => {
    const { office, send, download, session, slab, paint } = await site();
    await refused(send(await session([[slab, -1]])), 'invalid_request');
    await refused(send(await session([[slab, 21]])), 'invalid_value', { entries: [{ limit: 20 }] });
    await refused(send(await session([[slab, 0]])), 'invalid_value', { entries: [{ reason: 'no_change' }] });
    await refused(send(await session([[slab, 1, northOfSite(400)]])), 'position_refused', {
      positions: [{ of: 'entry', reason: 'outside', distanceM: 400 }],
    });
    await office.removeLine(paint.lineId);
    await refused(send(await session([[paint, 10]])), 'entries_outdated', {
      entries: [{ reason: 'item_removed' }],
    });
    expect((await download()).sessions).toEqual([]);
  });

  test('decides the money at approval, and tells the capturer of each decision', async () => {
    const { client, office, send, download, session, slab, paint } = await site();
    const made = [
      await session([[paint, 70]]),
      await session([
        [paint, 60],
        [slab, 15],
      ]),
      await session([[slab, 6]]),
    ];
    for (const one of made) await send(one);
    await office.approve(made[0].id);
    await office.approve(made[1].id);
    await refused(office.approve(made[2].id), 'exceeds_quantity');
    await office.reject(made[2].id, 'Too much');

    const own = [];
    for (const { id } of made) own.push(...(await client.getOwnSessions(office.id, [id])));
    expect(routes.getOwnSessions.reply.parse(own)).toMatchObject([
      { status: 'approved', executedAmount: 140_000 },
      {
        sentAmount: 195_000,
        executedAmount: 75_000,
        entries: [{ superseded: true }, { progressAfter: 0.75 }],
      },
      { status: 'rejected', reviewNote: 'Too much', executedAmount: 0 },
    ]);
    const { project, properties, progress, pending } = await download();
    expect([project, ...properties].map((row) => row.executedAmount)).toEqual([215_000, 215_000, 0]);
    expect([progress.flatMap(({ values }) => values).sort(), pending]).toEqual([[15, 70], []]);
  });

  test('a viewer sees approved work without its positions, and cannot send', async () => {
    const { office, member, send, session, slab } = await site();
    const viewer = await member('viewer');
    const made = await session([[slab, 5, { photos: 1 }]]);
    const photo = { sessionId: made.id, photoId: [...made.files.keys()][0] };
    await send(made);
    expect(await viewer.download()).toMatchObject({ pending: [], photos: [], sessions: [] });
    expect(await viewer.client.getItemHistory(office.id, slab.id)).toEqual([]);
    expect(await viewer.client.getOwnSessions(office.id, [])).toEqual([]);
    await refused(viewer.client.getPhoto(photo, 'thumb'), 'not_found');
    await refused(viewer.send(await session([[slab, 1]])), 'forbidden');

    await office.approve(made.id);
    expect((await viewer.download()).photos).toMatchObject([{ id: photo.photoId, itemId: slab.id }]);
    expect((await viewer.client.getPhoto(photo, 'thumb')).length).toBeGreaterThan(0);
    expect(await viewer.client.getItemHistory(office.id, slab.id)).toMatchObject([
      { session: { id: made.id }, entry: { value: 5, lat: null, photos: [{ lat: null }] } },
    ]);
  });

  test("a member of one house gets nothing of the other, and no one takes over another's session", async () => {
    const { office, member, send, session, properties, slab } = await site();
    const made = await session([[slab, 5]]);
    await send(made);
    await refused((await member('capturer')).send(made), 'not_found');

    const neighbour = await member('capturer', { propertyIds: [properties[1].id] });
    expect(await neighbour.download()).toMatchObject({
      project: { totalBudget: 350_000, itemCount: 3 },
      properties: [{ code: 'A-2' }],
      pending: [],
    });
    await refused(neighbour.send(await session([[slab, 1]])), 'not_found');
    await refused(neighbour.client.getItemHistory(office.id, slab.id), 'not_found');
  });
});
