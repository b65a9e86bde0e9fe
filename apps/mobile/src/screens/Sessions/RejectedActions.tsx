import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PillButton } from '@/components/shared/PillButton';
import type { LocalSession } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { problemText } from '@/i18n/problemText';
import { useText } from '@/i18n/useText';
import { findCorrectionId } from '@/repositories/sessionRepository';
import { useAccount } from '@/store/accountStore';
import { showNotice } from '@/store/feedbackStore';
import { duplicateSession } from '@/store/sessionActions';
import { problemOf } from '@/sync/problems';
import { fetchSessionPhotos } from '@/sync/storage';

/** A rejection is corrected once: a second duplicate would claim the same work again. */
export function RejectedActions({ session: { id, projectId } }: { session: LocalSession }) {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const { data: correctionId } = useLocalQuery(['sessions'], findCorrectionId, id);
  const [busy, setBusy] = useState(false);

  async function duplicate() {
    setBusy(true);
    try {
      await fetchSessionPhotos(account, id);
      const sessionId = await duplicateSession(id);
      if (sessionId) navigation.dispatch(StackActions.replace('LocationCheck', { projectId, sessionId }));
    } catch (error) {
      showNotice(t('sessionDetail.photosNeeded', { problem: problemText(t, problemOf(error)) }));
    }
    setBusy(false);
  }

  if (correctionId && !busy) {
    const open = () => navigation.dispatch(StackActions.push('SessionDetail', { sessionId: correctionId }));
    return <PillButton label={t('sessionDetail.openCorrection')} onPress={open} />;
  }
  return (
    <PillButton
      icon="copy"
      label={t('sessionDetail.duplicate')}
      busy={busy}
      onPress={() => void duplicate()}
    />
  );
}
