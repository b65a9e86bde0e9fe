import { expect } from '@playwright/test';

/** A project with Carla, who captures, and Rita, who reviews from the office. */
export async function seedTeam(site, options?) {
  const project = await site.seedProject(options);
  const capturer = await project.join(await site.newUser('Carla Ruiz'), 'capturer');
  const reviewer = await project.join(await site.newUser('Rita Vega'), 'viewer', { canReview: true });
  return { project, capturer, reviewer };
}

export const WITH_PHOTO = { photos: 1 };
export const executedOf = async (user, { params }) =>
  (await user.call('getProject', { params })).executedAmount;

/** Opens a page and waits until no part of it is still loading. */
export async function openWhole(page, address) {
  await page.goto(address);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 }).or(page.getByRole('list')).first()).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
}
