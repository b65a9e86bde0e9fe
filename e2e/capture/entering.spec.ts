import {
  addNote,
  button,
  enterValue,
  expectCaptureOpen,
  finish,
  itemCard,
  openReview,
  startCapture,
  takePhotos,
} from '../steps/capture';
import { backToMyProjects, goBack, openProject, refresh } from '../steps/projects';
import { expect, northOfSite, send, test } from '../support/fixtures';
import { siteVisit } from './siteVisit';

const [SLAB, PAINT, DOOR] = ['Concrete slab', 'Interior painting', 'Front door'];

test('one item with one photo takes 8 taps from My projects to Finish', async ({ site, newPhone }) => {
  const { page, project, received } = await siteVisit({ site, newPhone });
  await backToMyProjects(page);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await openProject(page, project.name);
  await startCapture(page);
  await itemCard(page, SLAB).getByRole('textbox').click();
  await page.keyboard.type('12');
  await takePhotos(page, SLAB);
  await finish(page);

  expect(await page.evaluate(() => window.taps)).toBe(8);
  await expect.poll(received).toMatchObject([{ photoCount: 1, entries: [{ value: 12 }] }]);
});

test('walking off locks the inputs, walking back unlocks them, and each entry keeps its own fix', async ({
  site,
  newPhone,
}) => {
  const { page, phone, received } = await siteVisit({ site, newPhone });
  await startCapture(page);
  const slab = await enterValue(page, SLAB, 3);

  await phone.standAt(northOfSite(300));
  await expect(page.getByText('You have left the site. Walk back to go on.')).toBeVisible();
  await expect(slab.getByRole('textbox')).not.toBeEditable();
  await expect(slab.getByRole('textbox')).toHaveValue('3');
  await expect(button(slab, 'Take photos')).toBeDisabled();
  await expect(itemCard(page, DOOR).getByRole('switch')).toBeDisabled();

  await phone.standAt(northOfSite(120, 25));
  await expect(page.getByText('On site', { exact: true })).toBeVisible();
  await enterValue(page, PAINT, 50);
  await finish(page);
  await expect.poll(received).toMatchObject([{ entries: [northOfSite(20), northOfSite(120, 25)] }]);
});

test('the slider moves in whole steps, never below what is approved, and one tap completes units', async ({
  site,
  newPhone,
}) => {
  const approved = ({ items }) => [
    [items[0], 14.25],
    [items[1], 40],
  ];
  const { page } = await siteVisit({ site, newPhone }, { approved });
  await startCapture(page);
  await button(itemCard(page, SLAB), 'Complete the item').click();
  await expect(itemCard(page, SLAB)).toContainText('+5.75 m3 → 100%');

  const paint = itemCard(page, PAINT);
  await paint.getByRole('slider').scrollIntoViewIfNeeded();
  const { x, y, width, height } = await paint.getByRole('slider').boundingBox();
  const dragTo = (share) => page.mouse.move(x + width * share, y + height / 2, { steps: 5 });
  await dragTo(0.4);
  await page.mouse.down();
  await dragTo(0.75);
  await expect(paint.getByRole('textbox')).toHaveValue(/^7\d$/);
  await dragTo(0.1);
  await page.mouse.up();
  await expect(paint.getByRole('textbox')).toHaveValue('');
  await expect(paint.getByRole('slider')).toHaveAttribute('aria-valuenow', '40');
});

test('work that awaits review is shown, and overlapping it warns without refusing', async ({
  site,
  newPhone,
}) => {
  const { page, project } = await siteVisit({ site, newPhone });
  const colleague = await project.join(await site.newUser('Omar'), 'capturer');
  await send(colleague, project, [[project.items[0], 12]]);
  await refresh(page);
  await openProject(page, project.name);
  await startCapture(page);

  const slab = await enterValue(page, SLAB, 8);
  await expect(slab).toContainText('Awaiting review: 12 m3');
  await expect(slab).not.toContainText('passes the quantity');
  await enterValue(page, SLAB, 9);
  await expect(slab).toContainText('With what awaits review, this exceeds the quantity.');
  await openReview(page);
  await expect(button(page, 'Finish')).toBeEnabled();
});

test('Review needs a change, warns of evidence that it leaves out, and can discard', async ({
  site,
  newPhone,
}) => {
  const { page, received } = await siteVisit({ site, newPhone });
  await startCapture(page);
  await addNote(page, SLAB, 'Formwork only');
  await openReview(page);
  await expect(button(page, 'Finish')).toBeDisabled();
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();

  await startCapture(page);
  await expect(page.getByText('Formwork only')).toHaveCount(0);
  await takePhotos(page, SLAB);
  await enterValue(page, PAINT, 10);
  await finish(page);
  await expect(page.getByText('1 item has a photo or a note but no progress.')).toBeVisible();
  await button(page, 'Finish without them').click();
  await expect.poll(received).toMatchObject([{ photoCount: 0, entries: [{ description: PAINT }] }]);
});

test('an entry whose item was removed is flagged, and one tap drops it', async ({ site, newPhone }) => {
  const { page, project, received } = await siteVisit({ site, newPhone });
  await startCapture(page);
  await enterValue(page, SLAB, 2);
  await enterValue(page, PAINT, 10);
  await site.admin.call('removeItem', { params: { ...project.params, itemId: project.items[0].id } });
  await refresh(page);
  await openProject(page, project.name);
  await startCapture(page);
  await openReview(page);

  await expect(itemCard(page, SLAB)).toContainText('This item was removed from the budget.');
  await expect(button(page, 'Finish')).toBeDisabled();
  await button(page, 'Drop entry').click();
  await button(page, 'Finish').click();
  await expect.poll(received).toMatchObject([{ entries: [{ description: PAINT }] }]);
});

test('a double tap starts one draft, and a draft that was only looked at is not kept', async ({
  site,
  newPhone,
}) => {
  const { page } = await siteVisit({ site, newPhone }, { project: { lots: ['A-1', 'A-2'] } });
  await button(page, 'Start progress').click();
  await expect(page.getByRole('heading', { name: 'Choose a lot' })).toBeVisible();
  await page.getByRole('button', { name: /^A-2,/ }).click();
  await expectCaptureOpen(page);
  await goBack(page);
  await page
    .getByRole('button', { name: /^A-1,/ })
    .evaluate((lot: HTMLElement) => [lot.click(), lot.click()]);
  await enterValue(page, SLAB, 1);
  await goBack(page);
  await goBack(page);
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(page.getByRole('button', { name: /^Resume the draft/ })).toHaveAccessibleName(
    'Resume the draft of A-1',
  );
});

test('4,000 items mount a bounded number of cards, and are searched without accents and filtered', async ({
  site,
  newPhone,
}) => {
  const items = Array.from({ length: 4_000 }, (_, index) => ({
    chapter: `Tramo ${Math.floor(index / 500)} › Capítulo ${Math.floor(index / 50)}`,
    description: index === 3_777 ? 'Excavación en ROCA' : `Partida ${index}`,
    ...{ mode: 'units', unit: 'm3', quantity: 10, unitPrice: 100 },
  }));
  const { page } = await siteVisit(
    { site, newPhone },
    { project: { items }, approved: ({ items }) => [[items[5], 10]] },
  );
  await startCapture(page);
  const cards = page.getByRole('group');
  await cards.first().getByRole('textbox').click();
  for (let turn = 0; turn < 10; turn++) await page.mouse.wheel(0, 20_000);
  await expect(itemCard(page, 'Partida 0')).toHaveCount(0);
  expect(await cards.count()).toBeLessThan(30);
  // The focused field's card now shows another item, which must not get the typing.
  await page.keyboard.type('9');
  await expect(page.getByText('0 items changed')).toBeVisible();

  await page.getByRole('searchbox').fill('roca EXCAVACION');
  await expect(page.getByRole('button', { name: /Tramo 7/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Capítulo 75/ })).toBeVisible();
  await cards.getByRole('textbox').fill('4');
  await button(page, 'Clear search').click();
  await page.getByText('Changed · 1').click();
  await expect(cards).toHaveAccessibleName('Excavación en ROCA');
  await page.getByText('Complete · 1').click();
  await expect(cards).toHaveAccessibleName('Partida 5');
  await expect(page.getByText('Remaining · 3,999')).toBeVisible();
});
