import { button, choose, dialog, field, redeemLink, row, saveDialog, signInToOffice } from '../steps/office';
import { visitAs } from '../steps/review';
import { expect, test } from '../support/fixtures';

test('sign-in returns to the address asked for, and a password can be changed', async ({ page, site }) => {
  await page.goto('/account');
  await signInToOffice(page, { ...site.admin, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await signInToOffice(page, site.admin);
  await page.getByLabel('Current password').fill(site.admin.password);
  await page.getByLabel('New password').fill('another long password');
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await button(page, 'Account').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await signInToOffice(page, { ...site.admin, password: 'another long password' });
  await expect(page.getByRole('heading', { name: 'Projects', level: 1 })).toBeVisible();
  await page.goto('/account');
  await page.getByText('Español').click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Cuenta' })).toBeVisible();
});

test('an admin resets and deactivates others, but stays the last admin', async ({ page, site, browser }) => {
  await site.newUser('Carla Ruiz');
  await visitAs(page, site.admin, '/people');
  await button(page, 'New password link for Carla Ruiz').click();
  await button(page, 'Create link').click();
  const hers = await browser.newPage({ locale: 'en-US' });
  await redeemLink(hers, await field(page, 'One-time link').inputValue(), { password: 'her new password' });
  await button(dialog(page), 'Close').click();

  await button(page, 'Edit Carla Ruiz').click();
  await page.getByRole('checkbox', { name: 'Active' }).uncheck();
  await saveDialog(page);
  await expect(row(page, 'Carla Ruiz')).toContainText('Deactivated');
  await hers.reload();
  await expect(hers.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await hers.close();

  await button(page, `Edit ${site.admin.displayName}`).click();
  await page.getByRole('checkbox', { name: 'Admin' }).uncheck();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('This is the last admin');
});

test('a buyer limited to one lot sees that lot and no way to manage', async ({ page, site }) => {
  const { id } = await site.seedProject({ lots: ['A-12', 'A-13'] });
  const buyer = await site.newUser('Bruno Paz');
  await visitAs(page, site.admin, `/projects/${id}/members`);
  await button(page, 'Add member').click();
  await choose(page, 'Person', 'Bruno Paz');
  await page.getByRole('radio', { name: 'Viewer' }).check();
  await page.getByRole('checkbox', { name: 'Only some lots' }).check();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('Choose at least one');
  await page.getByRole('checkbox', { name: 'A-12' }).check();
  await saveDialog(page);
  await expect(row(page, 'Bruno Paz')).toContainText(/Viewer.*Client.*1 lot/);

  await visitAs(page, buyer, `/projects/${id}/budget`);
  await expect(row(page, 'A-12')).toHaveCount(3);
  await expect(page.getByRole('main')).not.toContainText(/A-13|Add item|Members|Settings/);
  await expect(page.getByRole('navigation', { name: 'Main' })).toHaveText('Projects');
  await page.goto(`/projects/${id}/members`);
  await expect(page.getByText('There is no such page')).toBeVisible();
});
