// Makes the pictures in docs/images from the built demo.
import { chromium } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { button, chooseProperty, enterValue, openReview, takePhotos } from '../e2e/steps/capture';
import { signInAndOpen } from '../e2e/steps/projects';
import { openFromQueue, visitAs } from '../e2e/steps/review';
import { launchOptions } from '../e2e/support/browser';
import { demoAccount, startDemo } from '../e2e/support/demo';

const IMAGES = join(import.meta.dirname, '../docs/images');
const SETTLE_MS = 1_500;
const GAP_PX = 32;

const save = (image, name) => image.png({ palette: true, dither: 0.5 }).toFile(join(IMAGES, name));

async function phoneScreens(desk) {
  await desk.goto('/demo');
  const frame = desk.getByTitle('The phone app');
  const phone = frame.contentFrame();
  const shots = [];
  const shoot = async () => {
    await desk.waitForTimeout(SETTLE_MS);
    shots.push(
      await frame.screenshot({ omitBackground: true, style: ':root, body { background: none !important }' }),
    );
  };

  await signInAndOpen(phone, demoAccount('contractor'), 'Los Encinos, stage 2');
  await shoot();
  await button(phone, 'Start progress').click();
  await phone.getByRole('heading', { name: /^Choose a/ }).waitFor();
  await shoot();
  await chooseProperty(phone, 'C-4');
  await enterValue(phone, 'Setting out and levelling', true);
  await enterValue(phone, 'Trench excavation', 12.5);
  await takePhotos(phone, 'Trench excavation', 2);
  await shoot();
  await openReview(phone);
  await shoot();
  return shots;
}

await mkdir(IMAGES, { recursive: true });
const demo = await startDemo();
const browser = await chromium.launch(launchOptions);
try {
  const settings = {
    baseURL: demo.url,
    locale: 'en-US',
    viewport: { width: 1280, height: 860 },
    deviceScaleFactor: 1.5,
  };
  const desk = await browser.newPage(settings);
  const shots = await phoneScreens(desk);
  await save(
    sharp(shots, { join: { across: shots.length, shim: GAP_PX, background: '#0000' } }),
    'phone.png',
  );

  await visitAs(desk, demoAccount('reviewer'), '/');
  await openFromQueue(desk, 'Los Encinos');
  await desk.waitForTimeout(SETTLE_MS);
  await save(sharp(await desk.screenshot()), 'review.png');
} finally {
  await browser.close();
  await demo.close();
}
