import { routePath, routes } from '@progress/api';
import { randomUUID } from 'node:crypto';
import { newAccount, PASSWORD, secretOf } from '../accounts/people';
import { THREE_ITEMS } from '../support/scenario';

const QUOTE = 'Description,Unit,Quantity,Unit price\nPlaster,m2,10,12.50\n';
const asFile = (json) => Buffer.from(JSON.stringify(json));
const photoOf = (session) => ({ ...session.params, photoId: [...session.files.keys()][0] });
const ofProject = ({ params }) => ({ params });
const ofViewer = ({ people }) => ({ userId: people.viewer.id });
const withCredentials = async ({ server }) => ({ body: (await newAccount(server)).credentials });
const invitation = async ({ server }) => secretOf(await newAccount(server, { password: undefined }));
const budgetFile = ({ params, lot }) => ({
  params,
  body: asFile({ action: 'add', propertyId: lot.id, lines: THREE_ITEMS }),
});
const nothing = () => ({});

/** For each route, a request that succeeds for someone who is allowed to make it. */
export const VALID_REQUESTS = {
  health: nothing,
  describeApi: nothing,
  signIn: withCredentials,
  browserSignIn: withCredentials,
  refresh: async ({ server }) => ({
    body: { refreshToken: (await (await newAccount(server)).signIn()).refreshToken },
  }),
  signOut: nothing,
  me: nothing,
  changePassword: () => ({ body: { currentPassword: 'not the password', newPassword: PASSWORD } }),
  inspectLink: async (world) => ({ body: { token: await invitation(world) } }),
  redeemLink: async (world) => ({ body: { token: await invitation(world), password: PASSWORD } }),
  listAccounts: nothing,
  createAccount: () => ({ body: { email: `${randomUUID()}@example.test`, displayName: 'Ana' } }),
  changeAccount: (world) => ({ params: ofViewer(world), body: { displayName: 'Ana', isAdmin: true } }),
  createLink: (world) => ({ params: ofViewer(world) }),

  listProjects: nothing,
  createProject: () => ({
    body: {
      ...{
        name: 'Ring road',
        type: 'infrastructure',
        currency: 'MXN',
        timeZone: 'UTC',
        siteLat: 1,
        siteLng: 1,
      },
      siteShape: {
        type: 'LineString',
        coordinates: [
          [1, 1],
          [1, 1.1],
        ],
      },
    },
  }),
  getProject: ofProject,
  changeProject: ({ params }) => ({ params, body: { name: 'Renamed', geofenceRadiusM: 200 } }),
  listMembers: ofProject,
  setMember: (world) => ({
    params: { ...world.params, ...ofViewer(world) },
    body: { role: 'capturer', propertyIds: [world.lot.id] },
  }),
  removeMember: (world) => ({ params: { ...world.params, ...ofViewer(world) } }),
  listCapturers: ofProject,
  listReviewedCapturers: nothing,
  listProperties: ofProject,
  addProperties: ({ params }) => ({ params, body: [{ code: 'NEW-15', description: '' }] }),
  changeProperty: ({ params, lot }) => ({
    params: { ...params, propertyId: lot.id },
    body: { code: 'NEW-13' },
  }),
  removeProperty: ({ params, spareLot }) => ({ params: { ...params, propertyId: spareLot.id } }),

  listItems: ({ params }) => ({ params, query: { limit: 50 } }),
  addItems: ({ params }) => ({ params, body: THREE_ITEMS }),
  getItem: ({ params, item }) => ({ params: { ...params, itemId: item.id } }),
  changeItem: ({ params, ownItem }) => ({
    params: { ...params, itemId: ownItem.id },
    body: { quantity: 30 },
  }),
  removeItem: ({ params, ownItem }) => ({ params: { ...params, itemId: ownItem.id } }),
  previewLineChange: ({ params, item }) => ({
    params: { ...params, lineId: item.lineId },
    body: { unitPrice: 1 },
  }),
  changeModes: ({ params, ownItem }) => ({ params, body: { lineIds: [ownItem.lineId], mode: 'percent' } }),
  listChapters: ofProject,
  listModels: ofProject,
  addModel: ({ params }) => ({ params, body: { name: 'Model B' } }),
  renameModel: ({ modelParams }) => ({ params: modelParams, body: { name: 'Model B' } }),
  removeModel: ({ modelParams }) => ({ params: modelParams }),
  assignModel: ({ params, modelParams: { modelId }, spareLot }) => ({
    params,
    body: { modelId, propertyIds: [spareLot.id] },
  }),
  listModelLines: ({ modelParams }) => ({ params: modelParams }),
  addModelLines: ({ modelParams }) => ({ params: modelParams, body: THREE_ITEMS }),
  changeModelLine: ({ modelParams, modelLine }) => ({
    params: { ...modelParams, lineId: modelLine.id },
    body: { quantity: 30 },
  }),
  removeModelLine: ({ modelParams, modelLine }) => ({ params: { ...modelParams, lineId: modelLine.id } }),

  previewBudgetFile: () => ({ query: { name: 'quote.csv', currency: 'USD' }, body: Buffer.from(QUOTE) }),
  previewLotFile: () => ({
    query: { name: 'lots.csv' },
    body: Buffer.from('Code,Description\nB-1,Corner\n'),
  }),
  compareBudget: budgetFile,
  importBudget: budgetFile,
  importLots: ({ params }) => ({ params, body: { lots: [{ code: 'NEW-15' }] } }),
  exportBudget: ofProject,

  getBundle: ofProject,
  getOwnSessions: ({ params, waiting }) => ({ params, query: { ids: waiting.id } }),
  uploadPhoto: ({ params, unsent, photo }) => ({
    params: { ...unsent.params, photoId: randomUUID() },
    query: params,
    body: photo,
  }),
  getPhoto: ({ approved }) => ({ params: photoOf(approved) }),
  sendSession: ({ unsent }) => ({ params: unsent.params, body: unsent.record }),
  getSession: ({ approved }) => ({ params: approved.params }),
  listSessions: nothing,
  reviewSession: ({ waiting }) => ({ params: waiting.params, body: { decision: 'approve', revision: 1 } }),
  reverseSession: ({ approved }) => ({ params: approved.params, body: { note: 'Measured again' } }),
  approveSessions: ({ waiting }) => ({ body: { sessions: [{ id: waiting.id, revision: 1 }] } }),
  getItemHistory: ({ params, item }) => ({ params: { ...params, itemId: item.id } }),

  listLedger: ofProject,
  listExecutedDays: ofProject,
  getReport: ofProject,
  exportTrail: ofProject,
  listTimeline: ofProject,
};

export const waitingPhoto = ({ waiting }) => ({ params: photoOf(waiting) });

/** Makes a request whatever it holds, and resolves on any status. */
export function request({ http }, name, { params = {}, query, body, headers }: any) {
  const spec = routes[name];
  const type = spec.body === 'file' ? 'application/octet-stream' : 'application/json';
  return http.request({
    method: spec.method,
    url: routePath(spec, params),
    params: query,
    data: body === undefined || Buffer.isBuffer(body) ? body : asFile(body),
    headers: { 'Content-Type': type, ...headers },
    maxRedirects: 0,
  });
}
