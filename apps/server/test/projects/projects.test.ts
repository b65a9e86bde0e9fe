import { expect, test } from 'vitest';
import { refusal } from '../support/books';
import { sharedOffice } from '../support/budgetFixtures';
import { northOfSite, send } from '../support/scenario';

const office = sharedOffice();

test('a new project has the usual fence, and an empty budget shows 0%', async () => {
  const site = await office.open({ items: [] });
  expect(await site.call('getProject')).toMatchObject({
    geofenceRadiusM: 150,
    siteShape: null,
    timeZone: 'UTC',
    totalBudget: 0,
    progress: 0,
    lastProgressAt: null,
  });
});

test('people list their own projects in natural order, each with their role', async () => {
  const [tenth, second] = [await office.open({ name: 'Stage 10' }), await office.open({ name: 'stage 2' })];
  await second.join(tenth.capturer, 'viewer');
  const listed = await tenth.capturer.call('listProjects', {});
  expect(listed.map(({ name, role }) => [name, role])).toEqual([
    ['stage 2', 'viewer'],
    ['Stage 10', 'capturer'],
  ]);
});

test('an edit changes only what it names', async () => {
  const siteShape = {
    type: 'LineString',
    coordinates: [
      [-99.14, 19.43],
      [-99.13, 19.44],
    ],
  };
  const site = await office.open({ siteShape, allowSelfReview: true });
  const renamed = await site.call('changeProject', { body: { name: 'Casa Pino' } });
  expect(renamed).toMatchObject({
    name: 'Casa Pino',
    siteShape,
    allowSelfReview: true,
    totalBudget: 350_000,
  });
  expect((await site.call('changeProject', { body: { siteShape: null } })).siteShape).toBeNull();
});

test('work captured under the earlier fence still arrives, flagged', async () => {
  const site = await office.open();
  await site.call('changeProject', { body: { geofenceRadiusM: 50 } });
  const { params } = await send(site.capturer, site, [[site.items[0], 1]], { fix: northOfSite(100) });
  expect((await office.admin.call('getSession', { params })).flags).toContain('earlier_fence');
});

test('the currency is fixed by a budget, and the time zone by approved progress', async () => {
  const [empty, site] = [await office.open({ items: [] }), await office.open()];
  const change = (project, body) => refusal(project.call('changeProject', { body }));
  expect(await change(empty, { currency: 'CLP' })).toBe('accepted');
  expect(await change(site, { currency: 'CLP' })).toEqual({ code: 'currency_fixed' });
  expect(await change(site, { timeZone: 'America/Lima' })).toBe('accepted');
  await site.approved([[site.items[0], 1]]);
  expect(await change(site, { timeZone: 'UTC' })).toEqual({ code: 'time_zone_fixed' });
  expect(await change(site, { timeZone: 'America/Lima', currency: 'USD' })).toBe('accepted');
});

test('an archived project can be read, shared and reopened, but not edited', async () => {
  const site = await office.open();
  await site.call('changeProject', { body: { archived: true } });
  const edits = [
    site.call('changeProject', { body: { name: 'Other' } }),
    site.call('addProperties', { body: [{ code: 'A' }] }),
    site.call('addModel', { body: { name: 'A' } }),
    site.call('removeItem', { params: { itemId: site.items[0].id } }),
  ];
  expect(await Promise.all(edits.map(refusal))).toEqual(edits.map(() => ({ code: 'project_archived' })));

  const auditor = await site.member('Auditor', 'viewer');
  expect((await site.call('getReport', {}, auditor)).totals.contract).toBe(350_000);
  await site.call('changeProject', { body: { archived: false } });
  expect(await refusal(site.call('addModel', { body: { name: 'A' } }))).toBe('accepted');
});

test('a member stands for the usual audience unless one is given, and loses the project with their place', async () => {
  const site = await office.open();
  await site.member('Rosa', 'viewer', { canReview: true });
  await site.member('Íñigo', 'viewer', { audience: 'government' });
  const client = await site.member('Berta', 'viewer');
  expect(
    (await site.call('listMembers')).map(({ displayName, audience }) => [displayName, audience]),
  ).toEqual([
    ['Berta', 'client'],
    ['Carla', 'contractor'],
    ['Íñigo', 'government'],
    ['Rosa', 'developer'],
  ]);
  await site.call('removeMember', { params: { userId: client.id } });
  expect(await refusal(site.call('getProject', {}, client))).toEqual({ code: 'not_found' });
});

test('a viewer learns only of capturers whose work is approved', async () => {
  const site = await office.open();
  const [waiting, viewer] = [await site.member('Walter', 'capturer'), await site.member('Vera', 'viewer')];
  await site.approved([[site.items[0], 1]]);
  await send(waiting, site, [[site.items[0], 1]]);
  const namesFor = async (user) => (await site.call('listCapturers', {}, user)).map((row) => row.displayName);
  expect(await namesFor(viewer)).toEqual(['Carla']);
  expect(await namesFor(site.capturer)).toEqual(['Carla']);
  expect(await namesFor(waiting)).toEqual(['Carla', 'Walter']);
  expect(await namesFor(office.admin)).toEqual(['Carla', 'Walter']);
});

test('a reviewer learns of the capturers of every project that they review, and of no other', async () => {
  const [first, second, watched] = [await office.open(), await office.open(), await office.open()];
  const rita = await first.member('Rita', 'viewer', { canReview: true });
  await second.join(rita, 'viewer', { canReview: true });
  await watched.join(rita, 'viewer');
  const senders = [];
  for (const [site, name] of [
    [first, 'Zoe'],
    [second, 'Álvaro'],
    [watched, 'Mario'],
  ]) {
    senders.push(await site.member(name, 'capturer'));
    await send(senders.at(-1), site, [[site.items[0], 1]]);
  }
  const namesFor = async (user) =>
    (await user.call('listReviewedCapturers', {})).map((row) => row.displayName);
  expect(await namesFor(rita)).toEqual(['Álvaro', 'Zoe']);
  expect(await namesFor(senders[0])).toEqual([]);
  expect(await namesFor(office.admin)).toEqual(expect.arrayContaining(['Álvaro', 'Mario', 'Zoe']));
});

test("another project's ids are not found, wherever a request names them", async () => {
  const site = await office.open({
    lots: ['A-1'],
    generalItems: [{ description: 'Road', mode: 'percent', unitPrice: 1 }],
  });
  const other = await office.open({ lots: ['B-1'] });
  const [{ id: propertyId, modelId }] = other.properties;
  const [{ id: itemId, lineId }] = await other.itemsOf(other.properties[0]);
  const attempts = {
    setMember: { params: { userId: site.capturer.id }, body: { role: 'viewer', propertyIds: [propertyId] } },
    addProperties: { body: [{ code: 'A-2', modelId }] },
    changeProperty: { params: { propertyId }, body: { code: 'X' } },
    removeProperty: { params: { propertyId } },
    addItems: { body: [{ description: 'Wall', mode: 'binary', unitPrice: 1, propertyId }] },
    getItem: { params: { itemId } },
    changeItem: { params: { itemId: site.items[0].id }, body: { propertyId } },
    changeModes: { body: { lineIds: [lineId], mode: 'binary' } },
    previewLineChange: { params: { lineId }, body: { unitPrice: 1 } },
    assignModel: { body: { modelId, propertyIds: [site.properties[0].id] } },
    addModelLines: { params: { modelId }, body: [] },
    removeModelLine: { params: { modelId, lineId } },
    removeModel: { params: { modelId } },
  };
  for (const [route, input] of Object.entries(attempts)) {
    expect([route, await refusal(site.call(route, input))]).toEqual([route, { code: 'not_found' }]);
  }
  expect(await site.call('getProject')).toMatchObject({ propertyCount: 1, totalBudget: 350_001 });
});
