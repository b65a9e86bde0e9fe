import { expect } from '@playwright/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function signIn(page, { email, password }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'My projects' })).toBeVisible();
}

/** From My projects, and back to it. */
export async function downloadProject(page, name) {
  await button(page, 'Download projects').click();
  await button(page, `Download ${name}`).click();
  await expect(button(page, `Open ${name}`)).toBeVisible({ timeout: 60_000 });
  await goBack(page);
}

/** From My projects. */
export async function openProject(page, name) {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('tab', { name: 'Summary' })).toBeVisible();
}

export async function signInAndOpen(page, user, projectName) {
  await signIn(page, user);
  await downloadProject(page, projectName);
  await openProject(page, projectName);
}

export const goBack = (page) => button(page, 'Back').click();

export async function backToMyProjects(page) {
  const title = page.getByRole('heading', { name: 'My projects' });
  await expect(async () => {
    if (!(await title.isVisible())) await button(page, 'Back').click({ timeout: 5_000 });
    await expect(title).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 60_000 });
}

/** Syncs from My projects, where it leaves the app. */
export async function refresh(page) {
  await backToMyProjects(page);
  await button(page, 'Sync now').click();
  await expect(button(page, 'Sync now')).toBeEnabled();
}

/** From Project detail: the session whose card reads `name`, such as its status or its lot. */
export async function openSession(page, name) {
  await page.getByRole('tab', { name: 'Sessions' }).click();
  // A filter of the same name shows before the cards do, but only a card tells a time.
  await page
    .getByRole('button', { name })
    .filter({ hasText: /\d:\d\d/ })
    .last()
    .click();
  await expect(page.getByText('Captured', { exact: true })).toBeVisible();
}
