import { expect, test } from '@playwright/test';
import { button, enterValue, finish, startCapture, takePhotos } from '../steps/capture';
import { backToMyProjects, openProject, openSession, refresh, signInAndOpen } from '../steps/projects';
import { approveOnPage, openFromQueue, visitAs } from '../steps/review';
import { SAVED_OFFLINE, shown } from '../steps/sending';
import { launchOptions } from '../support/browser';
import { demoAccount, startDemo } from '../support/demo';

const HOUSING = 'Los Encinos, stage 2';

// A desk with no webcam and no permissions: the page alone must stand in for them.
test.use({
  viewport: { width: 1360, height: 900 },
  launchOptions: {
    ...launchOptions,
    args: launchOptions.args.filter((flag) => !flag.includes('media-stream')),
  },
  // eslint-disable-next-line no-empty-pattern
  baseURL: async ({}, provide) => {
    const demo = await startDemo();
    await provide(demo.url);
    await demo.close();
  },
});

test("a newcomer does the whole job from the demo's start page", async ({ page: desk, context }) => {
  await desk.goto('/demo');
  const phone = desk.getByTitle('The phone app').contentFrame();
  await signInAndOpen(phone, demoAccount('contractor'), HOUSING);
  await desk.getByRole('switch', { name: 'Airplane mode' }).click();

  await desk.getByText('400 m away', { exact: true }).click();
  await button(phone, 'Start progress').click();
  await expect(
    phone.getByText(/You are 400\sm from the site; capture is allowed within 150\sm\./),
  ).toBeVisible();
  await backToMyProjects(phone);
  await desk.getByText('On site', { exact: true }).click();
  await openProject(phone, HOUSING);
  await startCapture(phone, 'C-9');
  await enterValue(phone, 'Setting out and levelling', true);
  await takePhotos(phone, 'Setting out and levelling');
  await finish(phone);
  await expect(phone.getByText(SAVED_OFFLINE)).toBeVisible();

  await desk.getByRole('switch', { name: 'Airplane mode' }).click();
  await button(phone, 'Retry').click();
  await expect(shown(phone, 'Session sent')).toBeVisible();

  const office = await context.newPage();
  await visitAs(office, demoAccount('reviewer'), '/');
  await openFromQueue(office, 'C-9');
  await approveOnPage(office);
  await office.close();

  await button(phone, 'Done').click();
  await refresh(phone);
  await openProject(phone, HOUSING);
  await openSession(phone, /C-9.*Approved/);
  await expect(shown(phone, /1,850\.00/).first()).toBeVisible();
});

test('each sample account signs in to its own projects', async ({ request }) => {
  const { accounts, password } = await (await request.get('/demo.json')).json();
  const projectCounts = {};
  for (const { role, email } of accounts) {
    const { token } = await (await request.post('/api/auth/sign-in', { data: { email, password } })).json();
    const projects = await (
      await request.get('/api/projects', { headers: { Authorization: `Bearer ${token}` } })
    ).json();
    projectCounts[role] = projects.filter((project) => project.executedAmount > 0).length;
  }
  expect(projectCounts).toEqual({
    contractor: 3,
    reviewer: 3,
    supervisor: 3,
    architect: 3,
    inspector: 2,
    client: 1,
    buyer: 1,
    admin: 3,
  });
});
