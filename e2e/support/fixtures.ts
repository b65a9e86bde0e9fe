import { test as base, expect } from '@playwright/test';
import { startPhone } from './phone';
import { startSite } from './site';

export { expect };
export * from '../../apps/server/test/support/scenario';

/** Each test gets its own server, and as many phones as it asks for. `page` is an office's browser. */
export const test = base.extend<{ firstRun: boolean; site: any; newPhone: (options?) => Promise<any> }>({
  firstRun: [false, { option: true }],

  site: async ({ firstRun }, provide) => {
    const site = await startSite({ firstRun });
    await provide(site);
    await site.close();
  },

  baseURL: ({ site }, provide) => provide(site.url),

  newPhone: async ({ site }, provide) => {
    const phones = [];
    await provide(async (options) => {
      phones.push(await startPhone(site, options));
      return phones.at(-1);
    });
    for (const phone of phones) await phone.close();
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },
});
