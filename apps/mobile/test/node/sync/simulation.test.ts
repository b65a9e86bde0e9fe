import { expect, test } from 'vitest';
import { simulate } from '../../simulation/simulate';

const MUST_HAPPEN = [
  ...['kill', 'droppedRequest', 'droppedReply', 'cutUpload', 'serverFailure', 'refusedToken', 'restart'],
  ...['approval', 'rejection', 'reversal', 'budgetEdit', 'editAfterReview', 'overtakenSend', 'storedPhoto'],
];

test('in 120 random histories nothing is lost or doubled, and everyone ends up agreeing', async () => {
  let seen;
  for await (const { seed, failure, events } of simulate(120, 1)) {
    if (failure) throw new Error(`Replay it with: npm run simulate -- 1 ${seed}`, { cause: failure });
    seen = events;
  }
  expect(Object.keys(seen)).toEqual(expect.arrayContaining(MUST_HAPPEN));
}, 900_000);

test('a seed always plays the same history', async () => {
  const play = async () => {
    const kinds = [];
    for await (const { log } of simulate(3, 7)) kinds.push(...log.map(([kind]) => kind));
    return kinds;
  };
  expect(await play()).toEqual(await play());
});
