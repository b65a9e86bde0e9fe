import { SITE } from '../../../server/test/support/scenario';
import { hundredths } from './witness';

/** Gives null for one of the refusals named, which the rules may rightly give. */
const unlessRefused = (request, ...codes) =>
  request.then(
    (reply) => reply || true,
    (error) => ([...codes, 'project_archived'].includes(error.code) ? null : Promise.reject(error)),
  );

function drawTerms(chance, mode = chance.oneOf(['units', 'units', 'percent', 'binary'])) {
  const unitPrice = chance.between(100, 9_999_999) / 100;
  if (mode !== 'units') return { mode, unit: null, quantity: 1, unitPrice };
  return { mode, unit: chance.oneOf(['m2', 'm3']), quantity: chance.between(900, 4_000) / 100, unitPrice };
}

/**
 * An admin and a reviewer at work on a new project of two houses. They keep books of their own, of the
 * budget and of each decision, from what they asked for and never from the server's figures.
 */
export async function openOffice({ server, chance, note }, capturers) {
  const [admin, reviewer] = [await server.newOfficeUser(1), await server.newOfficeUser()];
  const site = { siteLat: SITE.lat, siteLng: SITE.lng };
  const body = { name: 'Los Encinos', type: 'housing', currency: 'USD', ...site };
  const projectId = (await admin.call('createProject', { body })).id;
  const manage = (route, body?, params = {}) => admin.call(route, { params: { projectId, ...params }, body });
  const join = ({ id }, role = 'capturer') =>
    manage('setMember', { role, canReview: role === 'viewer' }, { userId: id });

  const lines = new Map();
  const decisions = new Map();
  const modelId = (await manage('addModel', { name: 'Model A' })).id;
  async function addLines(inModel, modes) {
    const terms = modes.map((mode) => drawTerms(chance, mode));
    const body = terms.map((line) => ({ ...line, chapter: line.mode, description: 'Work' }));
    const added = await manage(inModel ? 'addModelLines' : 'addItems', body, { modelId });
    added.forEach(({ id }, index) => lines.set(id, { ...terms[index], inModel }));
  }
  await addLines(true, ['units', 'percent', 'binary']);
  await addLines(false, ['units', 'percent']);
  const lots = await manage(
    'addProperties',
    ['A-1', 'A-2'].map((code) => ({ code, modelId })),
  );
  await join(reviewer, 'viewer');
  for (const user of capturers) await join(user);

  const readStored = (sessionId) =>
    unlessRefused(reviewer.call('getSession', { params: { sessionId } }), 'not_found');
  const listStored = async (status?) =>
    (await reviewer.call('listSessions', { query: { projectId, status } })).items;
  let [onScreen, undoLockout] = [null, null];

  async function openSession() {
    const waiting = chance.oneOf(await listStored('sent'));
    onScreen = waiting && (await readStored(waiting.id));
  }

  /** Decides on the session as it was when it was opened, which may be some time ago. */
  async function review() {
    if (!onScreen) await openSession();
    if (!onScreen) return;
    const { id: sessionId, revision, entries } = onScreen;
    onScreen = null;
    const decision = chance.happens(0.75) ? 'approve' : 'reject';
    const lowered = entries.filter(() => decision === 'approve' && chance.happens(0.2));
    const values = Object.fromEntries(
      lowered.map(({ id, value }) => [id, chance.between(0, Math.floor(value))]),
    );
    const body = { decision, revision, values, note: 'Measured on site' };
    const request = reviewer.call('reviewSession', { params: { sessionId }, body });
    if (!(await unlessRefused(request, 'stale_revision', 'exceeds_quantity', 'entries_outdated'))) return;
    note(decision === 'approve' ? 'approval' : 'rejection', sessionId);
    const approved = entries.map((entry) => [
      entry.budgetItemId,
      hundredths(values[entry.id] ?? entry.value),
    ]);
    decisions.set(sessionId, decision === 'approve' ? approved : null);
  }

  async function reverse() {
    const sessionId = chance.oneOf([...decisions.keys()].filter((id) => decisions.get(id)));
    if (!sessionId) return;
    const request = reviewer.call('reverseSession', { params: { sessionId }, body: { note: 'Redone' } });
    if (!(await unlessRefused(request))) return;
    note('reversal', sessionId);
    decisions.set(sessionId, null);
  }

  async function editBudget() {
    const kind = chance.weighted({ unitPrice: 3, quantity: 2, terms: 2, remove: 2, add: 1 });
    const lineId = chance.oneOf([...lines.keys()]);
    if (kind === 'add' || !lineId) return unlessRefused(addLines(chance.happens(0.5), [undefined]));
    const line = lines.get(lineId);
    const drawn = drawTerms(chance, kind === 'terms' ? undefined : line.mode);
    const change = {
      unitPrice: { unitPrice: drawn.unitPrice },
      quantity: { quantity: drawn.quantity },
      terms: drawn,
    }[kind];
    const route = `${change ? 'change' : 'remove'}${line.inModel ? 'ModelLine' : 'Item'}`;
    const request = manage(route, change, { modelId, lineId, itemId: lineId });
    if (!(await unlessRefused(request, 'item_has_progress', 'quantity_below_approved'))) return;
    note('budgetEdit', kind, lineId);
    if (change) Object.assign(line, change);
    else lines.delete(lineId);
  }

  async function endLockout() {
    await undoLockout?.();
    undoLockout = null;
  }

  /** Archives the project or takes a capturer off it, until it is called again. */
  async function lockOut() {
    if (undoLockout) return endLockout();
    const user = chance.oneOf([null, ...capturers]);
    await (user
      ? manage('removeMember', undefined, { userId: user.id })
      : manage('changeProject', { archived: true }));
    undoLockout = () => (user ? join(user) : manage('changeProject', { archived: false }));
  }

  return {
    project: { id: projectId, places: [null, ...lots.map((lot) => lot.id)] },
    ...{ reviewer, lines, decisions, readStored, listStored, endLockout },
    actions: { openSession, review, reverse, editBudget, lockOut },
  };
}
