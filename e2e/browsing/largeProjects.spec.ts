import { signInAndOpen } from '../steps/projects';
import { expect, test } from '../support/fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

const MOST_MOUNTED = 200;

test('F19: 6,000 properties open, scroll and search with only a screenful mounted', async ({
  site,
  newPhone,
}) => {
  const lots = Array.from(
    { length: 6_000 },
    (_, index) => `M${Math.floor(index / 100) + 1}-${(index % 100) + 1}`,
  );
  const project = await site.seedProject({ lots });
  const capturer = await project.join(await site.newUser('Carl Contractor'), 'capturer');
  const { page } = await newPhone();
  await signInAndOpen(page, capturer, project.name);
  const cells = page.getByRole('button', { name: /^M\d+-\d+,/ });
  const mounted = page.getByRole('button', { name: /^M\d+-\d+,/, includeHidden: true });

  await page.getByRole('tab', { name: 'Lots' }).click();
  await expect(button(page, 'All · 6,000')).toBeVisible();
  await cells.first().hover();
  await page.mouse.wheel(0, 1_000_000);
  await expect(button(page, /^M1-1,/)).toBeHidden();
  expect(await mounted.count()).toBeLessThan(MOST_MOUNTED);

  await button(page, 'Start progress').click();
  await expect(page.getByRole('img', { name: 'Step 2 of 4' })).toBeVisible();
  await expect(button(page, /^M1-1,/)).toBeVisible();
  expect(await mounted.count()).toBeLessThan(2 * MOST_MOUNTED);
  await page.getByRole('searchbox', { name: 'Search lots' }).fill('m60-100');
  await expect(cells).toHaveCount(1);
  await cells.click();
  await expect(page.getByRole('img', { name: 'Step 3 of 4' })).toBeVisible();
  expect(await mounted.count()).toBeLessThan(2 * MOST_MOUNTED);
});

test('a budget of 4,000 items is browsed a page at a time, and searched whole', async ({
  site,
  newPhone,
}) => {
  const items = Array.from({ length: 4_000 }, (_, index) => ({
    chapter: `Chapter ${Math.floor(index / 100) + 1}`,
    description: `Excavación ${index + 1}`,
    mode: 'percent',
    quantity: 1,
    unitPrice: 100,
  }));
  const project = await site.seedProject({ items });
  const client = await project.join(await site.newUser('Clara Client'), 'viewer');
  const { page } = await newPhone();
  await signInAndOpen(page, client, project.name);

  await button(page, 'All items').click();
  const cards = page.getByRole('button', { name: /^Excavación/ });
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    const numbers = (await cards.allInnerTexts()).map((text) => Number(/\d+/.exec(text)));
    expect(Math.max(...numbers)).toBeGreaterThan(200);
  }).toPass({ intervals: [100] });
  expect(await cards.count()).toBeLessThan(MOST_MOUNTED);

  await page.getByRole('searchbox', { name: 'Search items' }).fill('excavacion 3999');
  await expect(cards).toHaveText([/Excavación 3999/]);
});
