import type { Project, StoredEntry } from '@progress/api';
import { Group, SimpleGrid, Text } from '@mantine/core';
import { MapPin } from 'react-feather';
import { useFormat, useText } from '../../i18n';
import { dotted } from '../labels';
import { PhotoTile } from '../photos/PhotoTile';
import { describePosition } from './describePosition';
import { FlagBadges } from './FlagBadges';
import { QuotedNote } from './QuotedNote';

interface Props {
  project: Project;
  sessionId: string;
  entry: StoredEntry;
  onOpenPhoto: (photoId: string) => void;
}

/** What backs an entry's figure: the capturer's note, the photos, and where and when it was recorded. */
export function EntryEvidence({ project, sessionId, entry, onOpenPhoto }: Props) {
  const t = useText();
  const format = useFormat();
  const position = describePosition(project, entry, t, format);
  return (
    <>
      <QuotedNote label={t('review.capturerNote')} note={entry.note} />
      {entry.photos.length > 0 && (
        <SimpleGrid cols={{ base: 2, sm: 3 }} spacing="xs">
          {entry.photos.map(({ id, flags }) => (
            <PhotoTile
              key={id}
              photo={{ id, sessionId, title: entry.description }}
              size="preview"
              onOpen={onOpenPhoto}
            >
              <FlagBadges flags={flags} />
            </PhotoTile>
          ))}
        </SimpleGrid>
      )}
      {position && (
        <Group gap={6} c="dimmed" wrap="nowrap" align="flex-start">
          <MapPin size={14} aria-hidden style={{ flex: 'none', marginTop: 2 }} />
          <Text size="xs">
            {dotted(entry.recordedAt && format.dateTime(entry.recordedAt, project.timeZone), position)}
          </Text>
        </Group>
      )}
    </>
  );
}
