import { useLanguageStore } from '@/i18n/languageStore';
import { openDraft, type DraftPlace, type DraftTools } from '@/repositories/draftRepository';
import { finishDrafts } from '@/repositories/finishRepository';
import { copyToLots } from '@/repositories/lotCopyRepository';
import { copyRejectedSession, DraftConflictError, reopenSession } from '@/repositories/redraftRepository';
import { removeEntry, removePhoto, removeSession } from '@/repositories/unsentRepository';
import type { PassedFix } from '@/types/position';
import { activeAccount } from './accountStore';
import { showNotice } from './feedbackStore';
import { dismissIncomingPhotos } from './photoIntakeStore';

/** Each action is one transaction. When it fails the user is told, and it gives null. */
async function attempt<Result>(action: (tools: DraftTools) => Promise<Result>): Promise<Result | null> {
  try {
    return await action(activeAccount());
  } catch (error) {
    const { t } = useLanguageStore.getState();
    showNotice(error instanceof DraftConflictError ? t('capture.draftConflict') : t('capture.notSaved'));
    return null;
  }
}

export const startDraft = (place: DraftPlace, fix: PassedFix) =>
  attempt((tools) => openDraft(tools, place, fix));

export const dropPhoto = (photoId: string) => attempt((tools) => removePhoto(tools, photoId));

export const dropEntry = (entryId: string) => attempt((tools) => removeEntry(tools, entryId));

export function discardSession(sessionId: string) {
  dismissIncomingPhotos(sessionId);
  return attempt((tools) => removeSession(tools, sessionId));
}

export const finishSessions = (sessionIds: readonly string[]) =>
  attempt((tools) => finishDrafts(tools, sessionIds));

export const applyToLots = (sessionId: string, lotIds: readonly string[], fix: PassedFix) =>
  attempt((tools) => copyToLots(tools, sessionId, lotIds, fix));

/** Gives the draft to open, which has another id when the session joined its property's draft. */
export const returnToDraft = (sessionId: string) => attempt((tools) => reopenSession(tools, sessionId));

export const duplicateSession = (sessionId: string) =>
  attempt((tools) => copyRejectedSession(tools, sessionId));
