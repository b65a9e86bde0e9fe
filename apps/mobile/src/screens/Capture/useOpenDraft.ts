import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { readAhead } from '@/hooks/readAhead';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSiteWatch } from '@/hooks/useSiteWatch';
import { useText } from '@/i18n/useText';
import { readCaptureSheet } from '@/repositories/captureRepository';
import { readWholeSession } from '@/repositories/sessionRepository';
import { activeAccount, useAccount } from '@/store/accountStore';
import { editDraft, saveInputs, useDraftStore } from '@/store/draftStore';
import { askToConfirm } from '@/store/feedbackStore';

export async function readDraftAhead(sessionId: string): Promise<void> {
  const { db } = activeAccount();
  await Promise.all([readAhead(db, readCaptureSheet, sessionId), readAhead(db, readWholeSession, sessionId)]);
}

/** A draft's items and entries, with the position watched and unsaved text guarded while it is open. */
export function useOpenDraft(sessionId: string) {
  const t = useText();
  const navigation = useNavigation();
  const account = useAccount();
  const { data: sheet, failed: sheetFailed } = useLocalQuery(['projects'], readCaptureSheet, sessionId);
  const { data: session, failed } = useLocalQuery(['entries'], readWholeSession, sessionId);
  const saveFailed = useDraftStore((draft) => draft.saveFailed);
  useSiteWatch(sheet?.project);
  useEffect(() => editDraft(account, sessionId), [account, sessionId]);

  async function mayLeave() {
    const question = {
      title: t('capture.leaveTitle'),
      message: t('capture.leaveMessage'),
      confirmLabel: t('capture.leave'),
    };
    return (await saveInputs()) || askToConfirm({ ...question, destructive: true });
  }
  usePreventRemove(
    saveFailed,
    ({ data }) => void mayLeave().then((may) => may && navigation.dispatch(data.action)),
  );

  const items = useMemo(() => new Map(sheet?.items.map((item) => [item.id, item])), [sheet]);
  const contents = useMemo(
    () => session && { items, entries: new Map(session.entries.map((entry) => [entry.budgetItemId, entry])) },
    [items, session],
  );
  const isGone = session !== undefined && session?.status !== 'draft';
  return { sheet, contents, isGone, saveFailed, failed: failed || sheetFailed };
}
