import { isUnsent } from '@progress/domain';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { SendOutcomeCard } from '@/components/sending/SendOutcomeCard';
import { SendUnderWayCard } from '@/components/sending/SendUnderWayCard';
import { SentSessionCard } from '@/components/sending/SentSessionCard';
import { Screen } from '@/components/shared/Screen';
import type { Reader } from '@/db/database';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import { acceptsCapture } from '@/repositories/budgetRepository';
import { listLocalProjects } from '@/repositories/projectRepository';
import { listSessionsById } from '@/repositories/sessionRepository';
import { isUnderWay, useSendStore } from '@/store/sendStore';
import { stopsTheRest } from '@/sync/problems';
import type { ScreenProps } from '@/types/routes';
import { SendActions } from './SendActions';

/** Of a larger batch, only the refused sessions are listed. */
const LISTED_IN_FULL = 12;

async function readBatch(db: Reader, sessionIds: string[]) {
  const [sessions, projects] = await Promise.all([listSessionsById(db, sessionIds), listLocalProjects(db)]);
  return sessions.flatMap((session) => {
    const project = projects.find(({ id }) => id === session.projectId);
    return project ? [{ session, project }] : [];
  });
}

export function SendProgressScreen({ route }: ScreenProps<'SendProgress'>) {
  const t = useText();
  const { params } = route;
  const { jobs: allJobs, send } = useSendStore();
  const { data: batch = [] } = useLocalQuery(['sessions', 'entries'], readBatch, params.sessionIds);
  // Before the first paint, so that the outcome of an earlier try never shows.
  useLayoutEffect(() => {
    if (params.purpose !== 'watch') void send(params.sessionIds);
  }, [params, send]);

  const jobs = params.sessionIds.flatMap((id) => allJobs[id] ?? []);
  const underWay = jobs.length === 0 || jobs.some(isUnderWay);
  const single = params.sessionIds.length === 1;
  const refusalOf = (id: string) => {
    const problem = allJobs[id]?.problem;
    return problem && !stopsTheRest(problem) ? problem : null;
  };
  const failed = batch.filter(({ session }) => isUnsent(session.status) && allJobs[session.id]?.problem);
  // A refresh can find that a session did arrive although its reply was lost.
  const outcomes = params.sessionIds.map((id) => {
    const hasArrived = batch.some(({ session }) => session.id === id && !isUnsent(session.status));
    return hasArrived ? refusalOf(id) : (allJobs[id]?.problem ?? null);
  });
  const project = batch[0]?.project;
  const hasNextHouse =
    params.purpose === undefined &&
    project?.type === 'housing' &&
    project.propertyCount > 0 &&
    acceptsCapture(project) &&
    batch.every((row) => row.project === project);

  return (
    <Screen
      title={t('sending.title')}
      subtitle={batch.every((row) => row.project === project) ? project?.name : undefined}
      footer={
        <SendActions
          underWay={underWay}
          failed={failed.map(({ session }) => session)}
          offline={jobs.every(({ problem }) => problem?.code === 'offline')}
          nextHouseIn={hasNextHouse ? project.id : null}
        />
      }
    >
      {underWay ? (
        <SendUnderWayCard jobs={jobs} />
      ) : (
        <View role="status" aria-live="polite">
          <SendOutcomeCard outcomes={outcomes} />
        </View>
      )}
      {batch
        .filter(({ session }) => batch.length <= LISTED_IN_FULL || refusalOf(session.id))
        .map((row) => (
          <SentSessionCard
            key={row.session.id}
            {...row}
            problem={single ? null : refusalOf(row.session.id)}
          />
        ))}
    </Screen>
  );
}
