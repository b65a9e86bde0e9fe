import { siteVisit } from '../capture/siteVisit';
import {
  button,
  enterValue,
  expectCaptureOpen,
  finish,
  openReview,
  startCapture,
  takePhotos,
} from '../steps/capture';
import { expect, northOfSite, test } from '../support/fixtures';

test('Acceptance check 3: 80 m from a 150 m site, accurate to 10 m, Start progress opens capture', async ({
  site,
  newPhone,
}) => {
  const { page } = await siteVisit({ site, newPhone }, { phone: { position: northOfSite(80, 10) } });
  await button(page, 'Start progress').click();
  await expectCaptureOpen(page);
  await expect(page.getByText('On site', { exact: true })).toBeVisible();
});

test('Acceptance check 4: 400 m away, capture is blocked with the distance and the limit', async ({
  site,
  newPhone,
}) => {
  const { page } = await siteVisit({ site, newPhone }, { phone: { position: northOfSite(400) } });
  await button(page, 'Start progress').click();
  await expect(page.getByText('You are 400 m from the site; capture is allowed within 150 m.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Acceptance check 5: with location permission denied, capture is blocked with a settings link', async ({
  site,
  newPhone,
}) => {
  const { page } = await siteVisit({ site, newPhone }, { phone: { permissions: ['camera'] } });
  await button(page, 'Start progress').click();
  await expect(page.getByRole('heading', { name: 'Location permission needed' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await button(page, 'Open settings').click();
  await expect(page.getByText('Allow it in the settings for this app or site')).toBeVisible();
});

test('Acceptance check 6: with 15 of 20 units approved, 6 is rejected and 5 reaches 100%', async ({
  site,
  newPhone,
}) => {
  const { page } = await siteVisit({ site, newPhone }, { approved: ({ items }) => [[items[0], 15]] });
  await startCapture(page);

  const card = await enterValue(page, 'Concrete slab', 6);
  await expect(card.getByRole('alert')).toHaveText('More than what remains: at most 5 m3.');
  await expect(page.getByText('0 items changed')).toBeVisible();

  await enterValue(page, 'Concrete slab', 5);
  await expect(card.getByRole('alert')).toHaveCount(0);
  await expect(card).toContainText('+5 m3 → 100%');
  await expect(card).toContainText('$250.00');
});

test('Acceptance check 7: at 40% approved, 30 is rejected and 60 executes a fifth of the amount', async ({
  site,
  newPhone,
}) => {
  const { page, received } = await siteVisit(
    { site, newPhone },
    { approved: ({ items }) => [[items[1], 40]] },
  );
  await startCapture(page);

  const card = await enterValue(page, 'Interior painting', 30);
  await expect(card.getByRole('alert')).toHaveText('Progress can only rise: 40% is already approved.');
  await openReview(page);
  await expect(button(page, 'Finish')).toBeDisabled();
  await button(page, 'Keep capturing').click();

  await enterValue(page, 'Interior painting', 60);
  await expect(card).toContainText('$400.00');
  await finish(page);
  await expect.poll(received).toMatchObject([{ entries: [{ value: 60, executedAmount: 0.2 * 200_000 }] }]);
});

test('Acceptance check 8: offline, two items and three photos stay Ready after Finish, with the saved message', async ({
  site,
  newPhone,
}) => {
  const { page, phone, received } = await siteVisit({ site, newPhone });
  await phone.setOffline(true);
  await startCapture(page);
  await enterValue(page, 'Concrete slab', 4);
  await takePhotos(page, 'Concrete slab', 2);
  await enterValue(page, 'Front door', true);
  await takePhotos(page, 'Front door', 1);
  await finish(page);

  await expect(page.getByText('No connection; your session is saved and ready to send')).toBeVisible();
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(page.getByRole('button', { name: /Ready/ })).toContainText(/2 items.*3 photos/);
  expect(await received()).toEqual([]);
});
