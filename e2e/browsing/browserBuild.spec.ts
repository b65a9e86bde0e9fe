import { signInAndOpen } from '../steps/projects';
import { expect, test } from '../support/fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

test('a second tab says that the app is open elsewhere, and takes over when the first closes', async ({
  site,
  newPhone,
}) => {
  const project = await site.seedProject();
  const client = await project.join(await site.newUser('Clara Client'), 'viewer');
  const phone = await newPhone();
  await signInAndOpen(phone.page, client, project.name);

  const second = await phone.context.newPage();
  await second.goto(phone.url);
  await expect(second.getByRole('heading', { name: 'Already open in another tab' })).toBeVisible();

  await phone.page.close();
  await expect(button(second, /Casa Roble/)).toBeVisible();
});
