/** A browser has no monotonic clock that outlives a page, so each page starts from the time of day. */
export const readUptimeMs = (): Promise<number> =>
  Promise.resolve(performance.timeOrigin + performance.now());
