import { LIMITS } from '@progress/domain';
import { useShallow } from 'zustand/react/shallow';
import { useText } from '@/i18n/useText';
import { chooseFromGallery } from '@/services/camera/gallery';
import { saveInputs } from '@/store/draftStore';
import { showNotice } from '@/store/feedbackStore';
import { takeInPhoto, type PhotoTarget } from '@/store/photoActions';
import { isUnderWay, usePhotoIntakeStore } from '@/store/photoIntakeStore';

/** One item's pictures that are on their way, the room left for more, and the gallery. */
export function usePhotoIntake(target: PhotoTarget, attachedCount: number) {
  const t = useText();
  const underWay = usePhotoIntakeStore(
    useShallow(({ incoming }) =>
      incoming.filter(
        (photo) =>
          photo.sessionId === target.sessionId && photo.itemId === target.item.id && isUnderWay(photo),
      ),
    ),
  );
  const room = LIMITS.photosPerEntry - attachedCount - underWay.length;

  async function openGallery() {
    if (room <= 0) return showNotice(t('camera.refused.tooMany', { limit: LIMITS.photosPerEntry }));
    // Android may end the app while the system's picker is in front.
    await saveInputs();
    try {
      for (const picture of await chooseFromGallery(room)) void takeInPhoto(target, picture, 'gallery');
    } catch {
      showNotice(t('camera.galleryFailed'));
    }
  }
  return { underWay, room, openGallery: () => void openGallery() };
}
