import { StackActions, useNavigation } from '@react-navigation/native';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { PillButton, type Action } from '@/components/shared/PillButton';
import type { LocalSession } from '@/db/schema';
import { useText } from '@/i18n/useText';
import { useSendStore } from '@/store/sendStore';
import { needsEditing } from '@/sync/problems';

interface Props {
  underWay: boolean;
  failed: LocalSession[];
  offline: boolean;
  /** The housing project in which another lot can be captured. */
  nextHouseIn: string | null;
}

export function SendActions({ underWay, failed, offline, nextHouseIn }: Props) {
  const t = useText();
  const navigation = useNavigation();
  const { send, cancel } = useSendStore.getState();
  const toEdit = failed.filter(
    ({ status, problem }) => status === 'draft' || (problem && needsEditing(problem)),
  );
  const retryIds = failed.filter((session) => !toEdit.includes(session)).map(({ id }) => id);

  const leave = {
    label: underWay ? t('sending.keepWorking') : t('sending.done'),
    onPress: () => navigation.goBack(),
  };
  const retry = retryIds.length > 0 && { label: t('common.retry'), onPress: () => void send(retryIds) };
  const [first] = toEdit;
  const open = first !== undefined && {
    label: t('sending.openSession'),
    onPress: () => navigation.navigate('SessionDetail', { sessionId: first.id }),
  };
  const nextHouse = nextHouseIn !== null && {
    label: t('sending.nextHouse'),
    onPress: () => navigation.dispatch(StackActions.replace('LocationCheck', { projectId: nextHouseIn })),
  };
  // With no signal, being saved is the expected end, and going on matters more than trying again.
  const endActions = offline ? [nextHouse, leave, retry] : [retry || open, nextHouse, leave];
  const actions: (Action | false)[] = underWay
    ? [nextHouse, leave, { label: t('sending.cancel'), onPress: cancel }]
    : endActions;
  const [main = leave, ...others] = actions.filter((action) => action !== false);

  return (
    <>
      <PillButton {...main} />
      {others.length > 0 && (
        <ButtonRow>
          {others.map((action) => (
            <PillButton key={action.label} compact kind="secondary" {...action} />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
