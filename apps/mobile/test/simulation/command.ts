import { simulate } from './simulate';

const REPORT_EVERY = 250;
const [count = 200, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![count, firstSeed].every(Number.isSafeInteger) || count < 1) {
  console.error('Usage: npm run simulate -- [count] [firstSeed]');
  process.exit(2);
}

let [played, failed] = [0, 0];
for await (const { seed, log, failure, events } of simulate(count, firstSeed)) {
  played++;
  if (count === 1) console.log(log.map((event) => event.join(' ')).join('\n'));
  if (failure) {
    failed++;
    console.error(`Seed ${seed} failed:`, count === 1 ? failure : failure.message.split('\n')[0]);
  }
  if (played % REPORT_EVERY === 0 || played === count) {
    const { user, system } = process.cpuUsage();
    const each = Math.round((user + system) / 1000 / played);
    console.log(`${played} histories, ${failed} failed, ${each} ms of CPU each`, JSON.stringify(events));
  }
}
process.exitCode = failed > 0 ? 1 : 0;
