import type { TimelinePhoto } from '@progress/api';
import { Anchor, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useProject } from '../../app/context';
import { useFormat, useText } from '../../i18n';
import { dotted, itemAddress } from '../labels';
import { PhotoViewer } from './PhotoViewer';
import { titled } from './shownPhoto';

interface Props {
  photos: readonly TimelinePhoto[];
  openId: string | null;
  onOpen: (photoId: string | null) => void;
}

/** The viewer for approved photos, which say nothing of who took them or where. */
export function TimelineViewer({ photos, ...viewer }: Props) {
  const t = useText();
  const format = useFormat();
  const project = useProject();
  const shown = photos.map((photo) => ({
    ...titled(photo),
    details: (
      <>
        <Text size="sm">
          {dotted(
            format.dateTime(photo.takenAt, project.timeZone),
            t('progress.photos.reached', { percent: format.percent(photo.progressAfter) }),
          )}
        </Text>
        {photo.note && (
          <Text size="sm" lineClamp={3}>
            {photo.note}
          </Text>
        )}
        <Anchor component={Link} to={itemAddress(project.id, photo.itemId)} size="sm" fw={600}>
          {t('progress.item.history')}
        </Anchor>
      </>
    ),
  }));
  return <PhotoViewer photos={shown} {...viewer} />;
}
