import { ActionIcon, Box, Group, Modal, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { ChevronLeft, ChevronRight } from 'react-feather';
import { useText } from '../../i18n';
import classes from './photos.module.css';
import { photoAddress, type ShownPhoto } from './shownPhoto';

interface Props {
  photos: readonly ShownPhoto[];
  /** Null while it is closed. */
  openId: string | null;
  onOpen: (photoId: string | null) => void;
}

/** One photo over the whole window. The arrow keys go round the set. */
export function PhotoViewer({ photos, openId, onOpen }: Props) {
  const t = useText();
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  const step = (by: number) => onOpen(photos.at((index + by) % photos.length)?.id ?? null);
  useHotkeys(
    photo
      ? [
          ['ArrowLeft', () => step(-1)],
          ['ArrowRight', () => step(1)],
        ]
      : [],
  );

  return (
    <Modal
      opened={photo !== undefined}
      onClose={() => onOpen(null)}
      fullScreen
      radius={0}
      transitionProps={{ duration: 0 }}
      title={
        <Text span fw={600} lineClamp={2}>
          {photo?.title}
        </Text>
      }
      closeButtonProps={{ 'aria-label': t('common.close'), size: 44, radius: 'xl' }}
      classNames={{ content: classes.frame, body: classes.body }}
    >
      {photo && (
        <>
          {/* Keyed, so that the last picture never stands over the next one's details. */}
          <img
            key={photo.id}
            src={photoAddress(photo, 'original')}
            alt={photo.title}
            className={classes.picture}
          />
          <Group justify="space-between" align="flex-start" gap="sm">
            <Box flex="1 1 280px" mih={72} miw={0}>
              {photo.details}
            </Box>
            <Group gap="xs" ml="auto">
              <ActionIcon
                variant="default"
                size={44}
                aria-label={t('review.photo.previous')}
                disabled={photos.length === 1}
                onClick={() => step(-1)}
              >
                <ChevronLeft aria-hidden />
              </ActionIcon>
              <Text size="sm" aria-live="polite">
                {t('review.photo.place', { place: index + 1, total: photos.length })}
              </Text>
              <ActionIcon
                variant="default"
                size={44}
                aria-label={t('review.photo.next')}
                disabled={photos.length === 1}
                onClick={() => step(1)}
              >
                <ChevronRight aria-hidden />
              </ActionIcon>
            </Group>
          </Group>
        </>
      )}
    </Modal>
  );
}
