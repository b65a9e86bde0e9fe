import AxeBuilder from '@axe-core/playwright';
import { choose, dialog } from '../steps/office';
import { downloadReport, figure, visitAs } from '../steps/review';
import { approve, expect, reverse, send, test, THREE_ITEMS } from '../support/fixtures';
import { openWhole, seedTeam, WITH_PHOTO } from './team';

const MARKUP = '=1+1 <b>x</b>';
const cellsOf = (page, name) => page.getByRole('row', { name }).getByRole('cell');

test('the ledger, the report and its workbook agree after a reversal and a new price', async ({
  page,
  site,
}) => {
  const items = THREE_ITEMS.with(0, { ...THREE_ITEMS[0], description: MARKUP });
  const { project, capturer, reviewer } = await seedTeam(site, { items });
  const [slab, , door] = project.items;
  await approve(reviewer, await send(capturer, project, [[slab, 5]]));
  const mistaken = await send(capturer, project, [[door, 1]]);
  await approve(reviewer, mistaken);
  await reverse(reviewer, mistaken);
  await site.admin.call('changeItem', {
    params: { ...project.params, itemId: slab.id },
    body: { unitPrice: 6_000 },
  });

  await visitAs(page, reviewer, `/projects/${project.id}/executed`);
  await expect(figure(page, 'Executed')).toContainText('$300.00');
  await expect(page.getByRole('row')).toHaveText([
    /Item/,
    /<b>x<\/b>.*\+\$50\.00.*Budget change/,
    /Front door.*-\$500\.00.*Reversal.*Measured again/,
    /Front door.*\+\$500\.00.*Approval/,
    /<b>x<\/b>.*\+\$250\.00.*Approval/,
  ]);
  await expect(
    page.getByRole('row', { name: /Reversal/ }).getByRole('link', { name: 'Session by Carla Ruiz' }),
  ).toHaveAttribute('href', `/sessions/${mistaken.id}`);

  const { rows } = await downloadReport(page);
  expect(rows.find((row) => row.includes(MARKUP))).toEqual(expect.arrayContaining([1_200, 300, 900]));
  await expect(cellsOf(page, MARKUP)).toHaveText([
    '$60.00',
    '$1,200.0020 m3',
    '$0.000 m3',
    '$300.005 m3',
    '$300.005 m3',
    '$900.0015 m3',
  ]);

  await page.getByLabel('To', { exact: true }).fill('');
  await page.getByLabel('From', { exact: true }).fill('2999-01-01');
  await expect(cellsOf(page, /^Total/)).toHaveText([
    '',
    '$3,700.00',
    '$300.00',
    '$0.00',
    '$300.00',
    '$3,400.00',
  ]);
  await page.getByLabel('To', { exact: true }).fill('2998-01-01');
  await expect(page.getByText('The end is before the start.')).toBeVisible();
});

test("the chart's total follows the filters, and a download that fails says why", async ({ page, site }) => {
  const { project, capturer, reviewer } = await seedTeam(site, { lots: ['A-1', 'A-2'] });
  for (const [place, lot] of project.properties.entries()) {
    await approve(reviewer, await send(capturer, project, [[(await project.itemsOf(lot))[0], place + 2]]));
  }

  await visitAs(page, reviewer, `/projects/${project.id}/executed?from=2020-01-01`);
  const total = figure(page, 'Executed under these filters');
  await expect(total).toContainText('$250.00');
  await choose(page, 'Lot', 'A-2');
  await expect(total).toContainText('$150.00');
  await page.getByLabel('To', { exact: true }).fill('2020-12-31');
  await expect(total).toHaveCount(0);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Export audit trail' }).click();
  await expect(dialog(page)).toContainText('The server cannot be reached');
});

test('a long report is paged on screen and whole on paper, with its annex', async ({ page, site }) => {
  const lots = Array.from({ length: 100 }, (_, lot) => `A-${lot + 1}`);
  const { project, capturer, reviewer } = await seedTeam(site, { lots });
  await approve(
    reviewer,
    await send(capturer, project, [[(await project.itemsOf(project.properties[0]))[0], 5, WITH_PHOTO]]),
  );

  await visitAs(page, reviewer, `/projects/${project.id}/report`);
  const lines = page.getByRole('table').getByRole('link');
  await expect(lines).toHaveCount(198);
  await page.getByLabel('Add an annex of photos').click();
  await page.emulateMedia({ media: 'print' });
  await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
  await expect(lines).toHaveCount(300);
  await expect(page.getByRole('heading', { name: 'Period report · Casa Roble' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo: A-1 · Concrete slab' })).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);

  await page.emulateMedia({ media: 'screen' });
  await page.getByLabel('Only lines that moved').click();
  await expect(lines).toHaveCount(1);
});

test('the review and progress pages pass axe and ask no other host', async ({ page, site }) => {
  const { project, capturer, reviewer } = await seedTeam(site, { lots: ['A-1', 'A-2'] });
  const [slab, painting, door] = await project.itemsOf(project.properties[0]);
  await approve(reviewer, await send(capturer, project, [[slab, 15, WITH_PHOTO]]));
  const waiting = await send(capturer, project, [
    [slab, 8, { photos: [{ source: 'gallery' }] }],
    [door, 1],
  ]);
  await send(capturer, project, [[painting, 10, WITH_PHOTO]]);
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  const home = `/projects/${project.id}`;
  await visitAs(page, reviewer, home);
  for (const address of [
    '/review',
    `/sessions/${waiting.id}`,
    home,
    `${home}/photos`,
    `${home}/items/${slab.id}`,
    `${home}/executed`,
    `${home}/report?annex=true`,
  ]) {
    await openWhole(page, address);
    await expect(page.getByRole('main')).toContainText('A-1');
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        address,
      )
      .toEqual([]);
  }
  expect([...origins]).toEqual([site.url]);
});
