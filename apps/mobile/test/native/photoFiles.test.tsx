import { createHash } from 'node:crypto';
import { createHttpClient, keepTokensInMemory } from '@progress/api';
import { openPhotoFiles } from '@/services/photoFiles';
import { phone, resetFileSystem } from './support/standInFileSystem';

jest.unmock('@/services/photoFiles');
jest.mock('expo-file-system', () => jest.requireActual('./support/standInFileSystem'));

const JPEG = Uint8Array.from([0xff, 0xd8, 0, 1, 2, 0xff, 0xd9]);
const SHA256 = createHash('sha256').update(JPEG).digest('hex');
const PHOTO = { projectId: 'p', sessionId: 's', photoId: 'f', path: 'f.jpg' };
const files = openPhotoFiles('carla');

async function keepPhoto() {
  phone.disk.set('file:///cache/shot', JPEG);
  return files.keep('file:///cache/shot', 'f.jpg');
}

async function client() {
  const tokens = keepTokensInMemory();
  await tokens.write({ token: 'secret', refreshToken: 'next' });
  return createHttpClient({
    baseUrl: 'https://progress.example.test/api',
    tokens,
    uploadFile: files.upload,
    limitMs: 50,
  });
}

beforeEach(() => {
  resetFileSystem();
  phone.reply = async () => ({ status: 200, body: JSON.stringify({ remotePath: '/f', sha256: SHA256 }) });
});

test('F9 a photo leaves the cache, and still uploads after the documents folder has moved', async () => {
  expect(await keepPhoto()).toBe(JPEG.length);
  expect([...phone.disk.keys()]).toEqual(['file:///first/photos/carla/f.jpg']);
  phone.documents = 'file:///second';
  phone.disk = new Map([['file:///second/photos/carla/f.jpg', JPEG]]);
  const onProgress = jest.fn();

  const receipt = await (await client()).uploadPhoto(PHOTO, { onProgress });

  expect(await files.sha256('f.jpg')).toBe(receipt.sha256);
  expect(onProgress).toHaveBeenCalledWith(JPEG.length, null);
  expect(phone.uploads).toMatchObject([
    {
      url: 'https://progress.example.test/api/sessions/s/photos/f?projectId=p',
      existed: true,
      httpMethod: 'PUT',
      uploadType: 0,
      sessionType: 'foreground',
      headers: { Authorization: 'Bearer secret', 'Content-Type': 'image/jpeg' },
    },
  ]);
});

test('a full disk leaves no part of a photo', async () => {
  phone.full = true;
  await expect(keepPhoto()).rejects.toThrow('No space left');
  await expect(files.write('g.jpg', JPEG)).rejects.toThrow('No space left');
  expect([await files.list(), await files.size('f.jpg')]).toEqual([[], null]);
});

test.each([
  [409, '{"code":"project_archived","message":"…"}', { code: 'project_archived' }],
  [511, '<h1>Log in</h1>', { kind: 'unexpected_reply', status: 511 }],
  [200, '<h1>Welcome</h1>', { kind: 'unexpected_reply' }],
])('an upload that resolves with %i and no receipt is a failure', async (status, body, failure) => {
  await keepPhoto();
  phone.reply = async () => ({ status, body });
  await expect((await client()).uploadPhoto(PHOTO)).rejects.toMatchObject(failure);
});

test('an upload that never settles is aborted at the time limit', async () => {
  await keepPhoto();
  phone.reply = () => new Promise(() => {});
  await expect((await client()).uploadPhoto(PHOTO)).rejects.toMatchObject({ kind: 'timeout' });
  expect(phone.uploads[0].signal.aborted).toBe(true);
});

test('a missing file is never handed to the uploader, and removing one is no error', async () => {
  await expect((await client()).uploadPhoto(PHOTO)).rejects.toThrow();
  await files.remove('f.jpg');
  expect([phone.uploads, await files.list()]).toEqual([[], []]);
});

test("removing one account's folder leaves another's", async () => {
  await keepPhoto();
  const other = openPhotoFiles('diego');
  await other.write('f.jpg', JPEG);
  await files.removeAll();
  expect([await files.list(), await other.list()]).toEqual([[], ['f.jpg']]);
});
