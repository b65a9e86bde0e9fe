import { create } from 'zustand';
import { whenAccountLeaves } from './accountWork';

export type PhotoRefusal =
  | 'outside'
  | 'takenElsewhere'
  | 'mocked'
  | 'holdExpired'
  | 'holdUntimed'
  | 'placeGone'
  | 'tooMany'
  | 'unreadable'
  | 'storage';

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

/** Lists a picture until it is dismissed, which also aborts `signal`. */
export function listIncomingPhoto(photo: Omit<IncomingPhoto, 'dismiss'>) {
  const cancel = new AbortController();
  const dismiss = () => {
    cancel.abort();
    change((all) => all.filter((other) => other.dismiss !== dismiss));
  };
  const show = (state: IncomingPhoto['state']) =>
    change((all) => all.map((other) => (other.dismiss === dismiss ? { ...other, state } : other)));
  change((all) => [...all, { ...photo, dismiss }]);
  return { show, dismiss, signal: cancel.signal };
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

whenAccountLeaves(() => usePhotoIntakeStore.getState().incoming.forEach((photo) => photo.dismiss()));
