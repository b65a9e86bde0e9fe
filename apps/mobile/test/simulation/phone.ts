import { keepTokensInMemory } from '@progress/api';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '@/db/database';
import { recoverOnLaunch } from '@/sync/recoverOnLaunch';
import { memoryPhotoFiles } from '../node/support/memoryPhotoFiles';
import { connectTo } from '../node/support/nodeSqlite';
import { connectPhone } from './link';

/** One run of the app. Once it has ended nothing that it tries takes effect, not even its error handling. */
function newLife() {
  const life = {
    ended: false,
    /** Queries, file operations and requests until it is killed. */
    effectsLeft: Infinity,
    end: () => void (life.ended = true),
    proceed() {
      if (life.effectsLeft-- <= 0) life.end();
      if (life.ended) throw new Error('The app was killed');
    },
    guard(service) {
      const guarded =
        (name) =>
        async (...input) => (life.proceed(), service[name](...input));
      return Object.fromEntries(Object.keys(service).map((name) => [name, guarded(name)]));
    },
  };
  return life;
}

/** A phone's storage outlives each run of the app: its database, its photo folder and its tokens. */
export async function newPhone(world, name, user) {
  const sqlite = new Sqlite(':memory:');
  const connection = connectTo(sqlite);
  const phone: any = { name, user, sqlite, disk: new Map(), tokens: keepTokensInMemory(), signedOut: true };

  async function launch() {
    // SQLite drops an unfinished transaction when it next opens the file.
    if (sqlite.inTransaction) sqlite.exec('rollback');
    const life = (phone.life = newLife());
    if (world.chance.happens(world.faultRate / 2)) life.effectsLeft = world.chance.between(0, 8);
    phone.tools = {
      db: await openDatabase(life.guard(connection)),
      files: life.guard(memoryPhotoFiles(phone.disk)),
      client: connectPhone(world, phone, life),
      now: world.server.now,
      newId: world.chance.uuid,
      isOffline: async () => false,
    };
    await recoverOnLaunch(phone.tools);
    life.effectsLeft = Infinity;
  }

  phone.launch = () => launch().catch((error) => (phone.life.ended ? phone.launch() : Promise.reject(error)));

  /** Runs something in the app, which may be killed partway. It is then launched again. */
  phone.run = async (work) => {
    const { life, tools } = phone;
    const { chance, faultRate } = world;
    if (chance.happens(faultRate / 2)) life.effectsLeft = chance.between(0, chance.oneOf([8, 25, 60]));
    try {
      await work(tools, life);
    } catch (error) {
      if (!life.ended) throw error;
    }
    life.effectsLeft = Infinity;
    if (!phone.life.ended) return;
    world.note('kill', name);
    // Lets whatever the killed run had queued come to nothing first.
    await new Promise(setImmediate);
    await phone.launch();
  };

  await phone.launch();
  return phone;
}
