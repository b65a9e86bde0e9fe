import { createHash, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { JpegInspector } from '../../src/photos/jpegInspector';
import { sweepPhotos } from '../../src/photos/sweep';
import { refusal } from '../support/books';
import { sharedOffice } from '../support/budgetFixtures';
import { approve, jpeg, makeSession, reverse, send, uploadPhotos } from '../support/scenario';

const office = sharedOffice();
const upload = (project, body, params = { sessionId: randomUUID(), photoId: randomUUID() }) =>
  project.capturer.call('uploadPhoto', { params, query: project.params, body });
const photoOf = (session, index = 0) => ({ ...session.params, photoId: [...session.files.keys()][index] });
const download = async (user, params, size = 'original') =>
  Buffer.from(await user.call('getPhoto', { params, query: { size } }));
const storedFiles = async () =>
  (await readdir(join(office.server.storage.dataDir, 'photos'), { recursive: true })).filter((name) =>
    name.endsWith('.jpg'),
  );

describe('an upload', () => {
  it('is stored once, byte for byte, and answered with its hash', async () => {
    const project = await office.open();
    const bytes = await jpeg({ bytes: 700_000 });
    const session = await send(project.capturer, project, [[project.items[0], 1, { photos: [{ bytes }] }]]);
    const before = await storedFiles();
    const receipt = await upload(project, bytes, photoOf(session));
    expect(receipt.sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
    expect(
      (await office.admin.http.get(receipt.remotePath, { responseType: 'arraybuffer' })).data.equals(bytes),
    ).toBe(true);
    expect(await storedFiles()).toEqual(before);
  });

  it('can be read back by its uploader alone until a session claims it', async () => {
    const project = await office.open();
    const [bytes, params] = [await jpeg(), { sessionId: randomUUID(), photoId: randomUUID() }];
    await upload(project, bytes, params);
    expect(await download(project.capturer, params)).toEqual(bytes);
    expect(await refusal(download(office.admin, params))).toEqual({ code: 'not_found' });
  });

  it('that is not a whole JPEG is refused and leaves no file', async () => {
    const project = await office.open();
    const whole = await jpeg({ width: 640, height: 480 });
    const withThumbnail = Buffer.concat([
      whole.subarray(0, 2),
      Buffer.from([0xff, 0xe1, 0, 4, 0xff, 0xd9]),
      whole.subarray(2, -50),
    ]);
    const before = await storedFiles();
    for (const body of [
      whole.subarray(0, -1),
      withThumbnail,
      await sharp(whole).png().toBuffer(),
      Buffer.from([0xff, 0xd8, 0xff, 0xd9]),
      Buffer.alloc(0),
    ]) {
      expect(await refusal(upload(project, body))).toEqual({ code: 'invalid_photo' });
    }
    expect(await storedFiles()).toEqual(before);
  });

  it('is judged the same however the network cuts it', async () => {
    const pictures = [
      await jpeg({ bytes: 3_000 }),
      await sharp(await jpeg())
        .jpeg({ progressive: true })
        .toBuffer(),
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...pictures),
        fc.integer({ min: 1, max: 200 }),
        fc.nat(2),
        (picture, chunkBytes, cut) => {
          const [inspector, bytes] = [new JpegInspector(), picture.subarray(0, picture.length - cut)];
          for (let at = 0; at < bytes.length; at += chunkBytes)
            inspector.push(bytes.subarray(at, at + chunkBytes));
          expect([inspector.isWhole, inspector.pixels]).toEqual([cut === 0, 64 * 48]);
        },
      ),
      { seed: 11, numRuns: 400 },
    );
  });

  it('with other bytes makes a new revision, and is refused once reviewed', async () => {
    const project = await office.open();
    const session = await send(project.capturer, project, [[project.items[0], 1, { photos: 1 }]]);
    const second = await jpeg();
    await upload(project, second, photoOf(session));
    expect(await refusal(approve(office.admin, session))).toEqual({ code: 'stale_revision' });
    await approve(office.admin, { ...session, revision: 2 });
    expect(await refusal(upload(project, await jpeg(), photoOf(session)))).toEqual({
      code: 'session_reviewed',
    });
    expect(await refusal(upload(project, second, photoOf(session)))).toBe('accepted');
    expect(await download(office.admin, photoOf(session))).toEqual(second);
  });

  it('that no session claims is removed after 30 days', async () => {
    const project = await office.open();
    const work = [[project.items[0], 1, { photos: 1 }]];
    const [sent, unsent] = [await send(project.capturer, project, work), await makeSession(project, work)];
    await uploadPhotos(project.capturer, unsent);
    const sweepAfter = (days) => sweepPhotos({ ...office.server, now: () => Date.now() + days * 86_400_000 });
    const before = (await storedFiles()).length;
    await sweepAfter(29);
    expect(await storedFiles()).toHaveLength(before);
    await sweepAfter(31);
    expect((await storedFiles()).length).toBeLessThan(before);
    const { code } = await refusal(
      project.capturer.call('sendSession', { params: unsent.params, body: unsent.record }),
    );
    expect(code).toBe('photos_missing');
    expect(await download(office.admin, photoOf(sent))).toEqual([...sent.files.values()][0]);
  });
});

describe("a viewer's photo", () => {
  it('is upright and carries no position, at any size', async () => {
    const project = await office.open();
    const viewer = await project.member('Vera', 'viewer');
    const bytes = await sharp(await jpeg({ width: 1600, height: 1200 }))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 25/1 57/1' } })
      .toBuffer();
    const session = await project.approved([[project.items[0], 1, { photos: [{ bytes }] }]]);
    for (const [size, height] of [
      ['original', 1600],
      ['preview', 1024],
      ['thumb', 320],
    ]) {
      const metadata = await sharp(await download(viewer, photoOf(session), size)).metadata();
      expect([metadata.exif, metadata.xmp, metadata.height]).toEqual([undefined, undefined, height]);
    }
    expect(await download(office.admin, photoOf(session))).toEqual(bytes);
  });

  it('exists only while its entry stands approved', async () => {
    const project = await office.open();
    const viewer = await project.member('Vera', 'viewer');
    const session = await send(
      project.capturer,
      project,
      project.items.slice(0, 2).map((item) => [item, 5, { photos: 1 }]),
    );
    const visible = () =>
      Promise.all(
        [0, 1].map(
          async (index) => (await refusal(download(viewer, photoOf(session, index)))) === 'accepted',
        ),
      );
    expect(await visible()).toEqual([false, false]);
    await approve(office.admin, session, { values: { [session.record.entries[1].id]: 0 } });
    expect(await visible()).toEqual([true, false]);
    await reverse(office.admin, session);
    expect(await visible()).toEqual([false, false]);
  });
});
