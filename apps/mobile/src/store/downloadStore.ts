import { create } from 'zustand';
import { fetchPreviews } from '@/sync/fetchPreviews';
import { problemOf } from '@/sync/problems';
import { downloadProject, type DownloadProgress } from '@/sync/refreshProject';
import type { Problem } from '@/types/problem';
import { activeAccount } from './accountStore';
import { whenAccountLeaves } from './accountWork';

type DownloadJob =
  | DownloadProgress
  | { step: 'failed'; problem: Problem }
  /** The project is stored, and some of its older photos are not. */
  | { step: 'photosLeft' };

export const isRunning = (job: DownloadJob | undefined): job is DownloadProgress =>
  job !== undefined && job.step !== 'failed' && job.step !== 'photosLeft';

interface DownloadState {
  /** By project id. A download that ended well, or was cancelled, has none. */
  jobs: Record<string, DownloadJob | undefined>;
  download: (projectId: string) => Promise<void>;
  cancel: (projectId: string) => void;
}

const controllers = new Map<string, AbortController>();

export const useDownloadStore = create<DownloadState>((set) => ({
  jobs: {},

  async download(projectId) {
    if (controllers.has(projectId)) return;
    const account = activeAccount();
    const controller = new AbortController();
    const { signal } = controller;
    const show = (job?: DownloadJob) => set(({ jobs }) => ({ jobs: { ...jobs, [projectId]: job } }));
    controllers.set(projectId, controller);
    show({ step: 'receiving', bytes: 0, total: null });
    try {
      await downloadProject(account, projectId, { signal, onProgress: show });
      const complete = await fetchPreviews(account, projectId, { signal, onProgress: show }).then(
        () => true,
        () => false,
      );
      show(complete ? undefined : { step: 'photosLeft' });
    } catch (error) {
      show(signal.aborted ? undefined : { step: 'failed', problem: problemOf(error) });
    } finally {
      controllers.delete(projectId);
    }
  },

  cancel: (projectId) => controllers.get(projectId)?.abort(),
}));

whenAccountLeaves(() => {
  controllers.forEach((controller) => controller.abort());
  useDownloadStore.setState({ jobs: {} });
});
