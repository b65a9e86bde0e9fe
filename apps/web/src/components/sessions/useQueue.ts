import { may, STORED_STATUSES } from '@progress/domain';
import { useRoutePages, useRouteQuery } from '../../api/hooks';
import { useUser } from '../../app/context';
import { useAddressFilters } from '../filters/useAddressFilters';

export const QUEUE_STATUSES = [...STORED_STATUSES, 'all'] as const;
const QUEUE_FILTERS = ['projectId', 'propertyId', 'userId', 'status'] as const;

/** The sessions that the address selects. A session's page carries the same filters, to find the next one. */
export function useQueue() {
  const user = useUser();
  const [filters, changeFilters] = useAddressFilters(QUEUE_FILTERS);
  const projectList = useRouteQuery('listProjects', {});
  const projects = (projectList.data ?? []).filter((project) => may(project, 'seePending'));
  const reviews = user.isAdmin || projects.some((project) => may(project, 'review'));
  const status = QUEUE_STATUSES.find((known) => known === filters.status) ?? (reviews ? 'sent' : 'all');

  // What waits is served in turn; what is decided is looked up from the latest.
  const order = status === 'sent' ? 'oldest' : 'newest';
  const sessions = useRoutePages(
    'listSessions',
    { query: { ...filters, status: status === 'all' ? undefined : status, order } },
    { enabled: !projectList.isPending },
  );
  return { ready: !projectList.isPending, filters, changeFilters, status, projects, reviews, sessions };
}
export type Queue = ReturnType<typeof useQueue>;
