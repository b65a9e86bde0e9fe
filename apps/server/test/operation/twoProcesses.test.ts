import { NetworkError } from '@progress/api';
import pLimit from 'p-limit';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../src/database/connect';
import { serveCommand, WITH_FIRST_ADMIN } from '../support/commandLine';
import { approve, makeSession, seedProject, uploadPhotos } from '../support/scenario';
import { inconsistencies } from '../support/storedData';
import { clientFor, emptyStorage } from '../support/testServer';

const SESSIONS = 24;
const PILES = { description: 'Piles', mode: 'units', unit: 'ea', quantity: 70, unitPrice: 1_000.142857 };

test('two processes start on one empty database, share the work, and lose nothing when one is killed', async () => {
  const { storage, discard } = await emptyStorage();
  onTestFinished(discard);
  const [doomed, survivor] = await Promise.all([1, 2].map(() => serveCommand(storage, WITH_FIRST_ADMIN)));
  const admin = await survivor.signIn();
  expect(await admin.call('listAccounts', {})).toHaveLength(1);
  const project = await seedProject(admin, { items: [PILES], allowSelfReview: true });
  await project.join(admin, 'capturer');
  const viaDoomed = clientFor(doomed.baseUrl, admin.token);

  let [approvals, takeovers] = [0, 0];
  /** Repeats only the step that got no answer, so a step that was answered and then lost would show. */
  const via = (client, step) =>
    step(client).catch((error) => {
      if (!(error instanceof NetworkError)) throw error;
      takeovers += 1;
      return step(admin).catch((again) => expect(again.code).toBe('session_reviewed'));
    });

  await pLimit(8).map(Array(SESSIONS).keys(), async (index) => {
    const [one, other] = index % 2 ? [viaDoomed, admin] : [admin, viaDoomed];
    const session = await makeSession(project, [[project.items[0], 1, { photos: 2 }]]);
    const { params, record } = session;
    await via(one, (client) => uploadPhotos(client, session));
    await via(other, (client) => client.call('sendSession', { params, body: record }));
    await via(one, async (client) =>
      approve(client, { params, ...(await admin.call('getSession', { params })) }),
    );
    if (++approvals === 5) await doomed.stop('SIGKILL');
  });

  expect(takeovers).toBeGreaterThan(0);
  expect((await admin.call('getProject', { params: project.params })).executedAmount).toBe(24_003);
  const db = await connect(storage);
  expect(await inconsistencies({ db, storage }).finally(() => db.destroy())).toEqual([]);
});
