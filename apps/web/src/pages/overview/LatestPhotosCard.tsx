import { SimpleGrid, Text } from '@mantine/core';
import { useState } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { Loaded } from '../../components/Loaded';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { titled } from '../../components/photos/shownPhoto';
import { TimelineViewer } from '../../components/photos/TimelineViewer';
import { SectionCard } from '../../components/SectionCard';
import { useFormat, useText } from '../../i18n';
import { filtered } from './filtered';

const SHOWN = 6;

export function LatestPhotosCard({ propertyId }: { propertyId: string | undefined }) {
  const t = useText();
  const format = useFormat();
  const { id: projectId, timeZone } = useProject();
  const query = useRouteQuery('listTimeline', { params: { projectId }, query: { propertyId } });
  const [openId, setOpenId] = useState<string | null>(null);
  const more = {
    to: filtered(`/projects/${projectId}/photos`, { propertyId }),
    label: t('progress.photos.all'),
  };
  return (
    <SectionCard title={t('progress.photos.latest')} more={more}>
      <Loaded query={query}>
        {({ items: photos }) =>
          photos.length === 0 ? (
            <Text c="dimmed">{t('progress.photos.emptyHint')}</Text>
          ) : (
            <SimpleGrid cols={{ base: 2, xs: 3 }} spacing="xs">
              {photos.slice(0, SHOWN).map((photo) => (
                <div key={photo.id}>
                  <PhotoTile photo={titled(photo)} onOpen={setOpenId} />
                  <Text size="xs" fw={600} mt={4} truncate>
                    {titled(photo).title}
                  </Text>
                  <Text size="xs" c="dimmed">
                    {format.date(photo.takenAt, timeZone)}
                  </Text>
                </div>
              ))}
            </SimpleGrid>
          )
        }
      </Loaded>
      <TimelineViewer photos={query.data?.items ?? []} openId={openId} onOpen={setOpenId} />
    </SectionCard>
  );
}
