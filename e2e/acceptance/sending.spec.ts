import { button, enterValue, finish, itemCard, startCapture } from '../steps/capture';
import {
  backToMyProjects,
  goBack,
  openProject,
  openSession,
  refresh,
  signIn,
  signInAndOpen,
} from '../steps/projects';
import { capturerOnSite, finishOffline, sessionsOnServer, shown } from '../steps/sending';
import { expect, reject, test } from '../support/fixtures';

/** A browser writes localStorage, where this build keeps the sign-in, only some seconds later. */
async function signInIfAsked(page, user) {
  await expect(button(page, 'Sign in').or(button(page, 'Settings'))).toBeVisible();
  if (await button(page, 'Sign in').isVisible()) await signIn(page, user);
}

test('Acceptance check 1: a fresh install is empty, and Download lists the assigned projects', async ({
  site,
  newPhone,
}) => {
  const user = await site.newUser('Carla Ruiz');
  await (await site.seedProject({ name: 'Casa Roble' })).join(user, 'capturer');
  await (await site.seedProject({ name: 'River Road', type: 'infrastructure' })).join(user, 'viewer');
  await site.seedProject({ name: 'Not hers' });
  const { page } = await newPhone();

  await signIn(page, user);
  await expect(shown(page, 'No projects downloaded yet')).toBeVisible();
  await button(page, 'Download projects').click();

  await expect(button(page, 'Download Casa Roble')).toBeVisible();
  await expect(button(page, 'Download River Road')).toBeVisible();
  await expect(shown(page, /^Infrastructure · Viewer · about\s\d+\sKB$/)).toBeVisible();
  await expect(page.getByText('Not hers')).toHaveCount(0);
});

test('Acceptance check 2: a downloaded project and its items are there on reopening with no network', async ({
  site,
  newPhone,
}) => {
  const { phone } = await capturerOnSite(site, newPhone);
  await phone.setOffline(true);
  await phone.context.close();

  const page = await phone.launch();

  await expect(shown(page, 'Working offline')).toBeVisible();
  await openProject(page, 'Casa Roble');
  await startCapture(page);
  for (const item of ['Concrete slab', 'Interior painting', 'Front door'])
    await expect(itemCard(page, item)).toBeVisible();
});

test('Acceptance check 9: after reconnecting, Finish uploads the photos and the web can review the session', async ({
  site,
  newPhone,
  page: office,
}) => {
  const { phone, page } = await capturerOnSite(site, newPhone);
  await finishOffline(phone);
  await phone.setOffline(false);
  await openSession(page, /Ready/);
  expect(await sessionsOnServer(site)).toEqual([]);

  await button(page, 'Finish').click();

  await expect(shown(page, 'Session sent')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  const sessions = await sessionsOnServer(site);
  expect(sessions).toMatchObject([{ status: 'sent', entryCount: 2, photoCount: 3, sentAmount: 105_000 }]);

  await office.request.post('/api/auth/browser-sign-in', {
    data: { email: site.admin.email, password: site.admin.password },
    headers: { 'X-Requested-With': 'fetch' },
  });
  await office.goto(`/sessions/${sessions[0].id}`);
  await expect(office.getByText('Concrete slab').first()).toBeVisible();
  await expect(office.getByText('Interior painting').first()).toBeVisible();
  const loadedPhotos = () =>
    office.locator('img[src*="/photos/"]').evaluateAll((images: HTMLImageElement[]) => {
      return new Set(images.filter((image) => image.naturalWidth > 0).map(({ src }) => src.split('?')[0]))
        .size;
    });
  await expect.poll(loadedPhotos).toBe(3);
});

test('Acceptance check 10: killed mid-send, a retry leaves no duplicate entries or photos', async ({
  site,
  newPhone,
}) => {
  const { phone, user } = await capturerOnSite(site, newPhone);
  await finishOffline(phone);
  await phone.setOffline(false);
  const puts = () => phone.link.requests.filter(({ method }) => method === 'PUT');

  // It dies at the second photo and again at the record, each time with the server's reply still unheard.
  for (const dyingAt of [2, 5]) {
    phone.link.fault = ({ method, url }) => {
      // A refresh would find the stored session and leave nothing to retry.
      if (url.includes('/bundle')) return 'drop-request';
      return method === 'PUT' && puts().length === dyingAt ? 'hold-reply' : undefined;
    };
    await backToMyProjects(phone.page);
    await button(phone.page, 'Send all').click();
    await expect.poll(() => puts()[dyingAt - 1]?.status).toBe(200);
    await expect(shown(phone.page, 'Sending…')).toBeVisible();
    await phone.kill();
    await signInIfAsked(await phone.launch(), user);
    await expect(shown(phone.page, '1 session ready to send')).toBeVisible();
  }

  const { page } = phone;
  await openProject(page, 'Casa Roble');
  await openSession(page, /Ready/);
  await expect(shown(page, /The app closed while sending/)).toBeVisible();
  await button(page, 'Retry').click();

  await expect(shown(page, 'Session sent')).toBeVisible();
  expect(puts().map(({ url }) => url.includes('/photos/'))).toEqual([true, true, true, true, false, false]);
  const sessions = await sessionsOnServer(site);
  expect(sessions).toMatchObject([{ revision: 1, entryCount: 2, photoCount: 3 }]);
  const { entries } = await site.admin.call('getSession', { params: { sessionId: sessions[0].id } });
  expect(entries.map(({ value, photos }) => [value, photos.length])).toEqual([
    [5, 2],
    [40, 1],
  ]);
});

test('Acceptance check 11: after a sync, a rejected session shows Rejected and the note', async ({
  site,
  newPhone,
}) => {
  const { page } = await capturerOnSite(site, newPhone);
  await startCapture(page);
  await enterValue(page, 'Concrete slab', 5);
  await finish(page);
  await expect(shown(page, 'Session sent')).toBeVisible();
  const [{ id, revision }] = await sessionsOnServer(site);
  await reject(site.admin, { params: { sessionId: id }, revision }, 'Only 3 m3 were poured');

  await goBack(page);
  await refresh(page);
  await openProject(page, 'Casa Roble');
  await openSession(page, /Rejected/);

  await expect(shown(page, 'Rejected')).toBeVisible();
  await expect(shown(page, 'Only 3 m3 were poured')).toBeVisible();
});

test('Acceptance check 12: a viewer has no Start progress button', async ({ site, newPhone }) => {
  const project = await site.seedProject();
  const viewer = await project.join(await site.newUser('Vera Client'), 'viewer');
  const { page } = await newPhone();

  await signInAndOpen(page, viewer, project.name);

  await expect(shown(page, '12 Oak Street')).toBeVisible();
  await expect(button(page, 'Start progress')).toHaveCount(0);

  await project.join(viewer, 'capturer');
  await refresh(page);
  await openProject(page, project.name);
  await expect(button(page, 'Start progress')).toBeVisible();
});
