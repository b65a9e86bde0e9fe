import { SITE } from './device';

const AT = '2027-01-06T15:00:00Z';
const line = (id, position, chapter, description, mode, quantity, unitPrice) => ({
  ...{ id, position, chapter, description, mode, quantity, unitPrice },
  ...{ modelId: 'model', propertyId: null, code: '', unit: mode === 'units' ? 'm3' : null },
});
const lot = (id, code, executedAmount) => ({
  ...{ id, code, executedAmount, projectId: 'p', description: '', block: 'A', modelId: 'model' },
  ...{ totalBudget: 350_000, lastProgressAt: executedAmount > 0 ? new Date().toISOString() : null },
});

/** What the server was sent. */
export const received = [];

/** Two houses, the first with 15 of its slab's 20 m3 approved. An email that starts with "viewer" cannot capture. */
export function scriptedClient(api, { tokens }) {
  const project = async () => ({
    ...{ id: 'p', name: 'Los Encinos', type: 'housing', address: '12 Oak Street', currency: 'USD' },
    ...{ siteLat: SITE.lat, siteLng: SITE.lng, geofenceRadiusM: 150, siteShape: null, timeZone: 'UTC' },
    role: (await tokens.read()).token.startsWith('viewer') ? 'viewer' : 'capturer',
    ...{
      audience: 'contractor',
      canReview: false,
      isAdmin: false,
      propertyIds: null,
      allowSelfReview: false,
    },
    ...{ totalBudget: 700_000, executedAmount: 75_000, progress: 75 / 700, itemCount: 6, propertyCount: 2 },
    ...{ archived: false, downloadBytes: 2_000, lastProgressAt: AT, createdAt: AT, updatedAt: AT },
  });
  const bundle = async () =>
    api.routes.getBundle.reply.parse({
      ...{ cursor: '1', full: true, project: await project(), pending: [], sessions: [], photos: [] },
      models: [{ id: 'model', name: 'Model A' }],
      properties: [lot('a', 'A-1', 75_000), lot('b', 'A-2', 0)],
      lines: api.linesToColumns([
        line('slab', 1, 'Structure', 'Concrete slab', 'units', 20, 5_000),
        line('paint', 2, 'Finishes', 'Interior painting', 'percent', 1, 200_000),
        line('door', 3, 'Finishes', 'Front door', 'binary', 1, 50_000),
      ]),
      progress: [{ propertyId: 'a', lineIds: ['slab'], values: [15] }],
      removed: { propertyIds: [], lineIds: [], photosOfSessionIds: [] },
    });

  return {
    async signIn(email, password) {
      if (password !== 'right') throw new api.ApiError('invalid_credentials');
      return {
        token: email,
        refreshToken: email,
        user: { id: 'carla', email, displayName: 'Carla', isAdmin: false },
      };
    },
    listProjects: async () => [await project()],
    getBundle: async (_projectId, known) => (known ? null : { bundle: await bundle(), etag: '"1"' }),
    getOwnSessions: async () => [],
    getItemHistory: async () => [],
    async sendSession(_sessionId, record) {
      received.push(api.routes.sendSession.body.parse(record));
      return { status: 'sent', revision: 1 };
    },
  };
}
