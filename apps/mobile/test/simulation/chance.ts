import { createHash } from 'node:crypto';

/** Every choice of a history, drawn from its seed so that a failure can be replayed. */
export function chanceFrom(seed) {
  let draws = 0;
  const digest = () => createHash('md5').update(`${seed}/${draws++}`).digest();
  const fraction = () => digest().readUInt32BE() / 2 ** 32;
  const between = (low, high) => low + Math.floor(fraction() * (high - low + 1));
  return {
    between,
    happens: (probability) => fraction() < probability,
    oneOf: (options) => options[between(0, options.length - 1)],
    /** A key of `weights`, as likely as its weight. */
    weighted(weights: Record<string, number>) {
      const options = Object.entries(weights);
      let left = between(
        1,
        options.reduce((sum, [, weight]) => sum + weight, 0),
      );
      return options.find(([, weight]) => (left -= weight) <= 0)[0];
    },
    uuid: () =>
      digest()
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
