import { approveOnPage, downloadWorkbook, figure, openFromQueue, region, visitAs } from '../steps/review';
import { approve, expect, northOfSite, reject, send, test } from '../support/fixtures';
import { openWhole, seedTeam, WITH_PHOTO } from './team';

const PHONE = { width: 360, height: 640 };
const firstSection = (page) => page.getByRole('main').getByRole('region').nth(1);

test("an architect follows one item through time and reviews others' sessions, not her own", async ({
  page,
  site,
}) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const architect = await project.join(await site.newUser('Ana Sol'), 'capturer', {
    canReview: true,
    audience: 'architect',
  });
  const painting = project.items[1];
  await approve(reviewer, await send(capturer, project, [[painting, 30, { photos: 1, note: 'First coat' }]]));
  await send(capturer, project, [[painting, 80, { photos: 1, note: 'Second coat' }]]);
  const own = await send(architect, project, [[project.items[0], 2]]);

  await visitAs(page, architect, `/sessions/${own.id}`);
  await expect(page.getByText('You cannot review your own session')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeHidden();
  await openFromQueue(page, 'Carla Ruiz');
  await approveOnPage(page);
  await page.getByRole('link', { name: 'Interior painting' }).click();
  await expect(region(page, 'Item history').getByRole('listitem')).toHaveText([
    /Approved by Rita Vega.*0% → 30%.*\$600\.00.*First coat/,
    /Approved by Ana Sol.*30% → 80%.*\$1,000\.00.*Second coat/,
  ]);
  await expect(region(page, 'Before and after').getByRole('img')).toHaveCount(2);
});

test('an inspector traces a figure to who, where and when, and exports the trail', async ({ page, site }) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const inspector = await project.join(await site.newUser('Ines Mora'), 'viewer', {
    canReview: true,
    audience: 'government',
  });
  const session = await send(capturer, project, [[project.items[0], 5, WITH_PHOTO]], {
    fix: northOfSite(80, 12),
  });
  const { entries } = await approve(reviewer, session);

  await visitAs(page, inspector, `/projects/${project.id}`);
  await expect(firstSection(page)).toHaveAccessibleName('Latest executed');
  const trail = await downloadWorkbook(page, 'Export audit trail');
  expect(JSON.stringify(trail.rows)).toContain(entries[0].photos[0].sha256);
  await firstSection(page)
    .getByRole('link', { name: /Concrete slab/ })
    .click();
  await expect(region(page, 'Item history')).toContainText(
    /Captured by Carla Ruiz · Approved by Rita Vega.*80\sm from the site · accuracy ±12\sm · 19\.43332, -99\.13320/,
  );
});

test('a supervisor sees progress by lot and chapter, and which lots have not moved for two weeks', async ({
  page,
  site,
}) => {
  const { project, capturer, reviewer } = await seedTeam(site, { lots: ['A-1', 'A-2', 'A-3'] });
  await approve(
    reviewer,
    await send(capturer, project, [[(await project.itemsOf(project.properties[1]))[0], 14]]),
  );

  await page.clock.setFixedTime(Date.now() + 15 * 86_400_000);
  await visitAs(page, reviewer, `/projects/${project.id}`);
  await expect(firstSection(page)).toHaveAccessibleName('By lot');
  await page.getByText('Stalled · 1').click();
  const lots = firstSection(page).getByRole('link', { name: /^A-/ });
  await expect(lots).toHaveText([/A-2.*Not moved since.*20%/]);
  await lots.click();
  await expect(page.getByRole('heading', { name: 'Lot A-2' })).toBeVisible();
  await expect(region(page, 'By chapter')).toContainText(/Structure.*\$700\.00 of \$1,000\.00.*70%/);
});

test("a client's pages fit a phone and hold no unapproved work, position or review note", async ({
  page,
  site,
}) => {
  const { project, capturer, reviewer } = await seedTeam(site);
  const client = await project.join(await site.newUser('Clara Gil'), 'viewer');
  const [slab, painting, door] = project.items;
  const lowered = await send(capturer, project, [[slab, 17, WITH_PHOTO]], { fix: northOfSite(80) });
  await approve(reviewer, lowered, {
    note: 'SECRET lowering',
    values: { [lowered.record.entries[0].id]: 14 },
  });
  await reject(
    reviewer,
    await send(capturer, project, [[door, 1, { photos: 1, note: 'SECRET claim' }]]),
    'SECRET reason',
  );
  const waiting = await send(capturer, project, [
    [slab, 3, { photos: 1, note: 'SECRET wait' }],
    [painting, 55],
  ]);

  await page.setViewportSize(PHONE);
  const home = `/projects/${project.id}`;
  await visitAs(page, client, home);
  await expect(page.getByRole('img', { name: 'Approved progress: 20%' })).toBeVisible();
  await expect(firstSection(page)).toHaveAccessibleName('Latest photos');

  const pages = [
    home,
    `${home}/photos`,
    `${home}/executed`,
    `${home}/report?annex=true`,
    `${home}/items/${slab.id}`,
    `/sessions/${lowered.id}`,
  ];
  for (const address of pages) {
    await openWhole(page, address);
    await expect(page.getByRole('main')).toContainText('Concrete slab');
    await expect(page.getByRole('main')).not.toContainText(
      /SECRET|19\.433|accuracy|17\sm3|55%|Awaiting|Rejected|audit trail/,
    );
    await expect(page.getByRole('img', { name: /^Photo:/ })).toHaveCount(
      address.endsWith('executed') ? 0 : 1,
    );
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PHONE.width);
  }
  await page.goto(`/sessions/${waiting.id}`);
  await expect(page.getByText('There is no such page')).toBeVisible();
});

test('a house buyer sees only their own house', async ({ page, site }) => {
  const { project, capturer, reviewer } = await seedTeam(site, { lots: ['A-12', 'A-13'] });
  const [own, other] = await Promise.all(project.properties.map(project.itemsOf));
  const buyer = await project.join(await site.newUser('Beto Luna'), 'viewer', {
    propertyIds: [project.properties[0].id],
  });
  await approve(reviewer, await send(capturer, project, [[own[0], 7, WITH_PHOTO]]));
  await approve(reviewer, await send(capturer, project, [[other[0], 20, WITH_PHOTO]]));

  const home = `/projects/${project.id}`;
  await visitAs(page, buyer, home);
  await expect(page.getByRole('heading', { name: 'Lot A-12' })).toBeVisible();
  await expect(figure(page, 'Executed')).toContainText('$350.00');
  await expect(figure(page, 'Budget')).toContainText('$3,500.00');
  for (const path of ['', '/photos', '/executed', '/report']) {
    await openWhole(page, home + path);
    await expect(page.getByRole('main')).toContainText('A-12');
    await expect(page.getByRole('main')).not.toContainText('A-13');
  }
  await page.goto(`${home}/items/${other[0].id}`);
  await expect(page.getByText('There is no such page')).toBeVisible();
});
