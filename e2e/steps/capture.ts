import { expect } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });
const itemSearch = (page) => page.getByRole('searchbox', { name: 'Search items' });

/** An item's card, on Capture or on Review. */
export const itemCard = (page, description) => page.getByRole('group', { name: description, exact: true });

export const expectCaptureOpen = (page) => expect(itemSearch(page)).toBeVisible();

/** On the picker: a property's code, or 'General works'. */
export async function chooseProperty(page, code) {
  await expect(page.getByRole('heading', { name: /^Choose a / })).toBeVisible();
  await page
    .getByRole('button', { name: new RegExp(`^(${code},|${code}$|\\W*${code}\\D)`) })
    .first()
    .click();
  await expectCaptureOpen(page);
}

/** From Project detail to Capture, standing on site. Name a property where the project has some. */
export async function startCapture(page, propertyCode?) {
  await button(page, 'Start progress').click();
  if (propertyCode) await chooseProperty(page, propertyCode);
  await expectCaptureOpen(page);
}

/** The list mounts only the cards near the screen, so one further down is searched for. */
async function findItem(page, description) {
  const card = itemCard(page, description).first();
  if (!(await card.isVisible())) await itemSearch(page).fill(description);
  await expect(card).toBeVisible();
  return card;
}

/** Types units or a percentage; `true` turns Done on. Gives the item's card. */
export async function enterValue(page, description, value) {
  const card = await findItem(page, description);
  if (value === true) await card.getByRole('switch', { name: 'Done' }).click();
  else await card.getByRole('textbox').fill(String(value));
  return card;
}

export async function addNote(page, description, note) {
  await (await findItem(page, description)).getByRole('button', { name: /^(Add|Edit) note$/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Done').click();
}

export const thumbnails = (within) => within.getByRole('button', { name: /^Photo \d+$/ });

/** With the in-app camera. It returns to Capture once the photos are stored. */
export async function takePhotos(page, description, count = 1) {
  const card = await findItem(page, description);
  const before = await thumbnails(card).count();
  await button(card, 'Take photos').click();
  for (let shot = 0; shot < count; shot++) await button(page, 'Take photo').click();
  await button(page, 'Done').click();
  await expect(thumbnails(card)).toHaveCount(before + count);
}

/** Picks JPEGs, given as buffers, without waiting to see whether they are accepted. */
export async function pickFromGallery(page, description, buffers) {
  const card = await findItem(page, description);
  const chooser = page.waitForEvent('filechooser');
  await button(card, 'Choose from gallery').click();
  const files = buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
  return card;
}

export async function openReview(page) {
  await button(page, 'Review').click();
  await expect(page.getByText('Executed in this session')).toBeVisible();
}

/** From Capture, through Review, to the screen that sends. */
export async function finish(page) {
  await openReview(page);
  await button(page, 'Finish').click();
}
