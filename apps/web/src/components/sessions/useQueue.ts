import { may, STORED_STATUSES } from '@progress/domain';
import { useRoutePages } from '../../api/hooks';
import { useOwnProjects } from '../../app/useOwnProjects';
import { useAddressFilters } from '../filters/useAddressFilters';

export const QUEUE_STATUSES = [...STORED_STATUSES, 'all'] as const;
const QUEUE_FILTERS = ['projectId', 'propertyId', 'userId', 'status'] as const;

/** The sessions that the address selects. A session's page carries the same filters, to find the next one. */
export function useQueue() {
  const [filters, changeFilters] = useAddressFilters(QUEUE_FILTERS);
  const { projects: own, reviews, isPending } = useOwnProjects();
  const projects = own.filter((project) => may(project, 'seePending'));
  const status = QUEUE_STATUSES.find((known) => known === filters.status) ?? (reviews ? 'sent' : 'all');

  // What waits is served in turn; what is decided is looked up from the latest.
  const order = status === 'sent' ? 'oldest' : 'newest';
  const sessions = useRoutePages(
    'listSessions',
    { query: { ...filters, status: status === 'all' ? undefined : status, order } },
    { enabled: !isPending },
  );
  return { ready: !isPending, filters, changeFilters, status, projects, reviews, sessions };
}
export type Queue = ReturnType<typeof useQueue>;
