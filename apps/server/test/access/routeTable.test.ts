import { routes } from '@progress/api';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { storedRows } from '../support/storedData';
import { startServer } from '../support/testServer';
import { request, VALID_REQUESTS, waitingPhoto } from './requests';
import { buildWorld, CAPTURE_FIX, REVIEW_NOTE } from './world';

// Stated here by hand, so that a route whose rule is wrong in the contract fails too.
const OK = 'ok';
const MEMBERS = ['admin', 'reviewer', 'capturer', 'colleague', 'viewer', 'buyer'];
const each = (roles, outcome) => Object.fromEntries(roles.map((role) => [role, outcome]));
const inProject = (allowed, exceptions = {}) => ({
  ...each(MEMBERS, 403),
  ...each(allowed, OK),
  outsider: 404,
  signedOut: 401,
  ...exceptions,
});

const ANYONE = each([...MEMBERS, 'outsider', 'signedOut'], OK);
const SIGNED_IN = { ...ANYONE, signedOut: 401 };
const ADMINS = inProject(['admin'], { outsider: 403 });
const PROJECT_ADMINS = inProject(['admin']);
const CAPTURERS = inProject(['capturer', 'colleague']);
const REVIEWERS = inProject(['admin', 'reviewer']);
const ALL_MEMBERS = inProject(MEMBERS);
const MEMBERS_OF_THE_LOT = { ...ALL_MEMBERS, buyer: 404 };
const HIDDEN_WHILE_WAITING = each(['colleague', 'viewer', 'buyer'], 404);

const RULES = {
  ...each(
    ['health', 'describeApi', 'signIn', 'browserSignIn', 'refresh', 'inspectLink', 'redeemLink'],
    ANYONE,
  ),
  ...each(['signOut', 'me', 'listProjects', 'listSessions', 'approveSessions'], SIGNED_IN),
  changePassword: { ...each([...MEMBERS, 'outsider'], 422), signedOut: 401 },
  ...each(['listAccounts', 'createAccount', 'changeAccount', 'createLink'], ADMINS),
  ...each(['createProject', 'previewBudgetFile', 'previewLotFile'], ADMINS),
  ...each(['changeProject', 'listMembers', 'setMember', 'removeMember'], PROJECT_ADMINS),
  ...each(['addProperties', 'changeProperty', 'removeProperty', 'importLots'], PROJECT_ADMINS),
  ...each(['addItems', 'changeItem', 'removeItem', 'previewLineChange', 'changeModes'], PROJECT_ADMINS),
  ...each(['listModels', 'addModel', 'renameModel', 'removeModel', 'assignModel'], PROJECT_ADMINS),
  ...each(['listModelLines', 'addModelLines', 'changeModelLine', 'removeModelLine'], PROJECT_ADMINS),
  ...each(['compareBudget', 'importBudget', 'exportBudget'], PROJECT_ADMINS),
  ...each(['getProject', 'listCapturers', 'listProperties', 'listItems', 'listChapters'], ALL_MEMBERS),
  ...each(['getBundle', 'listLedger', 'listExecutedDays', 'getReport', 'listTimeline'], ALL_MEMBERS),
  ...each(['getItem', 'getItemHistory', 'getSession', 'getPhoto'], MEMBERS_OF_THE_LOT),
  ...each(['getOwnSessions', 'uploadPhoto', 'sendSession'], CAPTURERS),
  listReviewedCapturers: SIGNED_IN,
  exportTrail: REVIEWERS,
  reviewSession: { ...REVIEWERS, ...HIDDEN_WHILE_WAITING },
  reverseSession: { ...REVIEWERS, buyer: 404 },
};

/** What must be in no answer to each role, whatever the route. */
function secretsOf({ lot, item, approved, waiting, params }) {
  const evidence = [String(CAPTURE_FIX.lat), REVIEW_NOTE, ...waiting.files.keys()];
  const neighbour = [...evidence, lot.id, lot.code, item.id, approved.id];
  return {
    colleague: evidence,
    viewer: [...evidence, waiting.id],
    buyer: [...neighbour, waiting.id],
    outsider: [...neighbour, waiting.id, params.projectId],
  };
}

let server, unchangingWorld;
beforeEach(async () => {
  server = await startServer();
  unchangingWorld = await buildWorld(server);
});
afterEach(() => server.close());

async function outcomesOf(name, rule, validRequest) {
  const outcomes = {};
  for (const role of Object.keys(unchangingWorld.people)) {
    const mayWrite = routes[name].method !== 'GET' && rule[role] === OK;
    const world = mayWrite && routes[name].access !== 'public' ? await buildWorld(server) : unchangingWorld;
    const input = await validRequest(world);
    const before = mayWrite ? undefined : await storedRows(server.db);
    const { status, data } = await request(world.people[role], name, input);
    outcomes[role] = status < 300 ? OK : status;

    if (before) expect(await storedRows(server.db), `data after ${role}`).toEqual(before);
    const unknownToThem = (secretsOf(world)[role] ?? []).filter(
      (secret) => !JSON.stringify(input).includes(secret),
    );
    expect(
      unknownToThem.filter((secret) => JSON.stringify(data).includes(secret)),
      `shown to ${role}`,
    ).toEqual([]);
  }
  return outcomes;
}

test.each(Object.keys(routes))(
  '%s answers each role as its rule says, and shows none of them too much',
  async (name) => {
    expect(RULES, 'State who may call this route').toHaveProperty(name);
    expect(await outcomesOf(name, RULES[name], VALID_REQUESTS[name])).toEqual(RULES[name]);
  },
);

test.each([
  ['getSession', ({ waiting }) => ({ params: waiting.params })],
  ['getPhoto', waitingPhoto],
])('%s of work that awaits review is for its capturer and reviewers alone', async (name, validRequest) => {
  const rule = { ...ALL_MEMBERS, ...HIDDEN_WHILE_WAITING };
  expect(await outcomesOf(name, rule, validRequest)).toEqual(rule);
});

test('approving in bulk approves nothing for someone who may not review', async () => {
  const world = await buildWorld(server);
  const approvedBy = async (role) =>
    (await world.people[role].call('approveSessions', VALID_REQUESTS.approveSessions(world))).approved;
  for (const role of ['capturer', 'colleague', 'viewer', 'buyer', 'outsider'])
    expect(await approvedBy(role)).toEqual([]);
  expect(await approvedBy('reviewer')).toEqual([world.waiting.id]);
});
