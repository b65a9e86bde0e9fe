const ignore = () => undefined;

/** A queue in which reads run side by side and a write runs alone, each after what was asked for before it. */
export function takeTurns() {
  let lastWrite: Promise<unknown> = Promise.resolve();
  let everything = lastWrite;
  let aloneCount = 0;
  return {
    aloneCount: () => aloneCount,
    together<Result>(work: () => Promise<Result>): Promise<Result> {
      const done = lastWrite.then(work);
      everything = Promise.allSettled([everything, done]).then(ignore);
      return done;
    },
    alone<Result>(work: () => Promise<Result>): Promise<Result> {
      aloneCount += 1;
      const done = everything.then(work);
      everything = lastWrite = done.then(ignore, ignore);
      return done;
    },
  };
}
