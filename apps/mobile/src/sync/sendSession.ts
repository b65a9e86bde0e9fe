import { ApiError } from '@progress/api';
import { isUnsent } from '@progress/domain';
import type { Database } from '@/db/database';
import {
  beginSend,
  endSendWithProblem,
  noteRecordLeaving,
  recordReceipt,
  setMayBeOnServer,
  setUploadState,
} from '@/repositories/sendRepository';
import { listSessionsById, readWholeSession, type WholeSession } from '@/repositories/sessionRepository';
import type { Problem } from '@/types/problem';
import { restoreServerCopies } from './ownSessions';
import { isRefusal, ProblemError, problemOf } from './problems';
import { toSessionRecord } from './sessionContent';
import { splitReviewed } from './splitReviewed';
import type { SyncTools } from './syncTools';
import { uploadPhotos, type SendOptions } from './uploadPhotos';

const underWay = new WeakMap<Database, Map<string, Promise<Problem | null>>>();

/**
 * Sends a Ready session: its photos, then its record. It gives null once the server has it. Otherwise the
 * session is Ready again and keeps the problem that is given. A second call joins the one under way.
 */
export function sendSession(
  tools: SyncTools,
  sessionId: string,
  options: SendOptions = {},
): Promise<Problem | null> {
  const sends = underWay.get(tools.db) ?? new Map<string, Promise<Problem | null>>();
  const send =
    sends.get(sessionId) ?? sendAndRecord(tools, sessionId, options).finally(() => sends.delete(sessionId));
  underWay.set(tools.db, sends.set(sessionId, send));
  return send;
}

async function sendAndRecord(
  tools: SyncTools,
  sessionId: string,
  options: SendOptions,
): Promise<Problem | null> {
  try {
    if (await tools.isOffline()) throw new ProblemError({ code: 'offline' });
    if (!(await beginSend(tools.db, sessionId))) {
      const [session] = await listSessionsById(tools.db, [sessionId]);
      return session && !isUnsent(session.status) ? null : { code: 'not_ready' };
    }
    return await deliver(tools, sessionId, options).catch(async (error: unknown) => {
      // The server clears photos that wait too long for their session.
      if (!isRefusal(error, 'photos_missing')) throw error;
      await setUploadState(tools.db, error.details?.photoIds ?? [], {
        uploadState: 'pending',
        remotePath: null,
      });
      return deliver(tools, sessionId, options);
    });
  } catch (error) {
    const problem = problemOf(error);
    // If even this cannot be written, the next send or launch takes the session up.
    await endSendWithProblem(tools.db, sessionId, problem).catch(() => undefined);
    return problem;
  }
}

async function deliver(tools: SyncTools, sessionId: string, options: SendOptions): Promise<Problem | null> {
  const session = await readWholeSession(tools.db, sessionId);
  if (!session?.entries.some((entry) => entry.value > 0)) throw new ProblemError({ code: 'nothing_to_send' });
  if (session.entries.some((entry) => entry.outdated)) throw new ProblemError({ code: 'entries_outdated' });
  try {
    await uploadPhotos(tools, session, options);
    await sendRecord(tools, session, options.signal);
    return null;
  } catch (error) {
    if (isRefusal(error, 'session_reviewed')) return splitReviewed(tools, session, options.signal);
    throw error;
  }
}

async function sendRecord(tools: SyncTools, session: WholeSession, signal?: AbortSignal): Promise<void> {
  const { client, db } = tools;
  const attempt = session.attempts + 1;
  await noteRecordLeaving(db, session.id, attempt);
  const receipt = await client
    .sendSession(session.id, { ...toSessionRecord(session, tools.now()), attempt }, { signal })
    .catch(async (error: unknown) => {
      if (error instanceof ApiError && error.status < 500)
        await setMayBeOnServer(db, session.id, session.mayBeOnServer);
      throw error;
    });
  await db.write(['sessions', 'entries'], async (tx) => {
    await recordReceipt(tx, session.id, receipt, tools.now().toISOString());
    await restoreServerCopies(tx);
  });
}
