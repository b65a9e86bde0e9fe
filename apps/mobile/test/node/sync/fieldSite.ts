import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { createHttpClient, keepTokensInMemory } from '@progress/api';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { listItems } from '@/repositories/budgetRepository';
import { openDraft, saveEntry } from '@/repositories/draftRepository';
import { finishDrafts } from '@/repositories/finishRepository';
import { attachPhoto, keepPhoto } from '@/repositories/newPhotoRepository';
import { readWholeSession } from '@/repositories/sessionRepository';
import { downloadProject } from '@/sync/refreshProject';
import { startLink } from '../../../../../e2e/support/link';
import { jpeg, northOfSite, seedProject } from '../../../../server/test/support/scenario';
import { startServer } from '../../../../server/test/support/testServer';
import { memoryPhotoFiles } from '../support/memoryPhotoFiles';
import { openTestDatabase } from '../support/nodeSqlite';

export { approve, reject, reverse, send } from '../../../../server/test/support/scenario';
export const [SLAB, PAINT, DOOR] = ['Concrete slab', 'Interior painting', 'Front door'];
export const isRecord = ({ method, url }) => method === 'PUT' && !url.includes('/photos/');
export const isUpload = ({ method, url }) => method === 'PUT' && url.includes('/photos/');

const PASSWORD = 'a long test password';
const fix = { ...northOfSite(20), distanceM: 20 };
let server;

/** One real server for the file that calls this. */
export function withServer() {
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.close());
}

/** The app's own sync code and database, signed in over a link that a test can break. */
export async function phoneOf(user, { limitMs, baseUrl }: any = {}) {
  const link = await startLink(tmpdir(), () => server.baseUrl);
  onTestFinished(() => link.close());
  const files = memoryPhotoFiles();
  const phone: any = {
    link,
    files,
    db: await openTestDatabase(),
    tokens: keepTokensInMemory(),
    offline: false,
    askedToSignIn: 0,
    isOffline: async () => phone.offline,
    now: () => new Date(),
    newId: randomUUID,
    signIn: () => phone.client.signIn(user.email, PASSWORD),
    session: (id) => readWholeSession(phone.db, id),
  };
  phone.client = createHttpClient({
    baseUrl: baseUrl ?? `${link.url}/api`,
    tokens: phone.tokens,
    uploadFile: files.upload,
    onSignInNeeded: () => phone.askedToSignIn++,
    limitMs,
  });
  await phone.signIn();
  return phone;
}

/** A project that a capturer has downloaded. `seed` goes to `seedProject`. */
export async function fieldSite({ seed = {}, ...phoneOptions }: any = {}) {
  const { admin } = server;
  const project = await seedProject(admin, seed);
  const body = { email: `${randomUUID()}@example.test`, displayName: 'Carla', password: PASSWORD };
  const user = await project.join(await admin.call('createAccount', { body }), 'capturer');
  const phone = await phoneOf(user, phoneOptions);
  await downloadProject(phone, project.id);

  const item = async (description, propertyId = null) =>
    (await listItems(phone.db, project.id, propertyId)).find((found) => found.description === description);

  /** Each of `work` is `[description, value, { photos, photoBytes, note }]`. Gives the draft's id. */
  async function draft(work, propertyId = null) {
    const sessionId = await openDraft(phone, { projectId: project.id, propertyId }, fix);
    for (const [description, value, { photos = 0, photoBytes = 0, note = undefined } = {}] of work) {
      const target = { sessionId, item: await item(description, propertyId), fix };
      await saveEntry(phone, target, { text: String(value), note });
      for (let count = 0; count < photos; count++) {
        phone.files.disk.set('shot', await jpeg({ bytes: photoBytes }));
        const shot = { id: randomUUID(), uri: 'shot', source: 'camera', takenAt: new Date().toISOString() };
        await attachPhoto(phone, target, await keepPhoto(phone, shot));
      }
    }
    return sessionId;
  }

  async function ready(work, propertyId = null) {
    const sessionId = await draft(work, propertyId);
    if (!(await finishDrafts(phone, [sessionId]))) throw new Error('The draft could not be finished');
    return sessionId;
  }

  async function stored(sessionId) {
    const params = { sessionId };
    return { ...(await admin.call('getSession', { params })), params };
  }

  return {
    ...{ server, admin, project, user, phone, item, draft, ready, stored },
    colleague: async () => project.join(await server.newUser('Colleague'), 'capturer'),
    storedSessions: async () => (await admin.call('listSessions', { query: project.params })).items,
    executed: async () => (await admin.call('getProject', { params: project.params })).executedAmount,
  };
}
