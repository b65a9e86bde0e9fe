import { distanceToSiteM, isWithinFence, PHOTO_HOLD_MS, type PhotoSource } from '@progress/domain';
import { readItem, readProject, type LocalItem } from '@/repositories/budgetRepository';
import {
  abandonPhoto,
  attachPhoto,
  holdPhoto,
  keepPhoto,
  listHeldPhotos,
  type KeptPhoto,
} from '@/repositories/newPhotoRepository';
import type { Picture } from '@/services/camera/gallery';
import { shrinkPhoto } from '@/services/camera/shrinkPhoto';
import { releaseTemporaryPicture } from '@/services/camera/temporaryPicture';
import { awaitPhotoFix, photoFixNow, type PhotoFix } from '@/services/position/photoFix';
import { msBetween } from '@/services/position/stopwatch';
import { readUptimeMs } from '@/services/position/uptime';
import type { Moment, Site } from '@/types/position';
import { activeAccount, useAccountStore } from './accountStore';
import type { Account } from './openAccount';
import { listIncomingPhoto, usePhotoIntakeStore, type PhotoRefusal } from './photoIntakeStore';
import { joinSiteWatch } from './siteStore';

export interface PhotoTarget {
  sessionId: string;
  item: LocalItem;
  fence: Site;
}

type Outcome = 'attached' | 'cancelled' | PhotoRefusal;
type Listing = ReturnType<typeof listIncomingPhoto>;

const readMoment = async (): Promise<Moment> => ({ clockMs: Date.now(), uptimeMs: await readUptimeMs() });

async function attachOnFix(account: Account, target: PhotoTarget, photo: KeptPhoto, checked: PhotoFix) {
  return 'fix' in checked ? attachPhoto(account, { ...target, fix: checked.fix }, photo) : checked.refusal;
}

/** Clears away a picture that was not attached, and leaves a refusal listed. */
async function conclude(account: Account, listing: Listing, outcome: Outcome, photo?: KeptPhoto) {
  // A hold that was cut short by the sign-in screen goes on when its owner is back.
  const isOver = outcome !== 'attached' && useAccountStore.getState().account === account;
  // Whatever this leaves behind is cleared at the next launch.
  if (photo && isOver) await abandonPhoto(account, photo).catch(() => undefined);
  if (outcome === 'attached' || outcome === 'cancelled') listing.dismiss();
  else listing.show(outcome);
}

/** Checks, reduces and stores a picture in the background. */
export async function takeInPhoto(target: PhotoTarget, picture: Picture, source: PhotoSource) {
  const account = activeAccount();
  const { sessionId, item } = target;
  const taken = { id: account.newId(), source, takenAt: account.now().toISOString() };
  const place = { sessionId, itemId: item.id, description: item.description };
  const listing = listIncomingPhoto({ id: taken.id, ...place, state: 'storing' });
  const { tracker, release } = joinSiteWatch(target.fence);
  let photo: KeptPhoto | undefined;

  async function store(): Promise<Outcome> {
    const [{ fence }, { ownPosition }] = [tracker, picture];
    if (ownPosition && !isWithinFence(fence, distanceToSiteM(fence, ownPosition))) return 'takenElsewhere';
    const checked = photoFixNow(tracker);
    if (checked && 'refusal' in checked) return checked.refusal;
    const answer = checked ?? awaitPhotoFix(tracker, listing.signal);
    const heldSince = checked ? null : await readMoment();

    const uri = await shrinkPhoto(picture.uri).catch(() => null);
    if (uri === null) return 'unreadable';
    photo = await keepPhoto(account, { ...taken, uri }).finally(() => releaseTemporaryPicture(uri));
    if (heldSince) {
      await holdPhoto(account, { ...photo, ...place, ...heldSince });
      listing.show('held');
    }
    return attachOnFix(account, target, photo, await answer);
  }

  const outcome = await store().catch(() => 'storage' as const);
  release();
  releaseTemporaryPicture(picture.uri);
  await conclude(account, listing, outcome, photo);
}

async function resumeHold(account: Account, held: Awaited<ReturnType<typeof listHeldPhotos>>[number]) {
  const { id, projectId, sessionId, itemId, description } = held;
  const listing = listIncomingPhoto({ id, sessionId, itemId, description, state: 'held' });

  async function wait(): Promise<Outcome> {
    const [fence, item] = [
      await readProject(account.db, projectId),
      await readItem(account.db, projectId, itemId),
    ];
    if (!fence || !item) return 'placeGone';
    const heldMs = msBetween(held, await readMoment());
    if (heldMs === null) return 'holdUntimed';
    if (heldMs >= PHOTO_HOLD_MS) return 'holdExpired';
    const { tracker, release } = joinSiteWatch(fence);
    const checked = await awaitPhotoFix(tracker, listing.signal, heldMs).finally(release);
    return attachOnFix(account, { sessionId, item, fence }, held, checked);
  }
  await conclude(account, listing, await wait().catch(() => 'storage' as const), held);
}

/** Pictures that were held when the app ended wait out the rest of their time, or are refused with the reason. */
export async function resumeHeldPhotos(account: Account): Promise<void> {
  const held = await listHeldPhotos(account.db);
  const listed = new Set(usePhotoIntakeStore.getState().incoming.map(({ id }) => id));
  await Promise.all(held.filter(({ id }) => !listed.has(id)).map((photo) => resumeHold(account, photo)));
}
