import { expect } from '@playwright/test';
import { button, enterValue, finish, startCapture, takePhotos } from './capture';
import { signInAndOpen } from './projects';

export const SAVED_OFFLINE = 'No connection; your session is saved and ready to send';

/** A capturer with the project downloaded and open. `seed` goes to `site.seedProject`. */
export async function capturerOnSite(site, newPhone, seed = {}) {
  const project = await site.seedProject(seed);
  const user = await project.join(await site.newUser('Carla Ruiz'), 'capturer');
  const phone = await newPhone();
  await signInAndOpen(phone.page, user, project.name);
  return { project, user, phone, page: phone.page };
}

/** From Project detail, and back to it: two items and three photos, finished with no connection. */
export async function finishOffline(phone) {
  const { page } = phone;
  await phone.setOffline(true);
  await startCapture(page);
  await enterValue(page, 'Concrete slab', 5);
  await takePhotos(page, 'Concrete slab', 2);
  await enterValue(page, 'Interior painting', 40);
  await takePhotos(page, 'Interior painting', 1);
  await finish(page);
  await expect(page.getByText(SAVED_OFFLINE)).toBeVisible();
  await button(page, 'Done').click();
}

export const sessionsOnServer = async (site) => (await site.admin.call('listSessions', {})).items;

/** Screens that were left stay mounted beneath the one that shows. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
