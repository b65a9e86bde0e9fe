const CLOCK_TOLERANCE_MS = 10 * 60_000;

export interface ClockEvidence {
  serverNow: number;
  projectCreatedAt: number;
  /** The phone's clock at the moment of sending. */
  deviceNow: number | undefined;
  startedAt: number;
  finishedAt: number;
  /** When each entry was recorded and each photo attached. */
  moments: readonly number[];
}

/** True when the phone's times cannot all be right. They are kept either way. */
export function clockLooksWrong(evidence: ClockEvidence): boolean {
  const { serverNow, projectCreatedAt, deviceNow, startedAt, finishedAt, moments } = evidence;
  const inOrder = (earlier: number, later: number) => earlier <= later + CLOCK_TOLERANCE_MS;
  if (deviceNow !== undefined && Math.abs(deviceNow - serverNow) > CLOCK_TOLERANCE_MS) return true;
  if (!inOrder(projectCreatedAt, startedAt) || !inOrder(startedAt, finishedAt)) return true;
  if (!inOrder(finishedAt, serverNow)) return true;
  // A duplicated session carries photos from before its start, so only the project's age bounds them.
  return moments.some((moment) => !inOrder(projectCreatedAt, moment) || !inOrder(moment, finishedAt));
}
