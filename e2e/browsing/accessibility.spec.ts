import AxeBuilder from '@axe-core/playwright';
import { button } from '../steps/capture';
import { goBack, signInAndOpen } from '../steps/projects';
import { approve, expect, send, test } from '../support/fixtures';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  const smallTargets = await page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
        .map(({ outerHTML }) => outerHTML),
    );
  expect.soft(smallTargets).toEqual([]);
}

test("a project's screens have labelled controls of 48 dp or more on a small phone", async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject({
    lots: Array.from({ length: 14 }, (_, index) => `A-${index + 1}`),
  });
  const capturer = await project.join(await site.newUser('Carl Contractor'), 'capturer');
  const [slab] = await project.itemsOf(project.properties[0]);
  await approve(site.admin, await send(capturer, project, [[slab, 5, { photos: 2 }]]));
  const { page } = await newPhone({ viewport: { width: 360, height: 640 } });
  await signInAndOpen(page, capturer, project.name);

  await expect(button(page, 'See all photos')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Lots' }).click();
  for (const next of [/^A-1,/, 'All items', /Concrete slab/, 'Before', 'Close']) {
    await expect(button(page, next)).toBeVisible();
    await expectAccessible(page);
    await button(page, next).click();
  }
  for (let screens = 0; screens < 3; screens++) await goBack(page);
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(button(page, /A-1.*Approved/)).toBeVisible();
  await expectAccessible(page);
});
