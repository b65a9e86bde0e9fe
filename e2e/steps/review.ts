import { read, utils } from '@e965/xlsx';
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Signs the browser in as someone without the form, and opens an address. */
export async function visitAs(page, { email, password }, address) {
  const headers = { 'X-Requested-With': 'fetch' };
  await expect(
    await page.request.post('/api/auth/browser-sign-in', { data: { email, password }, headers }),
  ).toBeOK();
  await page.goto(address);
}

export const region = (page, name) => page.getByRole('region', { name, exact: true });
export const figure = (within, name) => within.getByRole('group', { name, exact: true });
export const queueRows = (page) => page.getByRole('list', { name: 'Sessions' }).getByRole('listitem');
export const entryCard = (page, description) => page.getByRole('article', { name: description });
export const decisionCard = (page) => region(page, 'Decision');

async function openQueue(page) {
  await page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name: 'Review' }).click();
  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
}

/** Opens the oldest waiting session, or the oldest whose row holds some text. */
export async function openFromQueue(page, hasText?) {
  await openQueue(page);
  await queueRows(page).filter({ hasText }).first().getByRole('link').click();
  await expect(decisionCard(page)).toBeVisible();
}

async function decideWithReason(page, opener, submit, reason, status) {
  await button(decisionCard(page), opener).click();
  await page.getByRole('dialog').getByLabel('Reason').fill(reason);
  await button(page.getByRole('dialog'), submit).click();
  await expect(decisionCard(page).getByText(status, { exact: true })).toBeVisible();
}

export async function approveOnPage(page) {
  await button(decisionCard(page), 'Approve').click();
  await expect(decisionCard(page).getByText('Approved', { exact: true })).toBeVisible();
}

/** `values` gives the lower value for each item, by its description. */
export async function approveLowerOnPage(page, values, reason) {
  for (const [description, value] of Object.entries(values)) {
    await entryCard(page, description).getByLabel('To approve').fill(String(value));
  }
  await decideWithReason(page, 'Approve with lower values', 'Approve', reason, 'Approved lower');
}

export const rejectOnPage = (page, reason) => decideWithReason(page, 'Reject', 'Reject', reason, 'Rejected');

export const reverseOnPage = (page, reason) =>
  decideWithReason(page, 'Reverse approval', 'Reverse approval', reason, 'Reversed');

/** Presses a download button. Gives the file's name and the rows of all its sheets. */
export async function downloadWorkbook(page, label) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const download = await started;
  const { Sheets } = read(await readFile(await download.path()));
  const rows = Object.values(Sheets).flatMap((sheet) => utils.sheet_to_json<any[]>(sheet, { header: 1 }));
  return { name: download.suggestedFilename(), rows };
}

/** From any page of a project: this month's report. */
export async function downloadReport(page) {
  await page.getByRole('navigation', { name: 'Project' }).getByRole('link', { name: 'Report' }).click();
  return downloadWorkbook(page, 'Download .xlsx');
}
