import { useState } from 'react';
import { PhotoViewer, type ViewedPhoto } from './PhotoViewer';

/** A viewer over some photos, and the way to open it on one of them. */
export function usePhotoViewer(photos: readonly ViewedPhoto[]) {
  const [index, setIndex] = useState<number | null>(null);
  return {
    open: (photoId: string) => setIndex(photos.findIndex(({ id }) => id === photoId)),
    viewer: <PhotoViewer photos={photos} index={index} onClose={() => setIndex(null)} />,
  };
}
