import { describe, expect, it } from 'vitest';
import { allPages, expectBalancedBooks, refusal } from '../support/books';
import { sharedOffice, units } from '../support/budgetFixtures';
import { approve, jpeg, reject, reverse, send } from '../support/scenario';

const office = sharedOffice();
const PAINT = { description: 'Paint', mode: 'percent', unitPrice: 1_000 };
const read = ({ params }, user = office.admin) => user.call('getSession', { params });
const executed = async (session, extras?) => (await approve(office.admin, session, extras)).executedAmount;
const standing = async (project) => (await expectBalancedBooks(office.admin, project)).items[0];

async function waiting(line, approved, values) {
  const project = await office.open({ items: [line] });
  if (approved) await project.approved([[project.items[0], approved]]);
  const sessions = [];
  for (const value of values)
    sessions.push(await send(project.capturer, project, [[project.items[0], value]]));
  return { project, sessions };
}

describe('an approval', () => {
  it('is priced against what is approved at that moment', async () => {
    const inOrder = await waiting(PAINT, 40, [60, 70]);
    expect([await executed(inOrder.sessions[0]), await executed(inOrder.sessions[1])]).toEqual([200, 100]);

    const { sessions } = await waiting(PAINT, 40, [60, 70]);
    expect(await executed(sessions[1])).toBe(300);
    expect((await read(sessions[0])).entries).toMatchObject([
      { valueBefore: 70, executedAmount: 0, superseded: true },
    ]);
    expect((await approve(office.admin, sessions[0])).entries).toMatchObject([
      { executedAmount: 0, superseded: true },
    ]);
  });

  it('adds units, and is refused by name past the quantity until the value is lowered', async () => {
    const { project, sessions } = await waiting(units(20, 100), 10, [4, 3, 5]);
    expect([await executed(sessions[0]), await executed(sessions[1])]).toEqual([400, 300]);
    expect(await refusal(executed(sessions[2]))).toMatchObject({
      code: 'exceeds_quantity',
      items: [{ description: 'Concrete', limit: 3 }],
    });

    const entryId = sessions[2].record.entries[0].id;
    expect((await refusal(executed(sessions[2], { values: { [entryId]: 6 } }))).code).toBe('invalid_value');
    expect(
      await approve(office.admin, sessions[2], { values: { [entryId]: 3 }, note: 'Only 3 left' }),
    ).toMatchObject({
      ...{ lowered: true, reviewNote: 'Only 3 left' },
      entries: [{ value: 5, approvedValue: 3, progressAfter: 1 }],
    });
    expect(await standing(project)).toMatchObject({ approvedValue: 20, executedAmount: 2_000 });
  });

  it('applies once, however many reviewers click', async () => {
    const { project, sessions } = await waiting(units(20, 100), 0, [5]);
    const outcomes = await Promise.all(Array.from({ length: 8 }, () => refusal(executed(sessions[0]))));
    expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(1);
    expect((await standing(project)).approvedValue).toBe(5);
  });

  it('stays within the item when twenty come at once', async () => {
    const { project, sessions } = await waiting(units(45, 333.33), 0, Array(20).fill(3));
    const outcomes = await Promise.all(sessions.map((session) => refusal(executed(session))));
    expect(outcomes.filter((outcome) => outcome.code === 'exceeds_quantity')).toHaveLength(5);
    expect(await standing(project)).toMatchObject({ approvedValue: 45, executedAmount: 15_000 });
  });

  it('needs an entry on a removed item to be struck out', async () => {
    const project = await office.open();
    const [slab, paint] = project.items;
    const session = await send(project.capturer, project, [
      [slab, 2, { photos: 1 }],
      [paint, 50],
    ]);
    await project.call('removeItem', { params: { itemId: paint.id } });
    expect((await read(session)).flags).toEqual(['budget_changed']);
    expect((await refusal(executed(session))).code).toBe('entries_outdated');
    expect(await executed(session, { values: { [session.record.entries[1].id]: 0 } })).toBe(10_000);
  });

  it("of one's own session needs the project's leave, and a rejection needs a reason", async () => {
    const project = await office.open();
    const architect = await project.member('Ada', 'capturer', { canReview: true });
    const session = await send(architect, project, [[project.items[0], 2]]);
    expect(await refusal(approve(architect, session))).toEqual({ code: 'own_session' });
    expect((await refusal(reject(office.admin, session, ' '))).code).toBe('invalid_request');
    await project.call('changeProject', { body: { allowSelfReview: true } });
    expect((await approve(architect, session)).status).toBe('approved');
  });
});

describe('a reversal', () => {
  it('gives the money to the entry that had been overtaken', async () => {
    const { project, sessions } = await waiting(PAINT, 40, [70, 60]);
    for (const session of sessions) await executed(session);
    expect(await reverse(office.admin, sessions[0], 'Not 70')).toMatchObject({
      status: 'rejected',
      reversed: true,
      reviewNote: 'Not 70',
      executedAmount: 0,
    });
    expect(await read(sessions[1])).toMatchObject({
      executedAmount: 200,
      entries: [{ valueBefore: 40, superseded: false }],
    });
    expect(await standing(project)).toMatchObject({ approvedValue: 60, executedAmount: 600 });

    const ledger = (await allPages(office.admin, 'listLedger', project.params)).reverse();
    expect(ledger.map(({ kind, amount }) => `${kind} ${amount}`)).toEqual([
      'approval 400',
      'approval 300',
      'approval 0',
      'reversal -300',
      'reallocation 200',
    ]);
    expect(await refusal(reverse(office.admin, sessions[0]))).toEqual({ code: 'session_not_approved' });
  });

  it('after a new price takes back the adjustment too', async () => {
    const { project, sessions } = await waiting(units(20, 100), 0, [5]);
    await executed(sessions[0]);
    await project.call('changeItem', { params: { itemId: project.items[0].id }, body: { unitPrice: 150 } });
    await reverse(office.admin, sessions[0]);
    expect(await standing(project)).toMatchObject({ approvedValue: 0, executedAmount: 0 });
  });
});

describe('flags', () => {
  it('say where to look', async () => {
    const project = await office.open();
    const [slab, paint, door] = project.items;
    const flagsOf = async (work, fields?) =>
      (await read(await send(project.capturer, project, [work], fields))).flags;
    const bytes = await jpeg();
    expect(await flagsOf([slab, 1, { photos: [{ bytes }] }])).toEqual([]);
    expect(await flagsOf([slab, 1, { photos: [{ bytes, source: 'gallery' }] }])).toEqual([
      'overlap',
      'gallery_photo',
      'reused_photo',
    ]);
    expect(await flagsOf([paint, 1], { at: '1980-01-06T00:00:00Z' })).toEqual(['wrong_clock', 'no_photos']);
    expect(
      await flagsOf([door, 1, { photos: 1 }], { deviceNow: new Date(Date.now() + 3_600_000).toISOString() }),
    ).toEqual(['wrong_clock']);
  });

  it("spare the photos of a rejected session's duplicate, but not on another lot", async () => {
    const project = await office.open({ lots: ['A-1', 'A-2'] });
    const [[first], [second]] = await Promise.all(project.properties.map(project.itemsOf));
    const photos = [{ bytes: await jpeg() }];
    await reject(office.admin, await send(project.capturer, project, [[first, 5, { photos }]]), 'Too much');
    const duplicate = await send(project.capturer, project, [[first, 4, { photos }]]);
    expect((await read(duplicate)).flags).toEqual([]);
    await reject(office.admin, duplicate, 'Still too much');
    expect((await read(await send(project.capturer, project, [[second, 4, { photos }]]))).flags).toEqual([
      'reused_photo',
    ]);
  });

  it('keep a session out of a bulk approval, which goes on with the rest', async () => {
    const project = await office.open();
    const sessions = [];
    for (const [index, item] of project.items.entries())
      sessions.push(await send(project.capturer, project, [[item, 1, { photos: index }]]));
    const body = { sessions: sessions.map(({ id }, index) => ({ id, revision: index === 1 ? 2 : 1 })) };
    expect(await office.admin.call('approveSessions', { body })).toEqual({
      approved: [sessions[2].id],
      refused: [
        { id: sessions[0].id, code: 'session_flagged' },
        { id: sessions[1].id, code: 'stale_revision' },
      ],
    });
  });
});

describe('the queue', () => {
  it("pages across a reviewer's projects, oldest first, and shows a capturer their own", async () => {
    const [first, second] = [await office.open(), await office.open()];
    const reviewer = await first.member('Rita', 'viewer', { canReview: true });
    await second.join(reviewer, 'viewer', { canReview: true });
    const sent = [];
    for (let turn = 0; turn < 54; turn++) {
      const project = turn % 2 ? first : second;
      sent.push((await send(project.capturer, project, [[project.items[1], turn + 1]])).id);
    }
    const ids = async (user, query) =>
      (await allPages(user, 'listSessions', {}, query)).map((session) => session.id);
    expect(await ids(reviewer, { status: 'sent' })).toEqual(sent);
    expect(await ids(reviewer, { order: 'newest', projectId: first.id })).toEqual(
      sent.filter((_, turn) => turn % 2).reverse(),
    );
    expect(await ids(second.capturer, {})).toEqual(sent.filter((_, turn) => turn % 2 === 0));
    expect(await ids(await first.member('Vera', 'viewer'), {})).toEqual([]);
  });
});
