import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { downloadProject } from '@/sync/refreshProject';
import { sendSession } from '@/sync/sendSession';
import { fieldSite, phoneOf, SLAB, withServer } from './fieldSite';

withServer();

/** With FULL_SLOW_LINK=1 this is the real case, which takes 11 minutes. Otherwise time runs ten times faster. */
const full = Boolean(process.env.FULL_SLOW_LINK);
const [speedUp, photos] = full ? [1, 10] : [10, 1];
const limitMs = 20_000 / speedUp;
const BYTES_A_SECOND = 6_250 * speedUp;

/** Carries 50 kbit/s each way. */
async function throttled(baseUrl) {
  async function carry(from, to) {
    let freeAt = 0;
    for await (const chunk of from) {
      freeAt = Math.max(freeAt, performance.now());
      for (let start = 0; start < chunk.length; start += 1_250) {
        const piece = chunk.subarray(start, start + 1_250);
        freeAt += (1_000 * piece.length) / BYTES_A_SECOND;
        await sleep(Math.max(freeAt - performance.now(), 0));
        to.write(piece);
      }
    }
  }
  const proxy = createServer((near) => {
    const far = connect(Number(new URL(baseUrl).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      void carry(from, to)
        .catch(() => {})
        .then(() => to.end());
    }
  });
  await new Promise<void>((listening) => proxy.listen(0, '127.0.0.1', listening));
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${(proxy.address() as any).port}/api`;
}

test(
  'photos of 400 KB arrive at 50 kbit/s, each taking three times the limit',
  { timeout: 1_000_000 },
  async () => {
    const { server, phone, user, ready, stored } = await fieldSite();
    const id = await ready([[SLAB, 5, { photos, photoBytes: 400_000 }]]);
    const slow = await phoneOf(user, { limitMs, baseUrl: await throttled(server.baseUrl) });
    for (const [path, bytes] of phone.files.disk) slow.files.disk.set(path, bytes);

    expect(await sendSession({ ...slow, db: phone.db }, id)).toBeNull();
    expect(await stored(id)).toMatchObject({ photoCount: photos });
  },
);

test('a bundle that outlasts the limit arrives while its bytes keep coming', async () => {
  const items = Array.from({ length: 9_000 }, () => ({
    description: crypto.randomUUID(),
    mode: 'binary',
    unitPrice: 1,
  }));
  const { server, project, user } = await fieldSite({ seed: { items } });
  const slow = await phoneOf(user, { limitMs, baseUrl: await throttled(server.baseUrl) });
  let received = 0;

  await downloadProject(slow, project.id, { onProgress: (step: any) => (received = step.bytes ?? received) });

  expect(received).toBeGreaterThan((BYTES_A_SECOND * limitMs) / 1_000);
});

test('an upload that gets no answer times out', async () => {
  const { phone, ready } = await fieldSite({ limitMs });
  const id = await ready([[SLAB, 5, { photos: 1 }]]);
  phone.link.fault = () => 'hang';
  expect(await sendSession(phone, id)).toEqual({ code: 'timeout' });
});
