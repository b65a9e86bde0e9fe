import { StackActions, useNavigation } from '@react-navigation/native';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { PillButton } from '@/components/shared/PillButton';
import { useText } from '@/i18n/useText';
import type { WholeSession } from '@/repositories/sessionRepository';
import { askToDiscard } from '@/store/removalQuestions';
import { returnToDraft } from '@/store/sessionActions';

interface Props {
  session: WholeSession;
  canCapture: boolean;
  underWay: boolean;
}

export function UnsentActions({ session, canCapture, underWay }: Props) {
  const t = useText();
  const navigation = useNavigation();
  const { id, projectId, problem } = session;
  const isDraft = session.status === 'draft';
  const send = () =>
    navigation.navigate('SendProgress', { sessionIds: [id], purpose: underWay ? 'watch' : 'sendLater' });
  if (underWay) return <PillButton label={t('myProjects.viewSend')} onPress={send} />;

  async function edit() {
    const sessionId = isDraft ? id : await returnToDraft(id);
    if (sessionId) navigation.dispatch(StackActions.replace('LocationCheck', { projectId, sessionId }));
  }

  async function discard() {
    if (await askToDiscard(session)) navigation.goBack();
  }

  return (
    <>
      {isDraft && canCapture && <PillButton label={t('sessionDetail.resume')} onPress={() => void edit()} />}
      {!isDraft && (
        <PillButton
          icon="send"
          label={problem && problem.code !== 'offline' ? t('common.retry') : t('sessionDetail.finish')}
          disabled={session.entries.length === 0 || session.entries.some((entry) => entry.outdated)}
          onPress={send}
        />
      )}
      <ButtonRow>
        {!isDraft && canCapture && (
          <PillButton compact kind="secondary" label={t('sessionDetail.edit')} onPress={() => void edit()} />
        )}
        {isDraft && (
          <PillButton
            compact
            kind="secondary"
            label={t('project.list.review')}
            onPress={() => navigation.navigate('SessionReview', { sessionId: id })}
          />
        )}
        <PillButton compact kind="danger" label={t('sessionDetail.discard')} onPress={() => void discard()} />
      </ButtonRow>
    </>
  );
}
