import {
  button,
  createProject,
  field,
  fillProject,
  openTab,
  row,
  saveDialog,
  submitProject,
} from '../steps/office';
import { visitAs } from '../steps/review';
import { expect, test } from '../support/fixtures';

const stored = (site, projectId) => site.admin.call('getProject', { params: { projectId } });

test.use({
  timezoneId: 'America/Santiago',
  geolocation: { latitude: -33.45, longitude: -70.66, accuracy: 12 },
  permissions: ['geolocation'],
});

test('a one-person remodel takes one form, with the position and a pasted quote', async ({ page, site }) => {
  await visitAs(page, site.admin, '/');
  await fillProject(page, { name: 'Kitchen', type: 'Remodel', currency: 'CLP', position: '' });
  await button(page, 'Use my position').click();
  await expect(field(page, 'Coordinates')).toHaveValue('-33.45, -70.66');
  await page
    .getByRole('textbox', { name: /quote/i })
    .fill('Description\tUnit\tQuantity\tUnit price\nTiles\tm2\t12\t15000\nSink\tu\t2\t90000');
  await expect(page.getByRole('main')).toContainText('360,000');
  await page.getByRole('checkbox', { name: 'I capture and approve' }).check();
  expect(await stored(site, await submitProject(page))).toMatchObject({
    siteLat: -33.45,
    timeZone: 'America/Santiago',
    totalBudget: 360_000,
    role: 'capturer',
    allowSelfReview: true,
  });
  await expect(page.getByRole('navigation', { name: 'Project' })).not.toContainText('Properties');
});

test('a fence is typed or uploaded, and a later edit leaves it alone', async ({ page, site }) => {
  await visitAs(page, site.admin, '/');
  await fillProject(page, {
    name: 'Road',
    type: 'Infrastructure',
    line: '19.4, -99.1\nnorth end',
    radius: 40,
  });
  await button(page, 'Create project').click();
  await expect(page.getByText('Line 2 is not a latitude and a longitude')).toBeVisible();
  await field(page, 'Points').fill('19.4, -99.1\n19.5, -99.1');
  await expect(page.getByText('1 line of 11.1')).toBeVisible();
  expect(await stored(site, await submitProject(page))).toMatchObject({
    geofenceRadiusM: 40,
    siteShape: {
      type: 'LineString',
      coordinates: [
        [-99.1, 19.4],
        [-99.1, 19.5],
      ],
    },
  });

  const ring = '<coordinates>-3.7,40.4,0 -3.69,40.4,0 -3.69,40.410000001,0 -3.7,40.4,0</coordinates>';
  const kml = `<kml><Placemark><Polygon><outerBoundaryIs><LinearRing>${ring}</LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;
  const plantId = await createProject(page, {
    name: 'Plant',
    file: { name: 'plot.kml', buffer: Buffer.from(kml) },
  });
  const { siteShape } = await stored(site, plantId);
  expect(siteShape.coordinates[0][2]).toEqual([-3.69, 40.410000001]);
  await openTab(page, 'Settings');
  await field(page, 'Project name').fill('Water plant');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Water plant');
  expect((await stored(site, plantId)).siteShape).toEqual(siteShape);
});

test('projects are searched, archived and totalled by currency', async ({ page, site }) => {
  await site.seedProject({ name: 'Álamo' });
  await site.seedProject({ name: 'Cedro', currency: 'CLP' });
  const old = await site.seedProject({ name: 'Roble' });
  await visitAs(page, site.admin, '/');
  await expect(row(page, 'USD')).toContainText('$7,000.00');
  await expect(row(page, 'CLP')).toContainText('350,000');
  await page.getByRole('searchbox').fill('alamo');
  await expect(page.getByRole('article')).toHaveCount(1);

  await page.goto(`/projects/${old.id}/settings`);
  await button(page, 'Archive project').click();
  await saveDialog(page, 'Archive project');
  await page.goto('/');
  await expect(row(page, 'USD')).toContainText('$3,500.00');
  await page.getByText('Archived · 1').click();
  await expect(page.getByRole('article')).toContainText('Roble');
});

test('sections are pasted, refused when repeated, renamed and removed', async ({ page, site }) => {
  const { id } = await site.seedProject({ type: 'infrastructure' });
  await visitAs(page, site.admin, `/projects/${id}/properties`);
  await button(page, 'Add sections').click();
  await field(page, 'Codes').fill('T1\tkm 0+000 to 2+000\nT2\nT2');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toContainText(/already in use.*T2/);
  await field(page, 'Codes').fill('T1\tkm 0+000 to 2+000\nT2');
  await saveDialog(page, 'Add');
  await expect(button(page, 'Add sections')).toBeFocused();

  await button(page, 'Edit T1').click();
  await field(page, 'Code').fill('North');
  await page.keyboard.press('Escape');
  await expect(field(page, 'Code')).toHaveValue('North');
  await saveDialog(page);
  await button(page, 'Remove T2').click();
  await saveDialog(page, 'Remove');
  await expect(row(page, 'North')).toContainText('km 0+000 to 2+000');
  await expect(page.getByText('All · 1', { exact: true })).toBeVisible();
});
