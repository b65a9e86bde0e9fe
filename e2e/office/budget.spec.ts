import {
  addItem,
  addLots,
  addModel,
  applyModel,
  button,
  choose,
  createProject,
  dialog,
  field,
  openTab,
  row,
  saveDialog,
} from '../steps/office';
import { visitAs } from '../steps/review';
import { approve, expect, send, test } from '../support/fixtures';

const priceField = (page) => page.getByRole('textbox', { name: /^Unit price/ });

test('a house model is written once and reaches its lots', async ({ page, site }) => {
  await visitAs(page, site.admin, '/');
  await createProject(page, { name: 'Los Pinos', type: 'Housing development' });
  await addLots(page, 'A-001', 'A-120');
  await addLots(page, 'B-1', 'B-3');
  await expect(page.getByText('All · 123')).toBeVisible();
  await addModel(page, 'Cedar');
  await addItem(page, { description: 'Slab', quantity: '10', unit: 'm3', price: '100' });
  await applyModel(page, 'A-');

  await openTab(page, 'Budget');
  const totals = page.getByRole('group', { name: 'Totals' });
  await expect(totals).toContainText('$120,000.00');
  await button(page, 'Next').click();
  await expect(row(page, 'A-051')).toBeVisible();
  await choose(page, 'Lot', 'A-007');
  await expect(totals).toContainText('$1,000.00');
  await button(page, 'Edit Slab, A-007').click();
  await priceField(page).fill('100,5');
  await expect(dialog(page).getByRole('status')).toContainText(/Effect on 120 items.*\+\$600\.00/);
  await saveDialog(page);
  await expect(totals).toContainText('$1,005.00');
});

test('an edit shows its effect on executed money first, and keeps approved progress', async ({
  page,
  site,
}) => {
  const project = await site.seedProject();
  const carla = await project.join(await site.newUser('Carla Ruiz'), 'capturer');
  await approve(site.admin, await send(carla, project, [[project.items[0], 15]]));
  await visitAs(page, site.admin, `/projects/${project.id}/budget`);

  await button(page, 'Edit Concrete slab').click();
  await expect(field(page, 'Unit')).toBeDisabled();
  await field(page, 'Quantity').fill('14');
  await expect(dialog(page)).toContainText('below what is already approved');
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Quantity').fill('1.500');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('1.500 can be read two ways');
  await field(page, 'Quantity').fill('40');
  await priceField(page).fill('60.0125');
  await expect(dialog(page).getByRole('status')).toContainText('Executed: +$150.19');
  await saveDialog(page);
  await expect(row(page, 'Concrete slab')).toContainText(/\$60\.0125.*\$2,400\.50.*37\.5%.*\$900\.19/);

  await button(page, 'Remove Concrete slab').click();
  await expect(button(dialog(page), 'Remove')).toBeDisabled();
  await button(page, 'Cancel').click();
  await button(page, 'Remove Front door').click();
  await expect(dialog(page)).toContainText('-$500.00');
  await saveDialog(page, 'Remove');
  await expect(row(page, 'Front door')).toHaveCount(0);
});

test('modes change in bulk, across pages, at the same amounts', async ({ page, site }) => {
  const items = Array.from({ length: 70 }, (_, n) => ({
    description: `Wall ${n}`,
    mode: 'units',
    unit: 'm2',
    quantity: 3,
    unitPrice: 100,
  }));
  const { id, params } = await site.seedProject({ items });
  await visitAs(page, site.admin, `/projects/${id}/budget`);
  await page.getByRole('checkbox', { name: 'Select this page' }).check();
  await button(page, 'Select every page').click();
  await expect(page.getByText('70 lines selected')).toBeVisible();
  await button(page, 'Change mode').click();
  await page.getByRole('radio', { name: 'Done or not' }).check();
  await saveDialog(page);
  const stored = (await site.admin.call('listItems', { params })).items;
  expect(stored.map(({ mode, amount }) => [mode, amount])).toEqual(Array(70).fill(['binary', 300]));
});
