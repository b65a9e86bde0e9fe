import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { PhotoNotices } from '@/components/camera/PhotoNotices';
import { AbsentProjectCard } from '@/components/projects/AbsentProjectCard';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { SyncCard } from '@/components/projects/SyncCard';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { RoundButton } from '@/components/shared/RoundButton';
import { Screen } from '@/components/shared/Screen';
import { Unread } from '@/components/shared/Unread';
import type { Reader } from '@/db/database';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useMinuteTick } from '@/hooks/useMinuteTick';
import { useText } from '@/i18n/useText';
import { listLocalProjects } from '@/repositories/projectRepository';
import { listUnsentSessions } from '@/repositories/sessionRepository';
import { useAccount } from '@/store/accountStore';
import { resumeHeldPhotos } from '@/store/photoActions';
import { useRefreshStore } from '@/store/refreshStore';
import type { ScreenProps } from '@/types/routes';

async function readOverview(db: Reader) {
  const [projects, unsent] = await Promise.all([listLocalProjects(db), listUnsentSessions(db)]);
  const times = projects
    .filter(({ availability }) => availability === 'downloaded')
    .map((project) => project.refreshedAt);
  return { projects, unsent, oldestRefresh: times.sort()[0] };
}

export function MyProjectsScreen({ navigation }: ScreenProps<'MyProjects'>) {
  const t = useText();
  const { data, failed } = useLocalQuery(['projects', 'sessions'], readOverview);
  const refresh = useRefreshStore((state) => state.refresh);
  const [pulled, setPulled] = useState(false);
  const account = useAccount();
  useMinuteTick();
  // A database that cannot be read is reported by the list below.
  useEffect(() => void resumeHeldPhotos(account).catch(() => undefined), [account]);
  const toDownloads = { label: t('downloads.title'), onPress: () => navigation.navigate('DownloadProjects') };

  function pull() {
    setPulled(true);
    void refresh().then(() => setPulled(false));
  }

  return (
    <Screen
      title={t('myProjects.title')}
      actions={
        <>
          {data && data.projects.length > 0 && <RoundButton icon="download" {...toDownloads} />}
          <RoundButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={pull} />}
    >
      <PhotoNotices />
      {!data && <Unread failed={failed} />}
      {data?.projects.length === 0 && (
        <EmptyCard
          icon="download-cloud"
          title={t('myProjects.empty')}
          message={t('myProjects.emptyHint')}
          action={toDownloads}
        />
      )}
      {data && data.projects.length > 0 && (
        <>
          <SyncCard unsent={data.unsent} refreshedAt={data.oldestRefresh} />
          {data.projects.map((project) => {
            const unsent = data.unsent.filter(({ projectId }) => projectId === project.id);
            return project.availability === 'downloaded' ? (
              <ProjectCard
                key={project.id}
                project={project}
                unsentCount={unsent.length}
                onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
              />
            ) : (
              <AbsentProjectCard key={project.id} project={project} unsent={unsent} />
            );
          })}
        </>
      )}
    </Screen>
  );
}
