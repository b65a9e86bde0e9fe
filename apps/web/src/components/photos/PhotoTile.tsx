import type { PhotoSize } from '@progress/api';
import { Image, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import classes from './photos.module.css';
import { photoAddress, type ShownPhoto } from './shownPhoto';

interface Props {
  photo: Omit<ShownPhoto, 'details'>;
  size?: PhotoSize;
  onOpen: (photoId: string) => void;
  /** Drawn over its corner. */
  children?: ReactNode;
}

export function PhotoTile({ photo, size = 'thumb', onOpen, children }: Props) {
  const t = useText();
  return (
    <UnstyledButton className={classes.tile} onClick={() => onOpen(photo.id)}>
      <Image
        src={photoAddress(photo, size)}
        alt={t('review.photo.of', { title: photo.title })}
        loading="lazy"
        h="100%"
      />
      {children && <span className={classes.corner}>{children}</span>}
    </UnstyledButton>
  );
}
