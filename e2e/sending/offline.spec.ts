import {
  button,
  enterValue,
  itemCard,
  openReview,
  startCapture,
  takePhotos,
  thumbnails,
} from '../steps/capture';
import { backToMyProjects, goBack, openProject, openSession, signIn, signInAndOpen } from '../steps/projects';
import { SAVED_OFFLINE, sessionsOnServer, shown } from '../steps/sending';
import { approve, expect, send, test } from '../support/fixtures';

const named = (page, name) => page.getByRole('button', { name }).first();
const tab = (page, name) => page.getByRole('tab', { name });

const expireToken = (page) =>
  page.evaluate(() => {
    const kept = JSON.parse(localStorage.getItem('sign-in'));
    localStorage.setItem('sign-in', JSON.stringify({ ...kept, token: 'expired' }));
  });

async function browseEveryScreen(page, projectName) {
  await button(page, 'Download projects').click();
  await expect(shown(page, /No connection\. Try again/)).toBeVisible();
  await goBack(page);
  await button(page, 'Settings').click();
  await expect(shown(page, 'Storage used')).toBeVisible();
  await goBack(page);

  await openProject(page, projectName);
  await button(page, 'See all photos').click();
  await expect(named(page, /^Photo of A-1/).locator('img')).toHaveJSProperty('complete', true);
  await goBack(page);
  await tab(page, 'Lots').click();
  await named(page, /^A-1,/).click();
  await button(page, 'All items').click();
  await named(page, /Concrete slab/).click();
  await expect(shown(page, /Connect for the whole history/)).toBeVisible();
  await backToMyProjects(page);
}

test('F17 every screen opens offline with an expired token, and the work outlives a refused renewal', async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject({ lots: ['A-1', 'A-2'] });
  const user = await project.join(await site.newUser('Carla Ruiz'), 'capturer');
  const colleague = await project.join(await site.newUser('Diego Paz'), 'capturer');
  const [slab] = await project.itemsOf(project.properties[0]);
  await approve(site.admin, await send(colleague, project, [[slab, 2, { photos: 1 }]]));
  const phone = await newPhone();
  const { page } = phone;
  await signInAndOpen(page, user, project.name);
  await phone.setOffline(true);
  await expireToken(page);
  await page.reload();

  await browseEveryScreen(page, project.name);
  await openProject(page, project.name);
  await startCapture(page, 'A-1');
  await enterValue(page, 'Concrete slab', 5);
  await openReview(page);
  await named(page, /Apply to other houses/).click();
  await expect(page.getByRole('checkbox', { name: /^A-2,/ })).toBeVisible();
  await goBack(page);
  await button(page, 'Finish').click();
  await expect(shown(page, SAVED_OFFLINE)).toBeVisible();
  await button(page, 'Done').click();
  await openSession(page, /Ready/);
  await goBack(page);
  await startCapture(page, 'A-2');
  await enterValue(page, 'Concrete slab', 7);
  await takePhotos(page, 'Concrete slab');

  const password = 'changed at the office';
  await user.call('changePassword', { body: { currentPassword: user.password, newPassword: password } });
  await phone.setOffline(false);
  await expect(shown(page, /Your work is still on this phone/)).toBeVisible();
  await signIn(page, { ...user, password });
  await openProject(page, project.name);
  await startCapture(page, 'A-2');
  await expect(itemCard(page, 'Concrete slab').getByRole('textbox')).toHaveValue('7');
  await expect(thumbnails(itemCard(page, 'Concrete slab'))).toHaveCount(1);
  await openReview(page);
  await button(page, 'Finish').click();
  await expect(shown(page, 'Session sent')).toBeVisible();
  await backToMyProjects(page);
  await button(page, 'Send all').click();
  await expect(shown(page, 'Session sent')).toBeVisible();

  const own = (await sessionsOnServer(site)).filter(({ userId }) => userId === user.id);
  expect(own).toMatchObject([
    { propertyCode: 'A-2', sentAmount: 35_000, photoCount: 1 },
    { propertyCode: 'A-1', sentAmount: 25_000, photoCount: 0 },
  ]);
  expect(phone.pageErrors).toEqual([]);
});

test('a send whose reply was lost reads as sent once a sync finds it on the server', async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject();
  const { page, link, setOffline } = await newPhone();
  await signInAndOpen(page, await project.join(await site.newUser('Carla Ruiz'), 'capturer'), project.name);
  await startCapture(page);
  await enterValue(page, 'Concrete slab', 5);
  await openReview(page);
  link.fault = ({ method }) => (method === 'PUT' ? 'drop-reply' : undefined);
  await button(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();

  await setOffline(true);
  await setOffline(false);
  await expect(shown(page, 'Session sent')).toBeVisible();
});
