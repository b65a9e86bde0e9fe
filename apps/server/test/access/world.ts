import { approve, jpeg, makeSession, northOfSite, seedProject, send, THREE_ITEMS } from '../support/scenario';
import { clientFor } from '../support/testServer';

export const REVIEW_NOTE = 'Only the reviewer and the capturer read this';
export const CAPTURE_FIX = northOfSite(37);

/**
 * A housing project with someone in each role. All the work is on the neighbour's lot,
 * which the buyer, who is limited to another lot, must learn nothing about.
 */
export async function buildWorld(server) {
  const admin = await server.newUser('Admin', { isAdmin: true });
  const project = await seedProject(admin, { lots: ['BUYER-12', 'NEIGHBOUR-13', 'SPARE-14'] });
  const [buyersLot, lot, spareLot] = project.properties;
  const member = async (name, role, extras = {}, of = project) =>
    of.join(await server.newUser(name), role, extras);
  const people = {
    admin,
    reviewer: await member('Reviewer', 'viewer', { canReview: true }),
    capturer: await member('Capturer', 'capturer'),
    colleague: await member('Colleague', 'capturer'),
    viewer: await member('Viewer', 'viewer'),
    buyer: await member('Buyer', 'viewer', { propertyIds: [buyersLot.id] }),
    outsider: await member('Outsider', 'capturer', { canReview: true }, await seedProject(admin)),
    signedOut: clientFor(server.baseUrl),
  };

  const { params } = project;
  const [item, otherItem] = await project.itemsOf(lot);
  const capture = (work) => send(people.capturer, project, work, { fix: CAPTURE_FIX });
  const approved = await capture([[item, 5, { photos: [{ bytes: await jpeg() }] }]]);
  await approve(people.reviewer, approved, { note: REVIEW_NOTE });
  const waiting = await capture([[otherItem, 40, { photos: [{ bytes: await jpeg() }] }]]);
  const [ownItem] = await admin.call('addItems', {
    params,
    body: [{ ...THREE_ITEMS[0], propertyId: lot.id }],
  });
  const model = await admin.call('addModel', { params, body: { name: 'Unused model' } });
  const modelParams = { ...params, modelId: model.id };
  const [modelLine] = await admin.call('addModelLines', { params: modelParams, body: THREE_ITEMS });

  return {
    server,
    people,
    params,
    lot,
    spareLot,
    item,
    ownItem,
    modelParams,
    modelLine,
    approved,
    waiting,
    unsent: await makeSession(project, [[item, 1]]),
    photo: await jpeg(),
  };
}
