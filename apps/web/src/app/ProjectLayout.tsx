import type { Project } from '@progress/api';
import { may, propertyKind } from '@progress/domain';
import { Badge, Group, Text, Title } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { NavLink, Outlet, useLocation, useParams } from 'react-router';
import { useRouteQuery } from '../api/hooks';
import { isRefusal } from '../api/queryCache';
import { Loaded } from '../components/Loaded';
import { dotted } from '../components/labels';
import { useText } from '../i18n';
import { NextStep } from './NextStep';
import { ProjectContext } from './context';
import { NoSuchPage } from './NoSuchPage';

function ProjectTabs({ project }: { project: Project }) {
  const t = useText();
  const bar = useRef<HTMLDivElement>(null);
  const { pathname } = useLocation();
  useEffect(() => {
    bar.current?.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, [pathname]);
  const manages = may(project, 'manage');
  const hasProperties = project.propertyCount > 0 || (manages && project.type !== 'remodel');
  const tabs = [
    { to: '', label: t('common.tab.overview') },
    { to: '/budget', label: t('common.tab.budget') },
    manages && project.type === 'housing' && { to: '/models', label: t('common.tab.models') },
    hasProperties && { to: '/properties', label: t(`terms.properties.${propertyKind(project.type)}`) },
    { to: '/executed', label: t('common.tab.executed') },
    { to: '/report', label: t('common.tab.report') },
    { to: '/photos', label: t('common.tab.photos') },
    manages && { to: '/members', label: t('common.tab.members') },
    manages && { to: '/settings', label: t('common.tab.settings') },
  ].filter((tab) => tab !== false);

  return (
    <Group
      ref={bar}
      component="nav"
      aria-label={t('common.tab.label')}
      gap={2}
      wrap="nowrap"
      p={4}
      bg="white"
      bdrs="xl"
      w="fit-content"
      maw="100%"
      style={{ overflowX: 'auto', scrollbarWidth: 'thin' }}
    >
      {tabs.map(({ to, label }) => (
        <NavLink key={to} to={`/projects/${project.id}${to}`} end={to === ''} className="pill-link">
          {label}
        </NavLink>
      ))}
    </Group>
  );
}

export function ProjectLayout() {
  const t = useText();
  const { projectId = '' } = useParams();
  const query = useRouteQuery('getProject', { params: { projectId } });
  if (isRefusal(query.error, 'not_found')) return <NoSuchPage />;
  return (
    <Loaded query={query}>
      {(project) => (
        <ProjectContext key={project.id} value={project}>
          <div className="no-print">
            <Group gap="sm">
              <Title>{project.name}</Title>
              {project.archived && <Badge color="yellow">{t('common.archived')}</Badge>}
            </Group>
            <Text c="dimmed" size="sm" mb="md">
              {dotted(t(`terms.projectType.${project.type}`), project.address)}
            </Text>
            <ProjectTabs project={project} />
            {may(project, 'manage') && !project.archived && !project.lastProgressAt && (
              <NextStep project={project} />
            )}
          </div>
          <Outlet />
        </ProjectContext>
      )}
    </Loaded>
  );
}
