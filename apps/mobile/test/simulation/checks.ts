import assert from 'node:assert/strict';
import { approvedPhotos } from '@/db/schema';
import { listChapterTotals, listItems, listProperties, readProject } from '@/repositories/budgetRepository';
import { listSessions, readWholeSession } from '@/repositories/sessionRepository';
import { hundredths, sha256, workOf } from './witness';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const pick = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));
const byId = (rows, view) => Object.fromEntries(rows.map((row) => [row.id, view(row)]));
const combine = (mode, values) => (mode === 'units' ? sum(values) : Math.max(0, ...values));
/** a × b ÷ divisor, half up, in whole numbers. The rules' own arithmetic is what is being checked. */
const scaled = (a, b, divisor) =>
  Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));

/** Each item as the office's own books have it. Values are in hundredths. */
function itemsByTheBooks({ lines, decisions, project }) {
  const approvals = [...decisions.values()].flatMap((approved) => approved ?? []);
  return [...lines].flatMap(([lineId, { mode, quantity, unitPrice, inModel }]) => {
    const amount = scaled(hundredths(quantity), hundredths(unitPrice), 10_000);
    const full = hundredths(mode === 'percent' ? 100 : quantity);
    return project.places
      .filter((propertyId) => inModel === (propertyId !== null))
      .map((propertyId) => {
        const id = inModel ? `${lineId}-${propertyId}` : lineId;
        const approved = combine(
          mode,
          approvals.filter(([itemId]) => itemId === id).map(([, value]) => value),
        );
        return { id, propertyId, mode, amount, approved, executedAmount: scaled(approved, amount, full) };
      });
  });
}

const totalsOf = (rows, budgetField = 'amount') => ({
  totalBudget: sum(rows.map((row) => row[budgetField])),
  executedAmount: sum(rows.map((row) => row.executedAmount)),
});
const TOTALS = ['totalBudget', 'executedAmount'];

function checkCaptures({ phones, office }, stored) {
  for (const { witness, user } of phones) {
    const own = stored.filter(({ userId }) => userId === user.id);
    const givenUp = ({ id, entries }) =>
      !witness.delivered.has(id) && witness.discarded.has(id) && witness.wasFinishedAs(id, workOf(entries));
    assert.deepEqual(
      byId(
        own.filter((session) => !givenUp(session)),
        ({ entries }) => workOf(entries),
      ),
      Object.fromEntries(witness.delivered),
      'A finished capture is missing, changed or doubled',
    );
  }
  for (const { id, status } of stored) {
    const decided = office.decisions.get(id) ? 'approved' : 'rejected';
    assert.equal(status, office.decisions.has(id) ? decided : 'sent', 'A decision did not stand');
  }
}

async function checkPhotos({ office, note }, stored) {
  for (const { id: sessionId, entries } of stored) {
    for (const photo of entries.flatMap((entry) => entry.photos)) {
      const bytes = await office.reviewer.call('getPhoto', { params: { sessionId, photoId: photo.id } });
      assert.equal(sha256(Buffer.from(bytes)), photo.sha256, 'A stored photo is not the one that was taken');
      note('storedPhoto', photo.id);
    }
  }
}

async function checkLedger({ reviewer, project }, items) {
  const params = { projectId: project.id };
  const ledger = await reviewer.call('listLedger', { params });
  assert.equal(ledger.next, null);
  for (const { id, executedAmount } of items) {
    const rows = ledger.items.filter((row) => row.itemId === id);
    assert.equal(sum(rows.map((row) => row.amount)), executedAmount, 'The ledger differs for an item');
  }
  const totals = totalsOf(items);
  assert.equal(sum(ledger.items.map((row) => row.amount)), totals.executedAmount, 'The ledger differs');
  assert.deepEqual(pick(await reviewer.call('getProject', { params }), TOTALS), totals);
}

const sessionFacts = (session) => ({
  ...pick(session, ['status', 'revision', 'sentAt', 'reviewNote', 'reversed', 'lowered', 'executedAmount']),
  entries: byId(session.entries, (entry) => ({
    ...pick(entry, ['budgetItemId', 'value', 'note', 'approvedValue']),
    photos: entry.photos.map(({ id }) => id),
  })),
});

async function checkPhone({ tools: { db }, user, disk }, project, stored, items) {
  const sessions = [];
  for (const { id } of await listSessions(db, project.id)) sessions.push(await readWholeSession(db, id));
  const own = stored.filter(({ userId }) => userId === user.id);
  assert.deepEqual(byId(sessions, sessionFacts), byId(own, sessionFacts), "A phone's sessions differ");

  const paths = sessions.flatMap(({ entries }) =>
    entries.flatMap(({ photos }) => photos.map((photo) => photo.localPath)),
  );
  paths.push(...(await db.select().from(approvedPhotos)).map((preview) => preview.localPath));
  assert.deepEqual(new Set(disk.keys()), new Set(paths.filter(Boolean)), "A phone's files and rows differ");

  const waiting = stored.flatMap(({ status, entries }) => (status === 'sent' ? entries : []));
  const pendingOn = ({ id, mode }) => {
    const entries = waiting.filter((entry) => entry.budgetItemId === id && !entry.outdated);
    return combine(
      mode,
      entries.map((entry) => hundredths(entry.value)),
    );
  };
  const local = [];
  for (const propertyId of project.places) local.push(...(await listItems(db, project.id, propertyId)));
  const MONEY = ['mode', 'amount', 'executedAmount'];
  assert.deepEqual(
    byId(local, (item) => [pick(item, MONEY), hundredths(item.approvedValue), hundredths(item.pendingValue)]),
    byId(items, (item) => [pick(item, MONEY), item.approved, pendingOn(item)]),
    "A phone's items differ",
  );

  assert.deepEqual(pick(await readProject(db, project.id), TOTALS), totalsOf(items));
  assert.deepEqual(totalsOf(await listChapterTotals(db, project.id), 'totalBudget'), totalsOf(items));
  for (const property of await listProperties(db, project.id)) {
    assert.deepEqual(
      pick(property, TOTALS),
      totalsOf(items.filter((item) => item.propertyId === property.id)),
    );
  }
}

/** What must hold once a history has settled. */
export async function checkOutcome(world) {
  const { office, phones } = world;
  const stored = [];
  for (const { id } of await office.listStored()) {
    stored.push(await office.readStored(id));
    world.note('storedSession', id);
  }
  const items = itemsByTheBooks(office);
  checkCaptures(world, stored);
  await checkPhotos(world, stored);
  await checkLedger(office, items);
  for (const phone of phones) await checkPhone(phone, office.project, stored, items);
}
