import pLimit from 'p-limit';
import { create } from 'zustand';
import { bytesToUpload } from '@/repositories/sendRepository';
import { stopsTheRest } from '@/sync/problems';
import { sendMany } from '@/sync/sendMany';
import type { SendProgress } from '@/sync/uploadPhotos';
import type { Problem } from '@/types/problem';
import { activeAccount } from './accountStore';
import { whenAccountLeaves } from './accountWork';
import { useRefreshStore } from './refreshStore';

export interface SendJob extends SendProgress {
  phase: 'waiting' | 'sending' | 'ended';
  totalBytes: number;
  problem: Problem | null;
}

interface SendState {
  /** The latest send of each session, by its id. */
  jobs: Record<string, SendJob>;
  /** The sessions queued since the queue was last empty. */
  round: string[];
  /** Queues sessions behind those under way. It goes on while the user moves around the app, and never throws. */
  send: (sessionIds: readonly string[]) => Promise<void>;
  cancel: () => void;
}

/** A record's share of the bar, so that a session with no photos moves it too. */
const RECORD_BYTES = 4_000;
const QUEUED: SendJob = {
  phase: 'waiting',
  sentBytes: 0,
  totalBytes: RECORD_BYTES,
  photo: null,
  problem: null,
};

export const isUnderWay = (job: SendJob | undefined): boolean => job !== undefined && job.phase !== 'ended';

/** How far a group of sends has come, by bytes. */
export function sendFraction(jobs: readonly SendJob[]): number {
  let [done, total] = [0, 0];
  for (const job of jobs) {
    done += job.phase === 'ended' ? job.totalBytes : Math.min(job.sentBytes, job.totalBytes);
    total += job.totalBytes;
  }
  return total > 0 ? done / total : 0;
}

const inTurn = pLimit(1);
let work = new AbortController();

export const useSendStore = create<SendState>((set, get) => {
  const change = (id: string, fields: Partial<SendJob>) =>
    set(({ jobs }) => {
      const job = jobs[id];
      return job ? { jobs: { ...jobs, [id]: { ...job, ...fields } } } : {};
    });

  return {
    jobs: {},
    round: [],

    async send(sessionIds) {
      const account = activeAccount();
      const { signal } = work;
      const ids = sessionIds.filter((id) => !isUnderWay(get().jobs[id]));
      set(({ jobs, round }) => ({
        jobs: { ...jobs, ...Object.fromEntries(ids.map((id) => [id, QUEUED])) },
        round: round.some((id) => isUnderWay(jobs[id])) ? [...new Set([...round, ...ids])] : ids,
      }));

      const outcomes = await inTurn(async () => {
        const sizes = await bytesToUpload(account.db, ids).catch(() => []);
        for (const [id, bytes] of sizes) change(id, { totalBytes: bytes + RECORD_BYTES });
        return sendMany(account, ids, {
          signal,
          onProgress: (id, progress) => change(id, { ...progress, phase: 'sending' }),
          onOutcome: (id, problem) => change(id, { phase: 'ended', problem }),
        });
      });
      // It brings the server's figures for what was sent, and the budget change behind a refusal.
      const reachedServer = [...outcomes.values()].some((problem) => !problem || !stopsTheRest(problem));
      if (reachedServer) await useRefreshStore.getState().refresh();
    },

    cancel() {
      work.abort();
      work = new AbortController();
    },
  };
});

whenAccountLeaves(() => {
  useSendStore.getState().cancel();
  useSendStore.setState({ jobs: {}, round: [] });
});
