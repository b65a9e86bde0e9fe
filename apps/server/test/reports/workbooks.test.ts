import { read, utils } from '@e965/xlsx';
import { REPORT_LIMITS } from '@progress/api';
import { readXlsx } from 'hucre/xlsx';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { units, sharedOffice } from '../support/budgetFixtures';
import { approve, northOfSite, reverse, send, SITE } from '../support/scenario';

const office = sharedOffice();

async function download(site, path, params = {}) {
  const { data, headers } = await office.admin.http.get(`/projects/${site.id}/${path}`, {
    params,
    responseType: 'arraybuffer',
  });
  const { Sheets } = read(data, { cellNF: true });
  const sheets = Object.values(Sheets);
  const rowsOf = (sheet) =>
    utils.sheet_to_json<unknown[]>(sheet, { header: 1, blankrows: false, defval: null });
  return { data, headers, names: Object.keys(Sheets), sheets, rows: rowsOf(sheets[0]) };
}
const filled = (row) => row.filter((cell) => cell !== null);

test('the report is a table of real numbers, with chapter subtotals and a total', async () => {
  const site = await office.open({
    items: [
      units(20, 5_000.125, { chapter: 'Structure', code: '01.10' }),
      units(1, 200_000, { mode: 'percent' }),
    ],
  });
  await site.approved([
    [site.items[0], 5],
    [site.items[1], 40],
  ]);
  const { rows, sheets } = await download(site, 'report', { format: 'xlsx' });
  expect(rows.slice(4).map(filled)).toEqual([
    ['Structure'],
    ['01.10', 'Concrete', 'm3', 50.00125, 20, 0, 5, 5, 15, 1_000.03, 0, 250.01, 250.01, 750.02],
    ['Subtotal Structure', 1_000.03, 0, 250.01, 250.01, 750.02],
    ['No chapter'],
    ['Concrete', '%', 2_000, 100, 0, 40, 40, 60, 2_000, 0, 800, 800, 1_200],
    ['Subtotal No chapter', 2_000, 0, 800, 800, 1_200],
    ['Total', 3_000.03, 0, 1_050.01, 1_050.01, 1_950.02],
  ]);
  expect(sheets[0].J12).toMatchObject({ t: 'n', w: '3,000.03' });
});

test.each(['report', 'trail'])("in the %s, a column's title stands over its figures", async (path) => {
  const site = await office.open({ items: [units(20, 5_000)] });
  await site.approved([[site.items[0], 5]]);
  const { data } = await download(site, path, { format: 'xlsx' });
  const [{ cells }] = (await readXlsx(data, { readStyles: true })).sheets;
  const sideOf = (title) =>
    [...cells.values()].find(({ value }) => String(value).startsWith(title)).style.alignment.horizontal ??
    'left';
  expect(['Description', 'Quantity', 'Amount'].map(sideOf)).toEqual(['left', 'right', 'right']);
});

test("the titles repeat on each printed page, under a sheet's name that Excel can read", async () => {
  const site = await office.open({ items: [units(20, 5_000)] });
  const { data, sheets } = await download(site, 'report', { format: 'xlsx' });
  expect(read(data).Workbook.Names).toMatchObject([
    { Name: '_xlnm.Print_Titles', Sheet: 0, Ref: "'Period report'!$5:$5" },
  ]);
  expect(sheets[0].A5.v).toBe('Code');
});

test('in Spanish it names its selection, and pesos have no decimals', async () => {
  const site = await office.open({ currency: 'CLP', lots: ['A-1'] });
  await site.approved([[(await site.itemsOf(site.properties[0]))[0], 1]]);
  const selection = { from: '2020-01-01', propertyId: site.properties[0].id, userId: site.capturer.id };
  const { rows, names } = await download(site, 'report', { format: 'xlsx', language: 'es', ...selection });
  expect(names).toEqual(['Estimación del periodo']);
  expect(rows.slice(1, 5).map(([text]) => text)).toEqual([
    'Periodo: 2020-01-01 – hoy',
    'Moneda: CLP · Zona horaria: UTC',
    'Lote: A-1',
    'Capturado por: Carla',
  ]);
  expect(filled(rows.at(-1))).toEqual(['Total', 350_000, 0, 5_000, 5_000, 345_000]);
});

test("people's text stays text, in cells and in the file name", async () => {
  const texts = ['=1+1', '<b>x</b> & "y"', '@SUM(A1)', '#N/A', '007', 'bell\u0007', '_x0041_'];
  const site = await office.open({
    name: '=Peña "1"\r\n/../<b>',
    items: texts.map((description) => units(1, 1, { description })),
  });
  await site.approved(site.items.map((item) => [item, 1]));
  for (const path of ['report', 'trail']) {
    const { sheets, headers } = await download(site, path, { format: 'xlsx' });
    const cells = Object.values(sheets[0]);
    expect(cells.filter((cell) => cell.f)).toEqual([]);
    expect(cells.filter((cell) => cell.t === 's').map((cell) => cell.v)).toEqual(
      expect.arrayContaining(texts),
    );
    expect(headers['content-disposition']).toMatch(
      /^attachment; filename="[a-z-]+-pena-1-b\.xlsx"; filename\*=UTF-8''[A-Za-z-]+-Pe%C3%B1a-1-b\.xlsx$/,
    );
  }
});

test('the trail says who captured each figure, where and when, who approved it, and with which photos', async () => {
  office.server.setClock('2026-01-10T18:00:00Z');
  const coordinates = [SITE, northOfSite(5_000)].map(({ lng, lat }) => [lng, lat]);
  const road = { type: 'infrastructure', siteShape: { type: 'LineString', coordinates } };
  const site = await office.open({ ...road, timeZone: 'America/Mexico_City' });
  const reviewer = await site.member('Rosa', 'viewer', { canReview: true });
  const fix = northOfSite(3_200, 7);
  const session = await send(site.capturer, site, [[site.items[0], 4, { photos: 2 }]], {
    fix,
    at: '2026-01-10T15:30:00Z',
  });
  await approve(reviewer, session);
  await reverse(office.admin, session, 'Measured twice');

  const { sheets } = await download(site, 'trail');
  const [figures, photos] = sheets.map((sheet) => utils.sheet_to_json(sheet, { range: 4, raw: false }));
  const hashes = [...session.files.values()].map((bytes) => createHash('sha256').update(bytes).digest('hex'));
  const evidence = {
    'Captured by': 'Carla',
    "Captured (phone's clock)": '2026-01-10 09:30:00',
    Longitude: '-99.1332',
    'Accuracy (m)': '7',
    Station: 'km 3+200',
    'Approved by': 'Rosa',
    'Photos (SHA-256)': hashes.join('\n'),
    Session: session.id,
  };
  expect(figures).toMatchObject([
    { ...evidence, Movement: 'Approval', Quantity: '4', Amount: '200.00' },
    {
      ...evidence,
      Movement: 'Reversal',
      Amount: '-200.00',
      'Movement made by': 'Admin',
      'Review note': 'Measured twice',
    },
  ]);
  expect(photos).toMatchObject(
    hashes.map((hash) => ({ 'SHA-256': hash, Source: 'Camera', Station: 'km 3+200' })),
  );
});

test('files too large for the server’s own thread come out whole', async () => {
  const site = await office.open({ items: Array.from({ length: 600 }, () => units(2, 100)) });
  await site.approved(site.items.map((item) => [item, 1]));
  const report = await download(site, 'report', { format: 'xlsx' });
  expect(filled(report.rows.at(-1))).toEqual(['Total', 1_200, 0, 600, 600, 600]);
  expect((await download(site, 'trail')).rows.filter((row) => row[1] === 'Approval').length).toBe(600);
});

test('a report past the limit is refused, and one of its properties is not', async () => {
  const site = await office.open({ type: 'housing', items: [] });
  const { params } = site;
  const model = await office.admin.call('addModel', { params, body: { name: 'Tower' } });
  const lines = Array.from({ length: 500 }, () => units(2, 100));
  await office.admin.call('addModelLines', { params: { ...params, modelId: model.id }, body: lines });
  const lots = Array.from({ length: REPORT_LIMITS.lines / 500 + 1 }, (_, at) => ({
    code: `${at}`,
    modelId: model.id,
  }));
  const [lot] = await office.admin.call('addProperties', { params, body: lots });
  const report = (query) => office.admin.call('getReport', { params, query });

  await expect(report({})).rejects.toMatchObject({
    code: 'report_too_large',
    details: { limit: REPORT_LIMITS.lines },
  });
  expect((await report({ propertyId: lot.id })).lines).toHaveLength(500);
});
