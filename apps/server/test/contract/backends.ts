import { createHttpClient, keepTokensInMemory, uploadWithAxios } from '@progress/api';
import { FakeServer } from '@progress/api/fake';
import { randomUUID } from 'node:crypto';
import { approve, reject, seedProject, SITE, THREE_ITEMS } from '../support/scenario';
import { startServer } from '../support/testServer';

export const PASSWORD = 'a long test password';
const LOTS = ['A-1', 'A-2'];
const newEmail = () => `${randomUUID()}@example.test`;

/** Each gives a phone's client and the office's side of a project of two houses, in the same terms. */
export const BACKENDS = {
  async 'the real server'() {
    const server = await startServer();
    const { admin } = server;
    let days = 0;
    const stored = async (sessionId) => ({
      ...(await admin.call('getSession', { params: { sessionId } })),
      params: { sessionId },
    });
    return {
      close: server.close,
      expireTokens: () => server.setClock(Date.now() + ++days * 86_400_000),
      connect: ({ readFile, ...options }) =>
        createHttpClient({ ...options, baseUrl: server.baseUrl, uploadFile: uploadWithAxios(readFile) }),
      addUser: () =>
        admin.call('createAccount', {
          body: { email: newEmail(), displayName: 'Carla', password: PASSWORD },
        }),
      async addProject() {
        const { id, params, properties, join } = await seedProject(admin, { lots: LOTS });
        const { modelId } = properties[0];
        return {
          id,
          join,
          removeLine: (lineId) => admin.call('removeModelLine', { params: { ...params, modelId, lineId } }),
          approve: async (sessionId) => approve(admin, await stored(sessionId)),
          reject: async (sessionId, note) => reject(admin, await stored(sessionId), note),
        };
      },
    };
  },

  async 'the fake'() {
    const fake = new FakeServer();
    return {
      close() {},
      expireTokens: () => fake.accounts.expireAccessTokens(),
      connect: (options) => fake.connect(options),
      addUser: () => fake.accounts.add(newEmail(), PASSWORD, 'Carla'),
      addProject() {
        const [id, modelId] = [randomUUID(), 'model'];
        fake.addProject({
          ...{ id, name: 'Casa Roble', type: 'housing', address: '12 Oak Street', currency: 'USD' },
          ...{ siteLat: SITE.lat, siteLng: SITE.lng, models: [{ id: modelId, name: 'Model A' }] },
          properties: LOTS.map((code, index) => ({ id: `lot${index}`, code, block: 'A', modelId })),
          lines: THREE_ITEMS.map((line, index) => ({ ...line, id: `line${index}`, modelId })),
        });
        return {
          id,
          join: (user, role, extras) => fake.setMember(id, user.id, { role, ...extras }),
          removeLine: (lineId) => fake.removeLine(id, lineId),
          approve: async (sessionId) => fake.approve(id, sessionId),
          reject: async (sessionId, note) => fake.reject(id, sessionId, note),
        };
      },
    };
  },
};

/** A new user's signed-in client, with the photo files of its phone. */
export async function signedInPhone(backend) {
  const [user, files] = [await backend.addUser(), new Map()];
  const phone: any = { user, files, askedToSignIn: 0 };
  phone.client = backend.connect({
    tokens: keepTokensInMemory(),
    readFile: async (path) => files.get(path),
    onSignInNeeded: () => phone.askedToSignIn++,
  });
  await phone.client.signIn(user.email, PASSWORD);
  return phone;
}
