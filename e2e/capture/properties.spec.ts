import {
  button,
  chooseProperty,
  enterValue,
  finish,
  itemCard,
  openReview,
  startCapture,
  takePhotos,
} from '../steps/capture';
import { goBack } from '../steps/projects';
import { expect, northOfSite, SITE, test, THREE_ITEMS } from '../support/fixtures';
import { siteVisit } from './siteVisit';

const [SLAB, PAINT] = ['Concrete slab', 'Interior painting'];
const STREET = { ...THREE_ITEMS[0], description: 'Street paving' };
const housing = { lots: ['A-1', 'A-2', 'A-3', 'A-4'], generalItems: [STREET] };

test('Next house goes on offline without starting over, and General works has a draft of its own', async ({
  site,
  newPhone,
}) => {
  const { page, phone } = await siteVisit({ site, newPhone }, { project: housing });
  await phone.setOffline(true);
  await startCapture(page, 'A-1');
  await enterValue(page, SLAB, 5);
  await finish(page);
  await button(page, 'Next house').click();

  await chooseProperty(page, 'General works');
  await enterValue(page, STREET.description, 7);
  await goBack(page);
  await chooseProperty(page, 'A-2');
  await expect(itemCard(page, SLAB).getByRole('textbox')).toHaveValue('');
  await goBack(page);
  await chooseProperty(page, 'A-1');
  await expect(itemCard(page, SLAB)).toContainText('Awaiting review: 5 m3');
  await goBack(page);
  await chooseProperty(page, 'General works');
  await expect(itemCard(page, STREET.description).getByRole('textbox')).toHaveValue('7');
});

test('choosing a house after walking off goes through the check again', async ({ site, newPhone }) => {
  const { page, phone } = await siteVisit({ site, newPhone }, { project: housing });
  await button(page, 'Start progress').click();
  await expect(page.getByText('On site', { exact: true })).toBeVisible();
  await phone.standAt(northOfSite(400));
  await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^A-3,/ }).click();
  await expect(page.getByRole('heading', { name: 'Outside the site' })).toBeVisible();
  await phone.standAt(northOfSite(30));
  await expect(page.getByRole('heading', { name: 'A-3' })).toBeVisible();
});

test('Apply to other houses checks each value against its own lot and copies no photo', async ({
  site,
  newPhone,
}) => {
  const approved = async (project) => [[(await project.itemsOf(project.properties[1]))[0], 18]];
  const { page, received } = await siteVisit({ site, newPhone }, { project: housing, approved });
  await startCapture(page, 'A-1');
  await enterValue(page, SLAB, 5);
  await takePhotos(page, SLAB);
  await enterValue(page, PAINT, 30);
  await openReview(page);
  await page.getByRole('button', { name: 'Apply to other houses' }).click();
  for (const code of ['A-2', 'A-3']) await page.getByRole('checkbox', { name: code }).click();
  await button(page, 'Check 2 houses').click();
  await expect(page.getByRole('group', { name: 'A-2' })).toContainText(
    'More than what remains: at most 2 m3.',
  );
  await button(page, 'Finish 3 houses').click();

  await expect.poll(received).toHaveLength(3);
  const byLot = (await received()).map((session) => [
    session.propertyCode,
    { photos: session.photoCount, values: session.entries.map(({ value }) => value) },
  ]);
  expect(Object.fromEntries(byLot)).toEqual({
    'A-1': { photos: 1, values: [5, 30] },
    'A-2': { photos: 0, values: [30] },
    'A-3': { photos: 0, values: [5, 30] },
  });
});

test('on a 12 km road, 300 m off the axis is refused, both ends pass, and entries show their station', async ({
  site,
  newPhone,
}) => {
  const siteShape = {
    type: 'LineString',
    coordinates: [
      [SITE.lng, SITE.lat],
      [SITE.lng, northOfSite(12_000).lat],
    ],
  };
  const offAxis = { ...northOfSite(6_000), lng: SITE.lng + 0.002862 };
  const project = { type: 'infrastructure', siteShape, geofenceRadiusM: 50 };
  const { page, phone } = await siteVisit({ site, newPhone }, { project, phone: { position: offAxis } });
  await button(page, 'Start progress').click();
  await expect(page.getByText('You are 300 m from the site; capture is allowed within 50 m.')).toBeVisible();

  await phone.standAt(northOfSite(0));
  await expect(page.getByText('km 0+000')).toBeVisible();
  await enterValue(page, SLAB, 1);
  await phone.standAt(northOfSite(12_000));
  await expect(page.getByText('km 12+000')).toBeVisible();
  await enterValue(page, PAINT, 10);
  await openReview(page);
  await expect(itemCard(page, SLAB)).toContainText('km 0+000');
  await expect(itemCard(page, PAINT)).toContainText('km 12+000');
});
