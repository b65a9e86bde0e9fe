import type { ItemEvent } from '@progress/api';
import { SimpleGrid, Text } from '@mantine/core';
import { useProject } from '../../app/context';
import { dotted } from '../../components/labels';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { SectionCard } from '../../components/SectionCard';
import { useFormat, useText } from '../../i18n';

interface Props {
  events: ItemEvent[];
  onOpenPhoto: (photoId: string) => void;
}

/** The first and the latest approved visit, once two of them have photos. */
export function BeforeAndAfter({ events, onOpenPhoto }: Props) {
  const t = useText();
  const format = useFormat();
  const { timeZone } = useProject();
  const visits = events.flatMap(({ session, entry }) => {
    const [photo] = entry.photos;
    return photo && entry.approvedValue ? { photo, entry, sessionId: session.id } : [];
  });
  const [first, latest] = [visits.at(0), visits.at(-1)];
  if (!first || !latest || first === latest) return null;
  const sides = [
    { ...first, title: t('progress.item.before') },
    { ...latest, title: t('progress.item.after') },
  ];
  return (
    <SectionCard title={t('progress.item.beforeAndAfter')}>
      <SimpleGrid cols={{ base: 2, md: 1 }} spacing="sm">
        {sides.map(({ photo, entry, sessionId, title }) => (
          <div key={photo.id}>
            <PhotoTile photo={{ id: photo.id, sessionId, title }} size="preview" onOpen={onOpenPhoto} />
            <Text size="sm" fw={600} mt={4}>
              {title}
            </Text>
            <Text size="xs" c="dimmed">
              {dotted(format.date(photo.takenAt, timeZone), format.percent(entry.progressAfter))}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </SectionCard>
  );
}
