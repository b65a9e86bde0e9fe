import { may } from '@progress/domain';
import { useRouteQuery } from '../api/hooks';
import { useUser } from './context';

/** The user's projects, and what they do in any of them. */
export function useOwnProjects() {
  const { isAdmin } = useUser();
  const { data: projects = [], isPending } = useRouteQuery('listProjects', {});
  return {
    projects,
    isPending,
    reviews: isAdmin || projects.some((project) => may(project, 'review')),
    captures: projects.some((project) => may(project, 'capture')),
  };
}
