import { playHistory } from './history';
import { startSimulatedServer } from './server';

/** Keeps the data folder small on a long run. */
const HISTORIES_A_SERVER = 250;

/** Plays `count` histories, and yields each one's outcome with the running count of every kind of event. */
export async function* simulate(count, firstSeed) {
  const events: Record<string, number> = {};
  let server;
  try {
    for (let played = 0; played < count; played++) {
      if (played % HISTORIES_A_SERVER === 0) {
        await server?.close();
        server = await startSimulatedServer();
      }
      const seed = firstSeed + played;
      const { log, failure } = await playHistory(server, seed);
      for (const [kind] of log) events[kind] = (events[kind] ?? 0) + 1;
      yield { seed, log, failure, events };
    }
  } finally {
    await server?.close();
  }
}
