import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { RoundButton } from '@/components/shared/RoundButton';
import type { Reader } from '@/db/database';
import type { LocalProject } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { listLocalProjects } from '@/repositories/projectRepository';
import { measureStorage } from '@/repositories/storageRepository';
import { askToConfirm } from '@/store/feedbackStore';
import { freeSpace, removeFromPhone } from '@/store/storageActions';
import { colors, spacing } from '@/theme/tokens';

async function readStorage(db: Reader) {
  const projects = await listLocalProjects(db);
  return Promise.all(
    projects.map(async (project) => ({ project, ...(await measureStorage(db, project.id)) })),
  );
}

export function StorageCard() {
  const t = useText();
  const format = useFormat();
  const { data: rows } = useLocalQuery(['projects', 'sessions', 'entries', 'approvedPhotos'], readStorage);
  const total = (key: 'bytes' | 'freeableBytes') => rows?.reduce((sum, row) => sum + row[key], 0) ?? 0;

  async function confirmRemoval({ id, name }: LocalProject) {
    const question = { title: t('settings.removeTitle'), message: t('settings.removeMessage', { name }) };
    if (await askToConfirm({ ...question, confirmLabel: t('settings.remove'), destructive: true }))
      await removeFromPhone(id);
  }

  return (
    <ListCard
      icon="hard-drive"
      title={t('settings.storage')}
      details={[rows?.length === 0 && t('settings.noStorage')]}
      trailing={rows && <AppText variant="title">{format.bytes(total('bytes'))}</AppText>}
    >
      {rows?.map(({ project, bytes }) => (
        <View key={project.id} style={styles.row}>
          <View style={styles.texts}>
            <AppText numberOfLines={2}>{project.name}</AppText>
            <AppText variant="caption" tone="muted">
              {format.bytes(bytes)}
            </AppText>
          </View>
          {project.availability === 'downloaded' && (
            <RoundButton
              kind="plain"
              icon="trash-2"
              label={t('settings.removeNamed', { name: project.name })}
              onPress={() => void confirmRemoval(project)}
            />
          )}
        </View>
      ))}
      {total('freeableBytes') > 0 && (
        <>
          <PillButton
            compact
            kind="secondary"
            label={t('settings.free', { size: format.bytes(total('freeableBytes')) })}
            onPress={() => void freeSpace()}
          />
          <AppText variant="caption" tone="muted" center>
            {t('settings.freeHint')}
          </AppText>
        </>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  texts: { flex: 1 },
});
