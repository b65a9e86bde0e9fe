import assert from 'node:assert/strict';
import { readProject } from '@/repositories/budgetRepository';
import { problemOf } from '@/sync/problems';
import { downloadProject, refreshProject } from '@/sync/refreshProject';
import { sendMany } from '@/sync/sendMany';
import { freeSentPhotos, removeDownload } from '@/sync/storage';
import { unsentIds } from './edits';

/** What a history's faults and edits can rightly cause. Any other problem is the product's. */
const EXPECTED_PROBLEMS = [
  ...['unreachable', 'internal', 'refresh_refused', 'unauthenticated', 'not_found', 'project_archived'],
  ...['entries_outdated', 'nothing_to_send', 'earlier_version_reviewed', 'photos_missing'],
];

function expectProblem(world, phone, life, problem, cause?) {
  if (life.ended) return;
  world.note(`problem:${problem.code}`, phone.name);
  assert.ok(EXPECTED_PROBLEMS.includes(problem.code), cause ?? `Unexpected ${JSON.stringify(problem)}`);
}

/** What moves work between a phone and the server, or clears what the server has. None may lose any. */
export const TRANSFERS = {
  async sendAll(world, phone, tools, life) {
    if (phone.sendingIn === life) return;
    phone.sendingIn = life;
    const reopened = (phone.reopened = new Set());
    const outcomes = await sendMany(tools, unsentIds(phone, 'ready'));
    if (phone.sendingIn === life) phone.sendingIn = null;
    for (const [id, problem] of outcomes) {
      // Its user took it back while it was waiting for its turn.
      const wasTakenBack =
        problem?.code === 'not_ready' && (reopened.has(id) || !phone.witness.unsent.has(id));
      if (problem && !wasTakenBack) expectProblem(world, phone, life, problem);
    }
  },

  async refresh(world, phone, tools, life) {
    const { id } = world.office.project;
    const { availability = 'removed' } = (await readProject(tools.db, id)) ?? {};
    await (availability === 'removed' ? downloadProject : refreshProject)(tools, id).catch((error) =>
      expectProblem(world, phone, life, problemOf(error), error),
    );
  },

  freePhotos: (_world, _phone, tools) => freeSentPhotos(tools),
  removeDownload: (world, _phone, tools) => removeDownload(tools, world.office.project.id),
  swipeAway: async (_world, _phone, _tools, life) => life.end(),
};
