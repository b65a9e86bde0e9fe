import type { Bundle, StoredSession } from '@progress/api';
import { isUnsent, may, reachesProperty, STORED_STATUSES } from '@progress/domain';
import { eq } from 'drizzle-orm';
import { isAmong, putRows } from '@/db/bulk';
import type { Transaction } from '@/db/database';
import { serverCopies, sessions, type LocalSession } from '@/db/schema';
import { reopenLostSessions } from '@/repositories/sendRepository';
import { listSessionsById, readWholeSession } from '@/repositories/sessionRepository';
import {
  deleteSessions,
  putStoredSessions,
  type listStoredSessions,
} from '@/repositories/storedSessionRepository';
import { hasSameContent } from './sessionContent';

/** The sessions that were already sent when a bundle was asked for, so that the bundle is sure to know them. */
type SentBefore = Awaited<ReturnType<typeof listStoredSessions>>;
type UnusedFiles = (string | null)[];

export function sessionsToFetch(bundle: Bundle, sentBefore: SentBefore): string[] {
  const stamp = ({ id, status, revision, sentAt, executedAmount }: SentBefore[number]) =>
    [id, status, revision, sentAt, executedAmount].join();
  const upToDate = new Set(bundle.full ? sentBefore.map(stamp) : []);
  return bundle.sessions.filter((session) => !upToDate.has(stamp(session))).map(({ id }) => id);
}

function isBehind(copy: StoredSession, local: LocalSession): boolean {
  if (copy.revision !== local.revision) return copy.revision < local.revision;
  return (
    STORED_STATUSES.indexOf(copy.status) < STORED_STATUSES.findIndex((status) => status === local.status)
  );
}

/**
 * Stores the user's sessions as the server has them. One that is unsent here had its reply lost: if it is
 * Ready and unchanged it is now Sent, and otherwise it is left alone and the server's copy is set aside.
 */
export async function mergeOwnSessions(
  tx: Transaction,
  fetched: readonly StoredSession[],
  sentBefore: SentBefore,
): Promise<UnusedFiles> {
  if (fetched.length === 0) return [];
  const settled = new Set(sentBefore.map(({ id }) => id));
  const locals = await listSessionsById(
    tx,
    fetched.map(({ id }) => id),
  );
  const localOf = new Map(locals.map((local) => [local.id, local]));
  const accepted: StoredSession[] = [];
  const setAside: StoredSession[] = [];

  for (const copy of fetched) {
    const local = localOf.get(copy.id);
    if (!local || settled.has(copy.id)) accepted.push(copy);
    else if (!isUnsent(local.status)) accepted.push(...(isBehind(copy, local) ? [] : [copy]));
    else {
      const whole = local.status === 'ready' && (await readWholeSession(tx, copy.id));
      (whole && hasSameContent(whole, copy) ? accepted : setAside).push(copy);
    }
  }
  await putRows(tx, serverCopies, setAside, (session) => ({
    sessionId: session.id,
    projectId: session.projectId,
    session,
  }));
  return putStoredSessions(tx, accepted);
}

/**
 * A copy that was set aside takes its place once the session is no longer unsent here. So a discarded
 * session that the server had received comes back as Sent, and no one captures its work again.
 */
export async function restoreServerCopies(tx: Transaction): Promise<UnusedFiles> {
  const rows = await tx
    .select({ copy: serverCopies.session, local: sessions })
    .from(serverCopies)
    .leftJoin(sessions, eq(sessions.id, serverCopies.sessionId));
  const due = rows.filter(({ local }) => !local || !isUnsent(local.status));
  if (due.length === 0) return [];
  await tx.delete(serverCopies).where(
    isAmong(
      serverCopies.sessionId,
      due.map(({ copy }) => copy.id),
    ),
  );
  const current = due.filter(({ copy, local }) => !local || !isBehind(copy, local));
  return putStoredSessions(
    tx,
    current.map(({ copy }) => copy),
  );
}

/**
 * A whole bundle lists every session that the user may see. One that is missing is either out of their
 * reach now, or lost by the server; then this phone has the only copy, and it becomes Ready again.
 */
export async function settleUnlisted(
  tx: Transaction,
  bundle: Bundle,
  sentBefore: SentBefore,
): Promise<UnusedFiles> {
  if (!bundle.full) return [];
  const listed = new Set(bundle.sessions.map(({ id }) => id));
  const [lost, hidden]: [string[], string[]] = [[], []];
  for (const { id, propertyId, status } of sentBefore) {
    if (listed.has(id)) continue;
    const visible = may(bundle.project, 'capture') && reachesProperty(bundle.project, propertyId);
    (visible && status !== 'rejected' ? lost : hidden).push(id);
  }
  await reopenLostSessions(tx, lost);
  return (await deleteSessions(tx, isAmong(sessions.id, hidden))).map((file) => file.localPath);
}
