import type { Project } from '@progress/api';
import { foldText, searchMatcher } from '@progress/domain';
import { Button, Group, SimpleGrid } from '@mantine/core';
import { useState } from 'react';
import { Folder, Plus } from 'react-feather';
import { Link } from 'react-router';
import { useRouteQuery } from '../../api/hooks';
import { useUser } from '../../app/context';
import { ChoicePills } from '../../components/ChoicePills';
import { EmptyCard } from '../../components/EmptyCard';
import { Loaded } from '../../components/Loaded';
import { NoMatches } from '../../components/NoMatches';
import { PageHeader } from '../../components/PageHeader';
import { Paged } from '../../components/Pager';
import { SearchBox } from '../../components/SearchBox';
import { useText } from '../../i18n';
import { CurrencyTotals } from './CurrencyTotals';
import { ProjectTile } from './ProjectTile';

function ProjectGrid({ projects }: { projects: Project[] }) {
  const t = useText();
  const [search, setSearch] = useState('');
  const [shelf, setShelf] = useState<'active' | 'archived'>('active');
  const matches = searchMatcher(search);
  const found = projects.filter(({ name, address }) => matches(foldText(`${name} ${address}`)));
  const shelves = {
    active: found.filter((project) => !project.archived),
    archived: found.filter((project) => project.archived),
  };
  const shown = shelves[shelf];

  return (
    <>
      <Group gap="sm">
        <SearchBox
          label={t('projects.search')}
          value={search}
          onChange={setSearch}
          w={{ base: '100%', xs: 320 }}
        />
        <ChoicePills
          label={t('review.filter.status')}
          value={shelf}
          onChange={setShelf}
          options={(['active', 'archived'] as const).map((value) => ({
            value,
            label: t(`projects.shelf.${value}`),
            count: shelves[value].length,
          }))}
        />
      </Group>
      {shown.length === 0 && <NoMatches />}
      <Paged key={shelf + search} rows={shown}>
        {(rows) => (
          <SimpleGrid cols={{ base: 1, sm: 2, md: 3 }}>
            {rows.map((project) => (
              <ProjectTile key={project.id} project={project} />
            ))}
          </SimpleGrid>
        )}
      </Paged>
      {shown.length > 1 && <CurrencyTotals projects={shown} />}
    </>
  );
}

export default function ProjectsPage() {
  const t = useText();
  const { isAdmin } = useUser();
  const query = useRouteQuery('listProjects', {});
  return (
    <>
      <PageHeader title={t('common.nav.projects')}>
        {isAdmin && (
          <Button component={Link} to="/projects/new" leftSection={<Plus size={16} aria-hidden />}>
            {t('projects.new')}
          </Button>
        )}
      </PageHeader>
      <Loaded query={query}>
        {(projects) =>
          projects.length > 0 ? (
            <ProjectGrid projects={projects} />
          ) : (
            <EmptyCard
              icon={Folder}
              title={t('projects.none')}
              hint={t(isAdmin ? 'projects.noneAdmin' : 'projects.noneMember')}
            />
          )
        }
      </Loaded>
    </>
  );
}
