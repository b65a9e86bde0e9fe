import type { Project, StoredEntry } from '@progress/api';
import { PhotoViewer } from '../photos/PhotoViewer';
import { PhotoEvidence } from './PhotoEvidence';

interface Props {
  project: Project;
  entries: readonly { sessionId: string; entry: StoredEntry }[];
  openId: string | null;
  onOpen: (photoId: string | null) => void;
}

export function EntryPhotoViewer({ project, entries, ...viewer }: Props) {
  const photos = entries.flatMap(({ sessionId, entry }) =>
    entry.photos.map((photo) => ({
      id: photo.id,
      sessionId,
      title: entry.description,
      details: <PhotoEvidence photo={photo} project={project} />,
    })),
  );
  return <PhotoViewer photos={photos} {...viewer} />;
}
