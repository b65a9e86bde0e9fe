import { may, type Audience } from '@progress/domain';
import { useDocumentTitle } from '@mantine/hooks';
import { Fragment, type ReactNode } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { ErrorAlert } from '../../components/ErrorAlert';
import { useAddressFilters } from '../../components/filters/useAddressFilters';
import { Loaded } from '../../components/Loaded';
import { useText } from '../../i18n';
import { ChaptersCard } from './ChaptersCard';
import { HeadlineCard } from './HeadlineCard';
import { LatestApprovalsCard } from './LatestApprovalsCard';
import { LatestPhotosCard } from './LatestPhotosCard';
import { LatestSessionsCard } from './LatestSessionsCard';
import classes from './overview.module.css';
import { PropertiesCard } from './PropertiesCard';
import { SiteCard } from './SiteCard';

type Section = 'chapters' | 'photos' | 'properties' | 'sessions' | 'approvals' | 'site';

/** Everyone gets every section that their role opens. The audience decides only the order. */
const SECTION_ORDER: Record<Audience, readonly Section[]> = {
  client: ['photos', 'chapters', 'properties', 'approvals', 'sessions', 'site'],
  developer: ['properties', 'chapters', 'sessions', 'photos', 'approvals', 'site'],
  contractor: ['sessions', 'approvals', 'chapters', 'properties', 'photos', 'site'],
  architect: ['chapters', 'photos', 'sessions', 'approvals', 'properties', 'site'],
  government: ['approvals', 'site', 'chapters', 'photos', 'properties', 'sessions'],
};

export default function OverviewPage() {
  const t = useText();
  const project = useProject();
  useDocumentTitle(`${project.name} · ${t('common.product')}`);
  const [filters, changeFilters] = useAddressFilters(['propertyId']);
  const propertyList = useRouteQuery('listProperties', { params: { projectId: project.id } });
  const properties = propertyList.data ?? [];
  const chosen = properties.find(({ id }) => id === filters.propertyId);
  const ownProperty = project.propertyIds?.length === 1 ? properties[0] : undefined;
  const propertyId = chosen?.id;
  if (filters.propertyId && !propertyList.data) return <Loaded query={propertyList}>{() => null}</Loaded>;

  const sections: Record<Section, ReactNode> = {
    chapters: <ChaptersCard propertyId={propertyId} />,
    photos: <LatestPhotosCard propertyId={propertyId} />,
    properties: project.propertyCount > 0 && project.propertyIds?.length !== 1 && !chosen && (
      <PropertiesCard query={propertyList} />
    ),
    sessions: may(project, 'seePending') && <LatestSessionsCard propertyId={propertyId} />,
    approvals: <LatestApprovalsCard propertyId={propertyId} />,
    site: <SiteCard />,
  };
  return (
    <>
      {!sections.properties && <ErrorAlert error={propertyList.error} onRetry={propertyList.refetch} />}
      <HeadlineCard
        property={chosen ?? ownProperty}
        onWiden={chosen && (() => changeFilters({ propertyId: null }))}
      />
      <div className={classes.sections}>
        {SECTION_ORDER[project.audience].map((section) => (
          <Fragment key={section}>{sections[section]}</Fragment>
        ))}
      </div>
    </>
  );
}
