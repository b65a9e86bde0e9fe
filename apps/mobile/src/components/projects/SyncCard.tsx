import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { RoundButton } from '@/components/shared/RoundButton';
import type { LocalSession } from '@/db/schema';
import { problemText } from '@/i18n/problemText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { useRefreshStore } from '@/store/refreshStore';
import { isUnderWay, sendFraction, useSendStore } from '@/store/sendStore';
import type { Tone } from '@/theme/tokens';
import { syncedText } from './syncedText';

interface Props {
  /** Newest first. */
  unsent: LocalSession[];
  refreshedAt: string | undefined;
}

export function SyncCard({ unsent, refreshedAt }: Props) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { refreshing, problem, refresh } = useRefreshStore();
  const { jobs, round } = useSendStore();
  const sendingCount = round.filter((id) => isUnderWay(jobs[id])).length;
  const ready = unsent.filter(({ status }) => status !== 'draft').reverse();
  const offline = problem?.code === 'offline';

  function headline(): { title: string; icon: IconName; tone: Tone } {
    if (sendingCount > 0)
      return { title: t('myProjects.sending', { count: sendingCount }), icon: 'upload-cloud', tone: 'info' };
    if (ready.length > 0)
      return { title: t('myProjects.ready', { count: ready.length }), icon: 'upload-cloud', tone: 'warning' };
    if (unsent.length > 0)
      return { title: t('myProjects.drafts', { count: unsent.length }), icon: 'edit-3', tone: 'neutral' };
    if (offline) return { title: t('myProjects.workingOffline'), icon: 'cloud-off', tone: 'neutral' };
    if (problem) return { title: t('myProjects.notRefreshed'), icon: 'alert-triangle', tone: 'warning' };
    return { title: t('myProjects.upToDate'), icon: 'check', tone: 'success' };
  }

  function sendAll() {
    // One that failed before goes last, so that it cannot keep stopping the others.
    const hasFailed = (session: LocalSession) =>
      Number(session.problem !== null && session.problem.code !== 'offline');
    const sessionIds = [...ready].sort((a, b) => hasFailed(a) - hasFailed(b)).map(({ id }) => id);
    navigation.navigate('SendProgress', { sessionIds, purpose: 'sendLater' });
  }

  return (
    <ListCard
      {...headline()}
      details={[
        offline && unsent.length > 0 && t('myProjects.noConnection'),
        refreshing ? t('myProjects.refreshing') : refreshedAt && syncedText(t, format, refreshedAt),
      ]}
      trailing={
        <RoundButton
          kind="tinted"
          icon="refresh-cw"
          label={t('myProjects.refresh')}
          disabled={refreshing}
          onPress={() => void refresh()}
        />
      }
      progress={sendingCount > 0 ? sendFraction(round.flatMap((id) => jobs[id] ?? [])) : undefined}
    >
      {problem && !offline && (
        <AppText variant="caption" tone="warning" role="alert">
          {problemText(t, problem)}
        </AppText>
      )}
      {sendingCount > 0 && (
        <PillButton
          compact
          kind="secondary"
          label={t('myProjects.viewSend')}
          onPress={() => navigation.navigate('SendProgress', { sessionIds: round, purpose: 'watch' })}
        />
      )}
      {ready.some(({ id }) => !isUnderWay(jobs[id])) && (
        <PillButton icon="send" label={t('myProjects.sendAll')} onPress={sendAll} />
      )}
    </ListCard>
  );
}
