import { useEffect, useState } from 'react';
import { useAccount } from '@/store/accountStore';
import { fetchPreviewOnce } from '@/sync/photoOnDemand';

export interface ShownPhoto {
  id: string;
  localPath: string | null;
  /** With it, a photo that is not on the phone is fetched when there is a connection. */
  sessionId?: string;
}

/** A photo's address for an image component: undefined while it loads, null when it cannot be had. */
export function usePhotoUri({ id, localPath, sessionId }: ShownPhoto): string | null | undefined {
  const account = useAccount();
  const key = localPath ?? id;
  const [shown, setShown] = useState<{ key: string; uri: string | null }>();

  useEffect(() => {
    const controller = new AbortController();
    async function open() {
      const path =
        localPath ??
        (sessionId && (await fetchPreviewOnce(account, { sessionId, photoId: id }, controller.signal)));
      return path ? account.files.address(path) : null;
    }
    const opening = open().catch(() => null);
    void opening.then((address) => {
      if (!controller.signal.aborted) setShown({ key, uri: address?.uri ?? null });
    });
    return () => {
      controller.abort();
      void opening.then((address) => address?.release());
    };
  }, [account, id, key, localPath, sessionId]);

  return shown?.key === key ? shown.uri : undefined;
}
