import { button, enterValue, itemCard, startCapture } from '../steps/capture';
import { backToMyProjects, downloadProject, goBack, openProject, signIn } from '../steps/projects';
import { capturerOnSite, finishOffline, sessionsOnServer, shown } from '../steps/sending';
import { expect, test } from '../support/fixtures';

const field = (page, label) => page.getByLabel(label, { exact: true });

test('sign-in says what is missing or wrong, and takes another server address', async ({
  site,
  newPhone,
}) => {
  const user = await site.newUser('Carla Ruiz');
  const { page, link } = await newPhone();
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Enter your email.')).toBeVisible();
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill('not her password');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Wrong email or password.')).toBeVisible();

  await button(page, 'Change server').click();
  await field(page, 'Server address').fill('not an address');
  await expect(shown(page, /Enter an address such as/)).toBeVisible();
  await field(page, 'Server address').fill(`${link.url}/elsewhere`);
  await button(page, 'Sign in').click();
  await expect(shown(page, /No server answered at this address/)).toBeVisible();
  await field(page, 'Server address').fill(`${link.url}/api/`);
  await signIn(page, user);
});

test('F17 a refused sign-in keeps the work from another user, and for its owner to send', async ({
  site,
  newPhone,
}) => {
  const { phone, page, project, user } = await capturerOnSite(site, newPhone);
  const colleague = await project.join(await site.newUser('Diego Paz'), 'capturer');
  await finishOffline(phone);
  await user.call('changePassword', {
    body: { currentPassword: user.password, newPassword: 'changed at the office' },
  });
  await backToMyProjects(page);
  await button(page, 'Settings').click();
  await expect(shown(page, 'Storage used')).toBeVisible();

  await phone.setOffline(false);
  await expect(shown(page, /Your work is still on this phone/)).toBeVisible();
  await signIn(page, colleague);
  await expect(shown(page, 'No projects downloaded yet')).toBeVisible();
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await signIn(page, { ...user, password: 'changed at the office' });
  await button(page, 'Send all').click();
  await expect(shown(page, 'Session sent')).toBeVisible();
  expect(await sessionsOnServer(site)).toMatchObject([{ userName: 'Carla Ruiz', photoCount: 3 }]);
});

test('signing out warns of unsent sessions, then deletes them with their photos', async ({
  site,
  newPhone,
}) => {
  const { phone, page, user } = await capturerOnSite(site, newPhone);
  const photoFolders = () =>
    page.evaluate(async () => {
      const names = await (Array as any).fromAsync(((await navigator.storage.getDirectory()) as any).keys());
      return names.filter((name) => name.startsWith('photos-')).length;
    });
  await finishOffline(phone);
  await backToMyProjects(page);
  await button(page, 'Settings').click();
  expect(await photoFolders()).toBe(1);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(shown(page, '1 session has not been sent')).toBeVisible();
  await button(page, 'Delete and sign out').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await photoFolders()).toBe(0);
  await phone.setOffline(false);
  await signIn(page, user);
  await expect(shown(page, 'No projects downloaded yet')).toBeVisible();
});

test('F18 drafts in two houses outlive a restart and a removed download', async ({ site, newPhone }) => {
  const { phone, project } = await capturerOnSite(site, newPhone, { lots: ['A-1', 'A-2'] });
  const values = { 'A-1': '3', 'A-2': '7' };
  for (const [code, value] of Object.entries(values)) {
    await startCapture(phone.page, code);
    await enterValue(phone.page, 'Concrete slab', value);
    await backToMyProjects(phone.page);
    await openProject(phone.page, project.name);
  }
  await phone.context.close();
  const page = await phone.launch();

  await button(page, 'Settings').click();
  await button(page, `Remove the download of ${project.name}`).click();
  await button(page, 'Remove').click();
  await goBack(page);
  await expect(shown(page, 'Your unsent work is kept:')).toBeVisible();
  await downloadProject(page, project.name);

  for (const [code, value] of Object.entries(values)) {
    await openProject(page, project.name);
    await startCapture(page, code);
    await expect(itemCard(page, 'Concrete slab').getByRole('textbox')).toHaveValue(value);
    await backToMyProjects(page);
  }
});

test('Settings frees sent photos, changes the password and keeps the language', async ({
  site,
  newPhone,
}) => {
  const { phone, page, user } = await capturerOnSite(site, newPhone);
  await finishOffline(phone);
  await phone.setOffline(false);
  await backToMyProjects(page);
  await button(page, 'Send all').click();
  await expect(shown(page, 'Session sent')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Settings').click();

  const free = page.getByRole('button', { name: /^Free \d/ });
  await free.click();
  await expect(free).toHaveCount(0);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('a better password');
  await button(page, 'Save password').click();
  await expect(shown(page, 'The current password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(user.password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await site.signIn(user.email, 'a better password');

  await button(page, 'Español').click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Mis obras' })).toBeVisible();
  await button(page, 'Sincronizar ahora').click();
  await expect(button(page, 'Sincronizar ahora')).toBeEnabled();
  await expect(shown(page, 'Todo al día')).toBeVisible();
});
