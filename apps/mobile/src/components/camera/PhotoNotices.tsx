import { LIMITS, PHOTO_HOLD_MS } from '@progress/domain';
import { Banner } from '@/components/shared/Banner';
import { useText } from '@/i18n/useText';
import { isUnderWay, usePhotoIntakeStore, type IncomingPhoto } from '@/store/photoIntakeStore';

const FIGURES = { minutes: PHOTO_HOLD_MS / 60_000, limit: LIMITS.photosPerEntry };
const NAME_LENGTH = 32;
const shorten = (text: string) =>
  text.length > NAME_LENGTH ? `${text.slice(0, NAME_LENGTH).trim()}…` : text;
const dismissAll = (photos: IncomingPhoto[]) => () => photos.forEach((photo) => photo.dismiss());

/**
 * Held and refused pictures, of one session or of all.
 * A refusal stays until it is dismissed, since it may come while no one is looking.
 */
export function PhotoNotices({ sessionId }: { sessionId?: string }) {
  const t = useText();
  const incoming = usePhotoIntakeStore((state) => state.incoming).filter(
    (photo) => sessionId === undefined || photo.sessionId === sessionId,
  );
  const held = incoming.filter(({ state }) => state === 'held');
  const refused = incoming.filter((photo) => !isUnderWay(photo));
  const reasons = refused.flatMap(({ state, description }) =>
    state === 'held' || state === 'storing'
      ? []
      : `${t(`camera.refused.${state}`, FIGURES)} (${shorten(description)})`,
  );

  if (refused.length > 0) {
    return (
      <Banner
        tone="danger"
        icon="camera-off"
        title={t('camera.refusedTitle', { count: refused.length })}
        message={[...new Set(reasons)].join('\n')}
        action={{ label: t('camera.dismiss'), onPress: dismissAll(refused) }}
      />
    );
  }
  if (held.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t('camera.held', { count: held.length })}
      message={t('camera.heldHint', FIGURES)}
    />
  );
}
