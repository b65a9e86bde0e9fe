import type { Project } from '@progress/api';
import { naturalSortKey } from '@progress/domain';
import { useEffect, useState } from 'react';
import { useAccount } from '@/store/accountStore';
import { problemOf } from '@/sync/problems';
import type { Problem } from '@/types/problem';

const orderKey = ({ archived, name }: Project) => `${Number(archived)} ${naturalSortKey(name)}`;

/** The user's projects on the server, by name with archived ones last. */
export function useAssignedProjects() {
  const account = useAccount();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ attempt: number; projects?: Project[]; problem?: Problem }>();

  useEffect(() => {
    const controller = new AbortController();
    async function ask() {
      if (await account.isOffline()) return { problem: { code: 'offline' as const } };
      const projects = await account.client.listProjects({ signal: controller.signal });
      return { projects: projects.sort((a, b) => (orderKey(a) < orderKey(b) ? -1 : 1)) };
    }
    void ask()
      .catch((error: unknown) => ({ problem: problemOf(error) }))
      .then((result) => controller.signal.aborted || setAnswer({ attempt, ...result }));
    return () => controller.abort();
  }, [account, attempt]);

  const current = answer?.attempt === attempt ? answer : undefined;
  return { projects: current?.projects, problem: current?.problem, reload: () => setAttempt(attempt + 1) };
}
