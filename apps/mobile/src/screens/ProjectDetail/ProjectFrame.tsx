import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProjectNotice } from '@/components/project/ProjectNotice';
import { StartButton } from '@/components/project/StartButton';
import { RoundButton } from '@/components/shared/RoundButton';
import { Screen } from '@/components/shared/Screen';
import type { LocalProject } from '@/db/schema';
import { useProjectRefresh } from '@/hooks/useProjectRefresh';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { acceptsCapture } from '@/repositories/budgetRepository';
import { spacing } from '@/theme/tokens';

/** What stays in place around a project's tabs. */
export function ProjectFrame({ project, children }: { project: LocalProject; children: ReactNode }) {
  const t = useText();
  const format = useFormat();
  const { refreshing, refresh } = useProjectRefresh();
  return (
    <Screen
      scroll={false}
      title={project.name}
      subtitle={t('project.updated', { date: format.dateTime(project.refreshedAt) })}
      actions={
        <RoundButton icon="refresh-cw" label={t('project.refresh')} disabled={refreshing} onPress={refresh} />
      }
      footer={acceptsCapture(project) && <StartButton projectId={project.id} />}
    >
      <View style={styles.notice}>
        <ProjectNotice project={project} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg } });
