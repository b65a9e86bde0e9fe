import { distanceToSiteM, isWithinFence, type Fence, type PhotoSource } from '@progress/domain';
import { create } from 'zustand';
import type { LocalItem } from '@/repositories/budgetRepository';
import { attachPhoto } from '@/repositories/draftRepository';
import type { Picture } from '@/services/camera/gallery';
import { shrinkPhoto } from '@/services/camera/shrinkPhoto';
import { releaseTemporaryPicture } from '@/services/camera/temporaryPicture';
import { awaitPhotoFix, photoFixNow } from '@/services/position/photoFix';
import { activeAccount } from './accountStore';
import { holdSiteWatch } from './siteStore';

type PhotoRefusal =
  'outside' | 'takenElsewhere' | 'mocked' | 'holdExpired' | 'tooMany' | 'unreadable' | 'storage';

export interface PhotoTarget {
  sessionId: string;
  item: LocalItem;
  fence: Fence;
}

/** A picture on its way to an entry, or the reason that it did not get there. */
export interface IncomingPhoto {
  id: string;
  sessionId: string;
  itemId: string;
  description: string;
  state: 'storing' | 'held' | PhotoRefusal;
  /** Gives up a held picture, or dismisses a refusal. */
  dismiss: () => void;
}

export const usePhotoIntakeStore = create<{ incoming: IncomingPhoto[] }>(() => ({ incoming: [] }));

export const isUnderWay = ({ state }: IncomingPhoto): boolean => state === 'storing' || state === 'held';

const change = (next: (incoming: IncomingPhoto[]) => IncomingPhoto[]) =>
  usePhotoIntakeStore.setState(({ incoming }) => ({ incoming: next(incoming) }));

/** Checks, reduces and stores a picture in the background. A refusal stays listed until it is dismissed. */
export async function takeInPhoto(
  { sessionId, item, fence }: PhotoTarget,
  picture: Picture,
  source: PhotoSource,
) {
  const account = activeAccount();
  const id = account.newId();
  const takenAt = account.now().toISOString();
  const cancel = new AbortController();
  const { tracker, release } = holdSiteWatch(fence);
  const show = (state: IncomingPhoto['state']) =>
    change((all) => all.map((photo) => (photo.id === id ? { ...photo, state } : photo)));
  const dismiss = () => {
    cancel.abort();
    change((all) => all.filter((photo) => photo.id !== id));
  };

  async function attach() {
    const { ownPosition } = picture;
    if (ownPosition && !isWithinFence(fence, distanceToSiteM(fence, ownPosition))) return 'takenElsewhere';
    let checked = photoFixNow(tracker);
    if (!checked) show('held');
    checked ??= await awaitPhotoFix(tracker, cancel.signal);
    if ('refusal' in checked) return checked.refusal;
    show('storing');
    const uri = await shrinkPhoto(picture.uri).catch(() => null);
    if (uri === null) return 'unreadable';
    return attachPhoto(account, { sessionId, item, fix: checked.fix }, { uri, source, takenAt })
      .catch(() => 'storage' as const)
      .finally(() => releaseTemporaryPicture(uri));
  }

  change((all) => [
    ...all,
    { id, sessionId, itemId: item.id, description: item.description, state: 'storing', dismiss },
  ]);
  const outcome = await attach();
  release();
  releaseTemporaryPicture(picture.uri);
  if (outcome === 'attached' || outcome === 'cancelled') dismiss();
  else show(outcome);
}

/** Resolves once none of the session's pictures is being stored or held. */
export function photosSettled(sessionId: string): Promise<void> {
  return new Promise((resolve) => {
    const check = () => {
      const { incoming } = usePhotoIntakeStore.getState();
      if (incoming.some((photo) => photo.sessionId === sessionId && isUnderWay(photo))) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = usePhotoIntakeStore.subscribe(check);
    check();
  });
}

export function dismissIncomingPhotos(sessionId: string): void {
  for (const photo of usePhotoIntakeStore.getState().incoming)
    if (photo.sessionId === sessionId) photo.dismiss();
}
