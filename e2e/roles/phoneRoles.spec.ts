import { signInAndOpen } from '../steps/projects';
import { approve, expect, reject, send, test } from '../support/fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

const DAY_MS = 86_400_000;
const cardTitles = (page, titles) =>
  page.getByRole('heading', { name: new RegExp(`^(${titles.join('|')})$`) });
/** Texts in the order that they are drawn, which in a list that recycles its rows is not the page's order. */
const readDown = (locator) =>
  locator.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent.replaceAll('\u00a0', ' ')),
  );
const isShown = (image) => image.evaluate((element) => element.complete && element.naturalWidth > 0);

test('a supervisor sees progress by lot and chapter, and which lots have not moved for two weeks', async ({
  site,
  newPhone,
}) => {
  const lots = ['A-1', 'A-2', 'A-10', 'B-1', 'B-2', 'B-3'];
  const project = await site.seedProject({ lots });
  const supervisor = await project.join(await site.newUser('Sara Super'), 'capturer', {
    audience: 'developer',
  });
  const itemsOf = (code) => project.itemsOf(project.properties.find((lot) => lot.code === code));
  const [slab] = await itemsOf('A-2');
  await approve(site.admin, await send(supervisor, project, [[slab, 10]]));
  const whole = (await itemsOf('B-1')).map((item, index) => [item, [20, 100, 1][index]]);
  await approve(site.admin, await send(supervisor, project, whole));

  const { page } = await newPhone({
    beforeLoad: (context) => context.clock.setSystemTime(Date.now() + 15 * DAY_MS),
  });
  await signInAndOpen(page, supervisor, project.name);

  const order = ['Lots', 'Progress by chapter', 'Your work', 'Site'];
  await expect(cardTitles(page, order)).toHaveText(order);
  await expect(page.getByRole('progressbar', { name: 'Approved progress' })).toContainText('19%');
  await expect(page.getByRole('group', { name: 'Structure, 25%, $1,500.00 of $6,000.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Last approval/ })).toHaveAccessibleName(/^A-2, 14%/);

  await button(page, 'Not started, 4').click();
  const codes = () => readDown(page.getByText(/^[AB]-\d+$/).filter({ visible: true }));
  await expect.poll(codes).toEqual(['A-1', 'A-10', 'B-2', 'B-3']);
  await button(page, 'Blocks').click();
  await page.getByRole('radio', { name: 'Block A' }).click();
  await button(page, 'All · 3').click();
  await button(page, 'Show as a grid').click();
  await expect.poll(codes).toEqual(['A-1', 'A-2', 'A-10']);

  await button(page, 'A-2, 14%, Stalled').click();
  await expect(button(page, 'Structure, 50%, $500.00 of $1,000.00')).toBeVisible();
});

test('a contractor sees their work in money, with no pending progress counted twice', async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject();
  const [slab, painting, door] = project.items;
  const contractor = await project.join(await site.newUser('Carl Contractor'), 'capturer');
  await approve(site.admin, await send(contractor, project, [[slab, 4]]));
  await reject(site.admin, await send(contractor, project, [[door, 1]]), 'The door is not hung');
  await send(contractor, project, [[painting, 60]]);
  await send(contractor, project, [[painting, 70]]);

  const { page } = await newPhone();
  await signInAndOpen(page, contractor, project.name);

  await expect(page.getByRole('tab')).toHaveText(['Summary', 'Sessions']);
  await expect(button(page, 'Approved, $200.00, 1 session')).toBeVisible();
  await expect(button(page, 'Awaiting review, $1,400.00, 2 sessions')).toBeVisible();
  await button(page, 'Rejected, $500.00, 1 session').click();
  await expect(page.getByRole('button', { name: /Site visit/ })).toHaveText([/The door is not hung/]);
});

test("an architect follows one item through time, with everyone's values, notes and photos", async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject();
  const [slab] = project.items;
  const contractor = await project.join(await site.newUser('Carl Contractor'), 'capturer');
  const architect = await project.join(await site.newUser('Ana Architect'), 'capturer', {
    audience: 'architect',
    canReview: true,
  });
  await approve(
    architect,
    await send(contractor, project, [[slab, 5, { photos: 1, note: 'North half poured' }]]),
  );
  const second = await send(contractor, project, [[slab, 10, { photos: 1, note: 'South half poured' }]]);
  await approve(architect, second, {
    values: { [second.record.entries[0].id]: 8 },
    note: 'Measured 8 on site',
  });
  await send(contractor, project, [[slab, 2]]);

  const phone = await newPhone();
  const { page } = phone;
  await signInAndOpen(page, architect, project.name);
  await button(page, 'All items').click();
  await page.getByRole('searchbox', { name: 'Search items' }).fill('SLAB conc');
  await expect(button(page, /Front door/)).toBeHidden();
  await button(page, /Concrete slab/).click();

  await expect.poll(() => readDown(page.getByText(/^\+\d+\sm3$/))).toEqual(['+2 m3', '+8 m3', '+5 m3']);
  await expect(page.getByText('Lowered from 10 m3 to 8 m3')).toBeVisible();
  await expect(page.getByText('Measured 8 on site')).toBeVisible();
  await expect(
    page.getByText(/Captured by Carl Contractor · accuracy 10\sm\sApproved by Ana Architect/),
  ).toHaveCount(2);

  await button(page, 'Before').click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer).toContainText('North half poured');
  await button(viewer, 'Next photo').click();
  await expect(viewer).toContainText('South half poured');
  await page.mouse.move(80, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 8 });
  await page.mouse.up();
  await expect(viewer).toContainText('Photo 1 of 2');
  await button(viewer, 'Close').click();

  await phone.setOffline(true);
  await button(page, 'Back').click();
  await button(page, /Concrete slab/).click();
  await expect(page.getByText(/Connect for the whole history/)).toBeVisible();
  await expect.poll(() => readDown(page.getByText(/^Reached \d+%$/))).toEqual(['Reached 65%', 'Reached 25%']);
});

test('a client sees approved progress and dated photos offline, and cannot capture', async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject();
  const [slab, painting] = project.items;
  const contractor = await project.join(await site.newUser('Carl Contractor'), 'capturer');
  const client = await project.join(await site.newUser('Clara Client'), 'viewer');
  await approve(
    site.admin,
    await send(contractor, project, [[slab, 14, { photos: 2, note: 'Slab poured' }]]),
  );
  await send(contractor, project, [[painting, 50, { photos: 1, note: 'Not approved yet' }]]);

  const phone = await newPhone();
  await signInAndOpen(phone.page, client, project.name);
  await expect(phone.page.getByRole('button', { name: 'Photo of Concrete slab' }).locator('img')).toHaveCount(
    2,
  );
  await phone.setOffline(true);
  await phone.context.close();
  const page = await phone.launch();
  await button(page, /Casa Roble/).click();

  const order = ['Latest photos', 'Progress by chapter', 'Site'];
  await expect(cardTitles(page, order)).toHaveText(order);
  await expect(page.getByRole('progressbar', { name: 'Approved progress' })).toContainText('20%');
  await expect(button(page, 'Structure, 70%, $700.00 of $1,000.00')).toBeVisible();
  await expect(button(page, 'Finishes, 0%, $0.00 of $2,500.00')).toBeVisible();
  await expect(button(page, 'Start progress')).toBeHidden();

  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByRole('heading', { name: /^Approved \w+ \d+, \d{4}$/ })).toBeVisible();
  const photos = page.getByRole('button', { name: /^Photo of/ });
  await expect(photos).toHaveCount(2);
  await expect.poll(() => isShown(photos.first().locator('img'))).toBe(true);
  await expect(page.getByText('Slab poured')).toBeVisible();
});

test('a house buyer sees their own house and nothing of the one next door', async ({ site, newPhone }) => {
  const project = await site.seedProject({ lots: ['Lot 12', 'Lot 13'] });
  const [own, nextDoor] = project.properties;
  const contractor = await project.join(await site.newUser('Carl Contractor'), 'capturer');
  const buyer = await project.join(await site.newUser('Bea Buyer'), 'viewer', { propertyIds: [own.id] });
  for (const [lot, value] of [
    [own, 7],
    [nextDoor, 20],
  ]) {
    const [slab] = await project.itemsOf(lot);
    await approve(site.admin, await send(contractor, project, [[slab, value, { photos: 1 }]]));
  }

  const { page } = await newPhone();
  await signInAndOpen(page, buyer, project.name);

  await expect(page.getByRole('progressbar', { name: 'Approved progress' })).toContainText('10%');
  await expect(page.getByRole('button', { name: /^Photo of/ })).toHaveAccessibleName(
    'Photo of Lot 12 · Concrete slab',
  );
  await page.getByRole('tab', { name: 'Lots' }).click();
  await expect(page.getByRole('button', { name: /^Lot \d+,/ })).toHaveAccessibleName(
    'Lot 12, 10%, In progress',
  );
  await page.getByRole('tab', { name: 'Summary' }).click();
  await button(page, 'Structure, 35%, $350.00 of $1,000.00').click();
  await expect(button(page, /Concrete slab/)).toContainText('7 of 20 m3');
  await expect(page.getByText('Lot 13')).toHaveCount(0);
});
