import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/ListCard';
import { StatusPill } from '@/components/shared/StatusPill';
import { ThinBar } from '@/components/shared/ThinBar';
import type { LocalProject } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { spacing } from '@/theme/tokens';
import { PROJECT_ICONS } from './projectIcons';
import { syncedText } from './syncedText';

interface Props {
  project: LocalProject;
  unsentCount: number;
  onPress: () => void;
}

export function ProjectCard({ project, unsentCount, onPress }: Props) {
  const t = useText();
  const format = useFormat();
  return (
    <ListCard
      icon={PROJECT_ICONS[project.type]}
      tone={project.archived ? 'neutral' : 'info'}
      title={project.name}
      details={[
        t(`common.projectType.${project.type}`),
        project.archived && t('myProjects.archived'),
        syncedText(t, format, project.refreshedAt),
      ]}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.bar}>
          <ThinBar progress={project.progress} />
        </View>
        <AppText variant="title">{format.percent(project.progress)}</AppText>
        {unsentCount > 0 && (
          <StatusPill
            tone="warning"
            icon="upload-cloud"
            label={t('myProjects.unsent', { count: unsentCount })}
          />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  bar: { flexGrow: 1, flexBasis: '25%' },
});
