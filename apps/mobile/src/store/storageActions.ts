import { useLanguageStore } from '@/i18n/languageStore';
import { freeSentPhotos, removeDownload } from '@/sync/storage';
import { activeAccount } from './accountStore';
import { useDownloadStore } from './downloadStore';
import { showNotice } from './feedbackStore';

const t = (key: 'problems.phone_storage' | 'settings.freed') => useLanguageStore.getState().t(key);
const reportFailure = () => showNotice(t('problems.phone_storage'));

export function removeFromPhone(projectId: string): Promise<void> {
  useDownloadStore.getState().cancel(projectId);
  return removeDownload(activeAccount(), projectId).catch(reportFailure);
}

export const freeSpace = (): Promise<void> =>
  freeSentPhotos(activeAccount()).then(() => showNotice(t('settings.freed')), reportFailure);
