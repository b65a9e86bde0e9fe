import type { Project } from '@progress/api';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { RoundButton } from '@/components/shared/RoundButton';
import { StatusPill } from '@/components/shared/StatusPill';
import { ThinBar } from '@/components/shared/ThinBar';
import { problemText } from '@/i18n/problemText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { isRunning, useDownloadStore } from '@/store/downloadStore';
import { PREVIEW_CAP_BYTES } from '@/sync/fetchPreviews';
import type { DownloadProgress } from '@/sync/refreshProject';
import { spacing } from '@/theme/tokens';
import { PROJECT_ICONS } from './projectIcons';

/** A compressed reply often gives no total. Its part of the bar then fills by half for each of these. */
const BYTES_A_HALF = 500_000;

/** Each has an equal part of the bar. */
const STEPS: DownloadProgress['step'][] = ['receiving', 'latestPhotos', 'storing', 'photos'];

function fractionOf(progress: DownloadProgress): number {
  if (progress.step !== 'receiving') return (STEPS.indexOf(progress.step) + progress.fraction) / STEPS.length;
  const { bytes, total } = progress;
  return (total ? Math.min(bytes / total, 1) : 1 - 0.5 ** (bytes / BYTES_A_HALF)) / STEPS.length;
}

interface Props {
  project: Project;
  downloaded: boolean;
  onOpen: () => void;
}

export function DownloadCard({ project, downloaded, onOpen }: Props) {
  const t = useText();
  const format = useFormat();
  const { id, name } = project;
  const job = useDownloadStore((state) => state.jobs[id]);
  const { download, cancel } = useDownloadStore.getState();
  const running = isRunning(job) ? job : null;

  return (
    <ListCard
      icon={PROJECT_ICONS[project.type]}
      tone={project.archived ? 'neutral' : 'info'}
      title={name}
      details={[
        t(`common.projectType.${project.type}`),
        t(`downloads.role.${project.role}`),
        project.archived && t('myProjects.archived'),
        t('downloads.size', { size: format.bytes(Math.min(project.downloadBytes, PREVIEW_CAP_BYTES)) }),
      ]}
      trailing={
        !running &&
        !downloaded && (
          <RoundButton
            kind="dark"
            icon="download"
            label={t('downloads.downloadNamed', { name })}
            onPress={() => void download(id)}
          />
        )
      }
    >
      {job?.step === 'failed' && <Banner tone="danger" message={problemText(t, job.problem)} />}
      {job?.step === 'photosLeft' && downloaded && <Banner tone="info" message={t('downloads.photosLeft')} />}
      {running && (
        <View style={styles.row}>
          <View style={styles.progress}>
            <AppText variant="caption" tone="muted" aria-live="polite">
              {t(`downloads.step.${running.step}`)}
            </AppText>
            <ThinBar progress={fractionOf(running)} label={name} />
          </View>
          <RoundButton
            kind="tinted"
            icon="x"
            label={t('downloads.cancelNamed', { name })}
            onPress={() => cancel(id)}
          />
        </View>
      )}
      {!running && downloaded && (
        <View style={styles.row}>
          <View>
            <StatusPill tone="success" icon="check" label={t('downloads.downloaded')} />
          </View>
          <PillButton
            compact
            kind="secondary"
            label={t('downloads.open')}
            accessibilityLabel={t('downloads.openNamed', { name })}
            onPress={onOpen}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
});
