import { chromium } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { northOfSite } from '../../apps/server/test/support/scenario';
import { launchOptions } from './browser';
import { startLink } from './link';
import { DIST_DIR } from './site';

const FIX_INTERVAL_MS = 1_000;

/**
 * The app's browser build in a Chromium of its own, whose profile outlives a kill.
 * `beforeLoad(context)` runs at each launch. Read `phone.page` anew after `launch()`.
 */
export async function startPhone(site, options: any = {}) {
  const {
    position = northOfSite(20),
    permissions = ['geolocation', 'camera'],
    beforeLoad,
    ...contextOptions
  } = options;
  const profile = await mkdtemp(join(tmpdir(), 'progress-phone-'));
  const link = await startLink(join(DIST_DIR, 'phone'), () => site.url);
  let fix = position;

  const report = () =>
    fix && phone.context?.setGeolocation({ latitude: fix.lat, longitude: fix.lng, accuracy: fix.accuracyM });
  // An emulated position keeps its first timestamp, where a receiver gives a new fix each second.
  const receiver = setInterval(() => report()?.catch(() => {}), FIX_INTERVAL_MS);

  const phone: any = {
    link,
    url: `${link.url}/phone/`,
    pageErrors: [],
    async launch() {
      phone.context = await chromium.launchPersistentContext(profile, {
        ...launchOptions,
        ...{ viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US', permissions },
        offline: link.down,
        ...contextOptions,
      });
      phone.context.setDefaultTimeout(30_000);
      await report();
      await beforeLoad?.(phone.context);
      phone.page = phone.context.pages()[0];
      phone.page.on('pageerror', (error) => phone.pageErrors.push(error));
      await phone.page.goto(phone.url);
      return phone.page;
    },
    /** `{ lat, lng, accuracyM }`, or null for a receiver that falls silent. */
    async standAt(next) {
      fix = next;
      await report();
    },
    /** Airplane mode. Going offline first waits until the app itself is cached, as an installed one is. */
    async setOffline(offline) {
      if (offline && phone.context)
        await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
      link.down = offline;
      await phone.context?.setOffline(offline);
    },
    /** SIGKILL, with no chance to save anything. */
    async kill() {
      const { context } = phone;
      const devTools = await context.browser().newBrowserCDPSession();
      const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      phone.context = undefined;
      for (const { id } of processInfo) {
        try {
          process.kill(id, 'SIGKILL');
        } catch (error) {
          if (error.code !== 'ESRCH') throw error;
        }
      }
      await closed;
    },
    async close() {
      clearInterval(receiver);
      await phone.context?.close();
      link.close();
      await rm(profile, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  await phone.launch();
  return phone;
}
