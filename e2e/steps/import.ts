import { expect } from '@playwright/test';

/** On the import page or in the lot-list dialog. `source` is pasted cells, or `{ name, buffer }` for a file. */
export async function chooseSource(page, source) {
  if (typeof source === 'string') {
    await page.getByText('Paste cells').click();
    await page.getByRole('textbox', { name: 'Cells' }).fill(source);
    return;
  }
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles({ mimeType: 'application/octet-stream', ...source });
}

/** Imports a budget from the import page, which must be open, and waits until it is stored. */
export async function importBudget(page, source) {
  await chooseSource(page, source);
  await confirmImport(page);
}

export async function confirmImport(page) {
  await page.getByRole('button', { name: 'Import budget' }).click({ timeout: 60_000 });
  await expect(page).not.toHaveURL(/\/budget\/import/, { timeout: 60_000 });
}
