import type { Project } from '@progress/api';
import { Alert, Anchor } from '@mantine/core';
import { Compass } from 'react-feather';
import { Link, useLocation } from 'react-router';
import { useRouteQuery } from '../api/hooks';
import { useText } from '../i18n';

/** The page that holds what a project still lacks for its first capture. */
function missingPart({ type, itemCount, propertyCount }: Project, lacksCapturer: boolean) {
  if (itemCount > 0) return lacksCapturer ? 'members' : null;
  if (type !== 'housing') return 'budget';
  return propertyCount === 0 ? 'properties' : 'models';
}

/** Leads an admin through a new project. It draws nothing on the page that it would point to. */
export function NextStep({ project }: { project: Project }) {
  const t = useText();
  const { pathname } = useLocation();
  const members = useRouteQuery('listMembers', { params: { projectId: project.id } });
  const part = missingPart(project, members.data?.every(({ role }) => role !== 'capturer') ?? false);
  const address = `/projects/${project.id}/${part}`;
  if (!part || pathname.startsWith(address) || pathname.endsWith('/import')) return null;
  return (
    <Alert role="note" color="indigo" py="xs" mt="md" icon={<Compass size={18} aria-hidden />}>
      <Anchor component={Link} to={address} inherit fw={600} underline="always">
        {t(`projects.next.${part}`)}
      </Anchor>
    </Alert>
  );
}
