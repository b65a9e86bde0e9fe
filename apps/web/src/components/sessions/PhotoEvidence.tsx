import type { Project, StoredPhoto } from '@progress/api';
import { Stack, Text } from '@mantine/core';
import { useFormat, useText } from '../../i18n';
import { dotted } from '../labels';
import { describePosition } from './describePosition';
import { FlagNotes } from './FlagNotes';

/** When, how and where a photo was taken, with the hash that identifies its file. */
export function PhotoEvidence({ photo, project }: { photo: StoredPhoto; project: Project }) {
  const t = useText();
  const format = useFormat();
  const position = describePosition(project, photo, t, format);
  return (
    <Stack gap={2}>
      <Text size="sm">
        {dotted(
          format.dateTime(photo.takenAt, project.timeZone),
          t(`review.photo.source.${photo.source}`),
          position,
        )}
      </Text>
      {position && (
        <Text size="xs" c="dimmed" ff="monospace" mb={4}>
          SHA-256 {photo.sha256}
        </Text>
      )}
      <FlagNotes flags={photo.flags} />
    </Stack>
  );
}
