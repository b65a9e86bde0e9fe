import {
  button,
  enterValue,
  expectCaptureOpen,
  finish,
  itemCard,
  startCapture,
  takePhotos,
  thumbnails,
} from '../steps/capture';
import { goBack, openProject, signIn } from '../steps/projects';
import { expect, northOfSite, test } from '../support/fixtures';
import { siteVisit } from './siteVisit';

const [SLAB, PAINT] = ['Concrete slab', 'Interior painting'];
/** Nothing on the screen marks the end of a save, so a kill leaves it this long. */
const SAVE_ALLOWANCE_MS = 1_500;

async function killAndResume({ phone, project, user }) {
  await phone.kill();
  const page = await phone.launch();
  // Chromium writes localStorage late, so a kill this soon after signing in can lose the sign-in. Work is in SQLite.
  const password = page.getByLabel('Password', { exact: true });
  await password.or(page.getByRole('heading', { name: 'My projects' })).waitFor();
  if (await password.isVisible()) await signIn(page, user);
  await openProject(page, project.name);
  await startCapture(page);
  return page;
}

test('F1 a value whose field was never left is there after a kill', async ({ site, newPhone }) => {
  const visit = await siteVisit({ site, newPhone });
  const { page } = visit;
  await startCapture(page);
  await itemCard(page, SLAB).getByRole('textbox').pressSequentially('12,');
  await page.waitForTimeout(SAVE_ALLOWANCE_MS);

  const reopened = await killAndResume(visit);
  await expect(itemCard(reopened, SLAB).getByRole('textbox')).toHaveValue('12,');
});

test('F2 after a kill with the camera open the draft returns, and every photo that it lists sends', async ({
  site,
  newPhone,
}) => {
  const visit = await siteVisit({ site, newPhone });
  const { page, received } = visit;
  await startCapture(page);
  await button(await enterValue(page, SLAB, 4), 'Take photos').click();
  await button(page, 'Take photo').click();
  await expect(thumbnails(page)).toHaveCount(1);
  await button(page, 'Take photo').click();

  const reopened = await killAndResume(visit);
  await expect(itemCard(reopened, SLAB).getByRole('textbox')).toHaveValue('4');
  const photoCount = await thumbnails(reopened).count();
  expect(photoCount).toBeGreaterThan(0);
  await finish(reopened);
  await expect.poll(received).toMatchObject([{ photoCount }]);
});

test('F4 an imprecise fix is refused after the wait, and trying again works', async ({ site, newPhone }) => {
  const { page, phone } = await siteVisit({ site, newPhone }, { phone: { position: northOfSite(20, 51) } });
  await button(page, 'Start progress').click();
  await expect(page.getByText('±51 m')).toBeVisible();
  await expect(page.getByText('Time left')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Location too imprecise' })).toBeVisible({
    timeout: 60_000,
  });
  await button(page, 'Try again').click();
  await expect(page.getByText('Time left')).toBeVisible();
  await phone.standAt(northOfSite(20, 50));
  await expectCaptureOpen(page);
});

for (const [locale, oneAndAHalf] of [
  ['es-MX', '1.5'],
  ['es-ES', '1,5'],
  ['en-US', '1.5'],
]) {
  test(`F5 a comma and a point both make one and a half in ${locale}`, async ({ site, newPhone }) => {
    // The region decides how numbers look; the language is set only so that the steps can read the screens.
    const beforeLoad = (context) => context.addInitScript(() => localStorage.setItem('language', 'en'));
    const { page } = await siteVisit({ site, newPhone }, { phone: { locale, beforeLoad } });
    await startCapture(page);
    for (const [typed, read] of [
      ['1,5', oneAndAHalf],
      ['1,', '1'],
      ['1.5', oneAndAHalf],
    ]) {
      const field = (await enterValue(page, SLAB, '')).getByRole('textbox');
      await field.pressSequentially(typed);
      await expect(itemCard(page, SLAB)).toContainText(`+${read} m3`);
      await expect(field).toHaveValue(typed);
    }
  });
}

test('F6 a photo that the disk refuses gives a clear error, no empty photo, and keeps earlier work', async ({
  site,
  newPhone,
}) => {
  const { page, received } = await siteVisit({ site, newPhone });
  await startCapture(page);
  const card = await enterValue(page, SLAB, 4);
  await takePhotos(page, SLAB);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException('Full', 'QuotaExceededError'));
  });
  await button(card, 'Take photos').click();
  await button(page, 'Take photo').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert').filter({ hasText: 'was not added' })).toContainText(
    'Free up some storage.',
  );
  await finish(page);
  await expect.poll(received).toMatchObject([{ photoCount: 1, entries: [{ value: 4 }] }]);
});

test('F8 a draft reviewed and sent 5 km away keeps the positions that it recorded', async ({
  site,
  newPhone,
}) => {
  const { page, phone, received } = await siteVisit({ site, newPhone });
  await startCapture(page);
  await enterValue(page, SLAB, 4);
  await takePhotos(page, SLAB);
  await goBack(page);

  await phone.standAt(northOfSite(5_000));
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await page.getByRole('button', { name: /^Resume the draft/ }).click();
  await expect(page.getByRole('heading', { name: 'Outside the site' })).toBeVisible();
  await button(page, 'Review without editing').click();
  await button(page, 'Finish').click();

  const onSite = northOfSite(20);
  await expect
    .poll(received)
    .toMatchObject([{ startLat: onSite.lat, entries: [{ ...onSite, photos: [onSite] }] }]);
});

for (const [when, before, during] of [
  ['in 1980', new Date('1980-01-06'), null],
  ['a year ahead', new Date(Date.now() + 365 * 86_400_000), null],
  ['changed mid-capture', null, new Date('1980-01-06')],
] as const) {
  test(`F10 with the clock ${when}, capture works and the reviewer sees a flag`, async ({
    site,
    newPhone,
  }) => {
    const { page, received } = await siteVisit({ site, newPhone });
    const setClock = (date) =>
      page.evaluate((offset) => {
        const TrueDate = Date;
        window.Date = class extends TrueDate {
          constructor(...parts) {
            super(...((parts.length > 0 ? parts : [TrueDate.now() + offset]) as [number]));
          }
          static now = () => TrueDate.now() + offset;
        } as any;
      }, date - Date.now());

    if (before) await setClock(before);
    await startCapture(page);
    await enterValue(page, SLAB, 4);
    if (during) await setClock(during);
    await enterValue(page, PAINT, 20);
    await takePhotos(page, PAINT);
    await finish(page);

    await expect
      .poll(received)
      .toMatchObject([{ entryCount: 2, flags: expect.arrayContaining(['wrong_clock']) }]);
    expect(new Date((await received())[0].sentAt).getFullYear()).toBe(new Date().getFullYear());
  });
}
