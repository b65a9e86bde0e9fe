import type { Problem } from '@/types/problem';
import { stopsTheRest } from './problems';
import { sendSession } from './sendSession';
import type { SyncTools } from './syncTools';
import type { SendProgress } from './uploadPhotos';

interface Listeners {
  signal?: AbortSignal;
  onProgress?: (sessionId: string, progress: SendProgress) => void;
  onOutcome?: (sessionId: string, problem: Problem | null) => void;
}

/**
 * Sends sessions one after another. A refusal of one holds up no other. Trouble that all would meet,
 * such as a dead link, is waited for once and then given to the rest.
 */
export async function sendMany(
  tools: SyncTools,
  sessionIds: readonly string[],
  { signal, onProgress, onOutcome }: Listeners = {},
): Promise<Map<string, Problem | null>> {
  const outcomes = new Map<string, Problem | null>();
  let shared: Problem | null = null;
  for (const id of sessionIds) {
    if (signal?.aborted) shared = { code: 'cancelled' };
    const problem: Problem | null =
      shared ??
      (await sendSession(tools, id, { signal, onProgress: (progress) => onProgress?.(id, progress) }));
    if (problem && stopsTheRest(problem)) shared = problem;
    outcomes.set(id, problem);
    onOutcome?.(id, problem);
  }
  return outcomes;
}
