import AxeBuilder from '@axe-core/playwright';
import { button, dialog } from '../steps/office';
import { visitAs } from '../steps/review';
import { approve, expect, send, test, THREE_ITEMS } from '../support/fixtures';

const MARKUP = '=1+1 <b>x</b>';

test.use({ reducedMotion: 'reduce', hasTouch: true });

/** Controls too small for a thumb, or whose words are cut. */
const crampedControls = (page) =>
  page
    .locator('button:visible, .pill-link, .mantine-Input-input:visible')
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            control.offsetHeight < 48 ||
            (control.tagName === 'BUTTON' && control.scrollWidth > control.offsetWidth),
        )
        .map((control) => control.textContent || control.ariaLabel || control.outerHTML),
    );

test('every page passes axe, fits a phone, keeps markup as text and asks no other host', async ({
  page,
  site,
}) => {
  test.slow();
  const items = THREE_ITEMS.with(0, { ...THREE_ITEMS[0], description: MARKUP, chapter: MARKUP });
  const project = await site.seedProject({ name: MARKUP, items, lots: ['A-1', MARKUP] });
  const carla = await project.join(await site.newUser('Carla Ruiz'), 'capturer');
  const [slab] = await project.itemsOf(project.properties[0]);
  await approve(site.admin, await send(carla, project, [[slab, 5, { photos: 1, note: MARKUP }]]));
  const waiting = await send(carla, project, [[slab, 2, { photos: 1, note: MARKUP }]]);
  const { link } = await site.admin.call('createAccount', {
    body: { email: 'x@example.test', displayName: MARKUP },
  });

  const origins = new Set();
  const crashes = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => crashes.push(error.message));

  async function inspect(name) {
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        name,
      )
      .toEqual([]);
    expect.soft(await page.locator('b', { hasText: /^x$/ }).count(), name).toBe(0);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(360);
    expect.soft(await crampedControls(page), name).toEqual([]);
  }
  async function open(address, ...dialogButtons) {
    await page.goto(address, { waitUntil: 'networkidle' });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await inspect(address);
    for (const name of dialogButtons) {
      await button(page, name).click();
      await expect(dialog(page)).toHaveCSS('opacity', '1');
      await inspect(name);
      await button(dialog(page), 'Close').click();
    }
  }

  await page.setViewportSize({ width: 360, height: 740 });
  await open('/sign-in');
  await open(link);
  await visitAs(page, site.admin, '/');
  for (const address of ['/', '/projects/new', '/account', '/review', `/sessions/${waiting.id}`, '/nowhere'])
    await open(address);
  await open('/people', 'Invite someone');
  const home = `/projects/${project.id}`;
  for (const part of [
    '',
    'models',
    'settings',
    'budget/import',
    'executed',
    'report',
    'photos',
    `items/${slab.id}`,
  ])
    await open(`${home}/${part}`);
  await open(`${home}/budget`, 'Add item');
  await open(`${home}/properties`, 'Add lots', 'Import a spreadsheet');
  await open(`${home}/members`, 'Add member');
  await open(`${home}/models/${slab.modelId}`, 'Apply to lots');

  expect([...origins]).toEqual([site.url]);
  expect(crashes).toEqual([]);
});

test('the script comes compressed as each visitor accepts, and is kept for good', async ({ request }) => {
  const [script] = /\/assets\/[\w-]+\.js/.exec(await (await request.get('/')).text());
  for (const encoding of ['br', 'gzip']) {
    const response = await request.get(script, { headers: { 'Accept-Encoding': encoding } });
    expect(response.headers()).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect(await response.text()).toContain('Construction Progress');
  }
});
