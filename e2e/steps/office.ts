import { expect } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const field = (within, name) => within.getByRole('textbox', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog');
export const row = (page, text) => page.getByRole('row').filter({ hasText: text });

const link = (page, bar, name) =>
  page.getByRole('navigation', { name: bar }).getByRole('link', { name, exact: true });

export async function openTab(page, name) {
  await link(page, 'Project', name).click();
  await expect(link(page, 'Project', name)).toHaveAttribute('aria-current', 'page');
}

export async function choose(page, label, option) {
  const select = page.getByRole('combobox', { name: label, exact: true });
  await select.click();
  if (await select.isEditable()) await select.fill(option);
  await page.getByRole('option', { name: option }).first().click();
}

export async function saveDialog(page, name = 'Save') {
  await button(dialog(page), name).click();
  await expect(dialog(page)).toHaveCount(0);
}

export async function signInToOffice(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** Opens a one-time link and ends signed in. The first-run link also needs a name and an email. */
export async function redeemLink(page, address, { name, email, password }: any) {
  await page.goto(address);
  if (name) {
    await field(page, 'Name').fill(name);
    await field(page, 'Email').fill(email);
  }
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'Projects', level: 1 })).toBeVisible();
}

/** The fence is `position`, or `line` (typed points), or `file` (`{ name, buffer }`). */
export async function fillProject(page, project) {
  const {
    name,
    type = 'Other',
    currency = 'USD',
    position = '19.4326, -99.1332',
    line,
    file,
    radius,
  } = project;
  await link(page, 'Main', 'Projects').click();
  await page.getByRole('link', { name: 'New project' }).click();
  await field(page, 'Project name').fill(name);
  await page.getByRole('radio', { name: type }).check();
  await choose(page, 'Currency', `${currency} ·`);
  if (line) {
    await page.getByRole('radio', { name: 'Line' }).check();
    await field(page, 'Points').fill(line);
  } else if (file) {
    await page.getByRole('radio', { name: 'From a file' }).check();
    await page
      .locator('input[type=file]')
      .first()
      .setInputFiles({ mimeType: 'application/octet-stream', ...file });
  } else {
    await field(page, 'Coordinates').fill(position);
  }
  if (radius) await page.getByRole('textbox', { name: '(m)' }).fill(String(radius));
}

/** Submits the new-project form and gives the project's id. */
export async function submitProject(page) {
  await button(page, 'Create project').click();
  await expect(page.getByRole('navigation', { name: 'Project' })).toBeVisible();
  return new URL(page.url()).pathname.split('/')[2];
}

export async function createProject(page, project) {
  await fillProject(page, project);
  return submitProject(page);
}

/** From any page of a project. Gives the new member's one-time link. */
export async function inviteMember(page, { name, email, role = 'Capturer', reviews = false }) {
  await openTab(page, 'Members');
  await button(page, 'Invite someone').click();
  await field(dialog(page), 'Name').fill(name);
  await field(dialog(page), 'Email').fill(email);
  await button(page, 'Create link').click();
  const address = await field(page, 'One-time link').inputValue();
  await button(dialog(page), 'Continue').click();
  await page.getByRole('radio', { name: role }).check();
  await page.getByRole('checkbox', { name: 'May review' }).setChecked(reviews);
  await saveDialog(page);
  await expect(row(page, email)).toBeVisible();
  return address;
}

export async function addLots(page, first, last) {
  await openTab(page, 'Lots');
  await button(page, 'Add lots').click();
  await field(page, 'First code').fill(first);
  await field(page, 'Last code').fill(last);
  await saveDialog(page, 'Add');
}

/** On the Budget page or a house model's. Give `amount` with a `mode`, or a quantity, a unit and a price. */
export async function addItem(page, { description, chapter = '', mode, amount, quantity, unit, price }: any) {
  await button(page, 'Add item').click();
  await field(dialog(page), 'Description').fill(description);
  await dialog(page).getByLabel('Chapter').first().fill(chapter);
  await field(dialog(page), 'Description').click();
  if (mode) {
    await page.getByRole('radio', { name: mode }).check();
    await page.getByRole('textbox', { name: /^Amount/ }).fill(amount);
  } else {
    await field(page, 'Quantity').fill(quantity);
    await field(page, 'Unit').fill(unit);
    await page.getByRole('textbox', { name: /^Unit price/ }).fill(price);
  }
  await saveDialog(page, 'Add');
}

/** Creates a house model and ends on its page. */
export async function addModel(page, name) {
  await openTab(page, 'House models');
  await button(page, 'New house model').click();
  await field(page, 'Name').fill(name);
  await saveDialog(page);
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** On a house model's page: applies it to the lots that match a search. */
export async function applyModel(page, search = '') {
  await button(page, 'Apply to lots').click();
  await dialog(page).getByRole('searchbox').fill(search);
  await page.getByRole('button', { name: /^Select all/ }).click();
  await saveDialog(page);
}
