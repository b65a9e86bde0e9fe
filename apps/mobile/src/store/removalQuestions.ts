import type { LocalSession } from '@/db/schema';
import { useLanguageStore } from '@/i18n/languageStore';
import { askToConfirm } from './feedbackStore';
import { useRefreshStore } from './refreshStore';
import { discardSession } from './sessionActions';

type Removal = 'photo' | 'entry' | 'draft' | 'session';

/** Unsent work is deleted only by its owner's confirmed choice. */
export function confirmRemoval(removal: Removal, message?: string): Promise<boolean> {
  const { t } = useLanguageStore.getState();
  return askToConfirm({
    title: t(`removal.${removal}.title`),
    message: message ?? t(`removal.${removal}.message`),
    confirmLabel: t(`removal.${removal}.confirm`),
    destructive: true,
  });
}

/** One that the server may hold comes back as Sent with the refresh that follows. Says whether it was deleted. */
export async function askToDiscard({ id, status, mayBeOnServer }: LocalSession, onConfirmed?: () => void) {
  const { t } = useLanguageStore.getState();
  const message = mayBeOnServer ? t('removal.maybeSent') : undefined;
  if (!(await confirmRemoval(status === 'draft' ? 'draft' : 'session', message))) return false;
  onConfirmed?.();
  if ((await discardSession(id)) === null) return false;
  if (mayBeOnServer) void useRefreshStore.getState().refresh();
  return true;
}
