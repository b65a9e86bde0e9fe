import {
  button,
  chooseProperty,
  enterValue,
  finish,
  itemCard,
  openReview,
  thumbnails,
} from '../steps/capture';
import { backToMyProjects, openProject, openSession, refresh, signInAndOpen } from '../steps/projects';
import { capturerOnSite, finishOffline, SAVED_OFFLINE, sessionsOnServer, shown } from '../steps/sending';
import { approve, expect, reject, send, test } from '../support/fixtures';

test('Send all sends 40 houses with one tap, and a refused one holds up no other', async ({
  site,
  newPhone,
}) => {
  test.slow();
  const lots = Array.from({ length: 40 }, (_, index) => `A-${index + 101}`);
  const { phone, page, project } = await capturerOnSite(site, newPhone, { lots });
  await phone.setOffline(true);
  await button(page, 'Start progress').click();
  for (const code of lots) {
    await page.getByRole('searchbox', { name: 'Search lots' }).fill(code);
    await chooseProperty(page, code);
    await enterValue(page, 'Concrete slab', 5);
    await finish(page);
    await expect(page.getByText(SAVED_OFFLINE)).toBeVisible();
    await button(page, code === lots.at(-1) ? 'Done' : 'Next house').click();
  }
  await backToMyProjects(page);
  await expect(shown(page, '40 unsent')).toBeVisible();
  await site.admin.call('removeProperty', {
    params: { ...project.params, propertyId: project.properties[2].id },
  });
  await phone.setOffline(false);

  await button(page, 'Send all').click();

  await expect(shown(page, '39 of 40 sent')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: /A-103.*The budget changed/ })).toBeVisible();
  expect((await sessionsOnServer(site)).map(({ propertyCode }) => propertyCode)).toEqual(
    lots.toSpliced(2, 1),
  );
});

test('a send names its photo, goes on behind other screens and can be cancelled', async ({
  site,
  newPhone,
}) => {
  const { phone, page } = await capturerOnSite(site, newPhone);
  await finishOffline(phone);
  await phone.setOffline(false);
  const uploads = () => phone.link.requests.filter(({ url }) => url.includes('/photos/'));
  phone.link.fault = ({ method }) => (method === 'PUT' && uploads().length === 2 ? 'hang' : undefined);
  await backToMyProjects(page);

  await button(page, 'Send all').click();
  await expect(shown(page, 'Photo 2 of 3: Concrete slab')).toBeVisible();
  await button(page, 'Keep working').click();
  await expect(shown(page, 'Sending 1 session')).toBeVisible();
  await button(page, 'View send status').click();
  await button(page, 'Cancel send').click();
  await expect(shown(page, /You cancelled the send/)).toBeVisible();
  await button(page, 'Retry').click();

  await expect(shown(page, 'Session sent')).toBeVisible();
  expect(uploads()).toHaveLength(4);
});

test('F13 reconnecting refreshes and sends nothing; a flagged entry is dropped with one tap', async ({
  site,
  newPhone,
}) => {
  const { phone, page, project } = await capturerOnSite(site, newPhone);
  await finishOffline(phone);
  await site.admin.call('removeItem', { params: { ...project.params, itemId: project.items[1].id } });
  await openSession(page, /Ready/);

  await phone.setOffline(false);

  await expect(shown(page, 'This item was removed from the budget.')).toBeVisible();
  await expect(button(page, 'Finish')).toBeDisabled();
  expect(phone.link.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  await button(page, 'Drop entry').click();
  await button(page, 'Finish').click();
  await expect(shown(page, 'Session sent')).toBeVisible();
  expect(await sessionsOnServer(site)).toMatchObject([{ entryCount: 1, photoCount: 2 }]);
});

test('a Ready session can go back to Draft, and is discarded only after a confirmation', async ({
  site,
  newPhone,
}) => {
  const { phone, page } = await capturerOnSite(site, newPhone);
  await finishOffline(phone);
  await openSession(page, /Ready/);
  await button(page, 'Edit').click();
  await enterValue(page, 'Concrete slab', 6);
  await finish(page);
  await button(page, 'Done').click();
  await openSession(page, /Ready/);
  await expect(shown(page, /^\+6\sm3$/)).toBeVisible();

  await button(page, 'Discard').click();
  await button(page, 'Cancel').click();
  await expect(shown(page, /^\+6\sm3$/)).toBeVisible();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();

  await backToMyProjects(page);
  await expect(shown(page, 'Working offline')).toBeVisible();
});

test('a contractor sees in money what waits, was lowered and was rejected, and corrects the rejection', async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject();
  const [slab, paint, door] = project.items;
  const user = await project.join(await site.newUser('Carla Ruiz'), 'capturer', { audience: 'contractor' });
  const lowered = await send(user, project, [[slab, 10]]);
  await approve(site.admin, lowered, {
    values: { [lowered.record.entries[0].id]: 6 },
    note: 'We measured 6 m3',
  });
  await reject(
    site.admin,
    await send(user, project, [[paint, 80, { photos: 2, note: 'Hall' }]]),
    'It is at 60%',
  );
  await send(user, project, [[door, 1]]);
  const { page } = await newPhone();
  await signInAndOpen(page, user, project.name);

  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(page.getByRole('button', { name: /Sent.*\$500\.00/ })).toBeVisible();
  await openSession(page, /Approved.*\$300\.00/);
  await expect(shown(page, 'We measured 6 m3')).toBeVisible();
  await expect(shown(page, /You sent 10\sm3; 6\sm3 was approved/)).toBeVisible();
  await button(page, 'Back').click();

  await openSession(page, /Rejected.*\$1,600\.00/);
  await button(page, 'Duplicate as draft').click();
  const card = itemCard(page, 'Interior painting');
  await expect(card.getByRole('textbox')).toHaveValue('80');
  await expect(thumbnails(card)).toHaveCount(2);
  await enterValue(page, 'Interior painting', 60);
  await openReview(page);
  await button(page, 'Finish').click();
  await expect(shown(page, 'Session sent')).toBeVisible();

  const { id } = (await sessionsOnServer(site)).at(-1);
  const correction = await site.admin.call('getSession', { params: { sessionId: id } });
  expect(correction).toMatchObject({
    photoCount: 2,
    sentAmount: 120_000,
    entries: [{ value: 60, note: 'Hall' }],
  });
  await refresh(page);
  await openProject(page, project.name);
  await openSession(page, /Rejected.*\$1,600\.00/);
  await button(page, 'Open its correction').click();
  await expect(shown(page, '60%')).toBeVisible();
});
