import { addItem, createProject, inviteMember, redeemLink, row } from '../steps/office';
import { approveOnPage, downloadReport, openFromQueue } from '../steps/review';
import { expect, send, test } from '../support/fixtures';

test.use({ firstRun: true });

const MARKUP = '=1+1 <b>x</b>';
const password = 'a long first password';

test('an office goes from the first-run link to a downloaded report through the pages alone', async ({
  page,
  site,
  browser,
}) => {
  await redeemLink(page, site.setupLink, { name: 'Olga Prieto', email: 'olga@example.test', password });
  const projectId = await createProject(page, { name: MARKUP });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
  await addItem(page, {
    description: MARKUP,
    chapter: 'Structure',
    quantity: '20,5',
    unit: 'm3',
    price: '1.234,56',
  });
  await addItem(page, { description: 'Painting', mode: 'Percentage', amount: '2,000.00' });
  await expect(row(page, MARKUP)).toContainText('$25,308.48');
  await expect(page.locator('main b')).toHaveCount(0);

  const invitation = await inviteMember(page, { name: 'Carla Ruiz', email: 'carla@example.test' });
  const hers = await browser.newPage({ locale: 'en-US' });
  await redeemLink(hers, invitation, { password });
  await expect(hers.getByRole('link', { name: MARKUP })).toBeVisible();
  await hers.goto(invitation);
  await expect(hers.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
  await hers.close();

  const carla = await site.signIn('carla@example.test', password);
  const project = await carla.call('getProject', { params: { projectId } });
  expect(project).toMatchObject({ siteLat: 19.4326, siteLng: -99.1332, geofenceRadiusM: 150 });
  const [slab, painting] = (await carla.call('listItems', { params: { projectId } })).items;
  await send(carla, project, [
    [slab, 10, { photos: 1 }],
    [painting, 25],
  ]);

  await openFromQueue(page);
  await approveOnPage(page);
  await page.goto(`/projects/${projectId}`);
  const { name, rows } = await downloadReport(page);
  expect(name).toMatch(/^[^<>=/]+\.xlsx$/);
  expect(rows.find((cells) => cells.includes(MARKUP) && cells.includes(25_308.48))).toContain(12_345.6);
  expect(rows.find((cells) => cells.includes(27_308.48))).toContain(12_845.6);
});
