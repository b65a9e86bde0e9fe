import type { TimelinePhoto } from '@progress/api';
import { Card, SimpleGrid, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { Camera } from 'react-feather';
import { useRoutePages } from '../../api/hooks';
import { useProject } from '../../app/context';
import { EmptyCard } from '../../components/EmptyCard';
import { isBackwards, SELECTION_FILTERS, selectionQuery } from '../../components/filters/selection';
import { SelectionFields } from '../../components/filters/SelectionFields';
import { useAddressFilters } from '../../components/filters/useAddressFilters';
import { Loaded } from '../../components/Loaded';
import { PageHeader } from '../../components/PageHeader';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { titled } from '../../components/photos/shownPhoto';
import { TimelineViewer } from '../../components/photos/TimelineViewer';
import { ShowMore } from '../../components/ShowMore';
import { useFormat, useText } from '../../i18n';

function PhotoDays({ photos }: { photos: TimelinePhoto[] }) {
  const t = useText();
  const format = useFormat();
  const { timeZone } = useProject();
  const [openId, setOpenId] = useState<string | null>(null);
  // They arrive in the order of approval, and people remember the day of the work.
  const newestFirst = photos.toSorted((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  const days = new Map<string, TimelinePhoto[]>();
  for (const photo of newestFirst) {
    const day = format.date(photo.takenAt, timeZone);
    days.set(day, [...(days.get(day) ?? []), photo]);
  }
  return (
    <>
      {[...days].map(([day, photosOfDay]) => (
        <Card key={day} component="section" aria-label={day}>
          <Title order={3} mb="sm">
            {day}
          </Title>
          <SimpleGrid cols={{ base: 2, sm: 3, md: 5 }} spacing="sm">
            {photosOfDay.map((photo) => (
              <div key={photo.id}>
                <PhotoTile photo={titled(photo)} onOpen={setOpenId} />
                <Text size="sm" fw={600} mt={4} lineClamp={2}>
                  {titled(photo).title}
                </Text>
                <Text size="xs" c="dimmed">
                  {t('progress.photos.reached', { percent: format.percent(photo.progressAfter) })}
                </Text>
              </div>
            ))}
          </SimpleGrid>
        </Card>
      ))}
      <TimelineViewer photos={newestFirst} openId={openId} onOpen={setOpenId} />
    </>
  );
}

export default function PhotosPage() {
  const t = useText();
  const project = useProject();
  const [selection, changeSelection] = useAddressFilters(SELECTION_FILTERS);
  const valid = !isBackwards(selection);
  const query = useRoutePages(
    'listTimeline',
    { params: { projectId: project.id }, query: selectionQuery(selection) },
    { enabled: valid },
  );
  const narrowed = Object.values(selection).some(Boolean);
  return (
    <>
      <PageHeader order={2} title={t('progress.photos.title')} hint={t('progress.photos.hint')} />
      <Card>
        <SelectionFields project={project} selection={selection} onChange={changeSelection} />
      </Card>
      {valid && (
        <Loaded query={query}>
          {(photos) =>
            photos.length > 0 ? (
              <PhotoDays photos={photos} />
            ) : (
              <EmptyCard
                icon={Camera}
                title={t('progress.photos.empty')}
                hint={t(narrowed ? 'progress.widen' : 'progress.photos.emptyHint')}
              />
            )
          }
        </Loaded>
      )}
      <ShowMore query={query} />
    </>
  );
}
