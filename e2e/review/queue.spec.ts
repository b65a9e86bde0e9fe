import { approveOnPage, openFromQueue, queueRows, rejectOnPage, visitAs } from '../steps/review';
import { expect, reject, send, test } from '../support/fixtures';
import { executedOf, seedTeam, WITH_PHOTO } from './team';

async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}

test('the queue spans projects, oldest first, and its filters survive a reload', async ({ page, site }) => {
  const { project: remodel, capturer, reviewer } = await seedTeam(site);
  const estate = await site.seedProject({ name: 'Los Pinos', lots: ['A-1', 'A-2'] });
  await estate.join(reviewer, 'viewer', { canReview: true });
  const mason = await estate.join(await site.newUser('Mario Paz'), 'capturer');
  await send(mason, estate, [[(await estate.itemsOf(estate.properties[1]))[0], 2]]);
  await send(capturer, remodel, [[remodel.items[0], 5, WITH_PHOTO]]);
  await send(mason, estate, [[(await estate.itemsOf(estate.properties[0]))[0], 3, WITH_PHOTO]]);
  await reject(reviewer, await send(capturer, remodel, [[remodel.items[2], 1]]), 'Not hung yet');

  await visitAs(page, reviewer, '/review');
  await expect(queueRows(page)).toHaveText([/A-2.*No photos/, /Casa Roble.*\$250\.00/, /A-1/]);
  await choose(page, 'Captured by', 'Mario Paz');
  await expect(queueRows(page)).toHaveText([/A-2/, /A-1/]);
  await choose(page, 'Project', 'Los Pinos');
  await choose(page, 'Lot', 'A-1');
  await expect(queueRows(page)).toHaveText([/A-1/]);
  await page.reload();
  await expect(queueRows(page)).toHaveText([/A-1/]);

  await page.getByRole('radiogroup', { name: 'Status' }).getByText('Rejected').click();
  await page.getByRole('link', { name: 'Clear filters' }).click();
  await expect(queueRows(page)).toHaveCount(3);
  await page.getByRole('radiogroup', { name: 'Status' }).getByText('Rejected').click();
  await expect(queueRows(page)).toHaveText([/Casa Roble.*Rejected/]);
  // He has no session in the list on screen.
  await choose(page, 'Captured by', 'Mario Paz');
  await expect(page.getByText('No session matches these filters')).toBeVisible();
});

test('approving many leaves out the flagged and explains each refusal', async ({ page, site }) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const [slab, painting, door] = project.items;
  await send(capturer, project, [[slab, 5, WITH_PHOTO]]);
  const resent = await send(capturer, project, [[painting, 40, WITH_PHOTO]]);
  await send(capturer, project, [[door, 1]]);

  await visitAs(page, reviewer, '/review');
  await page.getByLabel('Select the 2 with no flags').check();
  await page.getByRole('button', { name: 'Approve 2 sessions' }).click();
  await expect(page.getByRole('dialog')).toContainText('$1,050.00');
  resent.record.entries[0].value = 90;
  await capturer.call('sendSession', { params: resent.params, body: resent.record });
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('alert')).toContainText(
    /1 session was not approved.*Carla Ruiz.*was sent again/,
  );
  await expect(queueRows(page)).toHaveCount(2);
  expect(await executedOf(reviewer, project)).toBe(25_000);
});

test('a reviewer works through the queue from one session to the next', async ({ page, site }) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  await send(capturer, project, [[project.items[0], 5]]);
  const second = await send(capturer, project, [[project.items[2], 1]]);

  await visitAs(page, reviewer, '/');
  await openFromQueue(page);
  await approveOnPage(page);
  await page.getByRole('link', { name: 'Next session' }).click();
  await expect(page.getByRole('article', { name: 'Front door' })).toBeVisible();
  // The second half of a double click on Next session lands here.
  await page.getByRole('button', { name: 'Approve' }).dispatchEvent('click', { detail: 2 });
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await rejectOnPage(page, 'The door is not hung');
  await page.getByRole('link', { name: 'Back to the queue' }).click();

  await expect(page.getByText('Nothing awaits review')).toBeVisible();
  expect(await capturer.call('getSession', { params: second.params })).toMatchObject({
    status: 'rejected',
    reviewNote: 'The door is not hung',
  });
});
