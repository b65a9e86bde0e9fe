import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { pasted, workbook } from '../../apps/server/test/budgetFiles/sampleFiles';
import { chooseSource, confirmImport, importBudget } from '../steps/import';
import { visitAs } from '../steps/review';
import { approve, expect, send, test } from '../support/fixtures';

const figure = (page, name) =>
  page.getByRole('group', { name, exact: true }).filter({ hasNot: page.getByRole('table') });
const itemsOf = async (site, { params }) => (await site.admin.call('listItems', { params })).items;

const BIDS = workbook({
  Notes: [['Prices hold for thirty days']],
  Bids: [
    ['Airport road'],
    ['Item', 'Description', 'Unit', 'Qty', 'Unit price', 'Amount', 'Second bid'],
    ['1', 'Paving'],
    ['1.1', 'Asphalt', 't', 100, 90, 9000, 80],
    ['1.2', '<b>Signs</b>', 'ea', 1, 300, 300, 250],
    ['1.3', 'Credit for millings', 't', 10, -5, -50, -5],
    [null, 'Total', null, null, null, 9250],
  ],
});

test('a workbook is previewed, adjusted and imported, and its export changes nothing', async ({
  site,
  page,
}) => {
  const project = await site.seedProject({ items: [] });
  await visitAs(page, site.admin, `/projects/${project.id}/budget/import`);
  await chooseSource(page, { name: 'scan.pdf', buffer: Buffer.from('%PDF-1.4') });
  await expect(page.getByRole('alert')).toContainText('not a spreadsheet');

  await chooseSource(page, { name: 'bids.xlsx', buffer: BIDS });
  await expect(figure(page, 'Sum of the items')).toContainText('$9,300.00');
  await expect(figure(page, 'Total in the file')).toContainText('$9,250.00');
  await page.getByRole('tab', { name: 'Left out (3)' }).click();
  await expect(page.getByRole('row', { name: /Credit for millings/ })).toContainText(
    'Negative quantity or price',
  );

  await page.getByRole('button', { name: 'Sheet and columns' }).click();
  await page.getByRole('combobox', { name: 'Unit price' }).selectOption('G: Second bid');
  await expect(figure(page, 'Sum of the items')).toContainText('$8,250.00');
  await page.getByRole('tab', { name: 'Items (2)' }).click();
  await page.getByRole('searchbox').fill('signs');
  await page.getByRole('button', { name: 'Set the mode of 1 item' }).click();
  await page.getByRole('menuitem', { name: 'Done or not' }).click();
  await expect(page.getByRole('menu')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Import budget' })).toBeEnabled();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  await confirmImport(page);
  expect(await itemsOf(site, project)).toMatchObject([
    { chapter: '1 Paving', description: 'Asphalt', mode: 'units', amount: 800_000 },
    { description: '<b>Signs</b>', mode: 'binary', amount: 25_000 },
  ]);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  const buffer = await readFile(await (await download).path());
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await chooseSource(page, { name: 'export.xlsx', buffer });
  await expect(figure(page, 'Unchanged')).toHaveText('Unchanged2');
  await expect(figure(page, 'Change in budget')).toContainText('$0.00');
});

test('a revision shows its effect, protects approved progress and notices a budget that moved', async ({
  site,
  page,
}) => {
  const project = await site.seedProject();
  const capturer = await project.join(await site.newUser('Carla'), 'capturer');
  const [slab, painting] = project.items;
  await approve(
    site.admin,
    await send(capturer, project, [
      [slab, 15],
      [painting, 50],
    ]),
  );

  await visitAs(page, site.admin, `/projects/${project.id}/budget/import`);
  await chooseSource(
    page,
    pasted('Chapter|Description|Unit|Qty|Price\nStructure|Concrete slab|m3|40|60\nSite|Fence|m|1.200|3'),
  );
  await expect(page.getByRole('button', { name: 'Import budget' })).toBeHidden();
  await page.getByRole('button', { name: '1200 (it separates thousands)' }).click();

  await expect(figure(page, 'Change in executed')).toContainText('+$150.00');
  await expect(page.getByRole('row', { name: /Interior painting/ })).toContainText('Not in the file');
  await expect(page.getByRole('button', { name: 'Import budget' })).toBeDisabled();
  const keep = page.getByRole('checkbox', { name: 'Leave it as it is and import the rest' });
  await keep.check();

  await approve(site.admin, await send(capturer, project, [[slab, 5]]));
  await page.getByRole('button', { name: 'Import budget' }).click();
  await expect(page.getByText('The budget has changed since the preview')).toBeVisible();
  await expect(figure(page, 'Change in executed')).toContainText('+$200.00');
  await keep.check();
  await confirmImport(page);
  expect(await itemsOf(site, project)).toMatchObject([
    { id: slab.id, quantity: 40, approvedValue: 20, executedAmount: 120_000 },
    { id: painting.id, approvedValue: 50 },
    { description: 'Fence', quantity: 1200 },
  ]);
});

test('a lot list brings its house models, and a budget goes into one of them', async ({ site, page }) => {
  const project = await site.seedProject({ items: [], type: 'housing' });
  await visitAs(page, site.admin, `/projects/${project.id}/properties`);
  await page.getByRole('button', { name: 'Import a spreadsheet' }).first().click();
  await chooseSource(page, {
    name: 'lots.csv',
    buffer: Buffer.from('Lote;Modelo\n02-08-02;Roble\n02-08-03;Roble'),
  });
  await page.getByRole('button', { name: 'Import 2 lots' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const [model] = await site.admin.call('listModels', { params: project.params });
  await page.goto(`/projects/${project.id}/budget/import?modelId=${model.id}`);
  await importBudget(page, pasted('Losa|m3|20|50'));
  expect(await itemsOf(site, project)).toMatchObject([
    { propertyCode: '02-08-02', amount: 100_000 },
    { propertyCode: '02-08-03', amount: 100_000 },
  ]);
});
