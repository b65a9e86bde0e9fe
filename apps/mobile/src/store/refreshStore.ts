import pLimit from 'p-limit';
import { create } from 'zustand';
import { listLocalProjects } from '@/repositories/projectRepository';
import { fetchPreviews } from '@/sync/fetchPreviews';
import { ProblemError, problemOf, stopsTheRest } from '@/sync/problems';
import { refreshProject } from '@/sync/refreshProject';
import type { Problem } from '@/types/problem';
import { useAccountStore } from './accountStore';
import { whenAccountLeaves } from './accountWork';
import type { Account } from './openAccount';

interface RefreshState {
  refreshing: boolean;
  /** Why the last refresh did not reach every project. */
  problem: Problem | null;
  /** Brings every project on the phone up to date. It sends nothing and never throws. */
  refresh: () => Promise<void>;
}

const inTurn = pLimit(1);
let waiting: Promise<void> | null = null;
let work = new AbortController();
let previewWork = new AbortController();

async function refreshProjects(account: Account, signal: AbortSignal): Promise<Problem | null> {
  if (await account.isOffline()) throw new ProblemError({ code: 'offline' });
  const projects = await listLocalProjects(account.db);
  let problem: Problem | null = null;
  for (const { id } of projects) {
    const failure = await refreshProject(account, id, { signal }).then(() => null, problemOf);
    if (failure && stopsTheRest(failure)) return failure;
    problem ??= failure;
  }
  // Photos can take minutes, so they follow in the background. Any that fail come with a later refresh.
  previewWork.abort();
  previewWork = new AbortController();
  void fetchAllPreviews(account, projects, previewWork.signal).catch(() => undefined);
  return problem;
}

async function fetchAllPreviews(account: Account, projects: { id: string }[], signal: AbortSignal) {
  for (const { id } of projects) await fetchPreviews(account, id, { signal });
}

export const useRefreshStore = create<RefreshState>((set) => ({
  refreshing: false,
  problem: null,

  // A refresh under way may have asked before the change that this caller expects, so one more follows it.
  refresh: () =>
    (waiting ??= inTurn(async () => {
      waiting = null;
      const { account } = useAccountStore.getState();
      if (!account) return;
      const { signal } = work;
      set({ refreshing: true });
      const problem = await refreshProjects(account, signal).catch(problemOf);
      set({ refreshing: false, problem: signal.aborted ? null : problem });
    })),
}));

whenAccountLeaves(() => {
  work.abort();
  previewWork.abort();
  work = new AbortController();
  useRefreshStore.setState({ problem: null });
});
