import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { LocalSession } from '@/db/schema';
import { useText } from '@/i18n/useText';
import { leftOutEvidence, type DraftReview } from '@/repositories/finishRepository';
import { askToConfirm } from '@/store/feedbackStore';
import { dismissIncomingPhotos } from '@/store/photoIntakeStore';
import { askToDiscard } from '@/store/removalQuestions';
import { finishSessions } from '@/store/sessionActions';
import type { RouteParams } from '@/types/routes';

/** Session detail and the last send's screen may be what led here, and are out of date once the flow ends. */
const FLOW_SCREENS: readonly string[] = [
  'SessionDetail',
  'SendProgress',
  'LocationCheck',
  'PropertyPicker',
  'Capture',
  'SessionReview',
  'ApplyToLots',
] satisfies (keyof RouteParams)[];

/** The two ways in which a draft ends. Both close every step of the flow, which also ends the position watch. */
export function useFlowExit() {
  const t = useText();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);

  function closeFlow(...next: { name: 'SendProgress'; params: RouteParams['SendProgress'] }[]) {
    navigation.dispatch((state) => {
      const routes = [...state.routes.filter(({ name }) => !FLOW_SCREENS.includes(name)), ...next];
      return CommonActions.reset({ index: routes.length - 1, routes } as Parameters<
        typeof CommonActions.reset
      >[0]);
    });
  }

  /** `addOthers` starts further drafts to finish with this one, and gives null when it could not. */
  async function finish(review: DraftReview, addOthers?: () => Promise<string[] | null>) {
    const count = leftOutEvidence(review).length;
    const question = { title: t('finish.leftOutTitle'), message: t('finish.leftOutMessage', { count }) };
    if (
      count > 0 &&
      !(await askToConfirm({ ...question, confirmLabel: t('finish.finishAnyway'), destructive: true }))
    )
      return;
    setBusy(true);
    const others = addOthers ? await addOthers() : [];
    const sessionIds = [review.session.id, ...(others ?? [])];
    if (!others || !(await finishSessions(sessionIds))) return setBusy(false);
    dismissIncomingPhotos(review.session.id);
    closeFlow({ name: 'SendProgress', params: { sessionIds } });
  }

  async function discard(session: LocalSession) {
    if (await askToDiscard(session, () => setBusy(true))) closeFlow();
    else setBusy(false);
  }

  return { busy, finish, discard };
}
