import { NetworkError } from '@progress/api';
import { createHash, randomInt } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../src/database/connect';
import { serveCommand, WITH_FIRST_ADMIN } from '../support/commandLine';
import { approve, jpeg, makeSession, seedProject } from '../support/scenario';
import { inconsistencies } from '../support/storedData';
import { clientFor, emptyStorage } from '../support/testServer';

const KILLS = Number(process.env.KILLS ?? 3);
const CLIENTS = 8;
const CAPTURER = { email: 'carla@example.test', password: 'a long test password' };
const ROAD = { description: 'Asphalt', mode: 'units', unit: 'm2', quantity: 1_000_000, unitPrice: 700 };
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

async function newJob(project) {
  const photos = [{ bytes: await jpeg({ bytes: 400_000 }) }, { bytes: await jpeg({ bytes: 400_000 }) }];
  return { ...(await makeSession(project, [[project.items[0], 1, { photos }]])), acknowledged: new Set() };
}

/** Uploads, sends and approves. It never repeats a step that was acknowledged, so a lost one would show. */
async function advance(job, { capturer, admin }, onAcknowledged = () => {}) {
  const { params, record, files } = job;
  const query = { projectId: record.projectId };
  const steps = new Map();
  for (const [photoId, body] of files) {
    steps.set(photoId, () => capturer.call('uploadPhoto', { params: { ...params, photoId }, query, body }));
  }
  steps.set('record', () => capturer.call('sendSession', { params, body: record }));
  steps.set('approval', () =>
    approve(admin, { params, revision: 1 }).catch((error) => {
      // The approval was stored, and the kill took its reply.
      if (error.code !== 'session_reviewed') throw error;
    }),
  );
  for (const [name, take] of steps) {
    if (job.acknowledged.has(name)) continue;
    await take();
    job.acknowledged.add(name);
    onAcknowledged();
  }
}

/** Keeps every client busy, and kills the server shortly after a random one of its answers. */
async function loadUntilKilled(server, users, project) {
  const jobs = [];
  let answersLeft = randomInt(1, 50);
  const onAcknowledged = () => {
    if (--answersLeft === 0) setTimeout(() => server.stop('SIGKILL'), randomInt(10));
  };
  async function keepBusy() {
    for (;;) {
      const job = await newJob(project);
      jobs.push(job);
      await advance(job, users, onAcknowledged);
    }
  }
  const endings = await Promise.allSettled(Array.from({ length: CLIENTS }, keepBusy));
  for (const { reason } of endings as PromiseRejectedResult[]) expect(reason).toBeInstanceOf(NetworkError);
  expect(answersLeft).toBeLessThanOrEqual(0);
  await server.stop('SIGKILL');
  return jobs;
}

async function expectWhole({ admin }, { params, files }) {
  const session = await admin.call('getSession', { params });
  expect(session).toMatchObject({ status: 'approved', revision: 1, photoCount: files.size });
  for (const [photoId, bytes] of files) {
    const served = await admin.call('getPhoto', { params: { ...params, photoId } });
    expect(sha256(served)).toBe(sha256(bytes));
  }
}

test(
  `killed ${KILLS} times under load, the server loses nothing it acknowledged and shows no partial file`,
  async ({ annotate }) => {
    const { storage, discard } = await emptyStorage();
    onTestFinished(discard);
    let server = await serveCommand(storage, WITH_FIRST_ADMIN);
    const admin = await server.signIn();
    const project = await seedProject(admin, { items: [ROAD] });
    await admin.call('createAccount', { body: { ...CAPTURER, displayName: 'Carla' } });
    const capturer = await project.join(await server.signIn(CAPTURER), 'capturer');
    let users = { admin, capturer };
    const sentHashes = new Set();
    let [sessions, acknowledged] = [0, 0];

    for (let kill = 0; kill < KILLS; kill++) {
      const jobs = await loadUntilKilled(server, users, project);
      server = await serveCommand(storage);
      users = {
        admin: clientFor(server.baseUrl, admin.token),
        capturer: clientFor(server.baseUrl, capturer.token),
      };
      sessions += jobs.length;
      for (const job of jobs) {
        acknowledged += job.acknowledged.size;
        for (const bytes of job.files.values()) sentHashes.add(sha256(bytes));
      }
      await Promise.all(jobs.map((job) => advance(job, users).then(() => expectWhole(users, job))));
    }

    const { executedAmount } = await users.admin.call('getProject', { params: project.params });
    expect(executedAmount).toBe(sessions * ROAD.unitPrice);
    await server.stop('SIGKILL');
    const db = await connect(storage);
    expect(await inconsistencies({ db, storage }).finally(() => db.destroy())).toEqual([]);

    // A cut upload stays in `incoming`, which no route reads, until the sweep clears it.
    const folder = join(storage.dataDir, 'photos');
    const files = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.jpg'));
    const kept = files.filter((name) => !name.startsWith('incoming'));
    for (const name of kept)
      expect(sentHashes.has(sha256(await readFile(join(folder, name)))), name).toBe(true);
    await annotate(
      `${sessions} sessions, ${acknowledged} answers before a kill, ${files.length - kept.length} cut uploads, ${kept.length} photo files`,
    );
  },
  120_000 + KILLS * 30_000,
);
