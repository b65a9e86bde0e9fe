import { enterValue, finish, startCapture, takePhotos } from '../steps/capture';
import { chooseSource, confirmImport } from '../steps/import';
import * as web from '../steps/office';
import { openProject, refresh, signInAndOpen } from '../steps/projects';
import { approveOnPage, openFromQueue } from '../steps/review';
import { SAVED_OFFLINE, shown } from '../steps/sending';
import { expect, northOfSite, SITE, test } from '../support/fixtures';

test.use({ firstRun: true });

const password = 'a long first password';
const QUOTE = 'Description\tUnit\tQuantity\tUnit price\nConcrete\tm3\t30\t333.33\nFormwork\tm2\t80\t12.50';
const FAR_END = northOfSite(12_000);

async function importQuote(office, owner?) {
  await office
    .getByRole('link', { name: /^Import/ })
    .first()
    .click();
  await chooseSource(office, QUOTE);
  if (owner) await web.choose(office, 'Import into', owner);
  await confirmImport(office);
}

async function addByCode(office, tab, codes) {
  await web.openTab(office, tab);
  await web.button(office, `Add ${tab.toLowerCase()}`).click();
  await web.field(office, 'Codes').fill(codes);
  await web.saveDialog(office, 'Add');
}

/** Each type's set-up through the pages, and where its capturer then works. */
const DAYS = {
  Housing: {
    property: 'A-002',
    budget: '$32,999.70',
    async setUp(office) {
      await web.createProject(office, { name: 'The works', type: 'Housing' });
      await web.addLots(office, 'A-001', 'A-003');
      await web.addModel(office, 'Cedar');
      await web.applyModel(office);
      await importQuote(office);
    },
  },
  Remodel: {
    budget: '$10,999.90',
    async setUp(office) {
      await web.fillProject(office, { name: 'The works', type: 'Remodel' });
      await office.getByRole('textbox', { name: /quote/i }).fill(QUOTE);
      await expect(office.getByRole('main')).toContainText('10,999.90');
      await web.submitProject(office);
    },
  },
  Infrastructure: {
    property: 'S2',
    position: FAR_END,
    budget: '$10,999.90',
    async setUp(office) {
      const line = `${SITE.lat}, ${SITE.lng}\n${FAR_END.lat}, ${FAR_END.lng}`;
      await web.createProject(office, { name: 'The works', type: /nfrastructure/, line });
      await addByCode(office, 'Sections', 'S1\nS2');
      await web.openTab(office, 'Budget');
      await importQuote(office, 'S2');
    },
  },
  Other: {
    property: 'General works',
    budget: '$10,999.90',
    async setUp(office) {
      await web.createProject(office, { name: 'The works', type: 'Other' });
      await importQuote(office);
      await addByCode(office, 'Properties', 'Warehouse');
    },
  },
};

for (const [type, { setUp, property, position, budget }] of Object.entries<any>(DAYS)) {
  test(`${type}: a day's work, from an empty server to the approval`, async ({
    page: office,
    site,
    browser,
    newPhone,
  }) => {
    await web.redeemLink(office, site.setupLink, {
      name: 'Olga Prieto',
      email: 'olga@example.test',
      password,
    });
    await setUp(office);
    const carla = { name: 'Carla Ruiz', email: 'carla@example.test', password };
    const hers = await browser.newPage({ locale: 'en-US' });
    await web.redeemLink(hers, await web.inviteMember(office, carla), { password });
    await hers.close();

    const phone = await newPhone({ position });
    const { page } = phone;
    await signInAndOpen(page, carla, 'The works');
    await expect(shown(page, new RegExp(budget.replace('$', ''))).first()).toBeVisible();
    await phone.setOffline(true);
    await startCapture(page, property);
    await enterValue(page, 'Concrete', 12.5);
    await takePhotos(page, 'Concrete');
    await finish(page);
    await expect(page.getByText(SAVED_OFFLINE)).toBeVisible();
    await phone.setOffline(false);
    await web.button(page, 'Retry').click();
    await expect(shown(page, 'Session sent')).toBeVisible();
    await web.button(page, 'Done').click();

    await openFromQueue(office);
    await approveOnPage(office);
    await expect(office.getByRole('main')).toContainText('$4,166.63');
    await refresh(page);
    await openProject(page, 'The works');
    await expect(shown(page, '$4,166.63').first()).toBeVisible();
  });
}
