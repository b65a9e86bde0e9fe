import {
  approveLowerOnPage,
  approveOnPage,
  decisionCard,
  entryCard,
  figure,
  region,
  reverseOnPage,
  visitAs,
} from '../steps/review';
import { approve, expect, northOfSite, send, SITE, test } from '../support/fixtures';
import { executedOf, seedTeam } from './team';

test('amounts follow lower values as they are typed, and the approval can be reversed', async ({
  page,
  site,
}) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const [slab, painting, door] = project.items;
  await approve(reviewer, await send(capturer, project, [[painting, 40]]));
  const session = await send(capturer, project, [
    [slab, 10],
    [painting, 60],
    [door, 1],
  ]);

  await visitAs(page, reviewer, `/sessions/${session.id}`);
  const paint = entryCard(page, 'Interior painting');
  const total = figure(decisionCard(page), 'Would execute');
  await expect(figure(paint, 'Approved before')).toContainText('40%');
  await expect(figure(paint, 'Sent')).toContainText('60%');
  await expect(total).toContainText('$1,400.00');

  await paint.getByLabel('To approve').fill('61');
  await expect(paint).toContainText('Enter a whole number from 0 to 60.');
  await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await paint.getByLabel('To approve').fill('50');
  await expect(figure(paint, 'Would execute')).toContainText('$200.00');
  await page.getByLabel('Approve as done').uncheck();
  await expect(total).toContainText('$700.00');
  await approveLowerOnPage(page, { 'Concrete slab': '7,5' }, 'Measured on Monday');

  await expect(figure(decisionCard(page), 'Executed')).toContainText('$575.00');
  const stored = await capturer.call('getSession', { params: session.params });
  expect(stored.reviewNote).toBe('Measured on Monday');
  expect(stored.entries.map((entry) => entry.approvedValue)).toEqual([7.5, 50, 0]);

  await reverseOnPage(page, 'Wrong house');
  expect(await executedOf(reviewer, project)).toBe(80_000);
});

test('superseded, excessive and outdated entries are explained, each with its way out', async ({
  page,
  site,
}) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const [slab, painting, door] = project.items;
  const session = await send(capturer, project, [
    [slab, 8],
    [painting, 60],
    [door, 1],
  ]);
  await approve(
    reviewer,
    await send(capturer, project, [
      [slab, 15],
      [painting, 70],
    ]),
  );
  await site.admin.call('removeItem', { params: { ...project.params, itemId: door.id } });

  await visitAs(page, reviewer, `/sessions/${session.id}`);
  await expect(entryCard(page, 'Interior painting')).toContainText('Superseded');
  await expect(entryCard(page, 'Front door')).toContainText('The item left the budget');
  await expect(decisionCard(page)).toContainText('2 entries need attention');
  await page.getByRole('button', { name: 'Lower to 5 m3' }).click();
  await page.getByRole('button', { name: 'Leave this entry out' }).click();
  await approveLowerOnPage(page, {}, 'Only what remained');
  expect(await executedOf(reviewer, project)).toBe(240_000);
});

test('a session sent again is reloaded and explained, and the decision is not applied to it', async ({
  page,
  site,
}) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const session = await send(capturer, project, [[project.items[0], 5]]);
  await visitAs(page, reviewer, `/sessions/${session.id}`);
  await expect(figure(page, 'Sent')).toContainText('5 m3');

  session.record.entries[0].value = 18;
  await capturer.call('sendSession', { params: session.params, body: session.record });
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('alert')).toContainText('This session was sent again');
  await expect(figure(page, 'Sent')).toContainText('18 m3');
  await expect(page.getByRole('button', { name: 'Approve' })).toBeHidden();
  expect(await executedOf(reviewer, project)).toBe(0);

  await page.getByRole('button', { name: 'Review the new version' }).click();
  await approveOnPage(page);
  expect(await executedOf(reviewer, project)).toBe(90_000);
});

test('photos open large by keyboard, with their source, station and hash', async ({ page, site }) => {
  const coordinates = [
    [SITE.lng, SITE.lat],
    [SITE.lng, northOfSite(12_000).lat],
  ];
  const { project, capturer, reviewer } = await seedTeam(site, {
    siteShape: { type: 'LineString', coordinates },
  });
  const photos = [{}, { source: 'gallery' }];
  const session = await send(capturer, project, [[project.items[0], 5, { photos }]], {
    fix: northOfSite(3_200, 8),
  });
  const { entries } = await reviewer.call('getSession', { params: session.params });

  await visitAs(page, reviewer, `/sessions/${session.id}`);
  await expect(region(page, 'Positions')).toContainText(/km 3\+200.*accuracy ±8\sm/);
  await page.getByRole('button', { name: 'Photo: Concrete slab' }).first().press('Enter');
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText(/Taken with the camera.*1 of 2/);
  await page.keyboard.press('ArrowRight');
  await expect(viewer).toContainText(/From gallery.*2 of 2/);
  await expect(viewer).toContainText(entries[0].photos[1].sha256);
  await expect(viewer.getByRole('img', { name: 'Concrete slab' })).toHaveJSProperty('naturalWidth', 640);
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});
