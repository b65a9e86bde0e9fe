import { read as openWorkbook } from '@e965/xlsx';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { approve, seedProject, send } from '../support/scenario';
import { startServer } from '../support/testServer';
import { pasted, read } from './sampleFiles';

let server, admin, capturer;
beforeAll(async () => {
  server = await startServer();
  admin = server.admin;
  capturer = await server.newUser('Capturer');
});
afterAll(() => server.close());

const linesOf = (rows) => read(pasted(`Chapter|Description|Unit|Qty|Price\n${rows.trim()}`)).items;
const post = (route) => (project, request) =>
  admin.call(route, {
    params: project.params,
    body: Buffer.from(JSON.stringify({ action: 'revise', ...request })),
  });
const [compare, importInto] = [post('compareBudget'), post('importBudget')];
const itemsOf = async ({ params }) => (await admin.call('listItems', { params })).items;
const totalsOf = ({ params }) => admin.call('getProject', { params });

async function approveWork(project, item, value) {
  await project.join(capturer, 'capturer');
  await approve(admin, await send(capturer, project, [[item, value]]));
}

test('a preview stores nothing, and its items can be posted as they are', async () => {
  const body = Buffer.from('Concepto;Ud;Cant.;Oferta A;Oferta B\nMuro;m2;2,5;10;12');
  const query = {
    name: 'obra.csv',
    currency: 'eur',
    headerRow: 1,
    columns: 'description:0,unit:1,quantity:2,unitPrice:4',
  };
  const { items, total } = await admin.call('previewBudgetFile', { query, body });
  const project = await seedProject(admin, { items, currency: 'EUR' });
  expect([total, (await totalsOf(project)).totalBudget]).toEqual([3_000, 3_000]);

  await expect(capturer.call('previewBudgetFile', { query, body })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(
    admin.call('previewBudgetFile', { query, body: Buffer.from('%PDF-1.4') }),
  ).rejects.toMatchObject({
    code: 'file_unreadable',
    details: { reason: 'not_a_table' },
  });
});

test('a revision shows its differences, keeps progress and modes, and takes the order of the file', async () => {
  const project = await seedProject(admin);
  await approveWork(project, project.items[0], 15);
  const lines = linesOf(`
    Site|Fence|m|10|3
    Frame|CONCRETE SLAB|M3|40|60
    Finishes|Front door|ea|1|500`);

  const comparison = await compare(project, { lines });
  expect(comparison).toMatchObject({
    added: { count: 1 },
    changed: { rows: [{ before: { quantity: 20 }, after: { quantity: 40 }, executedChange: 15_000 }] },
    removed: { rows: [{ before: { description: 'Interior painting' } }] },
    unchanged: 1,
    budgetChange: -57_000,
    executedChange: 15_000,
  });
  expect(await totalsOf(project)).toMatchObject({ totalBudget: 350_000, executedAmount: 75_000 });

  await importInto(project, { lines, budgetStamp: comparison.budgetStamp });
  expect(await totalsOf(project)).toMatchObject({ totalBudget: 293_000, executedAmount: 90_000 });
  expect(await itemsOf(project)).toMatchObject([
    { description: 'Fence' },
    { id: project.items[0].id, chapter: 'Frame', unit: 'm3', approvedValue: 15 },
    { id: project.items[2].id, mode: 'binary' },
  ]);
});

test('lines with approved progress refuse a revision that would undo it, unless they are kept', async () => {
  const project = await seedProject(admin);
  await approveWork(project, project.items[0], 15);
  await approveWork(project, project.items[1], 50);
  const lines = linesOf('Structure|Concrete slab|m3|10|50\nSite|Fence|m|10|3');

  await expect(importInto(project, { lines })).rejects.toMatchObject({ code: 'quantity_below_approved' });
  expect(await totalsOf(project)).toMatchObject({ totalBudget: 350_000 });

  const result = await importInto(project, { lines, keepProtected: true });
  expect(result.protected.rows.map(({ refusal }) => refusal)).toEqual([
    'quantity_below_approved',
    'item_has_progress',
  ]);
  expect(await totalsOf(project)).toMatchObject({
    totalBudget: 350_000 + result.budgetChange,
    executedAmount: 175_000,
    itemCount: 3,
  });
});

test('an import is refused when the budget or its effect has moved since the comparison', async () => {
  const project = await seedProject(admin);
  const revision = { lines: linesOf('Structure|Concrete slab|m3|20|60') };
  const { budgetStamp } = await compare(project, revision);
  await approveWork(project, project.items[0], 5);
  await expect(importInto(project, { ...revision, budgetStamp })).rejects.toMatchObject({
    code: 'budget_changed',
  });

  const addition = { action: 'add', lines: linesOf('Site|Fence|m|10|3') };
  const once = { ...addition, budgetStamp: (await compare(project, addition)).budgetStamp };
  await importInto(project, once);
  await expect(importInto(project, once)).rejects.toMatchObject({ code: 'budget_changed' });
  expect(await itemsOf(project)).toHaveLength(4);
});

test('an import into a model or a lot touches nothing else', async () => {
  const generalItems = linesOf('Streets|Paving|m2|100|1');
  const project = await seedProject(admin, { lots: ['A-1', 'A-2'], generalItems });
  const [{ id: propertyId, modelId }] = project.properties;

  const intoModel = await importInto(project, {
    modelId,
    lines: linesOf('Structure|Concrete slab|m3|20|60'),
  });
  await importInto(project, { propertyId, lines: linesOf('Extras|Pool|ea|1|900') });
  expect(intoModel.budgetChange).toBe(2 * (120_000 - 350_000));
  expect(await totalsOf(project)).toMatchObject({ totalBudget: 2 * 120_000 + 90_000 + 10_000, itemCount: 4 });

  const other = await seedProject(admin);
  await expect(importInto(other, { modelId, lines: generalItems })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(importInto(other, { lines: [] })).rejects.toMatchObject({ code: 'invalid_request' });
  const negative = [{ description: 'Credit', mode: 'percent', quantity: -2, unitPrice: -5 }];
  await expect(importInto(other, { lines: negative })).rejects.toMatchObject({ code: 'negative_line' });
});

test.each(['en', 'es'])(
  'an export in %s imports back unchanged, and rebuilds the budget elsewhere',
  async (language) => {
    const generalItems = [
      {
        code: '007',
        chapter: 'Calles › Riego',
        description: '=1+1',
        mode: 'units',
        unit: 'm²',
        quantity: 1234.567891,
        unitPrice: 0.123456,
      },
      { description: 'Total', mode: 'percent', unitPrice: 1_500 },
      { code: '1.10', description: 'IVA\n<b>x</b>', mode: 'units', quantity: 0, unitPrice: 7 },
    ];
    const project = await seedProject(admin, { name: '"Año"/1', lots: ['02-08-02', 'A-2'], generalItems });
    const pool = { propertyId: project.properties[1].id, description: 'Pool', mode: 'binary', unitPrice: 9 };
    await admin.call('addItems', { params: project.params, body: [pool] });

    const body = Buffer.from(
      await admin.call('exportBudget', { params: project.params, query: { language } }),
    );
    const [sheet] = Object.values<any>(openWorkbook(body).Sheets);
    expect(Object.values<any>(sheet).filter((cell) => cell.v === '=1+1')).toMatchObject([{ t: 's' }]);
    const {
      items: lines,
      lots,
      total,
      statedTotal,
    } = await admin.call('previewBudgetFile', { query: { currency: 'USD' }, body });
    expect(statedTotal).toBe(total);
    const none = { count: 0 };
    expect(await compare(project, { lines, lots })).toMatchObject({
      unchanged: 7,
      added: none,
      changed: none,
      removed: none,
      newProperties: 0,
    });

    const copy = await seedProject(admin, { items: [] });
    const { budgetChange } = await importInto(copy, { lines, lots });
    const contents = async (of) =>
      (await itemsOf(of)).map(({ id, projectId, lineId, modelId, propertyId, ...item }) => item);
    expect(await contents(copy)).toEqual(await contents(project));
    expect(budgetChange).toBe((await totalsOf(project)).totalBudget);
  },
);

test('an export changes no text when it comes back, whatever the text holds', async () => {
  const texts = ['Two\r\nlines', 'Old\rbreak', '_x0041_', '_X0041_x0042_', '#N/A', 'Bell\u0007', '&#65; 🧱'];
  const items = texts.map((text) => ({
    code: text,
    chapter: text,
    description: text,
    mode: 'percent',
    unitPrice: 1,
  }));
  const project = await seedProject(admin, { items });
  const body = Buffer.from(await admin.call('exportBudget', { params: project.params }));
  const { items: lines } = await admin.call('previewBudgetFile', { query: { currency: 'USD' }, body });

  expect(lines.map((line) => line.description)).toEqual([
    'Two\nlines',
    'Old\nbreak',
    ...texts.slice(2, 5),
    'Bell',
    texts[6],
  ]);
  expect(await importInto(project, { lines })).toMatchObject({ unchanged: texts.length });
  expect(await itemsOf(project)).toMatchObject(items);
});

test('a lot list adds the lots that are new, on their house models', async () => {
  const project = await seedProject(admin, { lots: ['A-1'] });
  const body = Buffer.from('Lot,Model\na-1,Other\nA-2,MODEL A\nA-3,Model B');
  const { lots } = await admin.call('previewLotFile', { body });
  expect(await admin.call('importLots', { params: project.params, body: { lots } })).toEqual({
    added: 2,
    existing: 1,
  });
  expect(await admin.call('listModels', { params: project.params })).toMatchObject([
    { name: 'Model A', lotCount: 2 },
    { name: 'Model B', lotCount: 1 },
  ]);
});
