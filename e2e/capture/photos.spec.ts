import sharp from 'sharp';
import {
  button,
  enterValue,
  finish,
  itemCard,
  pickFromGallery,
  startCapture,
  takePhotos,
  thumbnails,
} from '../steps/capture';
import { openProject } from '../steps/projects';
import { expect, jpeg, northOfSite, test } from '../support/fixtures';
import { siteVisit } from './siteVisit';

const SLAB = 'Concrete slab';

test('photos arrive upright, at most 1920 px long, never enlarged, bare of metadata and labelled by source', async ({
  site,
  newPhone,
}) => {
  const { page, received } = await siteVisit({ site, newPhone });
  const sideways = await sharp(await jpeg({ width: 4000, height: 3000 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await startCapture(page);
  const card = await pickFromGallery(page, SLAB, [sideways, await jpeg({ width: 800, height: 600 })]);
  await enterValue(page, SLAB, 2);
  await expect(thumbnails(card)).toHaveCount(2, { timeout: 90_000 });
  await takePhotos(page, SLAB);
  await finish(page);

  await expect.poll(received).toHaveLength(1);
  const [{ id: sessionId, entries }] = await received();
  const { photos } = entries[0];
  expect(photos.map(({ source }) => source)).toEqual(['gallery', 'gallery', 'camera']);
  const stored = async ({ id: photoId }) =>
    sharp(Buffer.from(await site.admin.call('getPhoto', { params: { sessionId, photoId } }))).metadata();
  expect(await stored(photos[0])).toMatchObject({ format: 'jpeg', width: 1440, height: 1920 });
  expect(await stored(photos[0])).not.toHaveProperty('exif');
  expect(await stored(photos[1])).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
});

test('a photo is refused outside, held while imprecise even through a restart, and takes the fix that then passes', async ({
  site,
  newPhone,
}) => {
  const { page, phone, project, received } = await siteVisit({ site, newPhone });
  await startCapture(page);
  await button(await enterValue(page, SLAB, 2), 'Take photos').click();

  await phone.standAt(northOfSite(400));
  await expect(page.getByRole('alert').filter({ hasText: 'You have left the site' })).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert').filter({ hasText: '1 photo was not added' })).toContainText(
    'You are outside the site.',
  );
  await button(page, 'Dismiss').click();

  await phone.standAt(northOfSite(100, 90));
  const notice = page.getByRole('alert').filter({ hasText: /1 photo (is waiting|was not added)/ });
  // A shot is still refused until the rough fix has reached the app.
  await expect(async () => {
    if (await notice.isVisible()) await button(page, 'Dismiss').click();
    await button(page, 'Take photo').click();
    expect(await notice.textContent()).toContain('waiting for a precise position');
  }).toPass();
  await page.reload();
  await expect(page.getByText('1 photo is waiting for a precise position')).toBeVisible();
  await openProject(page, project.name);
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await button(page, /^Review the draft/).click();
  await expect(button(page, 'Finish')).toBeDisabled();

  await phone.standAt(northOfSite(60, 15));
  await button(page, 'Finish').click();
  await expect.poll(received).toMatchObject([{ entries: [{ photos: [northOfSite(60, 15)] }] }]);
});

test('an item takes ten photos, and removing one makes room again', async ({ site, newPhone }) => {
  const { page } = await siteVisit({ site, newPhone });
  await startCapture(page);
  const card = await pickFromGallery(page, SLAB, await Promise.all(Array.from({ length: 11 }, () => jpeg())));
  await expect(page.getByRole('alert').getByText('An item takes at most 10 photos.')).toBeVisible();
  await expect(thumbnails(card)).toHaveCount(10);
  await button(page, 'Dismiss').click();

  await button(card, 'Take photos').click();
  await expect(page.getByText('10 of 10 photos')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await button(page, 'Photo 1').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await button(page, 'Remove').click();
  await button(page, 'Close').click();
  await expect(page.getByText('9 of 10 photos')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('a file that is no picture is refused, and the last approved photo is at hand offline', async ({
  site,
  newPhone,
}) => {
  const { page, phone } = await siteVisit(
    { site, newPhone },
    { approved: ({ items }) => [[items[0], 5, { photos: 1 }]] },
  );
  await startCapture(page);
  await expect(button(itemCard(page, SLAB), 'Last approved photo').locator('img')).toBeVisible();
  await phone.setOffline(true);
  await pickFromGallery(page, SLAB, [Buffer.from('not a picture')]);
  await expect(page.getByRole('alert').getByText('The picture could not be read')).toBeVisible();

  await button(page, 'Last approved photo').click();
  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Last approved photo' }).first(),
  ).toBeVisible();
});
