import assert from 'node:assert/strict';
import { chanceFrom } from './chance';
import { checkOutcome } from './checks';
import { dropOutdated, EDITS, finish, unsentIds } from './edits';
import { openOffice } from './office';
import { newPhone } from './phone';
import { TRANSFERS } from './transfers';
import { witnessOf } from './witness';

const WEIGHTS = {
  ...{ capture: 170, correct: 40, trim: 20, duplicate: 30 },
  ...{ sendAll: 260, refresh: 90, freePhotos: 10, removeDownload: 10, swipeAway: 10 },
  ...{ openSession: 25, review: 60, reverse: 25, editBudget: 50, lockOut: 10 },
  ...{ tokenExpiry: 15, longAbsence: 5, restart: 7, release: 40 },
};
const STEPS = [8, 22];
const SETTLING_ROUNDS = 4;

const EVENTS = {
  tokenExpiry: ({ server }) => server.passHours(13),
  /** Long enough for refresh tokens to expire, and for the server to clear photos that wait for a session. */
  longAbsence: ({ server }) => (server.passHours(24 * 91), server.sweep()),
  restart: ({ server }) => server.restart(),
  /** Any one of the requests that the link is holding reaches the server. */
  release: ({ held, chance }) => held.splice(chance.between(0, held.length - 1), 1)[0]?.(),
};

async function act(world, phone, action, isEdit) {
  await phone.witness.audit();
  if (phone.signedOut) await phone.tokens.write(await world.server.signIn(phone.user));
  phone.signedOut = false;
  await phone.run((tools, life) => action(world, phone, tools, life));
  await (isEdit ? phone.witness.learn() : phone.witness.audit());
}

/** Left to chance alone, the hard cases would be rare: all that can follow a session's arrival. */
function followUps(chance, phone, replyLost) {
  const names = replyLost ? ['correct', 'review', 'refresh', 'trim'] : ['review'];
  return names
    .filter((name) => chance.happens(name === 'trim' ? 0.15 : 0.6))
    .map((name) => ({ name, phone }));
}

async function step(world, phones, { name = world.chance.weighted(WEIGHTS), phone = undefined } = {}) {
  const { chance, office } = world;
  const action = EDITS[name] ?? TRANSFERS[name];
  if (!action) {
    world.note(name);
    return (office.actions[name] ?? EVENTS[name])(world);
  }
  const holdingWork = phones.filter((phone) => unsentIds(phone, 'ready').length > 0);
  const needsWork = ['sendAll', 'correct', 'trim'].includes(name) && holdingWork.length > 0;
  phone ??= chance.oneOf(needsWork ? holdingWork : phones);
  world.note(name, phone.name);
  await act(world, phone, action, name in EDITS);
}

async function tidyUp(_world, phone, tools) {
  for (const id of unsentIds(phone, 'ready')) await dropOutdated(phone, tools, id);
  for (const id of unsentIds(phone, 'draft')) await finish(phone, tools, id);
}

/** With the faults over, each user finishes and sends what they have, and then everyone refreshes. */
async function settle(world) {
  world.note('settling');
  await world.office.endLockout();
  for (const phone of world.phones) {
    for (let round = 0; phone.witness.unsent.size > 0; round++) {
      assert.ok(round < SETTLING_ROUNDS, `Work is stuck on ${phone.name}: ${unsentIds(phone, 'sending')}`);
      if (round > 0) await act(world, phone, TRANSFERS.refresh, false);
      await act(world, phone, tidyUp, true);
      await act(world, phone, TRANSFERS.sendAll, false);
    }
  }
  while (world.held.length > 0) await EVENTS.release(world);
  for (const phone of world.phones) {
    do await act(world, phone, TRANSFERS.refresh, false);
    while (phone.signedOut);
  }
}

/** Plays one seed's history and checks it. Gives what happened, in order, and the failure if there was one. */
export async function playHistory(server, seed) {
  const chance = chanceFrom(seed);
  const [log, due] = [[], []];
  let failure;
  let interleaving = false;
  const world: any = {
    ...{ server, chance, phones: [], held: [], faultRate: 0 },
    note: (...event) => void log.push(event),
    // The app would take an error thrown inside a request for the link's, so it is kept here.
    fail: (error) => void (failure ??= error),
    arrived: (phone, { replyLost }) => void due.push(...followUps(chance, phone, replyLost)),
    hold(phone, deliver, { isRecord }) {
      world.held.push(deliver);
      // The hard case: an edit overtakes the version that is held.
      if (isRecord && chance.happens(0.6)) due.push({ name: 'correct', phone }, { name: 'sendAll', phone });
    },
    async meanwhile(blockedPhone) {
      if (interleaving || world.faultRate === 0 || !chance.happens(0.12)) return;
      interleaving = true;
      world.note('meanwhile');
      const phones = world.phones.filter((phone) => phone !== blockedPhone);
      for (let count = chance.between(1, 2); count > 0; count--) await step(world, phones).catch(world.fail);
      world.note('resumed');
      interleaving = false;
    },
  };

  try {
    const users = [await server.newUser(), await server.newUser(), await server.newUser()];
    world.office = await openOffice(world, users);
    for (const [index, user] of users.entries()) {
      const phone = await newPhone(world, `phone ${index + 1}`, user);
      phone.witness = witnessOf(phone, world.office.readStored);
      world.phones.push(phone);
      await act(world, phone, TRANSFERS.refresh, false);
    }
    world.faultRate = chance.oneOf([0.1, 0.2, 0.35]);
    for (let left = chance.between(...STEPS); left > 0 && !failure; left--)
      await step(world, world.phones, due.shift());
    world.faultRate = 0;
    await settle(world);
    await checkOutcome(world);
  } catch (error) {
    world.fail(error);
  }
  for (const { sqlite, witness } of world.phones) {
    for (let count = 0; count < witness.splits; count++) world.note('editAfterReview');
    sqlite.close();
  }
  return { log, failure };
}
